import { BASE_CURRENCY_CODE } from '../../data/currencies';
import { getRoleLabel } from '../../data/roles';
import type { SlotRole } from '../../types/formation';
import type { CalendarDate } from '../../types/player';
import type { QuotaSummary } from '../../types/quota';
import type { Squad, SquadMember } from '../../types/squad';
import { CENTS_PER_UNIT, roundCompactAmount } from '../formatting/money';
import { getQuotaSummary } from '../quota/quotaSummary';
import { convertMoney, type DisplayCurrency } from '../transfer/convertMoney';
import { findMember, getCountedMembers, getPersonId } from './selectors';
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

function getStarterKey(member: SquadMember, role: SlotRole): string {
  return `${getPersonId(member.player)}:${getRoleLabel(role)}`;
}

/** Returns the starters of squad who do not start under the same role label in otherSquad. */
export function listDifferingStarters(squad: Squad, otherSquad: Squad): SquadMember[] {
  const otherKeys = otherSquad.slots.flatMap(({ playerId, role }) => {
    const member = findMember(otherSquad, playerId);
    return member ? getStarterKey(member, role) : [];
  });
  return squad.slots.flatMap(({ playerId, role }) => {
    const member = findMember(squad, playerId);
    return member && !otherKeys.includes(getStarterKey(member, role)) ? member : [];
  });
}

/**
 * Converts a change in euro cents to cents of the display currency. Both sides are rounded before
 * they are subtracted, so the three figures add up when they are formatted exactly.
 */
export function convertValueChange(change: ValueChange, currency: DisplayCurrency): ValueChange {
  function convertValue(cents: number | null): number | null {
    const money =
      cents === null ? null : convertMoney({ cents, currencyCode: BASE_CURRENCY_CODE }, currency);
    return money && roundCompactAmount(money.cents / CENTS_PER_UNIT) * CENTS_PER_UNIT;
  }
  return createValueChange(convertValue(change.before), convertValue(change.after));
}
