import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Flag } from '../../components/Flag';
import { BottomSheet } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { NationCode } from '../../types/player';
import { NationList } from '../../components/NationList';
import { RemovableField } from './RemovableField';

interface FlagFieldProps {
  flagCode: NationCode | null;
  onChange: (flagCode: NationCode | null) => void;
}

export function FlagField({ flagCode, onChange }: FlagFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getNationName } = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RemovableField
        label={t('badge.flag')}
        value={flagCode === null ? t('common.none') : getNationName(flagCode)}
        leading={flagCode !== null && <Flag nationCode={flagCode} width={27} />}
        hasValue={flagCode !== null}
        removeLabel={t('badge.removeFlag')}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetOpen(true);
        }}
        onRemove={() => onChange(null)}
      />
      <BottomSheet
        isFullHeight
        isVisible={isSheetOpen}
        title={t('badge.flag')}
        onClose={() => setIsSheetOpen(false)}
      >
        <NationList
          selection={flagCode}
          onSelect={(nationCode) => {
            onChange(nationCode);
            setIsSheetOpen(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
