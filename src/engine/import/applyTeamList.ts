import { getRolePosition, isRoleAllowed } from '../../data/roles';
import type { SlotRole } from '../../types/formation';
import type { Player } from '../../types/player';
import type { Squad, SquadMember } from '../../types/squad';
import { fillEmptySlots } from '../squad/fillEmptySlots';
import { upsertMember } from '../squad/lineupUpdates';
import { addMemberToBench, createMember, setCaptain } from '../squad/memberEdits';
import { removeMembers } from '../squad/selectionEdits';
import {
  findSlotIndex,
  getBackupSlotIndexes,
  getMember,
  getMemberCount,
  getMembers,
  getPersonId,
  getSlotRole,
  hasPlayer,
  isAvailableMember,
  isOnBench,
} from '../squad/selectors';
import { startPlayer } from '../squad/slotEdits';
import type { DisplayCurrency } from '../transfer/convertMoney';
import { isFromAnotherClub, markAsSigning } from '../transfer/transferEdits';

export interface ListedPlayer {
  player: Player;
  /** True for a custom player who is not stored yet. */
  isNew: boolean;
  /** When false, player.position is a default, which the player's slot replaces. */
  hasPosition: boolean;
  /** null keeps the player's own number. */
  kitNumber: number | null;
  isCaptain: boolean;
  isSubstitute: boolean;
}

export type ListMode = 'add' | 'replace';
export type FillOrder = 'role' | 'list';

interface ListOptions {
  mode: ListMode;
  fillOrder: FillOrder;
  /** The currency of the signings' fees. */
  currency: DisplayCurrency;
}

export function listUnlistedMembers(squad: Squad, players: readonly Player[]): SquadMember[] {
  const personIds = new Set(players.map(getPersonId));
  return getMembers(squad).filter(({ player }) => !personIds.has(getPersonId(player)));
}

function addListedPlayer(squad: Squad, { player, kitNumber }: ListedPlayer): Squad {
  return addMemberToBench(squad, {
    ...createMember(player),
    kitNumber: kitNumber ?? player.kitNumber,
  });
}

/** Starting would end a backup link, and an unavailable member must not start. */
function canStart(squad: Squad, { player: { id }, isSubstitute }: ListedPlayer): boolean {
  return (
    !isSubstitute &&
    isOnBench(squad, id) &&
    isAvailableMember(getMember(squad, id)) &&
    getBackupSlotIndexes(squad, id).length === 0
  );
}

/** The list is the user's own selection, so a limit on foreign starters does not alter it. */
function fillByRole(squad: Squad, starters: readonly ListedPlayer[]): Squad {
  const benchPlayerIds = starters.map(({ player }) => player.id);
  const { slots } = fillEmptySlots({ ...squad, benchPlayerIds, foreignRule: null });
  return slots.reduce(
    (filledSquad, { playerId }, slotIndex) =>
      playerId === null ? filledSquad : startPlayer(filledSquad, playerId, slotIndex),
    squad,
  );
}

function canFillRole({ player, hasPosition }: ListedPlayer, role: SlotRole): boolean {
  return !hasPosition || isRoleAllowed(player.position, role);
}

/** Assigns each starter, goalkeepers first, to the first empty slot that canFillRole accepts. */
function fillInOrder(squad: Squad, starters: readonly ListedPlayer[]): Squad {
  const isGoalkeeper = ({ player }: ListedPlayer): boolean => player.position === 'GK';
  const sortedStarters = [
    ...starters.filter(isGoalkeeper),
    ...starters.filter((starter) => !isGoalkeeper(starter)),
  ];
  return sortedStarters.reduce((filledSquad, starter) => {
    const slotIndex = filledSquad.slots.findIndex(
      ({ playerId, role }) => playerId === null && canFillRole(starter, role),
    );
    return slotIndex === -1 ? filledSquad : startPlayer(filledSquad, starter.player.id, slotIndex);
  }, squad);
}

/** Starters without a position have no role fit, so they fill the remaining slots in order. */
function fillSlots(squad: Squad, starters: readonly ListedPlayer[], fillOrder: FillOrder): Squad {
  if (fillOrder === 'list') {
    return fillInOrder(squad, starters);
  }
  const startersWithPosition = starters.filter(({ hasPosition }) => hasPosition);
  const startersWithoutPosition = starters.filter(({ hasPosition }) => !hasPosition);
  return fillInOrder(fillByRole(squad, startersWithPosition), startersWithoutPosition);
}

function applySlotPosition(squad: Squad, { player }: ListedPlayer): Squad {
  const slotIndex = findSlotIndex(squad, player.id);
  if (slotIndex === null) {
    return squad;
  }
  const position = getRolePosition(getSlotRole(squad, slotIndex));
  return upsertMember(squad, { ...getMember(squad, player.id), player: { ...player, position } });
}

/** A list that replaces a squad or fills an empty one states the roster, so it has no signings. */
function listSigningIds(
  squad: Squad,
  listedPlayers: readonly ListedPlayer[],
  mode: ListMode,
): string[] {
  if (mode === 'replace' || getMemberCount(squad) === 0) {
    return [];
  }
  return listedPlayers
    .filter(({ player }) => !hasPlayer(squad, player) && isFromAnotherClub(squad, player))
    .map(({ player }) => player.id);
}

/**
 * Adds the listed players, and in replace mode removes every other member without marking a
 * transfer. A retained member keeps slot, backups, status and number. Only empty slots are filled.
 */
export function applyTeamList(
  squad: Squad,
  listedPlayers: readonly ListedPlayer[],
  { mode, fillOrder, currency }: ListOptions,
): Squad {
  const players = listedPlayers.map(({ player }) => player);
  const removedIds =
    mode === 'replace' ? listUnlistedMembers(squad, players).map(({ player }) => player.id) : [];
  const mergedSquad = listedPlayers.reduce(addListedPlayer, removeMembers(squad, removedIds));
  const signedSquad = listSigningIds(squad, listedPlayers, mode).reduce(
    (updatedSquad, playerId) => markAsSigning(updatedSquad, playerId, currency),
    mergedSquad,
  );

  const starters = listedPlayers.filter((listedPlayer) => canStart(signedSquad, listedPlayer));
  const filledSquad = fillSlots(signedSquad, starters, fillOrder);
  const positionedSquad = listedPlayers
    .filter(({ hasPosition }) => !hasPosition)
    .reduce(applySlotPosition, filledSquad);

  const captain = listedPlayers.find(
    ({ isCaptain, player }) => isCaptain && player.id in positionedSquad.membersById,
  );
  return captain ? setCaptain(positionedSquad, captain.player.id) : positionedSquad;
}
