import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Shirt } from '../../components/Shirt';
import { TeamBadge } from '../../components/TeamBadge';
import { OUTLINE_WIDTH, SPACING, useTheme } from '../../design-system';
import type { Badge } from '../../types/badge';

const GRAPHIC_HEIGHT_RATIO = 0.82;
const GRAPHIC_WIDTH_RATIO = 0.4;

interface BadgePreviewProps {
  badge: Badge;
  photoUri: string | null;
}

/** Its height is a fraction of its parent's, so it shrinks when the keyboard opens. */
export function BadgePreview({ badge, photoUri }: BadgePreviewProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [graphicSize, setGraphicSize] = useState(120);
  return (
    <View
      accessible
      role="img"
      aria-label={t('badge.preview')}
      onLayout={({ nativeEvent: { layout } }) =>
        setGraphicSize(
          Math.min(layout.height * GRAPHIC_HEIGHT_RATIO, layout.width * GRAPHIC_WIDTH_RATIO),
        )
      }
      style={[styles.preview, { backgroundColor: colors.panelMuted, borderColor: colors.outline }]}
    >
      <TeamBadge badge={badge} size={graphicSize} photoUri={photoUri} />
      <Shirt kit={badge} size={graphicSize} kitNumber={badge.kitNumber} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: {
    height: '25%',
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    borderBottomWidth: OUTLINE_WIDTH,
    overflow: 'hidden',
  },
});
