import { getTextDirection, type TextDirection } from '../../engine/formatting/bidi';
import type { LanguageCode } from '../../types/settings';
import { DARK_COLORS, LIGHT_COLORS, type ThemeColors } from '../tokens/colors';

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

export interface ThemeOptions {
  colorScheme: 'light' | 'dark';
  language: LanguageCode;
  /** The system text size as a factor. */
  textScale: number;
}

export interface Theme extends ThemeOptions {
  colors: ThemeColors;
  usesSystemFont: boolean;
  direction: TextDirection;
}

export function createTheme(options: ThemeOptions): Theme {
  return {
    ...options,
    colors: options.colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
    usesSystemFont: SYSTEM_FONT_LANGUAGES.includes(options.language),
    direction: getTextDirection(options.language),
  };
}
