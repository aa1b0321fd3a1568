import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { FREE_ENTITLEMENT } from '../../dev/fakes/createFakeBilling';
import { openEditor } from '../editorActions';
import { buildNumberedSquads } from '../proFixtures';
import { pressControl, renderApp } from '../renderApp';
import { deleteSquad } from '../squadListActions';

const SQUAD_LIMIT_REASON = 'The free plan holds 3 squads. Go Pro to add more.';
const AD_TEXT = 'Advertisement';

async function renderLapsedApp(squadCount: number) {
  const app = await renderApp({ squads: buildNumberedSquads(squadCount), isPro: true });
  await act(async () => app.fakes.billing.switches.setState({ entitlement: FREE_ENTITLEMENT }));
  await screen.findByText(AD_TEXT);
  // Jest has no layout engine, so the list renders its later cards only after a scroll event.
  const size = { width: 390, height: 2000 };
  const firstCard = screen.getByRole('button', { name: 'Plan 1' });
  fireEvent(firstCard, 'contentSizeChange', size.width, size.height);
  fireEvent.scroll(firstCard, {
    nativeEvent: { contentOffset: { x: 0, y: 0 }, contentSize: size, layoutMeasurement: size },
  });
  await screen.findByRole('button', { name: `Plan ${squadCount}` });
  return app;
}

async function deleteSquads(names: readonly string[]) {
  for (const name of names) {
    await deleteSquad(name);
  }
}

it('acceptance check 1: a free user with 3 squads who taps New squad sees the Paywall', async () => {
  await renderApp({ squads: buildNumberedSquads(3) });

  await pressControl('New squad');

  expect(await screen.findByRole('button', { name: 'Purchase' })).toBeOnTheScreen();
  expect(screen.getByText(SQUAD_LIMIT_REASON)).toBeOnTheScreen();
});

it('acceptance check 9: a free user who taps Refresh sees the Paywall', async () => {
  await renderApp();
  await pressControl('Settings');

  await pressControl('Refresh');

  expect(await screen.findByRole('button', { name: 'Purchase' })).toBeOnTheScreen();
  expect(screen.getByText('Refreshing the player database is part of Pro.')).toBeOnTheScreen();
});

it('shows an ad to a free user', async () => {
  await renderApp({ squads: buildNumberedSquads(3) });

  expect(screen.getByText(AD_TEXT)).toBeOnTheScreen();
});

it('shows no ad to a subscriber', async () => {
  await renderApp({ isPro: true });

  expect(screen.queryByText(AD_TEXT)).toBeNull();
});

it('acceptance check 10: a purchase removes ads and allows a fourth squad', async () => {
  const { loadStoredSquads } = await renderApp({ squads: buildNumberedSquads(3) });

  await pressControl('New squad');
  await pressControl('Purchase');
  await pressControl('Create squad');

  expect(await loadStoredSquads()).toHaveLength(4);
  expect(screen.queryByText(AD_TEXT, { includeHiddenElements: true })).toBeNull();
});

describe('after Pro lapses with five squads', () => {
  it.each(buildNumberedSquads(5))('opens $name', async ({ name }) => {
    await renderLapsedApp(5);

    await openEditor(name);

    expect(await screen.findByRole('button', { name: /^Goalkeeper, player-1/ })).toBeOnTheScreen();
  });

  it('stores an edit of the fifth', async () => {
    const { loadStoredSquads } = await renderLapsedApp(5);

    await openEditor('Plan 5');
    await pressControl(/^Goalkeeper, player-1/);
    await pressControl('Injured', 'radio');

    expect((await loadStoredSquads())[4].membersById['player-1'].status).toBe('injured');
  });

  it.each([
    ['five', []],
    ['four', ['Plan 5']],
    ['three', ['Plan 5', 'Plan 4']],
  ])('blocks a new squad while %s remain', async (_, deletedNames) => {
    await renderLapsedApp(5);
    await deleteSquads(deletedNames);

    await pressControl('New squad');

    expect(await screen.findByText(SQUAD_LIMIT_REASON)).toBeOnTheScreen();
  });

  it('allows a new squad when two remain', async () => {
    await renderLapsedApp(5);
    await deleteSquads(['Plan 5', 'Plan 4', 'Plan 3']);

    await pressControl('New squad');

    expect(await screen.findByRole('button', { name: 'Create squad' })).toBeOnTheScreen();
  });
});

it('launches offline as Pro from the cached entitlement', async () => {
  const { fakes, relaunch } = await renderApp({ squads: buildNumberedSquads(3), isPro: true });
  fakes.billing.switches.setState({ isReachable: false });
  act(() => fakes.device.setState({ isOffline: true }));

  await relaunch();
  await pressControl('New squad');

  expect(await screen.findByRole('button', { name: 'Create squad' })).toBeOnTheScreen();
  expect(screen.queryByText(AD_TEXT, { includeHiddenElements: true })).toBeNull();
});

it('re-reads the entitlement on a return to the foreground', async () => {
  const addEventListener = jest.mocked(AppState.addEventListener).mockClear();
  const { fakes } = await renderApp({ isPro: true });
  jest.spyOn(fakes.billing, 'getEntitlement').mockResolvedValue(FREE_ENTITLEMENT);

  await act(async () => addEventListener.mock.calls.forEach(([, listener]) => listener('active')));

  expect(await screen.findByText(AD_TEXT)).toBeOnTheScreen();
});
