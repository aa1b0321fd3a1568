import { Platform } from 'react-native';

import { APP_STORE_PRODUCT_IDS, PLAY_BASE_PLAN_IDS, PLAY_PRODUCT_ID } from '../../config';
import type { Entitlement, Plan, PlanId, PurchaseResult } from '../../types/billing';
import type { Billing } from '../billing';
import { consoleLogger } from '../logger';
import { rejectAfterTimeout, TimeoutError } from './rejectAfterTimeout';
import NativeBilling from './specs/NativeBilling';

/** Applies to queries only. The store's payment, sign-in and management sheets have no timeout. */
export const STORE_TIMEOUT_MS = 20_000;

const PLAN_IDS: readonly PlanId[] = ['monthly', 'annual'];

function getStoreIds(planId: PlanId): { productId: string; basePlanId: string } {
  return Platform.OS === 'ios'
    ? { productId: APP_STORE_PRODUCT_IDS[planId], basePlanId: '' }
    : { productId: PLAY_PRODUCT_ID, basePlanId: PLAY_BASE_PLAN_IDS[planId] };
}

function getProductIds(): string[] {
  return [...new Set(PLAN_IDS.map((planId) => getStoreIds(planId).productId))];
}

async function getPlans(): Promise<Plan[]> {
  const productIds = getProductIds();
  const offers = await rejectAfterTimeout(
    NativeBilling.getOffers(productIds),
    STORE_TIMEOUT_MS,
    'getOffers',
  );
  const plans = PLAN_IDS.flatMap((id) => {
    const { productId, basePlanId } = getStoreIds(id);
    return offers
      .filter((offer) => offer.productId === productId && offer.basePlanId === basePlanId)
      .map(({ displayPrice, priceMicros }) => ({ id, displayPrice, priceMicros }));
  });
  if (plans.length === 0) {
    throw new Error(`The store has no offer for productIds ${productIds.join(', ')}`);
  }
  return plans;
}

async function getEntitlement(): Promise<Entitlement> {
  const productIds = getProductIds();
  const purchases = await rejectAfterTimeout(
    NativeBilling.getPurchases(),
    STORE_TIMEOUT_MS,
    'getPurchases',
  );
  const proPurchases = purchases.filter(({ productId }) => productIds.includes(productId));
  const activePurchases = proPurchases.filter(({ isActive }) => isActive);
  if (activePurchases.length === 0 && proPurchases.length > 0) {
    const isSuspended = proPurchases.some((purchase) => purchase.isSuspended);
    return { isPro: false, expiresAt: null, inactiveReason: isSuspended ? 'suspended' : 'pending' };
  }
  // Google Play refunds a purchase that stays unacknowledged for three days. A failed
  // acknowledgement does not withhold Pro, and the next read repeats it.
  Promise.all(
    activePurchases
      .flatMap(({ acknowledgementToken }) => acknowledgementToken ?? [])
      .map((token) => NativeBilling.acknowledgePurchase(token)),
  ).catch((error: unknown) => consoleLogger.logError('acknowledgePurchase', error));
  const expiryTimesMs = activePurchases.flatMap(({ expiresAtMs }) => expiresAtMs ?? []);
  return {
    // A subscription in its grace period is active although its expiry time has passed.
    isPro: activePurchases.length > 0,
    expiresAt: expiryTimesMs.length > 0 ? new Date(Math.max(...expiryTimesMs)).toISOString() : null,
  };
}

async function runPurchaseFlow(planId: PlanId): Promise<PurchaseResult> {
  try {
    // Google Play rejects stale product details, so the offers are queried again.
    await getPlans();
  } catch (error) {
    consoleLogger.logError('getPlans', error);
    return { outcome: error instanceof TimeoutError ? 'timedOut' : 'unreachable' };
  }
  const { productId, basePlanId } = getStoreIds(planId);
  const outcome = await NativeBilling.purchase(productId, basePlanId);
  switch (outcome) {
    case 'purchased': {
      // The store has confirmed the payment, so a failed or stale query cannot withhold Pro.
      const entitlement = await getEntitlement().catch((error: unknown) => {
        consoleLogger.logError('getEntitlement', error);
        return null;
      });
      return { outcome, entitlement: { isPro: true, expiresAt: entitlement?.expiresAt ?? null } };
    }
    case 'alreadyOwned': {
      const entitlement = await getEntitlement();
      return entitlement.isPro
        ? { outcome: 'purchased', entitlement }
        : { outcome: entitlement.inactiveReason ?? 'failed' };
    }
    case 'pending':
    case 'cancelled':
    case 'unreachable':
      return { outcome };
    default:
      return { outcome: 'failed' };
  }
}

export const nativeBilling: Billing = {
  getPlans,
  getEntitlement,
  purchase: (planId) =>
    runPurchaseFlow(planId).catch((error: unknown) => {
      consoleLogger.logError('purchase', error);
      return { outcome: error instanceof TimeoutError ? 'timedOut' : 'failed' };
    }),
  restore: async () => ((await NativeBilling.syncPurchases()) ? getEntitlement() : null),
  manage: () => NativeBilling.showManageSubscriptions(),
  subscribeToUpdates(listener) {
    const subscription = NativeBilling.onPurchasesUpdated(listener);
    NativeBilling.startUpdateEvents();
    return () => subscription.remove();
  },
};
