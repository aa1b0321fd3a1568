import { type CodegenTypes, type TurboModule, TurboModuleRegistry } from 'react-native';

export interface StoreOffer {
  productId: string;
  /** Empty on iOS, where each plan is a product. */
  basePlanId: string;
  displayPrice: string;
  priceMicros: number;
}

export interface StorePurchase {
  productId: string;
  /** False while Google Play awaits the payment or has suspended the subscription. */
  isActive: boolean;
  /** True while a Google Play subscription is paused or on account hold. Absent on iOS. */
  isSuspended?: boolean;
  /** Present until Google Play has the acknowledgement. StoreKit transactions finish in Swift. */
  acknowledgementToken?: string;
  /** Milliseconds since the epoch. Absent on Android. */
  expiresAtMs?: number;
}

/** StoreKit 2 on iOS, Play Billing on Android. Every method rejects on a store error. */
export interface Spec extends TurboModule {
  /** Omits the product ids that the store does not list. */
  getOffers(productIds: string[]): Promise<StoreOffer[]>;
  /**
   * Shows the payment sheet for an offer that getOffers has returned.
   * Resolves to 'purchased', 'alreadyOwned', 'pending', 'cancelled' or 'unreachable'.
   */
  purchase(productId: string, basePlanId: string): Promise<string>;
  getPurchases(): Promise<StorePurchase[]>;
  acknowledgePurchase(token: string): Promise<void>;
  /** May prompt for sign-in. Resolves to false when the user cancels. */
  syncPurchases(): Promise<boolean>;
  showManageSubscriptions(): Promise<void>;
  /** Enables onPurchasesUpdated, which crashes when emitted before JavaScript loads the module. */
  startUpdateEvents(): void;
  readonly onPurchasesUpdated: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeBilling');
