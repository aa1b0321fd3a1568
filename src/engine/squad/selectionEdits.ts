import type { MemberStatus, Squad } from '../../types/squad';
import { removeMember, setMemberStatus } from './memberEdits';

export function setMembersStatus(
  squad: Squad,
  playerIds: readonly string[],
  status: MemberStatus,
): Squad {
  return playerIds.reduce((updatedSquad, id) => setMemberStatus(updatedSquad, id, status), squad);
}

export function removeMembers(squad: Squad, playerIds: readonly string[]): Squad {
  return playerIds.reduce((updatedSquad, id) => removeMember(updatedSquad, id), squad);
}
