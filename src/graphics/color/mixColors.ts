import type { HexColor } from '../../types/badge';

type RgbChannels = readonly [red: number, green: number, blue: number];

export function parseHexColor(color: HexColor): RgbChannels {
  const parseChannel = (offset: number): number => parseInt(color.slice(offset, offset + 2), 16);
  return [parseChannel(1), parseChannel(3), parseChannel(5)];
}

/** Interpolates in sRGB: a ratio of 0 returns startColor and 1 returns endColor. */
export function mixColors(startColor: HexColor, endColor: HexColor, ratio: number): HexColor {
  const start = parseHexColor(startColor);
  const end = parseHexColor(endColor);
  const channels = ([0, 1, 2] as const).map((index) =>
    Math.round(start[index] + (end[index] - start[index]) * ratio)
      .toString(16)
      .padStart(2, '0'),
  );
  return `#${channels.join('').toUpperCase()}`;
}
