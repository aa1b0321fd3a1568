import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { PitchThumbnail } from '../../components/PitchThumbnail';
import { getFormation } from '../../data/formations';
import { ARTWORK_COLORS, Card, DirectionView, INK, SPACING } from '../../design-system';
import type { Kit } from '../../types/badge';

const ROTATED_PITCHES: readonly {
  pitchStyleId: string;
  formationId: string;
  rotation: string;
  kit: Kit;
}[] = [
  {
    pitchStyleId: 'night',
    formationId: '3-5-2',
    rotation: '-10deg',
    kit: { primary: ARTWORK_COLORS.yellow, secondary: INK, kitPattern: 'solid' },
  },
  {
    pitchStyleId: 'stripes',
    formationId: '4-3-3',
    rotation: '0deg',
    kit: { primary: ARTWORK_COLORS.red, secondary: ARTWORK_COLORS.yellow, kitPattern: 'solid' },
  },
  {
    pitchStyleId: 'clay',
    formationId: '4-4-2',
    rotation: '10deg',
    kit: { primary: INK, secondary: ARTWORK_COLORS.white, kitPattern: 'solid' },
  },
];

/** Never mirrored, because the rotations do not follow the layout direction. */
export function EmptyPitchIllustration(): ReactElement {
  return (
    <DirectionView direction="ltr" aria-hidden style={styles.cardRow}>
      {ROTATED_PITCHES.map(({ rotation, formationId, ...pitchProps }, index) => (
        <Card
          key={pitchProps.pitchStyleId}
          style={[
            index === 1 ? styles.frontCard : styles.backCard,
            { transform: [{ rotate: rotation }] },
          ]}
        >
          <PitchThumbnail
            {...pitchProps}
            slots={getFormation(formationId).slots}
            width={96}
            height={128}
          />
        </Card>
      ))}
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  cardRow: { flexDirection: 'row', alignItems: 'flex-start', marginBottom: SPACING.xl },
  frontCard: { zIndex: 1, marginHorizontal: -SPACING.xl },
  backCard: { marginTop: SPACING.lg },
});
