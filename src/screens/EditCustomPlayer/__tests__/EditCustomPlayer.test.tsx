import { act, screen } from '@testing-library/react-native';

import { buildMember, buildPlayer, buildSquad } from '../../../../test/builders';
import { openBenchPicker, typeText } from '../../../../test/pickerActions';
import { pressControl, renderApp } from '../../../../test/renderApp';
import { getMembers } from '../../../engine/squad/selectors';
import { PRELOADED_SQUAD_COUNT } from '../../../store/squadsStore';

const PLAYER = buildPlayer({ source: 'custom', name: 'Sam Custom', kitNumber: 7 });
const SQUADS = [
  buildSquad({ id: 'current', name: 'Current team', starters: [PLAYER] }),
  buildSquad({
    id: 'dream',
    name: 'Dream team',
    bench: [buildMember({ player: PLAYER, kitNumber: 99 })],
  }),
];

async function openForm(squads = SQUADS, squadName = 'Current team') {
  const app = await renderApp({ squads });
  await openBenchPicker(squadName);
  await pressControl('Edit Sam Custom');
  await screen.findByLabelText('Name');
  return { ...app, loadMembers: async () => (await app.loadStoredSquads()).flatMap(getMembers) };
}

it('shows the saved name in the picker', async () => {
  await openForm();

  await typeText('Name', 'Sam Renamed');
  await pressControl('Save');

  expect(await screen.findByLabelText(/^Sam Renamed,/)).toBeVisible();
});

it('gives a new number only to the members that had the previous number', async () => {
  const { loadMembers } = await openForm();

  await typeText('Number', '10');
  await pressControl('Save');

  expect((await loadMembers()).map(({ kitNumber }) => kitNumber)).toEqual([10, 99]);
});

it('gives a new number to squads beyond the first page of the list', async () => {
  const otherSquads = Array.from({ length: PRELOADED_SQUAD_COUNT * 4 }, (_, index) =>
    buildSquad({ id: `other-${index}`, name: `Other ${index}`, bench: [PLAYER] }),
  );
  const { loadMembers } = await openForm([SQUADS[0], ...otherSquads]);

  await typeText('Number', '10');
  await pressControl('Save');

  expect(new Set((await loadMembers()).map(({ kitNumber }) => kitNumber))).toEqual(new Set([10]));
});

it('names the squads that a deleted player will leave', async () => {
  await openForm();

  await pressControl('Delete player');

  expect(
    await screen.findByText(/will leave 2 squads: Current team, Dream team/),
  ).toBeOnTheScreen();
});

it('removes a deleted player from every squad and from the picker', async () => {
  const { loadMembers } = await openForm();

  await pressControl('Delete player');
  await pressControl('Delete');

  await screen.findByLabelText('Name, club or nation');
  expect(await loadMembers()).toEqual([]);
  expect(screen.queryByLabelText(/^Sam Custom,/)).toBeNull();
});

it('shows a failed deletion and keeps the player', async () => {
  const { fakes, loadMembers } = await openForm();
  await act(async () => fakes.device.setState({ isStorageFull: true }));

  await pressControl('Delete player');
  await pressControl('Delete');

  expect(await screen.findByText("The player couldn't be deleted. Try again.")).toBeVisible();
  expect(await loadMembers()).toHaveLength(2);
});

describe("in a squad whose number differs from the player's own", () => {
  it("opens on the squad's number", async () => {
    await openForm(SQUADS, 'Dream team');

    expect(screen.getByLabelText('Number')).toHaveDisplayValue('99');
  });

  it('gives that squad the typed number', async () => {
    const { loadMembers } = await openForm(SQUADS, 'Dream team');

    await typeText('Number', '7');
    await pressControl('Save');

    expect((await loadMembers()).map(({ kitNumber }) => kitNumber)).toEqual([7, 7]);
  });

  it('changes no number when only the name is edited', async () => {
    const { loadMembers } = await openForm(SQUADS, 'Dream team');

    await typeText('Name', 'Sam Renamed');
    await pressControl('Save');

    expect((await loadMembers()).map(({ kitNumber }) => kitNumber)).toEqual([7, 99]);
  });
});
