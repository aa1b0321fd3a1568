/** 'squad' is the line-up. */
export const IMAGE_KINDS = [
  'squad',
  'depthChart',
  'squadList',
  'foreign',
  'transfers',
  'comparison',
] as const;
export type ImageKind = (typeof IMAGE_KINDS)[number];

export const IMAGE_FORMATS = ['post', 'story', 'wide'] as const;
export type ImageFormat = (typeof IMAGE_FORMATS)[number];

export interface DisplayOptions {
  showAges: boolean;
  showPositions: boolean;
  showFlags: boolean;
  showSubs: boolean;
  /** Only the transfer image has fees. */
  showFees: boolean;
}

export interface ImagePrefs extends DisplayOptions {
  /** Null until the user edits it: the default follows the squad name and the language. */
  title: string | null;
  /** Null until the user edits it. */
  subtitle: string | null;
  showTitle: boolean;
  showSubtitle: boolean;
  /** 'squad' for the badge colors, the id of a predefined theme, or a HexColor. */
  themeId: string;
  format: ImageFormat;
}

export interface ImageTexts {
  title: string;
  subtitle: string;
}
