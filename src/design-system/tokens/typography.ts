import type { TextStyle } from 'react-native';

/** Barlow covers Latin scripts only. Use these directly for numerals and player names. */
export const FONT_FAMILIES = {
  text: 'Barlow-Medium',
  textBold: 'Barlow-Bold',
  heading: 'BarlowCondensed-Bold',
  display: 'BarlowCondensed-ExtraBold',
} as const;

export type FontRole = keyof typeof FONT_FAMILIES;
type ThemeFonts = Record<FontRole, TextStyle>;

export const BARLOW_FONTS: ThemeFonts = {
  text: { fontFamily: FONT_FAMILIES.text },
  textBold: { fontFamily: FONT_FAMILIES.textBold },
  heading: { fontFamily: FONT_FAMILIES.heading },
  display: { fontFamily: FONT_FAMILIES.display },
};

export const SYSTEM_FONTS: ThemeFonts = {
  text: { fontWeight: '500' },
  textBold: { fontWeight: '700' },
  heading: { fontWeight: '700' },
  display: { fontWeight: '800' },
};

export const MAX_TEXT_SCALE = 2;
/** For text in areas of fixed size: the pitch, the bench and the toolbar. */
export const COMPACT_MAX_TEXT_SCALE = 1.2;

export interface TextVariantSpec {
  font: FontRole;
  fontSize: number;
  /** Replaces fontSize with the system font, which is wider than Barlow Condensed. */
  systemFontSize?: number;
  isUpperCase?: boolean;
  /** Uses Barlow in every language, unless the text has another script. */
  isNumeric?: boolean;
  maxScale?: number;
}

export const TEXT_VARIANTS = {
  display: { font: 'display', fontSize: 32, systemFontSize: 24, isUpperCase: true, maxScale: 1.2 },
  title: { font: 'display', fontSize: 23, systemFontSize: 18, isUpperCase: true, maxScale: 1.4 },
  heading: { font: 'display', fontSize: 19, systemFontSize: 15, isUpperCase: true, maxScale: 1.5 },
  section: { font: 'display', fontSize: 16, systemFontSize: 13, isUpperCase: true },
  numeral: { font: 'display', fontSize: 19, systemFontSize: 15, isNumeric: true, maxScale: 1.5 },
  numeralLarge: { font: 'display', fontSize: 36, isNumeric: true, maxScale: 1.2 },
  body: { font: 'text', fontSize: 16, systemFontSize: 15 },
  bodyBold: { font: 'textBold', fontSize: 16, systemFontSize: 15 },
  label: { font: 'textBold', fontSize: 14, systemFontSize: 13 },
  chip: { font: 'textBold', fontSize: 13, systemFontSize: 12 },
  caption: { font: 'text', fontSize: 13, systemFontSize: 12 },
  captionSmall: { font: 'text', fontSize: 11.5 },
  micro: { font: 'textBold', fontSize: 11, systemFontSize: 10 },
} satisfies Record<string, TextVariantSpec>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
