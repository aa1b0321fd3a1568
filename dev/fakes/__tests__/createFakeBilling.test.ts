import { createFakeBilling, FREE_ENTITLEMENT, PRO_ENTITLEMENT } from '../createFakeBilling';

describe('createFakeBilling', () => {
  it('is Pro after a purchase', async () => {
    const billing = createFakeBilling();

    await billing.purchase('annual');

    expect((await billing.getEntitlement()).isPro).toBe(true);
  });

  describe.each(['pending', 'cancelled', 'failed', 'timedOut'] as const)(
    'when purchaseOutcome is %s',
    (purchaseOutcome) => {
      it('resolves a purchase with that outcome', async () => {
        const billing = createFakeBilling();
        billing.switches.setState({ purchaseOutcome });

        expect(await billing.purchase('monthly')).toEqual({ outcome: purchaseOutcome });
      });

      it('stays free after a purchase', async () => {
        const billing = createFakeBilling();
        billing.switches.setState({ purchaseOutcome });

        await billing.purchase('monthly');

        expect(await billing.getEntitlement()).toEqual(FREE_ENTITLEMENT);
      });
    },
  );

  it('rejects a query while unreachable', async () => {
    const billing = createFakeBilling();
    billing.switches.setState({ isReachable: false });

    await expect(billing.getEntitlement()).rejects.toThrow('unreachable');
  });

  it('keeps a restored entitlement', async () => {
    const billing = createFakeBilling();
    billing.switches.setState({ restorableEntitlement: PRO_ENTITLEMENT });

    await billing.restore();

    expect(await billing.getEntitlement()).toEqual(PRO_ENTITLEMENT);
  });

  it('notifies subscribers of entitlement changes only', () => {
    const billing = createFakeBilling();
    const listener = jest.fn();
    billing.subscribeToUpdates(listener);

    billing.switches.setState({ delayMs: 100 });
    billing.switches.setState({ entitlement: PRO_ENTITLEMENT });

    expect(listener).toHaveBeenCalledTimes(1);
  });
});
