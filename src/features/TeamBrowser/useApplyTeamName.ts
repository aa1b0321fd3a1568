import { useTranslation } from 'react-i18next';

import { createDuplicateName, setDefaultName } from '../../engine/squad/squadName';
import { useFormatters } from '../../i18n/useFormatters';
import { useAppStores } from '../../store/StoreProvider';
import type { Club, NationalTeam } from '../../types/snapshot';
import type { Squad } from '../../types/squad';

/**
 * The returned edit names a squad after team, with a number when another squad has that name. It
 * keeps a name that the user typed, and the name of a squad with another source team.
 */
export function useApplyTeamName(): (squad: Squad, team: Club | NationalTeam) => Squad {
  const { t } = useTranslation();
  const { getTeamName } = useFormatters();
  const { squadsStore } = useAppStores();
  return (squad, team) => {
    if (squad.sourceTeam?.id !== team.id) {
      return squad;
    }
    const otherNames = squadsStore
      .getState()
      .summaries.filter(({ id }) => id !== squad.id)
      .map(({ name }) => name);
    const teamName = createDuplicateName(getTeamName(team), otherNames, (name, number) =>
      number === 1 ? name : t('squads.numberedTeamName', { name, number }),
    );
    return setDefaultName(squad, teamName);
  };
}
