import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { SPACING } from '../../tokens/dimensions';

export function LoadingState({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View accessible aria-label={label} aria-busy style={styles.content}>
      <ActivityIndicator size="large" color={colors.primary} />
      <Text color="textSubtle" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xl,
  },
});
