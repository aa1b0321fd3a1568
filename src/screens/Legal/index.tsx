import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconTile } from '../../components/ProPromotion';
import { Card, Screen, SPACING, Text } from '../../design-system';
import { FREE_SQUAD_LIMIT } from '../../engine/entitlement/squadLimit';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';

const SECTION_KEYS = {
  terms: ['terms.free', 'terms.subscription', 'terms.cancelling', 'terms.data', 'terms.content'],
  privacy: [
    'privacy.storage',
    'privacy.sending',
    'privacy.downloads',
    'privacy.purchases',
    'privacy.photos',
    'privacy.backups',
  ],
} as const;

export function LegalScreen({ route }: ScreenProps<'Legal'>): ReactElement {
  const { t } = useTranslation();
  const { document } = route.params;
  return (
    <Screen isScrollable header={<ScreenHeader title={t(`pro.${document}.title`)} />}>
      <Card contentStyle={styles.summary}>
        <IconTile icon={document === 'terms' ? 'document' : 'privacy'} />
        <Text variant="bodyBold" style={styles.summaryText}>
          {t(`pro.${document}.summary`)}
        </Text>
      </Card>
      {SECTION_KEYS[document].map((sectionKey) => (
        <View key={sectionKey} style={styles.section}>
          <Text role="heading" variant="heading">
            {t(`pro.${sectionKey}.title`)}
          </Text>
          <Text color="textSubtle">{t(`pro.${sectionKey}.text`, { limit: FREE_SQUAD_LIMIT })}</Text>
        </View>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, padding: SPACING.md },
  summaryText: { flex: 1 },
  section: { gap: SPACING.xs, marginTop: SPACING.sm },
});
