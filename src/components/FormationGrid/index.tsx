import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FORMATIONS, getBackLineSize, getFormation } from '../../data/formations';
import { SectionHeader, SPACING } from '../../design-system';
import type { Kit } from '../../types/badge';
import { PitchThumbnail } from '../PitchThumbnail';
import { ThumbnailGrid } from '../ThumbnailGrid';

interface FormationGridProps {
  selectedId: string;
  onSelect: (formationId: string) => void;
  pitchStyleId: string;
  kit?: Kit;
}

const MIN_TILE_WIDTH = 80;

const FORMATION_GROUPS = ([4, 3, 5, 2] as const).map((backLineSize) => ({
  backLineSize,
  formations: FORMATIONS.filter((formation) => getBackLineSize(formation) === backLineSize),
}));

/** Every formation as a thumbnail, grouped by back line. The parent scrolls it. */
export const FormationGrid = memo(function FormationGrid({
  selectedId,
  onSelect,
  pitchStyleId,
  kit,
}: FormationGridProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.groups}>
      {FORMATION_GROUPS.map(({ backLineSize, formations }) => {
        const title = t(`editor.formation.backLine.${backLineSize}`);
        return (
          <View key={backLineSize} style={styles.group}>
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
        );
      })}
    </View>
  );
});

const styles = StyleSheet.create({
  groups: { gap: SPACING.lg },
  group: { gap: SPACING.sm },
});
