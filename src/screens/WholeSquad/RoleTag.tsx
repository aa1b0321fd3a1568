import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_TEXT_SCALE, RADII, SPACING, Text, useTheme } from '../../design-system';

/** The abbreviation of a slot on the pitch. */
export function RoleTag({ label }: { label: string }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.tag, { backgroundColor: colors.text }]}>
      <Text variant="section" color="background" align="center" maxScale={COMPACT_MAX_TEXT_SCALE}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    minWidth: 38,
    paddingHorizontal: SPACING.tight,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.sm,
  },
});
