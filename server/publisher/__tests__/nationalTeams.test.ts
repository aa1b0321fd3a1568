import { rmSync } from 'node:fs';
import path from 'node:path';
import { createInputDirectory, FIXTURE_DIRECTORY } from '../../__tests__/fixtureFiles';
import { buildSnapshot } from '../buildSnapshot';
import {
  NATIONAL_TEAM_PLAYERS_FILE as PLAYERS_FILE,
  NATIONAL_TEAMS_FILE as TEAMS_FILE,
} from '../inputFiles';

const { nationalTeams, clubs } = buildSnapshot(FIXTURE_DIRECTORY);

function buildEditedSnapshot(filePath: string, editText: (text: string) => string) {
  return buildSnapshot(createInputDirectory({ [filePath]: editText }));
}

it('converts a team row', () => {
  expect(nationalTeams).toMatchObject([
    {
      id: 'turkiye',
      countryCode: 'TUR',
      formationId: '4-3-3',
      lastLineup: clubs[0]?.lastLineup,
      initials: 'TUR',
      primaryColor: '#E30A17',
      secondaryColor: '#FFFFFF',
      kitPattern: 'chestBand',
      searchAliases: ['Ay-Yıldızlılar'],
    },
  ]);
});

it('gives members their national team numbers', () => {
  expect(nationalTeams[0]?.members.slice(-2)).toEqual([
    { playerId: 'right-winger', kitNumber: 22 },
    { playerId: 'reserve', kitNumber: null },
  ]);
});

it.each([
  ['an unknown team', 'wales,reserve,,', 'column team_id: "wales" must be the id of a national'],
  [
    'an unknown player',
    'turkiye,nobody,,',
    'column player_id: "nobody" must be the id of a player',
  ],
  ['a repeated player', 'turkiye,keeper,,', 'column player_id: "keeper" must be in turkiye only'],
  ['an invalid number', 'turkiye,south-striker,100,', 'column kit_number: "100" must be an'],
  ['a role given twice', 'turkiye,south-striker,,ST', 'column lineup_role: "ST" must be a role'],
])('locates %s in a squad', (_description, row, expectedText) => {
  expect(() => buildEditedSnapshot(PLAYERS_FILE, (text) => text + row)).toThrow(
    `${PLAYERS_FILE}, row 14, ${expectedText}`,
  );
});

it.each([
  ['an unknown nation', 'germany,GER', 'column nation: "GER" must be an ISO'],
  ['a repeated nation', 'turkey,TUR', 'column nation: "TUR" must be unique'],
  ["a club's id", 'north,DEU', 'column id: "north" must not be the id of a club'],
  ['no players', 'germany,DEU', 'column id: "germany" must have at least one player'],
])('locates a team with %s', (_description, cells, expectedText) => {
  const row = `${cells},,GER,#FFFFFF,#000000,solid,`;

  expect(() => buildEditedSnapshot(TEAMS_FILE, (text) => text + row)).toThrow(
    `${TEAMS_FILE}, row 3, ${expectedText}`,
  );
});

it('names the role that a line-up lacks', () => {
  expect(() => buildEditedSnapshot(PLAYERS_FILE, (text) => text.replace(',GK', ','))).toThrow(
    `${TEAMS_FILE}, row 2, column formation: "4-3-3" needs a starter at GK`,
  );
});

it.each([TEAMS_FILE, PLAYERS_FILE])('requires %s beside the other file', (filePath) => {
  const inputDirectory = createInputDirectory();
  rmSync(path.join(inputDirectory, filePath));

  expect(() => buildSnapshot(inputDirectory)).toThrow(`${filePath}: not found`);
});
