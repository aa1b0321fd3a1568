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

interface BadgeShape {
  outerPath: string;
  /** The area inside the rim. */
  fieldPath: string;
  /** The photo shows in the intersection of these boxes, which matches fieldPath. */
  photoClips: readonly ClipBox[];
}

function createRoundedClip(inset: number, radius: number): ClipBox {
  const size = 100 - 2 * inset;
  return {
    left: inset,
    top: inset,
    width: size,
    height: size,
    topRadius: radius,
    bottomLeftRadius: radius,
    bottomRightRadius: radius,
  };
}

function drawRoundedSquare(inset: number, radius: number): string {
  const side = 100 - 2 * (inset + radius);
  const arc = `a${radius} ${radius} 0 0 1`;
  return (
    `M${inset + radius} ${inset}h${side}${arc} ${radius} ${radius}v${side}${arc} ${-radius} ${radius}` +
    `h${-side}${arc} ${-radius} ${-radius}v${-side}${arc} ${radius} ${-radius}z`
  );
}

// Each side of the shield's point is a circular arc, so that a border radius can reproduce it.
// The rim, drawn over the photo, covers the corners beside the peak.
const SHIELD_CLIP = { left: 14, top: 11, width: 72, height: 82, topRadius: 0 };

export const BADGE_SHAPES: Readonly<Record<BadgeLayout, BadgeShape>> = {
  shield: {
    outerPath: 'M50 2.5Q68 10 92 11V39A60 60 0 0 1 50 96.5 60 60 0 0 1 8 39V11Q32 10 50 2.5Z',
    fieldPath: 'M50 9Q66 15 86 16.5V39A54 54 0 0 1 50 89.9 54 54 0 0 1 14 39V16.5Q34 15 50 9Z',
    photoClips: [
      { ...SHIELD_CLIP, bottomLeftRadius: 54, bottomRightRadius: 0 },
      { ...SHIELD_CLIP, bottomLeftRadius: 0, bottomRightRadius: 54 },
    ],
  },
  round: {
    outerPath: drawRoundedSquare(3, 47),
    fieldPath: drawRoundedSquare(9.5, 40.5),
    photoClips: [createRoundedClip(9.5, 40.5)],
  },
  square: {
    outerPath: drawRoundedSquare(6, 11),
    fieldPath: drawRoundedSquare(12.5, 5),
    photoClips: [createRoundedClip(12.5, 5)],
  },
};
