import type { StoreApi } from 'zustand';

import { isCorruptionError } from '../api/database/isCorruptionError';
import {
  checkSearchIndex,
  rebuildSearchIndex,
  repairCatalog,
  type CheckDepth,
} from '../api/database/repairDatabase';
import type { WriteQueue } from '../api/database/writeQueue';
import type { AppServices } from '../services/appServices';
import type { PlayerDatabaseState } from './playerDatabaseStore';

/** Restores replaceable data: the catalog by a fresh download, and the search index by a rebuild. */
export interface DatabaseRepair {
  /** Checks the catalog and the index, then starts any download that is due. Never rejects. */
  checkDatabase: () => Promise<void>;
  /** Repairs, once in a launch, when a read failed because stored data is corrupt. */
  handleReadError: (error: unknown) => void;
}

interface Dependencies {
  services: Pick<AppServices, 'sqlDatabase' | 'logger'>;
  writeQueue: WriteQueue;
  playerDatabaseStore: StoreApi<PlayerDatabaseState>;
  onRepaired: () => void;
}

export function createDatabaseRepair({
  services: { sqlDatabase, logger },
  writeQueue,
  playerDatabaseStore,
  onRepaired,
}: Dependencies): DatabaseRepair {
  let hasHandledReadError = false;

  async function repairDatabase(depth: CheckDepth): Promise<void> {
    const corruptTables = await repairCatalog(sqlDatabase, depth);
    // checkSearchIndex reads only part of the index, so it cannot rule out the failed read.
    const indexStatus = depth === 'full' ? 'corrupt' : await checkSearchIndex(sqlDatabase);
    if (indexStatus !== 'complete') {
      await rebuildSearchIndex(sqlDatabase);
    }
    if (indexStatus === 'corrupt') {
      corruptTables.push('player_search');
    }
    if (corruptTables.length > 0) {
      logger.logError('checkDatabase', `Recreated the tables ${corruptTables.join(', ')}`);
      await playerDatabaseStore.getState().loadInstalledDatabase();
    }
    if (corruptTables.length > 0 || indexStatus !== 'complete') {
      onRepaired();
    }
  }

  async function checkDatabase(depth: CheckDepth): Promise<void> {
    await writeQueue
      .enqueue(() => repairDatabase(depth))
      .catch((error: unknown) => logger.logError('repairDatabase', error));
    const { dbMeta, downloadDatabase, reinstallIfNeeded } = playerDatabaseStore.getState();
    await (dbMeta === null ? downloadDatabase() : reinstallIfNeeded()).catch((error: unknown) =>
      logger.logError('reinstallIfNeeded', error),
    );
  }

  return {
    checkDatabase: () => checkDatabase('quick'),

    handleReadError(error) {
      if (isCorruptionError(error) && !hasHandledReadError) {
        hasHandledReadError = true;
        void checkDatabase('full');
      }
    },
  };
}
