import RNFS from 'react-native-fs';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { ViewCapture } from '../viewCapture';
import { allocateCacheFile, toFileUri } from './files';

/** On Android the receiving app reads a shared file after the share sheet has closed. */
export const RETAINED_EXPORT_COUNT = 3;

export const nativeViewCapture: ViewCapture = {
  async capturePng(view, widthPx, heightPx) {
    const capturedUri = await captureRef(view, {
      width: widthPx,
      height: heightPx,
      sizeUnit: 'px',
      format: 'png',
    });
    try {
      // Android may capture into the external cache, which react-native-share cannot expose.
      const path = await allocateCacheFile({
        directoryName: 'exports',
        extension: 'png',
        retainedFileCount: RETAINED_EXPORT_COUNT,
      });
      await RNFS.copyFile(capturedUri, path);
      return toFileUri(path);
    } finally {
      releaseCapture(capturedUri);
    }
  },
};
