import type { CalendarDate, NationCode } from './player';

export const QUOTA_CATEGORIES = ['domestic', 'foreign', 'youngForeign'] as const;
export type QuotaCategory = (typeof QUOTA_CATEGORIES)[number];

export interface ForeignRule {
  id: string;
  enabled: boolean;
  homeNation: NationCode;
  foreignMax: number;
  youngForeignMax: number;
  /** Null when youngForeignMax is 0. */
  youngThreshold: CalendarDate | null;
}

export interface QuotaSummary {
  domesticCount: number;
  foreignCount: number;
  youngForeignCount: number;
  foreignMax: number;
  youngForeignMax: number;
  /** Young players beyond youngForeignMax who fit in unused foreign capacity. */
  youngOverflowCount: number;
  /** The squad is over the quota when this is above 0. */
  excessCount: number;
}
