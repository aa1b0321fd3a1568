import type { LimitResult, QuotaSummary } from '../../types/quota';

/** 'youngOverflow' is a young player in unused foreign capacity. */
export type MeterCell = 'filled' | 'youngOverflow' | 'excess' | 'empty';

function repeatCell(cell: MeterCell, count: number): MeterCell[] {
  return new Array<MeterCell>(Math.max(count, 0)).fill(cell);
}

/** Across the foreign and young meters, every counted foreign player occupies exactly one cell. */
export function getMeterCells(
  { kind, count, max, excessCount }: LimitResult,
  { youngOverflowCount }: QuotaSummary,
): MeterCell[] {
  const ownCount = kind === 'youngForeign' ? count - youngOverflowCount : count;
  const overflowCount = kind === 'foreign' ? youngOverflowCount : 0;
  return [
    ...repeatCell('filled', ownCount - excessCount),
    ...repeatCell('youngOverflow', overflowCount),
    ...repeatCell('empty', max - ownCount - overflowCount),
    ...repeatCell('excess', excessCount),
  ];
}
