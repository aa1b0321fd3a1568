import type { TFunction } from 'i18next';

import { isSmallSided } from '../../../data/formations';
import { joinDetails } from '../../../engine/formatting/details';
import { getCountedMembers } from '../../../engine/squad/selectors';
import type { ImageKind, ImageTexts } from '../../../types/image';
import type { Squad } from '../../../types/squad';

export function getDefaultTexts(
  kind: ImageKind,
  squad: Squad,
  baseSquad: Squad,
  t: TFunction,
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
      return { title, subtitle: t('images.foreign.title') };
    case 'transfers':
      return { title, subtitle: t('images.transfers.subtitle') };
    case 'comparison':
      return {
        title: t('images.comparison.title'),
        subtitle: t('images.comparison.subtitle', { before: baseSquad.name, after: squad.name }),
      };
  }
}
