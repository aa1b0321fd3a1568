import type { Player } from '../../types/player';
import { createCustomCopy } from './createCustomCopy';

export interface StoredCopy {
  player: Player;
  /** Null for a copy from schema version 1, which did not record edits. */
  isEdited: boolean | null;
}

export interface CopyChanges {
  newCopies: Player[];
  /** Renamed copies, whose originalPlayerId is cleared. */
  detachedCopyIds: string[];
  /** Unedited copies whose originals are in the new snapshot. */
  deletedCopyIds: string[];
  /** The player id replacements to apply to every squad. */
  newIdsByOldId: Map<string, string>;
}

const IDENTITY_FIELDS = ['name', 'shortName', 'birthDate', 'nationalityCode', 'position'] as const;

function isUnedited({ player, isEdited }: StoredCopy, original: Player): boolean {
  return isEdited === null
    ? IDENTITY_FIELDS.every((field) => player[field] === original[field])
    : !isEdited;
}

/**
 * Decides what a refresh does to custom copies. droppedMembers are the squad members that the new
 * snapshot lacks, and presentOriginals are the originals of storedCopies that it has.
 */
export function planCopyChanges(
  storedCopies: readonly StoredCopy[],
  droppedMembers: readonly Player[],
  presentOriginals: readonly Player[],
): CopyChanges {
  const changes: CopyChanges = {
    newCopies: [],
    detachedCopyIds: [],
    deletedCopyIds: [],
    newIdsByOldId: new Map(),
  };

  /**
   * Returns the copy whose originalPlayerId is original.id, after detaching one that has been
   * renamed.
   */
  function findLinkedCopy(original: Player): StoredCopy | undefined {
    const copy = storedCopies.find(({ player }) => player.originalPlayerId === original.id);
    if (copy?.isEdited === null && copy.player.name !== original.name) {
      changes.detachedCopyIds.push(copy.player.id);
      return undefined;
    }
    return copy;
  }

  for (const original of presentOriginals) {
    const copy = findLinkedCopy(original);
    if (copy && isUnedited(copy, original)) {
      changes.deletedCopyIds.push(copy.player.id);
      changes.newIdsByOldId.set(copy.player.id, original.id);
    }
  }
  const usedIds = storedCopies.map(({ player }) => player.id);
  for (const original of droppedMembers) {
    let copy = findLinkedCopy(original)?.player;
    if (!copy) {
      copy = createCustomCopy(original, usedIds);
      changes.newCopies.push(copy);
    }
    changes.newIdsByOldId.set(original.id, copy.id);
  }
  return changes;
}
