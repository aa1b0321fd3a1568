import type { Player } from '../../types/player';
import type { CountAs, MemberStatus, Squad, SquadMember } from '../../types/squad';
import type { Departure } from '../../types/transfer';
import { isKitNumber, KIT_NUMBER_MAX } from '../player/kitNumber';
import { findSigning } from '../transfer/selectors';
import { findFreeKitNumber, findKitNumberSwap } from './kitNumbers';
import { appendToBench, mapBackupIds, mapPlayerIds, upsertMember, removeId } from './lineupUpdates';
import { findMember, hasPlayer, isCountedMember } from './selectors';
import { parseShirtName } from './shirtName';
import { benchPlayer, startPlayer } from './slotEdits';

export function createMember(player: Player): SquadMember {
  return {
    player,
    status: 'none',
    countAs: 'auto',
    kitNumber: player.kitNumber,
    shirtName: null,
    transfer: null,
  };
}

/**
 * A kitNumber that is in use is replaced by the nearest free one. A player who is already in the
 * squad is not added again.
 */
export function addMemberToBench(squad: Squad, member: SquadMember): Squad {
  const { id, position } = member.player;
  if (hasPlayer(squad, member.player)) {
    return squad;
  }
  const kitNumber = findFreeKitNumber(squad, { kitNumber: member.kitNumber, position });
  return appendToBench(upsertMember(squad, { ...member, kitNumber }), id);
}

export function addPlayerToBench(squad: Squad, player: Player): Squad {
  return addMemberToBench(squad, createMember(player));
}

/** Takes a new player or one from the bench. The slot's previous starter goes to the bench. */
export function addPlayerToSlot(squad: Squad, player: Player, slotIndex: number): Squad {
  return startPlayer(addPlayerToBench(squad, player), player.id, slotIndex);
}

export function removeMember(squad: Squad, playerId: string): Squad {
  if (!findMember(squad, playerId)) {
    return squad;
  }
  const { slots } = mapBackupIds(benchPlayer(squad, playerId), (ids) => removeId(ids, playerId));
  const membersById = { ...squad.membersById };
  delete membersById[playerId];
  return {
    ...squad,
    slots,
    benchPlayerIds: removeId(squad.benchPlayerIds, playerId),
    membersById,
    captainId: squad.captainId === playerId ? null : squad.captainId,
  };
}

/** Removes playerId if it is a counted member, which frees its kitNumber for the replacement. */
export function removeReplacedMember(squad: Squad, playerId: string): Squad {
  const member = findMember(squad, playerId);
  return member && isCountedMember(member) ? removeMember(squad, playerId) : squad;
}

/**
 * Gives newPlayer the member's slot, or bench index and backup links. An outgoing or out-of-squad
 * member stays on the bench, so that a transfer plan keeps its departures; any other is removed.
 */
export function replaceMember(squad: Squad, playerId: string, newPlayer: Player): Squad {
  const member = findMember(squad, playerId);
  if (!member || hasPlayer(squad, newPlayer)) {
    return squad;
  }
  const remainingSquad = removeReplacedMember(squad, playerId);
  const { membersById, captainId } = addPlayerToBench(remainingSquad, newPlayer);
  const updatedSquad = mapPlayerIds({ ...squad, membersById, captainId }, (id) =>
    id === playerId ? newPlayer.id : id,
  );
  return isCountedMember(member) ? updatedSquad : appendToBench(updatedSquad, playerId);
}

function setMemberField<Key extends keyof SquadMember>(
  squad: Squad,
  playerId: string,
  key: Key,
  value: SquadMember[Key],
): Squad {
  const member = findMember(squad, playerId);
  return !member || member[key] === value
    ? squad
    : upsertMember(squad, { ...member, [key]: value });
}

/**
 * The status 'outgoing' adds a departure without a fee, and any other status removes it. A signing
 * is kept through both changes.
 */
export function setMemberStatus(squad: Squad, playerId: string, status: MemberStatus): Squad {
  const member = findMember(squad, playerId);
  if (!member || member.status === status) {
    return squad;
  }
  if (member.status === 'outgoing') {
    return upsertMember(squad, { ...member, status, transfer: findSigning(member) });
  }
  const departure: Departure = {
    direction: 'out',
    kind: 'permanent',
    fee: null,
    clubName: null,
    previousStatus: member.status,
    ...(member.transfer?.direction === 'in' && { signing: member.transfer }),
  };
  return upsertMember(squad, {
    ...member,
    status,
    transfer: status === 'outgoing' ? departure : member.transfer,
  });
}

export function setMemberCountAs(squad: Squad, playerId: string, countAs: CountAs): Squad {
  return setMemberField(squad, playerId, 'countAs', countAs);
}

/** A number that another member has is swapped: see findKitNumberSwap. */
export function setMemberKitNumber(
  squad: Squad,
  playerId: string,
  kitNumber: number | null,
): Squad {
  if (kitNumber !== null && !isKitNumber(kitNumber)) {
    throw new RangeError(`kitNumber must be an integer 0-${KIT_NUMBER_MAX}, received ${kitNumber}`);
  }
  const member = findMember(squad, playerId);
  const swap = member && findKitNumberSwap(squad, member, kitNumber);
  const updatedSquad = setMemberField(squad, playerId, 'kitNumber', kitNumber);
  return swap
    ? setMemberField(updatedSquad, swap.holder.player.id, 'kitNumber', swap.newKitNumber)
    : updatedSquad;
}

/** Blank text restores the player's own short name. */
export function setMemberShirtName(squad: Squad, playerId: string, text: string): Squad {
  return setMemberField(squad, playerId, 'shirtName', parseShirtName(text));
}

/** A null playerId leaves the squad without a captain. */
export function setCaptain(squad: Squad, playerId: string | null): Squad {
  const isValid = playerId === null || findMember(squad, playerId) !== undefined;
  return isValid && squad.captainId !== playerId ? { ...squad, captainId: playerId } : squad;
}

export function toggleCaptain(squad: Squad, playerId: string): Squad {
  return setCaptain(squad, squad.captainId === playerId ? null : playerId);
}
