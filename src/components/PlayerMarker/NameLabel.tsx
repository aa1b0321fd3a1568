import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INK, LIGHT_COLORS, PAPER } from '../../design-system';
import { INLINE_DETAIL_GAP, type FittedNameLabel } from '../../graphics/pitch/fitNameLabel';
import { LABEL_RATIOS } from '../../graphics/pitch/markerMetrics';
import { GraphicText } from '../Graphic/GraphicText';

interface NameLabelProps {
  label: FittedNameLabel;
  detail: string | null;
  maxWidth: number;
  fontSize: number;
}

export function NameLabel({ label, detail, maxWidth, fontSize }: NameLabelProps): ReactElement {
  const { lines, nameFontSize, lineHeight, detailFontSize, isDetailInline } = label;
  // Inline, the offset puts both texts on one baseline.
  const detailStyle = isDetailInline
    ? {
        marginStart: fontSize * INLINE_DETAIL_GAP,
        marginTop: (nameFontSize - detailFontSize) * 0.8,
      }
    : { marginTop: fontSize * LABEL_RATIOS.detailHeight - detailFontSize * 1.2 };
  return (
    <View
      testID="marker-name"
      style={[
        styles.plate,
        isDetailInline && styles.inlinePlate,
        {
          maxWidth,
          height: label.height,
          borderWidth: label.borderWidth,
          borderRadius: fontSize * 0.22,
          paddingBottom: fontSize * 0.08,
          paddingHorizontal: label.horizontalPadding,
        },
      ]}
    >
      <GraphicText
        font="heading"
        fontSize={nameFontSize}
        lineHeight={lineHeight}
        lineCount={lines.length}
        color={INK}
      >
        {lines.join('\n')}
      </GraphicText>
      {detail !== null && (
        <View style={detailStyle}>
          <GraphicText font="heading" fontSize={detailFontSize} color={LIGHT_COLORS.textSubtle}>
            {detail}
          </GraphicText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  plate: { justifyContent: 'center', borderColor: INK, backgroundColor: PAPER },
  inlinePlate: { flexDirection: 'row', alignItems: 'center' },
});
