import type { BadgeLayout } from '../../types/badge';

/** A view that clips its children, in the badge's 100 × 100 box. */
export interface ClipBox {
  left: number;
  top: number;
  width: number;
  height: number;
  topRadius: number;
  bottomLeftRadius: number;
  bottomRightRadius: number;
}

/** The shape behind the initials: a black band, or a band or disc in the kit's colors. */
export type PlateKind = 'inkBand' | 'topBand' | 'middleBand' | 'bottomBand' | 'disc';

interface BadgeShape {
  outerPath: string;
  /** The area inside the rim. */
  fieldPath: string;
  /** The photo shows in the intersection of these boxes, which matches fieldPath. */
  photoClips: readonly ClipBox[];
}

const RIM_WIDTH = 6.5;

function createCenteredBox(
  width: number,
  height: number,
  topRadius: number,
  bottomRadius: number,
): ClipBox {
  return {
    left: (100 - width) / 2,
    top: (100 - height) / 2,
    width,
    height,
    topRadius,
    bottomLeftRadius: bottomRadius,
    bottomRightRadius: bottomRadius,
  };
}

function drawBox(box: ClipBox): string {
  const { left, top, topRadius, bottomLeftRadius, bottomRightRadius } = box;
  const right = left + box.width;
  const bottom = top + box.height;
  const drawArc = (radius: number, x: number, y: number): string =>
    `A${radius} ${radius} 0 0 1 ${x} ${y}`;
  return (
    `M${left + topRadius} ${top}H${right - topRadius}${drawArc(topRadius, right, top + topRadius)}` +
    `V${bottom - bottomRightRadius}${drawArc(bottomRightRadius, right - bottomRightRadius, bottom)}` +
    `H${left + bottomLeftRadius}${drawArc(bottomLeftRadius, left, bottom - bottomLeftRadius)}` +
    `V${top + topRadius}${drawArc(topRadius, left + topRadius, top)}Z`
  );
}

/** The dimensions are those of the outer edge. Each radius exceeds RIM_WIDTH. */
function createRoundedShape(
  width: number,
  height: number,
  topRadius: number,
  bottomRadius = topRadius,
): BadgeShape {
  const field = createCenteredBox(
    width - 2 * RIM_WIDTH,
    height - 2 * RIM_WIDTH,
    topRadius - RIM_WIDTH,
    bottomRadius - RIM_WIDTH,
  );
  return {
    outerPath: drawBox(createCenteredBox(width, height, topRadius, bottomRadius)),
    fieldPath: drawBox(field),
    photoClips: [field],
  };
}

// Each side of the shield's point is a circular arc, so that a border radius can reproduce it.
// The rim, drawn over the photo, covers the corners beside the peak.
const SHIELD_CLIP = { left: 14, top: 11, width: 72, height: 82, topRadius: 0 };

const SHIELD_CLIPS = [
  { ...SHIELD_CLIP, bottomLeftRadius: 54, bottomRightRadius: 0 },
  { ...SHIELD_CLIP, bottomLeftRadius: 0, bottomRightRadius: 54 },
];
const CIRCLE = createRoundedShape(94, 94, 47);

export const BADGE_SHAPES: Readonly<Record<BadgeLayout, BadgeShape & { plate: PlateKind }>> = {
  shield: {
    outerPath: 'M50 2.5Q68 10 92 11V39A60 60 0 0 1 50 96.5 60 60 0 0 1 8 39V11Q32 10 50 2.5Z',
    fieldPath: 'M50 9Q66 15 86 16.5V39A54 54 0 0 1 50 89.9 54 54 0 0 1 14 39V16.5Q34 15 50 9Z',
    photoClips: SHIELD_CLIPS,
    plate: 'inkBand',
  },
  round: { ...CIRCLE, plate: 'inkBand' },
  square: { ...createRoundedShape(88, 88, 11), plate: 'inkBand' },
  crest: {
    outerPath: 'M8 5H92V39A60 60 0 0 1 50 96.5 60 60 0 0 1 8 39Z',
    fieldPath: 'M14 11H86V39A54 54 0 0 1 50 89.9 54 54 0 0 1 14 39Z',
    photoClips: SHIELD_CLIPS,
    plate: 'topBand',
  },
  roundel: { ...CIRCLE, plate: 'disc' },
  pennant: { ...createRoundedShape(76, 94, 7, 38), plate: 'topBand' },
  oval: { ...createRoundedShape(78, 94, 39), plate: 'middleBand' },
  arch: { ...createRoundedShape(80, 92, 40, 8), plate: 'bottomBand' },
};
