import type { HexColor } from '../../types/badge';
import { parseHexColor } from './mixColors';

/** Euclidean distance in sRGB. Unlike a contrast ratio, it separates hues of equal luminance. */
export function getColorDistance(firstColor: HexColor, secondColor: HexColor): number {
  const first = parseHexColor(firstColor);
  const second = parseHexColor(secondColor);
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}
