export interface DeviceLocale {
  /** ISO 639 codes in the user's order of preference. */
  languageCodes: readonly string[];
  /** ISO 3166-1 alpha-2. */
  regionCode: string;
  /** ISO 4217 codes in the user's order of preference. */
  currencyCodes: readonly string[];
  usesMetricSystem: boolean;
}
