import { once } from 'node:events';
import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import type { FastifyInstance } from 'fastify';
import { createTemporaryDirectory, FIXTURE_DIRECTORY } from '../../__tests__/fixtureFiles';
import { buildSnapshot } from '../../publisher/buildSnapshot';
import { createSnapshot } from '../../publisher/createSnapshot';
import { getSnapshotFileName, publishSnapshot } from '../../snapshotFiles';
import { serializeSnapshot } from '../../snapshotJson';
import { createServer } from '../createServer';

const snapshot = buildSnapshot(FIXTURE_DIRECTORY);
const secondSnapshot = createSnapshot({ ...snapshot, rates: snapshot.rates.slice(1) });
const snapshotFileName = getSnapshotFileName(snapshot.dbMeta.version);
const snapshotUrl = `/db/snapshot?version=${snapshot.dbMeta.version}`;

let snapshotDirectory: string;
let server: FastifyInstance;

beforeEach(async () => {
  snapshotDirectory = path.join(createTemporaryDirectory(), 'snapshots');
  server = await createServer({ snapshotDirectory, forceCloseConnections: true });
});

afterEach(() => server.close());

describe('before the first publish', () => {
  it('responds to /db/version with 503', async () => {
    expect((await server.inject('/db/version')).statusCode).toBe(503);
  });

  it('is healthy, with no version', async () => {
    expect((await server.inject('/health')).json()).toEqual({ status: 'ok', version: null });
  });
});

describe('after a publish', () => {
  beforeEach(() => publishSnapshot(snapshotDirectory, snapshot));

  it('returns the version with the uncompressed size of its snapshot', async () => {
    const { rawPayload } = await server.inject(snapshotUrl);

    expect((await server.inject('/db/version')).json()).toEqual({
      version: snapshot.dbMeta.version,
      sizeBytes: rawPayload.length,
    });
  });

  it('returns the snapshot as immutable JSON', async () => {
    const response = await server.inject(snapshotUrl);

    expect(response.body).toBe(serializeSnapshot(snapshot));
    expect(response.headers).toMatchObject({
      'content-type': 'application/json; charset=utf-8',
      'cache-control': 'public, max-age=31536000, immutable',
      vary: 'accept-encoding',
    });
  });

  it('returns the compressed copy to a client that accepts gzip', async () => {
    const headers = { 'accept-encoding': 'br, gzip' };

    const response = await server.inject({ url: snapshotUrl, headers });

    expect(response.headers['content-encoding']).toBe('gzip');
    expect(gunzipSync(response.rawPayload).toString()).toBe(serializeSnapshot(snapshot));
  });

  it('responds to a matching ETag with 304', async () => {
    const headers = { 'if-none-match': (await server.inject(snapshotUrl)).headers.etag };

    expect((await server.inject({ url: snapshotUrl, headers })).statusCode).toBe(304);
  });

  it.each(['/db/version', '/db/snapshot?version=unknown'])('forbids caching %s', async (url) => {
    expect((await server.inject(url)).headers['cache-control']).toBe('no-store');
  });

  it.each(['0123456789ab', 'current'])(
    'responds to the unknown version %s with 404',
    async (version) => {
      expect((await server.inject(`/db/snapshot?version=${version}`)).statusCode).toBe(404);
    },
  );

  it.each([
    '',
    'version=',
    'version=a&version=b',
    'version=../current',
    'version=..%5Ccurrent',
    'version=a%00',
    'version=a%0A',
    `version=${'a'.repeat(65)}`,
  ])('responds to the query "%s" with 400', async (query) => {
    expect((await server.inject(`/db/snapshot?${query}`)).statusCode).toBe(400);
  });

  it('does not serve the directory by file name', async () => {
    expect((await server.inject('/current.json')).statusCode).toBe(404);
  });

  it('serves a new version without a restart', async () => {
    await server.inject('/db/version');

    await publishSnapshot(snapshotDirectory, secondSnapshot);

    expect((await server.inject('/db/version')).json()).toMatchObject({
      version: secondSnapshot.dbMeta.version,
    });
  });

  it('keeps serving an earlier version', async () => {
    await publishSnapshot(snapshotDirectory, secondSnapshot);

    expect((await server.inject(snapshotUrl)).body).toBe(serializeSnapshot(snapshot));
  });

  it('is healthy, with the current version', async () => {
    expect((await server.inject('/health')).json()).toEqual({
      status: 'ok',
      version: snapshot.dbMeta.version,
    });
  });

  it.each([snapshotFileName, `${snapshotFileName}.gz`])(
    'is unhealthy when %s is truncated',
    async (fileName) => {
      truncateSync(path.join(snapshotDirectory, fileName), 100);

      expect((await server.inject('/health')).statusCode).toBe(500);
    },
  );

  it('is unhealthy when the current snapshot is missing', async () => {
    rmSync(path.join(snapshotDirectory, snapshotFileName));

    expect((await server.inject('/health')).statusCode).toBe(500);
  });

  it('closes the connection when the client stops reading a download', async () => {
    // The file must exceed the socket buffers of both sides.
    truncateSync(path.join(snapshotDirectory, snapshotFileName), 200_000_000);
    await server.close();
    server = createServer({ snapshotDirectory, connectionTimeout: 500 });
    const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    const responseClosed = once(server.server, 'request').then(([, serverResponse]) =>
      once(serverResponse as ServerResponse, 'close'),
    );

    const response = await fetch(baseUrl + snapshotUrl, {
      headers: { 'accept-encoding': 'identity' },
    });
    await responseClosed;

    await expect(response.text()).rejects.toThrow('terminated');
  });

  it('hides the details of an internal error', async () => {
    writeFileSync(path.join(snapshotDirectory, 'current.json'), 'corrupt');

    const response = await server.inject('/health');

    expect([response.statusCode, response.json()]).toEqual([500, { message: 'Internal error' }]);
  });

  it('sends complete snapshots to 100 concurrent clients during a publish', async () => {
    const baseUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    async function downloadCurrentSnapshot() {
      const current = (await (await fetch(`${baseUrl}/db/version`)).json()) as { version: string };
      const text = await (await fetch(`${baseUrl}/db/snapshot?version=${current.version}`)).text();
      const expected = current.version === snapshot.dbMeta.version ? snapshot : secondSnapshot;
      return text === serializeSnapshot(expected);
    }

    const downloads = Array.from({ length: 100 }, downloadCurrentSnapshot);
    await publishSnapshot(snapshotDirectory, secondSnapshot);

    expect(await Promise.all(downloads)).not.toContain(false);
  });
});
