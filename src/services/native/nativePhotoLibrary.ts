import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { PermissionsAndroid, Platform } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

import type { PhotoLibrary } from '../photoLibrary';
import { deleteFileIfExists, toFilePath } from './files';

const LAST_API_LEVEL_WITH_STORAGE_PERMISSION = 28;
const IOS_DENIAL_CODES: unknown[] = [
  'E_PHOTO_LIBRARY_AUTH_DENIED',
  'E_PHOTO_LIBRARY_AUTH_RESTRICTED',
];
const MAX_PHOTO_SIZE_PX = 1024;

/** Resolves to false on a denial. On iOS, saveAsset requests add-only access itself. */
async function requestStoragePermission(): Promise<boolean> {
  if (Platform.OS !== 'android' || Platform.Version > LAST_API_LEVEL_WITH_STORAGE_PERMISSION) {
    return true;
  }
  return (
    (await PermissionsAndroid.request('android.permission.WRITE_EXTERNAL_STORAGE')) === 'granted'
  );
}

function isDenialError(error: unknown): boolean {
  return error instanceof Error && 'code' in error && IOS_DENIAL_CODES.includes(error.code);
}

export const nativePhotoLibrary: PhotoLibrary = {
  async saveImage(uri) {
    if (!(await requestStoragePermission())) {
      return 'denied';
    }
    try {
      // An album option would need read access. The patched iOS module resolves without an asset.
      await CameraRoll.saveAsset(uri, { type: 'photo' });
      return 'saved';
    } catch (error) {
      if (isDenialError(error)) {
        return 'denied';
      }
      throw error;
    }
  },
  async pickPhoto() {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: 1,
      maxWidth: MAX_PHOTO_SIZE_PX,
      maxHeight: MAX_PHOTO_SIZE_PX,
      quality: 0.8,
    });
    if (didCancel) {
      return null;
    }
    const uri = assets?.[0]?.uri;
    if (uri === undefined) {
      throw new Error(
        `launchImageLibrary returned no photo: errorCode ${errorCode}, errorMessage ${errorMessage}`,
      );
    }
    return uri;
  },
  deletePickedPhoto: (uri) => deleteFileIfExists(toFilePath(uri)),
};
