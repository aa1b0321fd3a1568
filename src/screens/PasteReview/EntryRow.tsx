import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Flag } from '../../components/Flag';
import {
  Chip,
  FLAG_WIDTHS,
  Icon,
  Pressable,
  RADII,
  SPACING,
  Text,
  useTheme,
} from '../../design-system';
import { joinDetailsInDirection, joinSpokenDetails } from '../../engine/formatting/details';
import type { ReviewRow } from '../../engine/import/reviewRows';
import { useFormatters } from '../../i18n/useFormatters';
import { MAX_MATCH_COUNT } from '../../store/matchTeamList';

export const FLAG_WIDTH = FLAG_WIDTHS.lg;
/** Below this text width, the status tag wraps below the text. */
const MIN_TEXT_WIDTH = 120;
const ICONS = {
  ambiguous: 'question',
  new: 'addPlayer',
  skipped: 'removePlayer',
  unparsed: 'warning',
} as const;
const STATE_KEYS = {
  found: 'paste.review.found',
  ambiguous: 'paste.review.choose',
  new: 'paste.review.newPlayer',
  skipped: 'paste.review.skipped',
  unparsed: 'paste.review.skipped',
} as const;

interface EntryRowProps {
  row: ReviewRow;
  onPress: (rowIndex: number) => void;
}

export const EntryRow = memo(function EntryRow({ row, onPress }: EntryRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors, direction, textScale } = useTheme();
  const { getName, getClubName } = useFormatters();
  const { entry, outcome, candidates, isDuplicate } = row;
  const isExcluded = outcome.kind === 'skipped' || outcome.kind === 'unparsed';

  function getTitle(): string {
    if (outcome.kind === 'found') {
      return getName(outcome.player);
    }
    if (outcome.kind === 'ambiguous' && candidates[0]) {
      if (candidates.length === 1) {
        return t('paste.review.oneCandidate', { name: getName(candidates[0]) });
      }
      return candidates.length >= MAX_MATCH_COUNT
        ? t('paste.review.manyCandidates')
        : t('paste.review.candidates', { count: candidates.length });
    }
    return outcome.kind === 'new' ? outcome.name : entry.name;
  }

  const title = getTitle();
  const stateLabel = t(STATE_KEYS[outcome.kind]);
  const details = [
    entry.sourceText !== title && entry.sourceText,
    outcome.kind === 'found' && (getClubName(outcome.player) ?? t('players.row.custom')),
    outcome.kind === 'unparsed' && t('paste.review.unread'),
    !isExcluded && entry.isCaptain && t('paste.review.captain'),
    !isExcluded && entry.isSubstitute && t('paste.review.substitute'),
    !isExcluded && (entry.isRepeated || isDuplicate) && t('paste.review.repeated'),
  ];
  const subtitle = joinDetailsInDirection(details, direction);

  function renderState(): ReactElement {
    if (outcome.kind === 'found') {
      return <Icon name="check" color="primary" strokeWidth={3} />;
    }
    return outcome.kind === 'ambiguous' ? (
      <Chip label={stateLabel} tone="highlight" />
    ) : (
      <View style={[styles.tag, { backgroundColor: colors.panelMuted }]}>
        <Text variant="micro">{stateLabel}</Text>
      </View>
    );
  }

  return (
    <Pressable
      label={joinSpokenDetails([title, ...details, stateLabel])}
      onPress={() => onPress(row.index)}
      style={styles.row}
    >
      <View style={styles.leading}>
        {outcome.kind === 'found' ? (
          <Flag nationCode={outcome.player.nationalityCode} width={FLAG_WIDTH} />
        ) : (
          <Icon name={ICONS[outcome.kind]} color={isExcluded ? 'textSubtle' : 'text'} />
        )}
      </View>
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis: MIN_TEXT_WIDTH * textScale }]}>
          <Text variant="bodyBold" color={isExcluded ? 'textSubtle' : 'text'}>
            {title}
          </Text>
          {subtitle !== '' && (
            <Text variant="caption" color="textSubtle">
              {subtitle}
            </Text>
          )}
        </View>
        <View style={styles.state}>{renderState()}</View>
      </View>
    </Pressable>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 58,
    paddingVertical: SPACING.sm,
  },
  leading: { width: FLAG_WIDTH, alignItems: 'center' },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  text: { flexGrow: 1, flexShrink: 1 },
  // Yoga ignores the flexBasis of a row's only flexible child, so the state is flexible too.
  state: { flexShrink: 1 },
  tag: { paddingHorizontal: SPACING.tight, paddingVertical: SPACING.xxs, borderRadius: RADII.sm },
});
