import type { CalendarDate, NationCode } from './player';

export const QUOTA_CATEGORIES = ['domestic', 'foreign', 'youngForeign'] as const;
export type QuotaCategory = (typeof QUOTA_CATEGORIES)[number];
export type ForeignCategory = Exclude<QuotaCategory, 'domestic'>;

export const QUOTA_TERMINOLOGIES = [
  'foreign',
  'nonEu',
  'homeGrown',
  'locallyTrained',
  'international',
] as const;
/** Selects the names of the categories. It never changes a count. */
export type QuotaTerminology = (typeof QUOTA_TERMINOLOGIES)[number];

/** The values that a preset sets. A null maximum means no limit. */
export interface RuleValues {
  homeNation: NationCode;
  foreignMax: number | null;
  youngForeignMax: number | null;
  /** Kept, but ignored, while youngForeignMax is 0. Rules read it through getYoungThreshold. */
  youngThreshold: CalendarDate | null;
  /** Sorted. A player with either passport in this list counts as domestic. */
  exemptNationCodes: readonly NationCode[];
  /** Foreign and young foreign starters together. */
  startingForeignMax: number | null;
  /** True when the league applies startingForeignMax to a match's substitutes as well. */
  isMatchSheetLimit: boolean;
  /** Counted members, without the young ones while youngForeignMax is null. */
  squadMax: number | null;
  /** True when clubs trade foreign capacity, so that exceeding foreignMax is not an excess. */
  isForeignMaxTradable: boolean;
  terminology: QuotaTerminology;
}

export interface ForeignRule extends RuleValues {
  id: string;
  enabled: boolean;
}

export type LimitKind = ForeignCategory | 'starters' | 'squad';

export interface LimitResult {
  kind: LimitKind;
  count: number;
  max: number;
  /** Can be below count minus max, when the surplus fits in unused or traded foreign capacity. */
  excessCount: number;
}

export interface QuotaSummary {
  rule: ForeignRule;
  /** One result for each limit that applies. */
  limits: readonly LimitResult[];
  domesticCount: number;
  foreignCount: number;
  youngForeignCount: number;
  /** Young players beyond youngForeignMax who fit in unused foreign capacity. */
  youngOverflowCount: number;
  /** Players beyond a tradable foreignMax. */
  tradedCount: number;
  /** Foreign players beyond a match-sheet limit. */
  matchSheetSurplusCount: number;
  /** The fewest players to release or bench. The squad is over the quota when this is above 0. */
  excessCount: number;
}
