import { SQUAD_THEME_ID } from '../../data/imageThemes';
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
  showPositions: false,
  showFlags: true,
  showSubs: true,
  showFees: true,
  themeId: SQUAD_THEME_ID,
  format: 'post',
};

const DEFAULTS_BY_KIND: Readonly<Record<ImageKind, ImagePrefs>> = {
  squad: DEFAULT_IMAGE_PREFS,
  depthChart: { ...DEFAULT_IMAGE_PREFS, showAges: false, showPositions: true, showFlags: false },
  squadList: DEFAULT_IMAGE_PREFS,
  foreign: { ...DEFAULT_IMAGE_PREFS, showPositions: true },
  transfers: { ...DEFAULT_IMAGE_PREFS, showPositions: true },
  comparison: { ...DEFAULT_IMAGE_PREFS, showPositions: true },
};

export function getImagePrefs(squad: Squad, kind: ImageKind): ImagePrefs {
  return squad.imagePrefs[kind] ?? DEFAULTS_BY_KIND[kind];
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
