import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CompetitionSummary } from '../../api/database/catalogRepository';
import { useAppStores } from '../StoreProvider';

interface Competitions {
  competitions: CompetitionSummary[];
  nationalTeamCount: number;
}

export function useCompetitions(): UseQueryResult<Competitions> {
  const { catalogRepository } = useAppStores();
  return useQuery({
    queryKey: ['competitions'],
    queryFn: async () => ({
      competitions: await catalogRepository.listCompetitions(),
      nationalTeamCount: (await catalogRepository.listNationalTeams()).length,
    }),
  });
}
