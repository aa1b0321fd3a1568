import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { Flag } from '../Flag';
import { BottomSheet, FLAG_WIDTHS } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { NationCode } from '../../types/player';
import { NationList } from '../NationList';
import { RemovableField } from '../RemovableField';

interface NationFieldProps {
  label: string;
  value: NationCode | null;
  error?: string;
  onChange: (nationCode: NationCode) => void;
  /** Makes the value optional. */
  removal?: { label: string; onPress: () => void };
}

export function NationField({
  label,
  value,
  error,
  onChange,
  removal,
}: NationFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getNationName } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <RemovableField
        label={label}
        value={value === null ? t('common.none') : getNationName(value)}
        error={error}
        leading={value !== null && <Flag nationCode={value} width={FLAG_WIDTHS.md} />}
        removal={value === null ? undefined : removal}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <BottomSheet
        isVisible={isSheetVisible}
        title={label}
        isFullHeight
        onClose={() => setIsSheetVisible(false)}
      >
        <NationList
          selection={value}
          onSelect={(nationCode) => {
            onChange(nationCode);
            setIsSheetVisible(false);
          }}
        />
      </BottomSheet>
    </>
  );
}
