import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { INK, LIGHT_COLORS, PAPER } from '../../design-system';
import { LABEL_RATIOS } from '../../engine/pitch/markerMetrics';
import { estimateTextWidth } from '../../engine/text/estimateTextWidth';
import { fitFontSize, fitTextLines } from '../../engine/text/fitText';
import { GraphicText } from '../Graphic/GraphicText';

interface NameLabelProps {
  name: string;
  detail: string | null;
  maxWidth: number;
  fontSize: number;
  minFontSize: number;
}

const WRAPPED_LINE_HEIGHT = 1.04;

/** Has a fixed height in the layout. A wrapped name grows upward, over the hem of the shirt. */
export function NameLabel({
  name,
  detail,
  maxWidth,
  fontSize,
  minFontSize,
}: NameLabelProps): ReactElement {
  const borderWidth = Math.max(1, Math.floor(fontSize / 13));
  const maxTextWidth = maxWidth - 2 * borderWidth - fontSize * 0.24;
  const fitted = fitTextLines({
    text: name,
    font: 'heading',
    maxWidth: maxTextWidth,
    maxFontSize: fontSize,
    minFontSize,
  });
  const detailHeight = detail === null ? 0 : fontSize * LABEL_RATIOS.detailHeight;
  const height = fontSize * LABEL_RATIOS.nameHeight + detailHeight;
  const isWrapped = fitted.lines.length > 1;
  const lineHeight = fitted.fontSize * (isWrapped ? WRAPPED_LINE_HEIGHT : 1.2);
  const textHeight = lineHeight * fitted.lines.length + detailHeight;
  const plateHeight = isWrapped
    ? Math.max(height, textHeight + 2 * borderWidth + fontSize * 0.1)
    : height;
  const detailFontSize = fitFontSize({
    text: detail ?? '',
    font: 'heading',
    maxWidth: maxTextWidth,
    maxFontSize: fontSize * LABEL_RATIOS.detailFontSize,
  });
  const textWidth = Math.max(
    ...fitted.lines.map((line) => estimateTextWidth(line, 'heading', fitted.fontSize)),
    estimateTextWidth(detail ?? '', 'heading', detailFontSize),
  );

  return (
    <View
      testID="marker-name"
      style={[
        styles.plate,
        {
          maxWidth,
          height: plateHeight,
          marginTop: height - plateHeight,
          borderWidth,
          borderRadius: fontSize * 0.22,
          paddingBottom: fontSize * 0.08,
          paddingHorizontal: Math.min(
            fontSize * 0.32,
            Math.max(0, (maxWidth - textWidth) / 2 - borderWidth - 0.5),
          ),
        },
      ]}
    >
      <GraphicText
        font="heading"
        fontSize={fitted.fontSize}
        lineHeight={lineHeight}
        lineCount={fitted.lines.length}
        color={INK}
      >
        {fitted.lines.join('\n')}
      </GraphicText>
      {detail !== null && (
        <View style={{ marginTop: detailHeight - detailFontSize * 1.2 }}>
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
});
