import { act, screen } from '@testing-library/react-native';

import { buildNextSnapshot, NEXT_VERSION } from '../../../../test/proFixtures';
import { pressControl, renderApp, type RenderOptions } from '../../../../test/renderApp';
import { buildClubSquad, getRealSnapshot } from '../../../../test/seedDatabase';

const { dbMeta, players } = getRealSnapshot();

async function openSettings(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return app;
}

it('shows the version, season and player count', async () => {
  await openSettings();

  expect(await screen.findByText(dbMeta.version)).toBeOnTheScreen();
  expect(screen.getByText(dbMeta.season)).toBeOnTheScreen();
  expect(screen.getByText(players.length.toLocaleString('en'))).toBeOnTheScreen();
});

describe('refresh', () => {
  it('downloads nothing at the current version', async () => {
    const { services } = await openSettings({ isPro: true });
    const downloadText = jest.spyOn(services.fileStorage, 'downloadText');

    await pressControl('Refresh');

    expect(await screen.findByText('Already up to date')).toBeOnTheScreen();
    expect(downloadText.mock.calls.map(([url]) => url)).toEqual(['http://127.0.0.1/db/version']);
  });

  it('does not repeat "Already up to date" on a later visit', async () => {
    await openSettings({ isPro: true });
    await pressControl('Refresh');
    await screen.findByText('Already up to date');

    await pressControl('Back');
    await pressControl('Settings');

    expect(screen.queryByText('Already up to date')).toBeNull();
  });

  it('shows progress while the request is pending', async () => {
    const { services } = await openSettings({ isPro: true });
    let resolveRequest;
    jest
      .spyOn(services.fileStorage, 'downloadText')
      .mockReturnValue(new Promise((resolve) => (resolveRequest = resolve)));

    await pressControl('Refresh');

    expect(await screen.findByRole('progressbar')).toBeOnTheScreen();
    await act(async () => resolveRequest({ statusCode: 503, text: '' }));
  });

  it.each([
    ['offline', (fakes) => fakes.device.setState({ isOffline: true }), /You're offline/],
    ['a 5xx response', (fakes) => (fakes.backend.statusCode = 503), /The server couldn't send/],
    ['a full disk', (fakes) => fakes.device.setState({ isStorageFull: true }), /out of space/],
    [
      'a newer schema',
      (fakes) => (fakes.backend.snapshot.schemaVersion += 1),
      /need a newer version/,
    ],
  ])('explains %s and keeps the database', async (_description, causeFailure, expectedMessage) => {
    const { fakes } = await openSettings({ isPro: true });
    fakes.backend.snapshot = buildNextSnapshot();
    act(() => void causeFailure(fakes));

    await pressControl('Refresh');

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByText(dbMeta.version)).toBeOnTheScreen();
  });

  it('continues after a purchase', async () => {
    const { fakes } = await openSettings();
    fakes.backend.snapshot = buildNextSnapshot();

    await pressControl('Refresh');
    await pressControl('Purchase');

    expect(await screen.findByText('Database updated')).toBeOnTheScreen();
    expect(screen.getByText(NEXT_VERSION)).toBeOnTheScreen();
  });

  it('stores a member whom the new version lacks as a custom copy', async () => {
    const squad = buildClubSquad('galatasaray');
    const [removedPlayerId] = squad.benchPlayerIds;
    const { fakes, loadStoredSquads } = await openSettings({ isPro: true, squads: [squad] });
    fakes.backend.snapshot = buildNextSnapshot(removedPlayerId);

    await pressControl('Refresh');
    await screen.findByText('Database updated');

    const [{ benchPlayerIds, membersById }] = await loadStoredSquads();
    expect(membersById[benchPlayerIds[0]].player).toMatchObject({
      source: 'custom',
      originalPlayerId: removedPlayerId,
    });
  });
});

describe('a refresh that drops a member', () => {
  const squad = buildClubSquad('galatasaray');
  const { player } = squad.membersById[squad.benchPlayerIds[0]];
  const message = `${player.name} is no longer in the database, and stays in your squads as a custom player.`;

  async function refreshDatabase() {
    const { fakes } = await openSettings({ isPro: true, squads: [squad] });
    fakes.backend.snapshot = buildNextSnapshot(player.id);
    await pressControl('Refresh');
    await screen.findByText('Database updated');
  }

  it('names the member', async () => {
    await refreshDatabase();

    expect(screen.getByText(message)).toBeOnTheScreen();
  });

  it('does not name the member again on a later visit', async () => {
    await refreshDatabase();

    await pressControl('Back');
    await pressControl('Settings');

    expect(screen.queryByText(message)).toBeNull();
  });
});

describe('a failed first download', () => {
  const FAILED_OPTIONS = { hasDatabase: false, device: { isOffline: true } };

  it('can be retried by a free user', async () => {
    const { fakes } = await openSettings(FAILED_OPTIONS);
    act(() => fakes.device.setState({ isOffline: false }));

    await pressControl('Try again');

    expect(await screen.findByText(dbMeta.version)).toBeOnTheScreen();
  });

  it('restarts at the next launch', async () => {
    const { fakes, relaunch } = await renderApp(FAILED_OPTIONS);
    await screen.findByText('Database not downloaded');
    act(() => fakes.device.setState({ isOffline: false }));

    await relaunch();
    await pressControl('Settings');

    expect(await screen.findByText(dbMeta.version)).toBeOnTheScreen();
  });
});
