import fc from 'fast-check';

import { parseHexColor } from '../../../../graphics/color/mixColors';
import { convertHexToHsv, convertHsvToHex, parseColorCode } from '../hsvColor';

it('converts any color to HSV and back within one step of each channel', () => {
  fc.assert(
    fc.property(fc.nat(0xffffff), (value) => {
      const color = `#${value.toString(16).padStart(6, '0')}`;

      const channels = parseHexColor(convertHsvToHex(convertHexToHsv(color)));

      const errors = parseHexColor(color).map((channel, index) =>
        Math.abs(channel - channels[index]),
      );
      expect(Math.max(...errors)).toBeLessThanOrEqual(1);
    }),
    { seed: 1 },
  );
});

it('treats the end of the hue range as red', () => {
  expect(convertHsvToHex({ hue: 1, saturation: 1, brightness: 1 })).toBe('#FF0000');
});

it.each([
  ['#c8102e', '#C8102E'],
  [' C8102E ', '#C8102E'],
  ['#C8102', null],
  ['#GGGGGG', null],
])('parses the color code "%s" as %s', (text, expectedColor) => {
  expect(parseColorCode(text)).toBe(expectedColor);
});
