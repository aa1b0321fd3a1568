import { spawn, spawnSync, type ChildProcessWithoutNullStreams } from 'node:child_process';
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

describe('the server process', () => {
  let serverProcess: ChildProcessWithoutNullStreams;

  /** Resolves with the server's URL. */
  function startServerProcess(snapshotDirectory: string) {
    serverProcess = spawn(process.execPath, getNodeArguments('startServer.ts'), {
      env: { ...process.env, HOST: '127.0.0.1', PORT: '0', SNAPSHOT_DIRECTORY: snapshotDirectory },
    });
    return readListeningUrl(serverProcess.stdout);
  }

  async function stopServerProcess() {
    if (serverProcess.exitCode === null && serverProcess.signalCode === null) {
      serverProcess.kill('SIGTERM');
      await once(serverProcess, 'exit');
    }
  }

  afterEach(stopServerProcess);

  it('serves the version that the publisher wrote', async () => {
    const snapshotDirectory = createTemporaryDirectory();
    const { stdout: report } = runPublisher(FIXTURE_DIRECTORY, snapshotDirectory);
    const serverUrl = await startServerProcess(snapshotDirectory);

    const response = await fetch(`${serverUrl}/db/version`);

    const { version } = (await response.json()) as { version: string };
    expect(report).toContain(`Published version ${version}`);
  });

  it('exits with 0 on SIGTERM, although a client keeps its connection alive', async () => {
    const serverUrl = await startServerProcess(createTemporaryDirectory());
    await (await fetch(`${serverUrl}/health`)).text();

    await stopServerProcess();

    expect([serverProcess.exitCode, serverProcess.signalCode]).toEqual([0, null]);
  });
});
