import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import { findKitNumberHolder } from './kitNumbers';
import { setMemberKitNumber } from './memberEdits';
import { replacePlayers } from './replacePlayers';
import { findMember } from './selectors';

/**
 * Also sets member.kitNumber to player.kitNumber, unless the two differed before the edit or
 * another member has the new number.
 */
export function applyPlayerEdit(squad: Squad, player: Player): Squad {
  const member = findMember(squad, player.id);
  const updatedSquad = replacePlayers(squad, new Map([[player.id, player]]));
  const hasPlayerKitNumber = member !== undefined && member.kitNumber === member.player.kitNumber;
  return hasPlayerKitNumber && !findKitNumberHolder(squad, player.kitNumber)
    ? setMemberKitNumber(updatedSquad, player.id, player.kitNumber)
    : updatedSquad;
}
