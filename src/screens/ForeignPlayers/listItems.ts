import { findLimit, groupMembersByCategory } from '../../engine/quota/quotaSummary';
import { findSlotIndex, getUncountedMembers } from '../../engine/squad/selectors';
import type { QuotaCategory, QuotaSummary } from '../../types/quota';
import type { Squad, SquadMember } from '../../types/squad';

export type MemberGroup = QuotaCategory | 'uncounted';

export type MemberAction = 'bench' | 'release' | 'keep';

type ListItem =
  | { type: 'header'; key: string; group: MemberGroup; memberCount: number }
  | {
      type: 'member';
      key: string;
      member: SquadMember;
      action: MemberAction;
      isLimitedStarter: boolean;
    };

/** Flattens the groups for a virtualized list. The rule's own categories are listed even when empty. */
export function createListItems(squad: Squad, summary: QuotaSummary): ListItem[] {
  const groups = { ...groupMembersByCategory(squad), uncounted: getUncountedMembers(squad) };
  const starterLimit = findLimit(summary, 'starters');
  const isStarterLimitExceeded = starterLimit !== undefined && starterLimit.excessCount > 0;

  function createMemberItem(group: MemberGroup, member: SquadMember): ListItem {
    const isLimitedStarter =
      starterLimit !== undefined &&
      (group === 'foreign' || group === 'youngForeign') &&
      findSlotIndex(squad, member.player.id) !== null;
    const countedAction = isLimitedStarter && isStarterLimitExceeded ? 'bench' : 'release';
    return {
      type: 'member',
      key: `member:${member.player.id}`,
      member,
      action: group === 'uncounted' ? 'keep' : countedAction,
      isLimitedStarter,
    };
  }

  function createGroupItems(group: MemberGroup): ListItem[] {
    return [
      { type: 'header', key: `header:${group}`, group, memberCount: groups[group].length },
      ...groups[group].map((member) => createMemberItem(group, member)),
    ];
  }

  return [
    ...createGroupItems('foreign'),
    ...(summary.rule.youngForeignMax === 0 ? [] : createGroupItems('youngForeign')),
    ...createGroupItems('domestic'),
    ...(groups.uncounted.length === 0 ? [] : createGroupItems('uncounted')),
  ];
}
