import { useId } from 'react';

/** An id that is unique to the component instance and valid inside url(#…). */
export function useSvgId(): string {
  return `svg${useId().replace(/[^a-zA-Z0-9]/g, '')}`;
}
