import type { Kit } from '../types/badge';

export const FIRST_DEFAULT_KIT: Kit = {
  primary: '#B3202C',
  secondary: '#FFC928',
  kitPattern: 'sleeves',
};

/** Assigned to new squads in rotation. None is green, so that each contrasts with grass. */
export const DEFAULT_KITS: readonly Kit[] = [
  FIRST_DEFAULT_KIT,
  { primary: '#1B2A6B', secondary: '#FFFFFF', kitPattern: 'stripes' },
  { primary: '#141414', secondary: '#E8B73A', kitPattern: 'sash' },
  { primary: '#6CB4EE', secondary: '#12284B', kitPattern: 'chestBand' },
  { primary: '#F26A1B', secondary: '#141414', kitPattern: 'sleeves' },
  { primary: '#5B2A86', secondary: '#FFFFFF', kitPattern: 'chevron' },
  { primary: '#FFFFFF', secondary: '#D2122E', kitPattern: 'centerStripe' },
  { primary: '#6C1D45', secondary: '#99D6EA', kitPattern: 'halves' },
];
