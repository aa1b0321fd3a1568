import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPresetRule, buildSquad } from '../../../../test/builders';
import { buildSnapshotWithoutLineup } from '../../../../test/fixtures/snapshotWithoutLineup';
import { doublePressControl, typeText } from '../../../../test/pickerActions';
import { pressControl, renderApp, type RenderOptions } from '../../../../test/renderApp';
import { buildClubSquad } from '../../../../test/seedDatabase';
import { getStarters } from '../../../engine/squad/selectors';

async function openSheet(options: RenderOptions = {}) {
  const app = await renderApp({
    deviceLocale: {
      languageCodes: ['en'],
      regionCode: 'TR',
      currencyCodes: ['EUR'],
      usesMetricSystem: true,
    },
    ...options,
  });
  await pressControl('New squad');
  return app;
}

it('creates one squad on a double tap', async () => {
  const app = await openSheet();
  await pressControl(/^Galatasaray, Süper Lig/);

  await doublePressControl('Create squad');

  expect(await app.loadStoredSquads()).toHaveLength(1);
});

it("creates a squad with a suggested club's name, kit, line-up and rule", async () => {
  const { slots, benchPlayerIds, badge } = buildClubSquad('galatasaray');
  const app = await openSheet();

  await pressControl(/^Galatasaray, Süper Lig/);
  await pressControl('Create squad');

  expect(await app.loadStoredSquads()).toMatchObject([
    {
      name: 'Galatasaray',
      slots,
      benchPlayerIds,
      badge: { primary: badge.primary, layout: badge.layout },
      foreignRule: { foreignMax: buildPresetRule('super-lig-2025-26').foreignMax, enabled: true },
    },
  ]);
});

it('creates a national team from a search', async () => {
  const app = await openSheet();

  await typeText('Club or national team', 'argentina');
  await pressControl(/^Argentina, National team/);
  await pressControl('Create squad');

  const [squad] = await app.loadStoredSquads();
  expect(squad).toMatchObject({ name: 'Argentina', sourceTeam: { kind: 'nationalTeam' } });
  expect(getStarters(squad)).toHaveLength(11);
});

it("numbers the team's name when a squad already has it", async () => {
  const app = await openSheet({ squads: [buildSquad({ name: 'Galatasaray' })] });

  await pressControl(/^Galatasaray, Süper Lig/);
  await pressControl('Create squad');

  expect((await app.loadStoredSquads())[1].name).toBe('Galatasaray 2');
});

it('keeps a typed name', async () => {
  const app = await openSheet();

  await typeText('Squad name', 'Derby day');
  await pressControl(/^Galatasaray,/);
  await pressControl('Create squad');

  expect((await app.loadStoredSquads())[0].name).toBe('Derby day');
});

it('suggests a line-up for a club that has none', async () => {
  const app = await openSheet({ snapshot: buildSnapshotWithoutLineup() });

  await pressControl(/^Harbour Athletic,/);
  await pressControl('Create squad');

  expect(getStarters((await app.loadStoredSquads())[0])).toHaveLength(11);
});

it("goes back from a team to its competition's list", async () => {
  await openSheet();
  await pressControl('All competitions');
  await pressControl(/^National teams,/);
  await pressControl(/^Argentina,/);

  await pressControl('Back');

  expect(await screen.findByRole('button', { name: /^Brazil,/ })).toBeVisible();
});

it('opens on its first page after a dismissal', async () => {
  await openSheet();
  await pressControl(/^Galatasaray,/);

  await pressControl('Close');
  await pressControl('New squad');

  expect(await screen.findByLabelText('Squad name')).toBeVisible();
});

describe('without a database', () => {
  const options = { hasDatabase: false, device: { isOffline: true } };

  it('creates an empty squad', async () => {
    const app = await openSheet(options);

    await pressControl('Create squad');

    expect(await app.loadStoredSquads()).toMatchObject([{ name: 'Current team' }]);
  });

  it('shows the results of a typed search once the download has finished', async () => {
    const app = await openSheet(options);
    await typeText('Club or national team', 'arsenal');
    await act(async () => app.fakes.device.setState({ isOffline: false }));

    const [, sheetRetryButton] = screen.getAllByRole('button', { name: 'Try again' });
    await act(async () => fireEvent.press(sheetRetryButton));

    expect(await screen.findByRole('button', { name: /^Arsenal,/ })).toBeVisible();
  });
});
