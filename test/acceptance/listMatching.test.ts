import { createCatalogRepository } from '../../src/api/database/catalogRepository';
import { createPlayerRepository } from '../../src/api/database/playerRepository';
import { parseTeamList } from '../../src/engine/import/parseTeamList';
import { resolveAsCustomPlayers, resolveEntries } from '../../src/engine/import/resolveEntries';
import type { SqlDatabase } from '../../src/services/sqlDatabase';
import { matchTeamList } from '../../src/store/matchTeamList';
import type { Squad } from '../../src/types/squad';
import { buildPlayer } from '../builders';
import { GALATASARAY_LIST } from '../fixtures/teamLists';
import { buildClubSquad, seedDatabase } from '../seedDatabase';

const CUSTOM_PLAYER = buildPlayer({ id: 'custom:1', source: 'custom', name: 'Sam Whitlow' });

let database: SqlDatabase;

function matchText(text: string, squad: Squad | null = null) {
  const repositories = {
    playerRepository: createPlayerRepository(database),
    catalogRepository: createCatalogRepository(database),
  };
  return matchTeamList(repositories, parseTeamList(text).entries, squad);
}

async function resolveFirstEntry(text: string, squad?: Squad) {
  return resolveEntries(await matchText(text, squad)).resolutions[0];
}

beforeAll(async () => {
  database = (await seedDatabase()).sqlDatabase;
  await createPlayerRepository(database).saveCustomPlayer(CUSTOM_PLAYER);
});

it('resolves eleven Galatasaray players without user input', async () => {
  const { resolutions } = resolveEntries(await matchText(GALATASARAY_LIST));

  expect(resolutions.map(({ player }) => player?.clubId)).toEqual(Array(11).fill('galatasaray'));
});

it('matches a misspelt name within the club of the other entries', async () => {
  const { player } = await resolveFirstEntry('Torriera, Osimhen, Lemina, Sallai');

  expect(player?.name).toBe('Lucas Torreira');
});

it("prefers the squad's club", async () => {
  const { player } = await resolveFirstEntry('Sanchez', buildClubSquad('galatasaray'));

  expect(player?.clubId).toBe('galatasaray');
});

it('leaves an ambiguous name unresolved, with its candidates', async () => {
  const resolution = await resolveFirstEntry('Silva, Osimhen, Haaland, Mbappe');

  expect(resolution.player).toBeNull();
  expect(resolution.candidates.length).toBeGreaterThan(1);
});

it('does not match a player with the same name and another birth date', async () => {
  const { player } = await resolveFirstEntry('Name\tBorn\nBukayo Saka\t01.01.1980');

  expect(player).toBeNull();
});

it.each([
  GALATASARAY_LIST,
  'Bukayo Saka, Declan Rice',
  'Courtois, Hakimi, Van Dijk, Saliba, Pedri, Bellingham, Salah, Haaland',
])('treats %s as professionals', async (text) => {
  expect(resolveEntries(await matchText(text)).isProfessional).toBe(true);
});

it.each([
  'Silva',
  'Chris Wood',
  'Dave Smith, Big Tom, Chris P',
  'Smith, Jones, Silva, Taylor, Wilson, White, James',
  'Tom, Jack, Harry, Ben, Sam, James, Joe, Dan, Lewis, Josh, Adam',
  'Ahmet, Mehmet, Emre, Burak, Can, Mert, Eren, Kaan, Yusuf, Ali, Barış',
])('treats %s as amateurs', async (text) => {
  expect(resolveEntries(await matchText(text)).isProfessional).toBe(false);
});

it('reuses a custom player of the same name when all are new', async () => {
  const resolutions = resolveAsCustomPlayers(await matchText('sam whitlow, Bukayo Saka'));

  expect(resolutions.map(({ player }) => player?.id)).toEqual(['custom:1', undefined]);
});
