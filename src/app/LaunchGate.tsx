import { useMutation } from '@tanstack/react-query';
import { useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, LoadingState, Screen } from '../design-system';
import { isNewerDatabaseError, launchApp } from '../store/launchApp';
import { useAppStores } from '../store/StoreProvider';

/** Renders its children once storage is open, and an error screen if launchApp rejects. */
export function LaunchGate({ children }: PropsWithChildren): ReactNode {
  const { t } = useTranslation();
  const stores = useAppStores();
  const { mutate: launch, isSuccess, error } = useMutation({ mutationFn: () => launchApp(stores) });

  useEffect(() => launch(), [launch]);

  if (isSuccess) {
    return children;
  }
  if (!error) {
    return <LoadingState label={t('common.loading')} />;
  }
  if (isNewerDatabaseError(error)) {
    return (
      <Screen>
        <EmptyState
          icon="refresh"
          title={t('app.newerDatabase.title')}
          message={t('app.newerDatabase.message')}
        />
      </Screen>
    );
  }
  return (
    <Screen footer={<Button label={t('common.retry')} icon="refresh" onPress={() => launch()} />}>
      <EmptyState
        icon="database"
        title={t('app.launchFailed.title')}
        message={t('app.launchFailed.message')}
      />
    </Screen>
  );
}
