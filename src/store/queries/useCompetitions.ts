import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CompetitionSummary } from '../../api/database/catalogRepository';
import { useAppStores } from '../StoreProvider';

export type { CompetitionSummary };

export function useCompetitions(): UseQueryResult<CompetitionSummary[]> {
  const { catalogRepository } = useAppStores();
  return useQuery({
    queryKey: ['competitions'],
    queryFn: () => catalogRepository.listCompetitions(),
  });
}
