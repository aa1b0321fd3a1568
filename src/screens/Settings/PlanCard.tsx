import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PitchBackdrop, ShirtTrio } from '../../components/ProPromotion';
import { Button, Card, PAPER, SPACING, Text, useTheme } from '../../design-system';
import { FREE_SQUAD_LIMIT } from '../../engine/entitlement/squadLimit';
import { preventLineBreaks } from '../../engine/formatting/text';
import { useIsPro, useProStore, useServices } from '../../store/StoreProvider';
import { useOpenPaywall } from '../../features/Billing/useOpenPaywall';
import { useFormatInstant } from './useFormatInstant';

/** Below this text width, the shirts wrap below the text. */
const MIN_TEXT_WIDTH = 130;

export function PlanCard(): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const { clock } = useServices();
  const formatInstant = useFormatInstant();
  const openPaywall = useOpenPaywall();
  const isPro = useIsPro();
  const expiresAt = useProStore((state) => state.entitlement?.expiresAt ?? null);
  // A subscription in its grace period is active although its date has passed.
  const proDetail =
    expiresAt !== null && new Date(expiresAt) > clock.getNow()
      ? t('settings.plan.activeUntil', { date: preventLineBreaks(formatInstant(expiresAt)) })
      : t('settings.plan.active');

  return (
    <Card contentStyle={styles.card}>
      <PitchBackdrop hasMarkings={false} />
      <View accessible style={styles.summary}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
          <Text variant="title" color="highlight">
            {isPro ? t('pro.name') : t('settings.plan.free')}
          </Text>
          <Text variant="label" style={styles.detail}>
            {isPro ? proDetail : t('settings.plan.freeDetail', { limit: FREE_SQUAD_LIMIT })}
          </Text>
        </View>
        <ShirtTrio height={44} />
      </View>
      {!isPro && (
        <Button
          label={t('pro.promotion.title')}
          variant="highlight"
          icon="pro"
          onPress={() => openPaywall('upgrade')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, padding: SPACING.lg },
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  text: { flexGrow: 1, maxWidth: '100%' },
  detail: { color: PAPER },
});
