import { screen } from '@testing-library/react-native';

import { addDeparture } from '../../src/engine/transfer/transferEdits';
import { openEditor, pressSlot } from '../editorActions';
import { typeText } from '../pickerActions';
import { buildNumberedSquads } from '../proFixtures';
import { pressControl } from '../renderApp';
import { buildClubSquad } from '../seedDatabase';
import { createSyntheticSnapshot } from '../syntheticSnapshot';
import { buildMoney, buildTerms } from '../transferFixtures';
import { createStorageFaults, renderAppWithFaults } from './storageFaults';
import {
  CUSTOM_PLAYER,
  openBadgeEditor,
  openDeleteDialog,
  openEditPlayerForm,
  SQUAD,
} from './stressActions';

const SAVE_FAILED = 'Changes not saved yet';
const LOAD_FAILED = "Your phone's storage didn't answer. Nothing has been lost.";
const PLAYER_SAVE_FAILURE_PATTERN = new RegExp(
  `The player couldn't be saved|${SAVE_FAILED}|${LOAD_FAILED}`,
);

/** The form retries with Save. Once it has closed, a banner or the picker offers the retry. */
function retryPlayerSave() {
  return pressControl(screen.queryByText(/^Try again$/i) ? 'Try again' : 'Save');
}

describe('with each storage call failing in turn, the user is told and can still', () => {
  it('launch', async () => {
    const faults = createStorageFaults();

    await faults.failEachCallInTurn({
      start: () => renderAppWithFaults({ squads: [SQUAD] }, faults),
      explanation: /Your squads couldn't be opened/i,
      // Key-value reads fall back to defaults, and the damage check runs after launch.
      cleanUpPattern: /^getItem|staged_|FROM competitions|needs_reinstall/,
    });

    expect(screen.getByRole('button', { name: SQUAD.name })).toBeOnTheScreen();
  });

  it('create a squad', async () => {
    const app = await renderAppWithFaults();
    await pressControl('New squad');

    await app.faults.failEachCallInTurn({
      start: () => pressControl('Create squad'),
      explanation: SAVE_FAILED,
    });

    expect(await app.loadStoredSquads()).toHaveLength(1);
  });

  it('auto-fill a club', async () => {
    const app = await renderAppWithFaults({ squads: [SQUAD] });
    await pressControl(SQUAD.name);

    for (const buttonName of ['Auto-fill', /^Süper Lig,/, /^Galatasaray,/]) {
      await app.faults.failEachCallInTurn({
        start: () => pressControl(buttonName),
        explanation: LOAD_FAILED,
      });
    }
    await app.faults.failEachCallInTurn({
      start: () => pressControl('Replace current'),
      explanation: SAVE_FAILED,
    });

    expect(await app.loadStoredSquads()).toMatchObject([
      { slots: buildClubSquad('galatasaray').slots },
    ]);
  });

  it('edit a member', async () => {
    const app = await renderAppWithFaults({ squads: [SQUAD] });
    await openEditor(SQUAD.name);
    await pressSlot('GK');

    await app.faults.failEachCallInTurn({
      start: async () => {
        await pressControl('Injured', 'radio');
        await pressControl('Close');
      },
      explanation: SAVE_FAILED,
    });

    const [squad] = await app.loadStoredSquads();
    expect(squad.membersById[CUSTOM_PLAYER.id].status).toBe('injured');
  });

  it('sell a member', async () => {
    const app = await renderAppWithFaults({ squads: [SQUAD] });
    await openEditor(SQUAD.name);
    await pressSlot('GK');
    await pressControl('Sell');
    await typeText('Fee (EUR)', '12.5m');

    await app.faults.failEachCallInTurn({
      start: () => pressControl('Save'),
      explanation: SAVE_FAILED,
    });

    const [squad] = await app.loadStoredSquads();
    expect(squad.membersById[CUSTOM_PLAYER.id].transfer?.fee).toEqual(buildMoney(12.5));
  });

  it('complete the transfers', async () => {
    const squad = addDeparture(SQUAD, CUSTOM_PLAYER.id, buildTerms());
    const app = await renderAppWithFaults({ squads: [squad] });
    await openEditor(SQUAD.name);
    await pressControl(/^Transfers/);
    await pressControl('Complete transfers');

    await app.faults.failEachCallInTurn({
      start: () => pressControl('Complete'),
      explanation: SAVE_FAILED,
    });

    expect((await app.loadStoredSquads())[0].membersById).toEqual({});
  });

  it('add a custom player', async () => {
    const { faults, loadStoredSquads } = await renderAppWithFaults({ squads: [SQUAD] });
    await openEditor(SQUAD.name);
    for (const buttonName of ['Add to bench', 'Add custom player']) {
      await faults.failEachCallInTurn({
        start: () => pressControl(buttonName),
        explanation: LOAD_FAILED,
      });
    }
    await typeText('Name', 'Alex New');

    await faults.failEachCallInTurn({
      start: () => pressControl('Save'),
      explanation: PLAYER_SAVE_FAILURE_PATTERN,
      retry: retryPlayerSave,
    });

    expect((await loadStoredSquads())[0].benchPlayerIds).toHaveLength(1);
  });

  it('save a badge photo', async () => {
    const { faults, fakes, loadStoredSquads } = await renderAppWithFaults({ squads: [SQUAD] });
    await openBadgeEditor();
    await pressControl(/Add a photo/);

    await faults.failEachCallInTurn({
      start: () => pressControl('Save badge'),
      explanation: new RegExp(`The photo couldn't be saved|${SAVE_FAILED}`),
      retry: () => pressControl(/^(Save badge|Try again)$/),
    });

    const [{ badge }] = await loadStoredSquads();
    expect([...fakes.photoUrisByFileName.keys()]).toEqual([badge.photoFileName]);
  });

  it('change a setting', async () => {
    const { faults, fakes } = await renderAppWithFaults();
    await pressControl('Settings');

    await faults.failEachCallInTurn({
      start: () => pressControl('Imperial', 'radio'),
      explanation: "This setting wasn't saved",
    });

    expect(JSON.parse(fakes.storedValues.get('settings'))).toMatchObject({ units: 'imperial' });
  });

  it('refresh the database', async () => {
    const squad = buildClubSquad('galatasaray');
    const app = await renderAppWithFaults({ squads: [squad], isPro: true });
    app.fakes.backend.snapshot = createSyntheticSnapshot(25, 1);
    await pressControl('Settings');

    await app.faults.failEachCallInTurn({
      start: () => pressControl('Refresh'),
      explanation: 'Database not refreshed',
      retry: () => pressControl('Refresh'),
      isFinished: () => screen.queryAllByText(/Downloading players/i).length === 0,
    });

    expect(screen.getByText('Database updated')).toBeOnTheScreen();
    expect((await app.loadStoredSquads())[0].benchPlayerIds).toEqual(
      squad.benchPlayerIds.map((playerId) => `copy:${playerId}`),
    );
  });

  it('delete a squad', async () => {
    const app = await renderAppWithFaults({ squads: [SQUAD] });
    async function deleteSquad() {
      await openDeleteDialog();
      await pressControl('Delete');
    }

    await app.faults.failEachCallInTurn({
      start: deleteSquad,
      explanation: "The squad couldn't be deleted. Try again.",
      retry: deleteSquad,
    });

    expect(await app.loadStoredSquads()).toEqual([]);
  });
});

