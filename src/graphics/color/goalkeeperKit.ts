import type { HexColor, Kit } from '../../types/badge';
import { getColorDistance } from './colorDistance';

const NAVY_KIT: Kit = { primary: '#2B2D72', secondary: '#4A4EA8', kitPattern: 'sleeves' };

/** In order of preference. None is green, the color of most pitch styles. */
const GOALKEEPER_KITS: readonly Kit[] = [
  NAVY_KIT,
  { primary: '#FFD12E', secondary: '#E0A400', kitPattern: 'sleeves' },
  { primary: '#D1267D', secondary: '#94175A', kitPattern: 'sleeves' },
  { primary: '#3FE0E8', secondary: '#1BA5B0', kitPattern: 'sleeves' },
];

export const MIN_KIT_COLOR_DISTANCE = 130;

export function getGoalkeeperKit({ primary, secondary }: Kit): Kit {
  const isDistinctFrom = (kit: Kit, color: HexColor): boolean =>
    getColorDistance(kit.primary, color) >= MIN_KIT_COLOR_DISTANCE;
  const candidates = GOALKEEPER_KITS.filter((kit) => isDistinctFrom(kit, primary));
  return candidates.find((kit) => isDistinctFrom(kit, secondary)) ?? candidates[0] ?? NAVY_KIT;
}
