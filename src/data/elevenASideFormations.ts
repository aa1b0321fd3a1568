import type { Formation } from '../types/formation';
import { createFormation } from './createFormation';

/**
 * Stored squads refer to slots by index, so the slot order of a formation must not change. A
 * snapshot may use any of these ids, and every released app must know them.
 */
export const ELEVEN_A_SIDE_FORMATIONS: readonly Formation[] = [
  createFormation('4-3-3', {
    backFour: 0.73,
    singlePivot: 0.51,
    midfieldTwoSplit: 0.4,
    frontThree: 0.1,
  }),
  createFormation('4-2-3-1', {
    backFour: 0.74,
    doublePivot: 0.52,
    playmakerWithWingers: 0.31,
    striker: 0.09,
  }),
  createFormation('4-4-2', { backFour: 0.73, midfieldFour: 0.45, frontTwo: 0.13 }),
  createFormation('4-1-4-1', {
    backFour: 0.74,
    singlePivot: 0.54,
    midfieldFour: 0.33,
    striker: 0.09,
  }),
  createFormation('4-4-1-1', {
    backFour: 0.74,
    midfieldFour: 0.51,
    secondStriker: 0.3,
    striker: 0.09,
  }),
  createFormation('4-5-1', { backFour: 0.73, midfieldFive: 0.45, striker: 0.11 }),
  createFormation('4-1-2-1-2', {
    backFour: 0.74,
    singlePivot: 0.54,
    midfieldTwoSplit: 0.42,
    playmaker: 0.3,
    frontTwo: 0.09,
  }),
  createFormation('4-3-1-2', {
    backFour: 0.74,
    midfieldThree: 0.52,
    playmaker: 0.31,
    frontTwo: 0.1,
  }),
  createFormation('4-3-2-1', {
    backFour: 0.74,
    midfieldThree: 0.52,
    playmakers: 0.27,
    striker: 0.09,
  }),
  createFormation('4-2-2-2', {
    backFour: 0.74,
    doublePivot: 0.52,
    playmakersWide: 0.31,
    frontTwo: 0.1,
  }),
  createFormation('4-1-3-2', {
    backFour: 0.74,
    singlePivot: 0.54,
    midfieldThreeWide: 0.33,
    frontTwo: 0.1,
  }),
  createFormation('4-2-1-3', {
    backFour: 0.74,
    doublePivot: 0.52,
    playmaker: 0.31,
    frontThree: 0.09,
  }),
  createFormation('4-1-2-3', {
    backFour: 0.74,
    singlePivot: 0.54,
    playmakers: 0.36,
    frontThree: 0.09,
  }),
  createFormation('4-1-2-2-1', {
    backFour: 0.74,
    singlePivot: 0.54,
    midfieldTwoSplit: 0.43,
    wingers: 0.22,
    striker: 0.09,
  }),
  createFormation('4-1-3-1-1', {
    backFour: 0.75,
    singlePivot: 0.59,
    midfieldThreeWide: 0.42,
    secondStriker: 0.25,
    striker: 0.08,
  }),
  createFormation('4-2-4', { backFour: 0.73, midfieldTwo: 0.45, frontFour: 0.11 }),
  createFormation('4-3-3-0', { backFour: 0.74, midfieldThree: 0.51, falseNineWithWingers: 0.24 }),
  createFormation('4-6-0', { backFour: 0.74, doublePivot: 0.5, playmakersWithWingers: 0.24 }),
  createFormation('1-3-3-3', {
    sweeper: 0.75,
    backThreeWithFullBacks: 0.57,
    midfieldThree: 0.37,
    frontThree: 0.09,
  }),

  createFormation('3-5-2', { backThree: 0.73, midfieldFiveWithWingBacks: 0.48, frontTwo: 0.12 }),
  createFormation('3-4-3', { backThree: 0.73, midfieldFour: 0.46, frontThree: 0.11 }),
  createFormation('3-4-2-1', {
    backThree: 0.73,
    midfieldFourWithWingBacks: 0.5,
    playmakers: 0.25,
    striker: 0.09,
  }),
  createFormation('3-4-1-2', {
    backThree: 0.73,
    midfieldFourWithWingBacks: 0.5,
    playmaker: 0.3,
    frontTwo: 0.09,
  }),
  createFormation('3-1-4-2', {
    backThree: 0.73,
    singlePivot: 0.53,
    midfieldFour: 0.33,
    frontTwo: 0.09,
  }),
  createFormation('3-2-4-1', {
    backThree: 0.73,
    doublePivot: 0.51,
    playmakersWithWingers: 0.3,
    striker: 0.09,
  }),
  createFormation('3-5-1-1', {
    backThree: 0.73,
    midfieldFiveWithWingBacks: 0.5,
    secondStriker: 0.29,
    striker: 0.08,
  }),
  createFormation('3-6-1', {
    backThree: 0.73,
    doublePivotWithWingBacks: 0.52,
    playmakers: 0.27,
    striker: 0.09,
  }),
  createFormation('3-3-1-3', {
    backThree: 0.73,
    pivotWithWingBacks: 0.52,
    playmaker: 0.31,
    frontThree: 0.09,
  }),
  createFormation('3-3-3-1', {
    backThree: 0.73,
    midfieldThree: 0.52,
    playmakerWithWingers: 0.3,
    striker: 0.09,
  }),
  createFormation('3-3-2-2', {
    backThree: 0.73,
    pivotWithWingBacks: 0.53,
    playmakers: 0.3,
    frontTwo: 0.09,
  }),
  createFormation('3-2-3-2', {
    backThree: 0.73,
    doublePivot: 0.51,
    playmakerWithWingers: 0.32,
    frontTwo: 0.09,
  }),
  createFormation('3-1-2-1-3', {
    backThree: 0.73,
    singlePivot: 0.52,
    midfieldTwoSplit: 0.41,
    playmaker: 0.3,
    frontThree: 0.09,
  }),
  createFormation('3-2-2-3', {
    backThree: 0.74,
    doublePivot: 0.53,
    playmakers: 0.33,
    frontThree: 0.08,
  }),
  createFormation('3-3-4', { backThree: 0.73, midfieldThree: 0.47, frontFour: 0.11 }),
  createFormation('3-2-5', { backThree: 0.73, doublePivot: 0.49, frontFive: 0.1 }),

  createFormation('5-3-2', { backFive: 0.73, midfieldThree: 0.44, frontTwo: 0.12 }),
  createFormation('5-4-1', { backFive: 0.73, midfieldFour: 0.42, striker: 0.11 }),
  createFormation('5-2-3', { backFive: 0.73, midfieldTwo: 0.44, frontThree: 0.11 }),
  createFormation('5-2-1-2', { backFive: 0.73, midfieldTwo: 0.5, playmaker: 0.3, frontTwo: 0.09 }),
  createFormation('5-2-2-1', {
    backFive: 0.73,
    midfieldTwo: 0.49,
    playmakers: 0.26,
    striker: 0.09,
  }),
  createFormation('5-3-1-1', {
    backFive: 0.74,
    midfieldThree: 0.49,
    secondStriker: 0.29,
    striker: 0.08,
  }),
  createFormation('5-1-2-2', {
    backFive: 0.73,
    singlePivot: 0.5,
    midfieldTwoSplit: 0.36,
    frontTwo: 0.1,
  }),
  createFormation('5-1-3-1', {
    backFive: 0.73,
    singlePivot: 0.52,
    midfieldThreeWide: 0.31,
    striker: 0.09,
  }),
  createFormation('1-4-3-2', {
    sweeper: 0.73,
    backFourWithSweeper: 0.62,
    midfieldThree: 0.38,
    frontTwo: 0.1,
  }),

  createFormation('2-3-5', { backTwo: 0.73, halfBacks: 0.5, frontFive: 0.1 }),
  createFormation('2-3-2-3', {
    backTwo: 0.74,
    halfBacks: 0.55,
    playmakers: 0.33,
    frontThree: 0.08,
  }),
];
