import type { TFunction } from 'i18next';

import { type Swatch } from '../../design-system';
import type { HexColor } from '../../types/badge';

/** Includes the main color of each default kit. */
const KIT_COLORS = [
  { color: '#B3202C', labelKey: 'images.color.red' },
  { color: '#FFC928', labelKey: 'images.color.yellow' },
  { color: '#1B2A6B', labelKey: 'images.color.navy' },
  { color: '#0A7A3A', labelKey: 'images.color.green' },
  { color: '#6CB4EE', labelKey: 'images.color.skyBlue' },
  { color: '#141414', labelKey: 'images.color.black' },
  { color: '#FFFFFF', labelKey: 'images.color.white' },
  { color: '#6C1D45', labelKey: 'images.color.claret' },
  { color: '#F26A1B', labelKey: 'images.color.orange' },
  { color: '#1457D0', labelKey: 'images.color.blue' },
  { color: '#5B2A86', labelKey: 'images.color.purple' },
  { color: '#F49AC1', labelKey: 'images.color.pink' },
  { color: '#0B8A8F', labelKey: 'images.color.teal' },
  { color: '#C9A13B', labelKey: 'images.color.gold' },
  { color: '#9A9CA0', labelKey: 'badge.grey' },
] as const;

/**
 * A savedColor that is not listed, such as a club's, is prepended so that it can be selected again.
 */
export function createSwatches(savedColor: HexColor, t: TFunction): Swatch[] {
  const swatches = KIT_COLORS.map(({ color, labelKey }) => ({ color, label: t(labelKey) }));
  return swatches.some(({ color }) => color === savedColor)
    ? swatches
    : [{ color: savedColor, label: t('badge.savedColor') }, ...swatches.slice(0, -1)];
}
