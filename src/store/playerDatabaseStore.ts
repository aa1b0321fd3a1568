import { createStore, type StoreApi } from 'zustand';

import type { CatalogRepository } from '../api/database/catalogRepository';
import {
  activateStagedSnapshot,
  clearStagedSnapshot,
  stageSnapshot,
} from '../api/database/snapshotInstaller';
import type { WriteQueue } from '../api/database/writeQueue';
import { createSnapshotClient } from '../api/snapshot/snapshotClient';
import { SnapshotError, type SnapshotFailure } from '../api/snapshot/snapshotError';
import type { AppServices } from '../services/appServices';
import { isStorageFullError } from '../services/fileStorage';
import type { Player } from '../types/player';
import type { DbMeta, ExchangeRate, SnapshotVersion } from '../types/snapshot';

/** The part of the progress bar that the download fills. The install fills the rest. */
const DOWNLOAD_PROGRESS_SHARE = 0.7;

type DownloadFailure = SnapshotFailure | 'installFailed';

type DownloadStatus =
  | { phase: 'idle' | 'upToDate' }
  /** droppedPlayers are the squad members that became custom copies. */
  | { phase: 'updated'; droppedPlayers: readonly Player[] }
  | { phase: 'downloading'; fraction: number }
  | { phase: 'failed'; reason: DownloadFailure };

export interface PlayerDatabaseState {
  /** Null until the first download has succeeded. */
  dbMeta: DbMeta | null;
  rates: readonly ExchangeRate[];
  downloadStatus: DownloadStatus;
  loadInstalledDatabase: () => Promise<void>;
  /** True for the first download, and for a Pro user's refresh. */
  canDownload: () => boolean;
  /** Never rejects: the outcome is in downloadStatus. Does nothing unless canDownload(). */
  downloadDatabase: () => Promise<void>;
  /** Downloads the installed version again if its rows are incomplete. Free for every user. */
  reinstallIfNeeded: () => Promise<void>;
  /** Resets downloadStatus if its phase is 'updated', after the user has seen it. */
  clearUpdatedStatus: () => void;
}

interface Dependencies {
  services: AppServices;
  catalogRepository: CatalogRepository;
  writeQueue: WriteQueue;
  getIsPro: () => boolean;
  /** Runs inside the write queue, directly after the new rows are activated. Must not reject. */
  onActivated: () => Promise<void>;
}

function getFailureReason(error: unknown): DownloadFailure {
  if (error instanceof SnapshotError) {
    return error.reason;
  }
  return isStorageFullError(error) ? 'storageFull' : 'installFailed';
}

export function createPlayerDatabaseStore({
  services,
  catalogRepository,
  writeQueue,
  getIsPro,
  onActivated,
}: Dependencies): StoreApi<PlayerDatabaseState> {
  const { sqlDatabase, clock, logger } = services;
  const client = createSnapshotClient(services);

  return createStore<PlayerDatabaseState>((set, get) => {
    function setProgress(fraction: number): void {
      set({ downloadStatus: { phase: 'downloading', fraction } });
    }

    async function installVersion(version: SnapshotVersion): Promise<Player[]> {
      const snapshot = await client.downloadSnapshot(version, (fraction) =>
        setProgress(fraction * DOWNLOAD_PROGRESS_SHARE),
      );
      const dbMeta = {
        ...version,
        season: snapshot.dbMeta.season,
        playerCount: snapshot.players.length,
        downloadedAt: clock.getNow().toISOString(),
      };
      try {
        await stageSnapshot(sqlDatabase, snapshot, (fraction) =>
          setProgress(DOWNLOAD_PROGRESS_SHARE + fraction * (1 - DOWNLOAD_PROGRESS_SHARE)),
        );
        return await writeQueue.enqueue(async () => {
          const droppedPlayers = await activateStagedSnapshot(sqlDatabase, dbMeta);
          set({ dbMeta, rates: snapshot.rates });
          await onActivated();
          return droppedPlayers;
        });
      } catch (error) {
        // The install error is the one to report. The next install clears the tables again.
        await clearStagedSnapshot(sqlDatabase).catch((clearError: unknown) =>
          logger.logError('clearStagedSnapshot', clearError),
        );
        throw error;
      }
    }

    return {
      dbMeta: null,
      rates: [],
      downloadStatus: { phase: 'idle' },

      async loadInstalledDatabase() {
        const [dbMeta, rates] = await Promise.all([
          catalogRepository.getDbMeta(),
          catalogRepository.listRates(),
        ]);
        set({ dbMeta, rates });
      },

      async reinstallIfNeeded() {
        const needsReinstall = await catalogRepository.needsReinstall();
        const { dbMeta, downloadStatus } = get();
        if (needsReinstall && dbMeta && downloadStatus.phase !== 'downloading') {
          setProgress(0);
          await installVersion(dbMeta).finally(() => set({ downloadStatus: { phase: 'idle' } }));
        }
      },

      clearUpdatedStatus() {
        if (get().downloadStatus.phase === 'updated') {
          set({ downloadStatus: { phase: 'idle' } });
        }
      },

      canDownload: () => get().dbMeta === null || getIsPro(),

      async downloadDatabase() {
        if (get().downloadStatus.phase === 'downloading' || !get().canDownload()) {
          return;
        }
        setProgress(0);
        try {
          const version = await client.fetchVersion();
          set({
            downloadStatus:
              version.version === get().dbMeta?.version
                ? { phase: 'upToDate' }
                : { phase: 'updated', droppedPlayers: await installVersion(version) },
          });
        } catch (error) {
          logger.logError('downloadDatabase', error);
          set({ downloadStatus: { phase: 'failed', reason: getFailureReason(error) } });
        }
      },
    };
  });
}
