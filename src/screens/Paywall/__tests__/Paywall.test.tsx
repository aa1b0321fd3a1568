import { act, fireEvent, screen } from '@testing-library/react-native';

import { PRO_ENTITLEMENT, type FakeBillingSwitches } from '../../../../dev/fakes/createFakeBilling';
import { buildNumberedSquads } from '../../../../test/proFixtures';
import { flushPendingWork, pressControl, renderApp } from '../../../../test/renderApp';

/** Opens the Paywall at the squad limit, so that unlocking Pro continues to the New squad sheet. */
async function openPaywall(switches: Partial<FakeBillingSwitches> = {}) {
  const { fakes } = await renderApp({ squads: buildNumberedSquads(3) });
  fakes.billing.switches.setState(switches);
  await pressControl('New squad');
  return fakes.billing;
}

async function reopenPaywall() {
  await pressControl('Close');
  await pressControl('New squad');
}

function findButton(name: string, state = {}) {
  return screen.findByRole('button', { name, ...state });
}

function approvePurchase(billing) {
  return act(async () => billing.switches.setState({ entitlement: PRO_ENTITLEMENT }));
}

/** Keeps the store's payment sheet open until resolvePurchase is called. */
function deferPurchase(billing) {
  let resolveResult;
  const purchase = jest
    .spyOn(billing, 'purchase')
    .mockReturnValue(new Promise((resolve) => (resolveResult = resolve)));
  return { purchase, resolvePurchase: (result) => act(async () => resolveResult(result)) };
}

describe('plans', () => {
  it('preselects the annual plan', async () => {
    await openPaywall();

    expect(await screen.findByRole('radio', { name: /^Annual,/ })).toBeChecked();
  });

  it('computes the annual saving from the store prices', async () => {
    await openPaywall({
      plans: [
        { id: 'monthly', displayPrice: '₺100,00', priceMicros: 100_000_000 },
        { id: 'annual', displayPrice: '₺900,00', priceMicros: 900_000_000 },
      ],
    });

    const name = 'Annual, ₺900,00, Per year, Save 25%';
    expect(await screen.findByRole('radio', { name })).toBeOnTheScreen();
  });

  it('states the renewal terms of the selected plan', async () => {
    await openPaywall();

    await pressControl(/^Monthly/, 'radio');

    expect(screen.getByText(/^Auto-renews at €2.99 a month/)).toBeOnTheScreen();
  });

  it('selects the monthly plan when the store offers no other', async () => {
    await openPaywall({ plans: [{ id: 'monthly', displayPrice: '€3', priceMicros: 3_000_000 }] });

    expect(await screen.findByRole('radio', { name: 'Monthly, €3, Per month' })).toBeChecked();
  });

  it('shows a loading state until getPlans resolves', async () => {
    const { fakes } = await renderApp({ squads: buildNumberedSquads(3) });
    jest.spyOn(fakes.billing, 'getPlans').mockReturnValue(new Promise(() => undefined));

    await pressControl('New squad');

    expect(await screen.findByLabelText('Getting prices from the store')).toBeOnTheScreen();
  });

  it('loads on a retry after the store was unreachable', async () => {
    const billing = await openPaywall({ isReachable: false });
    await screen.findByText("The store can't be reached");
    billing.switches.setState({ isReachable: true });

    await pressControl('Try again');

    expect(await findButton('Purchase')).toBeOnTheScreen();
  });
});

