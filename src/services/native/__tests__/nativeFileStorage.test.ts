import type { DownloadFileOptions } from 'react-native-fs';

import { nativeFileStorage } from '../nativeFileStorage';
import { clearFileSystem, fakeFileSystem, files } from './fakeFileSystem';
import { PLATFORMS, setPlatform } from './setPlatform';

jest.mock('react-native-fs', () => jest.requireActual('./fakeFileSystem').fakeFileSystem);

const SNAPSHOT_URL = 'https://backend.example/db/snapshot';
const JOB_ID = 7;

function setDownload(runDownload: (options: DownloadFileOptions) => Promise<number>) {
  fakeFileSystem.downloadFile.mockImplementation((options: DownloadFileOptions) => ({
    jobId: JOB_ID,
    promise: runDownload(options).then((statusCode) => ({ statusCode })),
  }));
}

function setSuccessfulDownload(text: string) {
  setDownload(async ({ toFile }) => {
    files.set(toFile, text);
    return 200;
  });
}

function downloadText({ signal = new AbortController().signal, onProgress = jest.fn() } = {}) {
  return nativeFileStorage.downloadText(SNAPSHOT_URL, { signal, onProgress });
}

describe.each(PLATFORMS)('nativeFileStorage on %s', (platform) => {
  beforeEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
    setPlatform(platform);
    clearFileSystem();
    jest
      .spyOn(globalThis, 'fetch')
      .mockImplementation(async (uri) => new Response(files.get(`${uri}`.replace('file://', ''))));
  });

  it('returns the downloaded text', async () => {
    setSuccessfulDownload('Gündoğan');

    expect(await downloadText()).toEqual({ statusCode: 200, text: 'Gündoğan' });
  });

  it('deletes the temporary file after reading it', async () => {
    setSuccessfulDownload('{}');

    await downloadText();

    expect(files.size).toBe(0);
  });

  it('deletes a file left by an interrupted download', async () => {
    files.set('/cache/downloads/squadsheet-1-abcd.json', '{"players');
    setSuccessfulDownload('{}');

    await downloadText();

    expect(files.size).toBe(0);
  });

  it('resolves with empty text for an error status, which writes no file', async () => {
    setDownload(async () => 503);

    expect(await downloadText()).toEqual({ statusCode: 503, text: '' });
  });

  it('rejects and deletes the partial file when the connection drops', async () => {
    setDownload(async ({ toFile }) => {
      files.set(toFile, '{"players');
      throw new Error('Connection reset');
    });

    await expect(downloadText()).rejects.toThrow('Connection reset');
    expect(files.size).toBe(0);
  });

  it('rejects when a lost connection is reported only as resumable', async () => {
    setDownload(({ resumable }) => new Promise(() => queueMicrotask(() => resumable?.())));

    await expect(downloadText()).rejects.toThrow('was interrupted');
  });

  it('reports the received bytes', async () => {
    const onProgress = jest.fn();
    setDownload(async ({ begin, progress }) => {
      if (platform === 'android' || begin) {
        progress?.({ jobId: JOB_ID, contentLength: -1, bytesWritten: 4096 });
      }
      return 200;
    });

    await downloadText({ onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(4096);
  });

  it('stops the native download on an abort', async () => {
    const controller = new AbortController();
    setDownload(async () => {
      await Promise.resolve();
      controller.abort();
      throw new Error('Download has been aborted');
    });

    await expect(downloadText({ signal: controller.signal })).rejects.toThrow('aborted');
    expect(fakeFileSystem.stopDownload).toHaveBeenCalledWith(JOB_ID);
  });

  it('starts no download when the signal is already aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    await expect(downloadText({ signal: controller.signal })).rejects.toThrow('aborted');
    expect(fakeFileSystem.downloadFile).not.toHaveBeenCalled();
  });

  it('reports the free space', async () => {
    expect(await nativeFileStorage.getFreeBytes()).toBe(5e9);
  });

  it('lists no photos on a fresh install', async () => {
    expect(await nativeFileStorage.listPhotoFileNames()).toEqual([]);
  });

  it('lists an imported photo', async () => {
    files.set('/tmp/picked.heic', 'pixels');

    await nativeFileStorage.importPhoto('file:///tmp/picked.heic', 'badge.jpg');

    expect(await nativeFileStorage.listPhotoFileNames()).toEqual(['badge.jpg']);
  });

  it('replaces a photo of the same name', async () => {
    files.set('/documents/photos/badge.jpg', 'old pixels');
    files.set('/tmp/picked.jpg', 'new pixels');

    await nativeFileStorage.importPhoto('file:///tmp/picked.jpg', 'badge.jpg');

    expect(files.get('/documents/photos/badge.jpg')).toBe('new pixels');
  });

  it('resolves a photo name against the current document directory', () => {
    expect(nativeFileStorage.getPhotoUri('badge.jpg')).toBe('file:///documents/photos/badge.jpg');
  });

  it('deletes a photo', async () => {
    files.set('/documents/photos/badge.jpg', 'pixels');

    await nativeFileStorage.deletePhoto('badge.jpg');

    expect(files.size).toBe(0);
  });

  it('accepts the deletion of a missing photo', async () => {
    await expect(nativeFileStorage.deletePhoto('missing.jpg')).resolves.toBeUndefined();
  });
});
