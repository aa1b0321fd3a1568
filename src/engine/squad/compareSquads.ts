import type { CalendarDate } from '../../types/player';
import type { QuotaSummary } from '../../types/quota';
import type { Squad, SquadMember } from '../../types/squad';
import { getQuotaSummary } from '../quota/quotaSummary';
import { getCountedMembers, getPersonId } from './selectors';
import { getAverageAge, getTotalValue } from './statistics';

export interface ValueChange {
  before: number | null;
  after: number | null;
  /** after minus before, or null when either is unknown. */
  difference: number | null;
}

export interface SquadComparison {
  /** Highest market value first. */
  ins: SquadMember[];
  /** Highest market value first. */
  outs: SquadMember[];
  playerCount: ValueChange;
  averageAge: ValueChange;
  /** Euro cents. */
  totalValue: ValueChange;
  /** Each squad is counted under its own rule, and gives null when that rule is off. */
  quota: { before: QuotaSummary | null; after: QuotaSummary | null };
}

function createValueChange(before: number | null, after: number | null): ValueChange {
  return { before, after, difference: before === null || after === null ? null : after - before };
}

/** Rounded as it is shown, so that the difference matches the two ages beside it. */
function getRoundedAge(squad: Squad, today: CalendarDate): number | null {
  const averageAge = getAverageAge(squad, today);
  return averageAge === null ? null : Math.round(averageAge * 10) / 10;
}

function subtractMembers(
  members: readonly SquadMember[],
  excludedMembers: readonly SquadMember[],
): SquadMember[] {
  const excludedPersonIds = new Set(excludedMembers.map((member) => getPersonId(member.player)));
  return members
    .filter((member) => !excludedPersonIds.has(getPersonId(member.player)))
    .sort((first, second) => (second.player.marketValue ?? -1) - (first.player.marketValue ?? -1));
}

/** Compares counted members only, so a player marked outgoing in afterSquad is an out. */
export function compareSquads(
  beforeSquad: Squad,
  afterSquad: Squad,
  today: CalendarDate,
): SquadComparison {
  const beforeMembers = getCountedMembers(beforeSquad);
  const afterMembers = getCountedMembers(afterSquad);
  return {
    ins: subtractMembers(afterMembers, beforeMembers),
    outs: subtractMembers(beforeMembers, afterMembers),
    playerCount: createValueChange(beforeMembers.length, afterMembers.length),
    averageAge: createValueChange(
      getRoundedAge(beforeSquad, today),
      getRoundedAge(afterSquad, today),
    ),
    totalValue: createValueChange(getTotalValue(beforeSquad), getTotalValue(afterSquad)),
    quota: { before: getQuotaSummary(beforeSquad), after: getQuotaSummary(afterSquad) },
  };
}
