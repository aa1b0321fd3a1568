import { groupMembersByCategory } from '../../engine/quota/quotaSummary';
import { getUncountedMembers } from '../../engine/squad/selectors';
import type { ForeignRule, QuotaCategory } from '../../types/quota';
import type { Squad, SquadMember } from '../../types/squad';

export type MemberGroup = QuotaCategory | 'uncounted';

type ListItem =
  | { type: 'header'; key: string; group: MemberGroup; memberCount: number }
  | { type: 'member'; key: string; member: SquadMember };

function createGroupItems(group: MemberGroup, members: readonly SquadMember[]): ListItem[] {
  return [
    { type: 'header', key: `header:${group}`, group, memberCount: members.length },
    ...members.map((member): ListItem => ({
      type: 'member',
      key: `member:${member.player.id}`,
      member,
    })),
  ];
}

/** Flattens the groups for a virtualized list. The rule's own categories are listed even when empty. */
export function createListItems(squad: Squad, rule: ForeignRule): ListItem[] {
  const groups = groupMembersByCategory(squad);
  const uncountedMembers = getUncountedMembers(squad);
  return [
    ...(rule.youngForeignMax > 0 ? createGroupItems('youngForeign', groups.youngForeign) : []),
    ...createGroupItems('foreign', groups.foreign),
    ...createGroupItems('domestic', groups.domestic),
    ...(uncountedMembers.length > 0 ? createGroupItems('uncounted', uncountedMembers) : []),
  ];
}
