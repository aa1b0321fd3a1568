import { screen, waitFor } from '@testing-library/react-native';

import { buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import {
  dragPlayer,
  getSlotIndex,
  launchEditor,
  runAccessibilityAction,
  touchPlayer,
} from '../../../../test/editorActions';
import { pressControl } from '../../../../test/renderApp';

const LB = getSlotIndex('4-3-3', 'LB');
const RB = getSlotIndex('4-3-3', 'RB');
const starters = buildPlayers(11);
const bench = buildPlayers(3, 'substitute');
const squad = buildSquad({ starters, bench });

function listVisibleHighlights() {
  return screen
    .getAllByTestId('drop-highlight')
    .filter((highlight) => highlight.props.jestAnimatedStyle.value.opacity === 1);
}

it('moves a starter to an empty slot', async () => {
  const { loadSquad } = await launchEditor(buildSquad({ starters: starters.slice(0, 2) }));

  await dragPlayer('player-2', 'RB');

  const { slots } = await loadSquad();
  expect([slots[LB].playerId, slots[RB].playerId]).toEqual([null, 'player-2']);
});

it('swaps a starter with the bench player they are dropped on', async () => {
  const { loadSquad } = await launchEditor(squad);

  await dragPlayer('player-2', { benchIndex: 1 });

  const { slots, benchPlayerIds } = await loadSquad();
  expect(slots[LB].playerId).toBe('substitute-2');
  expect(benchPlayerIds).toEqual(['substitute-1', 'player-2', 'substitute-3']);
});

it('benches a starter who is dropped on the rest of the bench', async () => {
  const { loadSquad } = await launchEditor(squad);

  await dragPlayer('player-2', 'bench');

  const { slots, benchPlayerIds } = await loadSquad();
  expect(slots[LB].playerId).toBeNull();
  expect(benchPlayerIds).toContain('player-2');
});

it('changes nothing when the gesture is cancelled over a slot', async () => {
  const { loadSquad } = await launchEditor(squad);
  const gestureController = await touchPlayer('player-2');
  await gestureController.moveTo('RB');

  await gestureController.cancel();

  expect((await loadSquad()).slots).toEqual(squad.slots);
});

it('changes nothing when the pointer leaves a slot and is released outside the pitch', async () => {
  const { loadSquad } = await launchEditor(squad);
  const gestureController = await touchPlayer('player-2');
  await gestureController.moveTo('RB');
  await gestureController.moveTo({ x: 200, y: -40 });

  await gestureController.release();

  expect((await loadSquad()).slots).toEqual(squad.slots);
});

it('ignores a second pointer during a drag', async () => {
  const { loadSquad } = await launchEditor(squad);
  const firstGestureController = await touchPlayer('player-2');
  await firstGestureController.moveTo('RB');

  await dragPlayer('player-1', 'ST');
  await firstGestureController.release();

  const { slots } = await loadSquad();
  expect([slots[0].playerId, slots[RB].playerId]).toEqual(['player-1', 'player-2']);
});

it('allows a new drag after the dragged player has left the squad', async () => {
  const { loadSquad } = await launchEditor(squad);
  const gestureController = await touchPlayer('player-1');
  await gestureController.moveTo('ST');
  await runAccessibilityAction('slot-GK', 'remove');

  await dragPlayer('player-2', 'RB');

  expect((await loadSquad()).slots[RB].playerId).toBe('player-2');
});

it('highlights the slot under the pointer', async () => {
  await launchEditor(squad);
  const gestureController = await touchPlayer('player-2');

  await gestureController.moveTo('RB');

  await waitFor(() => expect(listVisibleHighlights()).toHaveLength(1));
});

it('plays haptic feedback over a target and on the swap', async () => {
  const { fakes } = await launchEditor(squad);

  await dragPlayer('player-2', 'RB');

  expect(fakes.playFeedback.mock.calls).toEqual([['selection'], ['impact']]);
});

it('changes nothing when the Start or Backup prompt is closed', async () => {
  const { loadSquad } = await launchEditor(squad);
  await dragPlayer('substitute-1', 'LB');

  await pressControl('Close');

  expect((await loadSquad()).slots).toEqual(squad.slots);
});

it('unlinks a backup of LB and RB from both slots when they start at LB', async () => {
  const { loadSquad } = await launchEditor(
    buildSquad({
      starters,
      bench: [buildPlayer({ id: 'a' })],
      backupIdsBySlotIndex: { [LB]: ['a'], [RB]: ['a'] },
    }),
  );

  await dragPlayer('a', 'LB');
  await pressControl('Start');

  const { slots, benchPlayerIds } = await loadSquad();
  expect(slots[LB].playerId).toBe('a');
  expect(slots.flatMap((slot) => slot.backupPlayerIds)).toEqual([]);
  expect(benchPlayerIds).toEqual(['player-2']);
});

it('disables Backup for a player who already backs up the slot', async () => {
  await launchEditor(
    buildSquad({ starters, bench, backupIdsBySlotIndex: { [LB]: ['substitute-1'] } }),
  );

  await dragPlayer('substitute-1', 'LB');

  expect(await screen.findByRole('button', { name: 'Backup' })).toBeDisabled();
});
