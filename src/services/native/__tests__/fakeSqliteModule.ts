import { NativeModules } from 'react-native';
import type { Database } from 'sql.js';

import type { SqlValue } from '../../sqlDatabase';

type Callback = (result?: unknown) => void;
interface NativeStatement {
  sql: string;
  params: SqlValue[];
}

const { SQLitePlugin } = jest.requireActual('react-native-sqlite-storage/lib/sqlite.core');

/** SQLitePlugin.java binds types only for these statements. Others get strings, and '' for null. */
function coerceAndroidParameters({ sql, params }: NativeStatement): NativeStatement {
  const keepsTypes = /^\s*(insert|update|delete)\s/i.test(sql);
  return { sql, params: keepsTypes ? params : params.map((value) => String(value ?? '')) };
}

/** SQLite.m binds every JavaScript number as a double. sql.js would bind 7 as an integer. */
function coerceIosParameters({ sql, params }: NativeStatement): NativeStatement {
  let parameterIndex = 0;
  const getPlaceholder = () => (typeof params[parameterIndex++] === 'number' ? '(? + 0.0)' : '?');
  return { sql: sql.replaceAll('?', getPlaceholder), params };
}

const PLATFORM_BEHAVIORS = {
  android: { coerceParameters: coerceAndroidParameters, errorCode: undefined },
  ios: { coerceParameters: coerceIosParameters, errorCode: 6 },
};

function selectRows(database: Database, { sql, params }: NativeStatement) {
  // Like sqlite3_prepare_v2, this compiles only the first statement of sql.
  const statement = database.prepare(sql, params);
  try {
    const rows = [];
    while (statement.step()) {
      rows.push(statement.getAsObject());
    }
    return rows;
  } finally {
    statement.free();
  }
}

/**
 * Replaces the native module of react-native-sqlite-storage, so that its JavaScript runs on sql.js.
 */
export function installFakeSqliteModule(platform: 'android' | 'ios', database: Database) {
  const { coerceParameters, errorCode } = PLATFORM_BEHAVIORS[platform];
  const open = jest.fn((_options: object, onSuccess: Callback) => onSuccess());
  SQLitePlugin.prototype.openDBs = {};
  NativeModules.SQLite = {
    open,
    backgroundExecuteSqlBatch({ executes }: { executes: NativeStatement[] }, onSuccess: Callback) {
      // The patched native modules skip the statements after a failure.
      let failure: object | null = null;
      const results = executes.map(coerceParameters).map((statement) => {
        try {
          return failure ?? { type: 'success', result: { rows: selectRows(database, statement) } };
        } catch (error) {
          failure = {
            type: 'error',
            result: { code: errorCode, message: (error as Error).message },
          };
          return failure;
        }
      });
      onSuccess(results);
    },
  };
  return { open };
}
