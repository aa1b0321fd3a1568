import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AnnouncedBanner, Button, ProgressBar, SPACING, Text } from '../../design-system';
import { formatList } from '../../engine/formatting/list';
import { useIsPro, usePlayerDatabaseStore } from '../../store/StoreProvider';
import { MissingDatabase } from '../../features/MissingDatabase';
import { useOpenPaywall } from '../../features/Billing/useOpenPaywall';
import { useFormatters } from '../../i18n/useFormatters';
import type { Player } from '../../types/player';
import { DatabaseMetadata } from './DatabaseMetadata';
import { SettingsSection } from './SettingsSection';

export function DatabaseSection(): ReactElement {
  const { t } = useTranslation();
  const dbMeta = usePlayerDatabaseStore((state) => state.dbMeta);
  return (
    <SettingsSection
      title={t('settings.database.title')}
      banner={<MissingDatabase layout="banner" />}
    >
      {dbMeta && (
        <View style={styles.content}>
          <DatabaseMetadata dbMeta={dbMeta} />
          <Text variant="caption" color="textSubtle">
            {t('settings.database.estimates')}
          </Text>
          <RefreshControls />
        </View>
      )}
    </SettingsSection>
  );
}

function RefreshControls(): ReactElement {
  const { t } = useTranslation();
  const { getName, language } = useFormatters();
  const isPro = useIsPro();
  const openPaywall = useOpenPaywall();
  const status = usePlayerDatabaseStore((state) => state.downloadStatus);
  const downloadDatabase = usePlayerDatabaseStore((state) => state.downloadDatabase);
  const clearUpdatedStatus = usePlayerDatabaseStore((state) => state.clearUpdatedStatus);
  // A success from before this mount does not reflect the server's current version.
  const [initialStatus] = useState(status);
  const isNewStatus = status !== initialStatus;

  // Dropped players are listed once, also when the refresh ended on another screen.
  useEffect(() => {
    return () => clearUpdatedStatus();
  }, [clearUpdatedStatus]);

  function describeDroppedPlayers(players: readonly Player[]): string | undefined {
    const names = formatList(players.map(getName), language);
    return players.length > 0
      ? t('settings.database.dropped', { count: players.length, names })
      : undefined;
  }

  function refreshDatabase(): void {
    void downloadDatabase();
  }

  return (
    <>
      {status.phase === 'downloading' && (
        <ProgressBar isRunning fraction={status.fraction} label={t('database.downloading')} />
      )}
      {status.phase === 'failed' && (
        <AnnouncedBanner
          tone="error"
          icon={status.reason === 'offline' ? 'offline' : undefined}
          title={t('settings.database.failed')}
          message={t(`database.failure.${status.reason}`)}
        />
      )}
      {isNewStatus && status.phase === 'upToDate' && (
        <AnnouncedBanner tone="success" title={t('settings.database.upToDate')} />
      )}
      {status.phase === 'updated' && (isNewStatus || status.droppedPlayers.length > 0) && (
        <AnnouncedBanner
          tone="success"
          title={t('settings.database.updated')}
          message={describeDroppedPlayers(status.droppedPlayers)}
        />
      )}
      <Button
        label={
          status.phase === 'downloading'
            ? t('database.downloading')
            : t('settings.database.refresh')
        }
        variant="secondary"
        icon={isPro ? 'refresh' : 'lock'}
        isBusy={status.phase === 'downloading'}
        onPress={isPro ? refreshDatabase : () => openPaywall('refresh', refreshDatabase)}
      />
      {!isPro && (
        <Text variant="caption" color="textSubtle" align="center">
          {t('settings.database.needsPro')}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingVertical: SPACING.md },
});
