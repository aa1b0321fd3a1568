import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Billing } from '../../src/services/billing';
import type { Entitlement, Plan, PlanId, PurchaseResult } from '../../src/types/billing';

export interface FakeBillingSwitches {
  plans: Plan[];
  /** Setting it notifies subscribers, like an expiry or an approved pending purchase. */
  entitlement: Entitlement;
  isReachable: boolean;
  purchaseOutcome: PurchaseResult['outcome'];
  /** The result of restore() for a free user. Null simulates a cancelled sign-in. */
  restorableEntitlement: Entitlement | null;
  delayMs: number;
}

type FakeBilling = Billing & { switches: StoreApi<FakeBillingSwitches> };

export const FREE_ENTITLEMENT: Entitlement = { isPro: false, expiresAt: null };
export const PRO_ENTITLEMENT: Entitlement = { isPro: true, expiresAt: null };
export const SUSPENDED_ENTITLEMENT: Entitlement = {
  ...FREE_ENTITLEMENT,
  inactiveReason: 'suspended',
};

const DAY_MS = 24 * 60 * 60 * 1000;
const PLAN_DURATIONS_MS: Record<PlanId, number> = { monthly: 30 * DAY_MS, annual: 365 * DAY_MS };

export function createFakeBilling(): FakeBilling {
  const switches = createStore<FakeBillingSwitches>(() => ({
    plans: [
      { id: 'monthly', displayPrice: '€2.99', priceMicros: 2_990_000 },
      { id: 'annual', displayPrice: '€19.99', priceMicros: 19_990_000 },
    ],
    entitlement: FREE_ENTITLEMENT,
    isReachable: true,
    purchaseOutcome: 'purchased',
    restorableEntitlement: FREE_ENTITLEMENT,
    delayMs: 0,
  }));

  async function waitForDelay(): Promise<void> {
    const { delayMs } = switches.getState();
    if (delayMs > 0) {
      await new Promise<void>((resolve) => setTimeout(resolve, delayMs));
    }
  }

  async function queryStore(): Promise<FakeBillingSwitches> {
    await waitForDelay();
    const state = switches.getState();
    if (!state.isReachable) {
      throw new Error('The fake store is unreachable: isReachable is false');
    }
    return state;
  }

  return {
    switches,
    getPlans: async () => (await queryStore()).plans,
    getEntitlement: async () => (await queryStore()).entitlement,
    async purchase(planId) {
      await waitForDelay();
      const {
        isReachable,
        purchaseOutcome,
        entitlement: { inactiveReason },
      } = switches.getState();
      const outcome = isReachable ? (inactiveReason ?? purchaseOutcome) : 'unreachable';
      if (outcome !== 'purchased') {
        return { outcome };
      }
      const expiresAt = new Date(Date.now() + PLAN_DURATIONS_MS[planId]).toISOString();
      const entitlement = { isPro: true, expiresAt };
      switches.setState({ entitlement });
      return { outcome, entitlement };
    },
    async restore() {
      const { entitlement, restorableEntitlement } = await queryStore();
      if (restorableEntitlement === null) {
        return null;
      }
      if (entitlement.isPro || entitlement.inactiveReason) {
        return entitlement;
      }
      switches.setState({ entitlement: restorableEntitlement });
      return restorableEntitlement;
    },
    async manage() {
      await queryStore();
    },
    subscribeToUpdates: (listener) =>
      switches.subscribe((state, previousState) => {
        if (state.entitlement !== previousState.entitlement) {
          listener();
        }
      }),
  };
}
