import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Wordmark } from '../../components/Wordmark';
import { APP_VERSION } from '../../config';
import { AnnouncedBanner, Divider, ListRow, Screen, SPACING, Text } from '../../design-system';
import { useSettingsStore } from '../../store/StoreProvider';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { useUnfocusedErrorToast } from '../../features/Routing/useUnfocusedErrorToast';
import { DatabaseSection } from './DatabaseSection';
import { PlanCard } from './PlanCard';
import { PreferencesSection } from './PreferencesSection';
import { SettingsSection } from './SettingsSection';
import { SubscriptionSection } from './SubscriptionSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  const settings = useSettingsStore((state) => state.settings);
  const updateSettings = useSettingsStore((state) => state.updateSettings);
  const showErrorIfUnfocused = useUnfocusedErrorToast();
  const { mutate: saveSettings, isError } = useMutation({
    mutationFn: updateSettings,
    onError: () => showErrorIfUnfocused(t('settings.saveFailed.title')),
  });

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('settings.title')} />}
      footer={
        isError && (
          <AnnouncedBanner
            tone="error"
            title={t('settings.saveFailed.title')}
            message={t('settings.saveFailed.message')}
            action={{ label: t('common.retry'), onPress: () => saveSettings(settings) }}
          />
        )
      }
    >
      <PlanCard />
      <PreferencesSection settings={settings} onChange={saveSettings} />
      <DatabaseSection />
      <SubscriptionSection />
      <SettingsSection title={t('settings.about')}>
        <ListRow
          icon="document"
          title={t('pro.terms.title')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { document: 'terms' })}
        />
        <Divider />
        <ListRow
          icon="privacy"
          title={t('pro.privacy.title')}
          hasChevron
          onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
        />
        <Divider />
        <ListRow
          icon="info"
          title={t('settings.licenses.title')}
          hasChevron
          onPress={() => navigation.navigate('Licenses')}
        />
      </SettingsSection>
      <View style={styles.footer}>
        <Wordmark />
        <Text variant="caption" color="textSubtle" align="center">
          {t('settings.version', { version: APP_VERSION })}
        </Text>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footer: { alignItems: 'center', paddingVertical: SPACING.sm },
});
