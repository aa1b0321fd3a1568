/** INK and PAPER are the same in both themes, for artwork such as shirts and exports. */
export const INK = '#16150F';
export const PAPER = '#FCFAF3';

/** Illustrations and stadium scenery, which are the same in both themes. */
export const ARTWORK_COLORS = {
  navy: '#1B2A6B',
  red: '#B3202C',
  yellow: '#FFD12E',
  gold: '#E5B44B',
  white: '#FFFFFF',
  grass: '#0E6B35',
  grassStripe: '#0B5E2E',
  floodlight: '#FFF8D6',
  crowd: '#D9A47C',
  vignette: '#020612',
} as const;

export const LIGHT_COLORS = {
  background: '#F3EEE2',
  panel: PAPER,
  panelMuted: '#E9E3D2',
  outline: INK,
  outlineMuted: '#D5CEB8',
  shadow: INK,
  scrim: '#16150F99',
  text: INK,
  textSubtle: '#55513F',
  primary: '#0A7A3A',
  onPrimary: '#FFFFFF',
  primaryTint: '#DDEDD9',
  onPrimaryTint: '#08652F',
  error: '#C4321F',
  onError: '#FFFFFF',
  errorTint: '#F8DDD5',
  onErrorTint: '#A52917',
  highlight: '#FFD12E',
  onHighlight: INK,
  highlightTint: '#FBEDB7',
  onHighlightTint: '#6B5200',
  secondary: '#2350C8',
  secondaryTint: '#DDE4F7',
};

export type ColorToken = keyof typeof LIGHT_COLORS;
export type ThemeColors = Record<ColorToken, string>;

export const DARK_COLORS: ThemeColors = {
  background: '#141412',
  panel: '#1F1E1A',
  panelMuted: '#292823',
  outline: '#77746A',
  outlineMuted: '#38362F',
  shadow: '#000000',
  scrim: '#000000B3',
  text: '#F3EEE2',
  textSubtle: '#C6C1B1',
  primary: '#35C770',
  onPrimary: '#141412',
  primaryTint: '#15321F',
  onPrimaryTint: '#35C770',
  error: '#FF7062',
  onError: '#141412',
  errorTint: '#3D211C',
  onErrorTint: '#FF8C80',
  highlight: '#FFD12E',
  onHighlight: INK,
  highlightTint: '#3A3110',
  onHighlightTint: '#FFD12E',
  secondary: '#86A6F5',
  secondaryTint: '#1C2742',
};
