import { screen, waitFor } from '@testing-library/react-native';

import { pressControl } from './renderApp';

/** Confirms the dialog, and waits until the squad's card has unmounted. */
export async function deleteSquad(name: string) {
  await pressControl(`Options for ${name}`);
  await pressControl('Delete');
  await screen.findByRole('button', { name: 'Cancel' });
  await pressControl('Delete');
  await waitFor(() => expect(screen.queryByRole('button', { name })).not.toBeOnTheScreen());
}
