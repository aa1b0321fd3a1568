import type { FastifyInstance } from 'fastify';
import {
  DEFAULT_FAKE_SERVER_SWITCHES,
  type FakeServerSwitches,
} from '../../../../dev/fakes/fakeServerSwitches';
import { type FakeServer, startFakeServer } from '../../../../dev/fakeServer/startFakeServer';
import { downloadTextWithFetch } from '../../../../dev/preview/downloadTextWithFetch';
import {
  createTemporaryDirectory,
  FIXTURE_DIRECTORY,
} from '../../../../server/__tests__/fixtureFiles';
import { createServer } from '../../../../server/http/createServer';
import { buildSnapshot } from '../../../../server/publisher/buildSnapshot';
import { publishSnapshot } from '../../../../server/snapshotFiles';
import { createSnapshotClient } from '../snapshotClient';

const LOOPBACK_ADDRESS = { host: '127.0.0.1', port: 0 };

function createClient(backendUrl: string) {
  return createSnapshotClient({
    backendUrl,
    fileStorage: { downloadText: downloadTextWithFetch, getFreeBytes: () => Promise.resolve(1e9) },
    networkMonitor: { isOffline: () => Promise.resolve(false) },
  });
}

async function downloadCurrentSnapshot(backendUrl: string) {
  const client = createClient(backendUrl);
  return client.downloadSnapshot(await client.fetchVersion(), jest.fn());
}

describe('against the real server', () => {
  const snapshot = buildSnapshot(FIXTURE_DIRECTORY);
  let server: FastifyInstance;
  let url: string;

  beforeEach(async () => {
    const snapshotDirectory = createTemporaryDirectory();
    await publishSnapshot(snapshotDirectory, snapshot);
    server = createServer({ snapshotDirectory, forceCloseConnections: true });
    url = await server.listen(LOOPBACK_ADDRESS);
  });

  afterEach(() => server.close());

  it('downloads the published snapshot', async () => {
    expect(await downloadCurrentSnapshot(url)).toEqual(snapshot);
  });

  it('reports a version that the server lacks as a server error', async () => {
    const download = createClient(url).downloadSnapshot({ version: 'a', sizeBytes: 1 }, jest.fn());

    await expect(download).rejects.toMatchObject({ reason: 'serverError' });
  });

  it('reports a stopped server as offline', async () => {
    await server.close();

    await expect(downloadCurrentSnapshot(url)).rejects.toMatchObject({ reason: 'offline' });
  });
});

describe('against the fake server', () => {
  let server: FakeServer;

  function setSwitches(changes: Partial<FakeServerSwitches>) {
    return fetch(`${server.url}/dev/switches`, {
      method: 'PUT',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(changes),
    });
  }

  beforeAll(async () => {
    server = await startFakeServer(LOOPBACK_ADDRESS);
  });

  afterEach(() => setSwitches(DEFAULT_FAKE_SERVER_SWITCHES));

  afterAll(() => server.close());

  const versionFailures = [
    ['offline', 'offline'],
    ['error', 'serverError'],
    ['refusal', 'serverError'],
    ['captivePortal', 'invalidResponse'],
  ] as const;

  it.each(versionFailures)('reports %s on /db/version as %s', async (failure, reason) => {
    await setSwitches({ failure });

    await expect(createClient(server.url).fetchVersion()).rejects.toMatchObject({ reason });
  });

  it.each([
    ...versionFailures,
    ['truncated', 'invalidResponse'],
    ['newerSchema', 'newerSchema'],
    ['tooLarge', 'tooLarge'],
  ] as const)('reports %s on /db/snapshot as %s', async (failure, reason) => {
    const client = createClient(server.url);
    const version = await client.fetchVersion();
    await setSwitches({ failure });

    await expect(client.downloadSnapshot(version, jest.fn())).rejects.toMatchObject({ reason });
  });

  it('reports an announced size above the limit', async () => {
    await setSwitches({ failure: 'tooLarge' });

    await expect(downloadCurrentSnapshot(server.url)).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  it('reports a delay past the timeout', async () => {
    await setSwitches({ delayMs: 60_000 });
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
    const failure = downloadCurrentSnapshot(server.url).catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(30_000);
    jest.useRealTimers();

    expect(await failure).toMatchObject({ reason: 'timeout' });
  });

  it('downloads the second version once it is switched on', async () => {
    const firstSnapshot = await downloadCurrentSnapshot(server.url);
    await setSwitches({ isSecondVersion: true });

    const secondSnapshot = await downloadCurrentSnapshot(server.url);

    expect(secondSnapshot.dbMeta.version).not.toBe(firstSnapshot.dbMeta.version);
  });
});
