import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, COMPACT_MAX_TEXT_SCALE, SPACING, Text, useTheme } from '../../design-system';
import { getFormationLabel } from '../../engine/formation/getFormationLabel';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { useFormatters } from '../../i18n/useFormatters';
import type { TeamRoster } from '../../types/snapshot';
import type { Lineup } from '../../types/squad';
import { CatalogBadge } from '../../components/CatalogBadge';

interface TeamSummaryProps {
  roster: TeamRoster;
  lineup: Lineup;
}

export function TeamSummary({
  roster: { team, competition },
  lineup,
}: TeamSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getTeamName } = useFormatters();
  const { direction } = useTheme();
  return (
    <View style={styles.summary}>
      <CatalogBadge team={team} size={60} />
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <Text role="heading" variant="title" keepsCase style={styles.shrinkable}>
            {getTeamName(team)}
          </Text>
          <Chip
            label={isolateLeftToRight(getFormationLabel(lineup), direction)}
            tone="selected"
            maxScale={COMPACT_MAX_TEXT_SCALE}
          />
        </View>
        <View style={styles.competitionRow}>
          <Text variant="caption" color="textSubtle" style={styles.shrinkable}>
            {competition ? getName(competition) : t('autoFill.nationalTeam')}
          </Text>
          {competition && (
            <Text variant="caption" color="textSubtle">
              {isolateLeftToRight(competition.season, direction)}
            </Text>
          )}
        </View>
        <Text variant="caption" color="textSubtle">
          {t('autoFill.preview.benchCount', { count: lineup.benchPlayerIds.length })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
  },
  competitionRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
});
