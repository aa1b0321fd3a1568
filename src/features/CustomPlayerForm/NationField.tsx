import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { Flag } from '../../components/Flag';
import { BottomSheet, SelectField } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import type { NationCode } from '../../types/player';
import { NationList } from '../../components/NationList';

interface NationFieldProps {
  label: string;
  value: NationCode;
  error?: string;
  onChange: (nationCode: NationCode) => void;
}

export function NationField({ label, value, error, onChange }: NationFieldProps): ReactElement {
  const { getNationName } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <>
      <SelectField
        label={label}
        value={getNationName(value)}
        error={error}
        leading={<Flag nationCode={value} width={27} />}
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
