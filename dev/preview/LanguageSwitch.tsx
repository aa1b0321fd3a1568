import { useEffect } from 'react';

import { useAppStores } from '../../src/store/StoreProvider';
import type { LanguageCode } from '../../src/types/settings';

declare global {
  interface Window {
    /** Changes the language without leaving the current screen and without storing it. */
    switchLanguage?: (locale: LanguageCode) => void;
  }
}

/** Defines window.switchLanguage for the text-fit test. */
export function LanguageSwitch(): null {
  const { settingsStore } = useAppStores();

  useEffect(() => {
    window.switchLanguage = (locale) =>
      settingsStore.setState(({ settings }) => ({ settings: { ...settings, locale } }));
  }, [settingsStore]);

  return null;
}
