import type {
  ForeignCategory,
  ForeignRule,
  LimitKind,
  LimitResult,
  QuotaCategory,
  QuotaSummary,
} from '../../types/quota';
import type { Squad, SquadMember } from '../../types/squad';
import { getCountedMembers, getStarters, isCountedMember } from '../squad/selectors';
import { classifyMember, isOutsideSquadLimit } from './classifyMember';

type MembersByCategory = Record<QuotaCategory, SquadMember[]>;

/** Returns null when the squad has no rule or the rule is off. */
export function getActiveRule(squad: Squad): ForeignRule | null {
  return squad.foreignRule?.enabled ? squad.foreignRule : null;
}

/** Returns null for a member who uses no foreign capacity, and while the rule is off. */
export function findForeignCategory(squad: Squad, member: SquadMember): ForeignCategory | null {
  const rule = getActiveRule(squad);
  const category = rule && isCountedMember(member) ? classifyMember(member, rule) : null;
  return category === 'domestic' ? null : category;
}

/** Groups the counted members, starters first. Every group is empty when the rule is off. */
export function groupMembersByCategory(squad: Squad): MembersByCategory {
  const groups: MembersByCategory = { domestic: [], foreign: [], youngForeign: [] };
  const rule = getActiveRule(squad);
  if (rule) {
    for (const member of getCountedMembers(squad)) {
      groups[classifyMember(member, rule)].push(member);
    }
  }
  return groups;
}

/** Returns 0 when max is null. */
function getSurplus(count: number, max: number | null): number {
  return max === null ? 0 : Math.max(count - max, 0);
}

/** Returns no result when max is null. */
function createLimitResults(
  kind: LimitKind,
  count: number,
  max: number | null,
  excessCount = getSurplus(count, max),
): LimitResult[] {
  return max === null ? [] : [{ kind, count, max, excessCount }];
}

/** Returns null when the rule is off. */
export function getQuotaSummary(squad: Squad): QuotaSummary | null {
  const rule = getActiveRule(squad);
  if (!rule) {
    return null;
  }
  const { foreignMax, startingForeignMax, squadMax, isForeignMaxTradable } = rule;
  const groups = groupMembersByCategory(squad);
  const foreignCount = groups.foreign.length;
  const youngForeignCount = groups.youngForeign.length;
  const starterCount = getStarters(squad).filter(
    (member) => findForeignCategory(squad, member) !== null,
  ).length;
  const squadCount = getCountedMembers(squad).filter(
    (member) => !isOutsideSquadLimit(member, rule),
  ).length;

  // Young players may use foreign capacity, so an unlimited foreignMax removes their limit too.
  const youngMax = foreignMax === null || rule.youngForeignMax === 0 ? null : rule.youngForeignMax;
  const youngOverflowCount = Math.min(
    getSurplus(youngForeignCount, youngMax),
    Math.max((foreignMax ?? 0) - foreignCount, 0),
  );
  const foreignSurplus = getSurplus(foreignCount, foreignMax);
  const youngSurplus = getSurplus(youngForeignCount - youngOverflowCount, youngMax);
  const foreignExcess = isForeignMaxTradable ? 0 : foreignSurplus;
  const youngExcess = isForeignMaxTradable ? 0 : youngSurplus;

  return {
    rule,
    limits: [
      ...createLimitResults('foreign', foreignCount, foreignMax, foreignExcess),
      ...createLimitResults('youngForeign', youngForeignCount, youngMax, youngExcess),
      ...createLimitResults('starters', starterCount, startingForeignMax),
      ...createLimitResults('squad', squadCount, squadMax),
    ],
    domesticCount: groups.domestic.length,
    foreignCount,
    youngForeignCount,
    youngOverflowCount,
    tradedCount: isForeignMaxTradable ? foreignSurplus + youngSurplus : 0,
    matchSheetSurplusCount: rule.isMatchSheetLimit
      ? getSurplus(foreignCount + youngForeignCount, startingForeignMax)
      : 0,
    // Removing one foreign starter reduces all three counts, so they are not summed.
    excessCount: Math.max(
      foreignExcess + youngExcess,
      getSurplus(starterCount, startingForeignMax),
      getSurplus(squadCount, squadMax),
    ),
  };
}

export function findLimit(summary: QuotaSummary | null, kind: LimitKind): LimitResult | undefined {
  return summary?.limits.find((limit) => limit.kind === kind);
}

/** Returns the first limit of editedSquad whose excess is larger than in squad. */
export function findExceededLimit(squad: Squad, editedSquad: Squad): LimitResult | undefined {
  const summary = getQuotaSummary(squad);
  return getQuotaSummary(editedSquad)?.limits.find(
    ({ kind, excessCount }) => excessCount > (findLimit(summary, kind)?.excessCount ?? 0),
  );
}
