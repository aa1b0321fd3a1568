import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, MIN_TOUCH_SIZE, Pressable, SPACING, Text } from '../../design-system';
import { FREE_SQUAD_LIMIT } from '../../engine/entitlement/squadLimit';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useIsPro } from '../../store/StoreProvider';

export function ListHeading({ squadCount }: { squadCount: number }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isPro = useIsPro();
  return (
    <View style={styles.row}>
      <View style={styles.text}>
        <Text role="heading" variant="section">
          {t('squads.heading')}
        </Text>
        {!isPro && (
          <Text variant="caption" color="textSubtle">
            {squadCount > FREE_SQUAD_LIMIT
              ? t('squads.overFreeLimit')
              : t('squads.freeCount', { used: squadCount, limit: FREE_SQUAD_LIMIT })}
          </Text>
        )}
      </View>
      <Pressable
        label={t('squads.compare')}
        onPress={() => navigation.navigate('CompareSquads')}
        style={styles.compareButton}
      >
        <Chip icon="compare" label={t('squads.compareShort')} />
      </Pressable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  text: { flexShrink: 1 },
  compareButton: { minHeight: MIN_TOUCH_SIZE, maxWidth: '100%', justifyContent: 'center' },
});
