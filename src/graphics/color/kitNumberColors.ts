import type { HexColor, Kit } from '../../types/badge';
import { BLACK, WHITE, pickReadableColor } from './contrast';

interface KitNumberColors {
  textColor: HexColor;
  /** A plain panel behind the number, or null when the shirt's body has no pattern. */
  panelColor: HexColor | null;
}

export function getKitNumberColors({ primary, kitPattern }: Kit): KitNumberColors {
  const isBodyPlain = kitPattern === 'solid' || kitPattern === 'sleeves';
  return {
    textColor: pickReadableColor(primary, [WHITE, BLACK]),
    panelColor: isBodyPlain ? null : primary,
  };
}
