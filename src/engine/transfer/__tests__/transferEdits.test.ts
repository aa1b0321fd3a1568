import { buildMember, buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { buildMoney, buildTerms, EUROS } from '../../../../test/transferFixtures';
import { getQuotaSummary } from '../../quota/quotaSummary';
import { duplicateSquad } from '../../squad/createSquad';
import { addPlayerToBench, setMemberStatus } from '../../squad/memberEdits';
import { getBenchMembers, getMember } from '../../squad/selectors';
import { findSigning } from '../selectors';
import {
  addDeparture,
  addDepartures,
  cancelDeparture,
  completeTransfers,
  markAsSigning,
  setTransferTerms,
  unmarkSigning,
} from '../transferEdits';

const [STARTER, ...SUBSTITUTES] = buildPlayers(3);
const SQUAD = buildSquad({ starters: [STARTER], bench: SUBSTITUTES });
const SALE = buildTerms({ fee: buildMoney(14), clubName: 'Castle Rovers' });
const SIGNED_SQUAD = markAsSigning(SQUAD, 'player-2', EUROS);

describe('a departure', () => {
  it('is the outgoing status with its terms', () => {
    const squad = addDeparture(SQUAD, 'player-2', SALE);

    expect(getMember(squad, 'player-2')).toMatchObject({ status: 'outgoing', transfer: SALE });
  });

  it('lowers the foreign count', () => {
    const squad = addDeparture(buildSquad({ foreignCount: 11 }), 'foreign-1', SALE);

    expect(getQuotaSummary(squad)?.foreignCount).toBe(10);
  });

  it("empties a starter's slot", () => {
    expect(addDeparture(SQUAD, STARTER.id, SALE).slots[0].playerId).toBeNull();
  });

  it('ends the backup links', () => {
    const squad = buildSquad({ bench: SUBSTITUTES, backupIdsBySlotIndex: { 3: ['player-2'] } });

    expect(addDeparture(squad, 'player-2', SALE).slots[3].backupPlayerIds).toEqual([]);
  });

  it('is last on the bench, also after a later addition', () => {
    const squad = addPlayerToBench(
      addDeparture(SQUAD, 'player-2', SALE),
      buildPlayer({ id: 'new' }),
    );

    const benchIds = getBenchMembers(squad).map(({ player }) => player.id);
    expect(benchIds).toEqual(['player-3', 'new', 'player-2']);
  });

  it('restores an injury when it is cancelled', () => {
    const squad = buildSquad({ bench: [buildMember({ status: 'injured' })] });

    expect(cancelDeparture(addDeparture(squad, 'player-1', SALE), 'player-1')).toEqual(squad);
  });

  it('defaults to the value for a sale and to no fee for a loan', () => {
    const squad = addDepartures(SQUAD, { 'player-2': 'permanent', 'player-3': 'loan' }, EUROS);

    expect(SUBSTITUTES.map(({ id }) => getMember(squad, id).transfer)).toMatchObject([
      { kind: 'permanent', fee: buildMoney(1) },
      { kind: 'loan', fee: null },
    ]);
  });

  it('has no fee once it is free', () => {
    const squad = addDeparture(SQUAD, 'player-2', { ...SALE, kind: 'free' });

    expect(getMember(squad, 'player-2').transfer?.fee).toBeNull();
  });

  it('is kept by a duplicate', () => {
    const squad = addDeparture(SQUAD, 'player-2', SALE);

    const duplicate = duplicateSquad(squad, {
      id: 'copy',
      name: 'Copy',
      createdAt: squad.createdAt,
    });

    expect(getMember(duplicate, 'player-2').transfer).toMatchObject(SALE);
  });
});

describe('a signing', () => {
  it('becomes an ordinary member with "Already at the club"', () => {
    expect(unmarkSigning(SIGNED_SQUAD, 'player-2')).toEqual(SQUAD);
  });

  it('is restored when the outgoing status ends', () => {
    const outgoingSquad = setMemberStatus(SIGNED_SQUAD, 'player-2', 'outgoing');

    expect(setMemberStatus(outgoingSquad, 'player-2', 'none')).toEqual(SIGNED_SQUAD);
  });

  it('can be changed while the player is loaned out', () => {
    const loanedSquad = addDeparture(SIGNED_SQUAD, 'player-2', buildTerms({ kind: 'loan' }));

    const member = getMember(setTransferTerms(loanedSquad, 'player-2', 'in', SALE), 'player-2');

    expect([findSigning(member), member.transfer]).toMatchObject([SALE, { kind: 'loan' }]);
  });
});

describe('completeTransfers', () => {
  it('removes the departures', () => {
    const squad = completeTransfers(addDeparture(SQUAD, 'player-3', SALE));

    expect(Object.keys(squad.membersById)).toEqual(['player-1', 'player-2']);
  });

  it('makes the signings ordinary members', () => {
    expect(completeTransfers(SIGNED_SQUAD)).toEqual(SQUAD);
  });
});
