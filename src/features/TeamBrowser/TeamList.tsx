import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SearchResultList, useTheme } from '../../design-system';
import { isolateLeftToRight } from '../../engine/formatting/bidi';
import { joinDetails } from '../../engine/formatting/details';
import { isClub } from '../../engine/search/searchTeams';
import { hasTeamLineup } from '../../engine/squad/autoFill';
import { useFormatters } from '../../i18n/useFormatters';
import type { Club, NationalTeam, TeamKey } from '../../types/snapshot';
import { TeamRow } from './TeamRow';

interface TeamListProps {
  teams: readonly (Club | NationalTeam)[];
  /** Set for search results, which span competitions and so show each club's nation. */
  searchText?: string;
  header?: ReactElement | null;
  onSelect: (teamKey: TeamKey) => void;
}

export function TeamList({ teams, searchText, header, onSelect }: TeamListProps): ReactElement {
  const { t } = useTranslation();
  const { getNationName } = useFormatters();
  const { direction } = useTheme();

  function getSubtitle(team: Club | NationalTeam): string {
    const originText = isClub(team) ? getNationName(team.countryCode) : t('autoFill.nationalTeam');
    const lineupText = hasTeamLineup(team)
      ? isolateLeftToRight(team.formationId, direction)
      : t('autoFill.noLineup.title');
    return joinDetails([searchText !== undefined && originText, lineupText]);
  }

  return (
    <SearchResultList
      searchKey={searchText ?? ''}
      data={teams}
      keyExtractor={(team) => `${isClub(team) ? 'club' : 'nationalTeam'}:${team.id}`}
      ListHeaderComponent={header}
      renderItem={({ item: team }) => (
        <TeamRow team={team} subtitle={getSubtitle(team)} onSelect={onSelect} />
      )}
    />
  );
}
