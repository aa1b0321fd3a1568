import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LoadFailedState } from '../../components/QueryContent/LoadFailedState';
import {
  LoadingState,
  Screen,
  SearchResultList,
  SPACING,
  Switch,
  useBlockTaps,
} from '../../design-system';
import { filterRows, type RowChoice } from '../../engine/import/reviewRows';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { useTeamListMatches } from '../../store/queries/useTeamListMatches';
import { usePlayerDatabaseStore } from '../../store/StoreProvider';
import { ChoiceSheet } from './ChoiceSheet';
import { EntryRow } from './EntryRow';
import { AdditionalOptions } from './AdditionalOptions';
import { ModeControl } from './ModeControl';
import { ReviewFooter } from './ReviewFooter';
import { ReviewSummary } from './ReviewSummary';
import { TargetField } from './TargetField';
import { useListReview } from './useListReview';

export function PasteReviewScreen({ route }: ScreenProps<'PasteReview'>): ReactElement {
  const { list, squadId: fixedSquadId } = route.params;
  const { t } = useTranslation();
  const blockTaps = useBlockTaps();
  const hasDatabase = usePlayerDatabaseStore((state) => state.dbMeta !== null);
  const [squadId, setSquadId] = useState(fixedSquadId ?? null);
  const [openRowIndex, setOpenRowIndex] = useState<number | null>(null);
  const query = useTeamListMatches(list.entries, squadId);
  const review = useListReview(list, query.data);
  const { rows, options } = review;
  const ambiguousIndexes = filterRows(rows, 'ambiguous').map(({ index }) => index);
  const header = <ScreenHeader title={t('paste.check')} />;
  const targetField = fixedSquadId === undefined && (
    <TargetField squadId={squadId} onChange={setSquadId} />
  );

  /** Stores choice for the open row. If that row was ambiguous, opens the next ambiguous row. */
  function applyRowChoice(choice: RowChoice): void {
    if (openRowIndex !== null) {
      blockTaps();
      review.chooseRow(openRowIndex, choice);
      const nextIndex = ambiguousIndexes.find((index) => index !== openRowIndex);
      setOpenRowIndex(ambiguousIndexes.includes(openRowIndex) ? (nextIndex ?? null) : null);
    }
  }

  if (query.isPending) {
    return (
      <Screen header={header}>
        <LoadingState label={t('paste.review.matching')} />
      </Screen>
    );
  }
  if (query.isLoadingError) {
    return (
      <Screen header={header}>
        <View style={styles.failedTarget}>{targetField}</View>
        <LoadFailedState onRetry={() => void query.refetch()} />
      </Screen>
    );
  }

  const footer = (
    <ReviewFooter
      list={list}
      review={review}
      squadId={squadId}
      isBusy={query.isFetching}
      onOpenRow={setOpenRowIndex}
    />
  );

  return (
    <Screen header={header} footer={footer}>
      <SearchResultList
        searchKey=""
        data={rows}
        keyExtractor={({ index }) => String(index)}
        renderItem={({ item }) => <EntryRow row={item} onPress={setOpenRowIndex} />}
        ListHeaderComponent={
          <View style={styles.listHeader}>
            <ReviewSummary rows={rows} />
            {targetField}
            {squadId !== null && <ModeControl squadId={squadId} review={review} />}
            {hasDatabase && (
              <Switch
                label={t('paste.review.allNew')}
                description={t('paste.review.allNewHint')}
                isOn={options.areAllNew}
                onChange={(areAllNew) => review.changeOptions({ areAllNew })}
              />
            )}
          </View>
        }
        ListFooterComponent={<AdditionalOptions review={review} />}
      />
      <ChoiceSheet
        row={openRowIndex === null ? undefined : rows[openRowIndex]}
        onChoose={applyRowChoice}
        onClose={() => setOpenRowIndex(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: SPACING.md, paddingTop: SPACING.md, paddingBottom: SPACING.xs },
  failedTarget: { gap: SPACING.md, padding: SPACING.lg },
});
