import type { LanguageCode } from '../../types/settings';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../tokens/colors';
import { BARLOW_FONTS, SYSTEM_FONTS, type ThemeFonts } from '../tokens/typography';

const SYSTEM_FONT_LANGUAGES: readonly LanguageCode[] = [
  'ru',
  'uk',
  'el',
  'ar',
  'ja',
  'ko',
  'zh',
  'th',
];

export type LayoutDirection = 'ltr' | 'rtl';

export interface ThemeOptions {
  colorScheme: 'light' | 'dark';
  language: LanguageCode;
  /** The system text size as a factor. */
  textScale: number;
}

export interface Theme extends ThemeOptions {
  colors: ThemeColors;
  fonts: ThemeFonts;
  usesSystemFont: boolean;
  direction: LayoutDirection;
}

export function createTheme(options: ThemeOptions): Theme {
  const usesSystemFont = SYSTEM_FONT_LANGUAGES.includes(options.language);
  return {
    ...options,
    colors: options.colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
    fonts: usesSystemFont ? SYSTEM_FONTS : BARLOW_FONTS,
    usesSystemFont,
    direction: options.language === 'ar' ? 'rtl' : 'ltr',
  };
}
