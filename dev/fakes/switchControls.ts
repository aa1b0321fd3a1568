import { createStore, type StoreApi } from 'zustand';

import {
  FREE_ENTITLEMENT,
  PRO_ENTITLEMENT,
  SUSPENDED_ENTITLEMENT,
  type FakeBillingSwitches,
} from './createFakeBilling';
import type { DeviceSwitches } from './deviceSwitches';
import { FAKE_SERVER_FAILURES, type FakeServerSwitches } from './fakeServerSwitches';

/** One switch of a fake, for the preview's panel and the phone's dev menu. */
export interface SwitchControl {
  label: string;
  optionNames: string[];
  getSelectedName: () => string | undefined;
  selectOption: (name: string) => void;
}

const BOOLEAN_OPTIONS = { off: false, on: true };
const DELAYS_MS = { none: 0, '3 s': 3000, '35 s': 35_000 };

function createControl<State, Key extends keyof State>(
  label: string,
  store: StoreApi<State>,
  key: Key,
  options: Record<string, State[Key]>,
): SwitchControl {
  const optionNames = Object.keys(options);
  return {
    label,
    optionNames,
    getSelectedName: () => optionNames.find((name) => options[name] === store.getState()[key]),
    selectOption: (name) => store.setState((state) => ({ ...state, [key]: options[name] })),
  };
}

function toOptions<Name extends string>(names: readonly Name[]): Record<string, Name> {
  return Object.fromEntries(names.map((name) => [name, name]));
}

export function createBillingControls(store: StoreApi<FakeBillingSwitches>): SwitchControl[] {
  const entitlements = { free: FREE_ENTITLEMENT, pro: PRO_ENTITLEMENT };
  return [
    {
      ...createControl('Entitlement', store, 'entitlement', {
        ...entitlements,
        suspended: SUSPENDED_ENTITLEMENT,
      }),
      getSelectedName() {
        const { isPro, inactiveReason } = store.getState().entitlement;
        return isPro ? 'pro' : (inactiveReason ?? 'free');
      },
    },
    {
      ...createControl('Restore finds', store, 'restorableEntitlement', entitlements),
      getSelectedName: () => (store.getState().restorableEntitlement?.isPro ? 'pro' : 'free'),
    },
    createControl(
      'Purchase outcome',
      store,
      'purchaseOutcome',
      toOptions([
        'purchased',
        'pending',
        'cancelled',
        'failed',
        'timedOut',
        'unreachable',
      ] as const),
    ),
    createControl('Store reachable', store, 'isReachable', BOOLEAN_OPTIONS),
    createControl('Store delay', store, 'delayMs', DELAYS_MS),
  ];
}

export function createAdControl(store: StoreApi<DeviceSwitches>): SwitchControl {
  return createControl('Ads fail', store, 'isAdFailing', BOOLEAN_OPTIONS);
}

export function createDeviceControls(store: StoreApi<DeviceSwitches>): SwitchControl[] {
  return [
    createControl('Offline', store, 'isOffline', BOOLEAN_OPTIONS),
    createControl('Photo access denied', store, 'isPhotoAccessDenied', BOOLEAN_OPTIONS),
    createControl('Capture fails', store, 'isCaptureFailing', BOOLEAN_OPTIONS),
    createControl('Storage full', store, 'isStorageFull', BOOLEAN_OPTIONS),
    createControl('Text size', store, 'textScale', { '100%': 1, '130%': 1.3, '200%': 2 }),
    createAdControl(store),
    createControl('Release ads', store, 'isHouseAd', BOOLEAN_OPTIONS),
  ];
}

export async function createServerControls(backendUrl: string): Promise<SwitchControl[]> {
  const switchesUrl = `${backendUrl}/dev/switches`;
  const response = await fetch(switchesUrl);
  const switches = (await response.json()) as FakeServerSwitches;
  const store = createStore(() => switches);
  store.subscribe((state) => {
    void fetch(switchesUrl, {
      method: 'PUT',
      headers: { 'Content-Type': 'application/json' },
      body: JSON.stringify(state),
    });
  });
  return [
    createControl('Server failure', store, 'failure', toOptions(FAKE_SERVER_FAILURES)),
    createControl('Server delay', store, 'delayMs', DELAYS_MS),
    createControl('Second version', store, 'isSecondVersion', BOOLEAN_OPTIONS),
  ];
}
