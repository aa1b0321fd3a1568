import type { Formation } from '../types/formation';
import { createFormation } from './createFormation';

/** Five to nine a side. As for eleven, a label leaves out the goalkeeper. */
export const SMALL_SIDED_FORMATIONS: readonly Formation[] = [
  createFormation('1-2-1', { centerBack: 0.7, midfieldWide: 0.43, striker: 0.14 }),
  createFormation('2-2', { backTwo: 0.66, frontTwo: 0.22 }),
  createFormation('2-1-1', { backTwo: 0.69, centralMidfielder: 0.43, striker: 0.14 }),
  createFormation('3-1', { backThreeWithFullBacks: 0.62, striker: 0.2 }),

  createFormation('2-2-1', { backTwo: 0.7, midfieldTwoSplit: 0.42, striker: 0.14 }),
  createFormation('2-1-2', { backTwo: 0.7, centralMidfielder: 0.44, frontTwo: 0.16 }),
  createFormation('3-1-1', { backThree: 0.71, centralMidfielder: 0.43, striker: 0.14 }),
  createFormation('1-3-1', { centerBack: 0.7, midfieldThreeWide: 0.44, striker: 0.14 }),

  createFormation('2-3-1', { backTwo: 0.71, midfieldThreeWide: 0.44, striker: 0.13 }),
  createFormation('3-2-1', { backThree: 0.71, midfieldTwo: 0.43, striker: 0.13 }),
  createFormation('3-1-2', { backThree: 0.71, centralMidfielder: 0.44, frontTwo: 0.15 }),
  createFormation('2-2-2', { backTwo: 0.71, midfieldTwoSplit: 0.43, frontTwo: 0.14 }),

  createFormation('3-3-1', { backThree: 0.72, midfieldThreeWide: 0.44, striker: 0.13 }),
  createFormation('2-3-2', { backTwo: 0.72, midfieldThreeWide: 0.44, frontTwo: 0.14 }),
  createFormation('3-2-2', { backThree: 0.72, midfieldTwo: 0.44, frontTwo: 0.14 }),
  createFormation('2-4-1', { backTwo: 0.72, midfieldFour: 0.45, striker: 0.13 }),

  createFormation('3-3-2', { backThree: 0.72, midfieldThreeWide: 0.44, frontTwo: 0.13 }),
  createFormation('3-2-3', { backThree: 0.72, midfieldTwo: 0.45, frontThree: 0.12 }),
  createFormation('3-4-1', { backThree: 0.72, midfieldFour: 0.45, striker: 0.12 }),
  createFormation('4-3-1', { backFour: 0.73, midfieldThree: 0.44, striker: 0.12 }),
];