describe('purchase', () => {
  it('buys the selected plan', async () => {
    const purchase = jest.spyOn(await openPaywall(), 'purchase');

    await pressControl(/^Monthly/, 'radio');
    await pressControl('Purchase');
    await findButton('Create squad');

    expect(purchase).toHaveBeenCalledWith('monthly');
  });

  it.each([
    ['failed', "The purchase didn't go through"],
    ['timedOut', "The store didn't answer"],
    ['unreachable', "The store can't be reached"],
    ['pending', 'Waiting for approval'],
  ] as const)('stays open and explains the outcome %s', async (purchaseOutcome, expectedTitle) => {
    await openPaywall({ purchaseOutcome });

    await pressControl('Purchase');

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    expect(await findButton('Purchase')).toBeEnabled();
  });

  it('shows no error after a cancellation', async () => {
    await openPaywall({ purchaseOutcome: 'cancelled' });

    await pressControl('Purchase');
    await flushPendingWork();

    expect(await findButton('Purchase')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('opens one payment sheet for a double tap', async () => {
    const { purchase, resolvePurchase } = deferPurchase(await openPaywall());
    const button = await findButton('Purchase');

    fireEvent.press(button);
    fireEvent.press(button);
    await findButton('Waiting for the store', { busy: true });
    await resolvePurchase({ outcome: 'cancelled' });

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('closes and continues when a pending purchase is approved', async () => {
    const billing = await openPaywall({ purchaseOutcome: 'pending' });
    await pressControl('Purchase');
    await screen.findByText('Waiting for approval');

    await approvePurchase(billing);

    expect(await findButton('Create squad')).toBeOnTheScreen();
  });

  it('closes on the return from Terms when approval arrived meanwhile', async () => {
    const billing = await openPaywall();
    await pressControl('Terms');

    await approvePurchase(billing);
    await pressControl('Back');

    expect(await findButton('Create squad')).toBeOnTheScreen();
  });

  it('unlocks Pro without navigating when it completes after the Paywall has closed', async () => {
    const { resolvePurchase } = deferPurchase(await openPaywall());
    await pressControl('Purchase');
    await pressControl('Close');
    await pressControl('Settings');

    await resolvePurchase({ outcome: 'purchased', entitlement: PRO_ENTITLEMENT });

    expect(await screen.findByText('Your subscription is active')).toBeOnTheScreen();
  });
});

describe('closing and reopening', () => {
  it('shows the busy state of a purchase that is in progress', async () => {
    deferPurchase(await openPaywall());
    await pressControl('Purchase');

    await reopenPaywall();

    expect(await findButton('Waiting for the store', { busy: true })).toBeDisabled();
    expect(await findButton('Restore')).toBeDisabled();
  });

  it('shows the failure of a purchase that started in the previous visit', async () => {
    const { resolvePurchase } = deferPurchase(await openPaywall());
    await pressControl('Purchase');
    await reopenPaywall();

    await resolvePurchase({ outcome: 'failed' });

    expect(screen.getByText("The purchase didn't go through")).toBeOnTheScreen();
  });

  it('shows a failure on the screen that is open when it arrives', async () => {
    const { resolvePurchase } = deferPurchase(await openPaywall());
    await pressControl('Purchase');
    await pressControl('Close');

    await resolvePurchase({ outcome: 'failed' });

    expect(screen.getByText("The purchase didn't go through")).toBeOnTheScreen();
  });

  it('clears a failure that has been shown', async () => {
    await openPaywall({ purchaseOutcome: 'failed' });
    await pressControl('Purchase');
    await screen.findByRole('alert');

    await reopenPaywall();

    await findButton('Purchase');
    expect(screen.queryByRole('alert')).toBeNull();
  });

  it('keeps the notice of a pending purchase', async () => {
    await openPaywall({ purchaseOutcome: 'pending' });
    await pressControl('Purchase');

    await reopenPaywall();

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });
});

describe('restore', () => {
  it('closes and continues when it finds a subscription', async () => {
    await openPaywall({ restorableEntitlement: PRO_ENTITLEMENT });

    await pressControl('Restore');

    expect(await findButton('Create squad')).toBeOnTheScreen();
  });

  it('shows a notice when there is nothing to restore', async () => {
    await openPaywall();

    await pressControl('Restore');

    expect(await screen.findByText('Nothing to restore')).toBeOnTheScreen();
  });

  it('shows an error when the store is unreachable', async () => {
    const billing = await openPaywall();
    await findButton('Purchase');
    billing.switches.setState({ isReachable: false });

    await pressControl('Restore');

    expect(await screen.findByRole('alert')).toHaveTextContent(/The store can't be reached/);
  });

  it('shows no message after a cancelled sign-in', async () => {
    await openPaywall({ restorableEntitlement: null });

    await pressControl('Restore');
    await flushPendingWork();

    expect(await findButton('Purchase')).toBeEnabled();
    expect(screen.queryByRole('alert')).toBeNull();
    expect(screen.queryByText('Nothing to restore')).toBeNull();
  });
});

it.each([
  ['Terms', 'TERMS OF USE'],
  ['Privacy', 'PRIVACY POLICY'],
])('links to %s', async (linkLabel, expectedHeading) => {
  await openPaywall();

  await pressControl(linkLabel);

  expect(await screen.findByRole('heading', { name: expectedHeading })).toBeOnTheScreen();
});
