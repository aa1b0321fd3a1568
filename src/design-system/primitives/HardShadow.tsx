import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../themes/ThemeProvider';
import { SHADOW_OFFSET } from '../tokens/dimensions';

/** Render it before an opaque sibling that fills the same parent. Android's elevation would blur. */
export function HardShadow({ radius }: { radius: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        StyleSheet.absoluteFill,
        offsetStyles.offset,
        { borderRadius: radius, backgroundColor: colors.shadow },
      ]}
    />
  );
}

export const offsetStyles = StyleSheet.create({
  offset: { transform: [{ translateX: SHADOW_OFFSET }, { translateY: SHADOW_OFFSET }] },
});
