import { buildRule } from '../../../test/builders';
import { RULE_PRESETS } from '../../data/rulePresets';
import { createI18n } from '../createI18n';
import { describeRule, formatSeasons } from '../quotaTexts';

describe('describeRule', () => {
  const { t } = createI18n('en');

  it('names a limit on starters after the pitch', () => {
    const rule = buildRule({ foreignMax: null, startingForeignMax: 9 });

    expect(describeRule(rule, t, 'ltr')).toBe('On the pitch\u00a09');
  });

  it('names a limit that includes the substitutes after the match', () => {
    const rule = buildRule({ foreignMax: null, startingForeignMax: 9, isMatchSheetLimit: true });

    expect(describeRule(rule, t, 'ltr')).toBe('Per match\u00a09');
  });
});

it('separates seasons with the Arabic comma in Arabic', () => {
  const preset = { ...RULE_PRESETS[0], seasons: ['2025', '2026'] };

  expect(formatSeasons(preset, 'ar')).toMatch(/2025\W*، \W*2026/);
});
