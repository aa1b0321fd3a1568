import { buildSampleSnapshot } from '../../../../test/fixtures/sampleData';
import { createTeamIndex, rankByDisplayName, searchTeams } from '../searchTeams';

const { clubs } = buildSampleSnapshot();
const NATIONAL_TEAM = {
  id: 'germany',
  countryCode: 'DEU',
  formationId: null,
  lastLineup: [],
  initials: 'GER',
  primaryColor: '#FFFFFF',
  secondaryColor: '#000000',
  kitPattern: 'solid',
  searchAliases: ['Die Mannschaft'],
  members: [],
} as const;
const TEAM_INDEX = createTeamIndex([NATIONAL_TEAM, ...clubs], () => ['Germany', 'Almanya']);

it.each([
  ['ARS', ['arsenal']],
  ['gunners', ['arsenal']],
  ['hilal al', ['al-hilal']],
  ['الهلال', ['al-hilal']],
  ['alhil', ['al-hilal']],
  ['almanya', ['germany']],
  ['mannschaft', ['germany']],
  ['%', []],
  ['', []],
])('searches teams for "%s"', (text, expectedIds) => {
  expect(searchTeams(TEAM_INDEX, text).map(({ team }) => team.id)).toEqual(expectedIds);
});

it.each([
  ['arsenal fc', 'exact'],
  ['hilal', 'word'],
  ['arse', 'prefix'],
  ['arsnal', 'near'],
])('reports that "%s" matches with the quality %s', (text, quality) => {
  expect(searchTeams(TEAM_INDEX, text)).toMatchObject([{ quality }]);
});

it('lists a better match before an earlier team', () => {
  const teams = ['Inter Miami', 'Inter'].map((clubName) => ({
    ...clubs[0],
    id: clubName,
    name: clubName,
  }));

  const matches = searchTeams(
    createTeamIndex(teams, () => []),
    'inter',
  );

  expect(matches.map(({ team }) => team.id)).toEqual(['Inter', 'Inter Miami']);
});

describe('rankByDisplayName', () => {
  const aliasedClub = { ...clubs[0], id: 'Scotland', name: 'Scotland', searchAliases: ['Army'] };
  const namedClub = { ...clubs[0], id: 'Armyville', name: 'Armyville', searchAliases: [] };
  const teamIndex = createTeamIndex([aliasedClub, namedClub], () => []);

  function getRankedIds(text: string) {
    const matches = rankByDisplayName(searchTeams(teamIndex, text), text, (team) => team.id);
    return matches.map(({ team }) => team.id);
  }

  it('lists a match of the shown name before a match of an alias', () => {
    expect(getRankedIds('arm')).toEqual(['Armyville', 'Scotland']);
  });

  it('keeps an exact alias first', () => {
    expect(getRankedIds('army')).toEqual(['Scotland', 'Armyville']);
  });
});
