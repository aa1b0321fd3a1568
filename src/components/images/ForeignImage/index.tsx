import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INK, LIGHT_COLORS, PAPER, SPACING } from '../../../design-system';
import { joinDetails } from '../../../engine/formatting/details';
import { SECTION_GAP } from '../../../graphics/image/imageMetrics';
import { LIST } from '../../../graphics/image/layoutLists';
import { getYoungThreshold } from '../../../engine/quota/classifyMember';
import { formatLimits } from '../../../engine/quota/formatLimits';
import { getMeterCells } from '../../../engine/quota/meterCells';
import {
  findLimit,
  getQuotaSummary,
  groupMembersByCategory,
} from '../../../engine/quota/quotaSummary';
import { formatCounter, getCategoryName } from '../../../i18n/quotaTexts';
import { useFormatters } from '../../../i18n/useFormatters';
import type { ForeignCategory, QuotaSummary } from '../../../types/quota';
import type { Squad } from '../../../types/squad';
import { GraphicText } from '../../Graphic/GraphicText';
import { createEntries } from '../parts/createEntries';
import { ImageFrame } from '../parts/ImageFrame';
import type { ContentProps, ImageProps } from '../parts/imageProps';
import { PlayerPanels, type PlayerGroup } from '../parts/PlayerPanels';
import { QuotaMeter, type QuotaMeterColors } from '../../QuotaMeter';
import { DomesticLine, layoutDomesticLine } from './DomesticLine';
import { RULE_LINE_HEIGHT, RuleLine } from './RuleLine';
import { Verdict, VERDICT_HEIGHT } from './Verdict';

const METER_COLORS: QuotaMeterColors = {
  foreign: LIGHT_COLORS.secondary,
  youngForeign: LIGHT_COLORS.highlight,
  excess: LIGHT_COLORS.error,
  empty: PAPER,
  outline: INK,
};

function requireQuotaSummary(squad: Squad): QuotaSummary {
  const summary = getQuotaSummary(squad);
  if (!summary) {
    throw new RangeError(`squad "${squad.id}" must have an enabled foreignRule`);
  }
  return summary;
}

/** The foreign players against the quota. The squad's rule must be on. */
export function ForeignImage({ frame, ...content }: ImageProps): ReactElement {
  const summary = requireQuotaSummary(content.squad);
  return (
    <ImageFrame
      {...frame}
      badge={content.squad.badge}
      theme={content.theme}
      tag={formatLimits(summary.rule) ?? String(summary.foreignCount + summary.youngForeignCount)}
      renderContent={(height) => <ForeignContent {...content} height={height} />}
    />
  );
}

const ForeignContent = memo(function ForeignContent({
  squad,
  options,
  theme,
  today,
  height,
}: ContentProps & { height: number }): ReactElement {
  const { t } = useTranslation();
  const { formatDate, toUpperCase, language } = useFormatters();
  const context = { squad, options, today, t, language };
  const summary = requireQuotaSummary(squad);
  const members = groupMembersByCategory(squad);
  const { rule } = summary;
  const youngThreshold = getYoungThreshold(rule);

  function createGroup(category: ForeignCategory): PlayerGroup {
    const limit = findLimit(summary, category);
    const cells = limit ? getMeterCells(limit, summary) : [];
    const entries = createEntries(members[category], context);
    const playerCount = members[category].length;
    const counterColor = cells.includes('excess') ? LIGHT_COLORS.error : INK;
    return {
      heading: getCategoryName(category, rule, t),
      caption:
        category === 'youngForeign' && youngThreshold
          ? t('images.foreign.threshold', { date: formatDate(youngThreshold) })
          : undefined,
      summary: (
        <View style={styles.summary}>
          {limit && (
            <QuotaMeter
              cells={cells}
              category={category}
              width={200}
              cellHeight={19}
              colors={METER_COLORS}
              align="end"
            />
          )}
          <GraphicText font="display" fontSize={28} color={counterColor}>
            {limit ? formatCounter(limit) : String(playerCount)}
          </GraphicText>
        </View>
      ),
      entries,
      openCount: cells.filter((cell) => cell === 'empty').length,
      hiddenBenchCount: playerCount - entries.length,
      kit: squad.badge,
      emptyText: t('images.foreign.empty'),
    };
  }

  const groups = [createGroup('foreign')];
  if (rule.youngForeignMax !== 0) {
    groups.push(createGroup('youngForeign'));
  }
  const formatOverflow = (count: number): string => t('images.moreCount', { count });
  const domesticEntries = createEntries(members.domestic, context);
  const domesticLine = layoutDomesticLine(
    [
      joinDetails([toUpperCase(getCategoryName('domestic', rule, t)), summary.domesticCount]),
      ...domesticEntries.map(({ name }) => name),
    ],
    formatOverflow(summary.domesticCount),
  );
  const domesticHeight = domesticLine.rows.length * LIST.rowHeight;

  return (
    <>
      <Verdict summary={summary} />
      <RuleLine summary={summary} />
      <PlayerPanels
        groups={groups}
        height={height - VERDICT_HEIGHT - RULE_LINE_HEIGHT - domesticHeight - 3 * SECTION_GAP}
      />
      <DomesticLine
        rows={domesticLine.rows}
        overflowText={
          domesticLine.hiddenCount > 0 ? formatOverflow(domesticLine.hiddenCount) : null
        }
        theme={theme}
      />
    </>
  );
});

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
