import { QueryClientProvider } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import type { AppServices } from '../services/appServices';
import { createAppStores, type AppStores } from './createAppStores';
import type { PickerState } from './pickerStore';
import type { PlayerDatabaseState } from './playerDatabaseStore';
import { selectIsPro, type ProState } from './proStore';
import type { SettingsState } from './settingsStore';
import type { SquadsState } from './squadsStore';

const StoresContext = createContext<AppStores | null>(null);

export function StoreProvider({
  services,
  children,
}: PropsWithChildren<{ services: AppServices }>): ReactElement {
  const [stores] = useState(() => createAppStores(services));

  useEffect(() => {
    const { refreshEntitlement, retryFailedCacheWrite } = stores.proStore.getState();
    const unsubscribeFromBilling = stores.services.billing.subscribeToUpdates(
      () => void refreshEntitlement(),
    );
    const appStateSubscription = AppState.addEventListener('change', (appState) => {
      // Retries for every appState, because the system may terminate the process after
      // 'background'.
      void stores.playerActions.retryFailedSaves();
      void retryFailedCacheWrite();
      if (appState === 'active') {
        void refreshEntitlement();
      }
    });
    return () => {
      unsubscribeFromBilling();
      appStateSubscription.remove();
    };
  }, [stores]);

  return (
    <StoresContext value={stores}>
      <QueryClientProvider client={stores.queryClient}>{children}</QueryClientProvider>
    </StoresContext>
  );
}

export function useAppStores(): AppStores {
  const stores = useContext(StoresContext);
  if (!stores) {
    throw new Error('useAppStores must be called inside StoreProvider');
  }
  return stores;
}

export function useServices(): AppServices {
  return useAppStores().services;
}

export function useSquadsStore<Slice>(selector: (state: SquadsState) => Slice): Slice {
  return useStore(useAppStores().squadsStore, selector);
}

export function useSettingsStore<Slice>(selector: (state: SettingsState) => Slice): Slice {
  return useStore(useAppStores().settingsStore, selector);
}

export function usePlayerDatabaseStore<Slice>(
  selector: (state: PlayerDatabaseState) => Slice,
): Slice {
  return useStore(useAppStores().playerDatabaseStore, selector);
}

export function usePickerStore<Slice>(selector: (state: PickerState) => Slice): Slice {
  return useStore(useAppStores().pickerStore, selector);
}

export function useProStore<Slice>(selector: (state: ProState) => Slice): Slice {
  return useStore(useAppStores().proStore, selector);
}

export function useIsPro(): boolean {
  return useProStore(selectIsPro);
}
