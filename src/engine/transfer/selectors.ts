import type { Lineup, SquadMember } from '../../types/squad';
import type { Departure, Signing, Transfer, TransferDirection } from '../../types/transfer';

/** Also returns the signing of a member who leaves again. */
export function findSigning({ transfer }: SquadMember): Signing | null {
  return transfer?.direction === 'out' ? (transfer.signing ?? null) : transfer;
}

export function findDeparture({ transfer }: SquadMember): Departure | null {
  return transfer?.direction === 'out' ? transfer : null;
}

export function findTransfer(member: SquadMember, direction: TransferDirection): Transfer | null {
  return direction === 'in' ? findSigning(member) : findDeparture(member);
}

/** True for a signing who stays, and so is marked "New". */
export function isNewSigning(member: SquadMember): boolean {
  return member.transfer?.direction === 'in';
}

export function hasTransfers(lineup: Lineup): boolean {
  return Object.values(lineup.membersById).some(({ transfer }) => transfer !== null);
}
