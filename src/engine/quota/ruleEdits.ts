import { DEFAULT_RULE_PRESET } from '../../data/rulePresets';
import type { NationCode } from '../../types/player';
import type { ForeignRule } from '../../types/quota';
import type { Squad } from '../../types/squad';
import { clampNumber } from '../math/arithmetic';
import { createDefaultRule, type RuleDefaults } from './defaultRule';
import { findPresetForNation } from './presets';

/** The largest foreignMax or youngForeignMax. */
export const QUOTA_MAX = 30;

export type RuleChanges = Partial<Omit<ForeignRule, 'id'>>;

function clampMaximum(value: number): number {
  return clampNumber(Math.trunc(value), 0, QUOTA_MAX);
}

/** Keeps the maximums in range, and a threshold exactly when the rule has young capacity. */
export function changeRule(rule: ForeignRule, changes: RuleChanges): ForeignRule {
  const changedRule = { ...rule, ...changes };
  const youngForeignMax = clampMaximum(changedRule.youngForeignMax);
  return {
    ...changedRule,
    id: rule.id,
    foreignMax: clampMaximum(changedRule.foreignMax),
    youngForeignMax,
    youngThreshold:
      youngForeignMax === 0
        ? null
        : (changedRule.youngThreshold ?? DEFAULT_RULE_PRESET.youngThreshold),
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

/** The defaults apply only to a squad without a rule. An existing rule keeps its values. */
export function enableRule(squad: Squad, defaults: RuleDefaults): Squad {
  return squad.foreignRule
    ? updateRule(squad, { enabled: true })
    : { ...squad, foreignRule: createDefaultRule(squad, defaults) };
}

export function disableRule(squad: Squad): Squad {
  return updateRule(squad, { enabled: false });
}

/** Also applies the limits of the nation's preset, when it has one. */
export function changeHomeNation(squad: Squad, homeNation: NationCode): Squad {
  const preset = findPresetForNation(homeNation);
  if (!preset) {
    return updateRule(squad, { homeNation });
  }
  const { foreignMax, youngForeignMax, youngThreshold } = preset;
  return updateRule(squad, { homeNation, foreignMax, youngForeignMax, youngThreshold });
}
