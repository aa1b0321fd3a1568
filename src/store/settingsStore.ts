import * as v from 'valibot';
import { createStore, type StoreApi } from 'zustand';

import { BASE_CURRENCY_CODE, CURRENCY_CODES, isCurrencyCode } from '../data/currencies';
import type { AppServices } from '../services/appServices';
import type { DeviceLocale } from '../services/deviceLocale';
import {
  APPEARANCES,
  LANGUAGE_CODES,
  UNIT_SYSTEMS,
  type LanguageCode,
  type Settings,
} from '../types/settings';
import { readStoredValue, writeStoredValue } from './storedValue';

export const SETTINGS_KEY = 'settings';

export interface SettingsState {
  settings: Settings;
  loadSettings: () => Promise<void>;
  /** Applies the changes at once. Rejects when they could not be stored. */
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

function isLanguageCode(code: string): code is LanguageCode {
  return v.is(v.picklist(LANGUAGE_CODES), code);
}

function getDefaultSettings(deviceLocale: DeviceLocale): Settings {
  return {
    locale: deviceLocale.languageCodes.find(isLanguageCode) ?? 'en',
    units: deviceLocale.usesMetricSystem ? 'metric' : 'imperial',
    currency: deviceLocale.currencyCodes.find(isCurrencyCode) ?? BASE_CURRENCY_CODE,
    appearance: 'system',
  };
}

export function createSettingsStore({
  keyValueStorage,
  deviceLocale,
}: Pick<AppServices, 'keyValueStorage' | 'deviceLocale'>): StoreApi<SettingsState> {
  const defaults = getDefaultSettings(deviceLocale);
  // Only an invalid field falls back to its default; the other fields keep their values.
  const settingsSchema = v.object({
    locale: v.fallback(v.picklist(LANGUAGE_CODES), defaults.locale),
    units: v.fallback(v.picklist(UNIT_SYSTEMS), defaults.units),
    currency: v.fallback(v.pipe(v.string(), v.values(CURRENCY_CODES)), defaults.currency),
    appearance: v.fallback(v.picklist(APPEARANCES), defaults.appearance),
  });

  return createStore<SettingsState>((set, get) => ({
    settings: defaults,

    async loadSettings() {
      const storedSettings = await readStoredValue(keyValueStorage, SETTINGS_KEY, settingsSchema);
      set({ settings: storedSettings ?? defaults });
    },

    updateSettings(changes) {
      const settings = { ...get().settings, ...changes };
      set({ settings });
      return writeStoredValue(keyValueStorage, SETTINGS_KEY, settings);
    },
  }));
}
