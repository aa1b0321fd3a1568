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
  const presentation = createStore<{ resolveClosed: (() => void) | null }>(() => ({
    resolveClosed: null,
  }));

  function closeInterstitial(): void {
    presentation.getState().resolveClosed?.();
    presentation.setState({ resolveClosed: null });
  }

  function InterstitialHost({ onUpgradePress }: AdProps): ReactElement {
    const isVisible = useStore(presentation, (state) => state.resolveClosed !== null);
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
      new Promise((resolveClosed) => presentation.setState({ resolveClosed })),
  };
}
