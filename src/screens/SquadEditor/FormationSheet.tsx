import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormationGrid } from '../../components/FormationGrid';
import { Banner, BottomSheet, Text, useTheme } from '../../design-system';
import { resetShape } from '../../engine/formation/changeFormation';
import { getFormationLabel, hasTemplateShape } from '../../engine/formation/getFormationLabel';
import { getTemplate } from '../../engine/formation/getTemplate';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { chooseFormation } from '../../store/chooseFormation';
import type { SquadEdit } from '../../store/squadsStore';
import { useEditSquad } from '../../store/useSquad';
import type { Squad } from '../../types/squad';

interface FormationSheetProps {
  squad: Squad;
  isVisible: boolean;
  onClose: () => void;
}

/** A word joiner after each hyphen keeps a label such as 4-2-4 on one line. */
function preventHyphenBreaks(label: string): string {
  return label.replace(/-/g, '-\u2060');
}

export function FormationSheet({ squad, isVisible, onClose }: FormationSheetProps): ReactElement {
  const { t } = useTranslation();
  const { direction } = useTheme();
  const editSquad = useEditSquad(squad.id);
  const isCustomShape = !hasTemplateShape(squad);

  function closeAndEdit(edit: SquadEdit): void {
    onClose();
    editSquad(edit);
  }

  function handleSelect(formationId: string): void {
    closeAndEdit((latestSquad) =>
      formationId === latestSquad.formationId
        ? resetShape(latestSquad)
        : chooseFormation(latestSquad, formationId),
    );
  }

  return (
    <BottomSheet
      title={t('editor.toolbar.formation')}
      isVisible={isVisible}
      scrollsToSelection
      onClose={onClose}
    >
      {isCustomShape ? (
        <Banner
          tone="success"
          icon="move"
          title={t('editor.formation.customShape', {
            label: isolateLeftToRight(preventHyphenBreaks(getFormationLabel(squad)), direction),
          })}
          action={{
            label: t('editor.formation.reset', {
              label: isolateLeftToRight(getTemplate(squad.formationId).label, direction),
            }),
            onPress: () => closeAndEdit(resetShape),
          }}
        />
      ) : (
        <Text variant="caption" color="textSubtle">
          {t('editor.formation.placementHint')}
        </Text>
      )}
      <FormationGrid
        selectedId={isCustomShape ? '' : squad.formationId}
        initialTeamSize={squad.slots.length}
        pitchStyleId={squad.pitchStyleId}
        kit={squad.badge}
        onSelect={handleSelect}
      />
    </BottomSheet>
  );
}
