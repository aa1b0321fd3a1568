import { INK, LIGHT_COLORS, PAPER } from '../../design-system';
import type { ImageColor } from '../../graphics/image/imageElements';
import type { ImageTheme } from '../../graphics/image/imageTheme';

export type Palette = Readonly<Record<ImageColor, string>>;

/** What every element of one image is drawn with. */
export interface DrawingContext {
  palette: Palette;
  /** Reverses the spans of a line. Positions are already mirrored. */
  isMirrored: boolean;
  photoUri: string | null;
  onPhotoSettled?: () => void;
}

/** Images ignore the app's color scheme. */
export function createPalette(theme: ImageTheme): Palette {
  return {
    text: theme.textColor,
    subtleText: theme.subtleTextColor,
    accent: theme.accentColor,
    titleShadow: theme.titleShadowColor,
    tag: theme.tagColor,
    tagText: theme.tagTextColor,
    ink: INK,
    subtleInk: LIGHT_COLORS.textSubtle,
    paper: PAPER,
    mutedPaper: LIGHT_COLORS.panelMuted,
    divider: LIGHT_COLORS.outlineMuted,
    highlight: LIGHT_COLORS.highlight,
    success: LIGHT_COLORS.primary,
    error: LIGHT_COLORS.error,
    errorTint: LIGHT_COLORS.errorTint,
    errorText: LIGHT_COLORS.onErrorTint,
  };
}
