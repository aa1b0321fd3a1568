import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FormationGrid } from '../../components/FormationGrid';
import { DEFAULT_FORMATION_ID } from '../../data/formations';
import { DEFAULT_PITCH_STYLE_ID } from '../../data/pitchStyles';
import { BottomSheet, Button } from '../../design-system';
import { getDefaultKit } from '../../engine/squad/defaultBadge';
import { validateSquadName } from '../../engine/squad/squadName';
import { useSquadsStore } from '../../store/StoreProvider';
import { SquadNameField } from './SquadNameField';

const SUGGESTED_NAME_KEYS = ['current', 'transfer', 'dream'] as const;

interface NewSquadSheetProps {
  isVisible: boolean;
  /** onCreated runs once the squad exists, which can be after a visit to the Paywall. */
  onCreate: (name: string, formationId: string, onCreated: () => void) => void;
  onClose: () => void;
}

export function NewSquadSheet({ isVisible, onCreate, onClose }: NewSquadSheetProps): ReactElement {
  const { t } = useTranslation();
  const summaries = useSquadsStore((state) => state.summaries);
  // The draft is stored outside the sheet, so a dismissal does not discard it.
  const [typedName, setTypedName] = useState<string | null>(null);
  const [formationId, setFormationId] = useState(DEFAULT_FORMATION_ID);

  const suggestedName =
    SUGGESTED_NAME_KEYS.map((key) => t(`squads.suggestedName.${key}`)).find((candidate) =>
      summaries.every((summary) => summary.name !== candidate),
    ) ?? t('squads.suggestedName.numbered', { number: summaries.length + 1 });
  const name = typedName ?? suggestedName;

  return (
    <BottomSheet
      isVisible={isVisible}
      title={t('squads.new')}
      onClose={onClose}
      footer={
        <Button
          label={t('squads.create')}
          isDisabled={validateSquadName(name) !== null}
          onPress={() => onCreate(name, formationId, () => setTypedName(null))}
        />
      }
    >
      <SquadNameField value={name} onChangeText={setTypedName} />
      <FormationGrid
        selectedId={formationId}
        onSelect={setFormationId}
        pitchStyleId={DEFAULT_PITCH_STYLE_ID}
        kit={getDefaultKit(summaries.length)}
      />
    </BottomSheet>
  );
}
