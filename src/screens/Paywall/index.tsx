import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StatusBar, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  HeroCloseButton,
  PRO_BACKGROUND_COLOR,
  ProBenefits,
  ProHero,
} from '../../components/ProPromotion';
import { SPACING, TextButton, useShowToast, useTheme } from '../../design-system';
import { FREE_SQUAD_LIMIT } from '../../engine/entitlement/squadLimit';
import { useIsPro, useProStore } from '../../store/StoreProvider';
import { useGoBack, type ScreenProps } from '../../features/Routing/useAppNavigation';
import { useBillingStatus } from '../../features/Billing/useBillingStatus';
import { PurchaseForm } from './PurchaseForm';

const LEGAL_DOCUMENTS = ['terms', 'privacy'] as const;

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const showToast = useShowToast();
  const isFocused = useIsFocused();
  const scrollViewRef = useRef<ScrollView>(null);
  const isPro = useIsPro();
  const purchasePlan = useProStore((state) => state.purchasePlan);
  const restorePurchases = useProStore((state) => state.restorePurchases);
  const { isBusy, outcome } = useBillingStatus();

  // isPro becomes true after a purchase, a restore or the approval of a pending purchase.
  useEffect(() => {
    if (isPro && isFocused) {
      showToast({ tone: 'success', title: t('pro.unlocked') });
      goBack();
    }
  }, [isPro, isFocused, goBack, showToast, t]);

  /** On a short screen, the outcome's notice moves the buttons outside the viewport. */
  function scrollToOutcome(): void {
    if (outcome !== null) {
      scrollViewRef.current?.scrollToEnd();
    }
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <View style={[styles.fill, { backgroundColor: colors.background }]}>
        <HeroCloseButton onPress={goBack} />
        <ScrollView
          ref={scrollViewRef}
          bounces={false}
          onContentSizeChange={scrollToOutcome}
          contentContainerStyle={[styles.scrollContent, { paddingBottom: insets.bottom }]}
        >
          <ProHero message={t(`pro.reason.${route.params.reason}`, { limit: FREE_SQUAD_LIMIT })} />
          <View style={styles.benefits}>
            <ProBenefits />
          </View>
          <View style={styles.form}>
            <PurchaseForm
              outcome={outcome}
              isBusy={isBusy}
              onPurchase={(planId) => void purchasePlan(planId)}
            />
          </View>
          <View style={styles.links}>
            <TextButton
              label={t('pro.restore')}
              isDisabled={isBusy}
              onPress={() => void restorePurchases()}
            />
            {LEGAL_DOCUMENTS.map((document) => (
              <TextButton
                key={document}
                label={t(`pro.${document}.link`)}
                onPress={() => navigation.navigate('Legal', { document })}
              />
            ))}
          </View>
        </ScrollView>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: PRO_BACKGROUND_COLOR },
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1 },
  benefits: { flexGrow: 1, justifyContent: 'center', padding: SPACING.lg },
  form: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
  },
});
