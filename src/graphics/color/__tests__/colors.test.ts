import fc from 'fast-check';
import { KIT_PATTERNS } from '../../../types/badge';
import { getColorDistance } from '../colorDistance';
import { BLACK, WHITE, ensureContrast, getContrastRatio } from '../contrast';
import { MIN_KIT_COLOR_DISTANCE, getGoalkeeperKit } from '../goalkeeperKit';
import { getKitNumberColors } from '../kitNumberColors';
import { getPlateColors } from '../plateColors';
import { mixColors } from '../mixColors';

const PARAMETERS = { seed: 1, numRuns: 300 };
const hexColorArbitrary = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
const kitArbitrary = fc.record({
  primary: hexColorArbitrary,
  secondary: hexColorArbitrary,
  kitPattern: fc.constantFrom(...KIT_PATTERNS),
});

it('mixes black and white into gray', () => {
  expect(mixColors(BLACK, WHITE, 0.5)).toBe('#808080');
});

it('gives the WCAG contrast ratio', () => {
  expect(getContrastRatio('#767676', WHITE)).toBeCloseTo(4.54);
});

describe('ensureContrast', () => {
  it('keeps a color that has enough contrast', () => {
    expect(ensureContrast('#0A7A3A', WHITE, 4.5)).toBe('#0A7A3A');
  });

  it('reaches 4.5 on any background', () => {
    fc.assert(
      fc.property(hexColorArbitrary, hexColorArbitrary, (color, background) => {
        expect(
          getContrastRatio(ensureContrast(color, background, 4.5), background),
        ).toBeGreaterThanOrEqual(4.5);
      }),
      PARAMETERS,
    );
  });
});

it('returns a goalkeeper kit at least MIN_KIT_COLOR_DISTANCE from any outfield kit', () => {
  fc.assert(
    fc.property(kitArbitrary, (kit) => {
      expect(getColorDistance(getGoalkeeperKit(kit).primary, kit.primary)).toBeGreaterThanOrEqual(
        MIN_KIT_COLOR_DISTANCE,
      );
    }),
    PARAMETERS,
  );
});

describe('getKitNumberColors', () => {
  it('contrasts the number with any primary color', () => {
    fc.assert(
      fc.property(kitArbitrary, (kit) => {
        expect(
          getContrastRatio(getKitNumberColors(kit).textColor, kit.primary),
        ).toBeGreaterThanOrEqual(4.5);
      }),
      PARAMETERS,
    );
  });

  it('adds a panel on black and white stripes', () => {
    expect(getKitNumberColors({ primary: WHITE, secondary: BLACK, kitPattern: 'stripes' })).toEqual(
      { textColor: BLACK, panelColor: WHITE },
    );
  });

  it('adds a panel on stripes of similar luminance', () => {
    expect(
      getKitNumberColors({ primary: '#1B2A6B', secondary: '#A50044', kitPattern: 'stripes' })
        .panelColor,
    ).toBe('#1B2A6B');
  });
});

it("gives a badge's initials a contrast of 4.5 with their plate", () => {
  fc.assert(
    fc.property(kitArbitrary, (kit) => {
      const { fillColor, textColor } = getPlateColors(kit);

      expect(getContrastRatio(textColor, fillColor)).toBeGreaterThanOrEqual(4.5);
    }),
    PARAMETERS,
  );
});
