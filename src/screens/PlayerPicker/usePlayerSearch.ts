import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';

import { useTheme } from '../../design-system';
import { findNationCodes } from '../../i18n/nationNames';
import { useAppStores } from '../../store/StoreProvider';
import type { Player, NationCode } from '../../types/player';
import { searchBench, toPlayerFilters, type PickerSearch } from './pickerSearch';

export const PLAYER_PAGE_SIZE = 40;

export interface PlayerSearchResults {
  status: 'pending' | 'error' | 'success';
  benchMatches: readonly Player[];
  /** The loaded pages, without the players of benchMatches. */
  otherMatches: readonly Player[];
  loadNextPage: () => void;
  retry: () => void;
}

/** The previous results stay until the latest search has its own, and a late one is discarded. */
export function usePlayerSearch(
  search: PickerSearch,
  benchPlayers: readonly Player[],
): PlayerSearchResults {
  const { playerRepository } = useAppStores();
  const { language } = useTheme();
  const matchNations = (phrase: string): NationCode[] => findNationCodes(phrase, language);
  const query = useInfiniteQuery({
    queryKey: ['playerSearch', search, language],
    queryFn: ({ pageParam: offset }) =>
      playerRepository.searchPlayers({
        text: search.text,
        findNationCodes: matchNations,
        preferredPosition: search.preferredPosition,
        filters: toPlayerFilters(search),
        limit: PLAYER_PAGE_SIZE,
        offset,
      }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PLAYER_PAGE_SIZE ? lastOffset + PLAYER_PAGE_SIZE : null,
    placeholderData: keepPreviousData,
  });

  const benchMatches = searchBench(benchPlayers, search, matchNations);
  const benchMatchIds = new Set(benchMatches.map(({ id }) => id));
  return {
    status: query.status,
    benchMatches,
    otherMatches: query.data?.pages.flat().filter(({ id }) => !benchMatchIds.has(id)) ?? [],
    loadNextPage: () => {
      if (query.hasNextPage && !query.isFetching) {
        void query.fetchNextPage();
      }
    },
    retry: () => void query.refetch(),
  };
}
