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
  birthDate: CalendarDate | null;
  nationalityCode: NationCode;
  position: Position;
  heightCm: number | null;
  /** Euro cents. */
  marketValue: number | null;
  clubId: string | null;
  /** Joined from the club on read. */
  clubName: string | null;
  kitNumber: number | null;
  /** On a custom copy, the id of the database player that a refresh removed. */
  originalPlayerId: string | null;
}
