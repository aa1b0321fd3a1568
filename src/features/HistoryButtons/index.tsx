import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../design-system';
import { selectHistory } from '../../store/squadsStore';
import { useSquadsStore } from '../../store/StoreProvider';

export function HistoryButtons({ squadId }: { squadId: string }): ReactElement {
  const { t } = useTranslation();
  const { past, future } = useSquadsStore((state) => selectHistory(state, squadId));
  const undo = useSquadsStore((state) => state.undo);
  const redo = useSquadsStore((state) => state.redo);
  return (
    <>
      <IconButton
        icon="undo"
        label={t('editor.undo')}
        isDisabled={past.length === 0}
        onPress={() => undo(squadId)}
      />
      <IconButton
        icon="redo"
        label={t('editor.redo')}
        isDisabled={future.length === 0}
        onPress={() => redo(squadId)}
      />
    </>
  );
}
