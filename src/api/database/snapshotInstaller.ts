import { createClubSearchText } from '../../engine/search/searchText';
import type { SqlDatabase, SqlStatement } from '../../services/sqlDatabase';
import type { Player } from '../../types/player';
import type {
  Club,
  Competition,
  DbMeta,
  ExchangeRate,
  NationalTeam,
  Snapshot,
  SnapshotPlayer,
  Team,
} from '../../types/snapshot';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { DELETE_DROPPED_PLAYERS_SQL, REPLACE_ROWS_SQL } from './activationSql';
import { buildCopyStatements, planStagedCopyChanges } from './customCopies';
import { toPlayerRow } from './playerRows';
import { REBUILD_INDEX_STATEMENTS } from './search/searchIndex';
import { buildInsertStatements, splitIntoChunks, type TableRow } from './statements';

/** Keeps the time to build one batch near 10 ms on Hermes. */
const ROWS_PER_BATCH = 500;

export const STAGING_TABLES = [
  'staged_exchange_rates',
  'staged_competitions',
  'staged_clubs',
  'staged_national_teams',
  'staged_players',
];

const CLEAR_STAGING_TABLES: readonly SqlStatement[] = STAGING_TABLES.map((table) => ({
  sql: `DELETE FROM ${table}`,
}));

function toRateRow(rate: ExchangeRate): TableRow {
  return { currency_code: rate.currencyCode, units_per_euro: rate.unitsPerEuro };
}

function toCompetitionRow(competition: Competition, index: number): TableRow {
  return {
    id: competition.id,
    name: competition.name,
    local_names_json: JSON.stringify(competition.localNames),
    country_code: competition.countryCode,
    season: competition.season,
    sort_index: index,
  };
}

function toTeamRow(team: Team): TableRow {
  return {
    id: team.id,
    country_code: team.countryCode,
    formation_id: team.formationId,
    last_lineup_json: JSON.stringify(team.lastLineup),
    initials: team.initials,
    primary_color: team.primaryColor,
    secondary_color: team.secondaryColor,
    kit_pattern: team.kitPattern,
    search_aliases_json: JSON.stringify(team.searchAliases),
  };
}

function toClubRow(club: Club): TableRow {
  return {
    ...toTeamRow(club),
    name: club.name,
    local_names_json: JSON.stringify(club.localNames),
    competition_id: club.competitionId,
    search_text: createClubSearchText(club),
  };
}

function toNationalTeamRow(team: NationalTeam): TableRow {
  return { ...toTeamRow(team), members_json: JSON.stringify(team.members) };
}

function toStagedPlayerRow(player: SnapshotPlayer, index: number): TableRow {
  // A spread would copy every column of every player.
  return Object.assign(toPlayerRow(player), { search_rank: index + 1, source: 'db' });
}

/** Returns one function for each batch, so that a batch is built only when it is needed. */
function createBatchBuilders<Item>(
  table: string,
  items: readonly Item[],
  toRow: (item: Item, index: number) => TableRow,
): (() => SqlStatement[])[] {
  return splitIntoChunks(items, ROWS_PER_BATCH).map((chunk, chunkIndex) => () => {
    const rows = chunk.map((item, index) => toRow(item, chunkIndex * ROWS_PER_BATCH + index));
    return buildInsertStatements(table, rows);
  });
}

/** Frees the rows that a failed or interrupted install left. Without any, it writes nothing. */
export async function clearStagedSnapshot(database: SqlDatabase): Promise<void> {
  const selects = STAGING_TABLES.map((table) => `SELECT 1 FROM ${table}`);
  const rows = await database.selectRows(`${selects.join(' UNION ALL ')} LIMIT 1`);
  if (rows.length > 0) {
    await database.executeBatch(CLEAR_STAGING_TABLES);
  }
}

/** Writes `snapshot` to the staging tables in many batches. Live rows do not change. */
export async function stageSnapshot(
  database: SqlDatabase,
  snapshot: Snapshot,
  onProgress: (fraction: number) => void,
): Promise<void> {
  // Players are last, so a complete player count implies that every table is complete.
  const batchBuilders = [
    ...createBatchBuilders('staged_exchange_rates', snapshot.rates, toRateRow),
    ...createBatchBuilders('staged_competitions', snapshot.competitions, toCompetitionRow),
    ...createBatchBuilders('staged_clubs', snapshot.clubs, toClubRow),
    ...createBatchBuilders('staged_national_teams', snapshot.nationalTeams, toNationalTeamRow),
    ...createBatchBuilders('staged_players', snapshot.players, toStagedPlayerRow),
  ];
  await clearStagedSnapshot(database);
  for (const [index, buildBatch] of batchBuilders.entries()) {
    await yieldToEventLoop();
    await database.executeBatch(buildBatch());
    onProgress((index + 1) / batchBuilders.length);
  }
}

/**
 * Makes the staged snapshot live in one transaction. Custom players stay, and each squad member
 * that the snapshot lacks becomes a custom copy. Resolves to those members. No other write may
 * overlap.
 */
export async function activateStagedSnapshot(
  database: SqlDatabase,
  dbMeta: DbMeta,
): Promise<Player[]> {
  const [row] = await database.selectRows<{ stagedCount: number }>(
    'SELECT count(*) AS stagedCount FROM staged_players',
  );
  if (row?.stagedCount !== dbMeta.playerCount) {
    throw new Error(
      `dbMeta.playerCount is ${dbMeta.playerCount}, but staged_players has ${String(row?.stagedCount)} rows`,
    );
  }
  const { changes, droppedMembers } = await planStagedCopyChanges(database);
  await database.executeBatch([
    ...REPLACE_ROWS_SQL.map((sql) => ({ sql })),
    ...buildCopyStatements(changes),
    { sql: DELETE_DROPPED_PLAYERS_SQL },
    ...REBUILD_INDEX_STATEMENTS,
    ...buildInsertStatements('db_meta', [
      {
        version: dbMeta.version,
        season: dbMeta.season,
        size_bytes: dbMeta.sizeBytes,
        downloaded_at: dbMeta.downloadedAt,
        player_count: dbMeta.playerCount,
      },
    ]),
    ...CLEAR_STAGING_TABLES,
  ]);
  return droppedMembers;
}
