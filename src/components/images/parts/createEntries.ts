import type { TFunction } from 'i18next';

import { getRoleLabel } from '../../../data/roles';
import { getAge } from '../../../engine/formatting/calendarDate';
import type { ImageEntry } from '../../../graphics/image/imageEntry';
import { getDisplayNames } from '../../../engine/squad/displayNames';
import { findSlotIndex, getSlotRole, isOnBench } from '../../../engine/squad/selectors';
import type { LanguageCode } from '../../../types/settings';
import type { SquadMember } from '../../../types/squad';
import type { ContentProps } from './imageProps';

interface EntryContext extends Omit<ContentProps, 'theme'> {
  t: TFunction;
  language: LanguageCode;
  /** Adds the market value to the detail. */
  formatMoney?: (euroCents: number) => string;
}

/** Applies the display toggles to members of squad. A false showSubs omits its bench players. */
export function createEntries(
  members: readonly SquadMember[],
  { squad, options, today, t, language, formatMoney }: EntryContext,
): ImageEntry[] {
  const displayNames = getDisplayNames(squad, language);
  return members
    .filter(({ player }) => options.showSubs || !isOnBench(squad, player.id))
    .map(({ player, kitNumber, status }) => {
      const slotIndex = findSlotIndex(squad, player.id);
      const role = slotIndex === null ? null : getSlotRole(squad, slotIndex);
      const positionLabel =
        role === null
          ? t(`common.position.${player.position}`)
          : t(`common.role.${getRoleLabel(role)}`);
      const details = [
        options.showPositions ? positionLabel : null,
        options.showAges && player.birthDate !== null ? getAge(player.birthDate, today) : null,
        formatMoney && player.marketValue !== null ? formatMoney(player.marketValue) : null,
      ].filter((part) => part !== null);
      return {
        id: player.id,
        name: displayNames[player.id] ?? player.shortName,
        kitNumber,
        isGoalkeeper: (role ?? player.position) === 'GK',
        isCaptain: player.id === squad.captainId,
        status,
        flagCode: options.showFlags ? player.nationalityCode : null,
        details: details.map(String),
      };
    });
}
