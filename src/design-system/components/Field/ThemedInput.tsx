import {
  useContext,
  useEffect,
  useImperativeHandle,
  useRef,
  type ReactElement,
  type Ref,
} from 'react';
import { StyleSheet, type TextInput, type TextInputProps } from 'react-native';

import { HostComponentsContext } from '../../primitives/hostComponents';
import { getTextStyle } from '../../themes/getTextStyle';
import { useTheme } from '../../themes/ThemeProvider';
import { DURATIONS_MS } from '../../tokens/motion';
import { MAX_TEXT_SCALE } from '../../tokens/typography';
import { useFocusState } from './useFocusState';

export interface ThemedInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

export function ThemedInput({
  label,
  style,
  autoFocus,
  selectTextOnFocus,
  onFocus,
  onBlur,
  ref,
  ...inputProps
}: ThemedInputProps): ReactElement {
  const theme = useTheme();
  const { TextInput: NativeInput } = useContext(HostComponentsContext);
  const inputRef = useRef<TextInput>(null);
  const { isFocused, focusHandlers } = useFocusState({ onFocus, onBlur });
  useImperativeHandle(ref, () => inputRef.current as TextInput, []);

  // Android opens no keyboard for an input that takes focus before its sheet's window has it.
  useEffect(() => {
    if (!autoFocus) {
      return;
    }
    const timer = setTimeout(() => inputRef.current?.focus(), DURATIONS_MS.sheet);
    return () => clearTimeout(timer);
  }, [autoFocus]);

  // lineHeight is omitted because it shifts the text of an iOS input off center.
  const { fontFamily, fontWeight, fontSize } = getTextStyle(theme, 'body', inputProps.value ?? '');
  return (
    <NativeInput
      autoCorrect={false}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      {...inputProps}
      ref={inputRef}
      aria-label={label}
      // Android also selects the text when a focused input is resized, as by the clear button that
      // the first character adds. The second character would then replace the first.
      selectTextOnFocus={selectTextOnFocus && !isFocused}
      {...focusHandlers}
      keyboardAppearance={theme.colorScheme}
      placeholderTextColor={theme.colors.textSubtle}
      style={[
        styles.input,
        { fontFamily, fontWeight, fontSize, color: theme.colors.text },
        theme.direction === 'rtl' && styles.rightToLeft,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minWidth: 0, padding: 0 },
  // Unlike Text, TextInput does not mirror textAlign.
  rightToLeft: { textAlign: 'right' },
});
