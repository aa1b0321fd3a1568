import type { SlotRole } from '../types/formation';

/** yOffset staggers a slot from its line: a negative value is nearer the opponent's goal. */
type LineSlot = readonly [role: SlotRole, x: number, yOffset?: number];

/** One horizontal line of a formation, from left to right. */
export type FormationLine = readonly LineSlot[];

export const FORMATION_LINES = {
  goalkeeper: [['GK', 0.5]],
  sweeper: [['SW', 0.5]],
  centerBack: [['CB', 0.5]],
  backTwo: [
    ['LCB', 0.33],
    ['RCB', 0.67],
  ],
  backThree: [
    ['LCB', 0.23, -0.02],
    ['CB', 0.5],
    ['RCB', 0.77, -0.02],
  ],
  backThreeWithFullBacks: [
    ['LB', 0.17, 0.03],
    ['CB', 0.5],
    ['RB', 0.83, 0.03],
  ],
  backFour: [
    ['LB', 0.12, -0.04],
    ['LCB', 0.37],
    ['RCB', 0.63],
    ['RB', 0.88, -0.04],
  ],
  backFourWithSweeper: [
    ['LB', 0.1, -0.03],
    ['LCB', 0.3],
    ['RCB', 0.7],
    ['RB', 0.9, -0.03],
  ],
  backFive: [
    ['LWB', 0.1, -0.08],
    ['LCB', 0.3, -0.01],
    ['CB', 0.5],
    ['RCB', 0.7, -0.01],
    ['RWB', 0.9, -0.08],
  ],
  singlePivot: [['DM', 0.5]],
  doublePivot: [
    ['LDM', 0.35],
    ['RDM', 0.65],
  ],
  pivotWithWingBacks: [
    ['LWB', 0.13, -0.04],
    ['DM', 0.5],
    ['RWB', 0.87, -0.04],
  ],
  halfBacks: [
    ['LDM', 0.2, -0.03],
    ['DM', 0.5],
    ['RDM', 0.8, -0.03],
  ],
  centralMidfielder: [['CM', 0.5]],
  midfieldWide: [
    ['LM', 0.18],
    ['RM', 0.82],
  ],
  midfieldTwo: [
    ['LCM', 0.34],
    ['RCM', 0.66],
  ],
  midfieldTwoSplit: [
    ['LCM', 0.25],
    ['RCM', 0.75],
  ],
  midfieldThree: [
    ['LCM', 0.24, -0.03],
    ['CM', 0.5],
    ['RCM', 0.76, -0.03],
  ],
  midfieldThreeWide: [
    ['LM', 0.15, -0.02],
    ['CM', 0.5],
    ['RM', 0.85, -0.02],
  ],
  midfieldFour: [
    ['LM', 0.12, -0.05],
    ['LCM', 0.37],
    ['RCM', 0.63],
    ['RM', 0.88, -0.05],
  ],
  midfieldFourWithWingBacks: [
    ['LWB', 0.12, -0.03],
    ['LCM', 0.37],
    ['RCM', 0.63],
    ['RWB', 0.88, -0.03],
  ],
  midfieldFive: [
    ['LM', 0.1, -0.12],
    ['LCM', 0.3, -0.04],
    ['CM', 0.5, 0.02],
    ['RCM', 0.7, -0.04],
    ['RM', 0.9, -0.12],
  ],
  midfieldFiveWithWingBacks: [
    ['LWB', 0.1, -0.03],
    ['LCM', 0.3, -0.1],
    ['DM', 0.5, 0.02],
    ['RCM', 0.7, -0.1],
    ['RWB', 0.9, -0.03],
  ],
  doublePivotWithWingBacks: [
    ['LWB', 0.12, -0.05],
    ['LDM', 0.37],
    ['RDM', 0.63],
    ['RWB', 0.88, -0.05],
  ],
  playmaker: [['AM', 0.5]],
  playmakers: [
    ['LAM', 0.27],
    ['RAM', 0.73],
  ],
  playmakersWide: [
    ['LAM', 0.17],
    ['RAM', 0.83],
  ],
  wingers: [
    ['LW', 0.15],
    ['RW', 0.85],
  ],
  playmakerWithWingers: [
    ['LW', 0.15, -0.03],
    ['AM', 0.5],
    ['RW', 0.85, -0.03],
  ],
  playmakersWithWingers: [
    ['LW', 0.12, -0.06],
    ['LAM', 0.37],
    ['RAM', 0.63],
    ['RW', 0.88, -0.06],
  ],
  secondStriker: [['SS', 0.5]],
  falseNineWithWingers: [
    ['LW', 0.17, -0.1],
    ['SS', 0.5],
    ['RW', 0.83, -0.1],
  ],
  striker: [['ST', 0.5]],
  frontTwo: [
    ['LST', 0.34],
    ['RST', 0.66],
  ],
  frontThree: [
    ['LW', 0.16, 0.05],
    ['ST', 0.5],
    ['RW', 0.84, 0.05],
  ],
  frontFour: [
    ['LW', 0.12, 0.08],
    ['LST', 0.37],
    ['RST', 0.63],
    ['RW', 0.88, 0.08],
  ],
  frontFive: [
    ['LW', 0.1, 0.05],
    ['LSS', 0.3, 0.14],
    ['ST', 0.5],
    ['RSS', 0.7, 0.14],
    ['RW', 0.9, 0.05],
  ],
} as const satisfies Record<string, FormationLine>;
