import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Club, Competition, NationalTeam } from '../../types/snapshot';
import { useAppStores } from '../StoreProvider';

interface CompetitionTeams {
  competition: Competition | null;
  /** Empty when a database refresh has removed the competition. */
  teams: readonly (Club | NationalTeam)[];
}

/** A null competitionId selects the national teams. */
export function useCompetitionTeams(
  competitionId: string | null,
): UseQueryResult<CompetitionTeams> {
  const { catalogRepository } = useAppStores();
  return useQuery({
    queryKey: ['competitionTeams', competitionId],
    queryFn: async () =>
      competitionId === null
        ? { competition: null, teams: await catalogRepository.listNationalTeams() }
        : {
            competition: await catalogRepository.findCompetition(competitionId),
            teams: await catalogRepository.listClubs(competitionId),
          },
  });
}
