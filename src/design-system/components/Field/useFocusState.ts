import { useState } from 'react';
import type { TextInputProps } from 'react-native';

type FocusHandlers = Pick<TextInputProps, 'onFocus' | 'onBlur'>;

/** Returns the handlers that keep isFocused current. Each also calls the one passed in. */
export function useFocusState({ onFocus, onBlur }: FocusHandlers): {
  isFocused: boolean;
  focusHandlers: FocusHandlers;
} {
  const [isFocused, setIsFocused] = useState(false);
  return {
    isFocused,
    focusHandlers: {
      onFocus(event) {
        setIsFocused(true);
        onFocus?.(event);
      },
      onBlur(event) {
        setIsFocused(false);
        onBlur?.(event);
      },
    },
  };
}
