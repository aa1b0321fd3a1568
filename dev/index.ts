import { createElement } from 'react';
import { AppRegistry, DevSettings, NativeModules } from 'react-native';

import { App } from '../App';
import appManifest from '../app.json';
import { createNativeServices } from '../src/services/native/createNativeServices';
import { createFakeAdSlot } from './fakes/createFakeAdSlot';
import { createFakeBilling } from './fakes/createFakeBilling';
import { createDeviceSwitches } from './fakes/deviceSwitches';
import { FAKE_SERVER_PORT } from './fakes/fakeServerSwitches';
import {
  createAdControl,
  createBillingControls,
  createServerControls,
  type SwitchControl,
} from './fakes/switchControls';

/** The fake server runs on the machine that served the bundle. */
function getFakeServerUrl(): string {
  const sourceCode = NativeModules.SourceCode as { getConstants: () => { scriptURL: string } };
  return sourceCode
    .getConstants()
    .scriptURL.replace(/^(https?:\/\/[^/:]+).*$/, `$1:${FAKE_SERVER_PORT}`);
}

/** Each press of the menu item selects the next option and logs it. */
function addDevMenuItem({
  label,
  optionNames,
  getSelectedName,
  selectOption,
}: SwitchControl): void {
  DevSettings.addMenuItem(`Fakes: ${label} (${optionNames.join(' → ')})`, () => {
    const nextIndex = (optionNames.indexOf(getSelectedName() ?? '') + 1) % optionNames.length;
    selectOption(optionNames[nextIndex] ?? '');
    console.info(`${label}: ${getSelectedName()}`);
  });
}

const billing = createFakeBilling();
const deviceSwitches = createDeviceSwitches();
const backendUrl = getFakeServerUrl();
const services = {
  ...createNativeServices(),
  billing,
  adSlot: createFakeAdSlot(deviceSwitches),
  backendUrl,
};

[...createBillingControls(billing.switches), createAdControl(deviceSwitches)].forEach(
  addDevMenuItem,
);
void createServerControls(backendUrl).then((controls) => controls.forEach(addDevMenuItem));

AppRegistry.registerComponent(appManifest.name, () => () => createElement(App, { services }));
