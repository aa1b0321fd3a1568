import { fireEvent, screen, within } from '@testing-library/react-native';

import { buildSquad } from '../../../../test/builders';
import { pressControl } from '../../../../test/renderApp';
import { KIT_PATTERNS, type Badge } from '../../../types/badge';
import { openBadgeEditor, saveBadge } from './openBadgeEditor';

const HIDDEN = { includeHiddenElements: true };

function buildSquadWithBadge(overrides: Partial<Badge>) {
  return buildSquad({ badge: { ...buildSquad().badge, ...overrides } });
}

function getRadioGroup(label: string) {
  return within(screen.getByLabelText(label));
}

function chooseColor(groupLabel: string, name: string) {
  fireEvent.press(getRadioGroup(groupLabel).getByRole('radio', { name }));
}

function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

it('saves every part of the badge', async () => {
  const app = await openBadgeEditor();

  await pressControl('Round', 'radio');
  chooseColor('Main colour', 'Navy');
  chooseColor('Second colour', 'White');
  await pressControl('Hoops', 'radio');
  enterText('Initials', 'QPR');
  enterText('Number', '0');
  await pressControl('Flag, None');
  await pressControl('Albania', 'radio');
  await saveBadge();

  expect(await app.loadStoredBadge()).toMatchObject({
    layout: 'round',
    primary: '#1B2A6B',
    secondary: '#FFFFFF',
    kitPattern: 'hoops',
    initials: 'QPR',
    kitNumber: 0,
    flagCode: 'ALB',
    isUserEdited: true,
  });
});

it('offers every kit pattern', async () => {
  await openBadgeEditor();

  expect(getRadioGroup('Kit pattern').getAllByRole('radio')).toHaveLength(KIT_PATTERNS.length);
});

it('previews a change without storing it', async () => {
  const app = await openBadgeEditor();

  enterText('Initials', 'FB');

  expect(within(screen.getByRole('img')).getByText('FB', HIDDEN)).toBeOnTheScreen();
  expect((await app.loadStoredBadge()).initials).toBe('CT');
});

it('offers a swatch for a saved color that is not in KIT_COLORS', async () => {
  const app = await openBadgeEditor(buildSquadWithBadge({ primary: '#A90432' }));
  chooseColor('Main colour', 'Navy');

  chooseColor('Main colour', 'Saved colour');
  await saveBadge();

  expect((await app.loadStoredBadge()).primary).toBe('#A90432');
});

it.each([
  ['٢٣', 23],
  ['99', 99],
  ['', null],
])('saves the number "%s" as %s', async (text, expectedKitNumber) => {
  const app = await openBadgeEditor(buildSquadWithBadge({ kitNumber: 7 }));

  enterText('Number', text);
  await saveBadge();

  expect((await app.loadStoredBadge()).kitNumber).toBe(expectedKitNumber);
});

it.each([
  ['Number', '100', 'Use a number from 0 to 99.'],
  ['Number', '-1', 'Use a number from 0 to 99.'],
  ['Initials', 'ABCD', 'Use 3 characters at most.'],
])('rejects the %s "%s"', async (label, text, expectedError) => {
  const app = await openBadgeEditor();

  enterText(label, text);
  await pressControl('Save badge');

  expect(await app.loadStoredBadge()).toEqual(buildSquad().badge);
  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
});

it('counts the initials in code points', async () => {
  const app = await openBadgeEditor();

  enterText('Initials', '𠮷田𠮷');
  await saveBadge();

  expect((await app.loadStoredBadge()).initials).toBe('𠮷田𠮷');
});

it('removes the flag', async () => {
  const app = await openBadgeEditor(buildSquadWithBadge({ flagCode: 'TUR' }));

  await pressControl('Remove flag');
  await saveBadge();

  expect((await app.loadStoredBadge()).flagCode).toBeNull();
});

it('does not mark an unchanged badge as edited', async () => {
  const app = await openBadgeEditor();

  await saveBadge();

  expect((await app.loadStoredBadge()).isUserEdited).toBe(false);
});

it('closes without a confirmation when nothing has changed', async () => {
  await openBadgeEditor();

  await pressControl('Close');

  expect(await screen.findByTestId('board')).toBeVisible();
});

it('keeps the draft when the user chooses to keep editing', async () => {
  await openBadgeEditor();
  enterText('Initials', 'FB');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Initials')).toHaveDisplayValue('FB');
});

it('stores nothing when the user discards the draft', async () => {
  const app = await openBadgeEditor();
  enterText('Initials', 'FB');

  await pressControl('Close');
  await pressControl('Discard');

  await screen.findByTestId('board');
  expect(await app.loadStoredBadge()).toEqual(buildSquad().badge);
});