it('keeps the order of the squads after a failed deletion', async () => {
  const { faults } = await renderAppWithFaults({
    squads: [{ ...SQUAD, id: 'first' }, ...buildNumberedSquads(1)],
  });
  faults.failCalls(/DELETE FROM squads/);
  await openDeleteDialog();

  await pressControl('Delete');

  const buttons = await screen.findAllByRole('button', { name: /^Options for/ });
  expect(buttons[0]).toHaveAccessibleName('Options for Current team');
});

it("stores a custom player's new number in their squad on a retry", async () => {
  const app = await renderAppWithFaults({ squads: [SQUAD] });
  await openEditPlayerForm();
  await typeText('Number', '10');

  await app.faults.failEachCallInTurn({
    start: () => pressControl('Save'),
    explanation: PLAYER_SAVE_FAILURE_PATTERN,
    retry: retryPlayerSave,
  });

  const [squad] = await app.loadStoredSquads();
  expect(squad.membersById[CUSTOM_PLAYER.id]).toMatchObject({
    kitNumber: 10,
    player: { kitNumber: 10 },
  });
});

it("stores a custom player's new number and its memberships in one transaction", async () => {
  const app = await renderAppWithFaults({ squads: [SQUAD] });
  await openEditPlayerForm();
  await typeText('Number', '10');
  const executeBatch = jest.spyOn(app.services.sqlDatabase, 'executeBatch');

  await pressControl('Save');

  const [squad] = await app.loadStoredSquads();
  expect(squad.membersById[CUSTOM_PLAYER.id].kitNumber).toBe(10);
  expect(executeBatch).toHaveBeenCalledTimes(1);
});
