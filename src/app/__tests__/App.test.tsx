import { act, screen } from '@testing-library/react-native';

import { buildSquad } from '../../../test/builders';
import { pressControl, renderApp } from '../../../test/renderApp';

describe('launch', () => {
  it('explains a database from a newer app version', async () => {
    await renderApp({
      beforeLaunch: ({ services }) =>
        services.sqlDatabase.executeBatch([{ sql: 'PRAGMA user_version = 999' }]),
    });

    expect(screen.getByText(/saved by a newer version/)).toBeVisible();
  });

  it('opens the squads on a retry after the database failed to open', async () => {
    await renderApp({
      squads: [buildSquad({ name: 'Plan' })],
      beforeLaunch: ({ services }) =>
        void jest
          .spyOn(services.sqlDatabase, 'selectRows')
          .mockRejectedValueOnce(new Error('unable to open database file')),
    });

    await pressControl('Try again');

    expect(await screen.findByRole('button', { name: 'Plan' })).toBeVisible();
  });
});

describe('failed save', () => {
  async function duplicateOnFullDisk() {
    const app = await renderApp({
      squads: [buildSquad({ name: 'Plan' })],
      device: { isStorageFull: true },
    });
    await pressControl('Options for Plan');
    await pressControl('Duplicate');
    return app;
  }

  it('keeps the edit on screen and shows the unsaved banner', async () => {
    await duplicateOnFullDisk();

    expect(await screen.findByText('Changes not saved yet')).toBeOnTheScreen();
    expect(await screen.findByRole('button', { name: 'Plan copy' })).toBeVisible();
  });

  it('stores the edit on a retry', async () => {
    const app = await duplicateOnFullDisk();

    act(() => app.fakes.device.setState({ isStorageFull: false }));
    await pressControl('Try again');

    expect(await app.loadStoredSquads()).toHaveLength(2);
    expect(screen.queryByText('Changes not saved yet')).toBeNull();
  });
});

it('returns to the squads after a screen has thrown', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Banner = jest.fn(() => {
    throw new Error('Render failure');
  });
  await renderApp({
    squads: [buildSquad({ name: 'Plan' })],
    beforeLaunch: ({ services }) => {
      services.adSlot.Banner = Banner;
    },
  });

  Banner.mockImplementation(() => null);
  await pressControl('Back to my squads');

  expect(await screen.findByRole('button', { name: 'Plan' })).toBeVisible();
  consoleError.mockRestore();
});
