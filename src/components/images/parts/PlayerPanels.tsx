import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { INK, LIGHT_COLORS, OPACITIES, PAPER, SPACING } from '../../../design-system';
import { joinDetails } from '../../../engine/formatting/details';
import { formatMarkerDetail } from '../../../graphics/image/imageEntry';
import { BORDER_WIDTH, MIN_NAME_FONT_SIZE } from '../../../graphics/image/imageMetrics';
import {
  layoutPanels,
  PANEL,
  PANEL_BODY_WIDTH,
  type MarkerGrid,
  MARKER_GAP,
  type PanelContent,
  type PanelLayout,
} from '../../../graphics/image/layoutPanels';
import type { Kit } from '../../../types/badge';
import { PlayerMarker } from '../../PlayerMarker';
import { EmptyShirt } from '../../Shirt';
import { EntryList, type ListColors } from './EntryList';
import { FittedLabel } from './FittedLabel';
import { Panel } from './Panel';

const HEADING_WIDTH = 190;
const MAX_EMPTY_SHIRT_SIZE = 64;
const LIST_COLORS: ListColors = {
  textColor: INK,
  subtleTextColor: LIGHT_COLORS.textSubtle,
  accentColor: LIGHT_COLORS.onErrorTint,
};

export interface PlayerGroup extends PanelContent {
  heading: string;
  caption?: string;
  /** Replaces PAPER as the header's fill, and makes its text light. */
  headerColor?: string;
  /** The end of the header. */
  summary: ReactNode;
  /** Players of the group whom the substitutes toggle hides. */
  hiddenBenchCount: number;
  kit: Kit;
  emptyText: string;
}

interface PlayerPanelsProps {
  groups: readonly PlayerGroup[];
  height: number;
}

/** One panel a group. Together with the gaps of their parent they fill height. */
export function PlayerPanels({ groups, height }: PlayerPanelsProps): ReactNode {
  const layouts = layoutPanels(groups, height);
  return groups.map((group, index) => {
    const layout = layouts[index];
    return layout && <PlayerPanel key={index} group={group} layout={layout} />;
  });
}

function PlayerPanel({ group, layout }: { group: PlayerGroup; layout: PanelLayout }): ReactElement {
  const { t } = useTranslation();
  const { heading, headerColor, summary, entries, hiddenBenchCount, kit, emptyText } = group;
  const { body, height } = layout;
  const benchText =
    hiddenBenchCount > 0 ? t('images.benchCount', { count: hiddenBenchCount }) : undefined;
  const isEmpty = entries.length === 0;
  const caption = joinDetails([group.caption, !isEmpty && benchText]);
  return (
    <Panel color={LIGHT_COLORS.panelMuted} style={{ height }}>
      <View style={[styles.header, { backgroundColor: headerColor ?? PAPER }]}>
        <View style={styles.heading}>
          <FittedLabel
            text={heading}
            font="display"
            fontSize={caption ? 19 : 24}
            maxWidth={HEADING_WIDTH}
            color={headerColor ? PAPER : INK}
            isUpperCase
          />
          {caption !== '' && (
            <View style={styles.caption}>
              <FittedLabel
                text={caption}
                font="heading"
                fontSize={12}
                maxWidth={HEADING_WIDTH}
                color={headerColor ? PAPER : LIGHT_COLORS.textSubtle}
              />
            </View>
          )}
        </View>
        {summary}
      </View>
      <View style={styles.body}>
        {isEmpty && (
          <View style={styles.emptyRow}>
            <EmptyShirt
              size={Math.min((height - PANEL.headerHeight) * 0.65, MAX_EMPTY_SHIRT_SIZE)}
              color={INK}
            />
            <FittedLabel
              text={benchText ?? emptyText}
              font="heading"
              fontSize={18}
              maxWidth={PANEL_BODY_WIDTH * 0.8}
              color={LIGHT_COLORS.textSubtle}
            />
          </View>
        )}
        {body.kind === 'list' ? (
          <EntryList layout={body} colors={LIST_COLORS} />
        ) : (
          <MarkerRows grid={body} kit={kit} />
        )}
      </View>
    </Panel>
  );
}

function MarkerRows({ grid, kit }: { grid: MarkerGrid; kit: Kit }): ReactElement[] {
  const { rows, openCount, shirtSize, fontSize, labelWidth, markerHeight } = grid;
  return rows.map((entries, rowIndex) => (
    <View key={rowIndex} style={[styles.markerRow, { height: markerHeight }]}>
      {entries.map((entry) => (
        <PlayerMarker
          key={entry.id}
          name={entry.name}
          kitNumber={entry.kitNumber}
          isGoalkeeper={entry.isGoalkeeper}
          isCaptain={entry.isCaptain}
          status={entry.status}
          flagCode={entry.flagCode}
          detail={formatMarkerDetail(entry)}
          kit={kit}
          shirtSize={shirtSize}
          labelWidth={labelWidth}
          fontSize={fontSize}
          minFontSize={MIN_NAME_FONT_SIZE}
        />
      ))}
      {Array.from({ length: openCount }, (_, index) => (
        <View key={index} style={[styles.emptyShirt, { width: labelWidth }]}>
          <EmptyShirt size={shirtSize} color={INK} />
        </View>
      ))}
    </View>
  ));
}

const styles = StyleSheet.create({
  header: {
    height: PANEL.headerHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: PANEL.padding + 2,
    paddingBottom: SPACING.xxs,
    borderBottomWidth: BORDER_WIDTH,
    borderColor: INK,
  },
  heading: { alignItems: 'flex-start' },
  caption: { marginTop: -(SPACING.xxs + SPACING.hairline) },
  body: {
    flex: 1,
    justifyContent: 'space-evenly',
    paddingHorizontal: PANEL.padding,
    paddingVertical: PANEL.verticalPadding,
  },
  markerRow: { flexDirection: 'row', justifyContent: 'center', gap: MARKER_GAP },
  emptyShirt: { alignItems: 'center', opacity: OPACITIES.muted },
  emptyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm + SPACING.xxs,
  },
});
