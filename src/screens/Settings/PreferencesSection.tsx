import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet, Divider, ListRow } from '../../design-system';
import { useFormatters } from '../../i18n/useFormatters';
import { useSettingsStore } from '../../store/StoreProvider';
import { APPEARANCES, UNIT_SYSTEMS, type Settings } from '../../types/settings';
import { AnnouncedBanner } from '../shared/AnnouncedBanner';
import { ChoiceRow } from './ChoiceRow';
import { CurrencyList } from './CurrencyList';
import { LanguageList } from './LanguageList';
import { LANGUAGE_NAMES } from './languageNames';
import { SettingsSection } from './SettingsSection';

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const { getCurrencyName } = useFormatters();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const { mutate: saveSettings, isError } = useMutation({ mutationFn: updateSettings });
  const [openSheet, setOpenSheet] = useState<'language' | 'currency' | null>(null);

  function applySheetChoice(changes: Partial<Settings>): void {
    setOpenSheet(null);
    saveSettings(changes);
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
          onChange={(units) => saveSettings({ units })}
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
          onChange={(appearance) => saveSettings({ appearance })}
        />
      </SettingsSection>
      {isError && (
        <AnnouncedBanner
          tone="error"
          title={t('settings.saveFailed.title')}
          message={t('settings.saveFailed.message')}
          action={{ label: t('common.retry'), onPress: () => saveSettings(settings) }}
        />
      )}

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
