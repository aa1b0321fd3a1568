import fc from 'fast-check';
import { buildMember, buildPlayer, buildSquad } from '../../../../test/builders';
import type { Squad } from '../../../types/squad';
import { applyPlayerEdit } from '../applyPlayerEdit';
import { addPlayerToBench, replaceMember, setMemberKitNumber } from '../memberEdits';
import { getMember, getMembers } from '../selectors';

function buildNumberedSquad(kitNumbers: (number | null)[]) {
  return buildSquad({
    bench: kitNumbers.map((kitNumber) => buildPlayer({ id: `number-${kitNumber}`, kitNumber })),
  });
}

function getKitNumbers(squad: Squad) {
  return getMembers(squad).map((member) => member.kitNumber);
}

describe('a new member', () => {
  it.each([
    ['keeps a free number', [8, 10], 9, 9],
    ['gets the nearest free number', [9, 10, 11], 9, 8],
    ['gets the higher of two equally near numbers', [9], 9, 10],
    ['gets no number above 99', [98, 99], 99, 97],
    ['does not get 1 as an outfield player', [2, 3], 2, 4],
    ['stays without a number', [null], null, null],
    ['gets no number when all are in use', [...Array(100).keys()], 9, null],
  ])('%s', (_, usedNumbers, kitNumber, expectedNumber) => {
    const player = buildPlayer({ id: 'newcomer', kitNumber });

    const squad = addPlayerToBench(buildNumberedSquad(usedNumbers), player);

    expect(getMember(squad, 'newcomer').kitNumber).toBe(expectedNumber);
  });

  it.each([
    ['reuses the number of a replaced member who is removed', 'none', 9],
    ['does not reuse the number of a replaced outgoing member', 'outgoing', 10],
  ] as const)('%s', (_, status, expectedNumber) => {
    const starter = buildMember({ player: buildPlayer({ id: 'starter', kitNumber: 9 }), status });
    const player = buildPlayer({ id: 'newcomer', kitNumber: 9 });

    const squad = replaceMember(buildSquad({ starters: [starter] }), 'starter', player);

    expect(getMember(squad, 'newcomer').kitNumber).toBe(expectedNumber);
  });
});

describe('setting a number that is in use', () => {
  it('swaps the two numbers', () => {
    const squad = setMemberKitNumber(buildNumberedSquad([9, 45]), 'number-45', 9);

    expect(getKitNumbers(squad)).toEqual([45, 9]);
  });

  it('gives the holder the nearest free number when the member had none', () => {
    const squad = setMemberKitNumber(buildNumberedSquad([9, null]), 'number-null', 9);

    expect(getKitNumbers(squad)).toEqual([10, 9]);
  });
});

it("keeps a member's number when the edited player's new one is in use", () => {
  const player = buildPlayer({ id: 'number-45', kitNumber: 9 });

  const squad = applyPlayerEdit(buildNumberedSquad([9, 45]), player);

  expect(getKitNumbers(squad)).toEqual([9, 45]);
});

it('never gives two members one number', () => {
  const step = fc.record({
    action: fc.constantFrom('add', 'replace', 'set'),
    id: fc.constantFrom('a', 'b', 'c', 'd', 'e', 'f'),
    kitNumber: fc.option(fc.nat(5)),
  });

  fc.assert(
    fc.property(fc.array(step, { minLength: 15 }), (steps) => {
      let squad = buildSquad();
      for (const { action, id, kitNumber } of steps) {
        const player = buildPlayer({ id, kitNumber });
        squad = {
          add: addPlayerToBench(squad, player),
          replace: replaceMember(squad, squad.benchPlayerIds[0], player),
          set: setMemberKitNumber(squad, id, kitNumber),
        }[action];
      }
      const kitNumbers = getKitNumbers(squad).filter((kitNumber) => kitNumber !== null);
      expect(new Set(kitNumbers).size).toBe(kitNumbers.length);
    }),
    { seed: 1, numRuns: 100 },
  );
});
