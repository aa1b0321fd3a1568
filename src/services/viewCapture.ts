import type { View } from 'react-native';

export interface ViewCapture {
  /** Renders view to a PNG of the given pixel size and resolves to its URI. */
  capturePng: (view: View, widthPx: number, heightPx: number) => Promise<string>;
}
