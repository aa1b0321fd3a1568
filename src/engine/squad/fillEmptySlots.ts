import type { Player } from '../../types/player';
import type { Squad, SquadMember, SquadSlot } from '../../types/squad';
import { getRoleFitCost } from '../formation/roleFit';
import { solveAssignment } from '../formation/solveAssignment';
import { classifyMember } from '../quota/classifyMember';
import { findLimit, getQuotaSummary } from '../quota/quotaSummary';
import { getBenchMembers, isAvailableMember } from './selectors';
import { startPlayer } from './slotEdits';

interface Selection {
  slot: SquadSlot;
  member: SquadMember;
}

/** The role-fit cost that a tenfold marketValue offsets. */
const VALUE_WEIGHT = 0.8;
/** Euro cents. Also used when marketValue is null. */
const MIN_RANKED_VALUE = 1_000_000;

function getValueScore({ marketValue }: Player): number {
  return VALUE_WEIGHT * Math.log10(Math.max(marketValue ?? 0, MIN_RANKED_VALUE));
}

/**
 * Returns every possible pair of an empty slot and an available bench player, best first. The GK
 * slot is first, so that startingForeignMax cannot exclude the only goalkeeper.
 */
function rankSelections(squad: Squad): Selection[] {
  const members = getBenchMembers(squad).filter(isAvailableMember);
  const selections = squad.slots
    .filter(({ playerId }) => playerId === null)
    .flatMap((slot) =>
      members.map((member) => ({
        slot,
        member,
        cost: getRoleFitCost(member.player, slot.role) - getValueScore(member.player),
      })),
    )
    .filter(({ cost }) => cost < Infinity)
    .sort((first, second) => first.cost - second.cost);
  return [
    ...selections.filter(({ slot }) => slot.role === 'GK'),
    ...selections.filter(({ slot }) => slot.role !== 'GK'),
  ];
}

/** Takes the best pairs that use each slot and player once, within the rule's limit on starters. */
function selectStarters(squad: Squad): Selection[] {
  const summary = getQuotaSummary(squad);
  const limit = findLimit(summary, 'starters');
  let foreignCapacity = limit ? limit.max - limit.count : Infinity;
  const selections: Selection[] = [];
  for (const { slot, member } of rankSelections(squad)) {
    const isForeign = summary !== null && classifyMember(member, summary.rule) !== 'domestic';
    const isSelected = selections.some((other) => other.slot === slot || other.member === member);
    if (!isSelected && (!isForeign || foreignCapacity > 0)) {
      selections.push({ slot, member });
      foreignCapacity -= isForeign ? 1 : 0;
    }
  }
  return selections;
}

/**
 * Starts bench players by role and value, without moving a starter. A slot stays empty when no
 * available player can fill it, and squad itself is returned when none can be filled.
 */
export function fillEmptySlots(squad: Squad): Squad {
  const selections = selectStarters(squad);
  // Squared, so that two small role-fit costs are preferred to one large cost.
  const slotColumns = solveAssignment(
    selections.map(({ member }) =>
      selections.map(({ slot }) => getRoleFitCost(member.player, slot.role) ** 2),
    ),
  );
  return selections.reduce((filledSquad, { member }, index) => {
    const slot = selections[slotColumns[index] ?? index]?.slot;
    const slotIndex = squad.slots.findIndex((candidate) => candidate === slot);
    return startPlayer(filledSquad, member.player.id, slotIndex);
  }, squad);
}

export function canFillEmptySlots(squad: Squad): boolean {
  return selectStarters(squad).length > 0;
}
