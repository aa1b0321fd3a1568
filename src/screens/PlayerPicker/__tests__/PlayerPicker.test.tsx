import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  buildMember,
  buildPlayer,
  buildPlayers,
  buildRule,
  buildSquad,
} from '../../../../test/builders';
import { getSlotIndex, openEditor, pressSlot } from '../../../../test/editorActions';
import { openBenchPicker, typeText } from '../../../../test/pickerActions';
import { flushPendingWork, pressControl, renderApp } from '../../../../test/renderApp';
import { buildClubSquad } from '../../../../test/seedDatabase';
import { getBenchMembers, getMembers } from '../../../engine/squad/selectors';
import type { SlotRole } from '../../../types/formation';
import type { Squad } from '../../../types/squad';

const SEARCH_LABEL = 'Name, club or nation';
const PLAYER_ROW_LABEL = /^[^,]+, (Goalkeeper|Defender|Midfielder|Forward), /;

async function getRowLabels() {
  await flushPendingWork();
  const rows = await screen.findAllByLabelText(PLAYER_ROW_LABEL);
  return rows.map(({ props }) => props.accessibilityLabel);
}

async function openSlotPicker(squad: Squad, role: SlotRole) {
  const app = await renderApp({ squads: [squad] });
  await openEditor(squad.name);
  await pressSlot(role);
  return app;
}

function getMemberNames(squad: Squad) {
  return getMembers(squad).map(({ player }) => player.name);
}

describe('from an empty slot', () => {
  it('advances to the next empty slot', async () => {
    const app = await openSlotPicker(buildSquad(), 'ST');

    await pressControl(/^Erling Haaland,/);
    await typeText(SEARCH_LABEL, 'saka');
    await pressControl(/^Bukayo Saka,/);

    const [{ slots }] = await app.loadStoredSquads();
    expect(slots.slice(-2).map(({ playerId }) => playerId)).toEqual([
      'erling-haaland',
      'bukayo-saka',
    ]);
  });

  it('names the slot that was filled', async () => {
    await openSlotPicker(buildSquad(), 'ST');

    await pressControl(/^Erling Haaland,/);

    expect(screen.getByText('Haaland starts at ST')).toBeOnTheScreen();
  });

  it('returns to the editor after the last empty slot', async () => {
    await openSlotPicker(buildSquad({ formationId: '1-2-1', starters: buildPlayers(4) }), 'ST');

    await pressControl(/^Erling Haaland,/);

    expect(screen.getByTestId('slot-ST')).toHaveAccessibleName(/Haaland/);
  });

  it("lists the slot's position first", async () => {
    await openSlotPicker(buildSquad(), 'GK');

    expect((await getRowLabels())[0]).toContain(', Goalkeeper,');
  });

  it('hides no other position', async () => {
    await openSlotPicker(buildSquad(), 'GK');

    await typeText(SEARCH_LABEL, 'haaland');

    expect(await screen.findByRole('button', { name: /^Erling Haaland,/ })).toBeEnabled();
  });

  it('offers the bench before the database', async () => {
    await openSlotPicker(buildSquad({ bench: [buildPlayer({ name: 'Sam Reserve' })] }), 'ST');

    expect((await getRowLabels())[0]).toMatch(/^Sam Reserve,/);
  });

  it('moves a picked substitute from the bench to the slot', async () => {
    const squad = buildSquad({ bench: [buildPlayer({ name: 'Sam Reserve' })] });
    const app = await openSlotPicker(squad, 'ST');

    await pressControl(/^Sam Reserve,/);

    const [storedSquad] = await app.loadStoredSquads();
    expect(storedSquad.slots[getSlotIndex(squad.formationId, 'ST')].playerId).toBe('player-1');
    expect(storedSquad.benchPlayerIds).toEqual([]);
  });

  it('applies the search to the bench', async () => {
    const bench = [
      buildPlayer({ id: 'a', name: 'Sam Reserve' }),
      buildPlayer({ id: 'b', name: 'Tenzin Dorji', nationalityCode: 'BTN' }),
    ];
    await openSlotPicker(buildSquad({ bench }), 'ST');

    await typeText(SEARCH_LABEL, 'bhutan');

    expect(await getRowLabels()).toEqual([expect.stringMatching(/^Tenzin Dorji,/)]);
  });

  it('applies only the first of two simultaneous presses', async () => {
    const app = await openSlotPicker(buildSquad(), 'ST');
    const [firstRow, secondRow] = await screen.findAllByLabelText(PLAYER_ROW_LABEL);

    await act(async () => {
      fireEvent.press(firstRow);
      fireEvent.press(secondRow);
    });

    expect(getMembers((await app.loadStoredSquads())[0])).toHaveLength(1);
  });
});

