import type { SqlDatabase } from '../../services/sqlDatabase';
import { isDamageError } from './isDamageError';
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
  const isCreateTable = ownStatements.map((sql) => /^CREATE (VIRTUAL )?TABLE/.test(sql));
  return ownStatements.slice(isCreateTable.lastIndexOf(true));
}

/** Replaces a table with an empty one, and leaves the rows that refer to it unchanged. */
export async function recreateTable(database: SqlDatabase, table: string): Promise<void> {
  const definitionSql = listDefinitionSql(table, await selectSchemaVersion(database));
  if (definitionSql.length === 0) {
    // A pending migration creates the table.
    return;
  }
  const executeSql = (statements: string[]): Promise<void> =>
    database.executeBatch(statements.map((sql) => ({ sql })));

  // With these settings, neither DROP nor RENAME changes another table or a view.
  await database.selectRows('PRAGMA foreign_keys = OFF');
  try {
    await database.selectRows('PRAGMA legacy_alter_table = ON');
    await executeSql([`DROP TABLE IF EXISTS ${table}`, ...definitionSql]);
  } catch (error) {
    if (!isDamageError(error)) {
      throw error;
    }
    // DROP reads every page of the table, but RENAME reads none. The old indexes keep their names.
    const suffix = `_${(await database.selectRows('SELECT name FROM sqlite_master')).length}`;
    await executeSql([
      `ALTER TABLE ${table} RENAME TO damaged_${table}${suffix}`,
      ...definitionSql.map((sql) => sql.replace(/INDEX \w+/, `$&${suffix}`)),
    ]);
  } finally {
    await database.selectRows('PRAGMA foreign_keys = ON');
  }
}
