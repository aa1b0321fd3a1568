import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING, Text } from '../../design-system';
import { IconTile } from './IconTile';

/** Each is both a translation key and an icon name. */
const BENEFIT_IDS = ['squads', 'refresh', 'noAds'] as const;

export function ProBenefits(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.list}>
      {BENEFIT_IDS.map((benefitId) => (
        <View key={benefitId} accessible style={styles.row}>
          <IconTile icon={benefitId} />
          <View style={styles.text}>
            <Text variant="bodyBold">{t(`pro.benefit.${benefitId}.title`)}</Text>
            <Text variant="caption" color="textSubtle">
              {t(`pro.benefit.${benefitId}.message`)}
            </Text>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
