import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, SPACING } from '../../tokens/dimensions';
import { COMPACT_MAX_TEXT_SCALE } from '../../tokens/typography';

interface HeaderProps {
  title: string;
  /** Keeps the title from being upper-cased. */
  keepsTitleCase?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
}

export function Header({ title, keepsTitleCase, leading, trailing }: HeaderProps): ReactElement {
  const { colors } = useTheme();
  // Both sides have the same width, which centers the title.
  const [sideWidth, setSideWidth] = useState(MIN_TOUCH_SIZE);
  return (
    <View style={[styles.header, { borderColor: colors.outline }]}>
      <View style={[styles.side, { minWidth: sideWidth }]}>{leading}</View>
      <Text
        role="heading"
        variant="heading"
        keepsCase={keepsTitleCase}
        align="center"
        numberOfLines={2}
        maxScale={COMPACT_MAX_TEXT_SCALE}
        style={styles.title}
      >
        {title}
      </Text>
      <View
        style={[styles.side, styles.trailing]}
        onLayout={({ nativeEvent }) => setSideWidth(nativeEvent.layout.width)}
      >
        {trailing}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 50,
    paddingHorizontal: SPACING.xs,
    borderBottomWidth: OUTLINE_WIDTH,
  },
  side: { flexDirection: 'row', minWidth: MIN_TOUCH_SIZE },
  trailing: { justifyContent: 'flex-end' },
  title: { flex: 1 },
});
