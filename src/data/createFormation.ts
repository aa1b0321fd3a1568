import type { Formation, FormationSlot } from '../types/formation';
import { FORMATION_LINES, type FormationLine } from './formationLines';

/** The y coordinate of each line, from the defense to the attack. */
type LineCoordinates = Partial<Record<keyof typeof FORMATION_LINES, number>>;

const GOALKEEPER_Y = 0.92;
const LINES_BY_NAME: Readonly<Record<string, FormationLine>> = FORMATION_LINES;

export function createFormation(id: string, lineCoordinates: LineCoordinates): Formation {
  const slots = Object.entries({ goalkeeper: GOALKEEPER_Y, ...lineCoordinates }).flatMap(
    ([lineName, lineY]): FormationSlot[] =>
      (LINES_BY_NAME[lineName] ?? []).map(([role, x, yOffset = 0]) => ({
        role,
        x,
        y: Math.round((lineY + yOffset) * 100) / 100,
      })),
  );
  return { id, label: id, slots };
}
