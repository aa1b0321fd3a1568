import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { NationList } from '../../components/NationList';
import { BottomSheet, Button, SelectField, Text } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { useFormatters } from '../../i18n/useFormatters';
import type { NationCode } from '../../types/player';

interface DomesticNationsFieldProps {
  value: readonly NationCode[];
  onChange: (nationCodes: readonly NationCode[]) => void;
}

/** The nations whose league registers the player as domestic. */
export function DomesticNationsField({ value, onChange }: DomesticNationsFieldProps): ReactElement {
  const { t } = useTranslation();
  const { getNationName } = useFormatters();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const closeSheet = (): void => setIsSheetVisible(false);

  function toggleNation(nationCode: NationCode): void {
    const otherCodes = value.filter((code) => code !== nationCode);
    onChange(value.includes(nationCode) ? otherCodes : [...otherCodes, nationCode]);
  }

  return (
    <>
      <SelectField
        label={t('players.form.domesticNations')}
        value={joinDetails(value.map(getNationName)) || t('common.none')}
        onPress={() => {
          Keyboard.dismiss();
          setIsSheetVisible(true);
        }}
      />
      <BottomSheet
        isFullHeight
        isVisible={isSheetVisible}
        title={t('players.form.domesticNations')}
        onClose={closeSheet}
        footer={
          <>
            <Text variant="caption" color="textSubtle" align="center">
              {t('players.form.domesticNationsHint')}
            </Text>
            <Button label={t('common.done')} onPress={closeSheet} />
          </>
        }
      >
        <NationList selection={value} onSelect={toggleNation} />
      </BottomSheet>
    </>
  );
}
