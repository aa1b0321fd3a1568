import type { ResourceKey } from 'i18next';

import type { LanguageCode } from '../types/settings';
import ar from './locales/ar.json';
import de from './locales/de.json';
import el from './locales/el.json';
import en from './locales/en.json';
import es from './locales/es.json';
import fr from './locales/fr.json';
import id from './locales/id.json';
import it from './locales/it.json';
import ja from './locales/ja.json';
import ko from './locales/ko.json';
import nl from './locales/nl.json';
import pl from './locales/pl.json';
import pt from './locales/pt.json';
import ru from './locales/ru.json';
import sv from './locales/sv.json';
import th from './locales/th.json';
import tr from './locales/tr.json';
import uk from './locales/uk.json';
import vi from './locales/vi.json';
import zh from './locales/zh.json';

/** babel.config.js makes JSON imports lazy, so a language is evaluated when its getter first runs. */
const GETTERS_BY_LANGUAGE: Readonly<Record<LanguageCode, () => ResourceKey>> = {
  en: () => en,
  tr: () => tr,
  es: () => es,
  pt: () => pt,
  de: () => de,
  fr: () => fr,
  it: () => it,
  nl: () => nl,
  pl: () => pl,
  sv: () => sv,
  ru: () => ru,
  uk: () => uk,
  el: () => el,
  ar: () => ar,
  ja: () => ja,
  ko: () => ko,
  zh: () => zh,
  id: () => id,
  vi: () => vi,
  th: () => th,
};

export function getTranslations(language: LanguageCode): ResourceKey {
  return GETTERS_BY_LANGUAGE[language]();
}
