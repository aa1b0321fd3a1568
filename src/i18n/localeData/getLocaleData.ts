import type { LanguageCode } from '../../types/settings';
import { localeData as ar } from './ar.generated.json';
import { localeData as de } from './de.generated.json';
import { localeData as el } from './el.generated.json';
import { localeData as en } from './en.generated.json';
import { localeData as es } from './es.generated.json';
import { localeData as fr } from './fr.generated.json';
import { localeData as id } from './id.generated.json';
import { localeData as it } from './it.generated.json';
import { localeData as ja } from './ja.generated.json';
import { localeData as ko } from './ko.generated.json';
import { localeData as nl } from './nl.generated.json';
import { localeData as pl } from './pl.generated.json';
import { localeData as pt } from './pt.generated.json';
import { localeData as ru } from './ru.generated.json';
import { localeData as sv } from './sv.generated.json';
import { localeData as th } from './th.generated.json';
import { localeData as tr } from './tr.generated.json';
import { localeData as uk } from './uk.generated.json';
import { localeData as vi } from './vi.generated.json';
import { localeData as zh } from './zh.generated.json';
import type { LocaleData } from './types';

/**
 * babel.config.js makes JSON imports lazy, so each getter loads one table at its first call.
 * The tables come from `npm run generate:nations`.
 */
const GETTERS_BY_LANGUAGE: Readonly<Record<LanguageCode, () => LocaleData>> = {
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

export function getLocaleData(language: LanguageCode): LocaleData {
  return GETTERS_BY_LANGUAGE[language]();
}
