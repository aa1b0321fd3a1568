import { buildPlayer, buildPlayers, buildRule, buildSquad } from '../../../../test/builders';
import { EMPTY_HISTORY, mapHistory, recordEdit, redoEdit, undoEdit } from '../history';
import { updateImagePrefs } from '../imagePrefs';
import { addPlayerToBench, setMemberStatus } from '../memberEdits';
import { replacePlayers } from '../replacePlayers';
import { getMember } from '../selectors';

const squad = buildSquad({ starters: [buildPlayer({ id: 'a' })] });
const editedSquad = setMemberStatus(squad, 'a', 'injured');
const history = recordEdit(EMPTY_HISTORY, squad, editedSquad);

it('undoes an edit', () => {
  expect(undoEdit(history, editedSquad).squad).toEqual(squad);
});

it('redoes an undone edit', () => {
  const step = undoEdit(history, editedSquad);

  expect(redoEdit(step.history, step.squad).squad).toEqual(editedSquad);
});

it('discards the redo steps on a new edit', () => {
  const step = undoEdit(history, editedSquad);

  const { future } = recordEdit(
    step.history,
    step.squad,
    setMemberStatus(step.squad, 'a', 'outgoing'),
  );

  expect(future).toEqual([]);
});

it('keeps the last 50 edits', () => {
  let step = { squad, history: EMPTY_HISTORY };
  for (const player of buildPlayers(60)) {
    const nextSquad = addPlayerToBench(step.squad, player);
    step = { squad: nextSquad, history: recordEdit(step.history, step.squad, nextSquad) };
  }

  expect(step.history.past).toHaveLength(50);
  expect(step.history.past[0]?.benchPlayerIds).toHaveLength(10);
});

it('does not record a rename', () => {
  expect(recordEdit(history, editedSquad, { ...editedSquad, name: 'Renamed' })).toBe(history);
});

it('keeps a later name', () => {
  expect(undoEdit(history, { ...editedSquad, name: 'Renamed' }).squad.name).toBe('Renamed');
});

it('reverts a name that the user never typed', () => {
  const proposedSquad = { ...squad, isNameUserEdited: false };
  const renamedSquad = { ...proposedSquad, name: 'Arsenal' };

  const step = undoEdit(recordEdit(EMPTY_HISTORY, proposedSquad, renamedSquad), renamedSquad);

  expect(step.squad.name).toBe(squad.name);
});

it.each([
  { pitchStyleId: 'snow' },
  { foreignRule: buildRule() },
  { budget: { cents: 100, currencyCode: 'EUR' } },
])('undoes %j as a step of its own', (changes) => {
  const changedSquad = { ...editedSquad, ...changes };

  const step = undoEdit(recordEdit(history, editedSquad, changedSquad), changedSquad);

  expect(step.squad).toEqual(editedSquad);
});

it('does not record image preferences', () => {
  const changedSquad = updateImagePrefs(editedSquad, 'squad', { showAges: false });

  expect(recordEdit(history, editedSquad, changedSquad)).toBe(history);
});

it('records consecutive edits of one group as one step', () => {
  const firstHistory = recordEdit(EMPTY_HISTORY, squad, editedSquad, 'group');

  const { past } = recordEdit(
    firstHistory,
    editedSquad,
    { ...editedSquad, pitchStyleId: 'snow' },
    'group',
  );

  expect(past).toEqual([squad]);
});

it('reverts a badge that the user has not edited', () => {
  const badge = { ...squad.badge, initials: 'HAC' };

  expect(undoEdit(history, { ...editedSquad, badge }).squad.badge).toBe(squad.badge);
});

it('keeps a badge that the user has edited', () => {
  const badge = { ...squad.badge, initials: 'HAC', isUserEdited: true };

  expect(undoEdit(history, { ...editedSquad, badge }).squad.badge).toBe(badge);
});

it.each([undoEdit, redoEdit])('%p changes nothing with an empty history', (applyStep) => {
  expect(applyStep(EMPTY_HISTORY, squad).squad).toBe(squad);
});

it('restores the current player record after the history is mapped', () => {
  const replacements = new Map([['a', buildPlayer({ id: 'a', name: 'Renamed' })]]);

  const mappedHistory = mapHistory(history, (entry) => replacePlayers(entry, replacements));

  expect(getMember(undoEdit(mappedHistory, editedSquad).squad, 'a').player.name).toBe('Renamed');
});
