import { useQueryClient } from '@tanstack/react-query';

import type { Club } from '../../types/snapshot';
import { useAppStores } from '../StoreProvider';

/** Returns a function that reads a club on demand, for an event handler. */
export function useFetchClub(): (clubId: string) => Promise<Club | null> {
  const queryClient = useQueryClient();
  const { catalogRepository } = useAppStores();
  return (clubId) =>
    queryClient.fetchQuery({
      queryKey: ['club', clubId],
      queryFn: () => catalogRepository.findClub(clubId),
    });
}
