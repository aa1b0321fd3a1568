import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '../../components/TeamBadge';
import { getFormationLabel } from '../../engine/formation/getFormationLabel';
import { COMPACT_MAX_TEXT_SCALE, SPACING, Text, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { joinDetails } from '../../engine/formatting/details';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import { getMemberCount, getSquadSize } from '../../engine/squad/selectors';
import { getAverageAge, getTotalValue } from '../../engine/squad/statistics';
import { hasTransfers } from '../../engine/transfer/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';
import { useBadgePhotoUri } from '../../store/useBadgePhotoUri';
import { useToday } from '../../store/useToday';
import { PITCH_MARGIN } from './drag/boardGeometry';
import { QuotaButton } from './QuotaButton';
import { TransferButton } from './TransferButton';

interface SummaryBarProps {
  squad: Squad;
  onQuotaPress: () => void;
  onTransfersPress: () => void;
}

const BADGE_SIZE = 34;

export function SummaryBar({
  squad,
  onQuotaPress,
  onTransfersPress,
}: SummaryBarProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const { formatDecimal, formatMoney } = useFormatters();
  const photoUri = useBadgePhotoUri(squad.badge);
  const averageAge = getAverageAge(squad, useToday());
  const totalValue = getTotalValue(squad);
  const statistics = [
    averageAge !== null && t('editor.averageAge', { age: formatDecimal(averageAge) }),
    // The chip of a plan needs the width, and has an amount of its own.
    totalValue !== null && !hasTransfers(squad) && formatMoney(totalValue),
  ];
  const textWithoutStatistics =
    getMemberCount(squad) === 0
      ? t('editor.emptyHint')
      : t('common.playerCount', { count: getSquadSize(squad) });
  const detail = joinDetails(statistics) || textWithoutStatistics;

  return (
    <View style={styles.bar}>
      <TeamBadge badge={squad.badge} size={BADGE_SIZE} photoUri={photoUri} />
      <View accessible style={styles.text}>
        <Text variant="numeral" maxScale={COMPACT_MAX_TEXT_SCALE} style={styles.formation}>
          {isolateLeftToRight(getFormationLabel(squad), direction)}
        </Text>
        <Text variant="captionSmall" color="textSubtle" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {detail}
        </Text>
      </View>
      <View style={styles.chips}>
        {getMemberCount(squad) > 0 && <TransferButton squad={squad} onPress={onTransfersPress} />}
        <QuotaButton summary={getQuotaSummary(squad)} onPress={onQuotaPress} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    minHeight: 52,
    paddingHorizontal: PITCH_MARGIN,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: SPACING.xs,
    maxWidth: '70%',
  },
  formation: { marginBottom: -SPACING.xxs },
});
