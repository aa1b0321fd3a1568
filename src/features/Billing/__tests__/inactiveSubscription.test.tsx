import { act, screen } from '@testing-library/react-native';

import { FREE_ENTITLEMENT, SUSPENDED_ENTITLEMENT } from '../../../../dev/fakes/createFakeBilling';
import { buildNumberedSquads } from '../../../../test/proFixtures';
import { pressControl, renderApp } from '../../../../test/renderApp';

const SUSPENDED_TITLE = 'Your subscription is on hold';

async function openPaywall(entitlement) {
  const { fakes } = await renderApp({
    squads: buildNumberedSquads(3),
    beforeLaunch: ({ fakes: { billing } }) => billing.switches.setState({ entitlement }),
  });
  await pressControl('New squad');
  return fakes.billing;
}

it("offers the store's subscription page for a suspended subscription", async () => {
  const manage = jest.spyOn(await openPaywall(SUSPENDED_ENTITLEMENT), 'manage');

  await pressControl('Manage subscription');

  expect(manage).toHaveBeenCalledTimes(1);
});

it.each(['Purchase', 'Restore'])('explains a suspended subscription after %s', async (name) => {
  await openPaywall(SUSPENDED_ENTITLEMENT);

  await pressControl(new RegExp(`^${name}`));

  expect(screen.getByText(SUSPENDED_TITLE)).toBeOnTheScreen();
});

it('removes the notice when the suspended subscription expires', async () => {
  const billing = await openPaywall(SUSPENDED_ENTITLEMENT);
  await pressControl('Purchase');

  await act(async () => billing.switches.setState({ entitlement: FREE_ENTITLEMENT }));

  expect(screen.queryByText(SUSPENDED_TITLE)).toBeNull();
});

it('reports a payment that has been pending since before the launch', async () => {
  await openPaywall({ ...FREE_ENTITLEMENT, inactiveReason: 'pending' });

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});
