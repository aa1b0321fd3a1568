import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ARTWORK_COLORS, PAPER } from '../../design-system';

/** The same in both themes, and dark enough for paper and yellow text. */
export const PRO_BACKGROUND_COLOR = ARTWORK_COLORS.grass;

const STRIPES_PATH = 'M0 52H390V104H0ZM0 156H390V208H0Z';
const MARKINGS_PATH =
  'M12 260V10H378V260M88 10V92H302V10M146 10V42H244V10M160 92Q195 120 230 92M150 270A45 45 0 0 1 240 270';

/** Fills its parent with half a pitch. */
export function PitchBackdrop({ hasMarkings = true }: { hasMarkings?: boolean }): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Svg width="100%" height="100%" viewBox="0 0 390 260" preserveAspectRatio="xMidYMin slice">
        <Path d={STRIPES_PATH} fill={ARTWORK_COLORS.grassStripe} />
        {hasMarkings && (
          <Path d={MARKINGS_PATH} fill="none" stroke={PAPER} strokeOpacity={0.18} strokeWidth={2} />
        )}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: PRO_BACKGROUND_COLOR, overflow: 'hidden', pointerEvents: 'none' },
});
