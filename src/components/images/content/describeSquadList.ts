import { getCountedMembers, getUncountedMembers } from '../../../engine/squad/selectors';
import type { ImageEntry } from '../../../graphics/image/imageEntry';
import type { PanelContent } from '../../../graphics/image/layoutPanels';
import { POSITIONS } from '../../../types/player';
import type { SquadMember } from '../../../types/squad';
import type { ContentContext, ImageDescription } from './contentContext';
import { createEntryFactory, isShown, UNCOUNTED_STATUSES } from './createEntries';
import { createPanel } from './createPanel';
import { createQuotaLine } from './quotaContent';

/** Players without a number come last. */
function compareKitNumbers(first: SquadMember, second: SquadMember): number {
  return (first.kitNumber ?? Number.MAX_VALUE) - (second.kitNumber ?? Number.MAX_VALUE);
}

/** Names the statuses that keep any of members from being counted. */
function getUncountedHeading(members: readonly SquadMember[], { t }: ContentContext): string {
  return UNCOUNTED_STATUSES.filter((status) => members.some((member) => member.status === status))
    .map((status) => t(`images.statusHeading.${status}`))
    .join(' / ');
}

/** A national team's list names each player's club, and omits the flag that all of them share. */
export function describeSquadList(context: ContentContext): ImageDescription {
  const { squad, t, formatters } = context;
  const createFullEntry = createEntryFactory(context, 'full');
  const nationCode = squad.sourceTeam?.kind === 'nationalTeam' ? squad.sourceTeam.nationCode : null;

  function createEntry(member: SquadMember): ImageEntry {
    const entry = createFullEntry(member);
    const clubName = nationCode && formatters.getClubName(member.player);
    return {
      ...entry,
      flagCode: entry.flagCode === nationCode ? null : entry.flagCode,
      details: clubName ? [...entry.details, clubName] : entry.details,
    };
  }

  function createGroup(heading: string, members: readonly SquadMember[]): PanelContent {
    return createPanel(
      {
        heading,
        headerColor: 'ink',
        summary: { text: String(members.length) },
        members: [...members].sort(compareKitNumbers),
        createEntry,
        emptyText: t('images.foreign.empty'),
      },
      context,
    );
  }

  const countedMembers = getCountedMembers(squad);
  const uncountedMembers = getUncountedMembers(squad).filter((member) => isShown(member, context));
  const panels = POSITIONS.map((position) =>
    createGroup(
      t(`wholeSquad.group.${position}`),
      countedMembers.filter(({ player }) => player.position === position),
    ),
  );
  if (uncountedMembers.length > 0) {
    panels.push(createGroup(getUncountedHeading(uncountedMembers, context), uncountedMembers));
  }
  return {
    verdict: createQuotaLine(context),
    content: { kind: 'squadList', panels, hasClubs: nationCode !== null },
  };
}
