import type { Squad, SquadMember, SquadSlot } from '../../types/squad';
import { getSlot } from './selectors';

// Steps of the squad edits. A single step can leave a member in no slot and off the bench.

/** Returns the same array when mapItem changes no item, so that memoized views skip rendering. */
export function mapItems<Item>(
  items: readonly Item[],
  mapItem: (item: Item) => Item,
): readonly Item[] {
  const mappedItems = items.map(mapItem);
  return mappedItems.every((item, index) => item === items[index]) ? items : mappedItems;
}

export function replaceId(ids: readonly string[], oldId: string, newId: string): readonly string[] {
  return mapItems(ids, (id) => (id === oldId ? newId : id));
}

export function removeId(ids: readonly string[], removedId: string): readonly string[] {
  return ids.includes(removedId) ? ids.filter((id) => id !== removedId) : ids;
}

export function updateSlot(squad: Squad, slotIndex: number, changes: Partial<SquadSlot>): Squad {
  const slots = [...squad.slots];
  slots[slotIndex] = { ...getSlot(squad, slotIndex), ...changes };
  return { ...squad, slots };
}

export function mapBackupIds(
  squad: Squad,
  mapIds: (ids: readonly string[]) => readonly string[],
): Squad {
  const slots = mapItems(squad.slots, (slot) => {
    const backupPlayerIds = mapIds(slot.backupPlayerIds);
    return backupPlayerIds === slot.backupPlayerIds ? slot : { ...slot, backupPlayerIds };
  });
  return { ...squad, slots };
}

export function upsertMember(squad: Squad, member: SquadMember): Squad {
  return { ...squad, membersById: { ...squad.membersById, [member.player.id]: member } };
}

export function appendToBench(squad: Squad, playerId: string): Squad {
  return { ...squad, benchPlayerIds: [...squad.benchPlayerIds, playerId] };
}

/** Applies mapId to every reference in the slots, the backup lists and the bench. */
export function mapPlayerIds(squad: Squad, mapId: (playerId: string) => string): Squad {
  const { slots } = mapBackupIds(squad, (ids) => mapItems(ids, mapId));
  return {
    ...squad,
    slots: mapItems(slots, (slot) => {
      const playerId = slot.playerId === null ? null : mapId(slot.playerId);
      return playerId === slot.playerId ? slot : { ...slot, playerId };
    }),
    benchPlayerIds: mapItems(squad.benchPlayerIds, mapId),
  };
}
