import { createServer } from './http/createServer';
import { readServerConfig } from './http/readServerConfig';
import { runCommand } from './runCommand';
import { readCurrentVersion } from './snapshotFiles';

/** The app abandons a download after 30 s, so a connection that outlasts this is stalled. */
const SHUTDOWN_TIMEOUT_MS = 30_000;
const IDLE_CHECK_INTERVAL_MS = 100;

async function startServer(): Promise<void> {
  const { host, port, ...options } = readServerConfig(process.env);
  const server = createServer({ ...options, logger: true });

  function stopServer(signal: NodeJS.Signals): void {
    server.log.info({ signal }, 'Shutting down after the running requests');
    // close() ends only the connections that are idle now, not those that finish a download later.
    setInterval(() => server.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS).unref();
    setTimeout(() => server.server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS).unref();
    runCommand(() => server.close());
  }
  process.once('SIGINT', stopServer);
  process.once('SIGTERM', stopServer);

  if ((await readCurrentVersion(options.snapshotDirectory)) === null) {
    const { snapshotDirectory } = options;
    server.log.warn({ snapshotDirectory }, 'No snapshot is published; run "npm run data:publish"');
  }
  await server.listen({ host, port });
}

runCommand(startServer);
