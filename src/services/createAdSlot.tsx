import type { ComponentType, ReactElement } from 'react';
import { createStore, useStore } from 'zustand';

import type { AdProps, AdSlot } from './adSlot';

export interface InterstitialProps extends AdProps {
  isVisible: boolean;
  onClose: () => void;
}

/** Builds an AdSlot whose ads are components of the app. */
export function createAdSlot(
  Banner: ComponentType<AdProps>,
  Interstitial: ComponentType<InterstitialProps>,
): AdSlot {
  const interstitialStore = createStore<{ resolveClosed: (() => void) | null }>(() => ({
    resolveClosed: null,
  }));

  function closeInterstitial(): void {
    interstitialStore.getState().resolveClosed?.();
    interstitialStore.setState({ resolveClosed: null });
  }

  function InterstitialHost({ onUpgradePress }: AdProps): ReactElement {
    const isVisible = useStore(interstitialStore, (state) => state.resolveClosed !== null);
    return (
      <Interstitial
        isVisible={isVisible}
        onClose={closeInterstitial}
        onUpgradePress={() => {
          closeInterstitial();
          onUpgradePress();
        }}
      />
    );
  }

  return {
    Banner,
    InterstitialHost,
    showInterstitial: () =>
      new Promise((resolveClosed) => interstitialStore.setState({ resolveClosed })),
  };
}
