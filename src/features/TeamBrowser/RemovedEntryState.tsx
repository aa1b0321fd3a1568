import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';

/** Replaces a team or competition that a database refresh removed while it was shown. */
export function RemovedEntryState({
  onChooseAnother,
}: {
  onChooseAnother: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="database"
      title={t('autoFill.removed.title')}
      message={t('autoFill.removed.message')}
    >
      <Button label={t('autoFill.chooseAnotherTeam')} onPress={onChooseAnother} />
    </EmptyState>
  );
}
