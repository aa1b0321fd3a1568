import { screen } from '@testing-library/react-native';

import { buildPlayers, buildPresetRule, buildRule, buildSquad } from '../../../../test/builders';
import {
  buildSnapshotWithoutLineup,
  CLUB_WITHOUT_LINEUP,
} from '../../../../test/fixtures/snapshotWithoutLineup';
import { doublePressControl, openClubPreview } from '../../../../test/pickerActions';
import { pressControl, renderApp } from '../../../../test/renderApp';
import type { ForeignRule } from '../../../types/quota';
import type { Snapshot } from '../../../types/snapshot';

const CURRENT_PLAYER_IDS = ['player-1', 'player-2', 'player-3'];

async function openPreview(
  clubName: string,
  foreignRule: ForeignRule | null = null,
  snapshot?: Snapshot,
) {
  const squad = buildSquad({ starters: buildPlayers(3), foreignRule });
  const app = await renderApp({ squads: [squad], snapshot });
  await openClubPreview(squad.name, clubName);
  return async () => (await app.loadStoredSquads())[0];
}

it('shows the count of members that the club replaces', async () => {
  await openPreview('Arsenal');

  expect(await screen.findByText(/Replaces your 3 current players/)).toBeVisible();
});

it('returns to the editor with the squad unchanged on Cancel', async () => {
  const loadSquad = await openPreview('Arsenal');

  await pressControl('Cancel');

  expect(screen.getByTestId('board')).toBeVisible();
  expect(Object.keys((await loadSquad()).membersById)).toEqual(CURRENT_PLAYER_IDS);
});

it('replaces the squad in one undo step, even after a double tap', async () => {
  const loadSquad = await openPreview('Arsenal');
  await doublePressControl('Replace current');

  await pressControl('Undo');

  expect(Object.keys((await loadSquad()).membersById)).toEqual(CURRENT_PLAYER_IDS);
});

it("reverts the league's rule in the same undo step", async () => {
  const loadSquad = await openPreview('Galatasaray');
  await pressControl('Replace current');

  await pressControl('Undo');

  expect((await loadSquad()).foreignRule).toBeNull();
});

describe('a squad whose name the user never typed', () => {
  async function fillUnnamedSquad() {
    const squad = buildSquad({ isNameUserEdited: false });
    await renderApp({ squads: [squad] });
    await openClubPreview(squad.name, 'Arsenal');
    await pressControl('Replace current');
  }

  it("takes the team's name", async () => {
    await fillUnnamedSquad();

    expect(screen.getByRole('heading', { name: /^arsenal$/i })).toBeVisible();
  });

  it('has its previous name after Undo', async () => {
    await fillUnnamedSquad();

    await pressControl('Undo');

    expect(screen.getByRole('heading', { name: /^current team$/i })).toBeVisible();
  });
});

it('keeps a name that the user typed', async () => {
  const loadSquad = await openPreview('Arsenal');

  await pressControl('Replace current');

  expect((await loadSquad()).name).toBe('Current team');
});

describe('with a rule that the user set', () => {
  it("takes the league's rule when the user agrees", async () => {
    const loadSquad = await openPreview('Al-Hilal', buildRule());
    await pressControl('Replace current');

    await pressControl("Use the league's rule");

    expect((await loadSquad()).foreignRule).toEqual(buildPresetRule('saudi-pro-league-2025-26'));
  });

  it("restores that rule on Undo after taking the league's", async () => {
    const loadSquad = await openPreview('Al-Hilal', buildRule());
    await pressControl('Replace current');
    await pressControl("Use the league's rule");

    await pressControl('Undo');

    expect((await loadSquad()).foreignRule).toEqual(buildRule());
  });

  it('fills the squad and keeps the rule when the user declines', async () => {
    const loadSquad = await openPreview('Al-Hilal', buildRule());
    await pressControl('Replace current');

    await pressControl('Keep my rule');

    expect(await loadSquad()).toMatchObject({
      foreignRule: buildRule(),
      sourceTeam: { id: 'al-hilal' },
    });
  });
});

describe('a club without a line-up', () => {
  const snapshot = buildSnapshotWithoutLineup();

  it('is not titled as a known line-up', async () => {
    await openPreview(CLUB_WITHOUT_LINEUP.name, null, snapshot);
    await screen.findByRole('button', { name: 'Suggest a line-up' });

    expect(screen.queryByText(/last known line-up/i)).toBeNull();
  });

  it('fills every slot with the suggested line-up', async () => {
    const loadSquad = await openPreview(CLUB_WITHOUT_LINEUP.name, null, snapshot);

    await pressControl('Suggest a line-up');
    await pressControl('Replace current');

    expect((await loadSquad()).slots.map(({ playerId }) => playerId)).not.toContain(null);
  });

  it("adds the club's players to the bench", async () => {
    const loadSquad = await openPreview(CLUB_WITHOUT_LINEUP.name, null, snapshot);

    await pressControl(`Add ${snapshot.players.length} players to bench`);

    expect(new Set((await loadSquad()).benchPlayerIds)).toEqual(
      new Set(snapshot.players.map(({ id }) => id)),
    );
  });

  it('adds them in one undo step', async () => {
    const loadSquad = await openPreview(CLUB_WITHOUT_LINEUP.name, null, snapshot);
    await pressControl(/^Add \d+ players to bench$/);

    await pressControl('Undo');

    expect((await loadSquad()).benchPlayerIds).toEqual([]);
  });
});
