import { RULE_PRESETS, type RulePreset } from '../../data/rulePresets';
import type { NationCode } from '../../types/player';
import type { ForeignRule } from '../../types/quota';

export function findPresetForNation(nationCode: NationCode): RulePreset | undefined {
  return RULE_PRESETS.find((preset) => preset.homeNation === nationCode);
}

/** Ignores the home nation, which the user can change after choosing a preset. */
export function findMatchingPreset(rule: ForeignRule): RulePreset | undefined {
  return RULE_PRESETS.find(
    (preset) =>
      preset.foreignMax === rule.foreignMax &&
      preset.youngForeignMax === rule.youngForeignMax &&
      preset.youngThreshold === rule.youngThreshold,
  );
}

export function applyPreset(
  rule: Pick<ForeignRule, 'id' | 'enabled'>,
  preset: RulePreset,
): ForeignRule {
  const { homeNation, foreignMax, youngForeignMax, youngThreshold } = preset;
  return {
    id: rule.id,
    enabled: rule.enabled,
    homeNation,
    foreignMax,
    youngForeignMax,
    youngThreshold,
  };
}
