import { getSearchWords } from '../../engine/search/parseSearchText';
import type { SqlDatabase } from '../../services/sqlDatabase';
import type { Club, Competition, DbMeta, ExchangeRate } from '../../types/snapshot';
import { formatWordPrefixCondition } from './statements';

export interface CompetitionSummary extends Competition {
  clubCount: number;
}

export interface CatalogRepository {
  /** Null until the first snapshot is installed. */
  getDbMeta(): Promise<DbMeta | null>;
  listRates(): Promise<ExchangeRate[]>;
  /** In snapshot order. */
  listCompetitions(): Promise<CompetitionSummary[]>;
  findCompetition(id: string): Promise<Competition | null>;
  /** In alphabetical order, ignoring diacritics. */
  listClubs(competitionId: string): Promise<Club[]>;
  /** Every word of `text` must start a word of the name or an alias. No words match no club. */
  searchClubs(text: string): Promise<Club[]>;
  findClub(id: string): Promise<Club | null>;
}

type ClubRow = Omit<Club, 'lastLineup' | 'searchAliases'> & {
  lastLineupJson: string;
  searchAliasesJson: string;
};

const COMPETITION_COLUMNS = 'id, name, country_code AS countryCode, season';

function toClub({ lastLineupJson, searchAliasesJson, ...fields }: ClubRow): Club {
  return {
    ...fields,
    lastLineup: JSON.parse(lastLineupJson) as Club['lastLineup'],
    searchAliases: JSON.parse(searchAliasesJson) as Club['searchAliases'],
  };
}

export function createCatalogRepository(database: SqlDatabase): CatalogRepository {
  async function selectClubs(condition: string, parameters: readonly string[]): Promise<Club[]> {
    const rows = await database.selectRows<ClubRow>(
      `SELECT id, name, competition_id AS competitionId, country_code AS countryCode,
        formation_id AS formationId, last_lineup_json AS lastLineupJson, initials,
        primary_color AS primaryColor, secondary_color AS secondaryColor,
        kit_pattern AS kitPattern, search_aliases_json AS searchAliasesJson
      FROM clubs WHERE ${condition} ORDER BY search_text`,
      parameters,
    );
    return rows.map(toClub);
  }

  return {
    async getDbMeta() {
      const [dbMeta] = await database.selectRows<DbMeta>(
        `SELECT version, season, size_bytes AS sizeBytes, downloaded_at AS downloadedAt,
          player_count AS playerCount FROM db_meta`,
      );
      return dbMeta ?? null;
    },

    listRates() {
      return database.selectRows<ExchangeRate>(
        `SELECT currency_code AS currencyCode, units_per_euro AS unitsPerEuro
          FROM exchange_rates ORDER BY currency_code`,
      );
    },

    listCompetitions() {
      return database.selectRows<CompetitionSummary>(
        `SELECT ${COMPETITION_COLUMNS},
          (SELECT count(*) FROM clubs WHERE competition_id = competitions.id) AS clubCount
        FROM competitions ORDER BY sort_index`,
      );
    },

    async findCompetition(id) {
      const sql = `SELECT ${COMPETITION_COLUMNS} FROM competitions WHERE id = ?`;
      const [competition] = await database.selectRows<Competition>(sql, [id]);
      return competition ?? null;
    },

    listClubs(competitionId) {
      return selectClubs('competition_id = ?', [competitionId]);
    },

    async searchClubs(text) {
      const words = getSearchWords(text);
      return words.length === 0 ? [] : selectClubs(formatWordPrefixCondition(words), words);
    },

    async findClub(id) {
      const [club] = await selectClubs('id = ?', [id]);
      return club ?? null;
    },
  };
}
