import path from 'node:path';
import fastifyStatic from '@fastify/static';
import Fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import * as v from 'valibot';
import { versionSchema } from '../../src/engine/snapshot/snapshotSchema';
import {
  assertSnapshotIsServable,
  getSnapshotFileName,
  readCurrentVersion,
} from '../snapshotFiles';

/** Above the app's request timeout of 30 s, so only an abandoned connection is inactive this long. */
const INACTIVITY_TIMEOUT_MS = 35_000;

const snapshotQuerySchema = v.object({ version: versionSchema });

export interface ServerOptions extends Pick<
  FastifyServerOptions,
  'logger' | 'connectionTimeout' | 'forceCloseConnections'
> {
  snapshotDirectory: string;
  /** PEM contents. Without them the server uses plain HTTP. */
  https?: { cert: Buffer; key: Buffer };
}

/** Keeps no state: each request reads the directory, so a publish needs no restart. */
export function createServer({
  snapshotDirectory,
  https,
  ...fastifyOptions
}: ServerOptions): FastifyInstance {
  const server = Fastify({
    connectionTimeout: INACTIVITY_TIMEOUT_MS,
    ...fastifyOptions,
    https: https ?? null,
  });

  server.register(fastifyStatic, {
    root: path.resolve(snapshotDirectory),
    serve: false,
    preCompressed: true,
    immutable: true,
    maxAge: '1y',
    // The directory does not exist until the first publish.
    suppressWarning: true,
  });

  // Snapshots replace this header. A cached 404 would hide a version that is published later.
  server.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });

  server.setErrorHandler((error, request, reply) => {
    const statusCode = v.is(v.object({ statusCode: v.number() }), error) ? error.statusCode : 500;
    if (statusCode < 500) {
      return reply.send(error);
    }
    // The message of a file system error contains server paths, so it goes only to the log.
    request.log.error(error);
    return reply.code(500).header('cache-control', 'no-store').send({ message: 'Internal error' });
  });

  server.get('/health', { logLevel: 'warn' }, async () => {
    const currentVersion = await readCurrentVersion(snapshotDirectory);
    if (currentVersion) {
      await assertSnapshotIsServable(snapshotDirectory, currentVersion);
    }
    return { status: 'ok', version: currentVersion?.version ?? null };
  });

  server.get('/db/version', async (_request, reply) => {
    const currentVersion = await readCurrentVersion(snapshotDirectory);
    return currentVersion ?? reply.code(503).send({ message: 'No snapshot has been published' });
  });

  server.get('/db/snapshot', (request, reply) => {
    const query = v.safeParse(snapshotQuerySchema, request.query);
    if (!query.success) {
      return reply.code(400).send({ message: 'version must be 1 to 64 of a-z, 0-9 and "-"' });
    }
    return reply.sendFile(getSnapshotFileName(query.output.version));
  });

  return server;
}
