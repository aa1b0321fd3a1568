import { useCallback, useId, useState } from 'react';

import { selectSquad, type SquadEdit } from './squadsStore';
import { useSquadsStore } from './StoreProvider';
import type { Squad } from '../types/squad';

/** The squad must have been loaded, as it has for any screen that the Squads list opens. */
export function useSquad(squadId: string): Squad {
  return useSquadsStore((state) => selectSquad(state, squadId));
}

/**
 * Returns a stable function that applies an engine edit to the latest state of the squad.
 * Consecutive edits with the same groupId are one undo step.
 */
export function useEditSquad(squadId: string, groupId?: string): (edit: SquadEdit) => void {
  const editSquad = useSquadsStore((state) => state.editSquad);
  return useCallback((edit) => editSquad(squadId, edit, groupId), [editSquad, squadId, groupId]);
}

/** Returns a groupId for useEditSquad that changes whenever a sheet opens or closes. */
export function useUndoGroupId(isVisible: boolean): string {
  const componentId = useId();
  const [group, setGroup] = useState({ isVisible, index: 0 });
  if (group.isVisible !== isVisible) {
    setGroup({ isVisible, index: group.index + 1 });
  }
  return `${componentId}-${group.index}`;
}
