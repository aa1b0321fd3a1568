import type { RoleLabel } from './formation';
import type { LocalNames } from './settings';

/** A Gregorian date with no time zone, formatted as YYYY-MM-DD. */
export type CalendarDate = string;

/** ISO 3166-1 alpha-3 without GBR, plus ENG, SCO, WAL, NIR and XKX. */
export type NationCode = string;

export const POSITIONS = ['GK', 'DF', 'MF', 'FW'] as const;
export type Position = (typeof POSITIONS)[number];

export interface Player {
  id: string;
  source: 'db' | 'custom';
  name: string;
  shortName: string;
  localNames: LocalNames;
  localShortNames: LocalNames;
  /** Nicknames and other spellings, which are searched but never shown. */
  searchAliases: readonly string[];
  birthDate: CalendarDate | null;
  /** null only on a custom player, when a pasted list did not give it. */
  nationalityCode: NationCode | null;
  /** A second passport. It matters only against a rule's exempt nations. */
  secondNationalityCode: NationCode | null;
  /** Further nations whose league registers the player as domestic or home-grown. */
  domesticNationCodes: readonly NationCode[];
  /** True when the club left the player off its league registration list. */
  isUnregistered: boolean;
  position: Position;
  /** Best first. Empty when only the position is known. */
  roles: readonly RoleLabel[];
  heightCm: number | null;
  /** Euro cents. */
  marketValue: number | null;
  clubId: string | null;
  /** Joined from the club on read. A custom player has no clubId, but may store a club's name. */
  clubName: string | null;
  /** Joined from the club on read. */
  clubLocalNames: LocalNames;
  kitNumber: number | null;
  /** On a custom copy, the id of the database player that a refresh removed. */
  originalPlayerId: string | null;
}
