import { buildRule } from '../../../test/builders';
import { createI18n } from '../createI18n';
import { describeRule } from '../quotaTexts';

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
