import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import {
  COMPACT_MAX_TEXT_SCALE,
  DirectionView,
  Icon,
  OUTLINE_WIDTH,
  Pressable,
  RADII,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { SQUAD_SWIPE_ITEMS, type SquadAction } from './squadActions';

interface ActionButtonsProps {
  isOpen: boolean;
  onAction: (action: SquadAction) => void;
}

interface SwipeActionsProps extends ActionButtonsProps {
  onOpenChange: (isOpen: boolean) => void;
}

/** Reveals the squad's actions on a swipe toward the start of the line. */
export function SwipeActions({
  isOpen,
  onOpenChange,
  onAction,
  children,
}: PropsWithChildren<SwipeActionsProps>): ReactElement {
  const { direction } = useTheme();
  const swipeableRef = useRef<SwipeableMethods>(null);

  // The cleanup closes the row when isOpen becomes false.
  useEffect(() => {
    if (!isOpen) {
      return;
    }
    const swipeable = swipeableRef.current;
    return () => swipeable?.close();
  }, [isOpen]);

  function runAction(action: SquadAction): void {
    onOpenChange(false);
    onAction(action);
  }

  function renderActions(progress: SharedValue<number>): ReactElement {
    return <ActionButtons progress={progress} isOpen={isOpen} onAction={runAction} />;
  }

  // Swipeable works in physical sides, so it stays left-to-right and its content is mirrored.
  return (
    <DirectionView direction="ltr">
      <Swipeable
        ref={swipeableRef}
        overshootLeft={false}
        overshootRight={false}
        renderLeftActions={direction === 'rtl' ? renderActions : undefined}
        renderRightActions={direction === 'ltr' ? renderActions : undefined}
        onSwipeableWillOpen={() => onOpenChange(true)}
        onSwipeableWillClose={() => onOpenChange(false)}
      >
        <DirectionView direction={direction}>{children}</DirectionView>
      </Swipeable>
    </DirectionView>
  );
}

function ActionButtons({
  progress,
  isOpen,
  onAction,
}: ActionButtonsProps & { progress: SharedValue<number> }): ReactElement {
  const { t } = useTranslation();
  const { colors, direction } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(1, progress.get()) }));
  return (
    <Animated.View
      aria-hidden={!isOpen}
      style={[{ pointerEvents: isOpen ? 'auto' : 'none' }, fadeStyle]}
    >
      <DirectionView direction={direction} testID="swipe-actions" style={styles.actions}>
        {SQUAD_SWIPE_ITEMS.map(({ action, icon, labelKey }) => {
          const contentColor = action === 'delete' ? 'onError' : 'text';
          return (
            <Pressable
              key={action}
              label={t(labelKey)}
              onPress={() => onAction(action)}
              style={[
                styles.action,
                {
                  backgroundColor: action === 'delete' ? colors.error : colors.panel,
                  borderColor: colors.outline,
                },
              ]}
            >
              <Icon name={icon} color={contentColor} />
              <Text
                variant="micro"
                color={contentColor}
                align="center"
                maxScale={COMPACT_MAX_TEXT_SCALE}
              >
                {t(labelKey)}
              </Text>
            </Pressable>
          );
        })}
      </DirectionView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  actions: {
    flex: 1,
    flexDirection: 'row',
    gap: SPACING.xs,
    paddingEnd: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    minWidth: 66,
    paddingHorizontal: SPACING.xs,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.lg,
  },
});
