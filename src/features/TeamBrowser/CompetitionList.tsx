import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import { QueryContent } from '../../components/QueryContent';
import {
  Card,
  FLAG_WIDTHS,
  Icon,
  ICON_SIZES,
  ListRow,
  SectionHeader,
  SPACING,
  useTheme,
} from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import { useCompetitions } from '../../store/queries/useCompetitions';
import { useDescribeCompetition } from './useDescribeCompetition';

const FLAG_WIDTH = FLAG_WIDTHS.xl;

interface CompetitionListProps {
  /** competitionId is null for the national teams. */
  onSelect: (competitionId: string | null) => void;
}

export function CompetitionList({ onSelect }: CompetitionListProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const { hasLargeText } = useTheme();
  const describeCompetition = useDescribeCompetition();
  const competitionsQuery = useCompetitions();
  return (
    <QueryContent query={competitionsQuery}>
      {({ competitions, nationalTeamCount }) => (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          contentContainerStyle={styles.content}
        >
          <SectionHeader title={t('autoFill.competitions')} />
          {nationalTeamCount > 0 && (
            <Card contentStyle={styles.card}>
              <ListRow
                title={t('autoFill.nationalTeams')}
                subtitle={t('autoFill.teamCount', { count: nationalTeamCount })}
                leading={
                  <View style={styles.icon}>
                    <Icon name="flag" size={ICON_SIZES.xl} />
                  </View>
                }
                hasChevron={!hasLargeText}
                onPress={() => onSelect(null)}
              />
            </Card>
          )}
          {competitions.map((competition) => (
            <Card key={competition.id} contentStyle={styles.card}>
              <ListRow
                title={getName(competition)}
                subtitle={describeCompetition(competition.season, competition.clubCount)}
                leading={<Flag nationCode={competition.countryCode} width={FLAG_WIDTH} />}
                hasChevron={!hasLargeText}
                onPress={() => onSelect(competition.id)}
              />
            </Card>
          ))}
        </ScrollView>
      )}
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.tight },
  icon: { width: FLAG_WIDTH, alignItems: 'center' },
});
