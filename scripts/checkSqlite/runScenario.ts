import { createCatalogRepository } from '../../src/api/database/catalogRepository';
import { migrateDatabase } from '../../src/api/database/migrateDatabase';
import { createPlayerRepository } from '../../src/api/database/playerRepository';
import { recreateTable } from '../../src/api/database/recreateTable';
import {
  rebuildSearchIndex,
  repairCatalog,
  checkSearchIndex,
} from '../../src/api/database/repairDatabase';
import { clearStagedSnapshot } from '../../src/api/database/snapshotInstaller';
import { createSquadRepository } from '../../src/api/database/squadRepository';
import { createCustomCopy } from '../../src/engine/player/createCustomCopy';
import { createNationMatcher } from '../../src/engine/search/createNationMatcher';
import { PLAYER_SORTS, type PlayerFilters } from '../../src/engine/search/playerQuery';
import type { SqlDatabase } from '../../src/services/sqlDatabase';
import type { Squad } from '../../src/types/squad';
import { buildPlayer, buildPlayers, buildRule, buildSquad } from '../../test/builders';
import { installSnapshot } from '../../test/fixtures/installSnapshot';
import { buildSampleSnapshot } from '../../test/fixtures/sampleData';
import { createSyntheticSnapshot } from '../../test/syntheticSnapshot';

const CUSTOM_PLAYER = buildPlayer({ id: 'custom-1', source: 'custom', name: "Mar O'محمد ⚽" });
const SEARCH_TEXTS = [
  '',
  'm',
  'mar',
  'marcus r',
  'united',
  'a OR b',
  'sau',
  'm saudi',
  'b c',
  'omح',
  'omحمذ',
  'marcsu',
  'marcsu ander',
  'unitde',
];
const SEARCH_FILTERS: readonly PlayerFilters[] = [
  {},
  { position: 'MF', isCustomOnly: true },
  { quota: { rule: buildRule(), categories: ['domestic', 'youngForeign'] } },
  { age: { minAge: 20, maxAge: 25, today: '2025-09-01' }, maxValue: 10_000_000_000 },
  { playerIds: ['player-1', 'player-3', CUSTOM_PLAYER.id], clubId: 'club-1' },
];

const findNationCodes = createNationMatcher(['SAU', 'BRA'], (code) => `${code} Saudi`);

function buildSquads(): Squad[] {
  const players = buildPlayers(200);
  const original = buildPlayer({ id: 'player-2' });
  return [
    buildSquad({
      starters: players.slice(0, 11),
      bench: [...players.slice(11), CUSTOM_PLAYER],
      backupIdsBySlotIndex: { 1: ['player-13', 'player-12', CUSTOM_PLAYER.id] },
      foreignRule: buildRule(),
    }),
    buildSquad({ id: 'squad-2', starters: [original], bench: [createCustomCopy(original)] }),
  ];
}

async function runEveryQuery(database: SqlDatabase): Promise<void> {
  const catalog = createCatalogRepository(database);
  await catalog.getDbMeta();
  await catalog.needsReinstall();
  await catalog.listRates();
  await catalog.listNationalTeams();
  await catalog.listCompetitions();
  await catalog.findCompetition('competition-1');
  await catalog.listClubs('competition-1');
  await catalog.listRosterSizes();
  await catalog.listAllClubs();
  await catalog.findClub('club-1');

  const squads = createSquadRepository(database);
  await squads.listSummaries();
  await squads.loadSquads(['squad-1', 'squad-2']);
  await squads.listSummariesWithPlayer(CUSTOM_PLAYER.id);
  await squads.listPhotoFileNames();

  const players = createPlayerRepository(database);
  await players.findPlayer('player-1');
  await players.listClubPlayers('club-1');
  await players.resolvePlayers(['player-1', 'player-2', 'player-12']);
  await players.findLastCustomNationality();
  for (const text of SEARCH_TEXTS) {
    const query = { text, findNationCodes, limit: 40 };
    await players.searchPlayers({ ...query, cursor: { isNear: false, offset: 5 } });
    await players.searchPlayers({ ...query, cursor: { isNear: true, offset: 1 } });
    for (const sort of PLAYER_SORTS) {
      await players.searchPlayers({ ...query, sort });
    }
    for (const filters of SEARCH_FILTERS) {
      await players.searchPlayers({ ...query, filters, preferredRole: 'LB' });
    }
  }
}

/** Calls every migration, repository method and installer step, with reads after each phase. */
export async function runScenario(database: SqlDatabase): Promise<void> {
  const players = createPlayerRepository(database);
  const squads = createSquadRepository(database);
  const snapshot = createSyntheticSnapshot(1_200, 1);

  await migrateDatabase(database);
  await migrateDatabase(database);
  await players.saveCustomPlayer({ ...CUSTOM_PLAYER, name: 'Marcus Before Renaming' });
  await installSnapshot(database, snapshot);
  await players.saveCustomPlayer(CUSTOM_PLAYER);
  await players.saveCustomPlayer(createCustomCopy(buildPlayer({ id: 'player-2' })));
  for (const squad of buildSquads()) {
    await squads.saveSquad(squad);
    await squads.saveSquad({ ...squad, name: 'Renamed' });
  }
  await runEveryQuery(database);

  const remainingPlayers = snapshot.players.slice(12).reverse();
  await installSnapshot(database, { ...snapshot, players: remainingPlayers });
  await runEveryQuery(database);

  await players.deleteCustomPlayer(CUSTOM_PLAYER.id);
  await squads.deleteSquad('squad-2');
  await clearStagedSnapshot(database);
  await runEveryQuery(database);
}

/** Migrates a released database, then repairs and refreshes it. */
export async function runUpgradeScenario(database: SqlDatabase): Promise<void> {
  await migrateDatabase(database);
  await runEveryQuery(database);

  await recreateTable(database, 'clubs');
  await repairCatalog(database, 'quick');
  await rebuildSearchIndex(database);
  await checkSearchIndex(database);
  await installSnapshot(database, buildSampleSnapshot());
  await repairCatalog(database, 'quick');
  await runEveryQuery(database);
}
