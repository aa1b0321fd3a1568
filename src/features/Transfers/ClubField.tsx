import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CatalogBadge } from '../../components/CatalogBadge';
import { ListRow, TextField } from '../../design-system';
import { validateRequiredText } from '../../engine/formatting/text';
import { isClub, rankTeamsByName } from '../../engine/search/searchTeams';
import { CLUB_NAME_MAX_LENGTH } from '../../engine/transfer/transferEdits';
import { listNationNames } from '../../i18n/nationNames';
import { useFormatters } from '../../i18n/useFormatters';
import { useTeamSearch } from '../../store/queries/useTeamSearch';
import type { TransferFormValues } from './transferFormValues';

const MAX_SUGGESTION_COUNT = 3;
const BADGE_SIZE = 40;

interface ClubFieldProps {
  control: Control<TransferFormValues>;
  label: string;
}

/** Accepts any name, and suggests the database's clubs while the user types. */
export function ClubField({ control, label }: ClubFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getName, listTeamNames } = useFormatters();
  const [searchText, setSearchText] = useState('');
  const matches = useTeamSearch(searchText, listNationNames).data ?? [];
  const clubs = rankTeamsByName(matches, searchText, listTeamNames).filter(isClub);
  const { field, fieldState } = useController({
    control,
    name: 'clubName',
    rules: {
      validate: (name) =>
        validateRequiredText(name, CLUB_NAME_MAX_LENGTH) === 'tooLong'
          ? t('players.form.error.tooLong', { max: CLUB_NAME_MAX_LENGTH })
          : true,
    },
  });
  const { ref, value, onChange } = field;

  return (
    <View>
      <TextField
        ref={ref}
        label={label}
        value={value}
        error={fieldState.error?.message}
        autoCapitalize="words"
        returnKeyType="done"
        onChangeText={(text) => {
          onChange(text);
          setSearchText(text.trim());
        }}
      />
      {searchText !== '' &&
        clubs.slice(0, MAX_SUGGESTION_COUNT).map((club) => (
          <ListRow
            key={club.id}
            title={getName(club)}
            leading={<CatalogBadge team={club} size={BADGE_SIZE} />}
            onPress={() => {
              onChange(getName(club));
              setSearchText('');
            }}
          />
        ))}
    </View>
  );
}
