import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import { findKitNumberHolder } from './kitNumbers';
import { setMemberKitNumber } from './memberEdits';
import { replacePlayers } from './replacePlayers';
import { findMember } from './selectors';

/** The member's number follows the player's, unless it differed or the new number is taken. */
export function applyPlayerEdit(squad: Squad, player: Player): Squad {
  const member = findMember(squad, player.id);
  const updatedSquad = replacePlayers(squad, new Map([[player.id, player]]));
  const followsPlayer = member !== undefined && member.kitNumber === member.player.kitNumber;
  return followsPlayer && !findKitNumberHolder(squad, player.kitNumber)
    ? setMemberKitNumber(updatedSquad, player.id, player.kitNumber)
    : updatedSquad;
}
