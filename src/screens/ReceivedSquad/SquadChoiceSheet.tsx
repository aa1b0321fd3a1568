import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, ListRow } from '../../design-system';
import type { SquadSummary } from '../../types/squad';

interface SquadChoiceSheetProps {
  isVisible: boolean;
  title: string;
  summaries: readonly SquadSummary[];
  /** When defined, the rows are radio options, and the first is "None", which null selects. */
  selectedId?: string | null;
  onChoose: (summary: SquadSummary | null) => void;
  onClose: () => void;
}

export function SquadChoiceSheet({
  summaries,
  selectedId,
  onChoose,
  ...sheetProps
}: SquadChoiceSheetProps): ReactElement {
  const { t } = useTranslation();
  const hasSelection = selectedId !== undefined;
  return (
    <BottomSheet {...sheetProps}>
      <View role={hasSelection ? 'radiogroup' : undefined}>
        {hasSelection && (
          <ListRow
            title={t('common.none')}
            isSelected={selectedId === null}
            onPress={() => onChoose(null)}
          />
        )}
        {summaries.map((summary) => (
          <ListRow
            key={summary.id}
            title={summary.name}
            hasChevron={!hasSelection}
            isSelected={hasSelection ? summary.id === selectedId : undefined}
            onPress={() => onChoose(summary)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
