import { getRoleLabel } from '../../../data/roles';
import { getTextDirection, RIGHT_TO_LEFT_MARK } from '../../../engine/formatting/bidi';
import { getAge } from '../../../engine/formatting/calendarDate';
import { getDisplayNames } from '../../../engine/squad/displayNames';
import {
  findSlotIndex,
  getSlotRole,
  isCountedMember,
  isOnBench,
} from '../../../engine/squad/selectors';
import { isNewSigning } from '../../../engine/transfer/selectors';
import type { EntrySection, ImageEntry } from '../../../graphics/image/imageEntry';
import type { SquadMember } from '../../../types/squad';
import type { ContentContext } from './contentContext';

export const UNCOUNTED_STATUSES = ['outgoing', 'outOfSquad'] as const;

type CreateEntry = (member: SquadMember) => ImageEntry;

/** Returns a function that applies the display toggles to a member of the squad. */
export function createEntryFactory(
  { squad, options, today, t, formatters }: ContentContext,
  nameLength: 'short' | 'full' = 'short',
): CreateEntry {
  const shortNames = getDisplayNames(squad, formatters.language);
  // The mark keeps a Latin role code from setting the direction of the details after it.
  const detailPrefix = getTextDirection(formatters.language) === 'rtl' ? RIGHT_TO_LEFT_MARK : '';
  return (member) => {
    const { player, kitNumber, status } = member;
    const slotIndex = findSlotIndex(squad, player.id);
    const role = slotIndex === null ? null : getSlotRole(squad, slotIndex);
    const roleLabel = role === null ? player.roles[0] : getRoleLabel(role);
    const positionText = roleLabel
      ? t(`common.role.${roleLabel}`)
      : t(`common.position.${player.position}`);
    const details = [
      options.showPositions ? positionText : null,
      options.showAges && player.birthDate !== null ? getAge(player.birthDate, today) : null,
    ];
    return {
      id: player.id,
      name:
        nameLength === 'full'
          ? formatters.getName(player)
          : (shortNames[player.id] ?? player.shortName),
      kitNumber,
      isGoalkeeper: (role ?? player.position) === 'GK',
      isCaptain: squad.captainId === player.id,
      status,
      flagCode: options.showFlags ? player.nationalityCode : null,
      details: details
        .filter((detail) => detail !== null)
        .map((detail) => `${detailPrefix}${detail}`),
      signingLabel: isNewSigning(member) ? formatters.toUpperCase(t('transfers.new')) : null,
    };
  };
}

/** False for a bench player while the substitutes are hidden. */
export function isShown({ player }: SquadMember, { squad, options }: ContentContext): boolean {
  return options.showSubs || !isOnBench(squad, player.id);
}

/** Lists the counted members under heading, and the others under their status. No section is empty. */
export function createBenchSections(
  members: readonly SquadMember[],
  heading: string,
  context: ContentContext,
): EntrySection[] {
  const createEntry = createEntryFactory(context);
  const shownMembers = members.filter((member) => isShown(member, context));
  return [
    { heading, members: shownMembers.filter(isCountedMember) },
    ...UNCOUNTED_STATUSES.map((status) => ({
      heading: context.t(`images.statusHeading.${status}`),
      members: shownMembers.filter((member) => member.status === status),
    })),
  ]
    .map((section) => ({
      heading: context.formatters.toUpperCase(section.heading),
      entries: section.members.map(createEntry),
    }))
    .filter(({ entries }) => entries.length > 0);
}
