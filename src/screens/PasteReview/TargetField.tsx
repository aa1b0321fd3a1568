import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, ListRow, SearchResultList, SelectField, Text } from '../../design-system';
import { canCreateSquad } from '../../engine/entitlement/squadLimit';
import { useIsPro, useSquadsStore } from '../../store/StoreProvider';

interface TargetFieldProps {
  /** Null selects a new squad. */
  squadId: string | null;
  onChange: (squadId: string | null) => void;
}

/** Selects the squad that the list is applied to. Renders nothing while the user has no squad. */
export function TargetField({ squadId, onChange }: TargetFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const summaries = useSquadsStore((state) => state.summaries);
  const isAtLimit = !canCreateSquad(useIsPro(), summaries.length);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  if (summaries.length === 0) {
    return null;
  }
  const targets = [{ id: null, name: t('squads.new') }, ...summaries];
  const newSquadIcon = isAtLimit ? 'lock' : 'add';

  return (
    <>
      <SelectField
        label={t('paste.review.target')}
        value={targets.find(({ id }) => id === squadId)?.name ?? ''}
        onPress={() => setIsSheetVisible(true)}
      />
      {isAtLimit && squadId === null && (
        <Text variant="caption" color="textSubtle">
          {t('paste.review.atLimit')}
        </Text>
      )}
      <BottomSheet
        isFullHeight
        isVisible={isSheetVisible}
        title={t('paste.review.target')}
        onClose={() => setIsSheetVisible(false)}
      >
        <SearchResultList
          searchKey=""
          data={targets}
          keyExtractor={({ id }) => id ?? ''}
          renderItem={({ item: { id, name } }) => (
            <ListRow
              title={name}
              icon={id === null ? newSquadIcon : 'squads'}
              isSelected={id === squadId}
              onPress={() => {
                onChange(id);
                setIsSheetVisible(false);
              }}
            />
          )}
        />
      </BottomSheet>
    </>
  );
}
