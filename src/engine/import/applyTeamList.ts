import { getRolePosition } from '../../data/roles';
import type { Player } from '../../types/player';
import type { Squad, SquadMember } from '../../types/squad';
import { fillEmptySlots } from '../squad/fillEmptySlots';
import { upsertMember } from '../squad/lineupUpdates';
import { addMemberToBench, createMember, removeMember } from '../squad/memberEdits';
import {
  findSlotIndex,
  getBackupSlotIndexes,
  getMember,
  getMemberCount,
  getMembers,
  getPersonId,
  getSlotRole,
  hasPlayer,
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

export function listLeavingMembers(squad: Squad, players: readonly Player[]): SquadMember[] {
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
    getMember(squad, id).status === 'none' &&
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

/** A known goalkeeper takes only the goal, and a known outfield player never does. */
function fillInOrder(squad: Squad, starters: readonly ListedPlayer[]): Squad {
  const isGoalkeeper = ({ player }: ListedPlayer): boolean => player.position === 'GK';
  const sortedStarters = [
    ...starters.filter(isGoalkeeper),
    ...starters.filter((starter) => !isGoalkeeper(starter)),
  ];
  return sortedStarters.reduce((filledSquad, starter) => {
    const slotIndex = filledSquad.slots.findIndex(
      ({ playerId, role }) =>
        playerId === null && (!starter.hasPosition || isGoalkeeper(starter) === (role === 'GK')),
    );
    return slotIndex === -1 ? filledSquad : startPlayer(filledSquad, starter.player.id, slotIndex);
  }, squad);
}

function takeSlotPosition(squad: Squad, { player }: ListedPlayer): Squad {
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
 * transfer. A member who stays keeps slot, backups, status and number. Only empty slots are filled.
 */
export function applyTeamList(
  squad: Squad,
  listedPlayers: readonly ListedPlayer[],
  { mode, fillOrder, currency }: ListOptions,
): Squad {
  const leavingMembers =
    mode === 'replace'
      ? listLeavingMembers(
          squad,
          listedPlayers.map(({ player }) => player),
        )
      : [];
  const remainingSquad = leavingMembers.map(({ player }) => player.id).reduce(removeMember, squad);
  const joinedSquad = listSigningIds(squad, listedPlayers, mode).reduce(
    (signedSquad, playerId) => markAsSigning(signedSquad, playerId, currency),
    listedPlayers.reduce(addListedPlayer, remainingSquad),
  );

  const starters = listedPlayers.filter((listedPlayer) => canStart(joinedSquad, listedPlayer));
  const filledSquad =
    fillOrder === 'list'
      ? fillInOrder(joinedSquad, starters)
      : fillInOrder(
          fillByRole(
            joinedSquad,
            starters.filter(({ hasPosition }) => hasPosition),
          ),
          starters.filter(({ hasPosition }) => !hasPosition),
        );

  const captain = listedPlayers.find(
    ({ isCaptain, player }) => isCaptain && player.id in filledSquad.membersById,
  );
  const captainId = captain?.player.id ?? filledSquad.captainId;
  return listedPlayers
    .filter(({ hasPosition }) => !hasPosition)
    .reduce(
      takeSlotPosition,
      captainId === filledSquad.captainId ? filledSquad : { ...filledSquad, captainId },
    );
}
