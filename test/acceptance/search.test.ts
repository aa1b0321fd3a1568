import {
  createPlayerRepository,
  type PlayerRepository,
} from '../../src/api/database/playerRepository';
import type { PlayerQuery } from '../../src/engine/search/playerQuery';
import { createTeamIndex, searchTeams } from '../../src/engine/search/searchTeams';
import { findNationCodes, listNationNames } from '../../src/i18n/nationNames';
import { getRealSnapshot, seedDatabase } from '../seedDatabase';

let repository: PlayerRepository;

async function searchPlayers(text: string, options: Partial<PlayerQuery> = {}) {
  const { matches } = await repository.searchPlayers({
    text,
    findNationCodes: (phrase) => findNationCodes(phrase, 'en'),
    limit: 10,
    ...options,
  });
  return matches.map(({ player }) => player);
}

beforeAll(async () => {
  repository = createPlayerRepository((await seedDatabase()).sqlDatabase);
});

it.each([
  ['rodri', 'Rodri'],
  ['Osimen', 'Victor Osimhen'],
  ['Mbape', 'Kylian Mbappé'],
  ['Haland', 'Erling Haaland'],
  ['debruyne', 'Kevin De Bruyne'],
  ['macallister', 'Alexis Mac Allister'],
  ['ruediger', 'Antonio Rüdiger'],
  ['hoejlund', 'Rasmus Højlund'],
  ['o reilly', "Nico O'Reilly"],
  ['صلاح', 'Mohamed Salah'],
  ['Салах', 'Mohamed Salah'],
  ['三笘', 'Kaoru Mitoma'],
  ['김민재', 'Kim Min-jae'],
])('lists first for %s the player %s', async (text, name) => {
  expect((await searchPlayers(text))[0]).toMatchObject({ name });
});

it("lists O'Reilly for reilly", async () => {
  const names = (await searchPlayers('reilly')).map(({ name }) => name);

  expect(names.slice(0, 3)).toContain("Nico O'Reilly");
});

it.each([
  ['Brazilian', 'BRA'],
  ['Turkish', 'TUR'],
  ['برازيل', 'BRA'],
])('lists for %s only players of %s', async (text, code) => {
  const players = await searchPlayers(text);

  expect(players.map(({ nationalityCode }) => nationalityCode)).toEqual(Array(10).fill(code));
});

describe.each([
  ['alnassr', 'al-nassr'],
  ['arsenal fc', 'arsenal'],
  ['GS', 'galatasaray'],
  ['BJK', 'besiktas'],
  ['ريال مدريد', 'real-madrid'],
  ['هلال', 'al-hilal'],
])('the text %s', (text, clubId) => {
  it(`lists the club ${clubId} first`, () => {
    const { clubs, nationalTeams } = getRealSnapshot();
    const teamIndex = createTeamIndex([...nationalTeams, ...clubs], listNationNames);

    expect(searchTeams(teamIndex, text)[0]).toMatchObject({ team: { id: clubId } });
  });

  it(`lists players of ${clubId}`, async () => {
    expect(await searchPlayers(text)).toContainEqual(expect.objectContaining({ clubId }));
  });
});

it('lists left-backs first for a left-back slot', async () => {
  const players = await searchPlayers('', { preferredRole: 'LB' });

  expect(players.filter(({ roles }) => roles[0] !== 'LB' && roles[0] !== 'LWB')).toEqual([]);
});
