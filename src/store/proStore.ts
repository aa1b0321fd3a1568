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

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'cancelled' | 'unreachable';

export interface ProState {
  /** The store's latest answer. Null until it has answered once. */
  entitlement: CachedEntitlement | null;
  loadCachedEntitlement: () => Promise<void>;
  /** Keeps the cached entitlement when the store is unreachable. */
  refreshEntitlement: () => Promise<void>;
  purchasePlan: (planId: PlanId) => Promise<PurchaseResult['outcome']>;
  restorePurchases: () => Promise<RestoreOutcome>;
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

  return createStore<ProState>((set) => {
    /** Discards an answer whose read started before the answer that is already applied. */
    function applyEntitlement(entitlement: Entitlement, sequenceNumber: number): void {
      if (sequenceNumber < appliedSequenceNumber) {
        return;
      }
      appliedSequenceNumber = sequenceNumber;
      const cachedEntitlement = { ...entitlement, checkedAt: clock.getNow().toISOString() };
      set({ entitlement: cachedEntitlement });
      // The store remains the source of truth, and its next answer writes the cache again.
      writeStoredValue(keyValueStorage, ENTITLEMENT_KEY, cachedEntitlement).catch(
        (error: unknown) => logger.logError('cacheEntitlement', error),
      );
    }

    return {
      entitlement: null,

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

      async purchasePlan(planId) {
        const result = await billing.purchase(planId);
        if (result.outcome === 'purchased') {
          applyEntitlement(result.entitlement, ++lastSequenceNumber);
        }
        return result.outcome;
      },

      async restorePurchases() {
        try {
          const entitlement = await billing.restore();
          if (!entitlement) {
            return 'cancelled';
          }
          applyEntitlement(entitlement, ++lastSequenceNumber);
          return entitlement.isPro ? 'restored' : 'nothingToRestore';
        } catch (error) {
          logger.logError('restorePurchases', error);
          return 'unreachable';
        }
      },
    };
  });
}
