import type { FieldPosition } from '../../types/formation';
import type { Squad } from '../../types/squad';
import { moveSlot } from '../formation/moveSlot';
import { findSlotIndex, getSlot, isOnBench } from './selectors';
import { linkBackup } from './backupEdits';
import { benchPlayer, startPlayer, swapSlotPlayers } from './slotEdits';

export type DragSource =
  { type: 'slot'; slotIndex: number } | { type: 'benchPlayer'; playerId: string };

/** 'bench' is any part of the bench that is not a player. */
export type DropTarget =
  DragSource | { type: 'bench' } | { type: 'pitch'; position: FieldPosition };

/** An edit that needs no further input. */
export type DropEdit =
  | { type: 'swap'; sourceSlotIndex: number; targetSlotIndex: number }
  | { type: 'moveSlot'; playerId: string; slotIndex: number; position: FieldPosition }
  | { type: 'bench'; playerId: string }
  | { type: 'start' | 'backup'; playerId: string; slotIndex: number };

/** The user's choice converts 'prompt' to a 'start' or 'backup' edit with the same fields. */
export type DropAction =
  DropEdit | { type: 'prompt'; playerId: string; slotIndex: number } | { type: 'none' };

const NO_ACTION: DropAction = { type: 'none' };

function resolveStarterDrop(squad: Squad, slotIndex: number, target: DropTarget): DropAction {
  const { playerId } = getSlot(squad, slotIndex);
  if (playerId === null) {
    return NO_ACTION;
  }
  switch (target.type) {
    case 'slot':
      return target.slotIndex === slotIndex
        ? NO_ACTION
        : { type: 'swap', sourceSlotIndex: slotIndex, targetSlotIndex: target.slotIndex };
    case 'benchPlayer':
      return { type: 'start', playerId: target.playerId, slotIndex };
    case 'bench':
      return { type: 'bench', playerId };
    case 'pitch':
      return { type: 'moveSlot', playerId, slotIndex, position: target.position };
  }
}

export function getDragSource(squad: Squad, playerId: string): DragSource {
  const slotIndex = findSlotIndex(squad, playerId);
  return slotIndex === null ? { type: 'benchPlayer', playerId } : { type: 'slot', slotIndex };
}

/** target is null for a drop elsewhere and for a cancelled gesture. */
export function resolveDropAction(
  squad: Squad,
  source: DragSource,
  target: DropTarget | null,
): DropAction {
  if (target === null) {
    return NO_ACTION;
  }
  if (source.type === 'slot') {
    return resolveStarterDrop(squad, source.slotIndex, target);
  }
  return target.type === 'slot' && isOnBench(squad, source.playerId)
    ? { type: 'prompt', playerId: source.playerId, slotIndex: target.slotIndex }
    : NO_ACTION;
}

/** An unanswered prompt changes nothing. */
export function applyDropAction(squad: Squad, action: DropAction): Squad {
  switch (action.type) {
    case 'swap':
      return swapSlotPlayers(squad, action.sourceSlotIndex, action.targetSlotIndex);
    case 'moveSlot':
      return moveSlot(squad, action.slotIndex, action.position);
    case 'bench':
      return benchPlayer(squad, action.playerId);
    case 'start':
      return startPlayer(squad, action.playerId, action.slotIndex);
    case 'backup':
      return linkBackup(squad, action.playerId, action.slotIndex);
    case 'prompt':
    case 'none':
      return squad;
  }
}