it('replaces a member with the picked player', async () => {
  const squad = buildSquad({ starters: [buildPlayer({ name: 'Old Keeper' })] });
  const app = await openSlotPicker(squad, 'GK');
  await pressControl('Replace');

  await typeText(SEARCH_LABEL, 'courtois');
  await pressControl(/^Thibaut Courtois,/);

  expect(getMemberNames((await app.loadStoredSquads())[0])).toEqual(['Thibaut Courtois']);
});

describe('a taken kit number', () => {
  const NUMBER_MESSAGE = '9 is taken, so Haaland wears 10';
  const starters = [buildPlayer({ id: 'keeper' }), buildPlayer({ id: 'holder', kitNumber: 9 })];

  it('is explained while the picker stays open', async () => {
    await openSlotPicker(buildSquad({ starters }), 'ST');

    await pressControl(/^Erling Haaland,/);

    expect(screen.getByText(NUMBER_MESSAGE)).toBeOnTheScreen();
  });

  it('is explained after a pick that closes the picker', async () => {
    await openSlotPicker(buildSquad({ starters }), 'GK');
    await pressControl('Replace');

    await typeText(SEARCH_LABEL, 'haaland');
    await pressControl(/^Erling Haaland,/);

    expect(await screen.findByText(NUMBER_MESSAGE)).toBeOnTheScreen();
  });

  it('is not reported for a substitute who already has another number', async () => {
    const player = buildPlayer({ name: 'Sam Reserve', kitNumber: 9 });
    const bench = [buildMember({ player, kitNumber: 20 })];
    await openSlotPicker(buildSquad({ starters, bench }), 'ST');

    await pressControl(/^Sam Reserve,/);

    expect(screen.queryByText(/is taken/)).toBeNull();
  });
});

describe('Replace on a starter', () => {
  async function openReplacePicker() {
    const squad = buildSquad({
      starters: [buildPlayer({ id: 'starter' })],
      bench: [buildPlayer({ id: 'substitute', name: 'Sam Reserve' })],
    });
    const app = await openSlotPicker(squad, 'GK');
    await pressControl('Replace');
    return app;
  }

  it('lists the substitutes first', async () => {
    await openReplacePicker();

    expect((await getRowLabels())[0]).toMatch(/^Sam Reserve,/);
  });

  it('swaps the starter with the picked substitute', async () => {
    const app = await openReplacePicker();

    await pressControl(/^Sam Reserve,/);

    const [{ slots, benchPlayerIds }] = await app.loadStoredSquads();
    expect([slots[0].playerId, benchPlayerIds]).toEqual(['substitute', ['starter']]);
  });
});

