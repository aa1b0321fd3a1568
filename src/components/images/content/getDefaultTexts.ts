import type { TFunction } from 'i18next';

import { isSmallSided } from '../../../data/formations';
import { joinDetails } from '../../../engine/formatting/details';
import { getCountedMembers, getMembers } from '../../../engine/squad/selectors';
import type { Formatters } from '../../../i18n/createFormatters';
import type { ImageKind, ImageTexts } from '../../../types/image';
import type { Squad } from '../../../types/squad';

/** The name of the club that squad was filled from, or null when squad.name already contains it. */
function findClubName(squad: Squad, { getClubName }: Formatters): string | null {
  const member = getMembers(squad).find(({ player }) => player.clubId === squad.sourceTeam?.id);
  const clubName = member ? getClubName(member.player) : null;
  return clubName && !squad.name.includes(clubName) ? clubName : null;
}

export function getDefaultTexts(
  kind: ImageKind,
  squad: Squad,
  baseSquad: Squad,
  t: TFunction,
  formatters: Formatters,
): ImageTexts {
  const title = squad.name;
  switch (kind) {
    case 'squad':
      return {
        title,
        subtitle: isSmallSided(squad)
          ? t('images.squad.smallSidedSubtitle', { size: squad.slots.length })
          : t('images.squad.subtitle'),
      };
    case 'depthChart':
    case 'squadList': {
      const countText = t('common.playerCount', { count: getCountedMembers(squad).length });
      return { title, subtitle: joinDetails([t(`composer.kind.${kind}`), countText]) };
    }
    case 'foreign':
      return {
        title,
        subtitle: joinDetails([t('images.foreign.title'), findClubName(squad, formatters)]),
      };
    case 'transfers':
      return { title, subtitle: t('images.transfers.subtitle') };
    case 'comparison':
      return {
        title: t('images.comparison.title'),
        subtitle: t('images.comparison.subtitle', { before: baseSquad.name, after: squad.name }),
      };
  }
}
