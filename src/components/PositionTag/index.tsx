import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, Text, useTheme, type ColorToken } from '../../design-system';
import type { Position } from '../../types/player';

const POSITION_COLORS: Record<Position, { fill: ColorToken; content: ColorToken }> = {
  GK: { fill: 'highlightTint', content: 'onHighlightTint' },
  DF: { fill: 'secondaryTint', content: 'secondary' },
  MF: { fill: 'primaryTint', content: 'onPrimaryTint' },
  FW: { fill: 'errorTint', content: 'onErrorTint' },
};

export function PositionTag({ position }: { position: Position }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, content } = POSITION_COLORS[position];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <Text variant="micro" color={content} aria-label={t(`common.positionName.${position}`)}>
        {t(`common.position.${position}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { paddingHorizontal: SPACING.tight, paddingVertical: SPACING.xxs, borderRadius: RADII.sm },
});
