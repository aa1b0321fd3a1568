import { Platform } from 'react-native';

export const PLATFORMS = ['ios', 'android'] as const;

/** Lasts until jest.restoreAllMocks(). */
export function setPlatform(platform: (typeof PLATFORMS)[number], version = 36) {
  jest.replaceProperty(Platform, 'OS', platform);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}
