import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ARTWORK_COLORS, INK, PAPER } from '../../design-system';
import type { Kit } from '../../types/badge';
import { Graphic } from '../Graphic';
import { Shirt } from '../Shirt';

const LEFT_KIT: Kit = { primary: ARTWORK_COLORS.navy, secondary: PAPER, kitPattern: 'sleeves' };
const CENTER_KIT: Kit = {
  primary: ARTWORK_COLORS.red,
  secondary: ARTWORK_COLORS.yellow,
  kitPattern: 'sleeves',
};
const RIGHT_KIT: Kit = { primary: INK, secondary: ARTWORK_COLORS.gold, kitPattern: 'sleeves' };
const SIDE_SIZE_RATIO = 0.76;

export function ShirtTrio({ height }: { height: number }): ReactElement {
  const sideSize = height * SIDE_SIZE_RATIO;
  return (
    <Graphic width={height + 2 * sideSize} height={height} style={styles.row}>
      <View style={styles.leftShirt}>
        <Shirt kit={LEFT_KIT} size={sideSize} kitNumber={7} />
      </View>
      <Shirt kit={CENTER_KIT} size={height} kitNumber={10} />
      <View style={styles.rightShirt}>
        <Shirt kit={RIGHT_KIT} size={sideSize} kitNumber={9} />
      </View>
    </Graphic>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  leftShirt: { transform: [{ rotate: '-12deg' }] },
  rightShirt: { transform: [{ rotate: '12deg' }] },
});
