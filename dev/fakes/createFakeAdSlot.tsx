import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore, type StoreApi } from 'zustand';

import { BottomSheet, Text, useTheme } from '../../src/design-system';
import { createAdSlot, type InterstitialProps } from '../../src/services/createAdSlot';
import type { AdSlot } from '../../src/services/adSlot';
import type { DeviceSwitches } from './deviceSwitches';

export function createFakeAdSlot(switches: StoreApi<DeviceSwitches>): AdSlot {
  function FakeBanner(): ReactElement | null {
    const isAdFailing = useStore(switches, (state) => state.isAdFailing);
    return isAdFailing ? null : <Placeholder height={50} />;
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

function FakeInterstitial({ isVisible, onClose }: InterstitialProps): ReactElement {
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
