import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, EmptyState, ProgressBar } from '../../design-system';
import { usePlayerDatabaseStore } from '../../store/StoreProvider';

interface MissingDatabaseProps {
  /** 'screen' fills its parent. 'banner' has only its content's height. */
  layout: 'screen' | 'banner';
}

/** The progress or failure of the first download. Renders nothing once a database is installed. */
export function MissingDatabase({ layout }: MissingDatabaseProps): ReactElement | null {
  const { t } = useTranslation();
  const isInstalled = usePlayerDatabaseStore((state) => state.dbMeta !== null);
  const status = usePlayerDatabaseStore((state) => state.downloadStatus);
  const downloadDatabase = usePlayerDatabaseStore((state) => state.downloadDatabase);

  if (isInstalled) {
    return null;
  }

  if (status.phase === 'failed') {
    const title = t('database.notDownloaded');
    const message = t(`database.failure.${status.reason}`);
    const icon = status.reason === 'offline' ? 'offline' : 'database';
    const retryAction = { label: t('common.retry'), onPress: () => void downloadDatabase() };
    return layout === 'banner' ? (
      <Banner tone="notice" icon={icon} title={title} message={message} action={retryAction} />
    ) : (
      <EmptyState icon={icon} title={title} message={message}>
        <Button {...retryAction} icon="refresh" />
      </EmptyState>
    );
  }

  const title = t('database.downloading');
  const progressBar = (
    <ProgressBar
      isRunning
      fraction={status.phase === 'downloading' ? status.fraction : 0}
      label={title}
    />
  );
  return layout === 'banner' ? (
    <Banner tone="info" icon="database" title={title}>
      {progressBar}
    </Banner>
  ) : (
    <EmptyState icon="database" title={title} message={t('database.downloadingMessage')}>
      {progressBar}
    </EmptyState>
  );
}
