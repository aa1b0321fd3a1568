import { createStore, type StoreApi } from 'zustand';

import { DEFAULT_CRITERIA, type PickerCriteria } from '../engine/search/pickerCriteria';

/** Keeps each squad's search from one slot to the next, until the app restarts. */
export interface PickerState {
  criteriaBySquadId: Readonly<Record<string, PickerCriteria>>;
  updateCriteria: (squadId: string, changes: Partial<PickerCriteria>) => void;
}

export function selectCriteria(state: PickerState, squadId: string): PickerCriteria {
  return state.criteriaBySquadId[squadId] ?? DEFAULT_CRITERIA;
}

export function createPickerStore(): StoreApi<PickerState> {
  return createStore<PickerState>((set) => ({
    criteriaBySquadId: {},
    updateCriteria: (squadId, changes) =>
      set((state) => ({
        criteriaBySquadId: {
          ...state.criteriaBySquadId,
          [squadId]: { ...selectCriteria(state, squadId), ...changes },
        },
      })),
  }));
}
