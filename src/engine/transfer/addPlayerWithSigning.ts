import { getRoleLabel, getRolePosition } from '../../data/roles';
import type { PlayerDestination } from '../../types/navigation';
import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import { findExceededLimit } from '../quota/quotaSummary';
import { addPlayerToDestination } from '../squad/playerDestination';
import { hasPlayer } from '../squad/selectors';
import { startPlayer } from '../squad/slotEdits';
import type { DisplayCurrency } from './convertMoney';
import { isFromAnotherClub, markAsSigning } from './transferEdits';

/** Prefers a slot of the player's best role, then of their other roles, then of their position. */
function findFittingSlotIndex({ slots }: Squad, player: Player): number | undefined {
  const emptySlots = slots.flatMap(({ role, playerId }, slotIndex) =>
    playerId === null ? { role, slotIndex } : [],
  );
  const fittingSlots = [
    ...player.roles.flatMap((label) =>
      emptySlots.filter(({ role }) => getRoleLabel(role) === label),
    ),
    ...emptySlots.filter(({ role }) => getRolePosition(role) === player.position),
  ];
  return fittingSlots[0]?.slotIndex;
}

/**
 * Adds a player as the picker and the custom player form do. A player from another club is marked
 * as a signing. With destination.isSigning, any player is, and also fills an empty slot that fits,
 * unless that would exceed startingForeignMax.
 */
export function addPlayerWithSigning(
  squad: Squad,
  player: Player,
  destination: PlayerDestination,
  currency: DisplayCurrency,
): Squad {
  const updatedSquad = addPlayerToDestination(squad, player, destination);
  const isExplicitSigning = destination.kind === 'bench' && destination.isSigning === true;
  if (hasPlayer(squad, player) || !(isExplicitSigning || isFromAnotherClub(squad, player))) {
    return updatedSquad;
  }
  const signedSquad = markAsSigning(updatedSquad, player.id, currency);
  const slotIndex = isExplicitSigning ? findFittingSlotIndex(signedSquad, player) : undefined;
  if (slotIndex === undefined) {
    return signedSquad;
  }
  const startedSquad = startPlayer(signedSquad, player.id, slotIndex);
  return findExceededLimit(signedSquad, startedSquad) ? signedSquad : startedSquad;
}
