import type { HexColor, Kit } from '../../types/badge';
import { BLACK, getContrastRatio, pickReadableColor, WHITE } from './contrast';

const MIN_INITIALS_CONTRAST = 4.5;

/** The colors of the plate under a badge's initials, from the kit wherever they are legible. */
export function getPlateColors({ primary, secondary, kitPattern }: Kit): {
  fillColor: HexColor;
  textColor: HexColor;
} {
  const [fillColor, otherColor] =
    kitPattern === 'solid' ? [secondary, primary] : [primary, secondary];
  const isLegible = getContrastRatio(otherColor, fillColor) >= MIN_INITIALS_CONTRAST;
  return {
    fillColor,
    textColor: isLegible ? otherColor : pickReadableColor(fillColor, [WHITE, BLACK]),
  };
}
