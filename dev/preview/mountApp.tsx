import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { FONT_FAMILIES, HostComponentsContext } from '../../src/design-system';
import { createFakeAdSlot } from '../fakes/createFakeAdSlot';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { applyDeviceSwitches, createDeviceSwitches } from '../fakes/deviceSwitches';
import { HOST_COMPONENTS } from './hostComponents';
import { LanguageSwitch } from './LanguageSwitch';
import { PreferencesWhileFocused } from './PreferencesWhileFocused';
import { persistSwitches } from './previewSwitches';
import { createBrowserServices } from './services/createBrowserServices';

/** Launches the app on the browser's storage. Once signal aborts, the app is unmounted. */
export async function mountApp(signal: AbortSignal): Promise<void> {
  const billing = createFakeBilling();
  const deviceSwitches = createDeviceSwitches();
  persistSwitches('preview.billing', billing.switches, signal);
  persistSwitches('preview.device', deviceSwitches, signal);
  window.previewSwitches = { billing: billing.switches, device: deviceSwitches };

  const [browserServices] = await Promise.all([
    createBrowserServices(signal),
    ...Object.values(FONT_FAMILIES).map((family) => document.fonts.load(`16px ${family}`)),
  ]);
  const services = applyDeviceSwitches(
    { ...browserServices, billing, adSlot: createFakeAdSlot(deviceSwitches) },
    deviceSwitches,
  );

  const root = createRoot(document.getElementById('root') as HTMLElement);
  signal.addEventListener('abort', () => root.unmount());
  root.render(
    <HostComponentsContext value={HOST_COMPONENTS}>
      <App
        services={services}
        screenLayout={(props) => (
          <PreferencesWhileFocused>{props.children}</PreferencesWhileFocused>
        )}
      >
        <LanguageSwitch />
      </App>
    </HostComponentsContext>,
  );
}
