import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '../../i18n/useFormatters';
import type { SquadMember } from '../../types/squad';

/**
 * Returns a function that describes a new member's reassigned kit number. Its result is null when
 * the number is unchanged.
 */
export function useDescribeNumberChange(): (newMember: SquadMember) => string | null {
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
