import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { INK, LIGHT_COLORS, PAPER } from '../../design-system';
import { BORDER_WIDTH, CONTENT_WIDTH, SECTION_GAP } from '../../engine/image/imageMetrics';
import { FittedLabel } from '../ImageParts/FittedLabel';
import { Panel } from '../ImageParts/Panel';
import type { Statistic } from './createStatistics';

export const STATISTIC_ROW_HEIGHT = 80;

const PADDING = 9;

export function StatisticRow({ statistics }: { statistics: readonly Statistic[] }): ReactElement {
  const width = (CONTENT_WIDTH + SECTION_GAP) / statistics.length - SECTION_GAP;
  const textWidth = width - 2 * (PADDING + BORDER_WIDTH);
  return (
    <View style={styles.row}>
      {statistics.map(({ label, value, difference, note, isWarning }) => (
        <Panel key={label} style={{ width }} contentStyle={styles.content}>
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
              maxWidth={textWidth * (difference === null ? 1 : 0.56)}
              color={isWarning ? LIGHT_COLORS.error : INK}
            />
            {difference !== null && (
              <View style={styles.difference}>
                <FittedLabel
                  text={difference}
                  font="display"
                  fontSize={15}
                  maxWidth={textWidth * 0.44 - 12}
                  color={PAPER}
                />
              </View>
            )}
          </View>
          <FittedLabel
            text={note}
            font="heading"
            fontSize={13}
            maxWidth={textWidth}
            color={isWarning ? LIGHT_COLORS.error : LIGHT_COLORS.textSubtle}
          />
        </Panel>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: STATISTIC_ROW_HEIGHT, flexDirection: 'row', gap: SECTION_GAP },
  content: { alignItems: 'flex-start', paddingHorizontal: PADDING, paddingTop: 5 },
  valueRow: {
    height: 34,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: -2,
  },
  difference: {
    marginTop: 3,
    paddingHorizontal: 4,
    paddingBottom: 2,
    borderRadius: 3,
    backgroundColor: INK,
  },
});
