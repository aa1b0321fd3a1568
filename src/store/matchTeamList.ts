import type { CatalogRepository } from '../api/database/catalogRepository';
import type { PlayerRepository } from '../api/database/playerRepository';
import { yieldToEventLoop } from '../api/yieldToEventLoop';
import { findSharedTeam } from '../engine/import/findSharedTeam';
import type { EntryMatches } from '../engine/import/resolveEntries';
import { getMatchQuality } from '../engine/search/matchQuality';
import { getSearchWords } from '../engine/search/parseSearchText';
import type { PlayerMatch } from '../engine/search/playerQuery';
import { createPlayerSearchText } from '../engine/search/searchText';
import { getMembers, hasPlayer } from '../engine/squad/selectors';
import type { Player } from '../types/player';
import type { NationalTeam } from '../types/snapshot';
import type { Squad } from '../types/squad';
import type { TeamListEntry } from '../types/teamList';

/** The number of database matches read for each name. */
export const MAX_MATCH_COUNT = 12;
const NAMES_PER_BATCH = 10;

interface Repositories {
  playerRepository: PlayerRepository;
  catalogRepository: CatalogRepository;
}

/** A club's id, or a national team. */
type Team = string | NationalTeam;

/** Maps NAMES_PER_BATCH items at a time, and yields to the event loop between the batches. */
async function mapInBatches<Item, Result>(
  items: readonly Item[],
  mapBatch: (batch: Item[]) => Result[] | Promise<Result[]>,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let index = 0; index < items.length; index += NAMES_PER_BATCH) {
    if (index > 0) {
      await yieldToEventLoop();
    }
    results.push(...(await mapBatch(items.slice(index, index + NAMES_PER_BATCH))));
  }
  return results;
}

/** A team is matched in memory, because a common name's first matches may not include its player. */
function createMatcher(players: readonly Player[]): (name: string) => PlayerMatch[] {
  const indexedPlayers = players.map((player) => ({
    player,
    text: createPlayerSearchText(player),
  }));
  return (name) => {
    const words = getSearchWords(name);
    return indexedPlayers.flatMap(({ player, text }) => {
      const quality = getMatchQuality(text, words);
      return quality === null ? [] : { player, quality };
    });
  };
}

/** Finds the players that each entry may name. squad is null when the list starts a new one. */
export async function matchTeamList(
  { playerRepository, catalogRepository }: Repositories,
  entries: readonly TeamListEntry[],
  squad: Squad | null,
): Promise<EntryMatches[]> {
  const nationalTeams = await catalogRepository.listNationalTeams();

  function listTeams({ id, clubId }: Player): Team[] {
    const teams = nationalTeams.filter(({ members }) =>
      members.some(({ playerId }) => playerId === id),
    );
    return clubId === null ? teams : [clubId, ...teams];
  }

  function listTeamPlayers(team: Team): Promise<Player[]> {
    return typeof team === 'string'
      ? playerRepository.listClubPlayers(team)
      : playerRepository.listPlayers(team.members.map(({ playerId }) => playerId));
  }

  async function listSquadPlayers(): Promise<Player[]> {
    if (!squad) {
      return [];
    }
    const { sourceTeam } = squad;
    const team =
      sourceTeam?.kind === 'club'
        ? sourceTeam.id
        : nationalTeams.find(({ id }) => id === sourceTeam?.id);
    const teamPlayers = team === undefined ? [] : await listTeamPlayers(team);
    return [
      ...getMembers(squad).map(({ player }) => player),
      ...teamPlayers.filter((player) => !hasPlayer(squad, player)),
    ];
  }

  const matchSquad = createMatcher(await listSquadPlayers());
  const searches = await mapInBatches(entries, async (batch): Promise<EntryMatches[]> => {
    const names = batch.map(({ name }) => name);
    const matchLists = await playerRepository.searchPlayerNames(names, MAX_MATCH_COUNT);
    return batch.map((entry, index) => ({
      entry,
      databaseMatches: matchLists[index] ?? [],
      squadMatches: matchSquad(entry.name),
      teamMatches: null,
    }));
  });
  const sharedTeam = findSharedTeam(
    searches.map(({ databaseMatches }) => databaseMatches),
    listTeams,
  );
  if (sharedTeam === null) {
    return searches;
  }
  const matchTeam = createMatcher(await listTeamPlayers(sharedTeam));
  return mapInBatches(searches, (batch) =>
    batch.map((search) => ({ ...search, teamMatches: matchTeam(search.entry.name) })),
  );
}
