import { useTheme } from '../../design-system';
import { findNationCodes } from '../../i18n/nationNames';
import { usePlayerPages } from '../../store/queries/usePlayerPages';
import type { Player, NationCode } from '../../types/player';
import { searchBench, toPlayerFilters, type PickerSearch } from './pickerSearch';

export interface PlayerSearchResults {
  status: 'pending' | 'error' | 'success';
  benchMatches: readonly Player[];
  /** The loaded pages, without the players of benchMatches. */
  otherMatches: readonly Player[];
  loadNextPage: () => void;
  retry: () => void;
}

/**
 * The previous results stay until the latest search has its own, and an outdated response is
 * discarded.
 */
export function usePlayerSearch(
  search: PickerSearch,
  benchPlayers: readonly Player[],
): PlayerSearchResults {
  const { language } = useTheme();
  const matchNations = (phrase: string): NationCode[] => findNationCodes(phrase, language);
  const query = usePlayerPages(
    {
      text: search.text,
      findNationCodes: matchNations,
      preferredPosition: search.preferredPosition,
      filters: toPlayerFilters(search),
    },
    language,
  );

  const benchMatches = searchBench(benchPlayers, search, matchNations);
  const benchMatchIds = new Set(benchMatches.map(({ id }) => id));
  return {
    status: query.status,
    benchMatches,
    otherMatches: query.data?.filter(({ id }) => !benchMatchIds.has(id)) ?? [],
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    retry: () => void query.refetch(),
  };
}
