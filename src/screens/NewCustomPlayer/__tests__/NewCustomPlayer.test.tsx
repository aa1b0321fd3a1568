import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildPlayer, buildRule, buildPlayers, buildSquad } from '../../../../test/builders';
import { openEditor, pressSlot } from '../../../../test/editorActions';
import { doublePressControl, openBenchPicker, typeText } from '../../../../test/pickerActions';
import { flushPendingWork, pressControl, renderApp } from '../../../../test/renderApp';
import { getBenchMembers, getMembers, getStarters } from '../../../engine/squad/selectors';

/** Opens the form from the empty LB slot. */
async function openForm(squad = buildSquad()) {
  const app = await renderApp({ squads: [squad] });
  await openEditor(squad.name);
  await pressSlot('LB');
  await pressControl('Add custom player');
  await screen.findByLabelText('Name');
  return { ...app, loadSquad: async () => (await app.loadStoredSquads())[0] };
}

describe('the short name', () => {
  it.each([
    ['Virgil van Dijk', 'van Dijk'],
    ['Alexis Mac Allister', 'Mac Allister'],
    ['Fabinho', 'Fabinho'],
  ])('of %s defaults to %s', async (name, expectedShortName) => {
    await openForm();

    await typeText('Name', name);

    expect(screen.getByLabelText('Short name')).toHaveDisplayValue(expectedShortName);
  });

  it('is not derived from the name once it has been edited', async () => {
    await openForm();
    await typeText('Name', 'Virgil van');
    await typeText('Short name', 'VVD');

    await typeText('Name', 'Virgil van Dijk');

    expect(screen.getByLabelText('Short name')).toHaveDisplayValue('VVD');
  });
});

describe('the defaults', () => {
  it("take the slot's position and the device's region", async () => {
    await openForm();

    expect(screen.getByRole('radio', { name: 'Defender' })).toBeChecked();
    expect(screen.getByLabelText('Nationality, England')).toBeVisible();
  });

  it("prefer the rule's home nation to the region", async () => {
    await openForm(buildSquad({ foreignRule: buildRule({ homeNation: 'SAU' }) }));

    expect(screen.getByLabelText('Nationality, Saudi Arabia')).toBeVisible();
  });

  it('prefer the last nationality used to the home nation', async () => {
    const starters = [buildPlayer({ nationalityCode: 'JPN' })];

    await openForm(buildSquad({ starters, foreignRule: buildRule() }));

    expect(screen.getByLabelText('Nationality, Japan')).toBeVisible();
  });

  it('take the name from a search without results', async () => {
    const squad = buildSquad();
    await renderApp({ squads: [squad] });
    await openBenchPicker(squad.name);
    await typeText('Name, club or nation', 'Zinedine Zidane');

    await pressControl('Add custom player');

    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Zinedine Zidane');
  });
});

it('stores every field', async () => {
  const { loadSquad } = await openForm();

  await typeText('Name', 'Deniz Yılmaz');
  await typeText('Number', '٢٣');
  await pressControl('Forward', 'radio');
  await pressControl(/^Nationality,/);
  await typeText('Search nations', 'wal');
  await pressControl('Wales', 'radio');
  await pressControl(/^Birth date,/);
  fireEvent(screen.getByTestId('date-picker'), 'change', '2004-02-29');
  await pressControl('Save');

  expect(getStarters(await loadSquad())[0].player).toMatchObject({
    id: expect.stringMatching(/^custom:/),
    name: 'Deniz Yılmaz',
    shortName: 'Yılmaz',
    kitNumber: 23,
    position: 'FW',
    nationalityCode: 'WAL',
    birthDate: '2004-02-29',
  });
});

it('returns to the editor with the player in the slot', async () => {
  await openForm();
  await typeText('Name', 'Fabinho');

  await pressControl('Save');

  expect(await screen.findByTestId('slot-LB')).toHaveAccessibleName(/Fabinho/);
});

it('accepts the initial date of the date picker', async () => {
  await openForm();
  await pressControl(/^Birth date,/);

  await pressControl('Use this date');

  expect(screen.getByLabelText(/^Birth date, .*2003$/)).toBeVisible();
});

it('can clear the birth date', async () => {
  await openForm();
  await pressControl(/^Birth date,/);
  await pressControl('Use this date');

  await pressControl('Clear date');

  expect(screen.getByLabelText('Birth date, Not set')).toBeVisible();
});

