import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '../../design-system';
import { SQUAD_NAME_MAX_LENGTH, validateSquadName } from '../../engine/squad/squadName';

interface SquadNameFieldProps {
  value: string;
  onChangeText: (name: string) => void;
  onSubmitEditing?: () => void;
  autoFocus?: boolean;
}

export function SquadNameField(props: SquadNameFieldProps): ReactElement {
  const { t } = useTranslation();
  const errorCode = validateSquadName(props.value);
  return (
    <TextField
      {...props}
      label={t('squads.name')}
      error={
        errorCode ? t(`squads.nameError.${errorCode}`, { max: SQUAD_NAME_MAX_LENGTH }) : undefined
      }
      selectTextOnFocus
      returnKeyType="done"
    />
  );
}
