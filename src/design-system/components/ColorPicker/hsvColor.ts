import { colord } from 'colord';

import { parseHexColor } from '../../../graphics/color/mixColors';
import type { HexColor } from '../../../types/badge';

/** Each channel runs from 0 to 1. */
export interface HsvColor {
  hue: number;
  saturation: number;
  brightness: number;
}

/** The fully saturated colors at equal steps around the hue circle, back to the first. */
export const HUE_STOPS = [
  '#FF0000',
  '#FFFF00',
  '#00FF00',
  '#00FFFF',
  '#0000FF',
  '#FF00FF',
  '#FF0000',
] as const;
const SECTOR_COUNT = HUE_STOPS.length - 1;

export function convertHsvToHex({ hue, saturation, brightness }: HsvColor): HexColor {
  const color = colord({ h: hue * 360, s: saturation * 100, v: brightness * 100 });
  return color.toHex().toUpperCase();
}

/** colord's toHsv() rounds to whole degrees and percents, which would shift the other channels. */
export function convertHexToHsv(color: HexColor): HsvColor {
  const [red, green, blue] = parseHexColor(color);
  const maxChannel = Math.max(red, green, blue);
  const chroma = maxChannel - Math.min(red, green, blue);
  const brightness = maxChannel / 255;
  if (chroma === 0) {
    return { hue: 0, saturation: 0, brightness };
  }
  let sector = (red - green) / chroma + 4;
  if (maxChannel === red) {
    sector = ((green - blue) / chroma + SECTOR_COUNT) % SECTOR_COUNT;
  } else if (maxChannel === green) {
    sector = (blue - red) / chroma + 2;
  }
  return { hue: sector / SECTOR_COUNT, saturation: chroma / maxChannel, brightness };
}

/** Accepts six hexadecimal digits in either case, with or without "#". */
export function parseColorCode(text: string): HexColor | null {
  const digits = /^#?([0-9a-f]{6})$/i.exec(text.trim())?.[1];
  return digits === undefined ? null : `#${digits.toUpperCase()}`;
}
