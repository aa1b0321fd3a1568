import { useCallback } from 'react';

import { useShowToast } from '../../design-system';
import { useAppStores } from '../../store/StoreProvider';

/**
 * Confirms the change that has just been made to a squad. The toast ends when that squad changes
 * again, as by Undo, when it is deleted, or when its save fails.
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
