import type { LanguageCode } from '../../types/settings';

/** Each language's endonym, which is shown regardless of the active language. */
export const LANGUAGE_NAMES: Record<LanguageCode, string> = {
  en: 'English',
  tr: 'Türkçe',
  es: 'Español',
  pt: 'Português',
  de: 'Deutsch',
  fr: 'Français',
  it: 'Italiano',
  nl: 'Nederlands',
  pl: 'Polski',
  sv: 'Svenska',
  ru: 'Русский',
  uk: 'Українська',
  el: 'Ελληνικά',
  ar: 'العربية',
  ja: '日本語',
  ko: '한국어',
  zh: '简体中文',
  id: 'Bahasa Indonesia',
  vi: 'Tiếng Việt',
  th: 'ไทย',
};
