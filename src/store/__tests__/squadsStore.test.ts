import fc from 'fast-check';

import { buildPlayer, buildPlayers, buildSquad } from '../../../test/builders';
import { createTestServices } from '../../../test/createTestServices';
import { getRealSnapshot, seedDatabase } from '../../../test/seedDatabase';
import { positionArbitrary } from '../../../test/slotMoves';
import { ELEVEN_A_SIDE_FORMATIONS } from '../../data/elevenASideFormations';
import { changeFormation } from '../../engine/formation/changeFormation';
import { moveSlot } from '../../engine/formation/moveSlot';
import { getClubRoster } from '../../engine/snapshot/getClubRoster';
import { autoFill } from '../../engine/squad/autoFill';
import { linkBackup, unlinkBackup } from '../../engine/squad/backupEdits';
import {
  addPlayerToBench,
  addPlayerToSlot,
  removeMember,
  replaceMember,
  setMemberCountAs,
  setMemberKitNumber,
  setMemberStatus,
} from '../../engine/squad/memberEdits';
import { benchPlayer, startPlayer, swapSlotPlayers } from '../../engine/squad/slotEdits';
import { COUNT_AS_VALUES, MEMBER_STATUSES } from '../../types/squad';
import { createAppStores } from '../createAppStores';
import { launchApp } from '../launchApp';

const SQUAD_ID = 'squad-1';

async function launchStores(services) {
  const stores = createAppStores(services);
  await launchApp(stores);
  return {
    ...stores,
    ...stores.squadsStore.getState(),
    getSquad: () => stores.squadsStore.getState().squadsById[SQUAD_ID],
  };
}

async function setUpStores(squads = [buildSquad({ starters: buildPlayers(11) })]) {
  const { sqlDatabase } = await seedDatabase({ squads });
  const { services, fakes } = createTestServices(sqlDatabase, getRealSnapshot());
  return { fakes, stores: await launchStores(services) };
}

function swapDefenders(squad) {
  return swapSlotPlayers(squad, 1, 2);
}

function createStepArbitrary() {
  const roster = getClubRoster(getRealSnapshot(), 'galatasaray');
  const player = fc.constantFrom(...roster.players);
  const playerId = player.map(({ id }) => id);
  const slotIndex = fc.integer({ min: 0, max: 10 });
  const createEditStep = (edit, ...parameters) =>
    fc.tuple(...parameters).map((values) => ({ edit, values }));
  return fc.oneof(
    createEditStep(addPlayerToBench, player),
    createEditStep(addPlayerToSlot, player, slotIndex),
    createEditStep(replaceMember, playerId, player),
    createEditStep(removeMember, playerId),
    createEditStep(swapSlotPlayers, slotIndex, slotIndex),
    createEditStep(moveSlot, slotIndex, positionArbitrary),
    createEditStep(startPlayer, playerId, slotIndex),
    createEditStep(benchPlayer, playerId),
    createEditStep(linkBackup, playerId, slotIndex),
    createEditStep(unlinkBackup, playerId, slotIndex),
    createEditStep(setMemberStatus, playerId, fc.constantFrom(...MEMBER_STATUSES)),
    createEditStep(setMemberCountAs, playerId, fc.constantFrom(...COUNT_AS_VALUES)),
    createEditStep(setMemberKitNumber, playerId, fc.option(fc.integer({ min: 0, max: 99 }))),
    createEditStep(
      changeFormation,
      fc.constantFrom(...ELEVEN_A_SIDE_FORMATIONS.map(({ id }) => id)),
    ),
    createEditStep(autoFill, fc.constant(roster)),
    { arbitrary: fc.constantFrom('undo', 'redo', 'reload'), weight: 4 },
  );
}

/** Returns the squad after each step, and the squad before and after each reload. */
async function runSteps(steps) {
  let { stores } = await setUpStores([buildSquad()]);
  const squads = [];
  const reloads = [];
  for (const step of steps) {
    if (step === 'reload') {
      const shownSquad = stores.getSquad();
      // loadSquads resolves after the queued writes.
      await stores.loadSquads([]);
      stores = await launchStores(stores.services);
      reloads.push({ shownSquad, loadedSquad: stores.getSquad() });
    } else if (typeof step === 'string') {
      stores[step](SQUAD_ID);
    } else {
      stores.editSquad(SQUAD_ID, (squad) => step.edit(squad, ...step.values));
    }
    squads.push(stores.getSquad());
  }
  return { squads, reloads };
}

