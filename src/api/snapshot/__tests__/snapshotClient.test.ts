import { FIXTURE_DIRECTORY } from '../../../../server/__tests__/fixtureFiles';
import { buildSnapshot } from '../../../../server/publisher/buildSnapshot';
import { MAX_SNAPSHOT_BYTES } from '../../../engine/snapshot/snapshotSchema';
import type { FileStorage } from '../../../services/fileStorage';
import { createSnapshotClient } from '../snapshotClient';

const snapshot = buildSnapshot(FIXTURE_DIRECTORY);
const version = { version: snapshot.dbMeta.version, sizeBytes: 1000 };
const snapshotResponse = { statusCode: 200, text: JSON.stringify(snapshot) };

function createPendingPromise() {
  return new Promise<never>(() => undefined);
}

function setUpClient(downloadTextImplementation?: FileStorage['downloadText']) {
  const downloadText = jest.fn(
    downloadTextImplementation ?? (() => Promise.resolve(snapshotResponse)),
  );
  const getFreeBytes = jest.fn(() => Promise.resolve(1e9));
  const isOffline = jest.fn(() => Promise.resolve(false));
  const onProgress = jest.fn();
  const client = createSnapshotClient({
    backendUrl: 'https://backend.test/',
    fileStorage: { downloadText, getFreeBytes },
    networkMonitor: { isOffline },
  });
  const downloadSnapshot = (changes = {}) =>
    client.downloadSnapshot({ ...version, ...changes }, onProgress);
  const getSignal = () => downloadText.mock.calls[0]?.[1].signal;
  return {
    client,
    downloadSnapshot,
    getSignal,
    downloadText,
    getFreeBytes,
    isOffline,
    onProgress,
  };
}

describe('before a request', () => {
  it('sends nothing when the device is offline', async () => {
    const { client, downloadText, isOffline } = setUpClient();
    isOffline.mockResolvedValue(true);

    await expect(client.fetchVersion()).rejects.toMatchObject({ reason: 'offline' });
    expect(downloadText).not.toHaveBeenCalled();
  });

  it('downloads nothing when the announced size is above the limit', async () => {
    const { downloadSnapshot, downloadText } = setUpClient();

    await expect(downloadSnapshot({ sizeBytes: MAX_SNAPSHOT_BYTES + 1 })).rejects.toMatchObject({
      reason: 'tooLarge',
    });
    expect(downloadText).not.toHaveBeenCalled();
  });

  it('downloads nothing when the install would not fit on the disk', async () => {
    const { downloadSnapshot, downloadText, getFreeBytes } = setUpClient();
    getFreeBytes.mockResolvedValue(version.sizeBytes * 2);

    await expect(downloadSnapshot()).rejects.toMatchObject({ reason: 'storageFull' });
    expect(downloadText).not.toHaveBeenCalled();
  });
});

describe('version request', () => {
  it('aborts once the received bytes pass 4 KB', async () => {
    const { client, getSignal } = setUpClient((_url, options) => {
      options.onProgress(4097);
      return createPendingPromise();
    });

    await expect(client.fetchVersion()).rejects.toMatchObject({ reason: 'invalidResponse' });
    expect(getSignal()?.aborted).toBe(true);
  });

  it('rejects a valid body above 4 KB that arrived without a progress event', async () => {
    const text = JSON.stringify(version).padEnd(4097);
    const { client } = setUpClient(() => Promise.resolve({ statusCode: 200, text }));

    await expect(client.fetchVersion()).rejects.toMatchObject({ reason: 'invalidResponse' });
  });
});

