import { screen } from '@testing-library/react-native';

import { addDeparture } from '../../src/engine/transfer/transferEdits';
import { openEditor, pressSlot } from '../editorActions';
import { typeText } from '../pickerActions';
import { buildNumberedSquads } from '../proFixtures';
import { flushPendingWork, pressControl } from '../renderApp';
import { buildClubSquad } from '../seedDatabase';
import { createSyntheticSnapshot } from '../syntheticSnapshot';
import { buildMoney, buildTerms } from '../transferFixtures';
import { failEachCallOnce } from './failEachCallOnce';
import { createStorageFaults, renderAppWithFaults } from './storageFaults';
import {
  CUSTOM_PLAYER,
  openBadgeEditor,
  openDeleteDialog,
  openEditPlayerForm,
  openNewPlayerForm,
  pressControls,
  SQUAD,
} from './stressActions';

const SAVE_FAILED_TEXT = 'Changes not saved yet';
const LOAD_FAILED_TEXT = "Your phone's storage didn't answer. Nothing has been lost.";
const PLAYER_SAVE_FAILURE_PATTERN = new RegExp(
  `The player couldn't be saved|${SAVE_FAILED_TEXT}|${LOAD_FAILED_TEXT}`,
);

/** The form retries with Save. Once it has closed, a banner or the picker offers the retry. */
function retryPlayerSave() {
  return pressControl(screen.queryByText(/^Try again$/i) ? 'Try again' : 'Save');
}

describe('when each storage call fails once, the app reports it and a retry can', () => {
  it('launch', async () => {
    const faults = createStorageFaults();

    await failEachCallOnce(faults, {
      runAction: () => renderAppWithFaults({ squads: [SQUAD] }, faults),
      expectedMessage: /Your squads couldn't be opened/i,
      // Key-value reads fall back to defaults, and the damage check runs after launch.
      backgroundCallPattern: /^getItem|staged_|FROM competitions|needs_reinstall/,
    });

    expect(screen.getByRole('button', { name: SQUAD.name })).toBeOnTheScreen();
  });

  it('create a squad', async () => {
    const app = await renderAppWithFaults();
    await pressControl('New squad');

    await failEachCallOnce(app.faults, {
      runAction: () => pressControl('Create squad'),
      expectedMessage: SAVE_FAILED_TEXT,
    });

    expect(await app.loadStoredSquads()).toHaveLength(1);
  });

  it.each([
    {
      screenName: 'the competitions',
      previousButtonNames: [],
      buttonName: 'Auto-fill',
      expectedButtonName: /^Süper Lig,/,
    },
    {
      screenName: 'the clubs of a competition',
      previousButtonNames: ['Auto-fill'],
      buttonName: /^Süper Lig,/,
      expectedButtonName: /^Galatasaray,/,
    },
    {
      screenName: 'the preview of a club',
      previousButtonNames: ['Auto-fill', /^Süper Lig,/],
      buttonName: /^Galatasaray,/,
      expectedButtonName: 'Replace current',
    },
    {
      screenName: 'the picker',
      previousButtonNames: [],
      buttonName: 'Add to bench',
      expectedButtonName: 'Add custom player',
    },
    {
      screenName: 'the custom player form',
      previousButtonNames: ['Add to bench'],
      buttonName: 'Add custom player',
      expectedButtonName: 'Save and add another',
    },
  ])('open $screenName', async ({ previousButtonNames, buttonName, expectedButtonName }) => {
    const { faults } = await renderAppWithFaults({ squads: [SQUAD] });
    await openEditor(SQUAD.name);
    await pressControls(...previousButtonNames);
    await flushPendingWork();

    await failEachCallOnce(faults, {
      runAction: () => pressControl(buttonName),
      expectedMessage: LOAD_FAILED_TEXT,
    });

    expect(await screen.findByRole('button', { name: expectedButtonName })).toBeOnTheScreen();
  });

  it('auto-fill a club', async () => {
    const app = await renderAppWithFaults({ squads: [SQUAD] });
    await pressControls(SQUAD.name, 'Auto-fill', /^Süper Lig,/, /^Galatasaray,/);
    await screen.findByRole('button', { name: 'Replace current' });

    await failEachCallOnce(app.faults, {
      runAction: () => pressControl('Replace current'),
      expectedMessage: SAVE_FAILED_TEXT,
    });

    expect(await app.loadStoredSquads()).toMatchObject([
      { slots: buildClubSquad('galatasaray').slots },
    ]);
  });

  it('edit a member', async () => {
    const app = await renderAppWithFaults({ squads: [SQUAD] });
    await openEditor(SQUAD.name);
    await pressSlot('GK');

    await failEachCallOnce(app.faults, {
      runAction: async () => {
        await pressControl('Injured', 'radio');
        await pressControl('Close');
      },
      expectedMessage: SAVE_FAILED_TEXT,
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

    await failEachCallOnce(app.faults, {
      runAction: () => pressControl('Save'),
      expectedMessage: SAVE_FAILED_TEXT,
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

    await failEachCallOnce(app.faults, {
      runAction: () => pressControl('Complete'),
      expectedMessage: SAVE_FAILED_TEXT,
    });

    expect((await app.loadStoredSquads())[0].membersById).toEqual({});
  });

  it('add a custom player', async () => {
    const { faults, loadStoredSquads } = await renderAppWithFaults({ squads: [SQUAD] });
    await openNewPlayerForm();
    await typeText('Name', 'Alex New');

    await failEachCallOnce(faults, {
      runAction: () => pressControl('Save'),
      expectedMessage: PLAYER_SAVE_FAILURE_PATTERN,
      retryAction: retryPlayerSave,
    });

    expect((await loadStoredSquads())[0].benchPlayerIds).toHaveLength(1);
  });

  it('save a badge photo', async () => {
    const { faults, fakes, loadStoredSquads } = await renderAppWithFaults({ squads: [SQUAD] });
    await openBadgeEditor();
    await pressControl(/Add a photo/);

    await failEachCallOnce(faults, {
      runAction: () => pressControl('Save badge'),
      expectedMessage: new RegExp(`The photo couldn't be saved|${SAVE_FAILED_TEXT}`),
      retryAction: () => pressControl(/^(Save badge|Try again)$/),
    });

    const [{ badge }] = await loadStoredSquads();
    expect([...fakes.photoUrisByFileName.keys()]).toEqual([badge.photoFileName]);
  });

  it('change a setting', async () => {
    const { faults, fakes } = await renderAppWithFaults();
    await pressControl('Settings');

    await failEachCallOnce(faults, {
      runAction: () => pressControl('Imperial', 'radio'),
      expectedMessage: "This setting wasn't saved",
    });

    expect(JSON.parse(fakes.storedValues.get('settings'))).toMatchObject({ units: 'imperial' });
  });

  it('refresh the database', async () => {
    const squad = buildClubSquad('galatasaray');
    const app = await renderAppWithFaults({ squads: [squad], isPro: true });
    app.fakes.backend.snapshot = createSyntheticSnapshot(25, 1);
    await pressControl('Settings');

    await failEachCallOnce(app.faults, {
      runAction: () => pressControl('Refresh'),
      expectedMessage: 'Database not refreshed',
      retryAction: () => pressControl('Refresh'),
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

    await failEachCallOnce(app.faults, {
      runAction: deleteSquad,
      expectedMessage: "The squad couldn't be deleted. Try again.",
      retryAction: deleteSquad,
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

  await failEachCallOnce(app.faults, {
    runAction: () => pressControl('Save'),
    expectedMessage: PLAYER_SAVE_FAILURE_PATTERN,
    retryAction: retryPlayerSave,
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
