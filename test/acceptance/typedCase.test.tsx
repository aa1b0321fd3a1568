import { screen } from '@testing-library/react-native';

import { buildSquad } from '../builders';
import { pressControl, renderApp } from '../renderApp';

const TURKISH_LOCALE = {
  languageCodes: ['tr'],
  regionCode: 'TR',
  currencyCodes: ['TRY'],
  usesMetricSystem: true,
};

describe('in Turkish, a squad named Liverpool', () => {
  beforeEach(() =>
    renderApp({ squads: [buildSquad({ name: 'Liverpool' })], deviceLocale: TURKISH_LOCALE }),
  );

  it('keeps its case on its card', () => {
    expect(screen.getByText('Liverpool')).toBeVisible();
  });

  it('keeps its case in the title of its options', async () => {
    await pressControl(/^.+Liverpool|Liverpool.+$/);

    expect(await screen.findByRole('heading', { name: 'Liverpool' })).toBeVisible();
  });

  it("keeps its case in the editor's header", async () => {
    await pressControl('Liverpool');

    expect(await screen.findByRole('heading', { name: 'Liverpool' })).toBeVisible();
  });
});
