import { getCustomCopyId } from '../player/createCustomCopy';
import { findMember } from './selectors';
import type { Squad, SquadMember } from '../../types/squad';

/** For an id that a sheet or route holds, whose player a refresh may turn into a custom copy. */
export function findMemberOrCopy(squad: Squad, playerId: string | null): SquadMember | undefined {
  return playerId === null
    ? undefined
    : (findMember(squad, playerId) ?? findMember(squad, getCustomCopyId(playerId)));
}
