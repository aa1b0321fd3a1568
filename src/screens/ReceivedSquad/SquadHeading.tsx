import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { QuotaChip, useQuotaChipLabel } from '../../components/QuotaChip';
import { TeamBadge } from '../../components/TeamBadge';
import { TransferChip } from '../../components/TransferChip';
import { Chip, COMPACT_MAX_TEXT_SCALE, SPACING, Text, useTheme } from '../../design-system';
import { getFormationLabel } from '../../engine/formation/getFormationLabel';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import { getSquadSize } from '../../engine/squad/selectors';
import { hasTransfers } from '../../engine/transfer/selectors';
import { getTransferPlan } from '../../engine/transfer/transferPlan';
import { describePlan } from '../../i18n/transferTexts';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';

const BADGE_SIZE = 56;

export function SquadHeading({ squad }: { squad: Squad }): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const formatters = useFormatters();
  const getQuotaChipLabel = useQuotaChipLabel();
  const quotaSummary = getQuotaSummary(squad);
  const plan = hasTransfers(squad) ? getTransferPlan(squad, formatters.displayCurrency) : null;
  return (
    <>
      <View style={styles.titleRow}>
        <TeamBadge badge={squad.badge} size={BADGE_SIZE} />
        <View style={styles.titleText}>
          <Text role="heading" variant="title" keepsCase={formatters.mustKeepCase(squad.name)}>
            {squad.name}
          </Text>
          <Text variant="caption" color="textSubtle">
            {t('common.playerCount', { count: getSquadSize(squad) })}
          </Text>
        </View>
      </View>
      <View style={styles.chips}>
        <Chip
          label={isolateLeftToRight(getFormationLabel(squad), direction)}
          tone="selected"
          maxScale={COMPACT_MAX_TEXT_SCALE}
        />
        {quotaSummary && (
          <View accessible aria-label={getQuotaChipLabel(quotaSummary)}>
            <QuotaChip summary={quotaSummary} isCompact />
          </View>
        )}
        {plan && (
          <View accessible aria-label={describePlan(plan, t, formatters)}>
            <TransferChip plan={plan} />
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  titleText: { flex: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
