import { useKeyboardState } from 'react-native-keyboard-controller';

import { useOverlayStore } from './overlayStore';

/** For screens. False while a modal is open, since the focused input is then inside the modal. */
export function useIsKeyboardVisible(): boolean {
  const isVisible = useKeyboardState((state) => state.isVisible);
  const isCovered = useOverlayStore((state) => state.modalIds.length > 0);
  return isVisible && !isCovered;
}
