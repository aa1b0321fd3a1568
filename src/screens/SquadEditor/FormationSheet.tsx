import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormationGrid } from '../../components/FormationGrid';
import { BottomSheet } from '../../design-system';
import { changeFormation } from '../../engine/formation/changeFormation';
import type { Squad } from '../../types/squad';
import { useEditSquad } from '../../store/useSquad';

interface FormationSheetProps {
  squad: Squad;
  isVisible: boolean;
  onClose: () => void;
}

export function FormationSheet({ squad, isVisible, onClose }: FormationSheetProps): ReactElement {
  const { t } = useTranslation();
  const editSquad = useEditSquad(squad.id);
  return (
    <BottomSheet
      title={t('editor.toolbar.formation')}
      isVisible={isVisible}
      scrollsToSelection
      onClose={onClose}
    >
      <FormationGrid
        selectedId={squad.formationId}
        pitchStyleId={squad.pitchStyleId}
        kit={squad.badge}
        onSelect={(formationId) => {
          onClose();
          editSquad((latest) => changeFormation(latest, formationId));
        }}
      />
    </BottomSheet>
  );
}
