// Hermes has no Intl.PluralRules, and i18next falls back to English plural rules without it.
import 'intl-pluralrules';
import { createInstance, type i18n } from 'i18next';

import type { LanguageCode } from '../types/settings';
import { getTranslations } from './translations';

/** Returns an initialized instance that holds only language and the English fallback. */
export function createI18n(language: LanguageCode): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    fallbackLng: 'en',
    initAsync: false,
    resources: {
      en: { translation: getTranslations('en') },
      [language]: { translation: getTranslations(language) },
    },
    interpolation: { escapeValue: false },
  });
  return instance;
}
