export const LANGUAGE_CODES = [
  'en',
  'tr',
  'es',
  'pt',
  'de',
  'fr',
  'it',
  'nl',
  'pl',
  'sv',
  'ru',
  'uk',
  'el',
  'ar',
  'ja',
  'ko',
  'zh',
  'id',
  'vi',
  'th',
] as const;
export type LanguageCode = (typeof LANGUAGE_CODES)[number];

/** A name in each language that spells it differently. */
export type LocalNames = Readonly<Partial<Record<LanguageCode, string>>>;

export const UNIT_SYSTEMS = ['metric', 'imperial'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

export const APPEARANCES = ['system', 'light', 'dark'] as const;
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  locale: LanguageCode;
  units: UnitSystem;
  /** ISO 4217 code. */
  currency: string;
  appearance: Appearance;
}
