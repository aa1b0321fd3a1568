import type { HexColor, Kit } from '../../types/badge';
import { BLACK, WHITE, getContrastRatio, pickReadableColor } from './contrast';

const MIN_NUMBER_CONTRAST = 4.5;

interface KitNumberColors {
  textColor: HexColor;
  /** A plain panel behind the number, or null when the number is legible on the pattern. */
  panelColor: HexColor | null;
}

export function getKitNumberColors({ primary, secondary, kitPattern }: Kit): KitNumberColors {
  const isLegibleOn = (textColor: HexColor, background: HexColor): boolean =>
    getContrastRatio(textColor, background) >= MIN_NUMBER_CONTRAST;
  const textColor = pickReadableColor(primary, [WHITE, BLACK]);
  const isBodyPlain = kitPattern === 'solid' || kitPattern === 'sleeves';
  const needsPanel = !isBodyPlain && !isLegibleOn(textColor, secondary);
  return { textColor, panelColor: needsPanel ? primary : null };
}
