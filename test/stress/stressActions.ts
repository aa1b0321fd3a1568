import { act, fireEvent, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { FREE_ENTITLEMENT } from '../../dev/fakes/createFakeBilling';
import { buildPlayer, buildSquad } from '../builders';
import { openBenchPicker } from '../pickerActions';
import { flushPendingWork, pressControl, type renderApp } from '../renderApp';

type TestApp = Awaited<ReturnType<typeof renderApp>>;

export const CUSTOM_PLAYER = buildPlayer({ source: 'custom', name: 'Sam Custom', kitNumber: 7 });

/** "Current team", with CUSTOM_PLAYER in goal. */
export const SQUAD = buildSquad({ starters: [CUSTOM_PLAYER] });

export async function openSquadAction(actionName: 'Rename' | 'Duplicate' | 'Delete') {
  await pressControl(`Options for ${SQUAD.name}`);
  await pressControl(actionName);
}

export async function openDeleteDialog() {
  await openSquadAction('Delete');
  await screen.findByRole('button', { name: 'Cancel' });
}

export async function openBadgeEditor() {
  await pressControl(SQUAD.name);
  await pressControl('Badge');
}

export async function openNewPlayerForm() {
  await openBenchPicker(SQUAD.name);
  await pressControl('Add custom player');
}

export async function openEditPlayerForm() {
  await openBenchPicker(SQUAD.name);
  await pressControl(`Edit ${CUSTOM_PLAYER.name}`);
  await screen.findByLabelText('Name');
}

export async function pressControls(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressControl(name);
  }
}

/** Presses a button twice before the app can render, and once more after it has rendered. */
export async function triplePressControl(name: string | RegExp) {
  const control = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await act(async () => fireEvent.press(control));
  await flushPendingWork();
}

/** The names of the mounted routes, bottom first. */
export function getRouteNames(): string[] {
  const navigator = screen.UNSAFE_root.find(({ props }) => props.state?.type === 'stack');
  return navigator.props.state.routes.map(({ name }) => name);
}

export async function expirePro({ fakes }: Pick<TestApp, 'fakes'>) {
  await act(async () => fakes.billing.switches.setState({ entitlement: FREE_ENTITLEMENT }));
  await flushPendingWork();
}

/** Clear the AppState.addEventListener mock before launch, so that only this app is notified. */
export async function changeAppState(appState: AppStateStatus) {
  const { calls } = jest.mocked(AppState.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener(appState)));
}
