import { useCallback } from 'react';

import { useShowToast } from '../../design-system';
import { useAppStores } from '../../store/StoreProvider';

/**
 * Shows a success toast for a squad's latest edit. The toast is hidden when that squad changes
 * again, is deleted or fails to save.
 */
export function useShowSquadToast(): (squadId: string, title: string) => void {
  const { squadsStore } = useAppStores();
  const showToast = useShowToast();
  return useCallback(
    (squadId, title) => {
      const changedSquad = squadsStore.getState().squadsById[squadId];
      function isValid(): boolean {
        const { squadsById, unsavedSquadIds } = squadsStore.getState();
        return squadsById[squadId] === changedSquad && !unsavedSquadIds.includes(squadId);
      }
      showToast({
        tone: 'success',
        title,
        validity: { subscribe: squadsStore.subscribe, isValid },
      });
    },
    [squadsStore, showToast],
  );
}
