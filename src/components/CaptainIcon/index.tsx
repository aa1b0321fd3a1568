import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { INK, LIGHT_COLORS } from '../../design-system';
import { Graphic } from '../Graphic';

/** The armband's C is a path, so that it is the same in every language and font. */
const LETTER_PATH = 'M15.4 8.7A4.6 5 0 1 0 15.4 15.3';

export const CaptainIcon = memo(function CaptainIcon({ size }: { size: number }): ReactElement {
  return (
    <Graphic width={size} height={size} testID="captain-icon">
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle
          cx={12}
          cy={12}
          r={11}
          fill={LIGHT_COLORS.highlight}
          stroke={INK}
          strokeWidth={1.8}
        />
        <Path d={LETTER_PATH} fill="none" stroke={INK} strokeWidth={3} />
      </Svg>
    </Graphic>
  );
});
