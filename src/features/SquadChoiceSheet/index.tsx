import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BottomSheet, Divider, ListRow, SearchResultList } from '../../design-system';
import type { SquadSummary } from '../../types/squad';
import { BadgePlaceholder, SquadBadge } from './SquadBadge';

/** A longer list is virtualized, because each mounted row loads its squad. */
const MAX_UNVIRTUALIZED_ROW_COUNT = 8;

interface SquadChoiceSheetProps {
  isVisible: boolean;
  title: string;
  summaries: readonly SquadSummary[];
  /** When defined, the rows are radio options. Null selects "None". */
  selectedId?: string | null;
  onChoose: (summary: SquadSummary) => void;
  /** Adds a "None" row above the squads. */
  onClear?: () => void;
  onClose: () => void;
}

export function SquadChoiceSheet({
  summaries,
  selectedId,
  onChoose,
  onClear,
  ...sheetProps
}: SquadChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasSelection = selectedId !== undefined;
  const isVirtualized = summaries.length > MAX_UNVIRTUALIZED_ROW_COUNT;
  const noneRow = onClear && (
    <>
      <ListRow
        title={t('common.none')}
        leading={<BadgePlaceholder icon="close" />}
        isSelected={selectedId === null}
        onPress={onClear}
      />
      <Divider />
    </>
  );

  function renderRow(summary: SquadSummary): ReactElement {
    return (
      <ListRow
        title={summary.name}
        leading={<SquadBadge squadId={summary.id} />}
        hasChevron={!hasSelection}
        isSelected={hasSelection ? summary.id === selectedId : undefined}
        onPress={() => onChoose(summary)}
      />
    );
  }

  return (
    <BottomSheet {...sheetProps} isFullHeight={isVirtualized}>
      <View role={hasSelection ? 'radiogroup' : undefined} style={isVirtualized && styles.fill}>
        {isVirtualized ? (
          <SearchResultList
            testID="squad-choices"
            searchKey=""
            data={summaries}
            keyExtractor={({ id }) => id}
            ListHeaderComponent={noneRow}
            renderItem={({ item }) => renderRow(item)}
          />
        ) : (
          <>
            {noneRow}
            {summaries.map((summary, index) => (
              <Fragment key={summary.id}>
                {index > 0 && <Divider />}
                {renderRow(summary)}
              </Fragment>
            ))}
          </>
        )}
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
