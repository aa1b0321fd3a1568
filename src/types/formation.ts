/** The labels shown for slots. Several slot roles share one: LCB and RCB are both CB. */
export const ROLE_LABELS = [
  'GK',
  'LB',
  'CB',
  'RB',
  'LWB',
  'RWB',
  'DM',
  'CM',
  'AM',
  'LM',
  'RM',
  'LW',
  'RW',
  'SS',
  'ST',
] as const;
export type RoleLabel = (typeof ROLE_LABELS)[number];

/** Unique within a formation. */
export type SlotRole = RoleLabel | 'SW' | `${'L' | 'R'}${'CB' | 'DM' | 'CM' | 'AM' | 'SS' | 'ST'}`;

export interface FieldPosition {
  /** 0 is the left touchline and 1 the right. */
  x: number;
  /** 0 is the opponent's goal line (top of the screen) and 1 the team's own. */
  y: number;
}

export interface FormationSlot extends FieldPosition {
  role: SlotRole;
}

/** The template from which a squad takes its slots. */
export interface Formation {
  id: string;
  label: string;
  /** Five to eleven slots. Index 0 is the goalkeeper. */
  slots: readonly FormationSlot[];
}
