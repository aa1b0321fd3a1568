import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card, COMPACT_MAX_TEXT_SCALE, Icon, Pressable, SPACING, Text } from '../../design-system';
import { ShirtTrio } from './ShirtTrio';

export function PromotionBanner({ onUpgradePress }: { onUpgradePress: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t('pro.promotion.title');
  const message = t('pro.promotion.message');
  return (
    <Pressable label={`${title}, ${message}`} onPress={onUpgradePress} style={styles.banner}>
      <Card fill="highlightTint" isRaised={false} contentStyle={styles.content}>
        <ShirtTrio height={29} />
        <View style={styles.text}>
          <Text variant="heading" maxScale={COMPACT_MAX_TEXT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" maxScale={COMPACT_MAX_TEXT_SCALE} color="textSubtle">
            {message}
          </Text>
        </View>
        <Icon name="forward" />
      </Card>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 56,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  text: { flex: 1 },
});
