import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SearchResultList, SectionHeader, SPACING } from '../../design-system';
import { classifyMember, classifyPlayer } from '../../engine/quota/classifyMember';
import { findExceededLimit, getActiveRule } from '../../engine/quota/quotaSummary';
import type { PlayerMatch } from '../../engine/search/playerQuery';
import { addPlayerToDestination } from '../../engine/squad/playerDestination';
import { getMember, hasPlayer } from '../../engine/squad/selectors';
import { getCategoryName } from '../../i18n/quotaTexts';
import type { PlayerDestination } from '../../types/navigation';
import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';
import { PickerRow } from './PickerRow';
import type { PlayerSearchResults } from './usePlayerSearch';

type Section = 'bench' | 'other' | 'near';
type PickerItem = { section: Section; player: Player | null };

const WARNING_KEYS = {
  foreign: 'players.row.overLimit',
  youngForeign: 'players.row.overLimit',
  starters: 'players.row.overOnPitch',
  squad: 'players.row.squadFull',
} as const;

/** The item whose player is null is the section's heading. */
function createSectionItems(section: Section, matches: readonly PlayerMatch[]): PickerItem[] {
  const players = matches.map(({ player }) => player);
  return players.length === 0 ? [] : [null, ...players].map((player) => ({ section, player }));
}

interface PickerListProps {
  squad: Squad;
  destination: PlayerDestination;
  results: PlayerSearchResults;
  /** The substitutes who can be picked. */
  offeredBenchIds: readonly string[];
  searchKey: string;
  header: ReactElement | null;
  onPick: (player: Player) => void;
}

export function PickerList({
  squad,
  destination,
  results,
  offeredBenchIds,
  searchKey,
  header,
  onPick,
}: PickerListProps): ReactElement {
  const { t } = useTranslation();
  const rule = getActiveRule(squad);

  const items = [
    ...createSectionItems('bench', results.benchMatches),
    ...createSectionItems(
      'other',
      results.otherMatches.filter(({ quality }) => quality !== 'near'),
    ),
    ...createSectionItems(
      'near',
      results.otherMatches.filter(({ quality }) => quality === 'near'),
    ),
  ];
  const firstSectionWithValues = items.find(
    ({ player }) => player && player.marketValue !== null,
  )?.section;

  function getBenchNote(player: Player): string | null {
    const member = getMember(squad, player.id);
    if (member.status !== 'none') {
      return t(`common.status.${member.status}`);
    }
    return rule && getCategoryName(classifyMember(member, rule), rule, t);
  }

  function getOtherNote(player: Player): string | null {
    if (hasPlayer(squad, player)) {
      return t('players.row.inSquad');
    }
    return rule && getCategoryName(classifyPlayer(player, rule), rule, t);
  }

  function getWarning(player: Player): string | null {
    const limit =
      rule && findExceededLimit(squad, addPlayerToDestination(squad, player, destination));
    return limit ? t(WARNING_KEYS[limit.kind]) : null;
  }

  function renderItem({ item: { section, player } }: { item: PickerItem }): ReactElement {
    if (!player) {
      return (
        <View style={styles.heading}>
          <SectionHeader
            title={t(`players.picker.section.${section}`)}
            detail={
              section === firstSectionWithValues ? t('players.picker.estimatedValues') : undefined
            }
          />
        </View>
      );
    }
    const isBench = offeredBenchIds.includes(player.id);
    const isDisabled = !isBench && hasPlayer(squad, player);
    return (
      <PickerRow
        squadId={squad.id}
        player={player}
        note={isBench ? getBenchNote(player) : getOtherNote(player)}
        warning={isDisabled ? null : getWarning(player)}
        isDisabled={isDisabled}
        onPick={onPick}
      />
    );
  }

  return (
    <SearchResultList
      searchKey={searchKey}
      data={items}
      keyExtractor={({ section, player }) => `${section}/${player?.id ?? ''}`}
      getItemType={({ player }) => (player ? 'player' : 'heading')}
      renderItem={renderItem}
      ListHeaderComponent={header}
      onEndReached={results.loadNextPage}
      onEndReachedThreshold={1}
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: SPACING.sm, paddingBottom: SPACING.tight },
});
