import type { QuotaSummary } from '../../types/quota';

/** 'youngOverflow' is a young player in unused foreign capacity. */
export type MeterCell = 'filled' | 'youngOverflow' | 'excess' | 'empty';

interface MeterCells {
  foreign: MeterCell[];
  /** Null when the rule has no young capacity, which leaves a single meter. */
  youngForeign: MeterCell[] | null;
}

function repeatCell(cell: MeterCell, count: number): MeterCell[] {
  return new Array<MeterCell>(Math.max(count, 0)).fill(cell);
}

function createMeter(
  playerCount: number,
  capacity: number,
  youngOverflowCount: number,
): MeterCell[] {
  return [
    ...repeatCell('filled', Math.min(playerCount, capacity)),
    ...repeatCell('youngOverflow', youngOverflowCount),
    ...repeatCell('empty', capacity - playerCount - youngOverflowCount),
    ...repeatCell('excess', playerCount - capacity),
  ];
}

/** Every counted foreign player occupies exactly one cell. */
export function getMeterCells(summary: QuotaSummary): MeterCells {
  const { foreignCount, foreignMax, youngForeignCount, youngForeignMax, youngOverflowCount } =
    summary;
  return {
    foreign: createMeter(foreignCount, foreignMax, youngOverflowCount),
    youngForeign:
      youngForeignMax === 0
        ? null
        : createMeter(youngForeignCount - youngOverflowCount, youngForeignMax, 0),
  };
}
