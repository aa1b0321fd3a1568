import type { ReactElement } from 'react';
import { useWindowDimensions, type ViewProps } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlayStore } from './overlayStore';

/** Pads the screens by the keyboard's height, except while a modal is open. */
export function ScreenKeyboardAvoidingView(props: ViewProps): ReactElement {
  const { bottom: bottomInset } = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const isCovered = useOverlayStore((state) => state.modalIds.length > 0);
  return (
    <KeyboardAvoidingView
      {...props}
      behavior="padding"
      // The offset removes the padding. `enabled={false}` would leave the last padding applied.
      keyboardVerticalOffset={isCovered ? -windowHeight : -bottomInset}
    />
  );
}
