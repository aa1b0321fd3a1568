import { toPlayerFilters, type PickerCriteria } from '../../engine/search/pickerCriteria';
import type { PlayerMatch } from '../../engine/search/playerQuery';
import type { PlanConstraints } from '../../engine/transfer/planConstraints';
import { findNationCodes } from '../../i18n/nationNames';
import { useFormatters } from '../../i18n/useFormatters';
import { usePlayerPages } from '../../store/queries/usePlayerPages';
import { useToday } from '../../store/useToday';
import type { RoleLabel } from '../../types/formation';
import type { ForeignRule } from '../../types/quota';

export interface PickerSearch extends PickerCriteria {
  /** Null while the squad's rule is off. */
  rule: ForeignRule | null;
  constraints: PlanConstraints;
  preferredRole: RoleLabel | undefined;
}

export interface PlayerSearchResults {
  status: 'pending' | 'error' | 'success';
  benchMatches: readonly PlayerMatch[];
  /** The loaded pages, without the players of benchMatches. */
  otherMatches: readonly PlayerMatch[];
  loadNextPage: () => void;
  retry: () => void;
}

/** Keeps the previous results until the latest query resolves, and discards stale responses. */
export function usePlayerSearch(
  { text, filters, sort, rule, constraints, preferredRole }: PickerSearch,
  benchPlayerIds: readonly string[],
): PlayerSearchResults {
  const { language } = useFormatters();
  const today = useToday();
  const query = usePlayerPages(
    {
      text,
      findNationCodes: (phrase) => findNationCodes(phrase, language),
      preferredRole,
      filters: toPlayerFilters(filters, rule, constraints, today),
      sort,
    },
    language,
    benchPlayerIds,
  );

  return {
    status: query.status,
    benchMatches: query.data?.pinnedMatches ?? [],
    otherMatches: query.data?.otherMatches ?? [],
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    retry: () => void query.refetch(),
  };
}
