import type { TFunction } from 'i18next';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FORMATIONS, FULL_TEAM_SIZE, getBackLineSize, getFormation } from '../../data/formations';
import { SectionHeader, SegmentedControl, SPACING } from '../../design-system';
import type { Formation } from '../../types/formation';
import { FormationTiles, type FormationChoiceProps } from './FormationTiles';

interface FormationGridProps extends FormationChoiceProps {
  /** The team size whose formations show first. Defaults to that of the selected formation. */
  initialTeamSize?: number;
}

const MIN_TILE_WIDTH = 80;

const TEAM_SIZES = [...new Set(FORMATIONS.map(({ slots }) => slots.length))].sort(
  (first, second) => first - second,
);

function listFormationGroups(
  teamSize: number,
  t: TFunction,
): { title: string; formations: Formation[] }[] {
  const formations = FORMATIONS.filter(({ slots }) => slots.length === teamSize);
  if (teamSize < FULL_TEAM_SIZE) {
    return [{ title: t('editor.formation.aSide', { size: teamSize }), formations }];
  }
  return ([4, 3, 5, 2] as const).map((backLineSize) => ({
    title: t(`editor.formation.backLine.${backLineSize}`),
    formations: formations.filter((formation) => getBackLineSize(formation) === backLineSize),
  }));
}

/** A choice of team size above that size's formations as thumbnails. The parent scrolls it. */
export const FormationGrid = memo(function FormationGrid({
  selectedId,
  initialTeamSize = getFormation(selectedId).slots.length,
  onSelect,
  pitchStyleId,
  kit,
}: FormationGridProps): ReactElement {
  const { t } = useTranslation();
  const [teamSize, setTeamSize] = useState(initialTeamSize);
  return (
    <View style={styles.groups}>
      <View style={styles.group}>
        <SectionHeader title={t('editor.formation.teamSize')} />
        <SegmentedControl
          label={t('editor.formation.teamSize')}
          options={TEAM_SIZES.map((size) => ({
            value: String(size),
            label: String(size),
            accessibilityLabel: t('editor.formation.aSide', { size }),
          }))}
          value={String(teamSize)}
          onChange={(value) => setTeamSize(Number(value))}
        />
      </View>
      {listFormationGroups(teamSize, t).map(({ title, formations }) => (
        <View key={title} style={styles.group}>
          <SectionHeader title={title} />
          <FormationTiles
            label={title}
            formations={formations}
            minTileWidth={MIN_TILE_WIDTH}
            selectedId={selectedId}
            onSelect={onSelect}
            pitchStyleId={pitchStyleId}
            kit={kit}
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
