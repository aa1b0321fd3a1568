import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Divider, ListRow } from '../../design-system';
import { LANGUAGE_CODES, type LanguageCode } from '../../types/settings';
import { CodeTag } from './CodeTag';
import { LANGUAGE_NAMES } from './languageNames';

interface LanguageListProps {
  selectedCode: LanguageCode;
  onSelect: (code: LanguageCode) => void;
}

export function LanguageList({ selectedCode, onSelect }: LanguageListProps): ReactElement {
  const { t } = useTranslation();
  const listedCodes = [...new Set([selectedCode, ...LANGUAGE_CODES])];
  return (
    <View role="radiogroup" aria-label={t('settings.language')}>
      {listedCodes.map((code, index) => (
        <Fragment key={code}>
          {index > 0 && <Divider />}
          <ListRow
            title={LANGUAGE_NAMES[code]}
            leading={<CodeTag text={code.toUpperCase()} />}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        </Fragment>
      ))}
    </View>
  );
}
