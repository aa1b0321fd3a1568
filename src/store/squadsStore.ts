import { createStore, type StoreApi } from 'zustand';

import type { SquadRepository } from '../api/database/squadRepository';
import type { WriteQueue } from '../api/database/writeQueue';
import { canCreateSquad } from '../engine/entitlement/squadLimit';
import {
  createSquad,
  duplicateSquad,
  type NewSquadOptions,
  type SquadIdentity,
} from '../engine/squad/createSquad';
import {
  EMPTY_HISTORY,
  recordEdit,
  redoEdit,
  undoEdit,
  type HistoryStep,
  type SquadHistory,
} from '../engine/squad/history';
import { findMember } from '../engine/squad/selectors';
import type { AppServices } from '../services/appServices';
import type { Squad, SquadSummary } from '../types/squad';

/** The number of cards in one viewport. Launch loads no more, however many squads exist. */
export const PRELOADED_SQUAD_COUNT = 4;

export type SquadEdit = (squad: Squad) => Squad;

export interface NewSquadRequest extends Pick<
  NewSquadOptions,
  'name' | 'isNameUserEdited' | 'formationId' | 'language'
> {
  /** Applied before the first write. It is not an undo step. */
  initialEdit?: SquadEdit;
  /** The custom players that initialEdit adds and that are not stored yet. */
  newPlayerIds?: readonly string[];
}

export interface SquadsState {
  /** Every squad, oldest first. */
  summaries: readonly SquadSummary[];
  /** The squads that have been loaded. */
  squadsById: Readonly<Record<string, Squad>>;
  historiesById: Readonly<Record<string, SquadHistory>>;
  /** Squads whose latest write failed. Their edits exist only in memory. */
  unsavedSquadIds: readonly string[];
  /** True while the loaded squads hold player records from before the latest refresh. */
  hasStalePlayers: boolean;
  loadSquadList: () => Promise<void>;
  /** Loads those of squadIds that are not in squadsById yet. */
  loadSquads: (squadIds: readonly string[]) => Promise<void>;
  /** Returns the new squad's id, or null at the free limit. */
  addSquad: (request: NewSquadRequest) => string | null;
  /** Returns the duplicate's id, or null at the free limit. */
  addDuplicate: (squadId: string, name: string) => string | null;
  /** Removes the squad from the list at once. On failure, restores it and rejects. */
  deleteSquad: (squadId: string) => Promise<void>;
  /** Shows the edit at once, records it for undo and queues the write. See recordEdit for groupId. */
  editSquad: (squadId: string, edit: SquadEdit, groupId?: string) => void;
  /**
   * Like editSquad, for an edit that adds custom players who are not stored yet. They are written
   * in the squad's transaction. Called right after addSquad, it shares that squad's first write.
   */
  editSquadWithNewPlayers: (
    squadId: string,
    edit: SquadEdit,
    newPlayerIds: readonly string[],
  ) => void;
  undo: (squadId: string) => void;
  redo: (squadId: string) => void;
  /** Never rejects: a failure is listed in unsavedSquadIds. */
  saveSquad: (squadId: string) => Promise<void>;
}

interface Dependencies {
  services: Pick<AppServices, 'clock' | 'createId' | 'logger'>;
  squadRepository: SquadRepository;
  writeQueue: WriteQueue;
  getIsPro: () => boolean;
  onPlayersChanged?: () => void;
}

export function selectSquad(state: SquadsState, squadId: string): Squad {
  const squad = state.squadsById[squadId];
  if (!squad) {
    throw new RangeError(`squadId must name a loaded squad, received "${squadId}"`);
  }
  return squad;
}

export function selectHistory(state: SquadsState, squadId: string): SquadHistory {
  return state.historiesById[squadId] ?? EMPTY_HISTORY;
}

function omitKey<Value>(
  record: Readonly<Record<string, Value>>,
  omittedKey: string,
): Record<string, Value> {
  return Object.fromEntries(Object.entries(record).filter(([key]) => key !== omittedKey));
}

