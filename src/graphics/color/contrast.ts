import type { HexColor } from '../../types/badge';
import { mixColors, parseHexColor } from './mixColors';

export const WHITE = '#FFFFFF';
export const BLACK = '#000000';

const ADJUSTMENT_STEP_COUNT = 20;

function linearizeChannel(channel: number): number {
  const fraction = channel / 255;
  return fraction <= 0.04045 ? fraction / 12.92 : ((fraction + 0.055) / 1.055) ** 2.4;
}

/** WCAG 2 relative luminance, from 0 to 1. */
export function getRelativeLuminance(color: HexColor): number {
  const [red, green, blue] = parseHexColor(color);
  return (
    0.2126 * linearizeChannel(red) +
    0.7152 * linearizeChannel(green) +
    0.0722 * linearizeChannel(blue)
  );
}

/** WCAG 2 contrast ratio, from 1 to 21. */
export function getContrastRatio(firstColor: HexColor, secondColor: HexColor): number {
  const first = getRelativeLuminance(firstColor) + 0.05;
  const second = getRelativeLuminance(secondColor) + 0.05;
  return Math.max(first, second) / Math.min(first, second);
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
