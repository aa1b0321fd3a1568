import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

import { getImagePrefs, updateImagePrefs } from '../../engine/squad/imagePrefs';
import type { ImageKind, ImagePrefs } from '../../types/image';
import type { Squad } from '../../types/squad';
import { useEditSquad } from '../../store/useSquad';

const SAVE_DELAY_MS = 400;

interface Draft {
  kind: ImageKind;
  changes: Partial<ImagePrefs>;
}

export interface ImagePrefsControls {
  prefs: ImagePrefs;
  savePrefs: (changes: Partial<ImagePrefs>) => void;
  /**
   * For typing and dragging: shows changes at once and saves them after SAVE_DELAY_MS or on
   * unmount.
   */
  updatePrefsDraft: (changes: Partial<ImagePrefs>) => void;
}

export function useImagePrefs(squad: Squad, kind: ImageKind): ImagePrefsControls {
  const editSquad = useEditSquad(squad.id);
  const [draft, setDraft] = useState<Draft | null>(null);
  const unsavedDraftRef = useRef<Draft | null>(null);

  const saveDraft = useCallback(() => {
    const unsavedDraft = unsavedDraftRef.current;
    if (unsavedDraft) {
      unsavedDraftRef.current = null;
      editSquad((latestSquad) =>
        updateImagePrefs(latestSquad, unsavedDraft.kind, unsavedDraft.changes),
      );
      setDraft(null);
    }
  }, [editSquad]);

  useEffect(() => {
    const timer = draft ? setTimeout(saveDraft, SAVE_DELAY_MS) : undefined;
    return () => clearTimeout(timer);
  }, [draft, saveDraft]);

  // The cleanup runs when kind changes and when the screen closes.
  useEffect(() => {
    return () => saveDraft();
  }, [kind, saveDraft]);

  // In the background the timer may never fire, and the system may terminate the app.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saveDraft);
    return () => subscription.remove();
  }, [saveDraft]);

  function updatePrefsDraft(changes: Partial<ImagePrefs>): void {
    unsavedDraftRef.current = {
      kind,
      changes: { ...unsavedDraftRef.current?.changes, ...changes },
    };
    setDraft(unsavedDraftRef.current);
  }

  return {
    prefs: { ...getImagePrefs(squad, kind), ...(draft?.kind === kind ? draft.changes : null) },
    updatePrefsDraft,
    savePrefs(changes) {
      updatePrefsDraft(changes);
      saveDraft();
    },
  };
}
