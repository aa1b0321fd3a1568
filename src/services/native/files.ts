import { nanoid } from 'nanoid/non-secure';
import RNFS from 'react-native-fs';

export function toFileUri(path: string): string {
  return `file://${path}`;
}

export function toFilePath(uri: string): string {
  return decodeURIComponent(uri.replace(/^file:\/\//, ''));
}

/** RNFS.unlink rejects when the file is missing. */
export async function deleteFileIfExists(path: string): Promise<void> {
  if (await RNFS.exists(path)) {
    await RNFS.unlink(path);
  }
}

/** Creates the directory when it is missing. */
export async function listFileNames(directoryPath: string): Promise<string[]> {
  await RNFS.mkdir(directoryPath);
  const entries = await RNFS.readDir(directoryPath);
  return entries.map((entry) => entry.name);
}

interface CacheFileOptions {
  directoryName: string;
  extension: string;
  /** The number of the directory's newest files to retain. */
  retainedFileCount: number;
}

/** Returns an unused path in a subdirectory of the cache, after deleting its oldest files. */
export async function allocateCacheFile({
  directoryName,
  extension,
  retainedFileCount,
}: CacheFileOptions): Promise<string> {
  const directoryPath = `${RNFS.CachesDirectoryPath}/${directoryName}`;
  // The timestamp in each name makes name order equal to creation order.
  const newestFirst = (await listFileNames(directoryPath)).sort().reverse();
  for (const fileName of newestFirst.slice(retainedFileCount)) {
    await deleteFileIfExists(`${directoryPath}/${fileName}`);
  }
  return `${directoryPath}/squadsheet-${Date.now()}-${nanoid(4)}.${extension}`;
}
