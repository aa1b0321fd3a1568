import { View } from 'react-native';

import { createFakeAdSlot } from '../dev/fakes/createFakeAdSlot';
import { createFakeBilling } from '../dev/fakes/createFakeBilling';
import { applyDeviceSwitches, createDeviceSwitches } from '../dev/fakes/deviceSwitches';
import type { DeviceLocale } from '../src/services/deviceLocale';
import type { SqlDatabase } from '../src/services/sqlDatabase';
import type { Snapshot } from '../src/types/snapshot';

export const TEST_NOW = new Date(2026, 0, 15, 12);

const BRITISH_LOCALE: DeviceLocale = {
  languageCodes: ['en'],
  regionCode: 'GB',
  currencyCodes: ['EUR'],
  usesMetricSystem: true,
};

/** In-memory services. `fakes` holds their state, switches and mock functions. */
export function createTestServices(
  sqlDatabase: SqlDatabase,
  snapshot: Snapshot,
  deviceLocale = BRITISH_LOCALE,
) {
  let idCount = 0;
  const fakes = {
    billing: createFakeBilling(),
    device: createDeviceSwitches(),
    backend: { snapshot, statusCode: 200 },
    storedValues: new Map<string, string>(),
    photoUrisByFileName: new Map<string, string>(),
    capturePng: jest.fn().mockResolvedValue('file:///cache/capture.png'),
    saveImage: jest.fn().mockResolvedValue('saved'),
    pickPhoto: jest.fn().mockResolvedValue('file:///tmp/picked.jpg'),
    deletePickedPhoto: jest.fn().mockResolvedValue(undefined),
    shareImage: jest.fn().mockResolvedValue(undefined),
    shareText: jest.fn().mockResolvedValue(undefined),
    playFeedback: jest.fn(),
    logError: jest.fn(),
    openAppSettings: jest.fn().mockResolvedValue(undefined),
  };
  const { billing, device, backend, storedValues, photoUrisByFileName } = fakes;

  function getVersionText() {
    const sizeBytes = Buffer.byteLength(JSON.stringify(backend.snapshot));
    return JSON.stringify({ version: backend.snapshot.dbMeta.version, sizeBytes });
  }

  const services = applyDeviceSwitches(
    {
      sqlDatabase,
      keyValueStorage: {
        getItem: async (key) => storedValues.get(key) ?? null,
        setItem: async (key, value) => void storedValues.set(key, value),
      },
      fileStorage: {
        downloadText: async (url) => ({
          statusCode: backend.statusCode,
          text: url.endsWith('/db/version') ? getVersionText() : JSON.stringify(backend.snapshot),
        }),
        getFreeBytes: async () => Number.MAX_SAFE_INTEGER,
        importPhoto: async (uri, fileName) => void photoUrisByFileName.set(fileName, uri),
        getPhotoUri: (fileName) => `file:///documents/photos/${fileName}`,
        listPhotoFileNames: async () => [...photoUrisByFileName.keys()],
        deletePhoto: async (fileName) => void photoUrisByFileName.delete(fileName),
      },
      billing,
      adSlot: createFakeAdSlot(device),
      viewCapture: { capturePng: fakes.capturePng },
      photoLibrary: {
        saveImage: fakes.saveImage,
        pickPhoto: fakes.pickPhoto,
        deletePickedPhoto: fakes.deletePickedPhoto,
      },
      shareSheet: { shareImage: fakes.shareImage, shareText: fakes.shareText },
      haptics: { playFeedback: fakes.playFeedback },
      deviceLocale,
      logger: { logError: fakes.logError },
      backendUrl: 'http://127.0.0.1',
      clock: { getNow: () => TEST_NOW },
      createId: () => `id-${++idCount}`,
      openAppSettings: fakes.openAppSettings,
      applyAppearance: jest.fn(),
      // fireEvent(screen.getByTestId('date-picker'), 'change', '2003-01-01') picks a date.
      DatePicker: (props) => <View testID="date-picker" {...props} />,
      GradientBackground: () => null,
    },
    device,
  );
  return { services, fakes };
}
