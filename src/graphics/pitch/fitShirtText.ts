import { fitLegibleFontSize } from '../text/fitText';

/** Fractions of the shirt's size. */
const TEXT_WIDTH_RATIO = 0.46;
const BODY_WIDTH_RATIO = 0.5;
const MAX_FONT_SIZE_RATIO = 0.47;
export const SHIRT_FONT_RATIOS = { number: 0.41, numberOnPanel: 0.37, role: 0.32 } as const;

/** Returns the font size of a text on a shirt, or null when the shirt is too small for it. */
export function fitShirtText(
  text: string,
  kind: keyof typeof SHIRT_FONT_RATIOS,
  shirtSize: number,
  minFontSize?: number,
): number | null {
  return fitLegibleFontSize({
    text,
    font: 'display',
    maxWidth: shirtSize * TEXT_WIDTH_RATIO,
    maxFontSize: shirtSize * SHIRT_FONT_RATIOS[kind],
    minFontSize,
    limits: { width: shirtSize * BODY_WIDTH_RATIO, fontSize: shirtSize * MAX_FONT_SIZE_RATIO },
  });
}
