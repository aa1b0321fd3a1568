export type PlanId = 'monthly' | 'annual';

export interface Plan {
  id: PlanId;
  /** The price as the store formats it. */
  displayPrice: string;
  /** Millionths of the currency unit. */
  priceMicros: number;
}

export interface Entitlement {
  isPro: boolean;
  /** ISO 8601 instant, for display only. Always null on Android. */
  expiresAt: string | null;
  /** Set when Google Play holds a subscription that does not grant Pro at present. */
  inactiveReason?: 'pending' | 'suspended';
}

export interface CachedEntitlement extends Entitlement {
  /** ISO 8601 instant. */
  checkedAt: string;
}

export type PurchaseResult =
  | { outcome: 'purchased'; entitlement: Entitlement }
  | { outcome: 'pending' | 'suspended' | 'cancelled' | 'failed' | 'timedOut' | 'unreachable' };
