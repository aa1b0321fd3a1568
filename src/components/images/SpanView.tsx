import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, INK, LIGHT_COLORS, PAPER, RADII, THIN_OUTLINE_WIDTH } from '../../design-system';
import type { Span, TextSpan } from '../../graphics/image/imageElements';
import { TAG_PADDING_RATIO } from '../../graphics/image/spans';
import { needsSystemFont } from '../../graphics/text/needsSystemFont';
import { CaptainIcon } from '../CaptainIcon';
import { Flag } from '../Flag';
import { GraphicText } from '../Graphic/GraphicText';
import { QuotaMeter, type QuotaMeterColors } from '../QuotaMeter';
import { StatusIcon } from '../StatusIcon';
import type { DrawingContext, Palette } from './drawingContext';

const METER_COLORS: QuotaMeterColors = {
  foreign: LIGHT_COLORS.secondary,
  youngForeign: LIGHT_COLORS.highlight,
  excess: LIGHT_COLORS.error,
  empty: PAPER,
  outline: INK,
};
const SHADOW_RATIO = 0.045;
/** The system font stacks marks above and below its letters. */
const SYSTEM_LINE_HEIGHT_RATIO = 1.4;
/** The distance from the center of a line of Barlow down to its baseline, in ems. */
const BASELINE_OFFSET_RATIO = 0.4;

interface TextViewProps {
  span: TextSpan;
  /** Moves the text to the baseline that centered text of this size has. */
  baselineFontSize?: number;
  palette: Palette;
}

interface SpanViewProps extends Pick<TextViewProps, 'baselineFontSize'> {
  span: Span;
  context: DrawingContext;
}

function TextView({
  span,
  baselineFontSize = span.fontSize,
  palette,
}: TextViewProps): ReactElement {
  const { text, font, fontSize, color, shadowColor, hasFixedWidth, width } = span;
  const lineHeight = needsSystemFont(text) ? fontSize * SYSTEM_LINE_HEIGHT_RATIO : undefined;
  const shadowOffset = fontSize * SHADOW_RATIO;
  const top = (baselineFontSize - fontSize) * BASELINE_OFFSET_RATIO;
  const renderText = (textColor: string): ReactElement => (
    <GraphicText font={font} fontSize={fontSize} lineHeight={lineHeight} color={textColor}>
      {text}
    </GraphicText>
  );
  return (
    <View style={[{ top }, hasFixedWidth && { width }]}>
      {shadowColor && (
        <View
          style={[styles.shadow, { top: shadowOffset, start: shadowOffset, end: -shadowOffset }]}
        >
          {renderText(palette[shadowColor])}
        </View>
      )}
      {renderText(palette[color])}
    </View>
  );
}

export function SpanView({ span, baselineFontSize, context }: SpanViewProps): ReactElement {
  const { palette, isMirrored } = context;
  switch (span.type) {
    case 'text':
      return <TextView span={span} baselineFontSize={baselineFontSize} palette={palette} />;
    case 'tag':
      return (
        <View
          style={[
            styles.tag,
            {
              height: span.label.fontSize * SYSTEM_LINE_HEIGHT_RATIO + THIN_OUTLINE_WIDTH,
              paddingHorizontal: span.label.fontSize * TAG_PADDING_RATIO - THIN_OUTLINE_WIDTH,
              backgroundColor: palette[span.fill],
            },
          ]}
        >
          <TextView span={span.label} palette={palette} />
        </View>
      );
    case 'flag':
      return <Flag ignoresTheme nationCode={span.nationCode} width={span.width} />;
    case 'captain':
      return <CaptainIcon size={span.width} />;
    case 'status':
      return <StatusIcon status={span.status} size={span.width} />;
    case 'verdictIcon':
      return (
        <Icon
          name={span.isWarning ? 'warning' : 'radioOn'}
          size={span.width}
          tint={palette[span.color]}
          strokeWidth={2.6}
        />
      );
    case 'meter':
      return (
        <View style={isMirrored && styles.mirrored}>
          <QuotaMeter
            cells={span.cells}
            category={span.category}
            width={span.width}
            cellHeight={span.height}
            colors={METER_COLORS}
          />
        </View>
      );
  }
}

const styles = StyleSheet.create({
  shadow: { position: 'absolute' },
  tag: {
    justifyContent: 'center',
    borderWidth: THIN_OUTLINE_WIDTH,
    borderRadius: RADII.sm,
    borderColor: INK,
  },
  mirrored: { transform: [{ scaleX: -1 }] },
});
