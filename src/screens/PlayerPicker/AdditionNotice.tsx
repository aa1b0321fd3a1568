import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { QuotaChip } from '../../components/QuotaChip';
import {
  COMPACT_MAX_TEXT_SCALE,
  Icon,
  ICON_SIZES,
  SPACING,
  Text,
  THIN_OUTLINE_WIDTH,
  useTheme,
} from '../../design-system';
import { joinSpokenDetails } from '../../engine/formatting/details';
import { getQuotaSummary } from '../../engine/quota/quotaSummary';
import { findSlotIndex } from '../../engine/squad/selectors';
import { isNewSigning } from '../../engine/transfer/selectors';
import { getSlotAbbreviation } from '../../i18n/lineupLabels';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad, SquadMember } from '../../types/squad';
import { useDescribeNumberChange } from './useDescribeNumberChange';

interface AdditionNoticeProps {
  squad: Squad;
  member: SquadMember;
  isNewMember: boolean;
}

/** Confirms the latest addition to the squad. A toast would cover the search field. */
export function AdditionNotice({ squad, member, isNewMember }: AdditionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const name = useFormatters().getShortName(member.player);
  const describeNumberChange = useDescribeNumberChange();
  const quotaSummary = getQuotaSummary(squad);
  const slotIndex = findSlotIndex(squad, member.player.id);
  const placementMessage =
    slotIndex === null
      ? t('players.addedToBench', { name })
      : t('players.addedToSlot', { name, role: getSlotAbbreviation(squad, slotIndex, t) });
  const message = isNewSigning(member) ? t('transfers.signed', { name }) : placementMessage;
  const numberMessage = isNewMember ? describeNumberChange(member) : null;
  const announcement = joinSpokenDetails([message, numberMessage]);

  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);

  return (
    <View
      style={[styles.notice, { backgroundColor: colors.primaryTint, borderColor: colors.outline }]}
    >
      <Icon name="radioOn" size={ICON_SIZES.lg} color="onPrimaryTint" />
      <View style={styles.messages}>
        <Text variant="label" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {message}
        </Text>
        {numberMessage !== null && (
          <Text variant="caption" maxScale={COMPACT_MAX_TEXT_SCALE}>
            {numberMessage}
          </Text>
        )}
      </View>
      {quotaSummary && (
        <View style={styles.chip}>
          <QuotaChip summary={quotaSummary} isCompact />
        </View>
      )}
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
  messages: { flex: 1 },
  chip: { maxWidth: '52%' },
});
