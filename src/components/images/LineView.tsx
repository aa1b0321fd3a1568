import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, RADII, THIN_OUTLINE_WIDTH } from '../../design-system';
import type { LineElement } from '../../graphics/image/imageElements';
import { PLATE_INSET, SPAN_GAP } from '../../graphics/image/spans';
import type { DrawingContext } from './drawingContext';
import { SpanView } from './SpanView';

const JUSTIFICATIONS = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;

interface LineViewProps {
  line: LineElement;
  context: DrawingContext;
}

/** Fills its parent. The spans take their drawn widths, so an overestimate leaves no gap. */
export function LineView({ line, context }: LineViewProps): ReactElement {
  const { spans, align, plateColor } = line;
  const rowStyle = [styles.row, context.isMirrored && styles.mirrored];
  const name = spans.filter((span) => span.type === 'text').find(({ playerId }) => playerId);
  const spanViews = spans.map((span, index) => (
    <SpanView key={index} span={span} baselineFontSize={name?.fontSize} context={context} />
  ));
  return (
    <View style={[StyleSheet.absoluteFill, rowStyle, { justifyContent: JUSTIFICATIONS[align] }]}>
      {plateColor ? (
        <View style={[rowStyle, styles.plate, { backgroundColor: context.palette[plateColor] }]}>
          {spanViews}
        </View>
      ) : (
        spanViews
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPAN_GAP },
  mirrored: { flexDirection: 'row-reverse' },
  plate: {
    height: '100%',
    paddingHorizontal: PLATE_INSET - THIN_OUTLINE_WIDTH,
    borderWidth: THIN_OUTLINE_WIDTH,
    borderRadius: RADII.sm,
    borderColor: INK,
  },
});
