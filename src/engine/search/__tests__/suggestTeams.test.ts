import { buildClub } from '../../../../test/builders';
import { suggestTeams, type SuggestedTeam } from '../suggestTeams';

const competition = {
  id: 'league',
  name: 'League',
  localNames: {},
  countryCode: 'ENG',
  season: '2025',
};

function buildClubs(countryCode: string, count: number): SuggestedTeam[] {
  return Array.from({ length: count }, (_, index) => ({
    team: buildClub({ id: `${countryCode}-${index + 1}`, countryCode }),
    competition,
    playerCount: 25,
  }));
}

function buildNationalTeam(countryCode: string): SuggestedTeam {
  const team = { ...buildClub({ id: countryCode, countryCode }), members: [] };
  return { team, competition: null, playerCount: 26 };
}

const rankedTeams = [
  ...buildClubs('ENG', 5),
  ...buildClubs('TUR', 5),
  buildNationalTeam('TUR'),
  buildNationalTeam('NOR'),
];

it.each([
  ['clubs and a national team', 'TUR', ['TUR-1', 'TUR-2', 'TUR-3', 'TUR']],
  ['only clubs', 'ENG', ['ENG-1', 'ENG-2', 'ENG-3', 'ENG-4']],
  ['only a national team', 'NOR', ['NOR', 'ENG-1', 'ENG-2', 'ENG-3']],
  ['no team', 'IND', ['ENG-1', 'ENG-2', 'ENG-3', 'ENG-4']],
])('suggests four teams for a nation with %s', (_description, nationCode, expectedIds) => {
  expect(suggestTeams(rankedTeams, nationCode).map(({ team }) => team.id)).toEqual(expectedIds);
});
