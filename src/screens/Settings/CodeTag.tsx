import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, Text, useTheme } from '../../design-system';

/** A language code or currency symbol at the start of a row. */
export function CodeTag({ text }: { text: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.panelMuted }]}>
      <Text variant="label" align="center" maxScale={1}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    justifyContent: 'center',
    minWidth: 48,
    minHeight: 32,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.md,
  },
});
