import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { QuotaChip } from '../../components/QuotaChip';
import {
  COMPACT_MAX_TEXT_SCALE,
  Icon,
  SPACING,
  Text,
  THIN_OUTLINE_WIDTH,
  useTheme,
} from '../../design-system';
import type { QuotaSummary } from '../../types/quota';

interface AdditionNoticeProps {
  playerName: string;
  isSigning: boolean;
  quotaSummary: QuotaSummary | null;
}

/** Confirms the latest addition to the squad. A toast would cover the search field. */
export function AdditionNotice({
  playerName,
  isSigning,
  quotaSummary,
}: AdditionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const message = t(isSigning ? 'transfers.signed' : 'players.addedToBench', { name: playerName });

  useEffect(() => AccessibilityInfo.announceForAccessibility(message), [message]);

  return (
    <View
      style={[styles.notice, { backgroundColor: colors.primaryTint, borderColor: colors.outline }]}
    >
      <Icon name="radioOn" size={20} color="onPrimaryTint" />
      <Text variant="label" maxScale={COMPACT_MAX_TEXT_SCALE} style={styles.message}>
        {message}
      </Text>
      {quotaSummary && <QuotaChip summary={quotaSummary} isCompact />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 44,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderTopWidth: THIN_OUTLINE_WIDTH,
    borderBottomWidth: THIN_OUTLINE_WIDTH,
  },
  message: { flex: 1 },
});
