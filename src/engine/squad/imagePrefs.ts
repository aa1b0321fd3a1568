import type { ImageKind, ImagePrefs } from '../../types/image';
import type { Squad } from '../../types/squad';

/** In code points. The title holds any squad name, and the subtitle two of them. */
export const IMAGE_TEXT_MAX_LENGTHS = { title: 40, subtitle: 100 } as const;

const DEFAULT_IMAGE_PREFS: ImagePrefs = {
  title: null,
  subtitle: null,
  showTitle: true,
  showSubtitle: true,
  showAges: true,
  showPositions: true,
  showFlags: true,
  showSubs: true,
  themeId: 'squad',
};

export function getImagePrefs(squad: Squad, kind: ImageKind): ImagePrefs {
  return squad.imagePrefs[kind] ?? DEFAULT_IMAGE_PREFS;
}

export function updateImagePrefs(
  squad: Squad,
  kind: ImageKind,
  changes: Partial<ImagePrefs>,
): Squad {
  return {
    ...squad,
    imagePrefs: { ...squad.imagePrefs, [kind]: { ...getImagePrefs(squad, kind), ...changes } },
  };
}
