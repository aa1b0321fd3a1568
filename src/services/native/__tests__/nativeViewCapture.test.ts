import type { View } from 'react-native';
import { captureRef, releaseCapture } from 'react-native-view-shot';

import { nativeViewCapture, RETAINED_EXPORT_COUNT } from '../nativeViewCapture';
import { clearFileSystem, files } from './fakeFileSystem';
import { setPlatform } from './setPlatform';

jest.mock('react-native-fs', () => jest.requireActual('./fakeFileSystem').fakeFileSystem);
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn(), releaseCapture: jest.fn() }));

const view = {} as View;

function capturePng() {
  return nativeViewCapture.capturePng(view, 1080, 1350);
}

describe.each([
  { platform: 'ios', capturedUri: '/tmp/capture.png' },
  { platform: 'android', capturedUri: 'file:///tmp/capture.png' },
] as const)('nativeViewCapture on $platform', ({ platform, capturedUri }) => {
  beforeEach(() => {
    jest.restoreAllMocks();
    jest.clearAllMocks();
    setPlatform(platform);
    clearFileSystem();
    files.set('/tmp/capture.png', 'pixels');
    jest.mocked(captureRef).mockResolvedValue(capturedUri);
  });

  it('requests the size in pixels', async () => {
    await capturePng();

    expect(captureRef).toHaveBeenCalledWith(view, {
      width: 1080,
      height: 1350,
      sizeUnit: 'px',
      format: 'png',
    });
  });

  it('returns the file URI of a copy in the internal cache', async () => {
    const uri = await capturePng();

    expect(uri).toMatch(/^file:\/\/\/cache\/exports\/squadsheet-[\w-]+\.png$/);
    expect(files.get(uri.replace('file://', ''))).toBe('pixels');
  });

  it('releases the original capture', async () => {
    await capturePng();

    expect(releaseCapture).toHaveBeenCalledWith(capturedUri);
  });

  it('releases the original capture when the copy fails', async () => {
    files.clear();

    await expect(capturePng()).rejects.toThrow('ENOENT');
    expect(releaseCapture).toHaveBeenCalledWith(capturedUri);
  });

  it('keeps only the newest exports', async () => {
    const uris = [];
    for (let exportIndex = 0; exportIndex < 10; exportIndex++) {
      jest.spyOn(Date, 'now').mockReturnValue(1_800_000_000_000 + exportIndex);
      uris.push(await capturePng());
    }

    const remainingUris = uris.filter((uri) => files.has(uri.replace('file://', '')));
    expect(remainingUris).toEqual(uris.slice(-(RETAINED_EXPORT_COUNT + 1)));
  });
});
