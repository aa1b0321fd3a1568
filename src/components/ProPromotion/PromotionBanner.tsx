import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Card,
  COMPACT_MAX_TEXT_SCALE,
  Icon,
  PAPER,
  Pressable,
  SPACING,
  Text,
} from '../../design-system';
import { PitchBackdrop } from './PitchBackdrop';
import { ShirtTrio } from './ShirtTrio';

export function PromotionBanner({ onUpgradePress }: { onUpgradePress: () => void }): ReactElement {
  const { t } = useTranslation();
  const title = t('pro.promotion.title');
  const message = t('pro.promotion.message');
  return (
    <Pressable label={`${title}, ${message}`} onPress={onUpgradePress} style={styles.banner}>
      <Card isRaised={false} contentStyle={styles.content}>
        <PitchBackdrop hasMarkings={false} />
        <ShirtTrio height={34} />
        <View style={styles.text}>
          <Text variant="heading" color="highlight" maxScale={COMPACT_MAX_TEXT_SCALE}>
            {title}
          </Text>
          <Text variant="caption" maxScale={COMPACT_MAX_TEXT_SCALE} style={styles.message}>
            {message}
          </Text>
        </View>
        <Icon name="forward" tint={PAPER} />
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
  message: { color: PAPER },
});
