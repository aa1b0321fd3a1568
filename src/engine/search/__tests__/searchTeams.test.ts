import { buildSampleSnapshot } from '../../../../test/fixtures/sampleData';
import { createTeamIndex, rankTeamsByName, searchTeams } from '../searchTeams';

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

describe('rankTeamsByName', () => {
  const teams = [
    { name: 'Scotland', searchAliases: ['Tartan Army', 'Saudi'] },
    { name: 'Saudi Arabia', searchAliases: [] },
    { name: 'Arsenal', searchAliases: [] },
  ].map((fields) => ({ ...clubs[0], ...fields, id: fields.name }));
  const teamIndex = createTeamIndex(teams, () => []);

  function getRankedIds(text: string, listNames = (teamId: string) => [teamId]) {
    const matches = searchTeams(teamIndex, text);
    return rankTeamsByName(matches, text, ({ id }) => listNames(id)).map(({ id }) => id);
  }

  it('lists the start of a name, then a later word, then an alias', () => {
    expect(getRankedIds('ar')).toEqual(['Arsenal', 'Saudi Arabia', 'Scotland']);
  });

  it('keeps an exact alias first', () => {
    expect(getRankedIds('saudi')).toEqual(['Scotland', 'Saudi Arabia']);
  });

  it('lists a match of the first name before a match of the second', () => {
    const listNames = (teamId: string) => [teamId === 'Saudi Arabia' ? 'Arabie' : 'Équipe', teamId];

    expect(getRankedIds('ar', listNames)).toEqual(['Saudi Arabia', 'Arsenal', 'Scotland']);
  });
});
