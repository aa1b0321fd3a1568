import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../../design-system';
import { CONTENT_WIDTH } from '../../../graphics/image/imageMetrics';
import type { ImageTheme } from '../../../graphics/image/imageTheme';
import { LIST } from '../../../graphics/image/layoutLists';
import { packRows, type PackedRows } from '../../../graphics/image/packRows';
import { estimateTextWidth } from '../../../graphics/text/estimateTextWidth';
import { GraphicText } from '../../Graphic/GraphicText';

const MAX_ROW_COUNT = 2;
const SEPARATOR_WIDTH = 10;

function estimateItemWidth(text: string): number {
  return estimateTextWidth(text, 'heading', LIST.nameFontSize) + SEPARATOR_WIDTH;
}

/** texts is the heading followed by the names. */
export function layoutDomesticLine(
  texts: string[],
  widestOverflowText: string,
): PackedRows<string> {
  return packRows(texts, {
    getSize: estimateItemWidth,
    rowSize: CONTENT_WIDTH,
    maxRowCount: MAX_ROW_COUNT,
    overflowLabelSize: estimateItemWidth(widestOverflowText),
  });
}

interface DomesticLineProps {
  rows: readonly (readonly string[])[];
  overflowText: string | null;
  theme: ImageTheme;
}

export function DomesticLine({ rows, overflowText, theme }: DomesticLineProps): ReactElement {
  return (
    <View>
      {rows.map((texts, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {texts.map((text, index) => (
            <View key={index} style={styles.row}>
              <GraphicText
                font="heading"
                fontSize={LIST.nameFontSize}
                color={rowIndex === 0 && index === 0 ? theme.accentColor : theme.textColor}
              >
                {text}
              </GraphicText>
              <View style={styles.separator}>
                {index < texts.length - 1 && rowIndex + index > 0 && (
                  <View style={[styles.dot, { backgroundColor: theme.accentColor }]} />
                )}
              </View>
            </View>
          ))}
          {overflowText !== null && rowIndex === rows.length - 1 && (
            <GraphicText font="heading" fontSize={LIST.nameFontSize} color={theme.accentColor}>
              {overflowText}
            </GraphicText>
          )}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: LIST.rowHeight, flexDirection: 'row', alignItems: 'center' },
  separator: { width: SEPARATOR_WIDTH, alignItems: 'center' },
  dot: { width: 2, height: 2, marginTop: SPACING.xxs },
});
