import { readFileSync } from 'node:fs';
import { DEFAULT_SNAPSHOT_DIRECTORY } from '../directories';
import type { ServerOptions } from './createServer';

const DEFAULT_HOST = '127.0.0.1';
const DEFAULT_PORT = '8080';
const MAX_PORT = 65_535;

interface ServerConfig extends Pick<ServerOptions, 'snapshotDirectory' | 'https'> {
  host: string;
  port: number;
}

/** An empty variable counts as unset, so that an empty HOST does not bind every interface. */
export function readServerConfig(environment: Record<string, string | undefined>): ServerConfig {
  const { HOST, PORT, SNAPSHOT_DIRECTORY, TLS_CERT_FILE, TLS_KEY_FILE } = environment;

  const portText = PORT || DEFAULT_PORT;
  if (!/^\d+$/.test(portText) || Number(portText) > MAX_PORT) {
    throw new RangeError(`PORT must be an integer from 0 to ${MAX_PORT}, received "${portText}"`);
  }
  if (Boolean(TLS_CERT_FILE) !== Boolean(TLS_KEY_FILE)) {
    throw new Error('TLS_CERT_FILE and TLS_KEY_FILE must be set together');
  }

  return {
    host: HOST || DEFAULT_HOST,
    port: Number(portText),
    snapshotDirectory: SNAPSHOT_DIRECTORY || DEFAULT_SNAPSHOT_DIRECTORY,
    https:
      TLS_CERT_FILE && TLS_KEY_FILE
        ? { cert: readFileSync(TLS_CERT_FILE), key: readFileSync(TLS_KEY_FILE) }
        : undefined,
  };
}
