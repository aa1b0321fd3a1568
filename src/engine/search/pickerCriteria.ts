import type { CalendarDate, Position } from '../../types/player';
import { QUOTA_CATEGORIES, type ForeignRule, type QuotaCategory } from '../../types/quota';
import { getYoungThreshold } from '../quota/classifyMember';
import type { PlanConstraints } from '../transfer/planConstraints';
import type { AgeRange, PlayerFilters, PlayerSort } from './playerQuery';

/**
 * The filters that the user has enabled. toPlayerFilters adds what each filter needs from the
 * squad.
 */
export interface PickerFilters {
  position?: Position;
  isCustomOnly?: boolean;
  category?: QuotaCategory;
  age?: AgeRange;
  /** Euro cents. */
  maxValue?: number;
  isWithinBudget?: boolean;
  fitsQuota?: boolean;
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

/** filters persist through a change of the rule or the budget, which may make some unavailable. */
export function omitUnavailableFilters(
  filters: PickerFilters,
  rule: ForeignRule | null,
  constraints: PlanConstraints,
): PickerFilters {
  return {
    ...filters,
    category: listFilterCategories(rule).find((option) => option === filters.category),
    isWithinBudget: constraints.maxValue === null ? undefined : filters.isWithinBudget,
    fitsQuota: constraints.categories === null ? undefined : filters.fitsQuota,
  };
}

export function toPlayerFilters(
  { category, age, isWithinBudget, fitsQuota, ...filters }: PickerFilters,
  rule: ForeignRule | null,
  constraints: PlanConstraints,
  today: CalendarDate,
): PlayerFilters {
  const categories = (category ? [category] : QUOTA_CATEGORIES).filter(
    (option) => !fitsQuota || constraints.categories?.includes(option),
  );
  return {
    ...filters,
    maxValue:
      isWithinBudget && constraints.maxValue !== null
        ? Math.min(constraints.maxValue, filters.maxValue ?? Infinity)
        : filters.maxValue,
    quota: rule && (category || fitsQuota) ? { rule, categories } : undefined,
    age: age && { ...age, today },
  };
}
