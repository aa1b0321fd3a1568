import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

import type { HexColor } from '../../types/badge';

extend([mixPlugin]);

type RgbChannels = readonly [red: number, green: number, blue: number];

export function parseHexColor(color: HexColor): RgbChannels {
  const { r: red, g: green, b: blue } = colord(color).toRgb();
  return [red, green, blue];
}

/** Interpolates in sRGB: a ratio of 0 returns startColor and 1 returns endColor. */
export function mixColors(startColor: HexColor, endColor: HexColor, ratio: number): HexColor {
  return colord(startColor).mix(endColor, ratio, 'rgb').toHex().toUpperCase();
}