it.each([
  ['Name', '   ', "Enter the player's name."],
  ['Name', 'a'.repeat(61), 'Too long. The character limit is 60.'],
  ['Short name', 'a'.repeat(25), 'Too long. The character limit is 24.'],
  ['Number', '100', 'Use 0 to 99.'],
])('rejects the %s "%s" beside its field', async (label, text, expectedError) => {
  const { loadSquad } = await openForm();
  await typeText('Name', 'Fabinho');
  await typeText(label, text);

  await pressControl('Save');

  expect(screen.getByLabelText(label)).toHaveProp('accessibilityHint', expectedError);
  expect(getMembers(await loadSquad())).toEqual([]);
});

it('creates one player on a double tap', async () => {
  const { loadSquad } = await openForm();
  await typeText('Name', 'Fabinho');

  await doublePressControl('Save');

  expect(getMembers(await loadSquad())).toHaveLength(1);
});

describe('"Save and add another"', () => {
  it('fills the next empty slot', async () => {
    const { loadSquad } = await openForm();

    await typeText('Name', 'First');
    await pressControl('Save and add another');
    await flushPendingWork();
    await typeText('Name', 'Second');
    await pressControl('Save');

    expect(getStarters(await loadSquad())).toMatchObject([
      { player: { name: 'First' } },
      { player: { name: 'Second' } },
    ]);
  });

  it('puts further players on the bench once no slot is empty', async () => {
    const [goalkeeper, ...outfield] = buildPlayers(10);
    const { loadSquad } = await openForm(buildSquad({ starters: [goalkeeper, null, ...outfield] }));

    await typeText('Name', 'First');
    await pressControl('Save and add another');
    await flushPendingWork();
    await typeText('Name', 'Second');
    await pressControl('Save');

    expect(getBenchMembers(await loadSquad())).toMatchObject([{ player: { name: 'Second' } }]);
  });

  it('closes to the editor, because the slot is filled', async () => {
    await openForm();
    await typeText('Name', 'First');
    await pressControl('Save and add another');
    await flushPendingWork();

    await pressControl('Close');

    expect(await screen.findByTestId('board')).toBeVisible();
  });
});

it('keeps the typed text when the user declines to discard it', async () => {
  await openForm();
  await typeText('Name', 'Fabinho');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Fabinho');
});

describe('a failed save', () => {
  const ERROR_MESSAGE = "The player couldn't be saved. Try again.";

  async function saveOnFullDisk() {
    const app = await openForm();
    await typeText('Name', 'Fabinho');
    await act(async () => app.fakes.device.setState({ isStorageFull: true }));
    await pressControl('Save');
    return app;
  }

  it('shows an error', async () => {
    await saveOnFullDisk();

    expect(await screen.findByText(ERROR_MESSAGE)).toBeOnTheScreen();
  });

  it('stores the same input on a retry', async () => {
    const { fakes, loadSquad } = await saveOnFullDisk();
    await screen.findByText(ERROR_MESSAGE);
    await act(async () => fakes.device.setState({ isStorageFull: false }));

    await pressControl('Save');

    expect(getMembers(await loadSquad())).toMatchObject([{ player: { name: 'Fabinho' } }]);
  });
});

it('stays in the picker when a save finishes after the form has been left', async () => {
  const { services } = await openForm();
  const { executeBatch } = services.sqlDatabase;
  let finishSave = () => {};
  const delay = new Promise<void>((resolve) => (finishSave = resolve));
  services.sqlDatabase.executeBatch = (statements) => delay.then(() => executeBatch(statements));
  await typeText('Name', 'Fabinho');
  await pressControl('Save');
  await pressControl('Close');
  await pressControl('Discard');

  await act(async () => finishSave());
  await flushPendingWork();

  expect(await screen.findByLabelText('Name, club or nation')).toBeVisible();
});

it('lists the nations that start with the search before those that contain it', async () => {
  await openForm();
  await pressControl(/^Nationality,/);

  await typeText('Search nations', 'oman');

  const nations = screen.getAllByRole('radio', { name: /oman/i });
  expect(nations.map(({ props }) => props.accessibilityLabel)).toEqual(['Oman', 'Romania']);
});
