import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import type { AppServices } from '../services/appServices';
import type { CachedEntitlement, Entitlement, PlanId, PurchaseResult } from '../types/billing';
import { readStoredValue, writeStoredValue } from './storedValue';

export const ENTITLEMENT_KEY = 'entitlement';

const timestampSchema = v.pipe(v.string(), v.isoTimestamp());
const entitlementSchema = v.object({
  isPro: v.boolean(),
  expiresAt: v.nullable(timestampSchema),
  checkedAt: timestampSchema,
});

export type BillingOutcome = PurchaseResult['outcome'] | 'restored' | 'nothingToRestore';

export interface ProState {
  /** The store's latest response. Null until the first one. */
  entitlement: CachedEntitlement | null;
  /** True during a purchase, restore or manage request. Further requests do nothing meanwhile. */
  isBusy: boolean;
  /** The result of the latest request. Cleared by the next request and by a change of the entitlement's state. */
  outcome: BillingOutcome | null;
  /** True from a pending purchase until the entitlement's state changes or another purchase fails. */
  isPurchasePending: boolean;
  loadCachedEntitlement: () => Promise<void>;
  /** Keeps the cached entitlement when the store is unreachable. */
  refreshEntitlement: () => Promise<void>;
  /** Does nothing unless the latest write of the cache failed. Never rejects. */
  retryFailedCacheWrite: () => Promise<void>;
  purchasePlan: (planId: PlanId) => Promise<void>;
  restorePurchases: () => Promise<void>;
  manageSubscription: () => Promise<void>;
  clearOutcome: () => void;
}

/** A pending or suspended subscription is reported whenever there is no newer outcome. */
export function selectBillingOutcome({
  outcome,
  entitlement,
  isPurchasePending,
}: ProState): BillingOutcome | null {
  return outcome ?? entitlement?.inactiveReason ?? (isPurchasePending ? 'pending' : null);
}

export function selectIsPro(state: ProState): boolean {
  return state.entitlement?.isPro ?? false;
}

export function createProStore({
  billing,
  keyValueStorage,
  clock,
  logger,
}: Pick<AppServices, 'billing' | 'keyValueStorage' | 'clock' | 'logger'>): StoreApi<ProState> {
  let lastSequenceNumber = 0;
  let appliedSequenceNumber = 0;
  let hasFailedCacheWrite = false;

  return createStore<ProState>((set, get) => {
    async function writeCache(): Promise<void> {
      hasFailedCacheWrite = false;
      try {
        await writeStoredValue(keyValueStorage, ENTITLEMENT_KEY, get().entitlement);
      } catch (error) {
        logger.logError('cacheEntitlement', error);
        hasFailedCacheWrite = true;
      }
    }

    /** Discards a response whose request started before that of the applied response. */
    function applyEntitlement(entitlement: Entitlement, sequenceNumber: number): void {
      if (sequenceNumber < appliedSequenceNumber) {
        return;
      }
      appliedSequenceNumber = sequenceNumber;
      if (
        entitlement.isPro !== selectIsPro(get()) ||
        entitlement.inactiveReason !== get().entitlement?.inactiveReason
      ) {
        set({ outcome: null, isPurchasePending: false });
      }
      set({ entitlement: { ...entitlement, checkedAt: clock.getNow().toISOString() } });
      void writeCache();
    }

    /** A rejection of request becomes the outcome 'unreachable', and is logged under operation. */
    async function runRequest(
      operation: string,
      request: () => Promise<BillingOutcome | null>,
    ): Promise<void> {
      if (get().isBusy) {
        return;
      }
      set({ isBusy: true, outcome: null });
      try {
        set({ outcome: await request(), isBusy: false });
      } catch (error) {
        logger.logError(operation, error);
        set({ outcome: 'unreachable', isBusy: false });
      }
    }

    return {
      entitlement: null,
      isBusy: false,
      outcome: null,
      isPurchasePending: false,

      async loadCachedEntitlement() {
        const cachedEntitlement = await readStoredValue(
          keyValueStorage,
          ENTITLEMENT_KEY,
          entitlementSchema,
        );
        set((state) => ({ entitlement: state.entitlement ?? cachedEntitlement }));
      },

      async refreshEntitlement() {
        const sequenceNumber = ++lastSequenceNumber;
        try {
          applyEntitlement(await billing.getEntitlement(), sequenceNumber);
        } catch (error) {
          logger.logError('refreshEntitlement', error);
        }
      },

      async retryFailedCacheWrite() {
        if (hasFailedCacheWrite) {
          await writeCache();
        }
      },

      purchasePlan: (planId) =>
        runRequest('purchasePlan', async () => {
          const result = await billing.purchase(planId);
          if (result.outcome === 'purchased') {
            applyEntitlement(result.entitlement, ++lastSequenceNumber);
          } else if (result.outcome === 'pending' || result.outcome === 'failed') {
            set({ isPurchasePending: result.outcome === 'pending' });
          }
          return result.outcome;
        }),

      restorePurchases: () =>
        runRequest('restorePurchases', async () => {
          const entitlement = await billing.restore();
          if (!entitlement) {
            return null;
          }
          applyEntitlement(entitlement, ++lastSequenceNumber);
          return entitlement.isPro
            ? 'restored'
            : (entitlement.inactiveReason ?? 'nothingToRestore');
        }),

      manageSubscription: () =>
        runRequest('manageSubscription', async () => {
          await billing.manage();
          return null;
        }),

      clearOutcome: () => set({ outcome: null }),
    };
  });
}
