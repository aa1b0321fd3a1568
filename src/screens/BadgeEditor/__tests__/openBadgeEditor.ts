import { screen } from '@testing-library/react-native';

import { buildSquad } from '../../../../test/builders';
import { flushPendingWork, pressControl, renderApp } from '../../../../test/renderApp';

export async function openBadgeEditor(squad = buildSquad()) {
  const app = await renderApp({ squads: [squad] });
  await pressControl(squad.name);
  await pressControl('Badge');
  await screen.findByRole('button', { name: 'Save badge' });
  return { ...app, loadStoredBadge: async () => (await app.loadStoredSquads())[0].badge };
}

/** Saves, and waits until the squad editor is the focused screen. */
export async function saveBadge() {
  await pressControl('Save badge');
  await screen.findByTestId('board');
  await flushPendingWork();
}
