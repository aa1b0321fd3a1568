import type { NationCode } from './player';

/** An sRGB color formatted as #RRGGBB, in upper case. */
export type HexColor = string;

export const BADGE_LAYOUTS = [
  'shield',
  'round',
  'square',
  'crest',
  'roundel',
  'pennant',
  'oval',
  'arch',
] as const;
export type BadgeLayout = (typeof BADGE_LAYOUTS)[number];

export const KIT_PATTERNS = [
  'solid',
  'sleeves',
  'stripes',
  'pinstripes',
  'hoops',
  'halves',
  'quarters',
  'sash',
  'chevron',
  'centerStripe',
  'chestBand',
  'checks',
] as const;
export type KitPattern = (typeof KIT_PATTERNS)[number];

export interface Kit {
  primary: HexColor;
  secondary: HexColor;
  kitPattern: KitPattern;
}

export interface Badge extends Kit {
  id: string;
  layout: BadgeLayout;
  /** A file name, not a URI, because iOS moves the app container on update. */
  photoFileName: string | null;
  flagCode: NationCode | null;
  kitNumber: number | null;
  initials: string;
  isUserEdited: boolean;
}
