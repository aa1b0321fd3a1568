import { migrateDatabase, NewerDatabaseError } from '../api/database/migrateDatabase';
import { clearStagedSnapshot } from '../api/database/snapshotInstaller';
import type { AppStores } from './createAppStores';

/** Whether launchApp failed because a newer version of the app wrote the database. */
export function isNewerDatabaseError(error: Error): boolean {
  return error instanceof NewerDatabaseError;
}

/** Loads what the first screen needs, then starts the work that may finish in the background. */
export async function launchApp({
  services,
  settingsStore,
  proStore,
  squadsStore,
  playerDatabaseStore,
  badgeActions,
}: AppStores): Promise<void> {
  // Settings come first, so that a database failure is explained in the user's language.
  await Promise.all([
    settingsStore.getState().loadSettings(),
    proStore.getState().loadCachedEntitlement(),
  ]);
  await migrateDatabase(services.sqlDatabase);
  await Promise.all([
    squadsStore.getState().loadSquadList(),
    playerDatabaseStore.getState().loadInstalledDatabase(),
  ]);

  void proStore.getState().refreshEntitlement();
  void badgeActions.deleteUnusedPhotos();
  if (playerDatabaseStore.getState().dbMeta === null) {
    void playerDatabaseStore.getState().downloadDatabase();
  } else {
    // This only frees the space of an interrupted refresh, so a failure affects nothing else.
    clearStagedSnapshot(services.sqlDatabase).catch((error: unknown) =>
      services.logger.logError('clearStagedSnapshot', error),
    );
  }
}
