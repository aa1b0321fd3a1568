import type { StoreApi } from 'zustand';

import type { SquadRepository } from '../api/database/squadRepository';
import type { WriteQueue } from '../api/database/writeQueue';
import { setEditedBadge } from '../engine/squad/appearanceEdits';
import type { AppServices } from '../services/appServices';
import type { Badge } from '../types/badge';
import type { SquadsState } from './squadsStore';

export interface BadgeActions {
  /** pickedPhotoUri is a newly picked photo to import. Rejects, changing nothing, if that fails. */
  saveBadge: (squadId: string, badge: Badge, pickedPhotoUri: string | null) => Promise<void>;
  /** Deletes the photo picker's temporary file, after any pending import of it. Never rejects. */
  deletePickedPhoto: (uri: string) => Promise<void>;
  /** Never rejects: a file that could not be deleted is found again at the next launch. */
  deleteUnusedPhotos: () => Promise<void>;
}

interface Dependencies {
  services: Pick<AppServices, 'fileStorage' | 'photoLibrary' | 'createId' | 'logger'>;
  squadRepository: SquadRepository;
  writeQueue: WriteQueue;
  squadsStore: StoreApi<SquadsState>;
}

export function createBadgeActions({
  services: { fileStorage, photoLibrary, createId, logger },
  squadRepository,
  writeQueue,
  squadsStore,
}: Dependencies): BadgeActions {
  async function importPhoto(uri: string): Promise<string> {
    const fileName = `${createId()}.jpg`;
    await fileStorage.importPhoto(uri, fileName);
    return fileName;
  }

  function deleteUnusedPhotos(): Promise<void> {
    return writeQueue
      .enqueue(async () => {
        const storedFileNames = await squadRepository.listPhotoFileNames();
        const loadedFileNames = Object.values(squadsStore.getState().squadsById).map(
          (squad) => squad.badge.photoFileName,
        );
        const usedFileNames = new Set([...storedFileNames, ...loadedFileNames]);
        const unusedFileNames = (await fileStorage.listPhotoFileNames()).filter(
          (fileName) => !usedFileNames.has(fileName),
        );
        await Promise.all(unusedFileNames.map((fileName) => fileStorage.deletePhoto(fileName)));
      })
      .catch((error: unknown) => logger.logError('deleteUnusedPhotos', error));
  }

  return {
    deleteUnusedPhotos,

    deletePickedPhoto: (uri) =>
      writeQueue
        .enqueue(() => photoLibrary.deletePickedPhoto(uri))
        .catch((error: unknown) => logger.logError('deletePickedPhoto', error)),

    async saveBadge(squadId, badge, pickedPhotoUri) {
      // One task, so that no clean-up runs between the import and the edit that refers to it.
      await writeQueue.enqueue(async () => {
        const photoFileName =
          pickedPhotoUri === null ? badge.photoFileName : await importPhoto(pickedPhotoUri);
        squadsStore
          .getState()
          .editSquad(squadId, (squad) => setEditedBadge(squad, { ...badge, photoFileName }));
      });
      void deleteUnusedPhotos();
    },
  };
}
