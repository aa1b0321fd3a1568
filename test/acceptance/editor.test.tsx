import { screen, within } from '@testing-library/react-native';

import { getStarters } from '../../src/engine/squad/selectors';
import { buildPlayer, buildPlayers, buildSquad } from '../builders';
import { dragPlayer, getSlotIndex, launchEditor } from '../editorActions';
import { pressControl } from '../renderApp';

const starters = buildPlayers(11);

it('acceptance check 2: dragging slot 1 onto slot 2 swaps the two players', async () => {
  const squad = buildSquad({ formationId: '4-3-3', starters });
  const { loadSquad } = await launchEditor(squad);

  await dragPlayer('player-2', 'LCB');

  expect(screen.getByRole('button', { name: 'Left-back, player-3' })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Centre-back (left), player-2' })).toBeOnTheScreen();
  const storedSquad = await loadSquad();
  expect(storedSquad.slots[1].playerId).toBe('player-3');
  expect(storedSquad.slots[2].playerId).toBe('player-2');
});

it('acceptance check 3: a bench player dragged onto LB as Backup appears under LB', async () => {
  const squad = buildSquad({ starters, bench: [buildPlayer({ id: 'a', name: 'Abbott' })] });
  const { loadSquad } = await launchEditor(squad);

  await dragPlayer('a', 'LB');
  await pressControl('Backup');

  const leftBack = within(await screen.findByTestId('slot-LB'));
  expect(leftBack.getByText('Abbott', { includeHiddenElements: true })).toBeOnTheScreen();
  const storedSquad = await loadSquad();
  expect(storedSquad.slots[getSlotIndex('4-3-3', 'LB')].backupPlayerIds).toEqual(['a']);
  expect(storedSquad.benchPlayerIds).toEqual(['a']);
});

it('acceptance check 11: changing 4-4-2 to 3-5-2 keeps all 11 players on the pitch', async () => {
  const squad = buildSquad({ formationId: '4-4-2', starters });
  const { loadSquad } = await launchEditor(squad);

  await pressControl('Formation');
  await pressControl('3-5-2', 'radio');

  expect(await screen.findAllByRole('button', { name: /, player-\d+$/ })).toHaveLength(11);
  const storedSquad = await loadSquad();
  expect(storedSquad.formationId).toBe('3-5-2');
  expect(getStarters(storedSquad)).toHaveLength(11);
  expect(storedSquad.benchPlayerIds).toEqual([]);
});
