import { POSITIONS, type Position } from '../../types/player';
import type { Lineup, SquadMember } from '../../types/squad';
import { getCountedMembers, getUncountedMembers } from './selectors';

export interface MemberGroup {
  id: Position | 'uncounted';
  /** Starters first. */
  members: SquadMember[];
}

/** Groups the counted members by position, so that the groups' sizes add up to the squad's. */
function groupMembersByPosition(lineup: Lineup): MemberGroup[] {
  const members = getCountedMembers(lineup);
  return POSITIONS.map((position) => ({
    id: position,
    members: members.filter(({ player }) => player.position === position),
  }));
}

/** Returns the non-empty position groups, then the outgoing and out-of-squad members. */
export function groupMembers(lineup: Lineup): MemberGroup[] {
  const uncountedGroup: MemberGroup = { id: 'uncounted', members: getUncountedMembers(lineup) };
  return [...groupMembersByPosition(lineup), uncountedGroup].filter(
    ({ members }) => members.length > 0,
  );
}
