import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';
import { useAppNavigation } from './useAppNavigation';

/** Replaces a club or competition that a database refresh removed while its screen was open. */
export function RemovedEntryState({ squadId }: { squadId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="database"
      title={t('autoFill.removed.title')}
      message={t('autoFill.removed.message')}
    >
      <Button
        label={t('autoFill.chooseAnotherClub')}
        onPress={() => navigation.popTo('AutoFill', { squadId })}
      />
    </EmptyState>
  );
}
