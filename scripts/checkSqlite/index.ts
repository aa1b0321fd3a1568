// Records a scenario on sql.js, replays it on the SQLite of Android 7 and compares every row.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SqlDatabase } from '../../src/services/sqlDatabase';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createRecordingDatabase, type RecordedStep } from './createRecordingDatabase';
import { runScenario, runUpgradeScenario } from './runScenario';

const EXPECTED_VERSION_PREFIX = '3.9.';
const RELEASED_DATABASE_PATH = 'test/fixtures/database-v1.sqlite';
const STEP_SEPARATOR = '--end-of-step--';
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

function runShell(binaryPath: string, script: string, filePath = ':memory:'): string {
  const { error, status, stdout, stderr } = spawnSync(binaryPath, ['-bail', filePath], {
    input: script,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (status !== 0) {
    throw new Error(`${binaryPath} failed: ${stderr || String(error)}`);
  }
  return stdout;
}

/** Starts both engines from the same file, or from an empty one. Returns the step count. */
async function replayScenario(
  binaryPath: string,
  runSteps: (database: SqlDatabase) => Promise<void>,
  bytes = new Uint8Array(),
): Promise<number> {
  const steps: RecordedStep[] = [];
  const { sqlDatabase } = await createTestDatabase(bytes);
  await runSteps(createRecordingDatabase(sqlDatabase, steps));

  const directory = mkdtempSync(path.join(tmpdir(), 'check-sqlite-'));
  const filePath = path.join(directory, 'database.sqlite');
  writeFileSync(filePath, bytes);
  const stepScripts = steps.map(({ script }) => `${script}.print ${STEP_SEPARATOR}\n`);
  const output = runShell(
    binaryPath,
    `PRAGMA foreign_keys = ON;\n${stepScripts.join('')}`,
    filePath,
  );
  rmSync(directory, { recursive: true });

  const stepOutputs = output.split(`${STEP_SEPARATOR}\n`);
  steps.forEach(({ script, expectedOutput }, index) => {
    assert.equal(stepOutputs[index], expectedOutput, `Rows differ from sql.js for:\n${script}`);
  });
  return steps.length;
}

async function checkSqlite(): Promise<void> {
  const binaryPath = process.env.SQLITE_LEGACY_BINARY;
  if (!binaryPath) {
    throw new Error('SQLITE_LEGACY_BINARY must name a SQLite 3.9 shell; see docs/storage.md');
  }
  const version = runShell(binaryPath, 'SELECT sqlite_version();').trim();
  if (!version.startsWith(EXPECTED_VERSION_PREFIX)) {
    throw new Error(`SQLITE_LEGACY_BINARY must be SQLite 3.9, found ${version}`);
  }

  const stepCount =
    (await replayScenario(binaryPath, runScenario)) +
    (await replayScenario(binaryPath, runUpgradeScenario, readFileSync(RELEASED_DATABASE_PATH)));
  console.log(`SQLite ${version} ran ${stepCount} queries and batches with the expected rows.`);
}

checkSqlite().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
