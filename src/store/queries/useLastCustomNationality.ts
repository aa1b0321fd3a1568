import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import type { NationCode } from '../../types/player';
import { useAppStores } from '../StoreProvider';

/** Reads the nationality of the latest custom player once per mount. */
export function useLastCustomNationality(): UseQueryResult<NationCode | null> {
  const { playerRepository } = useAppStores();
  const mountId = useId();
  return useQuery({
    queryKey: ['lastCustomNationality', mountId],
    queryFn: () => playerRepository.findLastCustomNationality(),
    // A failed refetch would unmount the form and discard its input.
    staleTime: 'static',
  });
}
