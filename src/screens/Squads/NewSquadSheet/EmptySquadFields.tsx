import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FormationGrid } from '../../../components/FormationGrid';
import { CommonFormationGrid } from '../../../components/FormationGrid/CommonFormationGrid';
import { COMMON_FORMATION_IDS } from '../../../data/formations';
import { DEFAULT_PITCH_STYLE_ID } from '../../../data/pitchStyles';
import { MIN_TOUCH_SIZE, SectionHeader, SPACING } from '../../../design-system';
import { getDefaultKit } from '../../../engine/squad/defaultBadge';
import { useSquadsStore } from '../../../store/StoreProvider';
import { SquadNameField } from '../SquadNameField';
import type { NewSquadDraft } from './useNewSquadDraft';

export function EmptySquadFields({ draft }: { draft: NewSquadDraft }): ReactElement {
  const { t } = useTranslation();
  const squadCount = useSquadsStore((state) => state.summaries.length);
  const [isExpanded, setIsExpanded] = useState(!COMMON_FORMATION_IDS.includes(draft.formationId));
  const Grid = isExpanded ? FormationGrid : CommonFormationGrid;
  return (
    <View style={styles.fields}>
      <View style={styles.heading}>
        <SectionHeader
          title={t('squads.start.empty')}
          action={
            isExpanded
              ? undefined
              : { label: t('squads.start.allFormations'), onPress: () => setIsExpanded(true) }
          }
        />
      </View>
      <SquadNameField
        value={draft.typedName ?? draft.suggestedName}
        onChangeText={draft.setTypedName}
      />
      <Grid
        selectedId={draft.formationId}
        onSelect={draft.setFormationId}
        pitchStyleId={DEFAULT_PITCH_STYLE_ID}
        kit={getDefaultKit(squadCount)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  fields: { gap: SPACING.md, marginTop: -SPACING.sm },
  // Keeps its height when the button is removed, so that the name field does not move.
  heading: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE, marginBottom: -SPACING.md },
});
