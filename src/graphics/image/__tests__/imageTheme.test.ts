import fc from 'fast-check';

import { IMAGE_THEMES, SQUAD_THEME_ID } from '../../../data/imageThemes';
import { BLACK, getContrastRatio } from '../../color/contrast';
import { mixColors } from '../../color/mixColors';
import { createImageTheme, getThemeSource, MIN_TEXT_CONTRAST, STRIPE_OPACITY } from '../imageTheme';

const KIT = { primary: '#A90432', secondary: '#FDB912', kitPattern: 'halves' } as const;
const hexColor = fc
  .integer({ min: 0, max: 0xffffff })
  .map((value) => `#${value.toString(16).padStart(6, '0').toUpperCase()}`);
const themeSource = fc.oneof(
  fc.record({ primary: hexColor, secondary: hexColor }),
  fc.record({ primary: fc.constantFrom('#000000', '#FFFFFF', '#808080'), secondary: hexColor }),
  fc.constantFrom(...IMAGE_THEMES),
);
const RUN_OPTIONS = { seed: 1, numRuns: 2000 };

describe('createImageTheme', () => {
  it('keeps every text readable at any point of the gradient and its stripes', () => {
    fc.assert(
      fc.property(themeSource, fc.nat(100), fc.boolean(), (source, percent, isOnStripe) => {
        const theme = createImageTheme(source);
        const gradientColor = mixColors(...theme.gradientColors, percent / 100);
        const background = mixColors(
          gradientColor,
          theme.stripeColor,
          isOnStripe ? STRIPE_OPACITY : 0,
        );

        for (const color of [theme.textColor, theme.subtleTextColor, theme.accentColor]) {
          expect(getContrastRatio(color, background)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
        }
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps the text of the tag readable', () => {
    fc.assert(
      fc.property(themeSource, (source) => {
        const { tagColor, tagTextColor } = createImageTheme(source);

        expect(getContrastRatio(tagTextColor, tagColor)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      }),
      RUN_OPTIONS,
    );
  });

  it('keeps club colors that are already readable', () => {
    const theme = createImageTheme({ primary: '#1B2A6B', secondary: '#FDB912' });

    expect([theme.gradientColors[0], theme.accentColor]).toEqual(['#1B2A6B', '#FDB912']);
  });
});

describe('getThemeSource', () => {
  it.each([
    ['#FFED00', '#163962', '#163962'],
    ['#FFFFFF', '#FEBE10', BLACK],
  ])('puts the bright kit %s and %s on %s', (primary, secondary, expectedColor) => {
    expect(getThemeSource(SQUAD_THEME_ID, { ...KIT, primary, secondary })).toEqual({
      primary: expectedColor,
      secondary: primary,
    });
  });

  it.each([
    [SQUAD_THEME_ID, KIT.primary],
    ['navy', '#1B2A6B'],
    ['#123456', '#123456'],
    ['removed-theme', KIT.primary],
  ])('gives the theme id %s the primary color %s', (themeId, expectedColor) => {
    expect(getThemeSource(themeId, KIT).primary).toBe(expectedColor);
  });
});
