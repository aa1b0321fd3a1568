import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { render, renderHook, screen } from '@testing-library/react-native';
import { Appearance, Dimensions, Linking } from 'react-native';
import { trigger } from 'react-native-haptic-feedback';

import { createNativeServices } from '../createNativeServices';

jest.mock('react-native/Libraries/Utilities/Appearance', () => ({ setColorScheme: jest.fn() }));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock('@react-native-camera-roll/camera-roll', () => ({}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn(), refresh: jest.fn() }));
jest.mock('react-native-fs', () => ({}));
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-linear-gradient', () => 'LinearGradient');
jest.mock('react-native-localize', () => jest.requireActual('react-native-localize/mock'));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('../specs/NativeBilling', () => ({}));

const services = createNativeServices();

describe('createNativeServices', () => {
  it('reads back a stored value', async () => {
    await services.keyValueStorage.setItem('units', 'metric');

    expect(await services.keyValueStorage.getItem('units')).toBe('metric');
  });

  it.each([
    { isConnected: false, isOffline: true },
    { isConnected: true, isOffline: false },
    { isConnected: null, isOffline: false },
  ])('maps isConnected $isConnected to isOffline $isOffline', async (row) => {
    const state = { isConnected: row.isConnected, isInternetReachable: false } as NetInfoState;
    jest.mocked(NetInfo.refresh).mockResolvedValue(state);

    expect(await services.networkMonitor.isOffline()).toBe(row.isOffline);
  });

  it('turns the third-party reachability probe off', () => {
    expect(jest.mocked(NetInfo.configure).mock.lastCall?.[0].reachabilityShouldRun?.()).toBe(false);
  });

  it.each([
    ['selection', 'selection'],
    ['impact', 'impactMedium'],
  ] as const)('plays %s feedback as %s', (kind, expectedType) => {
    services.haptics.playFeedback(kind);

    expect(trigger).toHaveBeenLastCalledWith(expectedType);
  });

  it("reads the device's languages, region, currencies and units", () => {
    expect(services.deviceLocale).toEqual({
      languageCodes: ['en', 'fr'],
      regionCode: 'US',
      currencyCodes: ['USD', 'EUR'],
      usesMetricSystem: true,
    });
  });

  it('creates distinct ids', () => {
    expect(services.createId()).not.toBe(services.createId());
  });

  it('creates ids that are safe in file names', () => {
    expect(services.createId()).toMatch(/^[\w-]{21}$/);
  });

  it("opens the app's system settings", async () => {
    await services.openAppSettings();

    expect(Linking.openSettings).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['system', 'unspecified'],
    ['light', 'light'],
    ['dark', 'dark'],
  ] as const)('applies the %s appearance as the %s color scheme', (appearance, expectedScheme) => {
    services.applyAppearance(appearance);

    expect(Appearance.setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
  });

  it('reports the system text scale', () => {
    const { result } = renderHook(services.useTextScale);

    expect(result.current).toBe(Dimensions.get('window').fontScale);
  });

  it('fills the parent with a gradient', () => {
    render(<services.GradientBackground colors={['#0A7A3A', '#141412']} />);

    expect(screen.root).toHaveProp('colors', ['#0A7A3A', '#141412']);
    expect(screen.root).toHaveStyle({ position: 'absolute', top: 0, bottom: 0 });
  });
});
