import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type {
  PlayerMatch,
  PlayerPage,
  PlayerQuery,
  SearchCursor,
} from '../../engine/search/playerQuery';
import type { LanguageCode } from '../../types/settings';
import { useAppStores } from '../StoreProvider';

export const PLAYER_PAGE_SIZE = 40;

interface PlayerMatches {
  /** Every match among pinnedIds. Near matches count only when the search has no better one. */
  pinnedMatches: PlayerMatch[];
  /** The loaded pages, without the players of pinnedMatches. */
  otherMatches: PlayerMatch[];
}

type PinnedPage = PlayerPage & { pinnedMatches: PlayerMatch[] };

function joinPages({ pages }: InfiniteData<PinnedPage>): PlayerMatches {
  const matches = pages.flatMap((page) => page.matches);
  const pinnedMatches = pages
    .flatMap((page) => page.pinnedMatches)
    .filter(({ quality }) => quality !== 'near' || matches[0]?.quality === 'near');
  const pinnedIds = new Set(pinnedMatches.map(({ player }) => player.id));
  return { pinnedMatches, otherMatches: matches.filter(({ player }) => !pinnedIds.has(player.id)) };
}

/**
 * Keeps the previous data until the changed search has loaded. language is that of findNationCodes,
 * which it represents in the query key.
 */
export function usePlayerPages(
  { findNationCodes, ...search }: Omit<PlayerQuery, 'limit' | 'cursor'>,
  language: LanguageCode,
  pinnedIds: readonly string[] = [],
): UseInfiniteQueryResult<PlayerMatches> {
  const { playerRepository } = useAppStores();
  return useInfiniteQuery({
    queryKey: ['playerSearch', search, language, pinnedIds],
    queryFn: async ({ pageParam: cursor }): Promise<PinnedPage> => {
      const query = { ...search, findNationCodes, cursor, limit: PLAYER_PAGE_SIZE };
      const page = await playerRepository.searchPlayers(query);
      if (cursor !== undefined || pinnedIds.length === 0) {
        return { ...page, pinnedMatches: [] };
      }
      const pinnedPage = await playerRepository.searchPlayers({
        ...query,
        filters: { ...search.filters, playerIds: pinnedIds },
        limit: pinnedIds.length,
      });
      return { ...page, pinnedMatches: pinnedPage.matches };
    },
    initialPageParam: undefined as SearchCursor | undefined,
    getNextPageParam: (lastPage) => lastPage.nextCursor,
    select: joinPages,
    placeholderData: keepPreviousData,
  });
}
