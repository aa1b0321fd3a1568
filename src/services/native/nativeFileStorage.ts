import RNFS from 'react-native-fs';

import type { DownloadOptions, FileStorage } from '../fileStorage';
import { allocateCacheFile, deleteFileIfExists, listFileNames, toFileUri } from './files';

/** Longer than the caller's timeout, which exceeds the library's 5 s and 15 s defaults. */
const SOCKET_TIMEOUT_MS = 60_000;
const PROGRESS_INTERVAL_MS = 100;

/** Resolved on each run, because an iOS update can move the app's container. */
const PHOTO_DIRECTORY_PATH = `${RNFS.DocumentDirectoryPath}/photos`;

function getPhotoPath(fileName: string): string {
  return `${PHOTO_DIRECTORY_PATH}/${fileName}`;
}

/** Resolves to the HTTP status. The file is written only for a successful status. */
async function downloadFile(
  url: string,
  path: string,
  { signal, onProgress }: DownloadOptions,
): Promise<number> {
  if (signal.aborted) {
    throw new Error(`The download of ${url} was aborted before it started`);
  }
  let rejectDownload: (error: Error) => void;
  const interruption = new Promise<never>((_resolve, reject) => {
    rejectDownload = reject;
  });
  const { jobId, promise } = RNFS.downloadFile({
    fromUrl: url,
    toFile: path,
    connectionTimeout: SOCKET_TIMEOUT_MS,
    readTimeout: SOCKET_TIMEOUT_MS,
    progressInterval: PROGRESS_INTERVAL_MS,
    // iOS reports progress only when begin is set.
    begin: () => onProgress(0),
    progress: ({ bytesWritten }) => onProgress(bytesWritten),
    // When iOS could resume a failed download, it calls only this and never settles the promise.
    resumable: () => rejectDownload(new Error(`The download of ${url} was interrupted`)),
  });
  const stopDownload = (): void => RNFS.stopDownload(jobId);
  signal.addEventListener('abort', stopDownload);
  try {
    return (await Promise.race([promise, interruption])).statusCode;
  } finally {
    signal.removeEventListener('abort', stopDownload);
  }
}

/** fetch decodes UTF-8 natively. RNFS.readFile does it in JavaScript, at over 1 s per megabyte. */
async function readTextFile(path: string): Promise<string> {
  const response = await fetch(toFileUri(path));
  return response.text();
}

export const nativeFileStorage: FileStorage = {
  async downloadText(url, options) {
    const path = await allocateCacheFile({
      directoryName: 'downloads',
      extension: 'json',
      retainedFileCount: 0,
    });
    try {
      const statusCode = await downloadFile(url, path, options);
      return { statusCode, text: statusCode === 200 ? await readTextFile(path) : '' };
    } finally {
      await deleteFileIfExists(path);
    }
  },
  getFreeBytes: async () => (await RNFS.getFSInfo()).freeSpace,
  async importPhoto(sourceUri, fileName) {
    const path = getPhotoPath(fileName);
    await RNFS.mkdir(PHOTO_DIRECTORY_PATH);
    // copyFile does not overwrite on iOS.
    await deleteFileIfExists(path);
    await RNFS.copyFile(sourceUri, path);
  },
  getPhotoUri: (fileName) => toFileUri(getPhotoPath(fileName)),
  listPhotoFileNames: () => listFileNames(PHOTO_DIRECTORY_PATH),
  deletePhoto: (fileName) => deleteFileIfExists(getPhotoPath(fileName)),
};
