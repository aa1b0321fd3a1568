import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useFormatters } from '../../i18n/useFormatters';
import type { CompetitionSummary } from '../../store/queries/useCompetitions';
import { Flag } from '../../components/Flag';
import { Card, ListRow, SectionHeader, SPACING } from '../../design-system';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useDescribeCompetition } from '../../features/ClubList/useDescribeCompetition';

interface CompetitionListProps {
  squadId: string;
  competitions: readonly CompetitionSummary[];
}

export function CompetitionList({ squadId, competitions }: CompetitionListProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const describeCompetition = useDescribeCompetition();
  const navigation = useAppNavigation();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    >
      <SectionHeader title={t('autoFill.competitions')} />
      {competitions.map(({ id, name, localNames, countryCode, season, clubCount }) => (
        <Card key={id} contentStyle={styles.card}>
          <ListRow
            title={getName({ name, localNames })}
            subtitle={describeCompetition(season, clubCount)}
            leading={<Flag nationCode={countryCode} width={48} />}
            hasChevron
            onPress={() => navigation.navigate('AutoFillClubs', { squadId, competitionId: id })}
          />
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.md },
  card: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.tight },
});
