import { APP_STORE_PRODUCT_IDS, PLAY_BASE_PLAN_IDS, PLAY_PRODUCT_ID } from '../../../config';
import { consoleLogger } from '../../logger';
import { nativeBilling, STORE_TIMEOUT_MS } from '../nativeBilling';
import NativeBilling from '../specs/NativeBilling';
import { PLATFORMS, setPlatform } from './setPlatform';

jest.mock('../specs/NativeBilling', () => ({
  getOffers: jest.fn(),
  purchase: jest.fn(),
  getPurchases: jest.fn(),
  acknowledgePurchase: jest.fn(),
  syncPurchases: jest.fn(),
  showManageSubscriptions: jest.fn(),
  startUpdateEvents: jest.fn(),
  onPurchasesUpdated: jest.fn(),
}));

const store = jest.mocked(NativeBilling);
const STORE_IDS = {
  ios: {
    monthly: { productId: APP_STORE_PRODUCT_IDS.monthly, basePlanId: '' },
    annual: { productId: APP_STORE_PRODUCT_IDS.annual, basePlanId: '' },
  },
  android: {
    monthly: { productId: PLAY_PRODUCT_ID, basePlanId: PLAY_BASE_PLAN_IDS.monthly },
    annual: { productId: PLAY_PRODUCT_ID, basePlanId: PLAY_BASE_PLAN_IDS.annual },
  },
};
const MONTHLY_PRICE = { displayPrice: '₺99,99', priceMicros: 99_990_000 };
const ANNUAL_PRICE = { displayPrice: '₺699,99', priceMicros: 699_990_000 };
const PRO = { isPro: true, expiresAt: null };
const FREE = { isPro: false, expiresAt: null };
const UNSETTLED_PROMISE = new Promise<never>(() => undefined);

beforeEach(() => {
  jest.restoreAllMocks();
  jest.resetAllMocks();
  jest.useFakeTimers();
  jest.spyOn(consoleLogger, 'logError').mockImplementation(() => undefined);
  store.getPurchases.mockResolvedValue([]);
});

describe.each(PLATFORMS)('nativeBilling on %s', (platform) => {
  const { monthly, annual } = STORE_IDS[platform];
  const activePurchase = { productId: annual.productId, isActive: true };

  beforeEach(() => {
    setPlatform(platform);
    store.getOffers.mockResolvedValue([
      { ...annual, ...ANNUAL_PRICE },
      { ...monthly, ...MONTHLY_PRICE },
    ]);
  });

  describe('getPlans', () => {
    it('returns the monthly and then the annual plan with store prices', async () => {
      expect(await nativeBilling.getPlans()).toEqual([
        { id: 'monthly', ...MONTHLY_PRICE },
        { id: 'annual', ...ANNUAL_PRICE },
      ]);
    });

    it('rejects when the store lists none of the products', async () => {
      store.getOffers.mockResolvedValue([]);

      await expect(nativeBilling.getPlans()).rejects.toThrow(monthly.productId);
    });

    it('rejects when the store does not respond', async () => {
      store.getOffers.mockReturnValue(UNSETTLED_PROMISE);

      const plans = nativeBilling.getPlans();
      jest.advanceTimersByTime(STORE_TIMEOUT_MS);

      await expect(plans).rejects.toThrow('getOffers did not settle');
    });
  });

  describe('getEntitlement', () => {
    it('is free without a purchase', async () => {
      expect(await nativeBilling.getEntitlement()).toEqual(FREE);
    });

    it('is Pro with an active purchase', async () => {
      store.getPurchases.mockResolvedValue([activePurchase]);

      expect(await nativeBilling.getEntitlement()).toEqual(PRO);
    });

    it('ignores a purchase of another product', async () => {
      store.getPurchases.mockResolvedValue([{ productId: 'other', isActive: true }]);

      expect(await nativeBilling.getEntitlement()).toEqual(FREE);
    });

    it('rejects rather than reporting free when the query fails', async () => {
      store.getPurchases.mockRejectedValue(new Error('Store unavailable'));

      await expect(nativeBilling.getEntitlement()).rejects.toThrow('Store unavailable');
    });

    it('rejects when the store does not respond', async () => {
      store.getPurchases.mockReturnValue(UNSETTLED_PROMISE);

      const entitlement = nativeBilling.getEntitlement();
      jest.advanceTimersByTime(STORE_TIMEOUT_MS);

      await expect(entitlement).rejects.toThrow('getPurchases did not settle');
    });
  });

  describe('purchase', () => {
    it("buys the plan's store product", async () => {
      await nativeBilling.purchase('annual');

      expect(store.purchase).toHaveBeenCalledWith(annual.productId, annual.basePlanId);
    });

    it('grants Pro after a payment even when the following query fails', async () => {
      store.purchase.mockResolvedValue('purchased');
      store.getPurchases.mockRejectedValue(new Error('Store unavailable'));

      expect(await nativeBilling.purchase('annual')).toEqual({
        outcome: 'purchased',
        entitlement: PRO,
      });
    });

    it.each(['pending', 'cancelled', 'unreachable'])('reports the outcome %s', async (outcome) => {
      store.purchase.mockResolvedValue(outcome);

      expect(await nativeBilling.purchase('annual')).toEqual({ outcome });
    });

    it('fails when the store refuses', async () => {
      store.purchase.mockRejectedValue(new Error('Payment declined'));

      expect(await nativeBilling.purchase('annual')).toEqual({ outcome: 'failed' });
    });

    it('reports an unreachable store when the offers query fails', async () => {
      store.getOffers.mockRejectedValue(new Error('No connection'));

      expect(await nativeBilling.purchase('annual')).toEqual({ outcome: 'unreachable' });
    });

    it('times out without a payment sheet when the offers do not load', async () => {
      store.getOffers.mockReturnValue(UNSETTLED_PROMISE);

      const result = nativeBilling.purchase('annual');
      jest.advanceTimersByTime(STORE_TIMEOUT_MS);

      expect(await result).toEqual({ outcome: 'timedOut' });
      expect(store.purchase).not.toHaveBeenCalled();
    });

    it('applies no timeout to the payment sheet', async () => {
      const sheetDurationMs = 100 * STORE_TIMEOUT_MS;
      store.purchase.mockImplementation(
        () => new Promise((resolve) => setTimeout(resolve, sheetDurationMs, 'purchased')),
      );

      const result = nativeBilling.purchase('annual');
      await jest.advanceTimersByTimeAsync(sheetDurationMs);

      expect((await result).outcome).toBe('purchased');
    });
  });

  it('restores the entitlement after synchronizing', async () => {
    store.syncPurchases.mockResolvedValue(true);
    store.getPurchases.mockResolvedValue([activePurchase]);

    expect(await nativeBilling.restore()).toEqual(PRO);
  });

  it("opens the store's subscription page", async () => {
    await nativeBilling.manage();

    expect(store.showManageSubscriptions).toHaveBeenCalledTimes(1);
  });

  it('enables update events for a subscriber', () => {
    const listener = jest.fn();

    nativeBilling.subscribeToUpdates(listener);

    expect(store.onPurchasesUpdated).toHaveBeenCalledWith(listener);
    expect(store.startUpdateEvents).toHaveBeenCalled();
  });

  it('removes the listener on unsubscribe', () => {
    const remove = jest.fn();
    store.onPurchasesUpdated.mockReturnValue({ remove } as never);

    nativeBilling.subscribeToUpdates(jest.fn())();

    expect(remove).toHaveBeenCalled();
  });
});

