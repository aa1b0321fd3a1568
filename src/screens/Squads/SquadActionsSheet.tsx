import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BottomSheet, ListRow } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { SquadSummary } from '../../types/squad';
import { SQUAD_MENU_ITEMS, type SquadActionHandler } from './squadActions';

interface SquadActionsSheetProps {
  /** Null hides the sheet. */
  summary: SquadSummary | null;
  onAction: SquadActionHandler;
  onClose: () => void;
}

export function SquadActionsSheet({
  summary,
  onAction,
  onClose,
}: SquadActionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { mustKeepCase } = useFormatters();
  const name = summary?.name ?? '';
  return (
    <BottomSheet
      isVisible={summary !== null}
      title={name}
      keepsTitleCase={mustKeepCase(name)}
      onClose={onClose}
    >
      {summary && (
        <View>
          {SQUAD_MENU_ITEMS.map(({ action, icon, labelKey }) => (
            <ListRow
              key={action}
              icon={icon}
              title={t(labelKey)}
              isDestructive={action === 'delete'}
              onPress={() => onAction(action, summary)}
            />
          ))}
        </View>
      )}
    </BottomSheet>
  );
}
