import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  COMPACT_MAX_TEXT_SCALE,
  SPACING,
  Text,
  TextButton,
  THIN_OUTLINE_WIDTH,
  useTheme,
} from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { groupMembersByPosition } from '../../engine/squad/groupMembers';
import { getSquadSize } from '../../engine/squad/selectors';
import { describeStatistics } from '../../i18n/describeStatistics';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import type { Squad } from '../../types/squad';
import type { MemberSelection } from './useMemberSelection';

interface SquadCountsProps {
  squad: Squad;
  selection: MemberSelection;
}

/** The squad's size by position, its statistics, and the control that starts and ends a selection. */
export function SquadCounts({ squad, selection }: SquadCountsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const statistics = describeStatistics(squad, useToday(), t, useFormatters());
  const positionCounts = groupMembersByPosition(squad).map(({ id, members }) =>
    t('wholeSquad.positionCount', { total: members.length, position: t(`common.position.${id}`) }),
  );
  return (
    <View style={[styles.bar, { borderColor: colors.outlineMuted }]}>
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="title" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {selection.isActive
            ? t('wholeSquad.selectedCount', { count: selection.playerIds.length })
            : t('common.playerCount', { count: getSquadSize(squad) })}
        </Text>
        <Text variant="caption" color="textSubtle" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {joinDetails(positionCounts)}
        </Text>
        {statistics !== '' && (
          <Text variant="caption" color="textSubtle" maxScale={COMPACT_MAX_TEXT_SCALE}>
            {statistics}
          </Text>
        )}
      </View>
      <TextButton
        label={selection.isActive ? t('common.cancel') : t('wholeSquad.select')}
        maxScale={COMPACT_MAX_TEXT_SCALE}
        onPress={selection.isActive ? selection.endSelection : selection.startSelection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.tight,
    borderBottomWidth: THIN_OUTLINE_WIDTH,
  },
  text: { flex: 1 },
});
