import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import {
  createTeamIndex,
  searchTeams,
  type IndexedTeam,
  type TeamMatch,
} from '../../engine/search/searchTeams';
import type { NationCode } from '../../types/player';
import { useAppStores } from '../StoreProvider';

/**
 * Searches clubs and national teams. They are read once, so changed text has its results in the
 * same render.
 */
export function useTeamSearch(
  text: string,
  listNationNames: (code: NationCode) => readonly string[],
): UseQueryResult<TeamMatch[]> {
  const { catalogRepository } = useAppStores();
  return useQuery({
    queryKey: ['teamIndex'],
    queryFn: async () => {
      const clubs = await catalogRepository.listAllClubs();
      const nationalTeams = await catalogRepository.listNationalTeams();
      return createTeamIndex([...nationalTeams, ...clubs], listNationNames);
    },
    select: useCallback((teamIndex: IndexedTeam[]) => searchTeams(teamIndex, text), [text]),
  });
}
