import type { RoleLabel } from '../../types/formation';
import type { CalendarDate, NationCode, Player, Position } from '../../types/player';
import type { QuotaCategory, RuleValues } from '../../types/quota';
import type { MatchQuality } from './matchQuality';

/** Maps a normalized word or phrase to the nations that it names. */
export type NationMatcher = (normalizedPhrase: string) => readonly NationCode[];

/** In whole years, both inclusive. */
export interface AgeRange {
  minAge?: number;
  maxAge?: number;
}

/** A filter on a value excludes the players for whom that value is unknown. */
export interface PlayerFilters {
  position?: Position;
  isCustomOnly?: boolean;
  playerIds?: readonly string[];
  clubId?: string;
  /** Keeps the players whom classifyPlayer puts in one of the categories. */
  quota?: { rule: RuleValues; categories: readonly QuotaCategory[] };
  age?: AgeRange & { today: CalendarDate };
  /** Euro cents, inclusive. */
  maxValue?: number;
}

export const PLAYER_SORTS = ['highestValue', 'lowestValue', 'youngest', 'oldest'] as const;
export type PlayerSort = (typeof PLAYER_SORTS)[number];

/** Where a page starts. The near matches follow all others, on pages of their own. */
export interface SearchCursor {
  isNear: boolean;
  offset: number;
}

/** Results are ordered by match quality, then by their fit to preferredRole, then by sort. */
export interface PlayerQuery {
  /** As typed. Blank text matches every player. */
  text: string;
  findNationCodes: NationMatcher;
  /** Affects only the order of the results. */
  preferredRole?: RoleLabel;
  filters?: PlayerFilters;
  /** Defaults to highestValue, which lists custom players first. */
  sort?: PlayerSort;
  limit: number;
  /** The nextCursor of the previous page. */
  cursor?: SearchCursor;
}

export interface PlayerMatch {
  player: Player;
  /** Every player is a prefix match of blank text. */
  quality: MatchQuality;
}

export interface PlayerPage {
  /** A first page holds near matches only when there are no others. */
  matches: PlayerMatch[];
  nextCursor: SearchCursor | null;
}
