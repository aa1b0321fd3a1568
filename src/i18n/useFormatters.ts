import { createContext, useContext } from 'react';

import type { Formatters } from './createFormatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Formatters for the user's language, units and currency. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) {
    throw new Error('useFormatters must be called inside FormattersContext');
  }
  return formatters;
}
