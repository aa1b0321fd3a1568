import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Button } from '../../design-system';
import { renameSquad, validateSquadName } from '../../engine/squad/squadName';
import { useSquadsStore } from '../../store/StoreProvider';
import type { SquadSummary } from '../../types/squad';
import { SquadNameField } from './SquadNameField';

interface RenameSheetProps {
  /** Null hides the sheet. */
  summary: SquadSummary | null;
  onClose: () => void;
}

export function RenameSheet({ summary, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <BottomSheet isVisible={summary !== null} title={t('squads.rename')} onClose={onClose}>
      {summary && <RenameForm key={summary.id} summary={summary} onSaved={onClose} />}
    </BottomSheet>
  );
}

function RenameForm({
  summary,
  onSaved,
}: {
  summary: SquadSummary;
  onSaved: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const editSquad = useSquadsStore((state) => state.editSquad);
  const [name, setName] = useState(summary.name);
  const isValid = validateSquadName(name) === null;

  function saveName(): void {
    if (isValid) {
      editSquad(summary.id, (squad) => renameSquad(squad, name));
      onSaved();
    }
  }

  return (
    <>
      <SquadNameField value={name} onChangeText={setName} onSubmitEditing={saveName} autoFocus />
      <Button label={t('common.save')} isDisabled={!isValid} onPress={saveName} />
    </>
  );
}
