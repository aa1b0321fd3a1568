import { MAX_SNAPSHOT_BYTES } from '../../engine/snapshot/snapshotSchema';
import {
  type FileStorage,
  isStorageFullError,
  type TextResponse,
} from '../../services/fileStorage';
import type { NetworkMonitor } from '../../services/networkMonitor';
import type { Snapshot, SnapshotVersion } from '../../types/snapshot';
import { parseSnapshot, parseSnapshotVersion } from './parseResponse';
import { SnapshotError } from './snapshotError';

export const REQUEST_TIMEOUT_MS = 30_000;

/** The expected body has about 50 bytes. */
const MAX_VERSION_BYTES = 4096;

/** An install needs space for the staged rows, their search index and SQLite's journal. */
const FREE_BYTES_PER_SNAPSHOT_BYTE = 3;

interface SnapshotClientDependencies {
  backendUrl: string;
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

interface TextRequest {
  path: string;
  maxBytes: number;
  createSizeError: (sizeBytes: number) => SnapshotError;
  onProgress?: (receivedBytes: number) => void;
}

type SendRequest = (
  signal: AbortSignal,
  abortRequest: (error: SnapshotError) => void,
) => Promise<TextResponse>;

export function createSnapshotClient({
  backendUrl,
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

  /** Downloads to a file, because fetch on a phone buffers a whole body before it reports its size. */
  async function downloadText({
    path,
    maxBytes,
    createSizeError,
    onProgress,
  }: TextRequest): Promise<string> {
    let hasBody = false;
    try {
      const text = await requestText((signal, abortRequest) =>
        fileStorage.downloadText(baseUrl + path, {
          signal,
          onProgress(receivedBytes) {
            hasBody ||= receivedBytes > 0;
            if (receivedBytes > maxBytes) {
              abortRequest(createSizeError(receivedBytes));
            } else if (!signal.aborted) {
              onProgress?.(receivedBytes);
            }
          },
        }),
      );
      // Progress events are throttled, so the last bytes may have arrived without one.
      if (text.length > maxBytes) {
        throw createSizeError(text.length);
      }
      return text;
    } catch (error) {
      throw await createTransferError(error, hasBody);
    }
  }

  return {
    async fetchVersion() {
      const text = await downloadText({
        path: '/db/version',
        maxBytes: MAX_VERSION_BYTES,
        createSizeError: createVersionSizeError,
      });
      return parseSnapshotVersion(text);
    },

    async downloadSnapshot(expected, onProgress) {
      await assertSnapshotFits(expected.sizeBytes);
      const text = await downloadText({
        path: `/db/snapshot?version=${encodeURIComponent(expected.version)}`,
        maxBytes: MAX_SNAPSHOT_BYTES,
        createSizeError: createTooLargeError,
        onProgress: (receivedBytes) => onProgress(Math.min(receivedBytes / expected.sizeBytes, 1)),
      });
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

function createVersionSizeError(sizeBytes: number): SnapshotError {
  const message = `/db/version must have at most ${MAX_VERSION_BYTES} bytes, received ${sizeBytes}`;
  return new SnapshotError('invalidResponse', message);
}
