import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';

import {
  COMPACT_MAX_TEXT_SCALE,
  DirectionView,
  Icon,
  ICON_SIZES,
  MIN_TOUCH_SIZE,
  OUTLINE_WIDTH,
  Pressable,
  RADII,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { getBenchMembers } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import type { Squad } from '../../types/squad';
import { getSubstituteLabel } from '../../i18n/lineupLabels';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import { BenchMarker } from './BenchMarker';
import {
  BENCH_HEADER_HEIGHT,
  BENCH_LIST_HEIGHT,
  BENCH_LIST_INSET,
  getBenchItemWidth,
  PITCH_MARGIN,
} from './drag/boardGeometry';
import { useDragState } from './drag/dragState';
import { DropHighlight } from './drag/DropHighlight';

interface BenchStripProps {
  squad: Squad;
  width: number;
  displayNames: Readonly<Record<string, string>>;
  onPlayerAction: (name: PlayerActionName, playerId: string) => void;
  onAddPress: () => void;
  onWholeSquadPress: () => void;
}

/** The number of list widths that stay mounted. */
const LIST_WINDOW_SIZE = 5;

export function BenchStrip({
  squad,
  width,
  displayNames,
  onPlayerAction,
  onAddPress,
  onWholeSquadPress,
}: BenchStripProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { colors, direction } = useTheme();
  const { benchScrollOffset } = useDragState();
  const members = getBenchMembers(squad);
  const itemWidth = getBenchItemWidth(width);
  const handleScroll = useAnimatedScrollHandler((event) => {
    benchScrollOffset.set(event.contentOffset.x);
  });

  return (
    <View testID="bench">
      <DropHighlight target={{ type: 'bench' }} style={styles.highlight} />
      <View style={styles.header}>
        <Text role="heading" variant="section" maxScale={COMPACT_MAX_TEXT_SCALE}>
          {t('editor.bench.titleWithCount', { total: members.length })}
        </Text>
        <Pressable
          label={t('wholeSquad.title')}
          onPress={onWholeSquadPress}
          style={styles.wholeSquad}
        >
          <Text variant="caption" color="textSubtle" maxScale={COMPACT_MAX_TEXT_SCALE}>
            {t('wholeSquad.title')}
          </Text>
          <Icon name="forward" size={ICON_SIZES.xs} color="textSubtle" />
        </Pressable>
      </View>
      <View style={styles.row}>
        <Pressable
          label={t('editor.bench.add')}
          onPress={onAddPress}
          style={[styles.addButton, { borderColor: colors.outline }]}
        >
          <Icon name="add" />
        </Pressable>
        {/* FlatList reads I18nManager and not the direction style, so inversion mirrors it. */}
        <DirectionView direction="ltr" style={styles.fill}>
          <Animated.FlatList
            testID="bench-list"
            horizontal
            inverted={direction === 'rtl'}
            showsHorizontalScrollIndicator={false}
            removeClippedSubviews={false}
            windowSize={LIST_WINDOW_SIZE}
            data={members}
            keyExtractor={({ player }) => player.id}
            getItemLayout={(_, index) => ({
              index,
              length: itemWidth,
              offset: index * itemWidth,
            })}
            onScroll={handleScroll}
            renderItem={({ item: member }) => (
              <BenchMarker
                member={member}
                isCaptain={member.player.id === squad.captainId}
                name={displayNames[member.player.id] ?? member.player.shortName}
                label={getSubstituteLabel(squad, member, t, language)}
                kit={squad.badge}
                width={itemWidth}
                onAction={onPlayerAction}
              />
            )}
          />
        </DirectionView>
        {members.length === 0 && (
          <View style={styles.hint}>
            <Text variant="caption" color="textSubtle" maxScale={COMPACT_MAX_TEXT_SCALE}>
              {t('editor.bench.hint')}
            </Text>
          </View>
        )}
      </View>
    </View>
  );
}

const ADD_BUTTON_MARGIN = BENCH_LIST_INSET - PITCH_MARGIN - MIN_TOUCH_SIZE;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  highlight: { top: 6, bottom: 1, start: SPACING.xs, end: SPACING.xs },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: BENCH_HEADER_HEIGHT,
    paddingBottom: SPACING.xxs,
    paddingHorizontal: PITCH_MARGIN,
  },
  // The touch area is taller than the header and extends over the corner of the pitch.
  wholeSquad: {
    flexDirection: 'row',
    alignItems: 'center',
    minWidth: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    paddingTop: SPACING.xl,
  },
  row: { flexDirection: 'row', height: BENCH_LIST_HEIGHT },
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_SIZE,
    marginStart: PITCH_MARGIN,
    marginEnd: ADD_BUTTON_MARGIN,
    marginTop: SPACING.xxs,
    marginBottom: SPACING.sm,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADII.md,
    borderStyle: 'dashed',
  },
  hint: {
    position: 'absolute',
    top: 0,
    bottom: SPACING.xs,
    start: BENCH_LIST_INSET + SPACING.sm,
    end: PITCH_MARGIN,
    justifyContent: 'center',
  },
});
