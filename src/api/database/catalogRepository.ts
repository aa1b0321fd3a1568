import * as v from 'valibot';
import { rateSchema, snapshotVersionSchema } from '../../engine/snapshot/snapshotSchema';
import type { SqlDatabase } from '../../services/sqlDatabase';
import type {
  Club,
  Competition,
  DbMeta,
  ExchangeRate,
  NationalTeam,
  Team,
} from '../../types/snapshot';
import { parseJsonColumn, type Stored } from './jsonColumns';

export interface CompetitionSummary extends Competition {
  clubCount: number;
}

interface RosterSize {
  clubId: string;
  /** Registered players only. */
  playerCount: number;
}

export interface CatalogRepository {
  /** Null until the first snapshot is installed. */
  getDbMeta(): Promise<DbMeta | null>;
  /** True when the installed rows lack fields of their snapshot, as those of schema version 1 do. */
  needsReinstall(): Promise<boolean>;
  listRates(): Promise<ExchangeRate[]>;
  /** In snapshot order. */
  listCompetitions(): Promise<CompetitionSummary[]>;
  findCompetition(id: string): Promise<Competition | null>;
  /** In alphabetical order, ignoring diacritics. */
  listClubs(competitionId: string): Promise<Club[]>;
  listAllClubs(): Promise<Club[]>;
  /** Highest total market value first, without the clubs that have no players. */
  listRosterSizes(): Promise<RosterSize[]>;
  findClub(id: string): Promise<Club | null>;
  /** In snapshot order. */
  listNationalTeams(): Promise<NationalTeam[]>;
}

const dbMetaSchema = v.object({
  ...snapshotVersionSchema.entries,
  season: v.string(),
  downloadedAt: v.pipe(v.string(), v.isoTimestamp()),
  playerCount: v.number(),
});

const COMPETITION_COLUMNS = `id, name, local_names_json AS localNames,
  country_code AS countryCode, season`;

const TEAM_COLUMNS = `id, country_code AS countryCode, formation_id AS formationId,
  last_lineup_json AS lastLineup, initials, primary_color AS primaryColor,
  secondary_color AS secondaryColor, kit_pattern AS kitPattern,
  search_aliases_json AS searchAliases`;

function toCompetition(row: Stored<Competition>): Competition {
  return { ...row, localNames: parseJsonColumn(row.localNames) };
}

function toTeam(row: Stored<Team>): Team {
  return {
    ...row,
    lastLineup: parseJsonColumn(row.lastLineup),
    searchAliases: parseJsonColumn(row.searchAliases),
  };
}

export function createCatalogRepository(database: SqlDatabase): CatalogRepository {
  async function selectClubs(condition: string, parameters: readonly string[]): Promise<Club[]> {
    const rows = await database.selectRows<Stored<Club>>(
      `SELECT ${TEAM_COLUMNS}, name, local_names_json AS localNames,
        competition_id AS competitionId
      FROM clubs WHERE ${condition} ORDER BY search_text`,
      parameters,
    );
    return rows.map((row) => ({
      ...row,
      ...toTeam(row),
      localNames: parseJsonColumn(row.localNames),
    }));
  }

  return {
    async getDbMeta() {
      const [dbMeta] = await database.selectRows<DbMeta>(
        `SELECT version, season, size_bytes AS sizeBytes, downloaded_at AS downloadedAt,
          player_count AS playerCount FROM db_meta`,
      );
      return dbMeta ? v.parse(dbMetaSchema, dbMeta) : null;
    },

    async needsReinstall() {
      return (await database.selectRows('SELECT 1 FROM db_meta WHERE needs_reinstall')).length > 0;
    },

    async listRates() {
      const rows = await database.selectRows<ExchangeRate>(
        `SELECT currency_code AS currencyCode, units_per_euro AS unitsPerEuro
          FROM exchange_rates ORDER BY currency_code`,
      );
      return v.parse(v.array(rateSchema), rows);
    },

    async listCompetitions() {
      const rows = await database.selectRows<Stored<CompetitionSummary>>(
        `SELECT ${COMPETITION_COLUMNS},
          (SELECT count(*) FROM clubs WHERE competition_id = competitions.id) AS clubCount
        FROM competitions ORDER BY sort_index`,
      );
      return rows.map((row) => ({ ...row, ...toCompetition(row) }));
    },

    async findCompetition(id) {
      const sql = `SELECT ${COMPETITION_COLUMNS} FROM competitions WHERE id = ?`;
      const [row] = await database.selectRows<Stored<Competition>>(sql, [id]);
      return row ? toCompetition(row) : null;
    },

    listClubs(competitionId) {
      return selectClubs('competition_id = ?', [competitionId]);
    },

    listAllClubs() {
      return selectClubs('1', []);
    },

    listRosterSizes() {
      return database.selectRows<RosterSize>(
        `SELECT club_id AS clubId, sum(NOT is_unregistered) AS playerCount FROM players
        WHERE club_id IS NOT NULL GROUP BY club_id ORDER BY total(market_value) DESC, club_id`,
      );
    },

    async findClub(id) {
      const [club] = await selectClubs('id = ?', [id]);
      return club ?? null;
    },

    async listNationalTeams() {
      const rows = await database.selectRows<Stored<NationalTeam>>(
        `SELECT ${TEAM_COLUMNS}, members_json AS members FROM national_teams ORDER BY rowid`,
      );
      return rows.map((row) => ({ ...toTeam(row), members: parseJsonColumn(row.members) }));
    },
  };
}
