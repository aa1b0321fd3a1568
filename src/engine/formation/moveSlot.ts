import { getRoleLabel, getSlotRoles } from '../../data/roles';
import { GOALKEEPER_AREA, OUTFIELD_AREA, ROLE_ZONES } from '../../data/roleZones';
import type { FieldPosition, RoleLabel, SlotRole } from '../../types/formation';
import type { Squad, SquadSlot } from '../../types/squad';
import { clampToArea, getSquaredDistance } from '../math/geometry';
import { mapItems, updateSlot } from '../squad/lineupUpdates';
import { getSlot } from '../squad/selectors';
import { findFreePosition } from './findFreePosition';

/** The first label is that of the zone that contains position. */
function listLabelsByDistance(position: FieldPosition): RoleLabel[] {
  return ROLE_ZONES.map((zone) => ({
    label: zone.label,
    distance: getSquaredDistance(position, clampToArea(position, zone)),
  }))
    .sort((first, second) => first.distance - second.distance)
    .map(({ label }) => label);
}

/** Excludes SW, which has no left or right variant. */
function filterByLabel(slots: readonly SquadSlot[], label: RoleLabel): SquadSlot[] {
  return slots.filter(({ role }) => role !== 'SW' && getRoleLabel(role) === label);
}

/**
 * A slot that stays in its zone keeps its role. Otherwise it gets the label of the nearest zone
 * that has an unused role.
 */
function chooseRole(
  slot: SquadSlot,
  position: FieldPosition,
  otherSlots: readonly SquadSlot[],
): SlotRole {
  const labels = listLabelsByDistance(position);
  if (slot.role === 'GK' || labels[0] === listLabelsByDistance(slot)[0]) {
    return slot.role;
  }
  const unusedLabel = labels.find(
    (label) => filterByLabel(otherSlots, label).length < getSlotRoles(label).length,
  );
  return unusedLabel ?? slot.role;
}

/** Returns CM for one slot, LCM RCM for two and LCM CM RCM for three. */
function listRowRoles(label: RoleLabel, slotCount: number): SlotRole[] {
  if (slotCount === 1) {
    return [label];
  }
  const roles = getSlotRoles(label);
  return slotCount === 2 ? roles.filter((role) => role !== label) : roles;
}

/** Gives the slots with label the roles of listRowRoles, from left to right. */
function assignSides(slots: readonly SquadSlot[], label: RoleLabel): readonly SquadSlot[] {
  const row = filterByLabel(slots, label).sort((first, second) => first.x - second.x);
  const roles = listRowRoles(label, row.length);
  return mapItems(slots, (slot) => {
    const role = roles[row.indexOf(slot)] ?? slot.role;
    return role === slot.role ? slot : { ...slot, role };
  });
}

/**
 * Moves the slot, with its starter and backups, to the free position nearest to target, and gives
 * it the role of that zone. The goalkeeper stays in the penalty area.
 */
export function moveSlot(squad: Squad, slotIndex: number, target: FieldPosition): Squad {
  const slot = getSlot(squad, slotIndex);
  const otherSlots = squad.slots.filter((other) => other !== slot);
  const area = slot.role === 'GK' ? GOALKEEPER_AREA : OUTFIELD_AREA;
  const position = findFreePosition(target, otherSlots, area);
  if (!position || getSquaredDistance(position, slot) === 0) {
    return squad;
  }
  const role = chooseRole(slot, position, otherSlots);
  const { slots } = updateSlot(squad, slotIndex, { ...position, role });
  const slotsWithSourceRow = assignSides(slots, getRoleLabel(slot.role));
  return { ...squad, slots: assignSides(slotsWithSourceRow, getRoleLabel(role)) };
}
