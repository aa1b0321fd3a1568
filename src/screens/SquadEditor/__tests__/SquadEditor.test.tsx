import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildMember, buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import {
  dragPlayer,
  getSlotIndex,
  launchEditor,
  runAccessibilityAction,
} from '../../../../test/editorActions';
import { pressControl } from '../../../../test/renderApp';

const HIDDEN = { includeHiddenElements: true };
const starters = buildPlayers(11);

it('offers auto-fill for an empty squad', async () => {
  await launchEditor(buildSquad());

  expect(screen.getByRole('button', { name: 'Start from a real club' })).toBeOnTheScreen();
});

it('shows the eleven slots of an empty squad', async () => {
  await launchEditor(buildSquad());

  expect(screen.getAllByRole('button', { name: /, Empty$/ })).toHaveLength(11);
});

it('opens the player picker from an empty slot', async () => {
  await launchEditor(buildSquad());

  await pressControl('Left-back, Empty');

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

it('shows the average age and the total value', async () => {
  await launchEditor(buildSquad({ starters }));

  expect(screen.getByText('Avg age 30.0 · €11M')).toBeOnTheScreen();
});

it('reads a slot as role, name, number, status and backups', async () => {
  const goalkeeper = buildPlayer({ id: 'raya', name: 'David Raya', kitNumber: 22 });
  await launchEditor(
    buildSquad({
      starters: [buildMember({ player: goalkeeper, status: 'injured' })],
      bench: [buildPlayer({ id: 'kepa', name: 'Kepa' })],
      backupIdsBySlotIndex: { 0: ['kepa'] },
    }),
  );

  expect(screen.getByTestId('slot-GK')).toHaveAccessibleName(
    'Goalkeeper, David Raya, Number 22, Injured, Backups: Kepa',
  );
});

it('reads the full name of a starter whose label is truncated', async () => {
  const name = 'W'.repeat(40);
  await launchEditor(buildSquad({ starters: [buildPlayer({ name, shortName: name })] }));

  expect(screen.getByText(/^W+…$/, HIDDEN)).toBeOnTheScreen();
  expect(screen.getByTestId('slot-GK')).toHaveAccessibleName(new RegExp(name));
});

it('gives two players named Yılmaz different labels', async () => {
  const sameSurnamePlayers = ['Barış Yılmaz', 'Rıdvan Yılmaz'].map((id) =>
    buildPlayer({ id, shortName: 'Yılmaz' }),
  );
  await launchEditor(buildSquad({ formationId: '5-3-2', starters: sameSurnamePlayers }));

  expect(screen.getByText('B. Yılmaz', HIDDEN)).toBeOnTheScreen();
  expect(screen.getByText('R. Yılmaz', HIDDEN)).toBeOnTheScreen();
});

it('keeps each role when 4-2-3-1 becomes 5-3-2', async () => {
  const getStarterName = (role) => starters[getSlotIndex('4-2-3-1', role)].name;
  await launchEditor(buildSquad({ formationId: '4-2-3-1', starters }));

  await pressControl('Formation');
  await pressControl('5-3-2', 'radio');

  for (const name of [
    `Goalkeeper, ${getStarterName('GK')}`,
    `Left wing-back, ${getStarterName('LB')}`,
    `Right wing-back, ${getStarterName('RB')}`,
    new RegExp(`^Striker.*, ${getStarterName('ST')}$`),
  ]) {
    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  }
});

it('marks the current formation', async () => {
  await launchEditor(buildSquad({ formationId: '4-4-2' }));

  await pressControl('Formation');

  expect(await screen.findByRole('radio', { name: '4-4-2' })).toBeChecked();
});

it('stores the chosen pitch style', async () => {
  const { loadSquad } = await launchEditor(buildSquad());

  await pressControl('Pitch style');
  await pressControl('Snow', 'radio');

  expect((await loadSquad()).pitchStyleId).toBe('snow');
});

it('disables Undo and Redo before the first edit', async () => {
  await launchEditor(buildSquad({ starters }));

  expect(screen.getByRole('button', { name: 'Undo' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Redo' })).toBeDisabled();
});

it('undoes a swap', async () => {
  await launchEditor(buildSquad({ starters }));
  await dragPlayer('player-2', 'RB');

  await pressControl('Undo');

  expect(screen.getByTestId('slot-LB')).toHaveAccessibleName('Left-back, player-2');
});

it('undoes a pitch style, and keeps the swap before it', async () => {
  const { loadSquad } = await launchEditor(buildSquad({ starters }));
  await dragPlayer('player-2', 'RB');
  const { pitchStyleId, slots } = await loadSquad();
  await pressControl('Pitch style');
  await pressControl('Snow', 'radio');

  await pressControl('Undo');

  expect(await loadSquad()).toMatchObject({ pitchStyleId, slots });
});

it('redoes an undone swap', async () => {
  await launchEditor(buildSquad({ starters }));
  await dragPlayer('player-2', 'RB');
  await pressControl('Undo');

  await pressControl('Redo');

  expect(screen.getByTestId('slot-LB')).toHaveAccessibleName('Left-back, player-5');
});

it('announces a move to screen readers', async () => {
  await launchEditor(buildSquad({ starters }));

  await runAccessibilityAction('slot-LB', 'bench');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'player-2 moved to the bench',
  );
});

it('announces a change of the quota to screen readers', async () => {
  await launchEditor(buildSquad({ foreignCount: 11 }));

  await runAccessibilityAction('bench-foreign-1', 'remove');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    screen.getByTestId('quota-chip').props.accessibilityLabel,
  );
});

it('mounts only the start of a 100-player bench', async () => {
  await launchEditor(buildSquad({ bench: buildPlayers(100) }));

  expect(screen.getAllByTestId(/^bench-player-/).length).toBeLessThan(30);
});