function expectValidLineup({ slots, benchPlayerIds, membersById }) {
  const lineupIds = [...slots.flatMap((slot) => slot.playerId ?? []), ...benchPlayerIds];
  expect(slots).toHaveLength(11);
  expect(lineupIds.sort()).toEqual(Object.keys(membersById).sort());
  expect(benchPlayerIds).toEqual(
    expect.arrayContaining(slots.flatMap((slot) => slot.backupPlayerIds)),
  );
}

it('keeps the invariants through any sequence of edits, undo, redo and reload', async () => {
  const stepsArbitrary = fc.array(createStepArbitrary(), { minLength: 20, maxLength: 60 });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { squads, reloads } = await runSteps([...steps, 'reload']);

      squads.forEach(expectValidLineup);
      reloads.forEach(({ shownSquad, loadedSquad }) => expect(loadedSquad).toEqual(shownSquad));
    }),
    { seed: 20270110, numRuns: 40 },
  );
});

it('writes one edit in one transaction', async () => {
  const { stores } = await setUpStores();
  const executeBatch = jest.spyOn(stores.services.sqlDatabase, 'executeBatch');

  stores.editSquad(SQUAD_ID, swapDefenders);
  await stores.loadSquads([]);

  expect(executeBatch).toHaveBeenCalledTimes(1);
});

it('refuses a fourth squad for a free user', async () => {
  const { stores } = await setUpStores([buildSquad({ id: 'a' }), buildSquad({ id: 'b' })]);
  const options = { name: 'New', formationId: '4-4-2' };

  const squadIds = [
    stores.addSquad(options),
    stores.addSquad(options),
    stores.addDuplicate('a', 'Copy'),
  ];

  expect(squadIds).toEqual([expect.any(String), null, null]);
});

it('stores a failed edit with the next successful one', async () => {
  const { stores, fakes } = await setUpStores();
  fakes.device.setState({ isStorageFull: true });
  stores.editSquad(SQUAD_ID, swapDefenders);
  await stores.loadSquads([]);

  fakes.device.setState({ isStorageFull: false });
  stores.editSquad(SQUAD_ID, (squad) => benchPlayer(squad, 'player-11'));
  await stores.loadSquads([]);

  const [storedSquad] = await stores.squadRepository.loadSquads([SQUAD_ID]);
  expect(storedSquad.slots[1].playerId).toBe('player-3');
  expect(stores.squadsStore.getState().unsavedSquadIds).toEqual([]);
});

it('saves a member whose player row was deleted as a custom copy on a retry', async () => {
  const { stores } = await setUpStores();
  stores.editSquad(SQUAD_ID, (squad) => addPlayerToBench(squad, buildPlayer({ id: 'removed' })));
  await stores.loadSquads([]);

  await stores.playerActions.retryFailedSaves();

  const [storedSquad] = await stores.squadRepository.loadSquads([SQUAD_ID]);
  expect(storedSquad.benchPlayerIds).toEqual(['copy:removed']);
});

it('does not restore the old name of an edited custom player on undo', async () => {
  const { stores } = await setUpStores();
  stores.editSquad(SQUAD_ID, swapDefenders);
  await stores.playerActions.saveCustomPlayer(
    buildPlayer({ id: 'player-1', source: 'custom', name: 'Renamed' }),
  );

  stores.undo(SQUAD_ID);

  expect(stores.getSquad().membersById['player-1'].player.name).toBe('Renamed');
});

it('does not restore a deleted custom player on undo', async () => {
  const { stores } = await setUpStores();
  stores.editSquad(SQUAD_ID, swapDefenders);
  await stores.playerActions.deleteCustomPlayer('player-1');

  stores.undo(SQUAD_ID);

  expect(stores.getSquad().membersById).not.toHaveProperty('player-1');
});
