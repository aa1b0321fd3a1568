import { NativeModules, Share } from 'react-native';

import { nativeShareSheet } from '../nativeShareSheet';
import { PLATFORMS, setPlatform } from './setPlatform';

// The library's own JavaScript runs in these tests, over a stub of its native module.
jest.mock('react-native-share', () => {
  jest.requireActual('react-native').NativeModules.RNShare = {
    getConstants: () => ({}),
    isBase64File: async () => false,
    open: jest.fn(),
  };
  return jest.requireActual('react-native-share');
});

const IMAGE_URI = 'file:///cache/exports/squad.png';
const open: jest.Mock = NativeModules.RNShare.open;

describe.each(PLATFORMS)('nativeShareSheet on %s', (platform) => {
  beforeEach(() => {
    jest.restoreAllMocks();
    setPlatform(platform);
  });

  it('shares the file as a PNG', async () => {
    open.mockResolvedValue({ success: true, message: '' });

    await nativeShareSheet.shareImage(IMAGE_URI);

    const expectedFile = platform === 'ios' ? { urls: [IMAGE_URI] } : { url: IMAGE_URI };
    expect(open).toHaveBeenLastCalledWith(
      expect.objectContaining({ ...expectedFile, type: 'image/png' }),
    );
  });

  it("shares text through React Native's own module", async () => {
    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });

    await nativeShareSheet.shareText('Line-up');

    expect(share).toHaveBeenCalledWith({ message: 'Line-up' });
  });

  it('resolves when the sheet is dismissed', async () => {
    open.mockResolvedValue({ success: false, message: '' });

    await expect(nativeShareSheet.shareImage(IMAGE_URI)).resolves.toBeUndefined();
  });

  it('rejects when the sheet cannot open', async () => {
    open.mockRejectedValue(new Error('not_available'));

    await expect(nativeShareSheet.shareImage(IMAGE_URI)).rejects.toThrow('not_available');
  });
});
