import type { Player } from '../../types/player';
import type { Squad, SquadMember } from '../../types/squad';
import type {
  DepartureKind,
  Money,
  Signing,
  TransferDirection,
  TransferTerms,
} from '../../types/transfer';
import { mapBackupIds, removeId, upsertMember } from '../squad/lineupUpdates';
import { removeMember, setMemberStatus } from '../squad/memberEdits';
import { findMember, getMembers } from '../squad/selectors';
import { benchPlayer } from '../squad/slotEdits';
import { getPlayerValue, type DisplayCurrency } from './convertMoney';
import { findDeparture, findSigning, findTransfer } from './selectors';

/** In code points. */
export const CLUB_NAME_MAX_LENGTH = 60;

/** Maps the id of each player who leaves to the kind of their departure. */
export type DepartureKinds = Readonly<Record<string, DepartureKind | undefined>>;

function isSameMoney(first: Money | null, second: Money | null): boolean {
  return first?.cents === second?.cents && first?.currencyCode === second?.currencyCode;
}

function isSameTerms(first: TransferTerms, second: TransferTerms): boolean {
  return (
    first.kind === second.kind &&
    first.clubName === second.clubName &&
    isSameMoney(first.fee, second.fee)
  );
}

function replaceSigning(member: SquadMember, signing: Signing | null): SquadMember {
  const departure = findDeparture(member);
  return {
    ...member,
    transfer: departure ? { ...departure, signing: signing ?? undefined } : signing,
  };
}

/** Makes the member a permanent signing from their club, with their value as the fee. */
export function markAsSigning(squad: Squad, playerId: string, currency: DisplayCurrency): Squad {
  const member = findMember(squad, playerId);
  if (!member || findSigning(member)) {
    return squad;
  }
  const signing: Signing = {
    direction: 'in',
    kind: 'permanent',
    fee: getPlayerValue(member.player, currency),
    clubName: member.player.clubName,
  };
  return upsertMember(squad, replaceSigning(member, signing));
}

/** True when the squad was started from a club that the player does not play for. */
export function isFromAnotherClub({ sourceTeam }: Squad, player: Player): boolean {
  return sourceTeam?.kind === 'club' && player.clubId !== sourceTeam.id;
}

/** "Already at the club": the signing becomes an ordinary member. */
export function unmarkSigning(squad: Squad, playerId: string): Squad {
  const member = findMember(squad, playerId);
  return member && findSigning(member) ? upsertMember(squad, replaceSigning(member, null)) : squad;
}

/** Changes an existing transfer. A free transfer drops its fee. */
export function setTransferTerms(
  squad: Squad,
  playerId: string,
  direction: TransferDirection,
  { kind, fee, clubName }: TransferTerms,
): Squad {
  const member = findMember(squad, playerId);
  const transfer = member && findTransfer(member, direction);
  const terms = { kind, fee: kind === 'free' ? null : fee, clubName };
  if (!member || !transfer || isSameTerms(transfer, terms)) {
    return squad;
  }
  return upsertMember(
    squad,
    transfer.direction === 'in'
      ? replaceSigning(member, { ...transfer, ...terms })
      : { ...member, transfer: { ...transfer, ...terms } },
  );
}

/** A sale has the player's value as its fee, and a loan has none. */
export function getDefaultDepartureTerms(
  member: SquadMember,
  kind: DepartureKind,
  currency: DisplayCurrency,
): TransferTerms {
  return {
    kind,
    fee: kind === 'permanent' ? getPlayerValue(member.player, currency) : null,
    clubName: null,
  };
}

/** Marks the member outgoing, and takes them out of their slot and of every backup list. */
export function addDeparture(squad: Squad, playerId: string, terms: TransferTerms): Squad {
  const outgoingSquad = benchPlayer(setMemberStatus(squad, playerId, 'outgoing'), playerId);
  const unlinkedSquad = mapBackupIds(outgoingSquad, (ids) => removeId(ids, playerId));
  return setTransferTerms(
    unlinkedSquad.slots === outgoingSquad.slots ? outgoingSquad : unlinkedSquad,
    playerId,
    'out',
    terms,
  );
}

/** Gives each departure its default terms. */
export function addDepartures(
  squad: Squad,
  kindsByPlayerId: DepartureKinds,
  currency: DisplayCurrency,
): Squad {
  return getMembers(squad).reduce((updatedSquad, member) => {
    const kind = kindsByPlayerId[member.player.id];
    return kind === undefined
      ? updatedSquad
      : addDeparture(
          updatedSquad,
          member.player.id,
          getDefaultDepartureTerms(member, kind, currency),
        );
  }, squad);
}

/** Restores the status that the member had before the departure. */
export function cancelDeparture(squad: Squad, playerId: string): Squad {
  const member = findMember(squad, playerId);
  const departure = member && findDeparture(member);
  return departure ? setMemberStatus(squad, playerId, departure.previousStatus) : squad;
}

export function setBudget(squad: Squad, budget: Money | null): Squad {
  return isSameMoney(squad.budget, budget) ? squad : { ...squad, budget };
}

/** Removes the departures and makes the signings ordinary members. The budget is kept. */
export function completeTransfers(squad: Squad): Squad {
  return getMembers(squad).reduce(
    (updatedSquad, member) =>
      findDeparture(member)
        ? removeMember(updatedSquad, member.player.id)
        : unmarkSigning(updatedSquad, member.player.id),
    squad,
  );
}
