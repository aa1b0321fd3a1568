import type { TFunction } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ELEVEN_A_SIDE_FORMATIONS } from '../../data/elevenASideFormations';
import { getBackLineSize, getFormation } from '../../data/formations';
import { SMALL_SIDED_FORMATIONS } from '../../data/smallSidedFormations';
import { SectionHeader, SPACING } from '../../design-system';
import type { Kit } from '../../types/badge';
import type { Formation } from '../../types/formation';
import { PitchThumbnail } from '../PitchThumbnail';
import { ThumbnailGrid } from '../ThumbnailGrid';

interface FormationGridProps {
  selectedId: string;
  onSelect: (formationId: string) => void;
  pitchStyleId: string;
  kit?: Kit;
}

const MIN_TILE_WIDTH = 80;

function listGroups(t: TFunction): { title: string; formations: Formation[] }[] {
  return [
    ...([4, 3, 5, 2] as const).map((size) => ({
      title: t(`editor.formation.backLine.${size}`),
      formations: ELEVEN_A_SIDE_FORMATIONS.filter(
        (formation) => getBackLineSize(formation) === size,
      ),
    })),
    ...[9, 8, 7, 6, 5].map((size) => ({
      title: t('editor.formation.aSide', { size }),
      formations: SMALL_SIDED_FORMATIONS.filter(({ slots }) => slots.length === size),
    })),
  ];
}

/** Every formation as a thumbnail, grouped by back line or team size. The parent scrolls it. */
export const FormationGrid = memo(function FormationGrid({
  selectedId,
  onSelect,
  pitchStyleId,
  kit,
}: FormationGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.groups}>
      {listGroups(t).map(({ title, formations }) => (
        <View key={title} style={styles.group}>
          <SectionHeader title={title} />
          <ThumbnailGrid
            label={title}
            options={formations}
            selectedId={selectedId}
            minTileWidth={MIN_TILE_WIDTH}
            labelVariant="numeral"
            onSelect={onSelect}
            renderThumbnail={(formationId, size) => (
              <PitchThumbnail
                {...size}
                slots={getFormation(formationId).slots}
                pitchStyleId={pitchStyleId}
                kit={kit}
              />
            )}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  groups: { gap: SPACING.lg },
  group: { gap: SPACING.sm },
});
