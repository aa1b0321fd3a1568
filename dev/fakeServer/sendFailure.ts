import type { FastifyReply } from 'fastify';
import { MAX_SNAPSHOT_BYTES } from '../../src/engine/snapshot/snapshotSchema';
import type { Snapshot } from '../../src/types/snapshot';
import type { FakeServerFailure } from '../fakes/fakeServerSwitches';

const CAPTIVE_PORTAL_HTML = '<!doctype html><title>Stadium Wi-Fi</title><h1>Sign in</h1>';

/** Sends the failure as the response to a /db request. Returns undefined to use the real route. */
export function sendFailure(
  failure: FakeServerFailure,
  reply: FastifyReply,
  snapshot: Snapshot,
): FastifyReply | undefined {
  const isSnapshotRequest = reply.request.routeOptions.url === '/db/snapshot';
  switch (failure) {
    case 'none':
      return undefined;
    case 'offline':
      reply.hijack().raw.destroy();
      return reply;
    case 'error':
      return reply.code(500).send({ message: 'Simulated server error' });
    case 'refusal':
      return reply.code(403).send({ message: 'Simulated refusal' });
    case 'captivePortal':
      return reply.type('text/html').send(CAPTIVE_PORTAL_HTML);
    case 'truncated': {
      const body = JSON.stringify(snapshot);
      return isSnapshotRequest
        ? reply.type('application/json').send(body.slice(0, body.length / 2))
        : undefined;
    }
    case 'newerSchema':
      return isSnapshotRequest
        ? reply.send({ ...snapshot, schemaVersion: snapshot.schemaVersion + 1 })
        : undefined;
    case 'tooLarge':
      return isSnapshotRequest
        ? reply.send({ ...snapshot, padding: ' '.repeat(MAX_SNAPSHOT_BYTES) })
        : reply.send({ version: snapshot.dbMeta.version, sizeBytes: MAX_SNAPSHOT_BYTES + 1 });
  }
}
