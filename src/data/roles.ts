import type { RoleLabel, SlotRole } from '../types/formation';
import type { Position } from '../types/player';

const LABELS_BY_ROLE: Readonly<Record<SlotRole, RoleLabel>> = {
  GK: 'GK',
  SW: 'CB',
  LB: 'LB',
  LCB: 'CB',
  CB: 'CB',
  RCB: 'CB',
  RB: 'RB',
  LWB: 'LWB',
  RWB: 'RWB',
  LDM: 'DM',
  DM: 'DM',
  RDM: 'DM',
  LM: 'LM',
  LCM: 'CM',
  CM: 'CM',
  RCM: 'CM',
  RM: 'RM',
  LAM: 'AM',
  AM: 'AM',
  RAM: 'AM',
  LW: 'LW',
  RW: 'RW',
  LSS: 'SS',
  SS: 'SS',
  RSS: 'SS',
  LST: 'ST',
  ST: 'ST',
  RST: 'ST',
};

const POSITIONS_BY_LABEL: Readonly<Record<RoleLabel, Position>> = {
  GK: 'GK',
  LB: 'DF',
  CB: 'DF',
  RB: 'DF',
  LWB: 'DF',
  RWB: 'DF',
  DM: 'MF',
  CM: 'MF',
  AM: 'MF',
  LM: 'MF',
  RM: 'MF',
  LW: 'FW',
  RW: 'FW',
  SS: 'FW',
  ST: 'FW',
};

export function isSlotRole(value: unknown): value is SlotRole {
  return Object.keys(LABELS_BY_ROLE).some((role) => role === value);
}

/** The same players fill the roles of a group, in different formations. */
const INTERCHANGEABLE_ROLES: readonly (readonly RoleLabel[])[] = [
  ['LB', 'LWB'],
  ['RB', 'RWB'],
  ['LM', 'LW'],
  ['RM', 'RW'],
  ['AM', 'SS'],
];

/** Includes label itself. */
export function listInterchangeableRoles(label: RoleLabel): readonly RoleLabel[] {
  return INTERCHANGEABLE_ROLES.find((labels) => labels.includes(label)) ?? [label];
}

export function getRoleLabel(role: SlotRole): RoleLabel {
  return LABELS_BY_ROLE[role];
}

/** Returns the roles that show as label, from left to right, without the sweeper. */
export function getSlotRoles(label: RoleLabel): SlotRole[] {
  return [`L${label}`, label, `R${label}`].filter(isSlotRole);
}

export function getRolePosition(role: SlotRole): Position {
  return POSITIONS_BY_LABEL[getRoleLabel(role)];
}

/** The position GK allows only the role GK, and an outfield position allows every other role. */
export function isRoleAllowed(position: Position, role: SlotRole): boolean {
  return position === 'GK' ? role === 'GK' : role !== 'GK';
}
