import { createStore, del, entries, set } from 'idb-keyval';

import type { FileStorage } from '../../../src/services/fileStorage';
import { downloadTextWithFetch } from '../downloadTextWithFetch';

/** Photos are data URIs in IndexedDB, mirrored in memory because getPhotoUri is synchronous. */
export async function createBrowserFileStorage(): Promise<FileStorage> {
  const photoStore = createStore('photos', 'photos');
  const urisByFileName = new Map(await entries<string, string>(photoStore));
  return {
    downloadText: downloadTextWithFetch,
    getFreeBytes: () => Promise.resolve(Number.MAX_SAFE_INTEGER),
    async importPhoto(sourceUri, fileName) {
      await set(fileName, sourceUri, photoStore);
      urisByFileName.set(fileName, sourceUri);
    },
    getPhotoUri: (fileName) => urisByFileName.get(fileName) ?? fileName,
    listPhotoFileNames: () => Promise.resolve([...urisByFileName.keys()]),
    async deletePhoto(fileName) {
      await del(fileName, photoStore);
      urisByFileName.delete(fileName);
    },
  };
}
