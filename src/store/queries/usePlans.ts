import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Plan } from '../../types/billing';
import { useServices } from '../StoreProvider';

export function usePlans(): UseQueryResult<readonly Plan[]> {
  const { billing } = useServices();
  return useQuery({ queryKey: ['plans'], queryFn: () => billing.getPlans() });
}
