import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { Card, SPACING, Text } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { Competition } from '../../types/snapshot';
import { useDescribeCompetition } from './useDescribeCompetition';

interface CompetitionHeadingProps {
  competition: Competition;
  clubCount: number;
}

export function CompetitionHeading({
  competition,
  clubCount,
}: CompetitionHeadingProps): ReactElement {
  const { getName } = useFormatters();
  const describeCompetition = useDescribeCompetition();
  return (
    <Card isRaised={false} style={styles.card} contentStyle={styles.content}>
      <Flag nationCode={competition.countryCode} width={48} />
      <View style={styles.text}>
        <Text role="heading" variant="title" keepsCase>
          {getName(competition)}
        </Text>
        <Text variant="caption" color="textSubtle">
          {describeCompetition(competition.season, clubCount)}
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
