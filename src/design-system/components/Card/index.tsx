import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { HardShadow } from '../../primitives/HardShadow';
import { useTheme } from '../../themes/ThemeProvider';
import type { ColorToken } from '../../tokens/colors';
import { OUTLINE_WIDTH, RADII } from '../../tokens/dimensions';

interface CardProps {
  fill?: ColorToken;
  isRaised?: boolean;
  /** Positions the card. */
  style?: StyleProp<ViewStyle>;
  /** Lays out the children. */
  contentStyle?: StyleProp<ViewStyle>;
}

export function Card({
  fill = 'panel',
  isRaised = true,
  style,
  contentStyle,
  children,
}: PropsWithChildren<CardProps>): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={style}>
      {isRaised && <HardShadow radius={RADII.lg} />}
      <View
        style={[
          styles.surface,
          { backgroundColor: colors[fill], borderColor: colors.outline },
          contentStyle,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    flexShrink: 1,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.lg,
    overflow: 'hidden',
  },
});
