import type { NationCode } from '../../types/player';
import type { ForeignRule, RuleValues } from '../../types/quota';
import type { Squad } from '../../types/squad';
import { clampNumber } from '../math/arithmetic';

/** The largest value of each maximum. */
export const RULE_MAXIMUMS = {
  foreignMax: 30,
  youngForeignMax: 30,
  startingForeignMax: 11,
  squadMax: 60,
};

export type MaximumName = keyof typeof RULE_MAXIMUMS;

/** The value of a maximum when the user first limits it. */
export const INITIAL_MAXIMUMS: Record<MaximumName, number> = {
  foreignMax: 10,
  youngForeignMax: 4,
  startingForeignMax: 8,
  squadMax: 25,
};

export type RuleChanges = Partial<Omit<ForeignRule, 'id'>>;

const DEFAULT_YOUNG_THRESHOLD = '2003-01-01';

/** Keeps the maximums in range, and supplies a threshold to young capacity that lacks one. */
export function changeRule(rule: ForeignRule, changes: RuleChanges): ForeignRule {
  const changedRule = { ...rule, ...changes };
  function clampMaximum(name: MaximumName): number | null {
    const value = changedRule[name];
    return value === null ? null : clampNumber(Math.trunc(value), 0, RULE_MAXIMUMS[name]);
  }
  const youngForeignMax = clampMaximum('youngForeignMax');
  return {
    ...changedRule,
    foreignMax: clampMaximum('foreignMax'),
    youngForeignMax,
    youngThreshold:
      changedRule.youngThreshold ?? (youngForeignMax === 0 ? null : DEFAULT_YOUNG_THRESHOLD),
    startingForeignMax: clampMaximum('startingForeignMax'),
    squadMax: clampMaximum('squadMax'),
  };
}

/** Changes nothing in a squad that has never had a rule. */
export function updateRule(squad: Squad, changes: RuleChanges): Squad {
  if (!squad.foreignRule) {
    return squad;
  }
  const foreignRule = changeRule(squad.foreignRule, changes);
  const isUnchanged = JSON.stringify(foreignRule) === JSON.stringify(squad.foreignRule);
  return isUnchanged ? squad : { ...squad, foreignRule };
}

/** defaultValues apply only to a squad without a rule. An existing rule keeps its values. */
export function enableRule(squad: Squad, defaultValues: RuleValues): Squad {
  return squad.foreignRule
    ? updateRule(squad, { enabled: true })
    : { ...squad, foreignRule: { id: squad.id, enabled: true, ...defaultValues } };
}

export function disableRule(squad: Squad): Squad {
  return updateRule(squad, { enabled: false });
}

export function areNationsExempt(rule: RuleValues, nationCodes: readonly NationCode[]): boolean {
  return nationCodes.every((code) => rule.exemptNationCodes.includes(code));
}

/** Removes nationCodes when all of them are exempt, and adds the missing ones otherwise. */
export function toggleExemptNations(squad: Squad, nationCodes: readonly NationCode[]): Squad {
  const rule = squad.foreignRule;
  if (!rule) {
    return squad;
  }
  const otherCodes = rule.exemptNationCodes.filter((code) => !nationCodes.includes(code));
  return updateRule(squad, {
    exemptNationCodes: areNationsExempt(rule, nationCodes)
      ? otherCodes
      : [...otherCodes, ...nationCodes].sort(),
  });
}
