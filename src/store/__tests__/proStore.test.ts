import {
  createFakeBilling,
  FREE_ENTITLEMENT,
  PRO_ENTITLEMENT,
} from '../../../dev/fakes/createFakeBilling';
import { createMemoryStorage } from '../../../test/createMemoryStorage';
import { createProStore, ENTITLEMENT_KEY, selectBillingOutcome, selectIsPro } from '../proStore';

const NOW = '2026-01-15T12:00:00.000Z';

function setUpStore(keyValueStorage = createMemoryStorage()) {
  const billing = createFakeBilling();
  const store = createProStore({
    billing,
    keyValueStorage,
    clock: { getNow: () => new Date(NOW) },
    logger: { logError: jest.fn() },
  });
  return {
    ...store.getState(),
    billing,
    keyValueStorage,
    getOutcome: () => selectBillingOutcome(store.getState()),
    getIsPro: () => selectIsPro(store.getState()),
  };
}

/** The next getEntitlement call stays pending until the returned function is called. */
function deferNextRead(billing) {
  let resolveRead;
  jest
    .spyOn(billing, 'getEntitlement')
    .mockReturnValueOnce(new Promise((resolve) => (resolveRead = resolve)));
  return resolveRead;
}

it('caches the entitlement with the time of the check', async () => {
  const { billing, keyValueStorage, refreshEntitlement } = setUpStore();
  billing.switches.setState({ entitlement: PRO_ENTITLEMENT });

  await refreshEntitlement();

  expect(JSON.parse(await keyValueStorage.getItem(ENTITLEMENT_KEY))).toEqual({
    ...PRO_ENTITLEMENT,
    checkedAt: NOW,
  });
});

it('keeps Pro when a query fails', async () => {
  const { billing, purchasePlan, refreshEntitlement, getIsPro } = setUpStore();
  await purchasePlan('annual');
  billing.switches.setState({ isReachable: false });

  await refreshEntitlement();

  expect(getIsPro()).toBe(true);
});

it('keeps Pro in a grace period, when expiresAt has passed', async () => {
  const { billing, refreshEntitlement, getIsPro } = setUpStore();
  billing.switches.setState({
    entitlement: { isPro: true, expiresAt: '2020-01-01T00:00:00.000Z' },
  });

  await refreshEntitlement();

  expect(getIsPro()).toBe(true);
});

it.each(['purchase', 'restore'])('discards a read that started before a %s', async (action) => {
  const { billing, refreshEntitlement, purchasePlan, restorePurchases, getIsPro } = setUpStore();
  billing.switches.setState({ restorableEntitlement: PRO_ENTITLEMENT });
  const resolveRead = deferNextRead(billing);
  const staleRead = refreshEntitlement();

  await (action === 'purchase' ? purchasePlan('monthly') : restorePurchases());
  resolveRead(FREE_ENTITLEMENT);
  await staleRead;

  expect(getIsPro()).toBe(true);
});

it('discards a read that finishes after a later one', async () => {
  const { billing, refreshEntitlement, getIsPro } = setUpStore();
  const resolveRead = deferNextRead(billing);
  const staleRead = refreshEntitlement();

  await refreshEntitlement();
  resolveRead(PRO_ENTITLEMENT);
  await staleRead;

  expect(getIsPro()).toBe(false);
});

it("prefers the store's response to a cache that loads later", async () => {
  const cachedText = JSON.stringify({ ...PRO_ENTITLEMENT, checkedAt: NOW });
  const { refreshEntitlement, loadCachedEntitlement, getIsPro } = setUpStore({
    getItem: async () => cachedText,
    setItem: async () => undefined,
  });

  await refreshEntitlement();
  await loadCachedEntitlement();

  expect(getIsPro()).toBe(false);
});

it.each(['{"isPro":tr', '{"isPro":"yes"}', 'null'])('ignores the cache %s', async (cachedText) => {
  const { loadCachedEntitlement, getIsPro } = setUpStore(
    createMemoryStorage({ [ENTITLEMENT_KEY]: cachedText }),
  );

  await loadCachedEntitlement();

  expect(getIsPro()).toBe(false);
});

it('unlocks Pro when the cache cannot be written', async () => {
  const { keyValueStorage, purchasePlan, getIsPro } = setUpStore();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValue(new Error('ENOSPC'));

  await purchasePlan('annual');

  expect(getIsPro()).toBe(true);
});

it('caches a purchase on a retry once the write succeeds', async () => {
  const { keyValueStorage, purchasePlan, retryFailedCacheWrite } = setUpStore();
  jest.spyOn(keyValueStorage, 'setItem').mockRejectedValueOnce(new Error('ENOSPC'));
  await purchasePlan('annual');

  await retryFailedCacheWrite();

  expect(JSON.parse(await keyValueStorage.getItem(ENTITLEMENT_KEY)).isPro).toBe(true);
});

it('ignores a request while another is running', async () => {
  const { billing, purchasePlan, restorePurchases } = setUpStore();
  const restore = jest.spyOn(billing, 'restore');

  await Promise.all([purchasePlan('annual'), restorePurchases()]);

  expect(restore).not.toHaveBeenCalled();
});

it('stops reporting a pending purchase after a later one has failed', async () => {
  const { billing, purchasePlan, clearOutcome, getOutcome } = setUpStore();
  billing.switches.setState({ purchaseOutcome: 'pending' });
  await purchasePlan('annual');
  billing.switches.setState({ purchaseOutcome: 'failed' });

  await purchasePlan('annual');
  clearOutcome();

  expect(getOutcome()).toBeNull();
});
