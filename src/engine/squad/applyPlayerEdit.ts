import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import { setMemberKitNumber } from './memberEdits';
import { replacePlayers } from './replacePlayers';
import { findMember } from './selectors';

/** A squad in which the user gave the player another number keeps that number. */
export function applyPlayerEdit(squad: Squad, player: Player): Squad {
  const member = findMember(squad, player.id);
  const updatedSquad = replacePlayers(squad, new Map([[player.id, player]]));
  return member && member.kitNumber === member.player.kitNumber
    ? setMemberKitNumber(updatedSquad, player.id, player.kitNumber)
    : updatedSquad;
}
