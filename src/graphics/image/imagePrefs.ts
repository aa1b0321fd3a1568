import type { ImageKind, ImagePrefs } from '../../types/image';
import type { Squad } from '../../types/squad';

/** In code points. The title holds any squad name, and the subtitle two of them. */
export const IMAGE_TEXT_MAX_LENGTHS = { title: 40, subtitle: 100 } as const;

export function updateImagePrefs(
  squad: Squad,
  kind: ImageKind,
  changes: Partial<ImagePrefs>,
): Squad {
  return {
    ...squad,
    imagePrefs: { ...squad.imagePrefs, [kind]: { ...squad.imagePrefs[kind], ...changes } },
  };
}
