import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { expandDatabaseId } from '../../engine/share/databaseId';
import { matchSentPlayers, type MatchedPlayers } from '../../engine/share/matchSentPlayers';
import type { SentPlayer } from '../../engine/share/squadDocument';
import { useAppStores } from '../StoreProvider';

/** Stores nothing. sentPlayers must not change while the component is mounted. */
export function useSentPlayers(sentPlayers: readonly SentPlayer[]): UseQueryResult<MatchedPlayers> {
  const { playerRepository } = useAppStores();
  const mountId = useId();
  return useQuery({
    queryKey: ['sentPlayers', mountId],
    queryFn: async () => {
      const databaseIds = sentPlayers.flatMap((player) => expandDatabaseId(player) ?? []);
      return matchSentPlayers(sentPlayers, [
        ...(await playerRepository.listPlayers(databaseIds)),
        ...(await playerRepository.listCustomPlayers()),
      ]);
    },
  });
}
