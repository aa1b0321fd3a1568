import type { PitchStyle } from '../../data/pitchStyles';
import type { Kit } from '../../types/badge';
import { getColorDistance } from '../color/colorDistance';
import { BLACK, WHITE, ensureContrast } from '../color/contrast';
import { mixColors } from '../color/mixColors';

/** A primary color within this distance of white becomes gray when darkened. */
const MIN_DISTANCE_FROM_WHITE = 60;

/**
 * Recolors a style that uses kit colors, darkening groundColor until it contrasts with the shirts.
 */
export function applyKitColors(style: PitchStyle, kit: Kit | undefined): PitchStyle {
  if (!style.usesKitColors || !kit) {
    return style;
  }
  const isWhiteKit = getColorDistance(kit.primary, WHITE) < MIN_DISTANCE_FROM_WHITE;
  const [baseColor, accentColor] = isWhiteKit
    ? [kit.secondary, kit.primary]
    : [kit.primary, kit.secondary];
  const darkenedColor = ensureContrast(mixColors(baseColor, BLACK, 0.4), WHITE, 7);
  const groundColor = ensureContrast(darkenedColor, BLACK, 1.4);
  const lineColor = ensureContrast(accentColor, groundColor, 7);
  return {
    ...style,
    groundColor,
    textureColor: mixColors(groundColor, BLACK, 0.25),
    lineColor,
    lineOpacity: 0.55,
  };
}
