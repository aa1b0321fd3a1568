import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { Player } from '../../types/player';
import { useAppStores, useSquadsStore } from '../StoreProvider';

/** Reads the player once per mount, and loads every squad that has the player as a member. */
export function useEditedPlayer(playerId: string): UseQueryResult<Player | null> {
  const { playerRepository, squadRepository } = useAppStores();
  const loadSquads = useSquadsStore((state) => state.loadSquads);
  const mountId = useId();
  return useQuery({
    queryKey: ['editedPlayer', playerId, mountId],
    queryFn: async () => {
      const summaries = await squadRepository.listSummariesWithPlayer(playerId);
      await loadSquads(summaries.map(({ id }) => id));
      return playerRepository.findPlayer(playerId);
    },
    // The form keeps the player as loaded, also while the screen closes after a deletion.
    staleTime: 'static',
  });
}
