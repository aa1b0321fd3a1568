import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton, LIGHT_COLORS, PAPER, RADII, SPACING } from '../../design-system';

/** Absolutely positioned in its parent's top corner, with a fill for contrast on any background. */
export function HeroCloseButton({ onPress }: { onPress: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.button}>
      <IconButton icon="close" label={t('common.close')} tint={PAPER} onPress={onPress} />
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    top: SPACING.sm,
    start: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: LIGHT_COLORS.scrim,
  },
});
