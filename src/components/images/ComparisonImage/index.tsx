import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LIGHT_COLORS, PAPER, SPACING } from '../../../design-system';
import { SECTION_GAP } from '../../../graphics/image/imageMetrics';
import { compareSquads, type SquadComparison } from '../../../engine/squad/compareSquads';
import { useFormatters } from '../../../i18n/useFormatters';
import type { Squad } from '../../../types/squad';
import { GraphicText } from '../../Graphic/GraphicText';
import { createEntries } from '../parts/createEntries';
import { ImageFrame } from '../parts/ImageFrame';
import type { ContentProps, ImageProps } from '../parts/imageProps';
import { PlayerPanels, type PlayerGroup } from '../parts/PlayerPanels';
import { createStatistics } from './createStatistics';
import { STATISTIC_ROW_HEIGHT, StatisticRow } from './StatisticRow';

const GROUP_STYLES = {
  ins: { color: LIGHT_COLORS.primary, chevronsPath: 'M2 3l8 9-8 9M14 3l8 9-8 9M26 3l8 9-8 9' },
  outs: { color: LIGHT_COLORS.error, chevronsPath: 'M10 3l-8 9 8 9M22 3l-8 9 8 9M34 3l-8 9 8 9' },
} as const;

interface ComparisonImageProps extends ImageProps {
  /** The squad that the comparison starts from. */
  baseSquad: Squad;
}

/** The members added and removed between baseSquad and squad, and the changed statistics. */
export function ComparisonImage({ frame, ...content }: ComparisonImageProps): ReactElement {
  const { baseSquad, squad, today, theme } = content;
  const comparison = useMemo(
    () => compareSquads(baseSquad, squad, today),
    [baseSquad, squad, today],
  );
  return (
    <ImageFrame
      {...frame}
      badge={squad.badge}
      theme={theme}
      tag={`+${comparison.ins.length} −${comparison.outs.length}`}
      renderContent={(height) => (
        <ComparisonContent {...content} comparison={comparison} height={height} />
      )}
    />
  );
}

interface ComparisonContentProps extends ContentProps {
  baseSquad: Squad;
  comparison: SquadComparison;
  height: number;
}

const ComparisonContent = memo(function ComparisonContent({
  baseSquad,
  squad,
  comparison,
  options,
  today,
  height,
}: ComparisonContentProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const formatters = useFormatters();

  function createGroup(direction: 'ins' | 'outs', sourceSquad: Squad): PlayerGroup {
    const members = comparison[direction];
    const { color, chevronsPath } = GROUP_STYLES[direction];
    const { formatMoney } = formatters;
    const entries = createEntries(members, {
      squad: sourceSquad,
      options,
      today,
      t,
      language,
      formatMoney,
    });
    return {
      heading: t(`images.comparison.${direction}.heading`),
      headerColor: color,
      summary: (
        <View style={styles.summary}>
          <Svg width={36} height={24}>
            <Path d={chevronsPath} fill="none" stroke={PAPER} strokeWidth={4} opacity={0.55} />
          </Svg>
          <GraphicText font="display" fontSize={28} color={PAPER}>
            {members.length}
          </GraphicText>
        </View>
      ),
      entries,
      openCount: 0,
      hiddenBenchCount: members.length - entries.length,
      kit: sourceSquad.badge,
      emptyText: t(`images.comparison.${direction}.empty`),
    };
  }

  return (
    <>
      <PlayerPanels
        groups={[createGroup('ins', squad), createGroup('outs', baseSquad)]}
        height={height - STATISTIC_ROW_HEIGHT - SECTION_GAP}
      />
      <StatisticRow statistics={createStatistics(comparison, options.showAges, formatters, t)} />
    </>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm + SPACING.xxs },
});
