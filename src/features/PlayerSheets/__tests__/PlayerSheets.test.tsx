import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import {
  getSlotIndex,
  launchEditor,
  pressSlot,
  pressSubstitute,
  runAccessibilityAction,
} from '../../../../test/editorActions';
import { pressControl } from '../../../../test/renderApp';

const LB = getSlotIndex('4-3-3', 'LB');
const starters = buildPlayers(11);
const bench = buildPlayers(2, 'substitute');
const squad = buildSquad({ starters, bench });

/** The pitch behind the sheet has controls with the same labels. */
async function pressChoice(name: string) {
  const choice = await within(await screen.findByTestId('choice-list')).findByRole('button', {
    name,
  });
  await act(async () => fireEvent.press(choice));
}

async function typeKitNumber(text: string) {
  await pressSlot('LB');
  await pressControl(/^Kit number,/);
  fireEvent.changeText(await screen.findByLabelText('Kit number'), text);
}

it("shows the player's nation, age, height and value", async () => {
  await launchEditor(squad);

  await pressSlot('LB');

  expect(await screen.findByText('England')).toBeOnTheScreen();
  expect(screen.getByLabelText('Age, 30')).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Height, 180\scm$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Value, €1M')).toBeOnTheScreen();
});

it('reads a missing birth date as unknown', async () => {
  await launchEditor(buildSquad({ starters: [buildPlayer({ birthDate: null })] }));

  await pressSlot('GK');

  expect(await screen.findByLabelText('Age, Unknown')).toBeOnTheScreen();
});

it('sets a status without moving the player', async () => {
  const { loadSquad } = await launchEditor(squad);
  await pressSlot('LB');

  await pressControl('Out of squad', 'radio');

  const { membersById, slots } = await loadSquad();
  expect(membersById['player-2'].status).toBe('outOfSquad');
  expect(slots).toEqual(squad.slots);
});

it('shows how the player counts after an override', async () => {
  await launchEditor(buildSquad({ foreignCount: 1 }));
  await pressSubstitute('foreign-1');

  await pressControl('Domestic', 'radio');

  expect(screen.getByText('Counts as domestic')).toBeOnTheScreen();
});

it('removes the player from the squad', async () => {
  const { loadSquad } = await launchEditor(squad);
  await pressSlot('LB');

  await pressControl('Remove');

  expect((await loadSquad()).membersById).not.toHaveProperty('player-2');
});

it('opens the player picker from Replace', async () => {
  await launchEditor(squad);
  await pressSlot('LB');

  await pressControl('Replace');

  expect(await screen.findByRole('searchbox')).toBeOnTheScreen();
});

it('opens the form of a custom player from Edit', async () => {
  await launchEditor(squad);
  await pressSlot('LB');

  await pressControl('Edit');

  expect(await screen.findAllByDisplayValue('player-2')).not.toHaveLength(0);
});

it('stores a kit number typed in Arabic-Indic digits', async () => {
  const { loadSquad } = await launchEditor(squad);
  await typeKitNumber('٢٣');

  await pressControl('Save');

  expect((await loadSquad()).membersById['player-2'].kitNumber).toBe(23);
});

it('rejects the kit number 100', async () => {
  await launchEditor(squad);

  await typeKitNumber('100');

  expect(screen.getByText('Use a number from 0 to 99.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('swaps two starters through Move to…', async () => {
  const { loadSquad } = await launchEditor(squad);
  await pressSlot('LB');

  await pressControl('Move to…');
  await pressChoice('Right-back, player-5');

  expect((await loadSquad()).slots[LB].playerId).toBe('player-5');
});

it("starts a substitute through the screen reader's move action", async () => {
  const { loadSquad } = await launchEditor(squad);

  await runAccessibilityAction('bench-substitute-1', 'move');
  await pressChoice('Left-back, player-2');
  await pressControl('Start');

  expect((await loadSquad()).slots[LB].playerId).toBe('substitute-1');
});

it("links a backup from the starter's sheet", async () => {
  const { loadSquad } = await launchEditor(squad);
  await pressSlot('LB');

  await pressControl('Add a backup');
  await pressControl('substitute-2, Midfielder', 'checkbox');

  expect((await loadSquad()).slots[LB].backupPlayerIds).toEqual(['substitute-2']);
});

it("unlinks a backup from the substitute's sheet", async () => {
  const { loadSquad } = await launchEditor(
    buildSquad({ starters, bench, backupIdsBySlotIndex: { [LB]: ['substitute-1'] } }),
  );
  await pressSubstitute('substitute-1');

  await pressControl('Unlink substitute-1 from Left-back');

  expect((await loadSquad()).slots[LB].backupPlayerIds).toEqual([]);
});
