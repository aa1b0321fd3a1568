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

const MAX_REGULAR_TEXT_SCALE = 1.4;

export interface ThemeOptions {
  colorScheme: 'light' | 'dark';
  language: LanguageCode;
  /** The system text size as a factor. */
  textScale: number;
}

export interface Theme extends ThemeOptions {
  colors: ThemeColors;
  usesSystemFont: boolean;
  /** When true, a row moves or omits the parts that would leave its text too little width. */
  hasLargeText: boolean;
  direction: TextDirection;
}

export function createTheme(options: ThemeOptions): Theme {
  return {
    ...options,
    colors: options.colorScheme === 'dark' ? DARK_COLORS : LIGHT_COLORS,
    usesSystemFont: SYSTEM_FONT_LANGUAGES.includes(options.language),
    hasLargeText: options.textScale > MAX_REGULAR_TEXT_SCALE,
    direction: getTextDirection(options.language),
  };
}
