import type { RoleLabel } from '../types/formation';

/** A rectangle in the coordinates of FormationSlot. */
export interface FieldArea {
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export interface RoleZone extends FieldArea {
  label: RoleLabel;
}

export const GOALKEEPER_AREA: FieldArea = { minX: 0.3, maxX: 0.7, minY: 0.85, maxY: 0.92 };
export const OUTFIELD_AREA: FieldArea = { minX: 0.1, maxX: 0.9, minY: 0.08, maxY: 0.75 };

const LEFT = { minX: OUTFIELD_AREA.minX, maxX: 0.22 };
const CENTER = { minX: 0.22, maxX: 0.78 };
const RIGHT = { minX: 0.78, maxX: OUTFIELD_AREA.maxX };

/** The zones tile OUTFIELD_AREA. They are listed from the defense to the attack. */
export const ROLE_ZONES: readonly RoleZone[] = [
  { label: 'LB', ...LEFT, minY: 0.62, maxY: 0.75 },
  { label: 'CB', ...CENTER, minY: 0.63, maxY: 0.75 },
  { label: 'RB', ...RIGHT, minY: 0.62, maxY: 0.75 },
  { label: 'LWB', ...LEFT, minY: 0.46, maxY: 0.62 },
  { label: 'DM', ...CENTER, minY: 0.49, maxY: 0.63 },
  { label: 'RWB', ...RIGHT, minY: 0.46, maxY: 0.62 },
  { label: 'LM', ...LEFT, minY: 0.3, maxY: 0.46 },
  { label: 'CM', ...CENTER, minY: 0.35, maxY: 0.49 },
  { label: 'RM', ...RIGHT, minY: 0.3, maxY: 0.46 },
  { label: 'LW', ...LEFT, minY: 0.08, maxY: 0.3 },
  { label: 'AM', ...CENTER, minY: 0.25, maxY: 0.35 },
  { label: 'RW', ...RIGHT, minY: 0.08, maxY: 0.3 },
  { label: 'SS', ...CENTER, minY: 0.18, maxY: 0.25 },
  { label: 'ST', ...CENTER, minY: 0.08, maxY: 0.18 },
];
