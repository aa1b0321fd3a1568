import { act, fireEvent, screen } from '@testing-library/react-native';

import { openEditor } from './editorActions';
import { flushPendingWork, pressControl } from './renderApp';

/** Waits for the field with this label and replaces its text. */
export async function typeText(label: string, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
  await flushPendingWork();
}

export async function openBenchPicker(squadName: string) {
  await openEditor(squadName);
  await pressControl('Add to bench');
}

export async function openClubPreview(squadName: string, clubName: string) {
  await openEditor(squadName);
  await pressControl('Auto-fill');
  await typeText('Club or national team', clubName);
  await pressControl(new RegExp(`^${clubName},`));
}

/** Presses a control twice before the app can render. */
export async function doublePressControl(name: string | RegExp) {
  const control = await screen.findByRole('button', { name, disabled: false });
  await act(async () => {
    fireEvent.press(control);
    fireEvent.press(control);
  });
  await flushPendingWork();
}
