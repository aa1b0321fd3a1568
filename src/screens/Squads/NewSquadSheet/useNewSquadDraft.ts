import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_FORMATION_ID } from '../../../data/formations';
import { suggestSquadName } from '../../../i18n/suggestSquadName';
import { useSquadsStore } from '../../../store/StoreProvider';

export interface NewSquadDraft {
  /** A name that no squad has. */
  suggestedName: string;
  /** Null until the user types. It may be invalid. */
  typedName: string | null;
  formationId: string;
  setTypedName: (name: string | null) => void;
  setFormationId: (formationId: string) => void;
}

export function useNewSquadDraft(): NewSquadDraft {
  const { t } = useTranslation();
  const summaries = useSquadsStore((state) => state.summaries);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [formationId, setFormationId] = useState(DEFAULT_FORMATION_ID);
  const suggestedName = suggestSquadName(summaries, t);
  return { suggestedName, typedName, formationId, setTypedName, setFormationId };
}
