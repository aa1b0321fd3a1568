import { POSITIONS } from '../../types/player';
import type { Lineup, SquadMember } from '../../types/squad';
import type { Departure, Signing, Transfer, TransferDirection } from '../../types/transfer';
import { getMember, getMembers } from '../squad/selectors';

/** Also returns the signing of a member who also has a departure. */
export function findSigning({ transfer }: SquadMember): Signing | null {
  return transfer?.direction === 'out' ? (transfer.signing ?? null) : transfer;
}

export function findDeparture({ transfer }: SquadMember): Departure | null {
  return transfer?.direction === 'out' ? transfer : null;
}

export function findTransfer(member: SquadMember, direction: TransferDirection): Transfer | null {
  return direction === 'in' ? findSigning(member) : findDeparture(member);
}

/** True for a signing without a departure, who is marked "New". */
export function isNewSigning(member: SquadMember): boolean {
  return member.transfer?.direction === 'in';
}

export function hasTransfers(lineup: Lineup): boolean {
  return Object.values(lineup.membersById).some(({ transfer }) => transfer !== null);
}

/** The members without a departure, by position, starters first. */
export function getRetainedMembers(lineup: Lineup): SquadMember[] {
  const members = getMembers(lineup).filter((member) => findDeparture(member) === null);
  return POSITIONS.flatMap((position) =>
    members.filter(({ player }) => player.position === position),
  );
}

export function getRetainedBenchIds(lineup: Lineup): string[] {
  return lineup.benchPlayerIds.filter((playerId) => !findDeparture(getMember(lineup, playerId)));
}