describe('from the bench', () => {
  async function openPicker(squad = buildSquad()) {
    const app = await renderApp({ squads: [squad] });
    await openBenchPicker(squad.name);
    return app;
  }

  it('adds several players in one visit', async () => {
    const app = await openPicker();

    await pressControl(/^Erling Haaland,/);
    await typeText(SEARCH_LABEL, 'saka');
    await pressControl(/^Bukayo Saka,/);
    await pressControl('Done');

    const [storedSquad] = await app.loadStoredSquads();
    expect(getBenchMembers(storedSquad).map(({ player }) => player.name)).toEqual([
      'Erling Haaland',
      'Bukayo Saka',
    ]);
  });

  it('confirms each addition', async () => {
    await openPicker();

    await pressControl(/^Erling Haaland,/);

    expect(screen.getByText('Haaland added to the bench')).toBeVisible();
  });

  it('disables a player who is already in the squad', async () => {
    await openPicker(buildClubSquad('arsenal'));

    await typeText(SEARCH_LABEL, 'saka');

    expect(await screen.findByLabelText(/^Bukayo Saka,.*In squad$/)).toBeDisabled();
  });

  it('shows how a player would count', async () => {
    await openPicker(buildSquad({ foreignRule: buildRule() }));

    expect(await screen.findByLabelText(/^Erling Haaland,/)).toHaveAccessibleName(/, Foreign$/);
  });

  it.each([
    ['Defender', /, Defender,/],
    ['Domestic', /, Domestic$/],
    ['Young foreign', /, Young foreign$/],
    ['My players', /, Custom player,/],
  ])('narrows the list with the filter %s', async (filterLabel, expectedLabel) => {
    const customPlayer = buildPlayer({ nationalityCode: 'BRA' });
    await openPicker(buildSquad({ foreignRule: buildRule(), starters: [customPlayer] }));

    await pressControl(filterLabel, 'checkbox');

    const rowLabels = await getRowLabels();
    expect(rowLabels).toEqual(rowLabels.map(() => expect.stringMatching(expectedLabel)));
  });

  it('has no quota filters while the rule is off', async () => {
    await openPicker();

    expect(screen.queryByRole('checkbox', { name: 'Domestic' })).toBeNull();
  });
});

describe('without a database', () => {
  async function openPickerOffline() {
    const squad = buildSquad();
    const otherSquad = buildSquad({
      id: 'other',
      name: 'Dream team',
      starters: [buildPlayer({ name: 'Sam Custom' })],
    });
    const app = await renderApp({
      squads: [squad, otherSquad],
      hasDatabase: false,
      device: { isOffline: true },
    });
    await openBenchPicker(squad.name);
    return app;
  }

  it('shows the missing-database banner', async () => {
    await openPickerOffline();

    await screen.findByLabelText(/^Sam Custom,/);

    expect(screen.getByText('Database not downloaded')).toBeVisible();
  });

  it('adds a custom player from another squad', async () => {
    const app = await openPickerOffline();

    await pressControl(/^Sam Custom,/);

    expect(getMemberNames((await app.loadStoredSquads())[0])).toEqual(['Sam Custom']);
  });

  it('lists the players once a retried download has finished', async () => {
    const app = await openPickerOffline();
    await act(async () => app.fakes.device.setState({ isOffline: false }));

    await pressControl('Try again');

    expect(await screen.findByLabelText(/^Erling Haaland,/)).toBeVisible();
  });
});

describe('the search criteria', () => {
  it('keep the text and filters for the next slot', async () => {
    await openSlotPicker(buildSquad(), 'ST');
    await typeText(SEARCH_LABEL, 'arsenal');
    await pressControl('Forward', 'checkbox');
    await pressControl('Close');

    await pressSlot('LW');

    expect(await screen.findByLabelText(SEARCH_LABEL)).toHaveDisplayValue('arsenal');
    expect(screen.getByRole('checkbox', { name: 'Forward' })).toBeChecked();
  });

  it('narrow the list by the age chosen in the sheet', async () => {
    await openSlotPicker(buildSquad(), 'ST');
    await typeText(SEARCH_LABEL, 'ronaldo');
    await pressControl('Filter and sort');

    await pressControl('23 or under', 'radio');
    await pressControl('Done');

    expect(
      await screen.findByRole('button', { name: 'Filter and sort, 1 option on' }),
    ).toBeVisible();
    expect(screen.queryByLabelText(/^Cristiano Ronaldo,/)).toBeNull();
  });

  it('find a misspelt substitute in the bench section', async () => {
    const substitute = buildPlayer({ id: 'custom', source: 'custom', name: 'Tenzin Dorji' });
    await openSlotPicker(buildSquad({ bench: [substitute] }), 'ST');

    await typeText(SEARCH_LABEL, 'tenzni');

    expect(await getRowLabels()).toEqual([expect.stringMatching(/^Tenzin Dorji,/)]);
    expect(screen.getByText(/on your bench/i)).toBeVisible();
  });
});
