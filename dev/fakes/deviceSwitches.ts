import { createStore, useStore, type StoreApi } from 'zustand';

import type { AppServices } from '../../src/services/appServices';

export interface DeviceSwitches {
  isOffline: boolean;
  isPhotoAccessDenied: boolean;
  isCaptureFailing: boolean;
  isStorageFull: boolean;
  isAdFailing: boolean;
  /** Shows the release build's Pro promotion instead of placeholder ads. */
  isHouseAd: boolean;
  textScale: number;
}

export function createDeviceSwitches(): StoreApi<DeviceSwitches> {
  return createStore<DeviceSwitches>(() => ({
    isOffline: false,
    isPhotoAccessDenied: false,
    isCaptureFailing: false,
    isStorageFull: false,
    isAdFailing: false,
    isHouseAd: false,
    textScale: 1,
  }));
}

type BaseServices = Omit<AppServices, 'networkMonitor' | 'useTextScale'>;

/** Wraps services so that they reject with the native errors while a switch is on. */
export function applyDeviceSwitches(
  services: BaseServices,
  switches: StoreApi<DeviceSwitches>,
): AppServices {
  const { sqlDatabase, keyValueStorage, fileStorage, viewCapture, photoLibrary } = services;

  function wrapWithFailureSwitch<Parameters extends unknown[], Result>(
    switchName: keyof DeviceSwitches,
    message: string,
    operation: (...parameters: Parameters) => Promise<Result>,
  ): (...parameters: Parameters) => Promise<Result> {
    return (...parameters) =>
      switches.getState()[switchName]
        ? Promise.reject(new Error(message))
        : operation(...parameters);
  }

  const diskFullMessage = 'ENOSPC: no space left on device';
  const offlineMessage = 'Network request failed';
  const saveImage = wrapWithFailureSwitch('isStorageFull', diskFullMessage, photoLibrary.saveImage);
  return {
    ...services,
    sqlDatabase: {
      ...sqlDatabase,
      executeBatch: wrapWithFailureSwitch(
        'isStorageFull',
        'database or disk is full',
        sqlDatabase.executeBatch,
      ),
    },
    keyValueStorage: {
      ...keyValueStorage,
      setItem: wrapWithFailureSwitch('isStorageFull', diskFullMessage, keyValueStorage.setItem),
    },
    fileStorage: {
      ...fileStorage,
      downloadText: wrapWithFailureSwitch('isOffline', offlineMessage, fileStorage.downloadText),
      importPhoto: wrapWithFailureSwitch('isStorageFull', diskFullMessage, fileStorage.importPhoto),
      getFreeBytes: async () =>
        switches.getState().isStorageFull ? 0 : fileStorage.getFreeBytes(),
    },
    networkMonitor: { isOffline: () => Promise.resolve(switches.getState().isOffline) },
    viewCapture: {
      capturePng: wrapWithFailureSwitch(
        'isCaptureFailing',
        'Failed to capture view snapshot',
        viewCapture.capturePng,
      ),
    },
    photoLibrary: {
      ...photoLibrary,
      saveImage: async (uri) =>
        switches.getState().isPhotoAccessDenied ? 'denied' : saveImage(uri),
    },
    useTextScale: () => useStore(switches, (state) => state.textScale),
  };
}
