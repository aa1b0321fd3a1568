import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { SquadMember } from '../../types/squad';

/** Returns a function that explains a newcomer's kit number, or gives null when it is their own. */
export function useDescribeNumberChange(): (newcomer: SquadMember) => string | null {
  const { t } = useTranslation();
  const { getShortName } = useFormatters();
  return useCallback(
    ({ player, kitNumber }) =>
      kitNumber === null || player.kitNumber === null || kitNumber === player.kitNumber
        ? null
        : t('editor.shirt.numberChanged', {
            name: getShortName(player),
            takenNumber: player.kitNumber,
            number: kitNumber,
          }),
    [t, getShortName],
  );
}
