import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, Card, ModalLayer, SPACING, TextButton } from '../../design-system';
import { HeroCloseButton } from './HeroCloseButton';
import { ProBenefits } from './ProBenefits';
import { ProHero } from './ProHero';

interface PromotionInterstitialProps {
  isVisible: boolean;
  onClose: () => void;
  onUpgradePress: () => void;
}

export function PromotionInterstitial({
  isVisible,
  onClose,
  onUpgradePress,
}: PromotionInterstitialProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const entryStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * SPACING.xl }],
  }));

  return (
    <ModalLayer isVisible={isVisible} onClose={onClose} progress={progress}>
      <View style={[styles.frame, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <Animated.View accessibilityViewIsModal style={[styles.shrinkable, entryStyle]}>
          <Card fill="background" style={styles.shrinkable}>
            <HeroCloseButton onPress={onClose} />
            <ScrollView bounces={false}>
              <ProHero message={t('pro.reason.upgrade')} />
              <View style={styles.benefits}>
                <ProBenefits />
              </View>
            </ScrollView>
            <View style={styles.actions}>
              <Button label={t('pro.promotion.action')} onPress={onUpgradePress} />
              <TextButton label={t('pro.promotion.dismiss')} onPress={onClose} />
            </View>
          </Card>
        </Animated.View>
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: 'center', padding: SPACING.lg, pointerEvents: 'box-none' },
  shrinkable: { flexShrink: 1 },
  benefits: { padding: SPACING.lg },
  actions: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
