import { getCountry, getCurrencies, getLocales, usesMetricSystem } from 'react-native-localize';

import type { DeviceLocale } from '../deviceLocale';

export function readDeviceLocale(): DeviceLocale {
  return {
    languageCodes: getLocales().map((locale) => locale.languageCode),
    regionCode: getCountry(),
    currencyCodes: getCurrencies(),
    usesMetricSystem: usesMetricSystem(),
  };
}
