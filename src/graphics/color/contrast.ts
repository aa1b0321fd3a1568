import { colord, extend } from 'colord';
import a11yPlugin from 'colord/plugins/a11y';

import type { HexColor } from '../../types/badge';
import { mixColors } from './mixColors';

extend([a11yPlugin]);

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const ADJUSTMENT_STEP_COUNT = 20;

/** WCAG 2 relative luminance, from 0 to 1, with two decimals. */
export function getRelativeLuminance(color: HexColor): number {
  return colord(color).luminance();
}

/** WCAG 2 contrast ratio, from 1 to 21, rounded down to two decimals. */
export function getContrastRatio(firstColor: HexColor, secondColor: HexColor): number {
  return colord(firstColor).contrast(secondColor);
}

/** Returns the candidate with the highest contrast against background. */
export function pickReadableColor(background: HexColor, candidates: readonly HexColor[]): HexColor {
  return candidates.reduce((best, candidate) =>
    getContrastRatio(candidate, background) > getContrastRatio(best, background) ? candidate : best,
  );
}

/** Mixes color with black or white until it reaches minRatio. A ratio of 4.5 is always reachable. */
export function ensureContrast(color: HexColor, background: HexColor, minRatio: number): HexColor {
  const limitColor = pickReadableColor(background, [WHITE, BLACK]);
  for (let step = 0; step < ADJUSTMENT_STEP_COUNT; step += 1) {
    const candidate = mixColors(color, limitColor, step / ADJUSTMENT_STEP_COUNT);
    if (getContrastRatio(candidate, background) >= minRatio) {
      return candidate;
    }
  }
  return limitColor;
}
