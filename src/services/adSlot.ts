import type { ComponentType } from 'react';

export interface AdProps {
  /** Opens the Paywall. */
  onUpgradePress: () => void;
}

export interface AdSlot {
  /** Renders nothing when no ad is available. */
  Banner: ComponentType<AdProps>;
  /** Stays mounted above the navigator and presents the interstitial. */
  InterstitialHost: ComponentType<AdProps>;
  /** Resolves when the ad has closed. Rejects when it cannot be shown. */
  showInterstitial: () => Promise<void>;
}
