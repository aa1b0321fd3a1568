import type { ReactElement } from 'react';
import { Circle, Defs, G, Path, RadialGradient, Rect, Stop } from 'react-native-svg';
import type { StadiumStyle } from '../../data/pitchStyles';
import { ARTWORK_COLORS, INK, LIGHT_COLORS, PAPER, useSvgId } from '../../design-system';
import { createRange } from '../../engine/math/arithmetic';
import { ensureContrast } from '../../graphics/color/contrast';
import { getNoise, joinPoints } from '../../graphics/pitch/groundPaths';
import type { Point, Projection } from '../../graphics/pitch/projection';
import type { Kit } from '../../types/badge';

const CROWD_ROW_COUNT = 16;
const CROWD_DASH_COUNT = 9;
const FLOODLIGHT_POSITIONS = [0.09, 0.91];
/** Dash and gap lengths that simulate text on the boards. */
const BOARD_TEXT_DASHES = [3, 0.6, 1.5, 0.6, 2.2, 4];

interface StadiumProps {
  projection: Projection;
  stadium: StadiumStyle;
  kit?: Kit;
}

/** A dash pattern of dots with irregular gaps, which widen with colorIndex. */
function createCrowdDashes(dotSize: number, colorIndex: number): number[] {
  const dashLength = dotSize / 10;
  const dotStride = dotSize * 1.15;
  const maxStrideCount = 3 + colorIndex * 2;
  return createRange(CROWD_DASH_COUNT).flatMap((index) => {
    const strideCount = Math.ceil(getNoise(index, colorIndex + 1) * maxStrideCount);
    return [dashLength, strideCount * dotStride - dashLength];
  });
}

/** The stands, boards, far goal and floodlights around a pitch in perspective. */
export function Stadium({ projection, stadium, kit }: StadiumProps): ReactElement {
  const glowId = useSvgId();
  const { width, height, projectPoint } = projection;
  const primary = kit?.primary ?? LIGHT_COLORS.error;
  const secondary = kit?.secondary ?? LIGHT_COLORS.highlight;
  const boardColor = ensureContrast(primary, PAPER, 7);
  const unit = height / 100;

  const farLeft = projectPoint(-0.05, -0.045);
  const farRight = projectPoint(1.05, -0.045);
  const perimeter = [projectPoint(-0.05, 1), farLeft, farRight, projectPoint(1.05, 1)];
  const offsetPerimeter = (distance: number): Point[] =>
    perimeter.map(({ x, y }) => ({
      x: x + Math.sign(x - width / 2) * distance * 0.75,
      y: y - distance,
    }));
  const boardPath = joinPoints(offsetPerimeter(unit * 0.9));
  const standPath = `${joinPoints([...perimeter, { x: 2 * width, y: 0 }, { x: -width, y: 0 }])}Z`;
  const roofY = farLeft.y - unit * 11.2;
  const roofPath = `M0 ${roofY + unit * 2.6}Q${width / 2} ${roofY - unit * 2} ${width} ${roofY + unit * 2.6}`;
  const dotSize = unit * 0.95;
  const crowdRows = createRange(CROWD_ROW_COUNT).map((row) =>
    joinPoints(offsetPerimeter(unit * (2.9 + row * 1.25 + (row > 2 ? 0.9 : 0)))),
  );
  const crowdColors = [primary, PAPER, secondary, ARTWORK_COLORS.crowd];

  const goalLeft = projectPoint(0.41, 0);
  const goalRight = projectPoint(0.59, 0);
  const goalPath = `M${goalLeft.x} ${goalLeft.y}v${-unit * 4}H${goalRight.x}v${unit * 4}`;

  return (
    <G>
      <Defs>
        <RadialGradient id={glowId}>
          <Stop offset={0} stopColor={ARTWORK_COLORS.floodlight} stopOpacity={0.85} />
          <Stop offset={0.25} stopColor={ARTWORK_COLORS.floodlight} stopOpacity={0.25} />
          <Stop offset={1} stopColor={ARTWORK_COLORS.floodlight} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Path d={standPath} fill={stadium.standColor} />
      <G opacity={stadium.crowdOpacity}>
        {crowdColors.map((color, colorIndex) => (
          <Path
            key={colorIndex}
            d={crowdRows.join('')}
            fill="none"
            stroke={color}
            strokeWidth={dotSize}
            strokeLinecap="round"
            strokeDasharray={createCrowdDashes(dotSize, colorIndex)}
          />
        ))}
      </G>
      <Path
        d={joinPoints(offsetPerimeter(unit * 6.5))}
        fill="none"
        stroke={INK}
        strokeWidth={unit * 0.8}
      />
      <Path d={`${roofPath}V0H0Z`} fill={stadium.skyColor} />
      <Path d={roofPath} fill="none" stroke={INK} strokeWidth={unit * 1.9} />
      <Path
        d={roofPath}
        fill="none"
        stroke={PAPER}
        strokeOpacity={stadium.isNight ? 0.35 : 1}
        strokeWidth={unit * 0.9}
      />
      <Path d={boardPath} fill="none" stroke={INK} strokeWidth={unit * 2.7} />
      <Path d={boardPath} fill="none" stroke={boardColor} strokeWidth={unit * 1.9} />
      <Path
        d={boardPath}
        fill="none"
        stroke={ensureContrast(secondary, boardColor, 4.5)}
        strokeOpacity={0.8}
        strokeWidth={unit * 0.6}
        strokeDasharray={BOARD_TEXT_DASHES.map((length) => length * unit)}
      />
      <Path d={goalPath} fill={PAPER} fillOpacity={0.35} stroke={PAPER} strokeWidth={unit * 0.45} />
      {FLOODLIGHT_POSITIONS.map((position) => {
        const x = position * width;
        return (
          <G key={position}>
            <Rect
              x={x - unit * 0.35}
              y={unit * 3}
              width={unit * 0.7}
              height={unit * 4}
              fill={INK}
            />
            <Rect
              x={x - unit * 3.4}
              y={unit * 0.9}
              width={unit * 6.8}
              height={unit * 3.4}
              rx={unit * 0.5}
              fill={INK}
            />
            <Path
              d={`M${x - unit * 2.25} ${unit * 1.9}h${unit * 4.8}M${x - unit * 2.25} ${unit * 3.3}h${unit * 4.8}`}
              stroke={ARTWORK_COLORS.floodlight}
              strokeWidth={unit * 1.1}
              strokeLinecap="round"
              strokeDasharray={[unit * 0.1, unit * 1.4]}
            />
            {stadium.isNight && (
              <Circle cx={x} cy={unit * 2.6} r={unit * 26} fill={`url(#${glowId})`} />
            )}
          </G>
        );
      })}
    </G>
  );
}
