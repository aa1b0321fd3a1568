// Records a scenario on sql.js, replays it on the SQLite of Android 7 and compares every row.
import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { createTestDatabase } from '../../test/createTestDatabase';
import { createRecordingDatabase, type RecordedStep } from './createRecordingDatabase';
import { runScenario } from './runScenario';

const EXPECTED_VERSION_PREFIX = '3.9.';
const STEP_SEPARATOR = '--end-of-step--';
const MAX_OUTPUT_BYTES = 64 * 1024 * 1024;

function runShell(binaryPath: string, script: string): string {
  const { error, status, stdout, stderr } = spawnSync(binaryPath, ['-bail', ':memory:'], {
    input: script,
    encoding: 'utf8',
    maxBuffer: MAX_OUTPUT_BYTES,
  });
  if (status !== 0) {
    throw new Error(`${binaryPath} failed: ${stderr || String(error)}`);
  }
  return stdout;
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

  const steps: RecordedStep[] = [];
  const { sqlDatabase } = await createTestDatabase();
  await runScenario(createRecordingDatabase(sqlDatabase, steps));

  const stepScripts = steps.map(({ script }) => `${script}.print ${STEP_SEPARATOR}\n`);
  const output = runShell(binaryPath, `PRAGMA foreign_keys = ON;\n${stepScripts.join('')}`);
  const stepOutputs = output.split(`${STEP_SEPARATOR}\n`);
  steps.forEach(({ script, expectedOutput }, index) => {
    assert.equal(stepOutputs[index], expectedOutput, `Rows differ from sql.js for:\n${script}`);
  });
  console.log(`SQLite ${version} ran ${steps.length} queries and batches with the expected rows.`);
}

checkSqlite().catch((error: unknown) => {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
});
