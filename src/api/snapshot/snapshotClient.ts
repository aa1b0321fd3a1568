import { MAX_SNAPSHOT_BYTES } from '../../engine/snapshot/snapshotSchema';
import { type FileStorage, isStorageFullError } from '../../services/fileStorage';
import type { HttpClient, TextResponse } from '../../services/httpClient';
import type { NetworkMonitor } from '../../services/networkMonitor';
import type { Snapshot, SnapshotVersion } from '../../types/snapshot';
import { parseSnapshot, parseSnapshotVersion } from './parseResponse';
import { SnapshotError } from './snapshotError';

export const REQUEST_TIMEOUT_MS = 30_000;

/** An install needs space for the staged rows, their search index and SQLite's journal. */
const FREE_BYTES_PER_SNAPSHOT_BYTE = 3;

interface SnapshotClientDependencies {
  backendUrl: string;
  httpClient: HttpClient;
  fileStorage: Pick<FileStorage, 'downloadText' | 'getFreeBytes'>;
  networkMonitor: NetworkMonitor;
}

/** Network, server and content failures reject with a SnapshotError. */
interface SnapshotClient {
  fetchVersion(): Promise<SnapshotVersion>;
  /** Resolves with a validated snapshot. onProgress receives the downloaded fraction, 0 to 1. */
  downloadSnapshot(
    version: SnapshotVersion,
    onProgress: (fraction: number) => void,
  ): Promise<Snapshot>;
}

type SendRequest = (
  signal: AbortSignal,
  abortRequest: (error: SnapshotError) => void,
) => Promise<TextResponse>;

export function createSnapshotClient({
  backendUrl,
  httpClient,
  fileStorage,
  networkMonitor,
}: SnapshotClientDependencies): SnapshotClient {
  const baseUrl = backendUrl.replace(/\/+$/, '');

  async function requestText(sendRequest: SendRequest): Promise<string> {
    if (await networkMonitor.isOffline()) {
      throw new SnapshotError('offline', 'The device has no network connection');
    }
    const { statusCode, text } = await sendWithTimeout(sendRequest);
    if (statusCode !== 200) {
      throw new SnapshotError('serverError', `statusCode must be 200, received ${statusCode}`);
    }
    return text;
  }

  async function createTransferError(error: unknown, hasBody: boolean): Promise<SnapshotError> {
    if (error instanceof SnapshotError) {
      return error;
    }
    if (isStorageFullError(error)) {
      return new SnapshotError('storageFull', String(error));
    }
    const isTruncated = hasBody && !(await networkMonitor.isOffline());
    return new SnapshotError(isTruncated ? 'invalidResponse' : 'offline', String(error));
  }

  async function assertSnapshotFits(sizeBytes: number): Promise<void> {
    if (sizeBytes > MAX_SNAPSHOT_BYTES) {
      throw createTooLargeError(sizeBytes);
    }
    const requiredBytes = sizeBytes * FREE_BYTES_PER_SNAPSHOT_BYTE;
    const freeBytes = await fileStorage.getFreeBytes();
    if (freeBytes < requiredBytes) {
      const message = `freeBytes must be at least ${requiredBytes}, received ${freeBytes}`;
      throw new SnapshotError('storageFull', message);
    }
  }

  async function downloadSnapshotText(
    { version, sizeBytes }: SnapshotVersion,
    onProgress: (fraction: number) => void,
  ): Promise<string> {
    let hasBody = false;
    try {
      return await requestText((signal, abortRequest) =>
        fileStorage.downloadText(`${baseUrl}/db/snapshot?version=${encodeURIComponent(version)}`, {
          signal,
          onProgress(receivedBytes) {
            hasBody ||= receivedBytes > 0;
            if (receivedBytes > MAX_SNAPSHOT_BYTES) {
              abortRequest(createTooLargeError(receivedBytes));
            } else if (!signal.aborted) {
              onProgress(Math.min(receivedBytes / sizeBytes, 1));
            }
          },
        }),
      );
    } catch (error) {
      throw await createTransferError(error, hasBody);
    }
  }

  return {
    async fetchVersion() {
      try {
        const url = `${baseUrl}/db/version`;
        return parseSnapshotVersion(await requestText((signal) => httpClient.getText(url, signal)));
      } catch (error) {
        throw await createTransferError(error, false);
      }
    },

    async downloadSnapshot(expected, onProgress) {
      await assertSnapshotFits(expected.sizeBytes);
      const text = await downloadSnapshotText(expected, onProgress);
      // Progress events are throttled, so the last bytes may have arrived without one.
      if (text.length > MAX_SNAPSHOT_BYTES) {
        throw createTooLargeError(text.length);
      }
      onProgress(1);

      const snapshot = await parseSnapshot(text);
      if (snapshot.dbMeta.version !== expected.version) {
        const message = `dbMeta.version must be ${expected.version}, received ${snapshot.dbMeta.version}`;
        throw new SnapshotError('invalidResponse', message);
      }
      return snapshot;
    },
  };
}

/** Rejects without waiting for the request, because an aborted download may never settle on iOS. */
async function sendWithTimeout(sendRequest: SendRequest): Promise<TextResponse> {
  const controller = new AbortController();
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  try {
    return await new Promise((resolve, reject) => {
      function abortRequest(error: SnapshotError): void {
        reject(error);
        controller.abort();
      }
      timeoutId = setTimeout(() => {
        abortRequest(new SnapshotError('timeout', `Request exceeded ${REQUEST_TIMEOUT_MS} ms`));
      }, REQUEST_TIMEOUT_MS);
      sendRequest(controller.signal, abortRequest).then(resolve, reject);
    });
  } finally {
    clearTimeout(timeoutId);
  }
}

function createTooLargeError(sizeBytes: number): SnapshotError {
  const message = `sizeBytes must be at most ${MAX_SNAPSHOT_BYTES}, received ${sizeBytes}`;
  return new SnapshotError('tooLarge', message);
}
