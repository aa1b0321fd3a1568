import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TeamBadge } from '../../components/TeamBadge';
import { getFormationLabel } from '../../engine/formation/getFormationLabel';
import {
  COMPACT_MAX_TEXT_SCALE,
  SPACING,
  Text,
  useContentColumn,
  useTheme,
} from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { findLimit, getQuotaSummary } from '../../engine/quota/quotaSummary';
import { getMemberCount, getSquadSize } from '../../engine/squad/selectors';
import { describeStatistics } from '../../i18n/describeStatistics';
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
/** The width that the starter limit's counter adds to the quota chip. */
const STARTER_COUNTER_WIDTH = 60;
/** The available widths from which these parts fit in one row with two chips. */
const MIN_WIDTH_FOR_BADGE = 300;
const MIN_WIDTH_FOR_FULL_TRANSFER_CHIP = 375;
const MIN_WIDTH_FOR_DETAIL = 480;

/** One row. With two chips, a narrow window omits the detail, the transfer text and the badge. */
export function SummaryBar({
  squad,
  onQuotaPress,
  onTransfersPress,
}: SummaryBarProps): ReactElement {
  const { t } = useTranslation();
  const { direction, textScale } = useTheme();
  const formatters = useFormatters();
  const today = useToday();
  const photoUri = useBadgePhotoUri(squad.badge);
  const { width } = useContentColumn();
  const quotaSummary = getQuotaSummary(squad);
  const isEmpty = getMemberCount(squad) === 0;
  const availableWidth =
    width / Math.min(textScale, COMPACT_MAX_TEXT_SCALE) -
    (findLimit(quotaSummary, 'starters') ? STARTER_COUNTER_WIDTH : 0);
  const hasTwoChips = quotaSummary !== null && !isEmpty;
  const canFit = (minWidth: number): boolean => !hasTwoChips || availableWidth >= minWidth;
  const isDetailShown = canFit(MIN_WIDTH_FOR_DETAIL);
  const detail = isEmpty
    ? t('editor.emptyHint')
    : describeStatistics(squad, today, t, formatters) ||
      t('common.playerCount', { count: getSquadSize(squad) });

  return (
    <View testID="summary-bar" style={styles.bar}>
      {canFit(MIN_WIDTH_FOR_BADGE) && (
        <TeamBadge badge={squad.badge} size={BADGE_SIZE} photoUri={photoUri} />
      )}
      <View accessible style={[styles.text, isDetailShown && styles.shrinkable]}>
        <Text variant="numeral" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {isolateLeftToRight(getFormationLabel(squad), direction)}
        </Text>
        {isDetailShown && (
          <Text
            variant="captionSmall"
            color="textSubtle"
            maxScale={COMPACT_MAX_TEXT_SCALE}
            style={styles.detail}
          >
            {detail}
          </Text>
        )}
      </View>
      {!isEmpty && (
        <TransferButton
          squad={squad}
          isCompact={!canFit(MIN_WIDTH_FOR_FULL_TRANSFER_CHIP)}
          onPress={onTransfersPress}
        />
      )}
      <QuotaButton summary={quotaSummary} onPress={onQuotaPress} />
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
  text: { flexGrow: 1 },
  shrinkable: { flexShrink: 1, flexBasis: 0 },
  detail: { marginTop: -SPACING.xxs },
});
