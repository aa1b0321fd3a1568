import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARTWORK_COLORS, INK, RADII, THIN_OUTLINE_WIDTH } from '../../design-system';

const HALO_TO_SHIRT_RATIO = 1.3;

/** A disc behind the shirt of the marker that follows it in the same parent. */
export function MarkerHalo({ shirtSize }: { shirtSize: number }): ReactElement {
  const size = shirtSize * HALO_TO_SHIRT_RATIO;
  return <View style={[styles.halo, { top: (shirtSize - size) / 2, width: size, height: size }]} />;
}

const styles = StyleSheet.create({
  halo: {
    position: 'absolute',
    alignSelf: 'center',
    borderWidth: THIN_OUTLINE_WIDTH,
    borderRadius: RADII.pill,
    borderColor: INK,
    backgroundColor: ARTWORK_COLORS.yellow,
  },
});
