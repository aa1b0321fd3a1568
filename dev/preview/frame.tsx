import { useEffect, useReducer, type ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { FAKE_SERVER_PORT } from '../fakes/fakeServerSwitches';
import {
  createBillingControls,
  createDeviceControls,
  createServerControls,
  type SwitchControl,
} from '../fakes/switchControls';
import type { PreviewSwitches } from './previewSwitches';

const serverControls = await createServerControls(
  `http://${location.hostname}:${FAKE_SERVER_PORT}`,
);
const root = createRoot(document.getElementById('switches') as HTMLElement);
const appFrame = document.querySelector('iframe') as HTMLIFrameElement;

function SwitchPanel({ switches }: { switches: PreviewSwitches }): ReactElement {
  const [, rerender] = useReducer((renderCount: number) => renderCount + 1, 0);
  useEffect(() => switches.billing.subscribe(rerender), [switches]);
  const controlsByGroup: Record<string, SwitchControl[]> = {
    Device: createDeviceControls(switches.device),
    Store: createBillingControls(switches.billing),
    'Player database': serverControls,
  };
  return (
    <>
      {Object.entries(controlsByGroup).map(([group, controls]) => (
        <section key={group}>
          <h2>{group}</h2>
          {controls.map((control) => (
            <label key={control.label}>
              {control.label}
              <select
                value={control.getSelectedName()}
                onChange={(event) => {
                  control.selectOption(event.target.value);
                  rerender();
                }}
              >
                {control.optionNames.map((name) => (
                  <option key={name}>{name}</option>
                ))}
              </select>
            </label>
          ))}
        </section>
      ))}
    </>
  );
}

function renderPanel(): void {
  const switches = appFrame.contentWindow?.previewSwitches;
  if (switches) {
    root.render(<SwitchPanel switches={switches} />);
  }
}

appFrame.addEventListener('load', renderPanel);
renderPanel();
