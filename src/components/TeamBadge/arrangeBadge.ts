import { fitLegibleFontSize } from '../../graphics/text/fitText';
import type { Badge } from '../../types/badge';
import { BADGE_SHAPES, type PlateKind } from './badgeShapes';

/** A horizontally centered element, in the badge's 100 × 100 box. */
export interface BadgeElement {
  centerY: number;
  height: number;
}

export interface BadgeTextElement extends BadgeElement {
  text: string;
  /** In points. */
  fontSize: number;
}

/** In points. */
interface BadgeSizes {
  size: number;
  minFontSize?: number;
}

interface BadgeArrangement {
  band: BadgeTextElement | null;
  isBandDisc: boolean;
  flag: BadgeElement | null;
  roundel: BadgeTextElement | null;
}

type BadgePositions = Record<'band' | 'flag' | 'roundel', BadgeElement>;

/** Multiples of the element's height. The limits apply only to text at the minimum font size. */
const TEXT_RATIOS = {
  band: { width: 2.1, fontSize: 0.9, widthLimit: 2.3, fontSizeLimit: 1.15 },
  disc: { width: 1.9, fontSize: 0.9, widthLimit: 2.1, fontSizeLimit: 1.25 },
  roundel: { width: 0.7, fontSize: 0.72, widthLimit: 0.8, fontSizeLimit: 0.9 },
};

const WITH_INITIALS: BadgePositions = {
  flag: { centerY: 24.5, height: 14 },
  band: { centerY: 48.5, height: 28 },
  roundel: { centerY: 74.5, height: 20 },
};

const POSITIONS_BY_PLATE: Readonly<Record<PlateKind, BadgePositions>> = {
  inkBand: WITH_INITIALS,
  middleBand: WITH_INITIALS,
  topBand: {
    band: { centerY: 23, height: 27 },
    flag: { centerY: 50, height: 18 },
    roundel: { centerY: 73, height: 20 },
  },
  bottomBand: {
    flag: { centerY: 29, height: 16 },
    roundel: { centerY: 51, height: 20 },
    band: { centerY: 77, height: 26 },
  },
  disc: {
    flag: { centerY: 18, height: 13 },
    band: { centerY: 50, height: 24 },
    roundel: { centerY: 83, height: 18 },
  },
};

/** These positions do not overlap the center of the photo. */
const WITH_PHOTO: BadgePositions = {
  flag: { centerY: 12, height: 14 },
  band: { centerY: 68.5, height: 18 },
  roundel: { centerY: 88, height: 20 },
};

const FLAG_AND_NUMBER: BadgePositions = {
  ...WITH_INITIALS,
  flag: { centerY: 28, height: 18 },
  roundel: { centerY: 60, height: 38 },
};

const SINGLE_ELEMENT: BadgePositions = {
  ...WITH_INITIALS,
  flag: { centerY: 48, height: 30 },
  roundel: { centerY: 49, height: 48 },
};

function selectPositions(badge: Badge, hasPhoto: boolean): BadgePositions {
  if (hasPhoto) {
    return WITH_PHOTO;
  }
  if (badge.initials !== '') {
    return POSITIONS_BY_PLATE[BADGE_SHAPES[badge.layout].plate];
  }
  return badge.flagCode !== null && badge.kitNumber !== null ? FLAG_AND_NUMBER : SINGLE_ELEMENT;
}

function fitElementText(
  element: BadgeElement,
  text: string,
  kind: keyof typeof TEXT_RATIOS,
  { size, minFontSize }: BadgeSizes,
): BadgeTextElement | null {
  const ratios = TEXT_RATIOS[kind];
  const height = (element.height * size) / 100;
  const fontSize = fitLegibleFontSize({
    text,
    font: 'display',
    maxWidth: height * ratios.width,
    maxFontSize: height * ratios.fontSize,
    minFontSize,
    limits: { width: height * ratios.widthLimit, fontSize: height * ratios.fontSizeLimit },
  });
  return fontSize === null ? null : { ...element, text, fontSize };
}

/** Omits the band or the roundel when its text does not fit at sizes.minFontSize. */
export function arrangeBadge(badge: Badge, hasPhoto: boolean, sizes: BadgeSizes): BadgeArrangement {
  const { initials, flagCode, kitNumber, layout } = badge;
  const { band, flag, roundel } = selectPositions(badge, hasPhoto);
  const isBandDisc = BADGE_SHAPES[layout].plate === 'disc' && !hasPhoto;
  return {
    band:
      initials === '' ? null : fitElementText(band, initials, isBandDisc ? 'disc' : 'band', sizes),
    isBandDisc,
    flag: flagCode === null ? null : flag,
    roundel:
      kitNumber === null ? null : fitElementText(roundel, String(kitNumber), 'roundel', sizes),
  };
}
