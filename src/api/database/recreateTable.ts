import type { SqlDatabase } from '../../services/sqlDatabase';
import { isCorruptionError } from './isCorruptionError';
import { MIGRATIONS, selectSchemaVersion } from './migrateDatabase';

/** Returns the statements with which the migrations up to schemaVersion define the table. */
function listDefinitionSql(table: string, schemaVersion: number): string[] {
  const pattern = new RegExp(`^(CREATE|ALTER) (\\w+ )?(TABLE|INDEX \\w+ ON) ${table} `);
  const statements = MIGRATIONS.slice(0, schemaVersion)
    .flat()
    .filter((sql) => pattern.test(sql));
  // A staging table is created from its live table, which by now has every added column.
  const ownStatements = statements.some((sql) => sql.includes(' AS SELECT '))
    ? statements.filter((sql) => !sql.startsWith('ALTER'))
    : statements;
  // A migration may have dropped the table and created it again.
  const createIndexes = ownStatements.flatMap((sql, index) =>
    /^CREATE (VIRTUAL )?TABLE/.test(sql) ? index : [],
  );
  return ownStatements.slice(createIndexes.pop());
}

/** While foreign keys are off, neither DROP nor RENAME changes the tables that refer to a table. */
async function executeWithoutForeignKeys(
  database: SqlDatabase,
  statements: string[],
): Promise<void> {
  await database.selectRows('PRAGMA foreign_keys = OFF');
  try {
    await database.executeBatch(statements.map((sql) => ({ sql })));
  } finally {
    await database.selectRows('PRAGMA foreign_keys = ON');
  }
}

/** For a table that cannot be dropped: DROP reads each of its pages, but RENAME reads none. */
async function renameAndRecreateTable(
  database: SqlDatabase,
  table: string,
  schemaVersion: number,
): Promise<void> {
  const schemaRows = await database.selectRows('SELECT name FROM sqlite_master');
  const uniqueSuffix = `_${schemaRows.length}`;
  const buildSql = (name: string): string[] => [
    `ALTER TABLE ${name} RENAME TO damaged_${name}${uniqueSuffix}`,
    // The renamed table keeps the names of its indexes.
    ...listDefinitionSql(name, schemaVersion).map((sql) =>
      sql.replace(/INDEX \w+/, `$&${uniqueSuffix}`),
    ),
  ];
  // Keeps RENAME from rewriting the views that use the table.
  await database.selectRows('PRAGMA legacy_alter_table = ON');
  // The corrupt rows would block every deletion from a parent table, so it is renamed with them.
  const parents = await database.selectRows<{ table: string }>(`PRAGMA foreign_key_list(${table})`);
  for (const parent of parents) {
    await database.executeBatch(buildSql(parent.table).map((sql) => ({ sql })));
  }
  await executeWithoutForeignKeys(database, buildSql(table));
}

/** Replaces a table with an empty one, and leaves the rows that refer to it unchanged. */
export async function recreateTable(database: SqlDatabase, table: string): Promise<void> {
  const schemaVersion = await selectSchemaVersion(database);
  try {
    await executeWithoutForeignKeys(database, [
      `DROP TABLE IF EXISTS ${table}`,
      ...listDefinitionSql(table, schemaVersion),
    ]);
  } catch (error) {
    if (!isCorruptionError(error)) {
      throw error;
    }
    await renameAndRecreateTable(database, table, schemaVersion);
  }
}
