import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII, SPACING, Text, useTheme, type ColorToken } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import type { RoleLabel } from '../../types/formation';
import type { Position } from '../../types/player';

const POSITION_COLORS: Record<Position, { fill: ColorToken; content: ColorToken }> = {
  GK: { fill: 'highlightTint', content: 'onHighlightTint' },
  DF: { fill: 'secondaryTint', content: 'secondary' },
  MF: { fill: 'primaryTint', content: 'onPrimaryTint' },
  FW: { fill: 'errorTint', content: 'onErrorTint' },
};

interface PositionTagProps {
  position: Position;
  /** Replace the position's label, unless empty. */
  roles?: readonly RoleLabel[];
}

export function PositionTag({ position, roles = [] }: PositionTagProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { fill, content } = POSITION_COLORS[position];
  return (
    <View style={[styles.tag, { backgroundColor: colors[fill] }]}>
      <Text variant="micro" color={content} aria-label={t(`common.positionName.${position}`)}>
        {roles.length > 0
          ? joinDetails(roles.map((role) => t(`common.role.${role}`)))
          : t(`common.position.${position}`)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.tight,
    paddingVertical: SPACING.xxs,
    borderRadius: RADII.sm,
  },
});
