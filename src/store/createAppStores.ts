import { MutationCache, notifyManager, QueryCache, QueryClient } from '@tanstack/react-query';
import type { StoreApi } from 'zustand';

import { createCatalogRepository, type CatalogRepository } from '../api/database/catalogRepository';
import { createPlayerRepository, type PlayerRepository } from '../api/database/playerRepository';
import { createSquadRepository, type SquadRepository } from '../api/database/squadRepository';
import { createWriteQueue } from '../api/database/writeQueue';
import type { AppServices } from '../services/appServices';
import { createBadgeActions, type BadgeActions } from './badgeActions';
import { createDatabaseRepair, type DatabaseRepair } from './databaseRepair';
import { createExportCounter, type ExportCounter } from './exportCounter';
import { createPickerStore, type PickerState } from './pickerStore';
import { createPlayerActions, type PlayerActions } from './playerActions';
import { createPlayerDatabaseStore, type PlayerDatabaseState } from './playerDatabaseStore';
import { createProStore, selectIsPro, type ProState } from './proStore';
import { createSettingsStore, type SettingsState } from './settingsStore';
import { createSquadsStore, type SquadsState } from './squadsStore';

// With the default timer, a second tap can arrive before a pending mutation disables its button.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export interface AppStores {
  services: AppServices;
  /** Caches reads of the repositories. Invalidated whenever player rows change. */
  queryClient: QueryClient;
  squadRepository: SquadRepository;
  playerRepository: PlayerRepository;
  catalogRepository: CatalogRepository;
  settingsStore: StoreApi<SettingsState>;
  proStore: StoreApi<ProState>;
  squadsStore: StoreApi<SquadsState>;
  playerDatabaseStore: StoreApi<PlayerDatabaseState>;
  databaseRepair: DatabaseRepair;
  pickerStore: StoreApi<PickerState>;
  playerActions: PlayerActions;
  badgeActions: BadgeActions;
  exportCounter: ExportCounter;
}

export function createAppStores(services: AppServices): AppStores {
  const { logger } = services;
  const queryClient = new QueryClient({
    queryCache: new QueryCache({
      // Only the first part of a key is logged, because the others can hold the user's text.
      onError: (error, { queryKey }) => {
        logger.logError(`query ${String(queryKey[0])}`, error);
        databaseRepair.handleReadError(error);
      },
    }),
    mutationCache: new MutationCache({ onError: (error) => logger.logError('mutation', error) }),
    // Queries read local storage, so they need neither a network nor a retry.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, gcTime: 0 },
      // A finite gcTime would poll for as long as a mutation is pending after its screen unmounts.
      mutations: { networkMode: 'always', gcTime: Infinity },
    },
  });
  const writeQueue = createWriteQueue();
  const squadRepository = createSquadRepository(services.sqlDatabase);
  const playerRepository = createPlayerRepository(services.sqlDatabase);
  const catalogRepository = createCatalogRepository(services.sqlDatabase);

  const proStore = createProStore(services);
  const getIsPro = (): boolean => selectIsPro(proStore.getState());
  const onPlayersChanged = (): void => void queryClient.invalidateQueries();
  const squadsStore = createSquadsStore({
    services,
    squadRepository,
    writeQueue,
    getIsPro,
    onPlayersChanged,
  });
  const playerActions = createPlayerActions({
    playerRepository,
    writeQueue,
    squadsStore,
    logger,
    onPlayersChanged,
  });
  const playerDatabaseStore = createPlayerDatabaseStore({
    services,
    catalogRepository,
    writeQueue,
    getIsPro,
    onActivated: playerActions.applyDatabaseRefresh,
  });
  const databaseRepair = createDatabaseRepair({
    services,
    writeQueue,
    playerDatabaseStore,
    onRepaired: () => void queryClient.invalidateQueries(),
  });

  return {
    services,
    queryClient,
    squadRepository,
    playerRepository,
    catalogRepository,
    settingsStore: createSettingsStore(services),
    proStore,
    squadsStore,
    playerDatabaseStore,
    databaseRepair,
    playerActions,
    pickerStore: createPickerStore(),
    badgeActions: createBadgeActions({ services, squadRepository, writeQueue, squadsStore }),
    exportCounter: createExportCounter(services, getIsPro),
  };
}
