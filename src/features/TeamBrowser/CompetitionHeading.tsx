import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { Card, FLAG_WIDTHS, Icon, ICON_SIZES, SPACING, Text } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { Competition } from '../../types/snapshot';
import { useDescribeCompetition } from './useDescribeCompetition';

interface CompetitionHeadingProps {
  /** Null for the national teams. */
  competition: Competition | null;
  teamCount: number;
}

export function CompetitionHeading({
  competition,
  teamCount,
}: CompetitionHeadingProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const describeCompetition = useDescribeCompetition();
  return (
    <Card isRaised={false} style={styles.card} contentStyle={styles.content}>
      {competition ? (
        <Flag nationCode={competition.countryCode} width={FLAG_WIDTHS.xl} />
      ) : (
        <Icon name="flag" size={ICON_SIZES.xl} />
      )}
      <View style={styles.text}>
        <Text role="heading" variant="title" keepsCase>
          {competition ? getName(competition) : t('autoFill.nationalTeams')}
        </Text>
        <Text variant="caption" color="textSubtle">
          {competition
            ? describeCompetition(competition.season, teamCount)
            : t('autoFill.teamCount', { count: teamCount })}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.md, marginBottom: SPACING.sm },
  content: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  text: { flex: 1 },
});
