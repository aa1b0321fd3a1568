import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, INK, LIGHT_COLORS, PAPER, RADII, THIN_OUTLINE_WIDTH } from '../../design-system';
import type { ForeignCategory } from '../../types/quota';

const COLORS = {
  foreign: { fill: LIGHT_COLORS.secondary, tint: PAPER },
  youngForeign: { fill: LIGHT_COLORS.highlight, tint: INK },
};
const ICON_RATIO = 0.72;

interface QuotaMarkProps {
  category: ForeignCategory;
  size: number;
}

/** A globe in the color of the category's meter. */
export function QuotaMark({ category, size }: QuotaMarkProps): ReactElement {
  const { fill, tint } = COLORS[category];
  return (
    <View
      testID={`quota-mark-${category}`}
      style={[styles.disc, { width: size, height: size, backgroundColor: fill }]}
    >
      <Icon name="quota" size={size * ICON_RATIO} tint={tint} strokeWidth={2.4} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: THIN_OUTLINE_WIDTH,
    borderColor: INK,
    borderRadius: RADII.pill,
  },
});
