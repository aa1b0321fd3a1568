import { useIsFocused } from '@react-navigation/native';
import { useContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { I18nContext, I18nextProvider } from 'react-i18next';

import { ThemeProvider, useTheme } from '../../src/design-system';
import { FormattersContext, useFormatters } from '../../src/i18n/useFormatters';

/** Returns value while the screen is focused, and the last such value while it is not. */
function useValueWhileFocused<Value>(value: Value): Value {
  const isFocused = useIsFocused();
  const [focusedValue, setFocusedValue] = useState(value);
  if (isFocused && value !== focusedValue) {
    setFocusedValue(value);
  }
  return focusedValue;
}

/**
 * Passes a change of language, theme or text size to a screen only once it is focused. The preview
 * hides every other screen, and the text-fit test would render them all for each language.
 */
export function PreferencesWhileFocused({ children }: PropsWithChildren): ReactElement {
  const { i18n } = useValueWhileFocused(useContext(I18nContext));
  const formatters = useValueWhileFocused(useFormatters());
  const { colorScheme, language, textScale } = useValueWhileFocused(useTheme());
  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>
        <ThemeProvider colorScheme={colorScheme} language={language} textScale={textScale}>
          {children}
        </ThemeProvider>
      </FormattersContext>
    </I18nextProvider>
  );
}
