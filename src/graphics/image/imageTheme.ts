import { IMAGE_THEMES } from '../../data/imageThemes';
import type { HexColor, Kit } from '../../types/badge';
import {
  BLACK,
  ensureContrast,
  getContrastRatio,
  getRelativeLuminance,
  pickReadableColor,
  WHITE,
} from '../color/contrast';
import { mixColors, parseHexColor } from '../color/mixColors';

type ThemeSource = Pick<Kit, 'primary' | 'secondary'>;

/** Every text color reaches MIN_TEXT_CONTRAST anywhere on the gradient and on its stripes. */
export interface ImageTheme {
  gradientColors: readonly [top: HexColor, bottom: HexColor];
  /** Drawn at STRIPE_OPACITY. It increases the background's contrast with the text. */
  stripeColor: HexColor;
  textColor: HexColor;
  subtleTextColor: HexColor;
  accentColor: HexColor;
  titleShadowColor: HexColor;
  tagColor: HexColor;
  tagTextColor: HexColor;
}

export const MIN_TEXT_CONTRAST = 4.5;
export const STRIPE_OPACITY = 0.16;

const DEFAULT_ACCENT_COLOR = '#FFD12E';
/** Mixed into a near-white background instead of BLACK, which would produce gray. */
const PAPER_SHADE_COLOR = '#D8CCA8';
/** Above MIN_TEXT_CONTRAST, so that text colors other than black and white can reach it. */
const BACKGROUND_CONTRAST = { dark: 5.5, light: 8 };
const LUMINANCE = { nearBlack: 0.012, dark: 0.18, light: 0.3 };
const MIN_NEAR_WHITE_CHANNEL = 215;
/** Below this ratio, ensureContrast would mix in so much black or white that the hue is lost. */
const MIN_ACCENT_CONTRAST = 2.2;

/** A bright main color becomes the accent, on the kit's other color or on black. */
function getKitThemeSource({ primary, secondary }: Kit): ThemeSource {
  if (getRelativeLuminance(primary) < LUMINANCE.light) {
    return { primary, secondary };
  }
  const isSecondaryDark = getRelativeLuminance(secondary) < LUMINANCE.dark;
  return { primary: isSecondaryDark ? secondary : BLACK, secondary: primary };
}

/** An unknown themeId gives the kit's colors. */
export function getThemeSource(themeId: string, kit: Kit): ThemeSource {
  if (/^#[0-9A-F]{6}$/.test(themeId)) {
    return { primary: themeId, secondary: DEFAULT_ACCENT_COLOR };
  }
  return IMAGE_THEMES.find(({ id }) => id === themeId) ?? getKitThemeSource(kit);
}

function createDarkGradient(color: HexColor): ImageTheme['gradientColors'] {
  const isNearBlack = getRelativeLuminance(color) < LUMINANCE.nearBlack;
  const lightenedColor = isNearBlack ? mixColors(color, WHITE, 0.14) : color;
  const topColor = ensureContrast(lightenedColor, WHITE, BACKGROUND_CONTRAST.dark);
  return [topColor, mixColors(topColor, BLACK, 0.55)];
}

function createLightGradient(color: HexColor): ImageTheme['gradientColors'] {
  const isNearWhite = Math.min(...parseHexColor(color)) >= MIN_NEAR_WHITE_CHANNEL;
  const shadedColor = isNearWhite ? mixColors(color, PAPER_SHADE_COLOR, 0.7) : color;
  const bottomColor = ensureContrast(shadedColor, BLACK, BACKGROUND_CONTRAST.light);
  return [mixColors(bottomColor, WHITE, isNearWhite ? 0.9 : 0.25), bottomColor];
}

export function createImageTheme({ primary, secondary }: ThemeSource): ImageTheme {
  const isLight = getRelativeLuminance(primary) >= LUMINANCE.light;
  const gradientColors = isLight ? createLightGradient(primary) : createDarkGradient(primary);
  const lowestContrastColor = gradientColors[isLight ? 1 : 0];
  const getReadableColor = (color: HexColor): HexColor =>
    ensureContrast(color, lowestContrastColor, MIN_TEXT_CONTRAST);

  const textColor = getReadableColor(isLight ? mixColors(primary, BLACK, 0.9) : WHITE);
  const isSecondaryDarker =
    getRelativeLuminance(secondary) < getRelativeLuminance(lowestContrastColor);
  // Text is darker than a light background, and lighter than a dark one.
  const hasTextPolarity = isLight ? isSecondaryDarker : !isSecondaryDarker;
  const isSecondaryUsable =
    getContrastRatio(secondary, lowestContrastColor) >= MIN_ACCENT_CONTRAST && hasTextPolarity;
  const fallbackAccentColor = isLight ? textColor : DEFAULT_ACCENT_COLOR;
  const tagColor = isSecondaryUsable ? secondary : DEFAULT_ACCENT_COLOR;
  const lightShadowColor = isSecondaryUsable ? WHITE : secondary;
  return {
    gradientColors,
    stripeColor: isLight ? WHITE : BLACK,
    textColor,
    subtleTextColor: getReadableColor(mixColors(textColor, lowestContrastColor, 0.28)),
    accentColor: getReadableColor(isSecondaryUsable ? secondary : fallbackAccentColor),
    titleShadowColor: isLight ? lightShadowColor : mixColors(primary, BLACK, 0.9),
    tagColor,
    tagTextColor: pickReadableColor(tagColor, [WHITE, BLACK]),
  };
}