describe('download', () => {
  it('requests the given version', async () => {
    const { downloadSnapshot, downloadText } = setUpClient();

    await downloadSnapshot();

    expect(downloadText.mock.calls[0]?.[0]).toBe(
      `https://backend.test/db/snapshot?version=${version.version}`,
    );
  });

  it('reports progress as a fraction of sizeBytes, at most 1', async () => {
    const { downloadSnapshot, onProgress } = setUpClient((_url, options) => {
      [250, 1500].forEach((receivedBytes) => options.onProgress(receivedBytes));
      return Promise.resolve(snapshotResponse);
    });

    await downloadSnapshot();

    expect(onProgress.mock.calls).toEqual([[0.25], [1], [1]]);
  });

  it('aborts once the received bytes pass the limit', async () => {
    const { downloadSnapshot, getSignal } = setUpClient((_url, options) => {
      options.onProgress(MAX_SNAPSHOT_BYTES + 1);
      return createPendingPromise();
    });

    await expect(downloadSnapshot()).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(getSignal()?.aborted).toBe(true);
  });

  it('rejects a body above the limit that arrived without a progress event', async () => {
    const text = ' '.repeat(MAX_SNAPSHOT_BYTES + 1);
    const { downloadSnapshot } = setUpClient(() => Promise.resolve({ statusCode: 200, text }));

    await expect(downloadSnapshot()).rejects.toMatchObject({ reason: 'tooLarge' });
  });

  it('rejects a body of another version', async () => {
    await expect(setUpClient().downloadSnapshot({ version: 'other' })).rejects.toMatchObject({
      reason: 'invalidResponse',
    });
  });

  it('reports a disk that fills up during the download', async () => {
    const { downloadSnapshot } = setUpClient(() =>
      Promise.reject(new Error('write failed: ENOSPC')),
    );

    await expect(downloadSnapshot()).rejects.toMatchObject({ reason: 'storageFull' });
  });

  it.each([
    [false, 'invalidResponse'],
    [true, 'offline'],
  ])(
    'reports a connection lost in the body with isOffline %p as %s',
    async (isOfflineAfterError, reason) => {
      const { downloadSnapshot, isOffline } = setUpClient((_url, options) => {
        options.onProgress(500);
        return Promise.reject(new Error('unexpected end of stream'));
      });
      isOffline.mockResolvedValueOnce(false).mockResolvedValue(isOfflineAfterError);

      await expect(downloadSnapshot()).rejects.toMatchObject({ reason });
    },
  );
});

describe('timeout', () => {
  beforeEach(() => {
    jest.useFakeTimers();
  });

  afterEach(() => {
    jest.useRealTimers();
  });

  it('ends a version request that never settles', async () => {
    const failure = setUpClient(createPendingPromise)
      .client.fetchVersion()
      .catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(await failure).toMatchObject({ reason: 'timeout' });
  });

  it('keeps waiting for a download until 30 s have passed', async () => {
    const { downloadSnapshot, getSignal } = setUpClient(createPendingPromise);
    downloadSnapshot().catch(() => undefined);

    await jest.advanceTimersByTimeAsync(29_999);

    expect(getSignal()?.aborted).toBe(false);
  });

  it('aborts a download that has not settled after 30 s', async () => {
    const { downloadSnapshot, getSignal } = setUpClient(createPendingPromise);
    const failure = downloadSnapshot().catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(getSignal()?.aborted).toBe(true);
    expect(await failure).toMatchObject({ reason: 'timeout' });
  });

  it('ignores progress that arrives after it', async () => {
    const { downloadSnapshot, onProgress } = setUpClient((_url, options) => {
      setTimeout(() => options.onProgress(500), 31_000);
      return createPendingPromise();
    });
    const failure = downloadSnapshot().catch((error: unknown) => error);

    await jest.advanceTimersByTimeAsync(31_000);
    await failure;

    expect(onProgress).not.toHaveBeenCalled();
  });

  it('is cleared when the request ends', async () => {
    const { client, downloadText } = setUpClient();
    downloadText.mockResolvedValue({ statusCode: 200, text: JSON.stringify(version) });

    await client.fetchVersion();

    expect(jest.getTimerCount()).toBe(0);
  });
});
