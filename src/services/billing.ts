import type { Entitlement, Plan, PlanId, PurchaseResult } from '../types/billing';

/** Every method except purchase rejects when the store is unreachable. */
export interface Billing {
  getPlans: () => Promise<Plan[]>;
  purchase: (planId: PlanId) => Promise<PurchaseResult>;
  /** Resolves to null when the user cancels the store's sign-in. */
  restore: () => Promise<Entitlement | null>;
  getEntitlement: () => Promise<Entitlement>;
  /** Opens the store's subscription page. */
  manage: () => Promise<void>;
  /** Calls listener when the entitlement may have changed. Returns the unsubscribe function. */
  subscribeToUpdates: (listener: () => void) => () => void;
}
