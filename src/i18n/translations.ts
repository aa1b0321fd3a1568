import type { ResourceKey } from 'i18next';

import type { LanguageCode } from '../types/settings';
import en from './english';

export function getTranslations(_language: LanguageCode): ResourceKey {
  return en;
}
