import { memo, type ReactElement } from 'react';
import Svg, { Circle, Path } from 'react-native-svg';
import { INK, LIGHT_COLORS, PAPER } from '../../design-system';
import type { MemberStatus } from '../../types/squad';
import { Graphic } from '../Graphic';

const GLYPHS = {
  injured: { path: 'M12 7v10M7 12h10', color: LIGHT_COLORS.error, fill: PAPER, strokeWidth: 3.6 },
  outgoing: {
    path: 'M8 16l8-8M10 8h6v6',
    color: INK,
    fill: LIGHT_COLORS.highlight,
    strokeWidth: 2.4,
  },
  outOfSquad: {
    path: 'M8.5 8.5l7 7M15.5 8.5l-7 7',
    color: PAPER,
    fill: LIGHT_COLORS.textSubtle,
    strokeWidth: 2.6,
  },
} as const;

interface StatusIconProps {
  status: MemberStatus;
  size: number;
}

export const StatusIcon = memo(function StatusIcon({
  status,
  size,
}: StatusIconProps): ReactElement | null {
  if (status === 'none') {
    return null;
  }
  const { path, color, fill, strokeWidth } = GLYPHS[status];
  return (
    <Graphic width={size} height={size} testID={`status-icon-${status}`}>
      <Svg width={size} height={size} viewBox="0 0 24 24">
        <Circle cx={12} cy={12} r={11} fill={fill} stroke={INK} strokeWidth={1.8} />
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </Graphic>
  );
});
