import { useEffect, useMemo, type PropsWithChildren, type ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet, useColorScheme } from 'react-native';

import { DirectionView, ThemeProvider, useTheme } from '../design-system';
import { createFormatters } from '../i18n/createFormatters';
import { createI18n } from '../i18n/createI18n';
import { FormattersContext } from '../i18n/useFormatters';
import { usePlayerDatabaseStore, useServices, useSettingsStore } from '../store/StoreProvider';

/** Converts the settings to the translations, formatters, theme and layout direction. */
export function PreferencesProvider({ children }: PropsWithChildren): ReactElement {
  const { useTextScale, applyAppearance } = useServices();
  const textScale = useTextScale();
  const {
    locale: language,
    units,
    currency,
    appearance,
  } = useSettingsStore((state) => state.settings);
  const rates = usePlayerDatabaseStore((state) => state.rates);
  const systemColorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => createFormatters({ language, units, currency, rates }),
    [language, units, currency, rates],
  );

  useEffect(() => applyAppearance(appearance), [applyAppearance, appearance]);

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <ThemeProvider
          colorScheme={appearance === 'system' ? systemColorScheme : appearance}
          language={language}
          textScale={textScale}
        >
          <ThemedRoot>{children}</ThemedRoot>
        </ThemeProvider>
      </FormattersContext>
    </I18nextProvider>
  );
}

function ThemedRoot({ children }: PropsWithChildren): ReactElement {
  const { colors, colorScheme, direction } = useTheme();
  return (
    <DirectionView
      direction={direction}
      style={[styles.root, { backgroundColor: colors.background }]}
    >
      <StatusBar barStyle={colorScheme === 'dark' ? 'light-content' : 'dark-content'} />
      {children}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
