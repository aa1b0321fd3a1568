import type { ForeignRule, QuotaCategory, QuotaSummary } from '../../types/quota';
import type { Squad, SquadMember } from '../../types/squad';
import { getCountedMembers } from '../squad/selectors';
import { classifyMember } from './classifyMember';

type MembersByCategory = Record<QuotaCategory, SquadMember[]>;

/** Returns null when the squad has no rule or the rule is off. */
export function getActiveRule(squad: Squad): ForeignRule | null {
  return squad.foreignRule?.enabled ? squad.foreignRule : null;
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

/** Returns null when the rule is off. */
export function getQuotaSummary(squad: Squad): QuotaSummary | null {
  const rule = getActiveRule(squad);
  if (!rule) {
    return null;
  }
  const { foreignMax, youngForeignMax } = rule;
  const groups = groupMembersByCategory(squad);
  const foreignCount = groups.foreign.length;
  const youngForeignCount = groups.youngForeign.length;
  const youngExcessCount = Math.max(youngForeignCount - youngForeignMax, 0);
  const unusedForeignCount = Math.max(foreignMax - foreignCount, 0);
  return {
    domesticCount: groups.domestic.length,
    foreignCount,
    youngForeignCount,
    foreignMax,
    youngForeignMax,
    youngOverflowCount: Math.min(youngExcessCount, unusedForeignCount),
    excessCount: Math.max(foreignCount + youngExcessCount - foreignMax, 0),
  };
}
