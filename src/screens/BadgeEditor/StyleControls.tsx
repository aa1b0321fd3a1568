import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ColorPicker } from '../../design-system';
import { Shirt } from '../../components/Shirt';
import { TeamBadge } from '../../components/TeamBadge';
import { BADGE_LAYOUTS, KIT_PATTERNS, type Badge, type Kit } from '../../types/badge';
import type { BadgeDraft } from './badgeDraft';
import { createSwatches } from './kitColors';
import { TilePicker } from './TilePicker';

const TILE_GRAPHIC_SIZE = 44;

interface StyleControlsProps {
  badge: Badge;
  savedKit: Kit;
  photoUri: string | null;
  onChange: (changes: Partial<BadgeDraft>) => void;
}

/** The shape, the two colors and the kit pattern. */
export function StyleControls({
  badge,
  savedKit,
  photoUri,
  onChange,
}: StyleControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <TilePicker
        label={t('badge.shape')}
        values={BADGE_LAYOUTS}
        selectedValue={badge.layout}
        getName={(layout) => t(`badge.layout.${layout}`)}
        renderGraphic={(layout) => (
          <TeamBadge badge={{ ...badge, layout }} size={TILE_GRAPHIC_SIZE} photoUri={photoUri} />
        )}
        onSelect={(layout) => onChange({ layout })}
      />
      <ColorPicker
        label={t('badge.primaryColor')}
        swatches={createSwatches(savedKit.primary, t)}
        value={badge.primary}
        onChange={(primary) => onChange({ primary })}
      />
      <ColorPicker
        label={t('badge.secondaryColor')}
        swatches={createSwatches(savedKit.secondary, t)}
        value={badge.secondary}
        onChange={(secondary) => onChange({ secondary })}
      />
      <TilePicker
        label={t('badge.kitPattern')}
        values={KIT_PATTERNS}
        selectedValue={badge.kitPattern}
        getName={(kitPattern) => t(`badge.pattern.${kitPattern}`)}
        renderGraphic={(kitPattern) => (
          <Shirt kit={{ ...badge, kitPattern }} size={TILE_GRAPHIC_SIZE} />
        )}
        onSelect={(kitPattern) => onChange({ kitPattern })}
      />
    </>
  );
}
