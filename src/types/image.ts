export const IMAGE_KINDS = ['squad', 'foreign', 'comparison'] as const;
export type ImageKind = (typeof IMAGE_KINDS)[number];

export const IMAGE_WIDTH_PX = 1080;
export const IMAGE_HEIGHT_PX = 1350;

export interface ImagePrefs {
  /** Null until the user edits it: the default follows the squad name and the language. */
  title: string | null;
  /** Null until the user edits it. */
  subtitle: string | null;
  showTitle: boolean;
  showSubtitle: boolean;
  showAges: boolean;
  showPositions: boolean;
  showFlags: boolean;
  showSubs: boolean;
  /** 'squad' for the badge colors, the id of a predefined theme, or a HexColor. */
  themeId: string;
}
