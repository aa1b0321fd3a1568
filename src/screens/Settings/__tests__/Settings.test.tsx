import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { PRO_ENTITLEMENT } from '../../../../dev/fakes/createFakeBilling';
import {
  flushPendingWork,
  pressControl,
  renderApp,
  type RenderOptions,
} from '../../../../test/renderApp';
import { createI18n } from '../../../i18n/createI18n';
import { SETTINGS_KEY } from '../../../store/settingsStore';

async function openSettings(options?: RenderOptions) {
  const app = await renderApp(options);
  await pressControl('Settings');
  return { ...app, getStoredSettings: () => JSON.parse(app.fakes.storedValues.get(SETTINGS_KEY)) };
}

async function searchCurrencies(text: string) {
  await pressControl(/^Currency,/);
  fireEvent.changeText(await screen.findByLabelText('Search currencies'), text);
}

describe('preferences', () => {
  it('lists 20 languages', async () => {
    await openSettings();

    await pressControl('Language, English');

    expect(within(await screen.findByLabelText('Language')).getAllByRole('radio')).toHaveLength(20);
  });

  it('switches the language without a restart', async () => {
    await openSettings();

    await pressControl('Language, English');
    await pressControl('Türkçe', 'radio');

    const name = `${createI18n('tr').t('settings.language')}, Türkçe`;
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });

  it('keeps the units after a restart', async () => {
    const { relaunch } = await openSettings();

    await pressControl('Imperial', 'radio');
    await relaunch();
    await pressControl('Settings');

    expect(await screen.findByRole('radio', { name: 'Imperial' })).toBeChecked();
  });

  it('applies the appearance to system controls', async () => {
    const { services } = await openSettings();

    await pressControl('Dark', 'radio');

    expect(services.applyAppearance).toHaveBeenLastCalledWith('dark');
  });

  it.each(['turkish', 'try', '₺'])('stores the currency found by "%s"', async (searchText) => {
    const { getStoredSettings } = await openSettings();

    await searchCurrencies(searchText);
    await pressControl(/, TRY$/, 'radio');

    expect(getStoredSettings().currency).toBe('TRY');
  });

  it('shows the empty state when no currency matches', async () => {
    await openSettings();

    await searchCurrencies('qqq');

    expect(await screen.findByText('NO CURRENCY FOUND')).toBeOnTheScreen();
  });

  it('shows a failed write', async () => {
    await openSettings({ device: { isStorageFull: true } });

    await pressControl('Imperial', 'radio');

    expect(await screen.findByRole('alert')).toHaveTextContent(/This setting wasn't saved/);
  });

  it('stores the change when a failed write is retried', async () => {
    const { fakes, getStoredSettings } = await openSettings({ device: { isStorageFull: true } });
    await pressControl('Imperial', 'radio');
    await screen.findByRole('alert');
    act(() => fakes.device.setState({ isStorageFull: false }));

    await pressControl('Try again');
    await flushPendingWork();

    expect(getStoredSettings().units).toBe('imperial');
    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('subscription', () => {
  it.each([
    ['the end of the period', '2026-09-30T12:00:00.000Z', /^Current period ends 30 Sept? 2026$/],
    ['no date when the store gives none', null, 'Your subscription is active'],
    ['no date in a grace period', '2026-01-01T12:00:00.000Z', 'Your subscription is active'],
  ])('shows %s', async (_description, expiresAt, expectedText) => {
    await openSettings({
      beforeLaunch: ({ fakes }) =>
        fakes.billing.switches.setState({ entitlement: { isPro: true, expiresAt } }),
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('opens the Paywall from the free plan', async () => {
    await openSettings();

    await pressControl('Go Pro');

    expect(await screen.findByRole('button', { name: 'Purchase' })).toBeOnTheScreen();
  });

  it('confirms a restore', async () => {
    const { fakes } = await openSettings();
    fakes.billing.switches.setState({ restorableEntitlement: PRO_ENTITLEMENT });

    await pressControl('Restore purchases');

    expect(await screen.findByText('Purchases restored')).toBeOnTheScreen();
  });

  it("opens the store's subscription page", async () => {
    const { fakes } = await openSettings({ isPro: true });
    const manage = jest.spyOn(fakes.billing, 'manage');

    await pressControl('Manage subscription');
    await flushPendingWork();

    expect(manage).toHaveBeenCalledTimes(1);
  });

  it('shows an error when the subscription page cannot be opened', async () => {
    const { fakes } = await openSettings({ isPro: true });
    fakes.billing.switches.setState({ isReachable: false });

    await pressControl('Manage subscription');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The store can't be reached/);
  });
});
