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
import { getCountedMembers, getMember } from '../../engine/squad/selectors';
import { describeStatistics } from '../../i18n/describeStatistics';
import { useFormatters } from '../../i18n/useFormatters';
import { useToday } from '../../store/useToday';
import { POSITIONS } from '../../types/player';
import type { Squad } from '../../types/squad';
import type { MemberSelection } from './useMemberSelection';

interface SquadCountsProps {
  squad: Squad;
  selection: MemberSelection;
}

/** The size by position of the squad or of the selection, and the control that toggles selecting. */
export function SquadCounts({ squad, selection }: SquadCountsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const statistics = describeStatistics(squad, useToday(), t, useFormatters());
  const members = selection.isActive
    ? selection.playerIds.map((playerId) => getMember(squad, playerId))
    : getCountedMembers(squad);
  const positionCounts = POSITIONS.map((position) =>
    t('wholeSquad.positionCount', {
      total: members.filter(({ player }) => player.position === position).length,
      position: t(`common.position.${position}`),
    }),
  );
  return (
    <View style={[styles.bar, { borderColor: colors.outlineMuted }]}>
      <View accessible aria-live="polite" style={styles.text}>
        <Text variant="title" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {t(selection.isActive ? 'wholeSquad.selectedCount' : 'common.playerCount', {
            count: members.length,
          })}
        </Text>
        <Text variant="caption" color="textSubtle" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {joinDetails(positionCounts)}
        </Text>
        {!selection.isActive && statistics !== '' && (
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
