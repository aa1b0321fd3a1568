import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon } from '../../primitives/Icon';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { ICON_SIZES, OUTLINE_WIDTH, RADII, SPACING } from '../../tokens/dimensions';

export interface FieldFrameProps {
  label: string;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

/** The outlined box, label and error line that text fields and select fields share. */
export function FieldFrame({
  label,
  error,
  isFocused = false,
  style,
  children,
}: PropsWithChildren<FieldFrameProps & { isFocused?: boolean }>): ReactElement {
  const { colors } = useTheme();
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={[styles.field, style]}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.panel, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        <Text aria-hidden variant="caption" color="textSubtle" style={styles.label}>
          {label}
        </Text>
        {children}
      </View>
      {error !== undefined && (
        <View accessible role="alert" aria-live="polite" style={styles.error}>
          <Icon name="warning" size={ICON_SIZES.xs} color="onErrorTint" />
          <Text variant="caption" color="onErrorTint" style={styles.errorText}>
            {error}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.xs },
  box: { borderWidth: OUTLINE_WIDTH, borderRadius: RADII.md },
  label: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs },
  error: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  errorText: { flex: 1 },
});
