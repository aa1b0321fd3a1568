import type { HexColor, Kit, KitPattern } from '../../types/badge';
import { BLACK, WHITE, pickReadableColor } from './contrast';

interface KitNumberColors {
  textColor: HexColor;
  /** A plain panel behind the number, or null when the shirt's body has no pattern. */
  panelColor: HexColor | null;
}

export function hasPlainBody(kitPattern: KitPattern): boolean {
  return kitPattern === 'solid' || kitPattern === 'sleeves';
}

export function getKitNumberColors({ primary, kitPattern }: Kit): KitNumberColors {
  return {
    textColor: pickReadableColor(primary, [WHITE, BLACK]),
    panelColor: hasPlainBody(kitPattern) ? null : primary,
  };
}
