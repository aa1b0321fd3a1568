import type { Squad, SquadMember } from '../../types/squad';
import { getOriginalId } from '../player/createCustomCopy';
import { findMember, getMembers, getPersonId } from './selectors';

/** For an id that a sheet or route holds, which a refresh may change to a copy's and back. */
export function findMemberOrCopy(squad: Squad, playerId: string | null): SquadMember | undefined {
  if (playerId === null) {
    return undefined;
  }
  return (
    findMember(squad, playerId) ??
    getMembers(squad).find(({ player }) => getPersonId(player) === getOriginalId(playerId))
  );
}
