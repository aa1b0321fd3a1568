import assert from 'node:assert/strict';

import { readText } from './projectFiles';

const PLATFORMS_DIRECTORY = 'node_modules/react-native-sqlite-storage/platforms';
const ANDROID_SOURCE_PATH = `${PLATFORMS_DIRECTORY}/android/src/main/java/org/pgsqlite/SQLitePlugin.java`;
const IOS_SOURCE_PATH = `${PLATFORMS_DIRECTORY}/ios/SQLite.m`;

function assertPatched(sourcePath: string, pattern: RegExp, fault: string): void {
  assert.ok(
    pattern.test(readText(sourcePath)),
    `${sourcePath} ${fault}. Apply patches/ with npm ci`,
  );
}

export function checkSqlitePatch(): string {
  assertPatched(
    ANDROID_SOURCE_PATH,
    /SQLiteDatabase\.openDatabase\(.*, openFlags, \w+ -> /,
    'opens the database with the default error handler, which deletes a corrupt file',
  );
  assertPatched(ANDROID_SOURCE_PATH, /if \(hasFailed\)/, 'continues a batch after a failure');
  assertPatched(IOS_SOURCE_PATH, /= firstFailure \?: /, 'continues a batch after a failure');
  return 'a corrupt file is kept, and a batch stops at its first failure';
}
