import type { CalendarDate, Player } from '../../types/player';
import type { QuotaCategory, RuleValues } from '../../types/quota';
import type { SquadMember } from '../../types/squad';

export type ClassificationReason =
  | 'override'
  | 'homeNation'
  | 'registered'
  | 'exemptNation'
  | 'secondPassport'
  | 'birthDateUnknown'
  | 'young'
  | 'foreignNation';

const CATEGORIES_BY_REASON = {
  homeNation: 'domestic',
  registered: 'domestic',
  exemptNation: 'domestic',
  secondPassport: 'domestic',
  birthDateUnknown: 'foreign',
  young: 'youngForeign',
  foreignNation: 'foreign',
} as const;

/** Returns null for a rule without young capacity. */
export function getYoungThreshold(rule: RuleValues): CalendarDate | null {
  return rule.youngForeignMax === 0 ? null : rule.youngThreshold;
}

/** A player born on the threshold date is young. */
function isYoung({ birthDate }: Player, rule: RuleValues): boolean {
  const threshold = getYoungThreshold(rule);
  return birthDate !== null && threshold !== null && birthDate >= threshold;
}

function getPlayerReason(player: Player, rule: RuleValues): keyof typeof CATEGORIES_BY_REASON {
  const { nationalityCode, secondNationalityCode } = player;
  if (nationalityCode === rule.homeNation) {
    return 'homeNation';
  }
  if (player.domesticNationCodes.includes(rule.homeNation)) {
    return 'registered';
  }
  if (nationalityCode !== null && rule.exemptNationCodes.includes(nationalityCode)) {
    return 'exemptNation';
  }
  if (secondNationalityCode !== null && rule.exemptNationCodes.includes(secondNationalityCode)) {
    return 'secondPassport';
  }
  if (player.birthDate === null) {
    return 'birthDateUnknown';
  }
  return isYoung(player, rule) ? 'young' : 'foreignNation';
}

/** Returns the step of the classification that decides the member's category. */
export function getClassificationReason(
  member: SquadMember,
  rule: RuleValues,
): ClassificationReason {
  return member.countAs === 'auto' ? getPlayerReason(member.player, rule) : 'override';
}

export function classifyPlayer(player: Player, rule: RuleValues): QuotaCategory {
  return CATEGORIES_BY_REASON[getPlayerReason(player, rule)];
}

/**
 * An override takes precedence, but a rule without young capacity counts every foreign player
 * together.
 */
export function classifyMember(member: SquadMember, rule: RuleValues): QuotaCategory {
  const category = member.countAs === 'auto' ? classifyPlayer(member.player, rule) : member.countAs;
  return category === 'youngForeign' && rule.youngForeignMax === 0 ? 'foreign' : category;
}

/** With unlimited young capacity, squadMax omits young players, domestic ones included. */
export function isOutsideSquadLimit(member: SquadMember, rule: RuleValues): boolean {
  if (rule.squadMax === null || rule.youngForeignMax !== null) {
    return false;
  }
  const category = classifyMember(member, rule);
  return category === 'domestic' ? isYoung(member.player, rule) : category === 'youngForeign';
}
