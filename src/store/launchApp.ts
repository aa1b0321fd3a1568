import { isCorruptionError } from '../api/database/isCorruptionError';
import { migrateDatabase, NewerDatabaseError } from '../api/database/migrateDatabase';
import { repairCatalog } from '../api/database/repairDatabase';
import { clearStagedSnapshot } from '../api/database/snapshotInstaller';
import type { AppStores } from './createAppStores';

/** Whether launchApp failed because a newer version of the app wrote the database. */
export function isNewerDatabaseError(error: Error): boolean {
  return error instanceof NewerDatabaseError;
}

async function openDatabase({
  services,
  squadsStore,
  playerDatabaseStore,
}: AppStores): Promise<void> {
  await migrateDatabase(services.sqlDatabase);
  await Promise.all([
    squadsStore.getState().loadSquadList(),
    playerDatabaseStore.getState().loadInstalledDatabase(),
  ]);
}

/** Loads what the first screen needs, then starts the work that may finish in the background. */
export async function launchApp(stores: AppStores): Promise<void> {
  const { services, settingsStore, proStore, badgeActions, databaseRepair } = stores;
  const { sqlDatabase, logger } = services;
  // Settings come first, so that a database failure is explained in the user's language. Both
  // stores keep their defaults when a read fails.
  await Promise.all([
    settingsStore
      .getState()
      .loadSettings()
      .catch((error: unknown) => logger.logError('loadSettings', error)),
    proStore
      .getState()
      .loadCachedEntitlement()
      .catch((error: unknown) => logger.logError('loadCachedEntitlement', error)),
  ]);
  try {
    await openDatabase(stores);
  } catch (error) {
    if (!isCorruptionError(error)) {
      throw error;
    }
    logger.logError('openDatabase', error);
    await repairCatalog(sqlDatabase, 'full');
    await openDatabase(stores);
  }

  void proStore.getState().refreshEntitlement();
  void badgeActions.deleteUnusedPhotos();
  // This only frees the space of an interrupted install, so a failure affects nothing else.
  void clearStagedSnapshot(sqlDatabase)
    .catch((error: unknown) => logger.logError('clearStagedSnapshot', error))
    .then(() => databaseRepair.checkDatabase());
}
