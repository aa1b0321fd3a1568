import { createRoot } from 'react-dom/client';

import { App } from '../../App';
import { FONT_FAMILIES, HostComponentsContext } from '../../src/design-system';
import { createFakeAdSlot } from '../fakes/createFakeAdSlot';
import { createFakeBilling } from '../fakes/createFakeBilling';
import { applyDeviceSwitches, createDeviceSwitches } from '../fakes/deviceSwitches';
import { createHostComponents } from './createHostComponents';
import { LanguageSwitch } from './LanguageSwitch';
import { persistSwitches } from './previewSwitches';
import { createBrowserServices } from './services/createBrowserServices';
import { preventScrollDuringDrag } from './preventScrollDuringDrag';
import { suppressClickAfterDrag } from './suppressClickAfterDrag';

const billing = createFakeBilling();
const deviceSwitches = createDeviceSwitches();
persistSwitches('preview.billing', billing.switches);
persistSwitches('preview.device', deviceSwitches);
window.previewSwitches = { billing: billing.switches, device: deviceSwitches };

const [browserServices] = await Promise.all([
  createBrowserServices(),
  ...Object.values(FONT_FAMILIES).map((family) => document.fonts.load(`16px ${family}`)),
]);
const services = applyDeviceSwitches(
  { ...browserServices, billing, adSlot: createFakeAdSlot(deviceSwitches) },
  deviceSwitches,
);

suppressClickAfterDrag();
preventScrollDuringDrag();
createRoot(document.getElementById('root') as HTMLElement).render(
  <HostComponentsContext value={createHostComponents(services.useTextScale)}>
    <App services={services}>
      <LanguageSwitch />
    </App>
  </HostComponentsContext>,
);
