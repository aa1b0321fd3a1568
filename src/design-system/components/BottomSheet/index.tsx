import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';

import { ModalLayer } from '../Overlay/ModalLayer';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { OUTLINE_WIDTH, RADII, SPACING, THIN_OUTLINE_WIDTH } from '../../tokens/dimensions';
import { DURATIONS_MS } from '../../tokens/motion';
import { IconButton } from '../IconButton';
import { SheetScrollView } from './SheetScrollView';

const DISMISS_DRAG_DISTANCE = 80;

interface SheetPanelProps {
  title: string;
  onClose: () => void;
  /** Adds a back button. The system's back action and the scrim then call it instead of onClose. */
  onBack?: () => void;
  /** Keeps the title from being upper-cased, for player names. */
  keepsTitleCase?: boolean;
  /** The main buttons, pinned below the content. */
  footer?: ReactNode;
  /** Gives the children the full height and no scroll view, for a virtualized list. */
  isFullHeight?: boolean;
  /** Opens the sheet scrolled to its selected OptionTile. */
  scrollsToSelection?: boolean;
}

/** The children are mounted each time the sheet opens. */
export function BottomSheet({
  isVisible,
  ...panelProps
}: PropsWithChildren<SheetPanelProps & { isVisible: boolean }>): ReactElement {
  const progress = useSharedValue(0);
  return (
    <ModalLayer
      isVisible={isVisible}
      onClose={panelProps.onBack ?? panelProps.onClose}
      progress={progress}
    >
      <SheetPanel {...panelProps} progress={progress} />
    </ModalLayer>
  );
}

function SheetPanel({
  title,
  onClose,
  onBack,
  keepsTitleCase,
  footer,
  isFullHeight = false,
  scrollsToSelection = false,
  progress,
  children,
}: PropsWithChildren<SheetPanelProps & { progress: SharedValue<number> }>): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const dragDistance = useSharedValue(0);
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - progress.get()) * windowHeight + dragDistance.get() }],
  }));
  const dismissGesture = usePanGesture({
    activeOffsetY: SPACING.sm,
    onUpdate: (event) => dragDistance.set(Math.max(0, event.translationY)),
    onDeactivate: (event) => {
      if (!event.canceled && event.translationY > DISMISS_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      }
      dragDistance.set(withTiming(0, { duration: DURATIONS_MS.entry }));
    },
  });

  return (
    <View style={[styles.frame, { paddingTop: insets.top + SPACING.sm }]}>
      <Animated.View
        accessibilityViewIsModal
        style={[
          styles.panel,
          isFullHeight && styles.fill,
          {
            backgroundColor: colors.background,
            borderColor: colors.outline,
            paddingBottom: insets.bottom,
          },
          slideStyle,
        ]}
      >
        <GestureDetector gesture={dismissGesture}>
          <View style={[styles.header, { borderColor: colors.outlineMuted }]}>
            <View style={[styles.handle, { backgroundColor: colors.outlineMuted }]} />
            <View style={[styles.titleRow, onBack && styles.titleRowWithBack]}>
              {onBack && <IconButton icon="back" label={t('common.back')} onPress={onBack} />}
              <Text role="heading" variant="title" keepsCase={keepsTitleCase} style={styles.fill}>
                {title}
              </Text>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
        </GestureDetector>
        {isFullHeight ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <SheetScrollView scrollsToSelection={scrollsToSelection}>{children}</SheetScrollView>
        )}
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: {
    flexShrink: 1,
    borderTopWidth: OUTLINE_WIDTH,
    borderTopLeftRadius: RADII.lg,
    borderTopRightRadius: RADII.lg,
  },
  header: {
    borderBottomWidth: THIN_OUTLINE_WIDTH,
    paddingTop: SPACING.tight,
    paddingBottom: SPACING.xxs,
  },
  handle: { alignSelf: 'center', width: 40, height: 4, borderRadius: RADII.pill },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.xs,
  },
  titleRowWithBack: { paddingStart: SPACING.xs },
  footer: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
