import { memo, type ReactElement } from 'react';
import Svg, { G, Path } from 'react-native-svg';
import { INK } from '../../design-system';
import type { MeterCell } from '../../engine/quota/meterCells';
import type { ForeignCategory } from '../../types/quota';
import { Graphic } from '../Graphic';

export interface QuotaMeterColors {
  foreign: string;
  youngForeign: string;
  excess: string;
  empty: string;
  outline: string;
}

interface QuotaMeterProps {
  cells: readonly MeterCell[];
  /** Selects the color of filled cells. */
  category?: ForeignCategory;
  /** Cells narrow to fit this width. */
  width: number;
  cellHeight: number;
  colors: QuotaMeterColors;
  align?: 'start' | 'end';
}

const MAX_STRIDE_RATIO = 1.02;
const SLANT_RATIO = 0.2;
const GAP_RATIO = 0.22;

/** A row of slanted cells. An `excess` cell has a cross, and a `youngOverflow` cell a dash. */
export const QuotaMeter = memo(function QuotaMeter({
  cells,
  category = 'foreign',
  width,
  cellHeight,
  colors,
  align = 'start',
}: QuotaMeterProps): ReactElement {
  const slant = cellHeight * SLANT_RATIO;
  const stride = Math.min(cellHeight * MAX_STRIDE_RATIO, (width - slant) / cells.length);
  const strokeWidth = Math.min(cellHeight * 0.1, stride * 0.16);
  const cellWidth = stride * (1 - GAP_RATIO);
  const innerHeight = cellHeight - strokeWidth;
  const startX =
    (align === 'end' ? width - slant - stride * cells.length : 0) + (stride - cellWidth) / 2;
  const fills: Record<MeterCell, string> = {
    filled: colors[category],
    youngOverflow: colors.youngForeign,
    excess: colors.excess,
    empty: colors.empty,
  };

  /** Joins points given as fractions of the slanted cell. */
  const drawLine = (cellIndex: number, ...points: [number, number][]): string =>
    `M${points
      .map(
        ([x, y]) =>
          `${startX + cellIndex * stride + x * cellWidth + (1 - y) * slant} ${strokeWidth / 2 + y * innerHeight}`,
      )
      .join('L')}`;

  return (
    <Graphic width={width} height={cellHeight} testID="quota-meter">
      <Svg width={width} height={cellHeight}>
        {cells.map((cell, index) => (
          <G key={index} strokeWidth={strokeWidth} strokeLinejoin="round" strokeLinecap="round">
            <Path
              testID={`meter-cell-${cell}`}
              d={`${drawLine(index, [0, 0], [1, 0], [1, 1], [0, 1])}Z`}
              fill={fills[cell]}
              stroke={colors.outline}
            />
            {cell === 'excess' && (
              <Path
                d={
                  drawLine(index, [0.3, 0.32], [0.7, 0.68]) +
                  drawLine(index, [0.7, 0.32], [0.3, 0.68])
                }
                stroke={colors.empty}
              />
            )}
            {cell === 'youngOverflow' && (
              <Path d={drawLine(index, [0.32, 0.5], [0.68, 0.5])} stroke={INK} />
            )}
          </G>
        ))}
      </Svg>
    </Graphic>
  );
});
