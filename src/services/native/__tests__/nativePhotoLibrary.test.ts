import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, type PermissionStatus } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import { nativePhotoLibrary } from '../nativePhotoLibrary';
import { files } from './fakeFileSystem';
import { PLATFORMS, setPlatform } from './setPlatform';

jest.mock('@react-native-camera-roll/camera-roll', () => ({
  CameraRoll: { saveAsset: jest.fn() },
}));
jest.mock('react-native-fs', () => jest.requireActual('./fakeFileSystem').fakeFileSystem);
jest.mock('react-native-image-picker', () => ({ launchImageLibrary: jest.fn() }));

const IMAGE_URI = 'file:///cache/exports/squad.png';
const saveAsset = jest.mocked(CameraRoll).saveAsset;

function setSaveErrorCode(code: string) {
  saveAsset.mockRejectedValue(Object.assign(new Error(code), { code }));
}

function setPermissionStatus(status: PermissionStatus) {
  return jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(status);
}

beforeEach(() => {
  jest.restoreAllMocks();
  saveAsset.mockReset();
});

describe('saveImage on iOS', () => {
  beforeEach(() => setPlatform('ios'));

  it('saves without an album, so add-only access suffices', async () => {
    expect(await nativePhotoLibrary.saveImage(IMAGE_URI)).toBe('saved');
    expect(saveAsset).toHaveBeenCalledWith(IMAGE_URI, { type: 'photo' });
  });

  it.each(['E_PHOTO_LIBRARY_AUTH_DENIED', 'E_PHOTO_LIBRARY_AUTH_RESTRICTED'])(
    'reports %s as a denial',
    async (code) => {
      setSaveErrorCode(code);

      expect(await nativePhotoLibrary.saveImage(IMAGE_URI)).toBe('denied');
    },
  );

  it('rejects on any other failure', async () => {
    setSaveErrorCode('E_UNABLE_TO_SAVE');

    await expect(nativePhotoLibrary.saveImage(IMAGE_URI)).rejects.toThrow('E_UNABLE_TO_SAVE');
  });
});

describe('saveImage on Android', () => {
  it('requests no permission from API level 29', async () => {
    setPlatform('android', 29);
    const requestPermission = setPermissionStatus('denied');

    expect(await nativePhotoLibrary.saveImage(IMAGE_URI)).toBe('saved');
    expect(requestPermission).not.toHaveBeenCalled();
  });

  it('saves on API level 28 once storage access is granted', async () => {
    setPlatform('android', 28);
    const requestPermission = setPermissionStatus('granted');

    expect(await nativePhotoLibrary.saveImage(IMAGE_URI)).toBe('saved');
    expect(requestPermission).toHaveBeenCalledWith('android.permission.WRITE_EXTERNAL_STORAGE');
  });

  it.each(['denied', 'never_ask_again'] as const)('reports %s as a denial', async (status) => {
    setPlatform('android', 28);
    setPermissionStatus(status);

    expect(await nativePhotoLibrary.saveImage(IMAGE_URI)).toBe('denied');
    expect(saveAsset).not.toHaveBeenCalled();
  });
});

describe.each(PLATFORMS)('pickPhoto on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  it('returns the URI of a downscaled photo', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ assets: [{ uri: 'file:///tmp/a.jpg' }] });

    expect(await nativePhotoLibrary.pickPhoto()).toBe('file:///tmp/a.jpg');
    expect(launchImageLibrary).toHaveBeenLastCalledWith(
      expect.objectContaining({ maxWidth: 1024, maxHeight: 1024 }),
    );
  });

  it('returns null when the user cancels', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ didCancel: true });

    expect(await nativePhotoLibrary.pickPhoto()).toBeNull();
  });

  it('rejects when the library resolves with an error code', async () => {
    jest.mocked(launchImageLibrary).mockResolvedValue({ errorCode: 'others' });

    await expect(nativePhotoLibrary.pickPhoto()).rejects.toThrow('errorCode others');
  });
});

it('deletes a picked photo by its percent-encoded URI', async () => {
  files.set('/tmp/picked photo.jpg', 'bytes');

  await nativePhotoLibrary.deletePickedPhoto('file:///tmp/picked%20photo.jpg');

  expect(files.size).toBe(0);
});
