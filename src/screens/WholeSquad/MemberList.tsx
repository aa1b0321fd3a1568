import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Divider, MIN_TOUCH_SIZE, Pressable, SPACING, Text } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { groupMembers, type MemberGroup } from '../../engine/squad/groupMembers';
import type { PlayerActionName } from '../../features/PlayerSheets/usePlayerSheets';
import type { Squad, SquadMember } from '../../types/squad';
import { MemberRow } from './MemberRow';
import type { MemberSelection } from './useMemberSelection';
import { useScrollToAddedRow } from './useScrollToAddedRow';

type ListItem =
  | { type: 'group'; key: string; group: MemberGroup }
  | { type: 'member'; key: string; member: SquadMember };

interface MemberListProps {
  squad: Squad;
  selection: MemberSelection;
  onAction: (name: PlayerActionName, playerId: string) => void;
}

function createListItems(squad: Squad): ListItem[] {
  return groupMembers(squad).flatMap((group): ListItem[] => [
    { type: 'group', key: `group-${group.id}`, group },
    ...group.members.map((member): ListItem => ({ type: 'member', key: member.player.id, member })),
  ]);
}

export function MemberList({ squad, selection, onAction }: MemberListProps): ReactElement {
  const items = useMemo(() => createListItems(squad), [squad]);
  const listRef = useScrollToAddedRow(items);
  return (
    <FlashList
      ref={listRef}
      testID="member-list"
      data={items}
      // By default a row inserted at the top would stay above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      contentContainerStyle={styles.list}
      renderItem={({ item }) =>
        item.type === 'group' ? (
          <GroupHeader group={item.group} selection={selection} />
        ) : (
          <>
            <MemberRow
              squad={squad}
              member={item.member}
              selection={selection}
              onAction={onAction}
            />
            <Divider />
          </>
        )
      }
    />
  );
}

interface GroupHeaderProps {
  group: MemberGroup;
  selection: MemberSelection;
}

function GroupHeader({ group: { id, members }, selection }: GroupHeaderProps): ReactElement {
  const { t } = useTranslation();
  const groupName = t(`wholeSquad.group.${id}`);
  const playerIds = members.map(({ player }) => player.id);
  const isSelected = playerIds.every((playerId) => selection.playerIds.includes(playerId));
  return (
    <View style={styles.header}>
      <Text role="heading" variant="section" style={styles.title}>
        {joinDetails([groupName, members.length])}
      </Text>
      {selection.isActive && (
        <Pressable
          role="checkbox"
          aria-checked={isSelected}
          label={t('wholeSquad.selectGroup', { group: groupName })}
          onPress={() => selection.togglePlayers(playerIds)}
          style={styles.selectAll}
        >
          <Text variant="label" color="onPrimaryTint">
            {isSelected ? t('common.clear') : t('wholeSquad.selectAll')}
          </Text>
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-end',
    alignContent: 'flex-end',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  title: { flexShrink: 1 },
  selectAll: {
    justifyContent: 'flex-end',
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
  },
});
