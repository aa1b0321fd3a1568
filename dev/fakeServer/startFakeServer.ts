import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import * as v from 'valibot';
import { DEFAULT_INPUT_DIRECTORY } from '../../server/directories';
import { createServer } from '../../server/http/createServer';
import { buildSnapshot } from '../../server/publisher/buildSnapshot';
import { publishSnapshot } from '../../server/snapshotFiles';
import type { Snapshot } from '../../src/types/snapshot';
import { DEFAULT_FAKE_SERVER_SWITCHES, FAKE_SERVER_FAILURES } from '../fakes/fakeServerSwitches';
import { createSecondSnapshot } from './createSecondSnapshot';
import { sendFailure } from './sendFailure';

const MAX_DELAY_MS = 600_000;

const switchChangesSchema = v.partial(
  v.strictObject({
    delayMs: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_DELAY_MS)),
    failure: v.picklist(FAKE_SERVER_FAILURES),
    isSecondVersion: v.boolean(),
  }),
);

const RESPONSE_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, PUT',
  'access-control-allow-headers': 'content-type',
  // A cached response would bypass the switches on the next download.
  'cache-control': 'no-store',
};

export interface FakeServer {
  url: string;
  close(): Promise<void>;
}

/** The real server on a temporary directory, plus /dev/switches. Port 0 picks a free port. */
export async function startFakeServer(address: {
  host: string;
  port: number;
}): Promise<FakeServer> {
  const firstSnapshot = buildSnapshot(DEFAULT_INPUT_DIRECTORY);
  const secondSnapshot = createSecondSnapshot(firstSnapshot);
  const snapshotDirectory = await mkdtemp(path.join(tmpdir(), 'squadsheet-fake-server-'));
  const server = createServer({ snapshotDirectory, forceCloseConnections: true });
  let switches = DEFAULT_FAKE_SERVER_SWITCHES;

  function getCurrentSnapshot(): Snapshot {
    return switches.isSecondVersion ? secondSnapshot : firstSnapshot;
  }

  server.addHook('onClose', () => rm(snapshotDirectory, { recursive: true, force: true }));
  server.addHook('onSend', async (_request, reply) => {
    reply.headers(RESPONSE_HEADERS);
  });
  server.addHook('onRequest', async (request, reply) => {
    if (!request.url.startsWith('/db/')) {
      return undefined;
    }
    await sleep(switches.delayMs, undefined, { ref: false });
    return sendFailure(switches.failure, reply, getCurrentSnapshot());
  });

  server.options('*', (_request, reply) => reply.code(204).send());
  server.get('/dev/switches', () => switches);
  server.put('/dev/switches', async (request, reply) => {
    const changes = v.safeParse(switchChangesSchema, request.body);
    if (!changes.success) {
      return reply.code(400).send({ message: v.summarize(changes.issues) });
    }
    switches = { ...switches, ...changes.output };
    await publishSnapshot(snapshotDirectory, getCurrentSnapshot());
    return switches;
  });

  try {
    await publishSnapshot(snapshotDirectory, firstSnapshot);
    return { url: await server.listen(address), close: () => server.close() };
  } catch (error) {
    await server.close();
    throw error;
  }
}
