import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '../../tokens/dimensions';
import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { ThemedInput, type ThemedInputProps } from './ThemedInput';
import { useFocusState } from './useFocusState';

type TextFieldProps = FieldFrameProps & Omit<ThemedInputProps, 'style'>;

export function TextField({
  label,
  error,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const { isFocused, focusHandlers } = useFocusState({ onFocus, onBlur });
  return (
    <FieldFrame label={label} error={error} isFocused={isFocused} style={style}>
      <ThemedInput
        {...inputProps}
        label={label}
        accessibilityHint={error}
        {...focusHandlers}
        style={[styles.input, inputProps.multiline && styles.multilineInput]}
      />
    </FieldFrame>
  );
}

const LABEL_OVERLAP = 20;

const styles = StyleSheet.create({
  // The input extends under the label, so that the whole box is its touch target.
  input: {
    minHeight: 50,
    marginTop: -LABEL_OVERLAP,
    paddingTop: LABEL_OVERLAP,
    paddingBottom: SPACING.tight,
    paddingHorizontal: SPACING.md,
  },
  // A fixed height keeps the error and the screen's button visible for any text length.
  multilineInput: { height: 200, marginTop: 0, paddingTop: SPACING.xs, textAlignVertical: 'top' },
});
