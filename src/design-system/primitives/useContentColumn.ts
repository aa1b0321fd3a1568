import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_CONTENT_WIDTH } from '../tokens/dimensions';

interface ContentColumn {
  width: number;
  /** The space on each side of the column. */
  margin: number;
}

/**
 * The centered column that holds screens and sheets. On a phone it is the whole window. Android 16
 * ignores the portrait lock from 600 dp, where a window can be wide and have side insets.
 */
export function useContentColumn(): ContentColumn {
  const { width: windowWidth } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const margin = Math.max(left, right, (windowWidth - MAX_CONTENT_WIDTH) / 2);
  return { width: windowWidth - 2 * margin, margin };
}
