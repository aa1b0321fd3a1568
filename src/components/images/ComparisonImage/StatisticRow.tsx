import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, LIGHT_COLORS, PAPER, RADII, SPACING } from '../../../design-system';
import { BORDER_WIDTH, CONTENT_WIDTH, SECTION_GAP } from '../../../graphics/image/imageMetrics';
import { estimateTextWidth } from '../../../graphics/text/estimateTextWidth';
import { FittedLabel } from '../parts/FittedLabel';
import { Panel } from '../parts/Panel';
import type { Statistic } from './createStatistics';

export const STATISTIC_ROW_HEIGHT = 80;

const PADDING = 9;
const INLINE_VALUE_SHARE = 0.56;
const MIN_INLINE_VALUE_FONT_SIZE = 22;

export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  const width = (CONTENT_WIDTH + SECTION_GAP) / statistics.length - SECTION_GAP;
  return (
    <View style={styles.row}>
      {statistics.map((statistic) => (
        <StatisticPanel key={statistic.label} {...statistic} width={width} />
      ))}
    </View>
  );
}

/** Beside a long value, such as "341 Mio. €", the difference takes the note's line instead. */
function StatisticPanel({
  label,
  value,
  difference,
  note,
  isWarning,
  width,
}: Statistic & { width: number }): ReactElement {
  const textWidth = width - 2 * (PADDING + BORDER_WIDTH);
  const inlineValueWidth = textWidth * INLINE_VALUE_SHARE;
  const isDifferenceInline =
    difference !== null &&
    estimateTextWidth(value, 'display', MIN_INLINE_VALUE_FONT_SIZE) <= inlineValueWidth;
  return (
    <Panel style={{ width }} contentStyle={styles.content}>
      <FittedLabel
        text={label}
        font="display"
        fontSize={13}
        maxWidth={textWidth}
        color={LIGHT_COLORS.textSubtle}
        isUpperCase
      />
      <View style={styles.valueRow}>
        <FittedLabel
          text={value}
          font="display"
          fontSize={30}
          maxWidth={isDifferenceInline ? inlineValueWidth : textWidth}
          color={isWarning ? LIGHT_COLORS.error : INK}
        />
        {isDifferenceInline && (
          <DifferenceTag text={difference} fontSize={15} maxWidth={textWidth - inlineValueWidth} />
        )}
      </View>
      {difference === null || isDifferenceInline ? (
        <FittedLabel
          text={note}
          font="heading"
          fontSize={13}
          maxWidth={textWidth}
          color={isWarning ? LIGHT_COLORS.error : LIGHT_COLORS.textSubtle}
        />
      ) : (
        <DifferenceTag text={difference} fontSize={12} maxWidth={textWidth} />
      )}
    </Panel>
  );
}

function DifferenceTag({
  text,
  fontSize,
  maxWidth,
}: {
  text: string;
  fontSize: number;
  maxWidth: number;
}): ReactElement {
  return (
    <View style={styles.difference}>
      <FittedLabel
        text={text}
        font="display"
        fontSize={fontSize}
        maxWidth={maxWidth - 12}
        color={PAPER}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: STATISTIC_ROW_HEIGHT, flexDirection: 'row', gap: SECTION_GAP },
  content: {
    alignItems: 'flex-start',
    paddingHorizontal: PADDING,
    paddingTop: SPACING.xs + SPACING.hairline,
  },
  valueRow: {
    height: 34,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -SPACING.xxs,
  },
  difference: {
    paddingHorizontal: SPACING.xs,
    paddingBottom: SPACING.xxs,
    borderRadius: RADII.sm,
    backgroundColor: INK,
  },
});
