import type { Player } from '../../types/player';
import type { Lineup, SquadMember } from '../../types/squad';
import { KIT_NUMBER_MAX } from '../player/kitNumber';

const GOALKEEPER_KIT_NUMBER = 1;

export interface KitNumberSwap {
  /** The member who has the requested number. */
  holder: SquadMember;
  /** The number that holder gets in exchange. */
  newKitNumber: number | null;
}

/** Outgoing and out-of-squad members keep their numbers, since their status can be cancelled. */
export function findKitNumberHolder(
  lineup: Lineup,
  kitNumber: number | null,
): SquadMember | undefined {
  return kitNumber === null
    ? undefined
    : Object.values(lineup.membersById).find((member) => member.kitNumber === kitNumber);
}

/**
 * Returns kitNumber if it is free, or else the nearest free number, the higher of two. The
 * replacement is never 0, nor 1 for an outfield player, and is null when none is free.
 */
export function findFreeKitNumber(
  lineup: Lineup,
  { kitNumber, position }: Pick<Player, 'kitNumber' | 'position'>,
): number | null {
  const usedNumbers = new Set(Object.values(lineup.membersById).map((member) => member.kitNumber));
  if (kitNumber === null || !usedNumbers.has(kitNumber)) {
    return kitNumber;
  }
  const minNumber = position === 'GK' ? GOALKEEPER_KIT_NUMBER : GOALKEEPER_KIT_NUMBER + 1;
  for (let distance = 1; distance <= KIT_NUMBER_MAX; distance += 1) {
    const freeNumber = [kitNumber + distance, kitNumber - distance].find(
      (number) => number >= minNumber && number <= KIT_NUMBER_MAX && !usedNumbers.has(number),
    );
    if (freeNumber !== undefined) {
      return freeNumber;
    }
  }
  return null;
}

/**
 * Returns null when member can take kitNumber without a swap. When member.kitNumber is null, the
 * holder gets the nearest free one.
 */
export function findKitNumberSwap(
  lineup: Lineup,
  member: SquadMember,
  kitNumber: number | null,
): KitNumberSwap | null {
  const holder = findKitNumberHolder(lineup, kitNumber);
  if (!holder || member.kitNumber === kitNumber) {
    return null;
  }
  const { position } = holder.player;
  return {
    holder,
    newKitNumber: member.kitNumber ?? findFreeKitNumber(lineup, { kitNumber, position }),
  };
}
