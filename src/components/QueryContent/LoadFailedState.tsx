import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';

export function LoadFailedState({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="warning"
      title={t('app.loadFailed.title')}
      message={t('app.loadFailed.message')}
    >
      <Button label={t('common.retry')} icon="refresh" variant="secondary" onPress={onRetry} />
    </EmptyState>
  );
}
