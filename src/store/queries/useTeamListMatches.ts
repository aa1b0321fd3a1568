import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { EntryMatches } from '../../engine/import/resolveEntries';
import type { TeamListEntry } from '../../types/teamList';
import { matchTeamList } from '../matchTeamList';
import { selectSquad } from '../squadsStore';
import { useAppStores } from '../StoreProvider';

/**
 * Also loads the squad. entries must not change while the component is mounted. The names are
 * matched again when a download changes the players.
 */
export function useTeamListMatches(
  entries: readonly TeamListEntry[],
  squadId: string | null,
): UseQueryResult<EntryMatches[]> {
  const stores = useAppStores();
  const mountId = useId();
  return useQuery({
    queryKey: ['teamListMatches', mountId, squadId],
    queryFn: async () => {
      if (squadId === null) {
        return matchTeamList(stores, entries, null);
      }
      await stores.squadsStore.getState().loadSquads([squadId]);
      return matchTeamList(stores, entries, selectSquad(stores.squadsStore.getState(), squadId));
    },
    structuralSharing: false,
  });
}
