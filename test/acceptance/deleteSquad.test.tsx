import { screen } from '@testing-library/react-native';

import { buildSquad } from '../builders';
import { renderApp } from '../renderApp';
import { deleteSquad } from '../squadListActions';

it('acceptance check 12: deleting a squad after confirmation removes it', async () => {
  const app = await renderApp({
    squads: [buildSquad({ id: 'a', name: 'First' }), buildSquad({ id: 'b', name: 'Second' })],
  });

  await deleteSquad('First');

  expect(await app.loadStoredSquads()).toMatchObject([{ name: 'Second' }]);
  expect(screen.queryByRole('button', { name: 'First' })).toBeNull();
});

it('acceptance check 12: deleting the last squad shows the empty state', async () => {
  await renderApp({ squads: [buildSquad({ name: 'Only' })] });

  await deleteSquad('Only');

  expect(await screen.findByText(/create your first squad/i)).toBeVisible();
});
