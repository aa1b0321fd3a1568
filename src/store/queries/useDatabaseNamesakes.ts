import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { isNamesake } from '../../engine/transfer/replaceCustomPlayer';
import type { Player } from '../../types/player';
import { useAppStores } from '../StoreProvider';

const SEARCH_LIMIT = 20;
const MAX_NAMESAKE_COUNT = 3;

/** The database players who have a custom player's name. Has no data for a database player. */
export function useDatabaseNamesakes({ name, source }: Player): UseQueryResult<Player[]> {
  const { playerRepository } = useAppStores();
  return useQuery({
    queryKey: ['databaseNamesakes', name, source],
    queryFn: async () => {
      const { matches } = await playerRepository.searchPlayers({
        text: name,
        findNationCodes: () => [],
        limit: SEARCH_LIMIT,
      });
      return matches
        .map(({ player }) => player)
        .filter((player) => player.source === 'db' && isNamesake(player, name))
        .slice(0, MAX_NAMESAKE_COUNT);
    },
    enabled: source === 'custom',
  });
}
