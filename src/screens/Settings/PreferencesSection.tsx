import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Divider, ListRow } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import { APPEARANCES, UNIT_SYSTEMS, type Settings } from '../../types/settings';
import { ChoiceRow } from './ChoiceRow';
import { CurrencyList } from './CurrencyList';
import { LanguageList } from './LanguageList';
import { LANGUAGE_NAMES } from './languageNames';
import { SettingsSection } from './SettingsSection';

interface PreferencesSectionProps {
  settings: Settings;
  onChange: (changes: Partial<Settings>) => void;
}

export function PreferencesSection({ settings, onChange }: PreferencesSectionProps): ReactElement {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormatters();
  const [openSheet, setOpenSheet] = useState<'language' | 'currency' | null>(null);

  function applySheetChoice(changes: Partial<Settings>): void {
    setOpenSheet(null);
    onChange(changes);
  }

  return (
    <>
      <SettingsSection title={t('settings.preferences')}>
        <ListRow
          icon="language"
          title={t('settings.language')}
          subtitle={LANGUAGE_NAMES[settings.locale]}
          hasChevron
          onPress={() => setOpenSheet('language')}
        />
        <Divider />
        <ListRow
          icon="currency"
          title={t('settings.currency.title')}
          subtitle={getCurrencyName(settings.currency)}
          hasChevron
          onPress={() => setOpenSheet('currency')}
        />
        <Divider />
        <ChoiceRow
          icon="units"
          label={t('settings.units.title')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`settings.units.${value}`) }))}
          value={settings.units}
          onChange={(units) => onChange({ units })}
        />
        <Divider />
        <ChoiceRow
          icon="appearance"
          label={t('settings.appearance.title')}
          options={APPEARANCES.map((value) => ({
            value,
            label: t(`settings.appearance.${value}`),
          }))}
          value={settings.appearance}
          onChange={(appearance) => onChange({ appearance })}
        />
      </SettingsSection>

      <BottomSheet
        isVisible={openSheet === 'language'}
        title={t('settings.language')}
        onClose={() => setOpenSheet(null)}
      >
        <LanguageList
          selectedCode={settings.locale}
          onSelect={(locale) => applySheetChoice({ locale })}
        />
      </BottomSheet>
      <BottomSheet
        isVisible={openSheet === 'currency'}
        title={t('settings.currency.title')}
        isFullHeight
        onClose={() => setOpenSheet(null)}
      >
        <CurrencyList
          selectedCode={settings.currency}
          onSelect={(currency) => applySheetChoice({ currency })}
        />
      </BottomSheet>
    </>
  );
}
