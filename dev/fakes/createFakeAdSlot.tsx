import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { PromotionBanner, PromotionInterstitial } from '../../src/components/ProPromotion';
import { BottomSheet, Text, useTheme } from '../../src/design-system';
import { createAdSlot, type InterstitialProps } from '../../src/services/createAdSlot';
import type { AdProps, AdSlot } from '../../src/services/adSlot';
import type { DeviceSwitches } from './deviceSwitches';

export function createFakeAdSlot(switches: StoreApi<DeviceSwitches>): AdSlot {
  function FakeBanner(props: AdProps): ReactElement | null {
    const { isAdFailing, isHouseAd } = useStore(switches);
    if (isAdFailing) {
      return null;
    }
    return isHouseAd ? <PromotionBanner {...props} /> : <Placeholder height={50} />;
  }

  function FakeInterstitial(props: InterstitialProps): ReactElement {
    const isHouseAd = useStore(switches, (state) => state.isHouseAd);
    return isHouseAd ? <PromotionInterstitial {...props} /> : <PlaceholderSheet {...props} />;
  }

  const adSlot = createAdSlot(FakeBanner, FakeInterstitial);
  return {
    ...adSlot,
    showInterstitial: () =>
      switches.getState().isAdFailing
        ? Promise.reject(new Error('The interstitial failed to load'))
        : adSlot.showInterstitial(),
  };
}

function PlaceholderSheet({ isVisible, onClose }: InterstitialProps): ReactElement {
  return (
    <BottomSheet isVisible={isVisible} title="Interstitial" onClose={onClose}>
      <Placeholder height={320} />
    </BottomSheet>
  );
}

function Placeholder({ height }: { height: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.placeholder, { height, backgroundColor: colors.panelMuted }]}>
      <Text variant="caption" color="textSubtle">
        Advertisement
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
