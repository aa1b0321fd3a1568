import { act, screen } from '@testing-library/react-native';

import { buildSquad } from '../../../../test/builders';
import { openEditor } from '../../../../test/editorActions';
import { buildSnapshotWithoutLineup } from '../../../../test/fixtures/snapshotWithoutLineup';
import { typeText } from '../../../../test/pickerActions';
import { pressControl, renderApp, type RenderOptions } from '../../../../test/renderApp';
import { getRealSnapshot } from '../../../../test/seedDatabase';

async function openAutoFill(options: RenderOptions = {}) {
  const squad = buildSquad();
  const app = await renderApp({ squads: [squad], ...options });
  await openEditor(squad.name);
  await pressControl('Auto-fill');
  return app;
}

it('shows the season and club count of a competition', async () => {
  await openAutoFill();

  expect(
    await screen.findByRole('button', { name: 'Süper Lig, 2025-26 · 18 clubs' }),
  ).toBeVisible();
});

it.each([
  ['spurs', /^Tottenham/],
  ['الهلال', /^Al-Hilal/],
  ['BESIKTAS', /^Beşiktaş/],
])('finds a club by the search %s', async (searchText, expectedName) => {
  await openAutoFill();

  await typeText('Club or national team', searchText);

  expect(await screen.findByRole('button', { name: expectedName })).toBeVisible();
});

it('marks a club without a line-up', async () => {
  await openAutoFill({ snapshot: buildSnapshotWithoutLineup() });

  await typeText('Club or national team', 'harbour');

  expect(
    await screen.findByRole('button', { name: /^Harbour Athletic,.*No line-up available$/ }),
  ).toBeVisible();
});

it('returns to the competitions from a search without results', async () => {
  await openAutoFill();
  await typeText('Club or national team', 'zzz');

  await pressControl('Show competitions');

  expect(await screen.findByRole('button', { name: /^Süper Lig,/ })).toBeVisible();
});

it('lists the competitions once a failed first download has been retried', async () => {
  const app = await openAutoFill({ hasDatabase: false, device: { isOffline: true } });
  await screen.findByText(/database not downloaded/i);
  await act(async () => app.fakes.device.setState({ isOffline: false }));

  await pressControl('Try again');

  expect(await screen.findByRole('button', { name: /^Süper Lig,/ })).toBeVisible();
});

describe('a refresh that removes the Süper Lig', () => {
  function buildSnapshotWithoutSuperLig() {
    const snapshot = getRealSnapshot();
    const clubs = snapshot.clubs.filter(({ competitionId }) => competitionId !== 'super-lig');
    return {
      ...snapshot,
      dbMeta: { ...snapshot.dbMeta, version: 'second-version' },
      competitions: snapshot.competitions.filter(({ id }) => id !== 'super-lig'),
      clubs,
      nationalTeams: [],
      players: snapshot.players.filter(({ clubId }) => clubs.some(({ id }) => id === clubId)),
    };
  }

  /** Returns a function that resolves the pending download. */
  async function openAutoFillDuringRefresh() {
    const squad = buildSquad();
    let finishDownload = () => {};
    const downloadDelay = new Promise<void>((resolve) => (finishDownload = resolve));
    await renderApp({
      squads: [squad],
      isPro: true,
      beforeLaunch: ({ services, fakes }) => {
        const { downloadText } = services.fileStorage;
        fakes.backend.snapshot = buildSnapshotWithoutSuperLig();
        services.fileStorage.downloadText = (...parameters) =>
          downloadDelay.then(() => downloadText(...parameters));
      },
    });
    await pressControl('Settings');
    await pressControl(/^Refresh/);
    await pressControl('Back');
    await openEditor(squad.name);
    await pressControl('Auto-fill');
    return () => act(async () => finishDownload());
  }

  it('replaces its open club list with an explanation', async () => {
    const finishRefresh = await openAutoFillDuringRefresh();
    await pressControl(/^Süper Lig,/);
    await screen.findByRole('button', { name: /^Galatasaray,/ });

    await finishRefresh();

    expect(await screen.findByText(/no longer available/i)).toBeVisible();
  });

  it("returns from a club's open preview to the remaining competitions", async () => {
    const finishRefresh = await openAutoFillDuringRefresh();
    await pressControl(/^Süper Lig,/);
    await pressControl(/^Galatasaray,/);
    await screen.findByRole('button', { name: 'Replace current' });

    await finishRefresh();
    await pressControl('Pick another team');

    expect(await screen.findByRole('button', { name: /^Premier League,/ })).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Süper Lig,/ })).toBeNull();
  });
});
