import type { StoreApi } from 'zustand';

import type { FakeBillingSwitches } from '../fakes/createFakeBilling';
import type { DeviceSwitches } from '../fakes/deviceSwitches';

export interface PreviewSwitches {
  billing: StoreApi<FakeBillingSwitches>;
  device: StoreApi<DeviceSwitches>;
}

declare global {
  interface Window {
    /** Set by the app's frame, for the switch panel and the browser tests. */
    previewSwitches?: PreviewSwitches;
  }
}

/**
 * Persists store under storageKey until signal aborts, as a store account and device settings
 * persist across launches.
 */
export function persistSwitches<State>(
  storageKey: string,
  store: StoreApi<State>,
  signal: AbortSignal,
): void {
  store.setState(JSON.parse(localStorage.getItem(storageKey) ?? '{}') as Partial<State>);
  const unsubscribe = store.subscribe((state) =>
    localStorage.setItem(storageKey, JSON.stringify(state)),
  );
  signal.addEventListener('abort', unsubscribe);
}
