import { useCallback } from 'react';

import { selectSquad, type SquadEdit } from './squadsStore';
import { useSquadsStore } from './StoreProvider';
import type { Squad } from '../types/squad';

/** The squad must have been loaded, as it has for any screen that the Squads list opens. */
export function useSquad(squadId: string): Squad {
  return useSquadsStore((state) => selectSquad(state, squadId));
}

/** Returns a stable function that applies an engine edit to the latest state of the squad. */
export function useEditSquad(squadId: string): (edit: SquadEdit) => void {
  const editSquad = useSquadsStore((state) => state.editSquad);
  return useCallback((edit) => editSquad(squadId, edit), [editSquad, squadId]);
}
