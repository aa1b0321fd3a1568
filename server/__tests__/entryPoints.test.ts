import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { createInputDirectory, createTemporaryDirectory, FIXTURE_DIRECTORY } from './fixtureFiles';

function getNodeArguments(fileName: string) {
  return ['--import', 'tsx', path.join(__dirname, '..', fileName)];
}

function runPublisher(inputDirectory: string, outputDirectory: string) {
  const options = ['--input-directory', inputDirectory, '--output-directory', outputDirectory];
  return spawnSync(process.execPath, [...getNodeArguments('publishData.ts'), ...options], {
    encoding: 'utf8',
  });
}

async function readListeningUrl(logStream: NodeJS.ReadableStream) {
  for await (const line of createInterface(logStream)) {
    const url = /http:\S+/.exec((JSON.parse(line) as { msg: string }).msg)?.[0];
    if (url) {
      return url;
    }
  }
  throw new Error('The server exited before it logged its address');
}

it('exits with 1 and lists the problems when the publisher gets invalid input', () => {
  const inputDirectory = createInputDirectory({ 'rates.csv': (text) => `${text}USD,2` });

  const { status, stderr } = runPublisher(inputDirectory, createTemporaryDirectory());

  expect(status).toBe(1);
  expect(stderr).toContain('rates.csv, row 6, column currency');
});

it('serves what the publisher wrote and exits with 0 on SIGTERM', async () => {
  const snapshotDirectory = createTemporaryDirectory();
  const { stdout: report } = runPublisher(FIXTURE_DIRECTORY, snapshotDirectory);
  const serverProcess = spawn(process.execPath, getNodeArguments('startServer.ts'), {
    env: { ...process.env, HOST: '127.0.0.1', PORT: '0', SNAPSHOT_DIRECTORY: snapshotDirectory },
  });
  const exit = once(serverProcess, 'exit');

  try {
    const response = await fetch(`${await readListeningUrl(serverProcess.stdout)}/db/version`);
    const { version } = (await response.json()) as { version: string };
    expect(report).toContain(`Published version ${version}`);
  } finally {
    serverProcess.kill('SIGTERM');
  }

  expect(await exit).toEqual([0, null]);
});
