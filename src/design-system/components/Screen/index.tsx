import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useTheme } from '../../themes/ThemeProvider';
import type { ColorToken } from '../../tokens/colors';
import { SPACING } from '../../tokens/dimensions';

interface ScreenProps {
  header?: ReactNode;
  /** The main buttons, pinned above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Wraps the children in a padded scroll view. */
  isScrollable?: boolean;
  /** Fills the bottom inset, to continue a toolbar or a banner under the home indicator. */
  bottomInsetFill?: ColorToken;
}

export function Screen({
  header,
  footer,
  isScrollable = false,
  bottomInsetFill = 'background',
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.fill, { backgroundColor: colors.background, paddingTop: insets.top }]}>
      {header}
      {isScrollable ? (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.scrollContent}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
      <View style={{ height: insets.bottom, backgroundColor: colors[bottomInsetFill] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  scrollContent: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
  footer: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.lg,
  },
});
