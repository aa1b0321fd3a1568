import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, INK, LIGHT_COLORS, OUTLINE_WIDTH, RADII, type IconName } from '../../design-system';

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <View style={styles.tile}>
      <Icon name={icon} color="onHighlight" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
    borderColor: INK,
    backgroundColor: LIGHT_COLORS.highlight,
  },
});
