import type { Squad } from '../../types/squad';

export const HISTORY_LIMIT = 50;

/** Two stacks: the last squad of each is the next one to restore. */
export interface SquadHistory {
  past: readonly Squad[];
  future: readonly Squad[];
  /** The group of the latest recorded edit. */
  groupId?: string;
}

export interface HistoryStep {
  squad: Squad;
  history: SquadHistory;
}

export const EMPTY_HISTORY: SquadHistory = { past: [], future: [] };

/** Returns recordedSquad with the fields that undo does not revert copied from squad. */
function restoreSquad(squad: Squad, recordedSquad: Squad): Squad {
  return {
    ...recordedSquad,
    name: squad.isNameUserEdited ? squad.name : recordedSquad.name,
    isNameUserEdited: squad.isNameUserEdited,
    badge: squad.badge.isUserEdited ? squad.badge : recordedSquad.badge,
    imagePrefs: squad.imagePrefs,
    updatedAt: squad.updatedAt,
  };
}

/** Compares by reference, since edits keep the unchanged parts of a squad. */
function isUndoable(previousSquad: Squad, nextSquad: Squad): boolean {
  const restoredSquad = restoreSquad(nextSquad, previousSquad);
  const fields = Object.keys(nextSquad) as (keyof Squad)[];
  return fields.some((field) => restoredSquad[field] !== nextSquad[field]);
}

/**
 * Ignores an edit that undo would not revert, such as a rename. Consecutive edits with the same
 * groupId form one step.
 */
export function recordEdit(
  history: SquadHistory,
  previousSquad: Squad,
  nextSquad: Squad,
  groupId?: string,
): SquadHistory {
  const isSameGroup = groupId !== undefined && groupId === history.groupId;
  if (isSameGroup || !isUndoable(previousSquad, nextSquad)) {
    return history;
  }
  return { past: [...history.past, previousSquad].slice(-HISTORY_LIMIT), future: [], groupId };
}

export function undoEdit(history: SquadHistory, squad: Squad): HistoryStep {
  const recordedSquad = history.past[history.past.length - 1];
  if (!recordedSquad) {
    return { squad, history };
  }
  return {
    squad: restoreSquad(squad, recordedSquad),
    history: { past: history.past.slice(0, -1), future: [...history.future, squad] },
  };
}

export function redoEdit(history: SquadHistory, squad: Squad): HistoryStep {
  const recordedSquad = history.future[history.future.length - 1];
  if (!recordedSquad) {
    return { squad, history };
  }
  return {
    squad: restoreSquad(squad, recordedSquad),
    history: { past: [...history.past, squad], future: history.future.slice(0, -1) },
  };
}

/** With replacePlayers as mapSquad, this stops undo from restoring an outdated player record. */
export function mapHistory(history: SquadHistory, mapSquad: (squad: Squad) => Squad): SquadHistory {
  return { ...history, past: history.past.map(mapSquad), future: history.future.map(mapSquad) };
}
