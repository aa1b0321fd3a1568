import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { OPACITIES, SPACING } from '../../../design-system';
import { getFormationLabel } from '../../../engine/formation/getFormationLabel';
import {
  BORDER_WIDTH,
  CONTENT_WIDTH,
  MIN_NAME_FONT_SIZE,
} from '../../../graphics/image/imageMetrics';
import { layoutBench } from '../../../graphics/image/layoutBench';
import { LIST } from '../../../graphics/image/layoutLists';
import { getBenchMembers, isCountedMember } from '../../../engine/squad/selectors';
import { useFormatters } from '../../../i18n/useFormatters';
import { createEntries } from '../parts/createEntries';
import { EntryList } from '../parts/EntryList';
import { FittedLabel } from '../parts/FittedLabel';
import { ImageFrame } from '../parts/ImageFrame';
import type { ContentProps, ImageProps } from '../parts/imageProps';
import { Panel } from '../parts/Panel';
import { LineupPitch } from '../../LineupPitch';

const UNCOUNTED_STATUSES = ['outgoing', 'outOfSquad'] as const;
/** A backup's name is set smaller than the starter's, and must still reach MIN_NAME_FONT_SIZE. */
const MIN_FONT_SIZE_WITH_BACKUPS = MIN_NAME_FONT_SIZE + 1;

/** The starters on the pitch, above the bench. */
export function SquadImage({ frame, ...content }: ImageProps): ReactElement {
  return (
    <ImageFrame
      {...frame}
      badge={content.squad.badge}
      theme={content.theme}
      tag={getFormationLabel(content.squad)}
      renderContent={(height) => <SquadContent {...content} height={height} />}
    />
  );
}

const SquadContent = memo(function SquadContent({
  squad,
  options,
  theme,
  today,
  height,
}: ContentProps & { height: number }): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const context = { squad, options, today, t, language };
  const hasBackups =
    options.showSubs && squad.slots.some((slot) => slot.backupPlayerIds.length > 0);
  const benchMembers = getBenchMembers(squad);
  const sections = [
    {
      heading: t('images.squad.substitutes'),
      entries: createEntries(benchMembers.filter(isCountedMember), context),
    },
    {
      heading: UNCOUNTED_STATUSES.filter((status) =>
        benchMembers.some((member) => member.status === status),
      )
        .map((status) => t(`common.status.${status}`))
        .join(' / '),
      entries: createEntries(
        benchMembers.filter((member) => !isCountedMember(member)),
        context,
      ),
    },
  ].filter(({ entries }) => entries.length > 0);
  const { lists, pitchHeight } = layoutBench(
    sections.map(({ entries }) => entries),
    height,
  );

  return (
    <>
      <Panel>
        <LineupPitch
          squad={squad}
          width={CONTENT_WIDTH - 2 * BORDER_WIDTH}
          height={pitchHeight - 2 * BORDER_WIDTH}
          today={today}
          showAges={options.showAges}
          showPositions={options.showPositions}
          showFlags={options.showFlags}
          showBackups={options.showSubs}
          minFontSize={hasBackups ? MIN_FONT_SIZE_WITH_BACKUPS : MIN_NAME_FONT_SIZE}
        />
      </Panel>
      <View>
        {sections.map(({ heading }, index) => (
          <View key={heading} testID="image-bench-section">
            <View style={styles.headingRow}>
              <FittedLabel
                text={heading}
                font="display"
                fontSize={13.5}
                maxWidth={CONTENT_WIDTH * 0.8}
                color={theme.accentColor}
                isUpperCase
              />
              <View style={[styles.rule, { backgroundColor: theme.accentColor }]} />
            </View>
            {lists[index] && <EntryList layout={lists[index]} colors={theme} />}
          </View>
        ))}
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  headingRow: {
    height: LIST.rowHeight,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
  },
  rule: { flex: 1, height: 1, marginTop: SPACING.xxs, opacity: OPACITIES.muted },
});
