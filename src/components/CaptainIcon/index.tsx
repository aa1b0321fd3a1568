import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { INK, LIGHT_COLORS } from '../../design-system';
import { Graphic } from '../Graphic';

/** The armband's C is a path, so that it is the same in every language and font. */
const LETTER_PATH = 'M15.4 8.7A4.6 5 0 1 0 15.4 15.3';

interface CaptainIconProps {
  size: number;
  /** Draws only a dashed outline in this color, for a player who is not the captain. */
  outlineColor?: string;
}

export const CaptainIcon = memo(function CaptainIcon({
  size,
  outlineColor,
}: CaptainIconProps): ReactElement {
  const color = outlineColor ?? INK;
  return (
    <Graphic width={size} height={size} testID="captain-icon">
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle
          cx={12}
          cy={12}
          r={11}
          fill={outlineColor ? 'none' : LIGHT_COLORS.highlight}
          strokeDasharray={outlineColor ? '3.4 2.36' : undefined}
          stroke={color}
          strokeWidth={1.8}
        />
        <Path d={LETTER_PATH} fill="none" stroke={color} strokeWidth={3} />
      </Svg>
    </Graphic>
  );
});
