import {
  createContext,
  useContext,
  useMemo,
  type PropsWithChildren,
  type ReactElement,
} from 'react';

import { createTheme, type Theme, type ThemeOptions } from './createTheme';

const ThemeContext = createContext(
  createTheme({ colorScheme: 'light', language: 'en', textScale: 1 }),
);

export function ThemeProvider({
  colorScheme,
  language,
  textScale,
  children,
}: PropsWithChildren<ThemeOptions>): ReactElement {
  const theme = useMemo(
    () => createTheme({ colorScheme, language, textScale }),
    [colorScheme, language, textScale],
  );
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
