import type { CalendarDate, NationCode, Position } from '../../types/player';

/** Maps a normalized word or phrase to the nations that it names. */
export type NationMatcher = (normalizedPhrase: string) => readonly NationCode[];

export interface PlayerFilters {
  position?: Position;
  isCustomOnly?: boolean;
  /** Keeps the players of this nation. */
  domesticNation?: NationCode;
  /** Keeps foreign players born on or after the threshold. */
  youngForeign?: { homeNation: NationCode; threshold: CalendarDate };
}

export interface PlayerQuery {
  /** As typed. Blank text matches every player. */
  text: string;
  findNationCodes: NationMatcher;
  /** Sorts first among equally good matches and excludes nobody. */
  preferredPosition?: Position;
  filters?: PlayerFilters;
  limit: number;
  offset: number;
}
