import type { ComponentType } from 'react';

import type { DatePickerProps, GradientBackgroundProps } from '../types/injectedComponents';
import type { Appearance } from '../types/settings';
import type { AdSlot } from './adSlot';
import type { Billing } from './billing';
import type { DeviceLocale } from './deviceLocale';
import type { FileStorage } from './fileStorage';
import type { Haptics } from './haptics';
import type { KeyValueStorage } from './keyValueStorage';
import type { Logger } from './logger';
import type { NetworkMonitor } from './networkMonitor';
import type { PhotoLibrary } from './photoLibrary';
import type { ShareSheet } from './shareSheet';
import type { SqlDatabase } from './sqlDatabase';
import type { ViewCapture } from './viewCapture';

/** The platform-dependent services. Each entry point passes its own implementations. */
export interface AppServices {
  sqlDatabase: SqlDatabase;
  keyValueStorage: KeyValueStorage;
  fileStorage: FileStorage;
  networkMonitor: NetworkMonitor;
  billing: Billing;
  adSlot: AdSlot;
  viewCapture: ViewCapture;
  photoLibrary: PhotoLibrary;
  shareSheet: ShareSheet;
  haptics: Haptics;
  deviceLocale: DeviceLocale;
  logger: Logger;
  /** Base URL of the player database API, without a trailing slash. */
  backendUrl: string;
  clock: { getNow: () => Date };
  createId: () => string;
  openAppSettings: () => Promise<void>;
  /** Makes system controls, such as the date dialog, follow the app's appearance setting. */
  applyAppearance: (appearance: Appearance) => void;
  /** A hook that returns the system text size as a factor, 1 by default. */
  useTextScale: () => number;
  DatePicker: ComponentType<DatePickerProps>;
  GradientBackground: ComponentType<GradientBackgroundProps>;
}
