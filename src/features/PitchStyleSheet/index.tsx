import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PitchThumbnail } from '../../components/PitchThumbnail';
import { ThumbnailGrid } from '../../components/ThumbnailGrid';
import { getPitchStyle, PITCH_STYLES } from '../../data/pitchStyles';
import { BottomSheet } from '../../design-system';
import { setPitchStyle } from '../../engine/squad/appearanceEdits';
import type { Squad } from '../../types/squad';
import { useEditSquad } from '../../store/useSquad';

interface PitchStyleSheetProps {
  squad: Squad;
  isVisible: boolean;
  onClose: () => void;
}

const MIN_TILE_WIDTH = 100;

export function PitchStyleSheet({ squad, isVisible, onClose }: PitchStyleSheetProps): ReactElement {
  const { t } = useTranslation();
  const editSquad = useEditSquad(squad.id);
  const title = t('editor.toolbar.pitchStyle');
  return (
    <BottomSheet title={title} isVisible={isVisible} scrollsToSelection onClose={onClose}>
      <ThumbnailGrid
        label={title}
        options={PITCH_STYLES.map(({ id }) => ({ id, label: t(`editor.pitchStyle.${id}`) }))}
        selectedId={getPitchStyle(squad.pitchStyleId).id}
        minTileWidth={MIN_TILE_WIDTH}
        labelVariant="label"
        onSelect={(pitchStyleId) => {
          onClose();
          editSquad((latestSquad) => setPitchStyle(latestSquad, pitchStyleId));
        }}
        renderThumbnail={(pitchStyleId, size) => (
          <PitchThumbnail
            {...size}
            pitchStyleId={pitchStyleId}
            slots={squad.slots}
            kit={squad.badge}
          />
        )}
      />
    </BottomSheet>
  );
}
