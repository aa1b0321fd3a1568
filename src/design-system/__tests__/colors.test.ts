import { getContrastRatio } from '../../graphics/color/contrast';
import { DARK_COLORS, LIGHT_COLORS } from '../tokens/colors';

const WCAG_AA_RATIO = 4.5;
const SURFACES = ['background', 'panel', 'panelMuted', 'primaryTint', 'errorTint', 'highlightTint'];

const TEXT_PAIRS = [
  ...SURFACES.flatMap((surface) => [
    ['text', surface],
    ['textSubtle', surface],
  ]),
  ...['primary', 'error', 'secondary', 'onPrimaryTint', 'onErrorTint'].flatMap((text) => [
    [text, 'background'],
    [text, 'panel'],
  ]),
  ['onPrimary', 'primary'],
  ['onError', 'error'],
  ['onHighlight', 'highlight'],
  ['onPrimaryTint', 'primaryTint'],
  ['onErrorTint', 'errorTint'],
  ['onHighlightTint', 'highlightTint'],
  ['secondary', 'secondaryTint'],
];

describe.each([
  ['light', LIGHT_COLORS],
  ['dark', DARK_COLORS],
])('%s theme', (_name, colors) => {
  it.each(TEXT_PAIRS)('%s on %s meets WCAG AA', (text, surface) => {
    expect(getContrastRatio(colors[text], colors[surface])).toBeGreaterThanOrEqual(WCAG_AA_RATIO);
  });
});
