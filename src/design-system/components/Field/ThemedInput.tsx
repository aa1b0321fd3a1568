import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { getTextStyle } from '../../themes/getTextStyle';
import { useTheme } from '../../themes/ThemeProvider';

export interface ThemedInputProps extends TextInputProps {
  label: string;
  ref?: Ref<TextInput>;
}

export function ThemedInput({ label, style, ...inputProps }: ThemedInputProps): ReactElement {
  const theme = useTheme();
  // lineHeight is left out because it shifts the text of an iOS input off center.
  const { fontFamily, fontWeight, fontSize } = getTextStyle(theme, 'body');
  return (
    <TextInput
      autoCorrect={false}
      {...inputProps}
      aria-label={label}
      allowFontScaling={false}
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
