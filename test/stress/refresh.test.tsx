import { screen } from '@testing-library/react-native';

import type { Player } from '../../src/types/player';
import { buildRule, buildSquad } from '../builders';
import { getImageTexts, navigateToComposer } from '../composerActions';
import { dragPlayer, openEditor, pressSlot, touchPlayer } from '../editorActions';
import { openBenchPicker, openClubPreview, typeText } from '../pickerActions';
import { flushPendingWork, pressControl } from '../renderApp';
import { getRealSnapshot } from '../seedDatabase';
import { createSyntheticSnapshot } from '../syntheticSnapshot';
import { buildMoney } from '../transferFixtures';
import { renderAppWithFaults } from './storageFaults';

const [REMOVED_PLAYER, RENAMED_PLAYER, NON_MEMBER_PLAYER] = getRealSnapshot().players.map(
  (player): Player => ({
    ...player,
    source: 'db',
    clubName: null,
    originalPlayerId: null,
  }),
);
const COPY_ID = `copy:${REMOVED_PLAYER.id}`;
const NEW_NAME = 'Renamed';
const SQUAD = buildSquad({ starters: [REMOVED_PLAYER, RENAMED_PLAYER], foreignRule: buildRule() });

/** Of the installed players it keeps only RENAMED_PLAYER, under NEW_NAME. */
function buildNextSnapshot() {
  const snapshot = createSyntheticSnapshot(25, 1);
  const { players } = snapshot;
  const renamed = { ...players[24], id: RENAMED_PLAYER.id, name: NEW_NAME, shortName: NEW_NAME };
  return { ...snapshot, players: [...players.slice(0, 24), renamed] };
}

/** Starts a refresh that waits at the calls that match pattern, and returns to the Squads list. */
async function startRefresh(pattern = /^downloadText/) {
  const app = await renderAppWithFaults({ squads: [SQUAD], isPro: true });
  const snapshot = buildNextSnapshot();
  app.fakes.backend.snapshot = snapshot;
  const suspension = app.faults.suspendCalls(pattern);
  await pressControl('Settings');
  await pressControl('Refresh');
  await pressControl('Back');

  async function finishRefresh() {
    await suspension.resume();
    const sql = 'SELECT 1 FROM db_meta WHERE version = ?';
    while (!(await app.services.sqlDatabase.selectRows(sql, [snapshot.dbMeta.version])).length) {
      await flushPendingWork();
    }
    await flushPendingWork();
  }
  return { ...app, finishRefresh, loadSquad: async () => (await app.loadStoredSquads())[0] };
}

describe('a refresh that finishes', () => {
  it('keeps the fee of a sale whose player it removes', async () => {
    const { finishRefresh, loadSquad } = await startRefresh();
    await openEditor(SQUAD.name);
    await pressSlot('GK');
    await pressControl('Sell');
    await typeText('Fee (EUR)', '12.5m');
    await pressControl('Save');

    await finishRefresh();

    expect((await loadSquad()).membersById[COPY_ID].transfer?.fee).toEqual(buildMoney(12.5));
  });

  it('on another screen names the removed player at the next visit to Settings', async () => {
    const { finishRefresh } = await startRefresh();
    await finishRefresh();

    await pressControl('Settings');

    expect(screen.getByText(new RegExp(`^${REMOVED_PLAYER.name} is no longer`))).toBeOnTheScreen();
  });

  it('updates the open editor', async () => {
    const { finishRefresh } = await startRefresh();
    await openEditor(SQUAD.name);

    await finishRefresh();

    expect(screen.getByTestId('slot-LB')).toHaveAccessibleName(new RegExp(NEW_NAME));
  });

  it('updates the open composer', async () => {
    const { finishRefresh } = await startRefresh();
    await navigateToComposer(SQUAD.name);

    await finishRefresh();

    expect(getImageTexts()).toContain(NEW_NAME);
  });

  it('updates the open picker', async () => {
    const { finishRefresh } = await startRefresh();
    await openBenchPicker(SQUAD.name);
    await typeText('Name, club or nation', NON_MEMBER_PLAYER.name);

    await finishRefresh();

    expect(screen.getByText(/No player found/i)).toBeOnTheScreen();
  });

  it('reports that the previewed club was removed', async () => {
    const { finishRefresh } = await startRefresh();
    await openClubPreview(SQUAD.name, 'Galatasaray');

    await finishRefresh();

    expect(screen.getByText(/No longer available/i)).toBeOnTheScreen();
  });

  it('keeps the sheet of a removed player open for their copy', async () => {
    const { finishRefresh, loadSquad } = await startRefresh();
    await openEditor(SQUAD.name);
    await pressSlot('GK');

    await finishRefresh();
    await pressControl('Injured', 'radio');

    expect((await loadSquad()).membersById[COPY_ID].status).toBe('injured');
  });

  it("during a removed player's drag allows the next drag", async () => {
    const { finishRefresh, loadSquad } = await startRefresh();
    await openEditor(SQUAD.name);
    const gestureController = await touchPlayer(REMOVED_PLAYER.id);
    await gestureController.moveTo('bench');

    await finishRefresh();
    await dragPlayer(RENAMED_PLAYER.id, 'bench');

    expect((await loadSquad()).benchPlayerIds).toEqual([RENAMED_PLAYER.id]);
  });

  it('lets the open picker replace the copy of a removed player', async () => {
    const { finishRefresh, loadSquad } = await startRefresh();
    await openEditor(SQUAD.name);
    await pressSlot('GK');
    await pressControl('Replace');

    await finishRefresh();
    const [newPlayer] = buildNextSnapshot().players;
    await pressControl(new RegExp(`^${newPlayer.name},`));

    expect((await loadSquad()).slots[0].playerId).toBe(newPlayer.id);
  });
});

describe.each([
  ['the download', /^downloadText/],
  ['the activation', /'rebuild'/],
])('during %s', (_, pattern) => {
  it('a swap with a player who is being removed is stored', async () => {
    const { finishRefresh, loadSquad } = await startRefresh(pattern);
    await openEditor(SQUAD.name);

    await dragPlayer(REMOVED_PLAYER.id, 'LB');
    await finishRefresh();

    const { slots } = await loadSquad();
    expect([slots[0].playerId, slots[1].playerId]).toEqual([RENAMED_PLAYER.id, COPY_ID]);
  });

  it('a picked player who is being removed is stored as a copy', async () => {
    const { finishRefresh, loadSquad } = await startRefresh(pattern);
    await openBenchPicker(SQUAD.name);

    await pressControl(new RegExp(`^${NON_MEMBER_PLAYER.name},`));
    await finishRefresh();

    expect((await loadSquad()).benchPlayerIds).toEqual([`copy:${NON_MEMBER_PLAYER.id}`]);
  });
});

describe('when the open squads cannot be reloaded after the activation', () => {
  async function failReload() {
    const app = await startRefresh();
    await openEditor(SQUAD.name);
    const refreshPromise = app.finishRefresh();
    const clearFaults = app.faults.failCalls(/^selectRows .*players\.id IN \(\?/s);
    await refreshPromise;
    clearFaults();
  }

  it('shows the new players after a retry', async () => {
    await failReload();

    await pressControl('Try again');
    await flushPendingWork();

    expect(screen.getByTestId('slot-LB')).toHaveAccessibleName(new RegExp(NEW_NAME));
  });

  it('does not report the refresh as failed', async () => {
    await failReload();

    await pressControl('Back');
    await pressControl('Settings');

    expect(screen.queryByText('Database not refreshed')).toBeNull();
  });
});
