import { getLatestBirthDate } from '../../../engine/formatting/calendarDate';
import { getYoungThreshold } from '../../../engine/quota/classifyMember';
import type { PlayerFilters } from '../../../engine/search/playerQuery';
import type { RuleValues } from '../../../types/quota';
import { formatLiteral, formatLiteralList } from '../statements';

/** Repeats classifyPlayer, so that a filter runs before paging. A property test compares them. */
function formatQuotaCategory(rule: RuleValues): string {
  const exemptCodes = formatLiteralList(rule.exemptNationCodes);
  return `CASE
    WHEN nationality_code = ${formatLiteral(rule.homeNation)}
      OR instr(domestic_nation_codes_json, ${formatLiteral(JSON.stringify(rule.homeNation))})
      OR nationality_code IN ${exemptCodes} OR second_nationality_code IN ${exemptCodes}
      THEN 'domestic'
    WHEN birth_date >= ${formatLiteral(getYoungThreshold(rule))} THEN 'youngForeign'
    ELSE 'foreign' END`;
}

/** Returns the conditions on `players` that must all hold. rankColumn holds its search_rank. */
export function getFilterConditions(filters: PlayerFilters, rankColumn: string): string[] {
  const { position, isCustomOnly, playerIds, clubId, quota, age, maxValue } = filters;
  const conditions: string[] = [];
  if (position !== undefined) {
    conditions.push(`position = ${formatLiteral(position)}`);
  }
  if (isCustomOnly) {
    conditions.push(`${rankColumn} < 0`);
  }
  if (playerIds !== undefined) {
    conditions.push(`id IN ${formatLiteralList(playerIds)}`);
  }
  if (clubId !== undefined) {
    conditions.push(`club_id = ${formatLiteral(clubId)}`);
  }
  if (quota !== undefined) {
    conditions.push(`${formatQuotaCategory(quota.rule)} IN ${formatLiteralList(quota.categories)}`);
  }
  if (age?.minAge !== undefined) {
    conditions.push(`birth_date <= ${formatLiteral(getLatestBirthDate(age.minAge, age.today))}`);
  }
  if (age?.maxAge !== undefined) {
    conditions.push(`birth_date > ${formatLiteral(getLatestBirthDate(age.maxAge + 1, age.today))}`);
  }
  if (maxValue !== undefined) {
    conditions.push(`market_value <= ${formatLiteral(maxValue)}`);
  }
  return conditions;
}