describe('StoreKit results', () => {
  beforeEach(() => setPlatform('ios'));

  it('stays Pro in a grace period, when the expiry time has passed', async () => {
    const expiresAt = '2020-01-01T00:00:00.000Z';
    store.getPurchases.mockResolvedValue([
      { ...STORE_IDS.ios.monthly, isActive: true, expiresAtMs: Date.parse(expiresAt) },
    ]);

    expect(await nativeBilling.getEntitlement()).toEqual({ isPro: true, expiresAt });
  });

  it('restores to null when the user cancels the sign-in', async () => {
    store.syncPurchases.mockResolvedValue(false);

    expect(await nativeBilling.restore()).toBeNull();
  });
});

describe('Play Billing results', () => {
  const newPurchase = { productId: PLAY_PRODUCT_ID, isActive: true, acknowledgementToken: 'token' };

  beforeEach(() => {
    setPlatform('android');
    store.getOffers.mockResolvedValue([{ ...STORE_IDS.android.annual, ...ANNUAL_PRICE }]);
    store.getPurchases.mockResolvedValue([newPurchase]);
  });

  it('acknowledges a completed purchase', async () => {
    store.purchase.mockResolvedValue('purchased');

    await nativeBilling.purchase('annual');

    expect(store.acknowledgePurchase).toHaveBeenCalledWith('token');
  });

  it('grants Pro although the acknowledgement fails', async () => {
    store.acknowledgePurchase.mockRejectedValue(new Error('Network error'));

    expect(await nativeBilling.getEntitlement()).toEqual(PRO);
  });

  it('neither grants nor acknowledges a pending purchase', async () => {
    store.getPurchases.mockResolvedValue([{ ...newPurchase, isActive: false }]);

    expect(await nativeBilling.getEntitlement()).toEqual({ ...FREE, inactiveReason: 'pending' });
    expect(store.acknowledgePurchase).not.toHaveBeenCalled();
  });

  it.each([
    { isSuspended: false, outcome: 'pending' },
    { isSuspended: true, outcome: 'suspended' },
  ])('reports an owned subscription that is $outcome', async ({ isSuspended, outcome }) => {
    store.purchase.mockResolvedValue('alreadyOwned');
    store.getPurchases.mockResolvedValue([{ ...newPurchase, isActive: false, isSuspended }]);

    expect(await nativeBilling.purchase('annual')).toEqual({ outcome });
  });

  it('logs the error of a failed purchase', async () => {
    const error = new Error('Play Billing responseCode 6');
    store.purchase.mockRejectedValue(error);

    await nativeBilling.purchase('annual');

    expect(consoleLogger.logError).toHaveBeenCalledWith('purchase', error);
  });

  it('treats an owned, active subscription as purchased', async () => {
    store.purchase.mockResolvedValue('alreadyOwned');

    expect((await nativeBilling.purchase('annual')).outcome).toBe('purchased');
  });

  it('fails for an owned subscription that the store does not list', async () => {
    store.purchase.mockResolvedValue('alreadyOwned');
    store.getPurchases.mockResolvedValue([]);

    expect(await nativeBilling.purchase('annual')).toEqual({ outcome: 'failed' });
  });
});
