import { buildPlayer, buildRule, buildSquad } from '../../../../test/builders';
import { buildMoney, EUROS, POUNDS, SOURCE_CLUB } from '../../../../test/transferFixtures';
import type { PlayerDestination } from '../../../types/navigation';
import type { Squad } from '../../../types/squad';
import { getMember } from '../../squad/selectors';
import { addPlayerWithSigning } from '../addPlayerWithSigning';

const BENCH: PlayerDestination = { kind: 'bench' };
const SIGNING: PlayerDestination = { kind: 'bench', isSigning: true };
const CLUB_SQUAD = buildSquad({ sourceTeam: SOURCE_CLUB });
const PLAYER = buildPlayer({
  clubId: 'club-2',
  clubName: 'Nordvik',
  position: 'FW',
  roles: ['RW'],
  marketValue: buildMoney(24).cents,
});

function getTransfer(squad: Squad) {
  return getMember(squad, PLAYER.id).transfer;
}

it("signs a player from another club for the player's value", () => {
  expect(getTransfer(addPlayerWithSigning(CLUB_SQUAD, PLAYER, BENCH, EUROS))).toEqual({
    direction: 'in',
    kind: 'permanent',
    fee: buildMoney(24),
    clubName: 'Nordvik',
  });
});

it('stores the fee in the display currency, rounded as the value is shown', () => {
  const squad = addPlayerWithSigning(CLUB_SQUAD, PLAYER, BENCH, POUNDS);

  expect(getTransfer(squad)?.fee).toEqual(buildMoney(20.6, 'GBP'));
});

it("keeps a custom player's value as it was typed in pounds", () => {
  const marketValue = Math.round(buildMoney(12.25).cents / 0.86);
  const player = { ...PLAYER, source: 'custom' as const, marketValue };

  const squad = addPlayerWithSigning(CLUB_SQUAD, player, BENCH, POUNDS);

  expect(getTransfer(squad)?.fee).toEqual(buildMoney(12.25, 'GBP'));
});

it("does not sign one of the club's own players", () => {
  const player = { ...PLAYER, clubId: SOURCE_CLUB.id };

  expect(getTransfer(addPlayerWithSigning(CLUB_SQUAD, player, BENCH, EUROS))).toBeNull();
});

it('does not sign a substitute who is picked for a slot', () => {
  const squad = buildSquad({ sourceTeam: SOURCE_CLUB, bench: [PLAYER] });

  const updatedSquad = addPlayerWithSigning(squad, PLAYER, { kind: 'slot', slotIndex: 1 }, EUROS);

  expect(getTransfer(updatedSquad)).toBeNull();
});

it.each([
  ['an empty pitch', null],
  ['a national team', { kind: 'nationalTeam', id: 'england', nationCode: 'ENG' } as const],
])('marks nothing in a squad started from %s', (_, sourceTeam) => {
  const squad = addPlayerWithSigning(buildSquad({ sourceTeam }), PLAYER, BENCH, EUROS);

  expect(getTransfer(squad)).toBeNull();
});

describe('"Sign a player"', () => {
  it('signs in a squad without a source team', () => {
    const squad = addPlayerWithSigning(buildSquad(), PLAYER, SIGNING, EUROS);

    expect(getTransfer(squad)?.direction).toBe('in');
  });

  it("fills the empty slot of the player's role", () => {
    const { slots } = addPlayerWithSigning(CLUB_SQUAD, PLAYER, SIGNING, EUROS);

    expect(slots.find(({ playerId }) => playerId === PLAYER.id)?.role).toBe('RW');
  });

  it('uses the bench when the limit on foreign starters is reached', () => {
    const foreignRule = buildRule({ homeNation: 'TUR', startingForeignMax: 0 });

    const squad = addPlayerWithSigning(buildSquad({ foreignRule }), PLAYER, SIGNING, EUROS);

    expect(squad.benchPlayerIds).toEqual([PLAYER.id]);
  });
});
