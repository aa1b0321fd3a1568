import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../App';
import { PRO_ENTITLEMENT } from '../dev/fakes/createFakeBilling';
import type { DeviceSwitches } from '../dev/fakes/deviceSwitches';
import { createSquadRepository } from '../src/api/database/squadRepository';
import type { DeviceLocale } from '../src/services/deviceLocale';
import { createTestServices } from './createTestServices';
import { getRealSnapshot, seedDatabase, type SeedOptions } from './seedDatabase';

export interface RenderOptions extends SeedOptions {
  isPro?: boolean;
  device?: Partial<DeviceSwitches>;
  deviceLocale?: DeviceLocale;
  /** Runs before the first render, to change the fakes or the services. */
  beforeLaunch?: (testServices: ReturnType<typeof createTestServices>) => void | Promise<void>;
}

/** What a ref to a host element holds. Jest has no layout engine, so it measures nothing. */
function createNodeMock() {
  return { measure() {}, measureLayout() {}, setNativeProps() {} };
}

/** Lets queued storage work and the renders that follow it finish. */
export async function flushPendingWork() {
  await act(() => new Promise((resolve) => setTimeout(resolve, 0)));
}

/** Waits for the enabled control with this role and label, and presses it. */
export async function pressControl(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name, disabled: false });
  await act(async () => fireEvent.press(control));
}

/** Launches the real navigator, stores and SQL on in-memory fakes, and waits for the first screen. */
export async function renderApp({
  isPro,
  device,
  deviceLocale,
  beforeLaunch,
  ...seedOptions
}: RenderOptions = {}) {
  const { sqlDatabase } = await seedDatabase(seedOptions);
  const { services, fakes } = createTestServices(sqlDatabase, getRealSnapshot(), deviceLocale);
  const squadRepository = createSquadRepository(sqlDatabase);
  fakes.device.setState(device ?? {});
  if (isPro) {
    fakes.billing.switches.setState({ entitlement: PRO_ENTITLEMENT });
  }
  await beforeLaunch?.({ services, fakes });

  async function launchApp() {
    render(<App services={services} />, { createNodeMock });
    await waitFor(() => expect(screen.queryAllByRole('heading')).not.toHaveLength(0));
    await flushPendingWork();
  }
  await launchApp();

  return {
    services,
    fakes,
    /** Restarts the app on the same storage. */
    async relaunch() {
      await flushPendingWork();
      screen.unmount();
      await launchApp();
    },
    /** Every squad as SQLite holds it, oldest first. */
    async loadStoredSquads() {
      await flushPendingWork();
      const summaries = await squadRepository.listSummaries();
      return squadRepository.loadSquads(summaries.map(({ id }) => id));
    },
  };
}
