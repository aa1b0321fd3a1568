import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { buildMember, buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { launchEditor, runAccessibilityAction } from '../../../../test/editorActions';
import { pressControl, renderApp } from '../../../../test/renderApp';
import type { Squad } from '../../../types/squad';

const keeper = buildPlayer({ id: 'keeper', position: 'GK' });
const secondKeeper = buildPlayer({ id: 'second-keeper', position: 'GK' });
const outgoingMember = buildMember({ player: buildPlayer({ id: 'sold' }), status: 'outgoing' });
const bench = [secondKeeper, ...buildPlayers(2, 'substitute'), outgoingMember];
const squad = buildSquad({ starters: [keeper], bench });

async function launchWholeSquad(initialSquad: Squad = squad) {
  const app = await launchEditor(initialSquad);
  await pressControl('Whole squad');
  return app;
}

async function launchDepthView(initialSquad: Squad = squad) {
  const app = await launchWholeSquad(initialSquad);
  await pressControl('Depth', 'radio');
  return app;
}

async function selectMidfielders() {
  await pressControl('Select');
  await pressControl('Select all: Midfielders', 'checkbox');
}

it('explains an empty squad', async () => {
  await launchWholeSquad(buildSquad());

  expect(screen.getByRole('heading', { name: /no players yet/i })).toBeOnTheScreen();
});

it('groups starters and substitutes by position, with the uncounted players last', async () => {
  await launchWholeSquad();

  const headings = within(await screen.findByTestId('member-list')).getAllByRole('heading');

  expect(headings.map(({ props }) => props.children)).toEqual([
    'GOALKEEPERS · 2',
    'MIDFIELDERS · 2',
    'OUTGOING OR OUT OF SQUAD · 1',
  ]);
});

it('excludes an outgoing player from the counts', async () => {
  await launchWholeSquad();

  expect(screen.getByText('4 PLAYERS')).toBeOnTheScreen();
  expect(screen.getByText('2 GK · 0 DF · 2 MF · 0 FW')).toBeOnTheScreen();
});

it('shows the average age and the total value', async () => {
  await launchWholeSquad();

  expect(screen.getByText('Avg age 30.0 · €4M')).toBeOnTheScreen();
});

it("states the same size on the squad's card", async () => {
  await renderApp({ squads: [squad] });

  expect(await screen.findByText('4 players')).toBeOnTheScreen();
});

it('names the slots that a substitute backs up', async () => {
  await launchWholeSquad(
    buildSquad({ bench, backupIdsBySlotIndex: { 1: ['substitute-1'], 4: ['substitute-1'] } }),
  );

  expect(await screen.findByText(/^Backup for LB, RB/)).toBeOnTheScreen();
});

it('removes a substitute through their sheet', async () => {
  const { loadSquad } = await launchWholeSquad();

  await pressControl('Substitute, substitute-1');
  await pressControl('Remove');

  expect((await loadSquad()).membersById).not.toHaveProperty('substitute-1');
});

it("sets captainId through a row's screen-reader action", async () => {
  const { loadSquad } = await launchWholeSquad();

  await runAccessibilityAction('member-keeper', 'captain');

  expect((await loadSquad()).captainId).toBe('keeper');
});

describe('selection', () => {
  it('starts with the player who is long-pressed', async () => {
    await launchWholeSquad();

    await act(async () => fireEvent(screen.getByTestId('member-keeper'), 'longPress'));

    expect(screen.getByTestId('member-keeper')).toBeChecked();
  });

  it('sets the status of every selected player', async () => {
    const { loadSquad } = await launchWholeSquad();
    await selectMidfielders();

    await pressControl('Set status');
    await pressControl('Injured');

    const members = Object.values((await loadSquad()).membersById);
    const injuredIds = members
      .filter(({ status }) => status === 'injured')
      .map(({ player }) => player.id);
    expect(injuredIds.sort()).toEqual(['substitute-1', 'substitute-2']);
  });

  it('removes every selected player', async () => {
    const { loadSquad } = await launchWholeSquad();
    await selectMidfielders();

    await pressControl('Remove');

    expect((await loadSquad()).benchPlayerIds).toEqual(['second-keeper', 'sold']);
  });

  it('restores the removed players with one Undo', async () => {
    const { loadSquad } = await launchWholeSquad();
    await selectMidfielders();
    await pressControl('Remove');

    await pressControl('Undo');

    expect((await loadSquad()).benchPlayerIds).toEqual(squad.benchPlayerIds);
  });

  it('ends on Back without leaving the screen', async () => {
    await launchWholeSquad();
    await selectMidfielders();

    await pressControl('Back');

    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });
});

describe('depth view', () => {
  it('marks a slot whose only backup is injured as uncovered', async () => {
    const injuredKeeper = buildMember({ player: secondKeeper, status: 'injured' });
    await launchDepthView(
      buildSquad({ bench: [injuredKeeper], backupIdsBySlotIndex: { 0: ['second-keeper'] } }),
    );

    expect(screen.getByTestId('depth-GK')).toHaveTextContent(/second-keeper.*Injured.*No cover/);
  });

  it('stores the suggested backups', async () => {
    const { loadSquad } = await launchDepthView();

    await pressControl('Suggest backups');

    expect((await loadSquad()).slots[0].backupPlayerIds).toEqual(['second-keeper']);
  });

  it('explains why nothing more can be suggested', async () => {
    await launchDepthView();

    await pressControl('Suggest backups');

    expect(screen.getByText(/^No available substitute fits/)).toBeOnTheScreen();
  });

  it('links several backups in the order of the picks, in one visit to the sheet', async () => {
    const { loadSquad } = await launchDepthView();
    await pressControl('Left-back, Empty, No cover');

    await pressControl('substitute-2, Midfielder', 'checkbox');
    await pressControl('substitute-1, Midfielder', 'checkbox');

    expect((await loadSquad()).slots[1].backupPlayerIds).toEqual(['substitute-2', 'substitute-1']);
  });
});