export function createSquadsStore({
  services: { clock, createId, logger },
  squadRepository,
  writeQueue,
  getIsPro,
  onPlayersChanged,
}: Dependencies): StoreApi<SquadsState> {
  /** A write stores the squad as it is when the write starts, so one queued write is enough. */
  const queuedSquadIds = new Set<string>();
  const unstoredPlayerIds = new Set<string>();

  async function writeSquad(squad: Squad): Promise<void> {
    const newPlayers = [...unstoredPlayerIds].flatMap((id) => findMember(squad, id)?.player ?? []);
    await squadRepository.saveSquad(squad, newPlayers);
    if (newPlayers.length > 0) {
      newPlayers.forEach(({ id }) => unstoredPlayerIds.delete(id));
      onPlayersChanged?.();
    }
  }

  return createStore<SquadsState>((set, get) => {
    function setIsUnsaved(squadId: string, isUnsaved: boolean): void {
      const { unsavedSquadIds } = get();
      if (unsavedSquadIds.includes(squadId) !== isUnsaved) {
        set({
          unsavedSquadIds: isUnsaved
            ? [...unsavedSquadIds, squadId]
            : unsavedSquadIds.filter((id) => id !== squadId),
        });
      }
    }

    function insertSquad(
      buildSquad: (identity: Omit<SquadIdentity, 'name'>) => Squad,
    ): string | null {
      const { summaries, squadsById } = get();
      if (!canCreateSquad(getIsPro(), summaries.length)) {
        return null;
      }
      const squad = buildSquad({ id: createId(), createdAt: clock.getNow().toISOString() });
      set({
        summaries: [...summaries, { id: squad.id, name: squad.name }],
        squadsById: { ...squadsById, [squad.id]: squad },
      });
      void get().saveSquad(squad.id);
      return squad.id;
    }

    function applyStep(
      squadId: string,
      getStep: (history: SquadHistory, squad: Squad) => HistoryStep,
    ): void {
      const state = get();
      const previousSquad = selectSquad(state, squadId);
      const { squad, history } = getStep(selectHistory(state, squadId), previousSquad);
      if (squad === previousSquad) {
        return;
      }
      set({
        squadsById: {
          ...state.squadsById,
          [squadId]: { ...squad, updatedAt: clock.getNow().toISOString() },
        },
        historiesById: { ...state.historiesById, [squadId]: history },
        summaries:
          squad.name === previousSquad.name
            ? state.summaries
            : state.summaries.map((summary) =>
                summary.id === squadId ? { id: squadId, name: squad.name } : summary,
              ),
      });
      void state.saveSquad(squadId);
    }

    return {
      summaries: [],
      squadsById: {},
      historiesById: {},
      unsavedSquadIds: [],
      hasStalePlayers: false,

      async loadSquadList() {
        const summaries = await squadRepository.listSummaries();
        await get().loadSquads(
          summaries.slice(0, PRELOADED_SQUAD_COUNT).map((summary) => summary.id),
        );
        set({ summaries });
      },

      loadSquads: (squadIds) =>
        writeQueue.enqueue(async () => {
          const missingIds = squadIds.filter((squadId) => !(squadId in get().squadsById));
          if (missingIds.length > 0) {
            const squads = await squadRepository.loadSquads(missingIds, (error) =>
              logger.logError('loadSquad', error),
            );
            set(({ squadsById }) => ({
              squadsById: {
                ...squadsById,
                ...Object.fromEntries(squads.map((squad) => [squad.id, squad])),
              },
            }));
          }
        }),

      addSquad: ({ initialEdit = (squad) => squad, newPlayerIds = [], ...options }) =>
        insertSquad((identity) => {
          newPlayerIds.forEach((playerId) => unstoredPlayerIds.add(playerId));
          return initialEdit(
            createSquad({ ...options, ...identity, kitIndex: get().summaries.length }),
          );
        }),

      addDuplicate: (squadId, name) =>
        insertSquad((identity) =>
          duplicateSquad(selectSquad(get(), squadId), { ...identity, name }),
        ),

      async deleteSquad(squadId) {
        const index = get().summaries.findIndex(({ id }) => id === squadId);
        const summary = get().summaries[index];
        if (!summary) {
          return;
        }
        set(({ summaries }) => ({ summaries: summaries.filter(({ id }) => id !== squadId) }));
        try {
          await writeQueue.enqueue(async () => {
            await squadRepository.deleteSquad(squadId);
            set(({ squadsById, historiesById }) => ({
              squadsById: omitKey(squadsById, squadId),
              historiesById: omitKey(historiesById, squadId),
            }));
            setIsUnsaved(squadId, false);
          });
        } catch (error) {
          set(({ summaries }) => ({
            summaries: [...summaries.slice(0, index), summary, ...summaries.slice(index)],
          }));
          throw error;
        }
      },

      editSquad: (squadId, edit, groupId) =>
        applyStep(squadId, (history, previousSquad) => {
          const squad = edit(previousSquad);
          return { squad, history: recordEdit(history, previousSquad, squad, groupId) };
        }),

      editSquadWithNewPlayers(squadId, edit, newPlayerIds) {
        newPlayerIds.forEach((playerId) => unstoredPlayerIds.add(playerId));
        get().editSquad(squadId, edit);
      },

      undo: (squadId) => applyStep(squadId, undoEdit),

      redo: (squadId) => applyStep(squadId, redoEdit),

      async saveSquad(squadId) {
        if (queuedSquadIds.has(squadId)) {
          return;
        }
        queuedSquadIds.add(squadId);
        await writeQueue.enqueue(async () => {
          queuedSquadIds.delete(squadId);
          const squad = get().squadsById[squadId];
          if (squad) {
            await writeSquad(squad).then(
              () => setIsUnsaved(squadId, false),
              (error: unknown) => {
                logger.logError('saveSquad', error);
                setIsUnsaved(squadId, true);
              },
            );
          }
        });
      },
    };
  });
}
