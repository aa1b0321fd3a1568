import { screen } from '@testing-library/react-native';

import { buildPlayers, buildSquad } from '../../../../test/builders';
import { openEditor } from '../../../../test/editorActions';
import { pressControl, renderApp } from '../../../../test/renderApp';

async function fillSlotsFromBench() {
  const squad = buildSquad({ bench: buildPlayers(3) });
  const app = await renderApp({ squads: [squad] });
  await openEditor(squad.name);
  await pressControl('Fill empty slots');
  return async () => (await app.loadStoredSquads())[0];
}

it('starts the bench players', async () => {
  const loadSquad = await fillSlotsFromBench();

  expect((await loadSquad()).benchPlayerIds).toEqual([]);
});

it('hides the button once no slot can be filled', async () => {
  await fillSlotsFromBench();

  expect(screen.queryByRole('button', { name: 'Fill empty slots' })).toBeNull();
});

it('is one undo step', async () => {
  const loadSquad = await fillSlotsFromBench();

  await pressControl('Undo');

  expect((await loadSquad()).benchPlayerIds).toHaveLength(3);
});
