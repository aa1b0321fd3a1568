import fc from 'fast-check';
import { editArbitrary, INITIAL_SQUAD } from '../../../../test/editArbitrary';
import type { Squad } from '../../../types/squad';
import { EMPTY_HISTORY, recordEdit, redoEdit, undoEdit, type HistoryStep } from '../history';
import { getMembers, getPersonId } from '../selectors';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const sequenceLength = { minLength: 20, maxLength: 40 };

function applyEdit(
  { squad, history }: HistoryStep,
  editSquad: (squad: Squad) => Squad,
): HistoryStep {
  const nextSquad = editSquad(squad);
  return { squad: nextSquad, history: recordEdit(history, squad, nextSquad) };
}

function expectValidLineup(squad: Squad) {
  const members = getMembers(squad);
  expect(squad.slots).toHaveLength(11);
  expect(members.map((member) => member.player.id).sort()).toEqual(
    Object.keys(squad.membersById).sort(),
  );
  expect(new Set(members.map((member) => getPersonId(member.player))).size).toBe(members.length);
  expect(
    squad.slots.filter((slot) => slot.playerId !== null && !squad.membersById[slot.playerId]),
  ).toEqual([]);
  expect(squad.benchPlayerIds).toEqual(
    expect.arrayContaining(squad.slots.flatMap((slot) => slot.backupPlayerIds)),
  );
  expect(
    squad.slots.filter((slot) => new Set(slot.backupPlayerIds).size < slot.backupPlayerIds.length),
  ).toEqual([]);
}

it('keeps the line-up valid through any sequence of edits, undos and redos', () => {
  const command = fc.oneof(
    { arbitrary: editArbitrary, weight: 5 },
    { arbitrary: fc.constantFrom('undo', 'redo'), weight: 1 },
  );

  fc.assert(
    fc.property(fc.array(command, sequenceLength), (commands) => {
      let step: HistoryStep = { squad: INITIAL_SQUAD, history: EMPTY_HISTORY };
      for (const nextCommand of commands) {
        if (typeof nextCommand === 'function') {
          step = applyEdit(step, nextCommand);
        } else {
          step = (nextCommand === 'undo' ? undoEdit : redoEdit)(step.history, step.squad);
        }
        expectValidLineup(step.squad);
      }
    }),
    RUN_OPTIONS,
  );
});

it('gives a member a departure exactly while the status is outgoing', () => {
  fc.assert(
    fc.property(fc.array(editArbitrary, sequenceLength), (edits) => {
      const members = getMembers(
        edits.reduce((squad, editSquad) => editSquad(squad), INITIAL_SQUAD),
      );
      expect(members.filter(({ transfer }) => transfer?.direction === 'out')).toEqual(
        members.filter(({ status }) => status === 'outgoing'),
      );
    }),
    RUN_OPTIONS,
  );
});

it('returns to the initial squad when every edit is undone', () => {
  const initialJson = JSON.stringify(INITIAL_SQUAD);

  fc.assert(
    fc.property(fc.array(editArbitrary, sequenceLength), (edits) => {
      let step = edits.reduce(applyEdit, { squad: INITIAL_SQUAD, history: EMPTY_HISTORY });
      while (step.history.past.length > 0) {
        step = undoEdit(step.history, step.squad);
      }
      expect(JSON.stringify(step.squad)).toBe(initialJson);
    }),
    RUN_OPTIONS,
  );
});

it('returns a new squad only when an edit changes something', () => {
  fc.assert(
    fc.property(fc.array(editArbitrary, sequenceLength), (edits) => {
      let squad = INITIAL_SQUAD;
      for (const editSquad of edits) {
        const nextSquad = editSquad(squad);
        expect(nextSquad === squad).toBe(JSON.stringify(nextSquad) === JSON.stringify(squad));
        squad = nextSquad;
      }
    }),
    RUN_OPTIONS,
  );
});
