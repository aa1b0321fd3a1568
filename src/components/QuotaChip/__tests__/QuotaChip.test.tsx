import { render, screen } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import { QuotaChip } from '..';
import { buildRule, buildSquad } from '../../../../test/builders';
import { ThemeProvider } from '../../../design-system';
import { RIGHT_TO_LEFT_MARK } from '../../../engine/formatting/bidi';
import { getQuotaSummary } from '../../../engine/quota/quotaSummary';
import { createI18n } from '../../../i18n/createI18n';

it('orders counters without names from right to left in Arabic', () => {
  const summary = getQuotaSummary(buildSquad({ foreignRule: buildRule({ squadMax: 25 }) }));

  render(
    <I18nextProvider i18n={createI18n('ar')}>
      <ThemeProvider colorScheme="light" language="ar" textScale={1}>
        <QuotaChip summary={summary} isCompact />
      </ThemeProvider>
    </I18nextProvider>,
  );

  expect(screen.getByText(/0\/25/)).toHaveTextContent(new RegExp(`^${RIGHT_TO_LEFT_MARK}`));
});
