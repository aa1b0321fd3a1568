import type { Lineup, Squad } from '../../types/squad';

export const HISTORY_LIMIT = 50;

/** Two stacks: the last squad of each is the next one to restore. */
export interface SquadHistory {
  past: readonly Squad[];
  future: readonly Squad[];
}

export interface HistoryStep {
  squad: Squad;
  history: SquadHistory;
}

export const EMPTY_HISTORY: SquadHistory = { past: [], future: [] };

/** Compares by reference, since edits keep the unchanged parts of a squad. */
function hasLineupChanged(previous: Lineup, next: Lineup): boolean {
  return (
    previous.formationId !== next.formationId ||
    previous.slots !== next.slots ||
    previous.benchPlayerIds !== next.benchPlayerIds ||
    previous.membersById !== next.membersById
  );
}

/** Ignores an edit that leaves the line-up unchanged, such as a rename. */
export function recordEdit(
  history: SquadHistory,
  previousSquad: Squad,
  nextSquad: Squad,
): SquadHistory {
  if (!hasLineupChanged(previousSquad, nextSquad)) {
    return history;
  }
  return { past: [...history.past, previousSquad].slice(-HISTORY_LIMIT), future: [] };
}

function restoreLineup(squad: Squad, recordedSquad: Squad): Squad {
  const { formationId, slots, benchPlayerIds, membersById } = recordedSquad;
  const badge = squad.badge.isUserEdited ? squad.badge : recordedSquad.badge;
  return { ...squad, formationId, slots, benchPlayerIds, membersById, badge };
}

export function undoEdit(history: SquadHistory, squad: Squad): HistoryStep {
  const recordedSquad = history.past[history.past.length - 1];
  if (!recordedSquad) {
    return { squad, history };
  }
  return {
    squad: restoreLineup(squad, recordedSquad),
    history: { past: history.past.slice(0, -1), future: [...history.future, squad] },
  };
}

export function redoEdit(history: SquadHistory, squad: Squad): HistoryStep {
  const recordedSquad = history.future[history.future.length - 1];
  if (!recordedSquad) {
    return { squad, history };
  }
  return {
    squad: restoreLineup(squad, recordedSquad),
    history: { past: [...history.past, squad], future: history.future.slice(0, -1) },
  };
}

/** With replacePlayers as mapSquad, this stops undo from restoring an outdated player record. */
export function mapHistory(history: SquadHistory, mapSquad: (squad: Squad) => Squad): SquadHistory {
  return { past: history.past.map(mapSquad), future: history.future.map(mapSquad) };
}
