import type { Badge } from '../../types/badge';
import { BADGE_SHAPES, type PlateKind } from './badgeShapes';

/** A horizontally centered element, in the badge's 100 × 100 box. */
export interface BadgeElement {
  centerY: number;
  height: number;
}

interface BadgeArrangement {
  band: BadgeElement | null;
  flag: BadgeElement | null;
  roundel: BadgeElement | null;
}

type BadgePositions = Record<keyof BadgeArrangement, BadgeElement>;

const WITH_INITIALS: BadgePositions = {
  flag: { centerY: 24.5, height: 14 },
  band: { centerY: 48.5, height: 28 },
  roundel: { centerY: 74.5, height: 20 },
};

const POSITIONS_BY_PLATE: Readonly<Record<PlateKind, BadgePositions>> = {
  inkBand: WITH_INITIALS,
  middleBand: WITH_INITIALS,
  topBand: {
    band: { centerY: 22.5, height: 26 },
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

export function arrangeBadge(badge: Badge, hasPhoto: boolean): BadgeArrangement {
  const { band, flag, roundel } = selectPositions(badge, hasPhoto);
  return {
    band: badge.initials === '' ? null : band,
    flag: badge.flagCode === null ? null : flag,
    roundel: badge.kitNumber === null ? null : roundel,
  };
}
