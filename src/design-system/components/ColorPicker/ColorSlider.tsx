import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { DirectionView } from '../../primitives/DirectionView';
import { Text } from '../../primitives/Text';
import { useTheme } from '../../themes/ThemeProvider';
import { INK, PAPER } from '../../tokens/colors';
import { MIN_TOUCH_SIZE, OUTLINE_WIDTH, RADII } from '../../tokens/dimensions';
import { clampNumber } from '../../../engine/math/arithmetic';
import type { HexColor } from '../../../types/badge';
import { useSvgId } from '../../primitives/useSvgId';

const THUMB_WIDTH = 16;
const TRACK_HEIGHT = 22;
const ACTIVATION_DISTANCE = 4;
const ACCESSIBILITY_STEP = 0.05;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface ColorSliderProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  trackColors: readonly HexColor[];
  onChange: (value: number) => void;
}

export function ColorSlider({
  label,
  value,
  trackColors,
  onChange,
}: ColorSliderProps): ReactElement {
  const { colors } = useTheme();
  const gradientId = useSvgId();
  const [width, setWidth] = useState(0);
  const travelWidth = Math.max(width - THUMB_WIDTH, 1);

  const setValue = (nextValue: number): void => onChange(clampNumber(nextValue, 0, 1));
  const moveThumb = ({ x }: { x: number }): void => setValue((x - THUMB_WIDTH / 2) / travelWidth);
  const gesture = useCompetingGestures(
    usePanGesture({
      runOnJS: true,
      activeOffsetX: [-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE],
      onUpdate: moveThumb,
    }),
    useTapGesture({ runOnJS: true, onActivate: moveThumb }),
  );

  return (
    <View>
      <Text aria-hidden variant="caption" color="textSubtle">
        {label}
      </Text>
      <DirectionView direction="ltr">
        <GestureDetector gesture={gesture}>
          <View
            accessible
            // role="slider" does not set the adjustable trait on iOS.
            accessibilityRole="adjustable"
            aria-label={label}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={Math.round(value * 100)}
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({ nativeEvent: { actionName } }) =>
              setValue(value + (actionName === 'increment' ? 1 : -1) * ACCESSIBILITY_STEP)
            }
            onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
            style={styles.touchArea}
          >
            <View style={[styles.track, { borderColor: colors.outline }]}>
              <Svg width="100%" height="100%">
                <Defs>
                  <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
                    {trackColors.map((color, index) => (
                      <Stop
                        key={index}
                        offset={index / (trackColors.length - 1)}
                        stopColor={color}
                      />
                    ))}
                  </LinearGradient>
                </Defs>
                <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
              </Svg>
            </View>
            <View style={[styles.thumb, { start: value * travelWidth }]} />
          </View>
        </GestureDetector>
      </DirectionView>
    </View>
  );
}

const styles = StyleSheet.create({
  touchArea: { height: MIN_TOUCH_SIZE, justifyContent: 'center' },
  track: {
    height: TRACK_HEIGHT,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
    overflow: 'hidden',
  },
  thumb: {
    position: 'absolute',
    width: THUMB_WIDTH,
    height: 34,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
    borderColor: INK,
    backgroundColor: PAPER,
  },
});
