import fc from 'fast-check';
import { buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { positionArbitrary } from '../../../../test/slotMoves';
import { buildMoney, EUROS } from '../../../../test/transferFixtures';
import { ELEVEN_A_SIDE_FORMATIONS } from '../../../data/elevenASideFormations';
import { COUNT_AS_VALUES, MEMBER_STATUSES, type Squad } from '../../../types/squad';
import { TRANSFER_KINDS } from '../../../types/transfer';
import { changeFormation } from '../../formation/changeFormation';
import { moveSlot } from '../../formation/moveSlot';
import { addPlayerWithSigning } from '../../transfer/addPlayerWithSigning';
import { replaceCustomPlayer } from '../../transfer/replaceCustomPlayer';
import {
  addDeparture,
  cancelDeparture,
  completeTransfers,
  setBudget,
  setTransferTerms,
  unmarkSigning,
} from '../../transfer/transferEdits';
import { linkBackup, unlinkBackup } from '../backupEdits';
import { EMPTY_HISTORY, recordEdit, redoEdit, undoEdit, type HistoryStep } from '../history';
import {
  addPlayerToBench,
  addPlayerToSlot,
  removeMember,
  replaceMember,
  setMemberCountAs,
  setMemberKitNumber,
  setMemberStatus,
} from '../memberEdits';
import { getMembers, getPersonId } from '../selectors';
import { benchPlayer, startPlayer, swapSlotPlayers } from '../slotEdits';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const players = [
  ...buildPlayers(14),
  buildPlayer({ id: 'copy', source: 'custom', originalPlayerId: 'player-1' }),
];
const initialSquad = buildSquad({ starters: players.slice(0, 6), bench: players.slice(6, 11) });

const player = fc.constantFrom(...players);
const playerId = player.map(({ id }) => id);
const slotIndex = fc.nat(10);
const money = fc.option(fc.nat(2).map((millions) => buildMoney(millions)));
const terms = fc.record({
  kind: fc.constantFrom(...TRANSFER_KINDS),
  fee: money,
  clubName: fc.constantFrom(null, 'Nordvik'),
});

function generateEdit<Args extends unknown[]>(
  edit: (squad: Squad, ...args: Args) => Squad,
  args: fc.Arbitrary<Args>,
) {
  return args.map((values) => (squad: Squad) => edit(squad, ...values));
}

const edit = fc.oneof(
  generateEdit(swapSlotPlayers, fc.tuple(slotIndex, slotIndex)),
  generateEdit(moveSlot, fc.tuple(slotIndex, positionArbitrary)),
  generateEdit(benchPlayer, fc.tuple(playerId)),
  generateEdit(startPlayer, fc.tuple(playerId, slotIndex)),
  generateEdit(linkBackup, fc.tuple(playerId, slotIndex)),
  generateEdit(unlinkBackup, fc.tuple(playerId, slotIndex)),
  generateEdit(addPlayerToBench, fc.tuple(player)),
  generateEdit(addPlayerToSlot, fc.tuple(player, slotIndex)),
  generateEdit(replaceMember, fc.tuple(playerId, player)),
  generateEdit(removeMember, fc.tuple(playerId)),
  generateEdit(setMemberStatus, fc.tuple(playerId, fc.constantFrom(...MEMBER_STATUSES))),
  generateEdit(
    addPlayerWithSigning,
    fc.tuple(player, fc.constant({ kind: 'bench', isSigning: true } as const), fc.constant(EUROS)),
  ),
  generateEdit(unmarkSigning, fc.tuple(playerId)),
  generateEdit(addDeparture, fc.tuple(playerId, terms)),
  generateEdit(cancelDeparture, fc.tuple(playerId)),
  generateEdit(setTransferTerms, fc.tuple(playerId, fc.constantFrom('in', 'out'), terms)),
  generateEdit(replaceCustomPlayer, fc.tuple(playerId, fc.constantFrom(...players.slice(0, 14)))),
  generateEdit(setBudget, fc.tuple(money)),
  generateEdit(completeTransfers, fc.tuple()),
  generateEdit(setMemberCountAs, fc.tuple(playerId, fc.constantFrom(...COUNT_AS_VALUES))),
  generateEdit(setMemberKitNumber, fc.tuple(playerId, fc.option(fc.nat(99)))),
  generateEdit(
    changeFormation,
    fc.tuple(fc.constantFrom(...ELEVEN_A_SIDE_FORMATIONS.map(({ id }) => id))),
  ),
);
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
    { arbitrary: edit, weight: 5 },
    { arbitrary: fc.constantFrom('undo', 'redo'), weight: 1 },
  );

  fc.assert(
    fc.property(fc.array(command, sequenceLength), (commands) => {
      let step: HistoryStep = { squad: initialSquad, history: EMPTY_HISTORY };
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
    fc.property(fc.array(edit, sequenceLength), (edits) => {
      const members = getMembers(
        edits.reduce((squad, editSquad) => editSquad(squad), initialSquad),
      );
      expect(members.filter(({ transfer }) => transfer?.direction === 'out')).toEqual(
        members.filter(({ status }) => status === 'outgoing'),
      );
    }),
    RUN_OPTIONS,
  );
});

it('returns to the initial squad when every edit is undone', () => {
  const initialJson = JSON.stringify(initialSquad);

  fc.assert(
    fc.property(fc.array(edit, sequenceLength), (edits) => {
      let step = edits.reduce(applyEdit, { squad: initialSquad, history: EMPTY_HISTORY });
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
    fc.property(fc.array(edit, sequenceLength), (edits) => {
      let squad = initialSquad;
      for (const editSquad of edits) {
        const nextSquad = editSquad(squad);
        expect(nextSquad === squad).toBe(JSON.stringify(nextSquad) === JSON.stringify(squad));
        squad = nextSquad;
      }
    }),
    RUN_OPTIONS,
  );
});
