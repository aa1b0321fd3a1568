import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { PlayerQuery } from '../../engine/search/playerQuery';
import type { Player } from '../../types/player';
import type { LanguageCode } from '../../types/settings';
import { useAppStores } from '../StoreProvider';

export const PLAYER_PAGE_SIZE = 40;

/**
 * The data is the players of all loaded pages, and stays until a changed search has its own.
 * language is that of findNationCodes, which it represents in the query key.
 */
export function usePlayerPages(
  { findNationCodes, ...search }: Omit<PlayerQuery, 'limit' | 'offset'>,
  language: LanguageCode,
): UseInfiniteQueryResult<Player[]> {
  const { playerRepository } = useAppStores();
  return useInfiniteQuery({
    queryKey: ['playerSearch', search, language],
    queryFn: ({ pageParam: offset }) =>
      playerRepository.searchPlayers({
        ...search,
        findNationCodes,
        limit: PLAYER_PAGE_SIZE,
        offset,
      }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, lastOffset) =>
      lastPage.length === PLAYER_PAGE_SIZE ? lastOffset + PLAYER_PAGE_SIZE : null,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
  });
}
