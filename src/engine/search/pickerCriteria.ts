import type { CalendarDate, Position } from '../../types/player';
import type { ForeignRule, QuotaCategory } from '../../types/quota';
import { getYoungThreshold } from '../quota/classifyMember';
import type { AgeRange, PlayerFilters, PlayerSort } from './playerQuery';

/** What the user has switched on. toPlayerFilters adds what each filter needs from the squad. */
export interface PickerFilters {
  position?: Position;
  isCustomOnly?: boolean;
  category?: QuotaCategory;
  age?: AgeRange;
  /** Euro cents. */
  maxValue?: number;
}

export interface PickerCriteria {
  text: string;
  filters: PickerFilters;
  sort: PlayerSort;
}

export const DEFAULT_CRITERIA: PickerCriteria = { text: '', filters: {}, sort: 'highestValue' };

export function hasActiveFilter(filters: PickerFilters): boolean {
  return Object.values(filters).some(Boolean);
}

/** The categories that the picker offers as filters. rule is null while it is off. */
export function listFilterCategories(rule: ForeignRule | null): QuotaCategory[] {
  if (rule === null) {
    return [];
  }
  return getYoungThreshold(rule) === null ? ['domestic'] : ['domestic', 'youngForeign'];
}

/** Filters outlast a change of the rule, which may remove the selected category. */
export function omitUnavailableFilters(
  filters: PickerFilters,
  rule: ForeignRule | null,
): PickerFilters {
  const category = listFilterCategories(rule).find((option) => option === filters.category);
  return { ...filters, category };
}

export function toPlayerFilters(
  { category, age, ...filters }: PickerFilters,
  rule: ForeignRule | null,
  today: CalendarDate,
): PlayerFilters {
  return {
    ...filters,
    quota: category && rule ? { rule, categories: [category] } : undefined,
    age: age && { ...age, today },
  };
}
