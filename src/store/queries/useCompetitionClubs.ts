import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Club, Competition } from '../../types/snapshot';
import { useAppStores } from '../StoreProvider';

interface CompetitionClubs {
  /** Null when a database refresh has removed it. */
  competition: Competition | null;
  clubs: Club[];
}

export function useCompetitionClubs(competitionId: string): UseQueryResult<CompetitionClubs> {
  const { catalogRepository } = useAppStores();
  return useQuery({
    queryKey: ['competitionClubs', competitionId],
    queryFn: async () => ({
      competition: await catalogRepository.findCompetition(competitionId),
      clubs: await catalogRepository.listClubs(competitionId),
    }),
  });
}
