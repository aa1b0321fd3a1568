import { useKeyboardState } from 'react-native-keyboard-controller';

import { useOverlayStore } from './overlayStore';

/** For screens. False while a sheet or dialog covers them, since the keyboard is then the sheet's. */
export function useIsKeyboardVisible(): boolean {
  const isVisible = useKeyboardState((state) => state.isVisible);
  const isCovered = useOverlayStore((state) => state.modalIds.length > 0);
  return isVisible && !isCovered;
}
