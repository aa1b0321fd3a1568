import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { buildPlayer, buildSquad } from '../../../../test/builders';
import { launchEditor, pressSlot, runAccessibilityAction } from '../../../../test/editorActions';
import { typeText } from '../../../../test/pickerActions';
import { pressControl } from '../../../../test/renderApp';

const starter = buildPlayer({ id: 'starter', kitNumber: 45 });
const substitute = buildPlayer({ id: 'substitute', kitNumber: 9 });
const squad = buildSquad({ starters: [starter], bench: [substitute] });

function getMarker() {
  return within(screen.getByTestId('slot-GK'));
}

it('marks the captain on the pitch', async () => {
  await launchEditor(squad);
  await pressSlot('GK');

  await pressControl('Captain', 'switch');

  expect(
    getMarker().getByTestId('captain-icon', { includeHiddenElements: true }),
  ).toBeOnTheScreen();
});

it("clears captainId through the screen reader's action", async () => {
  const { loadSquad } = await launchEditor({ ...squad, captainId: 'starter' });

  await runAccessibilityAction('slot-GK', 'captain');

  expect((await loadSquad()).captainId).toBeNull();
});

it.each([
  [null, 'starter, Captain'],
  ['starter', 'starter is no longer captain'],
])('announces the captain action when captainId is %s', async (captainId, expectedText) => {
  await launchEditor({ ...squad, captainId });

  await runAccessibilityAction('slot-GK', 'captain');

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(expectedText);
});

it('shows the typed shirt name on the pitch', async () => {
  await launchEditor(squad);
  await pressSlot('GK');
  await pressControl('Name on the shirt, starter');

  await typeText('Name on the shirt', 'The Cat');
  await pressControl('Save');

  expect(getMarker().getByText('The Cat')).toBeOnTheScreen();
});

it('rejects a shirt name of 25 characters', async () => {
  await launchEditor(squad);
  await runAccessibilityAction('slot-GK', 'shirtName');

  await typeText('Name on the shirt', 'a'.repeat(25));

  expect(screen.getByText('Use at most 24 characters.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

it('offers to swap a taken number', async () => {
  const { loadSquad } = await launchEditor(squad);
  await runAccessibilityAction('slot-GK', 'shirtName');

  await typeText('Kit number', '9');
  await pressControl('Swap numbers');

  expect((await loadSquad()).membersById).toMatchObject({
    starter: { kitNumber: 9 },
    substitute: { kitNumber: 45 },
  });
});

it("warns in the custom player's form that saving swaps a taken number", async () => {
  await launchEditor(squad);
  await pressSlot('GK');
  await pressControl('Edit');

  await typeText('Number', '9');

  expect(await screen.findByText('substitute wears 9')).toBeOnTheScreen();
});

it('names the number that a new custom player gets instead of a taken one', async () => {
  await launchEditor(squad);
  await pressControl('Add to bench');
  await pressControl('Add custom player');

  await typeText('Number', '9');

  expect(await screen.findByText(/^The new player gets 10,/)).toBeOnTheScreen();
});
