import { useQuery } from '@tanstack/react-query';

import { useSquadsStore } from '../StoreProvider';
import type { Squad } from '../../types/squad';

interface LoadedSquad {
  /** Undefined until it has been read from storage. */
  squad: Squad | undefined;
  hasFailed: boolean;
  /** True when the read succeeded, but the squad's rows are invalid. */
  isUnreadable: boolean;
  retry: () => void;
}

/** Like useSquad, for a squad that launch may not have loaded. */
export function useLoadedSquad(squadId: string): LoadedSquad {
  const squad = useSquadsStore((state) => state.squadsById[squadId]);
  const loadSquads = useSquadsStore((state) => state.loadSquads);
  const { isError, isSuccess, refetch } = useQuery({
    queryKey: ['squad', squadId],
    queryFn: () => loadSquads([squadId]).then(() => null),
    enabled: squad === undefined,
  });
  return {
    squad,
    hasFailed: isError,
    isUnreadable: isSuccess && squad === undefined,
    retry: () => void refetch(),
  };
}
