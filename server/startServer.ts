import type { FastifyInstance } from 'fastify';
import { createServer } from './http/createServer';
import { readServerConfig } from './http/readServerConfig';
import { runEntryPoint } from './runEntryPoint';
import { readCurrentVersion } from './snapshotFiles';

/** The app aborts a download after 30 s, so a connection that exceeds this timeout is stalled. */
const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function stopServer(server: FastifyInstance): Promise<void> {
  server.log.info('Shutting down after the running requests');
  // close() ends only the connections that are idle now, not those that finish a download later.
  const intervalId = setInterval(
    () => server.server.closeIdleConnections(),
    IDLE_CHECK_INTERVAL_MS,
  );
  const timeoutId = setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await server.close();
  clearInterval(intervalId);
  clearTimeout(timeoutId);
}

async function startServer(): Promise<void> {
  const { host, port, ...options } = readServerConfig(process.env);
  const server = createServer({ ...options, logger: true });

  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => runEntryPoint(() => stopServer(server)));
  }

  const { snapshotDirectory } = options;
  // A corrupt current.json must not prevent start-up: the next publish repairs it.
  if ((await readCurrentVersion(snapshotDirectory).catch(() => null)) === null) {
    server.log.warn({ snapshotDirectory }, 'No snapshot is current; run "npm run data:publish"');
  }
  await server.listen({ host, port });
}

runEntryPoint(startServer);
