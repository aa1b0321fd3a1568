import type { ReactElement } from 'react';

import { QueryContent } from '../../components/QueryContent';
import { normalizeSearchText } from '../../engine/search/normalizeSearchText';
import { hasTeamLineup } from '../../engine/squad/autoFill';
import { useFormatters } from '../../i18n/useFormatters';
import { useCompetitionTeams } from '../../store/queries/useCompetitionTeams';
import type { Club, NationalTeam, TeamKey } from '../../types/snapshot';
import { CompetitionHeading } from './CompetitionHeading';
import { RemovedEntryState } from './RemovedEntryState';
import { TeamList } from './TeamList';

interface CompetitionTeamsProps {
  /** Null selects the national teams. */
  competitionId: string | null;
  onSelect: (teamKey: TeamKey) => void;
  onChooseAnother: () => void;
}

/** Lists the teams by their name in the app's language, those with a line-up first. */
export function CompetitionTeams({
  competitionId,
  onSelect,
  onChooseAnother,
}: CompetitionTeamsProps): ReactElement {
  const { getTeamName } = useFormatters();
  const teamsQuery = useCompetitionTeams(competitionId);

  function compareTeams(first: Club | NationalTeam, second: Club | NationalTeam): number {
    if (hasTeamLineup(first) !== hasTeamLineup(second)) {
      return hasTeamLineup(first) ? -1 : 1;
    }
    const firstName = normalizeSearchText(getTeamName(first));
    const secondName = normalizeSearchText(getTeamName(second));
    return firstName < secondName ? -1 : 1;
  }

  return (
    <QueryContent query={teamsQuery}>
      {({ competition, teams }) =>
        teams.length > 0 ? (
          <TeamList
            teams={[...teams].sort(compareTeams)}
            header={<CompetitionHeading competition={competition} teamCount={teams.length} />}
            onSelect={onSelect}
          />
        ) : (
          <RemovedEntryState onChooseAnother={onChooseAnother} />
        )
      }
    </QueryContent>
  );
}
