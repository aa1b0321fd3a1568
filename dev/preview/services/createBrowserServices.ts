import { nanoid } from 'nanoid/non-secure';

import type { AppServices } from '../../../src/services/appServices';
import type { DeviceLocale } from '../../../src/services/deviceLocale';
import { consoleLogger } from '../../../src/services/logger';
import { FAKE_SERVER_PORT } from '../../fakes/fakeServerSwitches';
import { BrowserDatePicker, BrowserGradientBackground } from './browserComponents';
import { createBrowserFileStorage } from './browserFileStorage';
import { capturePng, downloadImage, pickPhoto } from './browserImages';
import { openBrowserSqlDatabase } from './browserSqlDatabase';

function getDeviceLocale(): DeviceLocale {
  const regionCode = new Intl.Locale(navigator.language).maximize().region ?? 'GB';
  return {
    languageCodes: navigator.languages.map((tag) => new Intl.Locale(tag).language),
    regionCode,
    // A browser does not report the user's currency.
    currencyCodes: [],
    usesMetricSystem: regionCode !== 'US',
  };
}

/** Once signal aborts, the services write neither the database nor a key. */
export async function createBrowserServices(
  signal: AbortSignal,
): Promise<Omit<AppServices, 'billing' | 'adSlot' | 'networkMonitor' | 'useTextScale'>> {
  const [sqlDatabase, fileStorage] = await Promise.all([
    openBrowserSqlDatabase(signal),
    createBrowserFileStorage(),
  ]);
  return {
    sqlDatabase,
    fileStorage,
    keyValueStorage: {
      getItem: (key) => Promise.resolve(localStorage.getItem(key)),
      setItem(key, value) {
        if (!signal.aborted) {
          localStorage.setItem(key, value);
        }
        return Promise.resolve();
      },
    },
    viewCapture: { capturePng },
    photoLibrary: {
      pickPhoto,
      // A picked photo is a data URI, which has no file.
      deletePickedPhoto: () => Promise.resolve(),
      saveImage: (uri) => downloadImage(uri, 'saved.png').then(() => 'saved'),
    },
    shareSheet: {
      shareImage: (uri) => downloadImage(uri, 'shared.png'),
      // The clipboard substitutes for a chat, so that the message can be pasted.
      shareText: (text) => navigator.clipboard.writeText(text),
    },
    haptics: { playFeedback: (kind) => console.info(`Haptic feedback: ${kind}`) },
    deviceLocale: getDeviceLocale(),
    logger: consoleLogger,
    backendUrl: `http://${location.hostname}:${FAKE_SERVER_PORT}`,
    clock: { getNow: () => new Date() },
    createId: nanoid,
    openAppSettings: () => Promise.resolve(console.info('A phone opens the app settings here')),
    applyAppearance: (appearance) => {
      document.documentElement.style.colorScheme =
        appearance === 'system' ? 'light dark' : appearance;
    },
    DatePicker: BrowserDatePicker,
    GradientBackground: BrowserGradientBackground,
  };
}
