import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { nanoid } from 'nanoid/non-secure';
import { Appearance, Linking, useWindowDimensions } from 'react-native';

import { BACKEND_URL } from '../../config';
import type { AppServices } from '../appServices';
import { consoleLogger } from '../logger';
import { createNativeNetworkMonitor } from './createNativeNetworkMonitor';
import { createNativeSqlDatabase } from './createNativeSqlDatabase';
import { nativeBilling } from './nativeBilling';
import { NativeDatePicker } from './NativeDatePicker';
import { nativeFileStorage } from './nativeFileStorage';
import { NativeGradientBackground } from './NativeGradientBackground';
import { nativeHaptics } from './nativeHaptics';
import { nativePhotoLibrary } from './nativePhotoLibrary';
import { nativeShareSheet } from './nativeShareSheet';
import { nativeViewCapture } from './nativeViewCapture';
import { readDeviceLocale } from './readDeviceLocale';

function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

export function createNativeServices(): Omit<AppServices, 'adSlot'> {
  return {
    sqlDatabase: createNativeSqlDatabase(),
    // The library's default store is excluded from iOS backups. A named store is not.
    keyValueStorage: createAsyncStorage('squadsheet'),
    fileStorage: nativeFileStorage,
    networkMonitor: createNativeNetworkMonitor(),
    billing: nativeBilling,
    viewCapture: nativeViewCapture,
    photoLibrary: nativePhotoLibrary,
    shareSheet: nativeShareSheet,
    haptics: nativeHaptics,
    deviceLocale: readDeviceLocale(),
    logger: consoleLogger,
    backendUrl: BACKEND_URL,
    clock: { getNow: () => new Date() },
    createId: () => nanoid(),
    openAppSettings: () => Linking.openSettings(),
    applyAppearance: (appearance) =>
      Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance),
    useTextScale,
    DatePicker: NativeDatePicker,
    GradientBackground: NativeGradientBackground,
  };
}
