import type { LanguageCode } from '../types/settings';
import en from './locales/en.json';
import ar from './packedLocales/ar.generated.json';
import de from './packedLocales/de.generated.json';
import el from './packedLocales/el.generated.json';
import es from './packedLocales/es.generated.json';
import fr from './packedLocales/fr.generated.json';
import id from './packedLocales/id.generated.json';
import it from './packedLocales/it.generated.json';
import ja from './packedLocales/ja.generated.json';
import keyTree from './packedLocales/keys.generated.json';
import ko from './packedLocales/ko.generated.json';
import nl from './packedLocales/nl.generated.json';
import { unpackTranslations, type TextList, type TextTree } from './packedLocales/packTranslations';
import pl from './packedLocales/pl.generated.json';
import pt from './packedLocales/pt.generated.json';
import ru from './packedLocales/ru.generated.json';
import sv from './packedLocales/sv.generated.json';
import th from './packedLocales/th.generated.json';
import tr from './packedLocales/tr.generated.json';
import uk from './packedLocales/uk.generated.json';
import vi from './packedLocales/vi.generated.json';
import zh from './packedLocales/zh.generated.json';

/**
 * babel.config.js makes JSON imports lazy, so a language is evaluated when its getter first runs.
 * The lists come from `npm run generate:translations`.
 */
const GETTERS_BY_LANGUAGE: Readonly<Record<Exclude<LanguageCode, 'en'>, () => TextList>> = {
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

export function getTranslations(language: LanguageCode): TextTree {
  return language === 'en' ? en : unpackTranslations(keyTree, GETTERS_BY_LANGUAGE[language]());
}
