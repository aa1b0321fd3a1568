import { buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { buildMoney, SOURCE_CLUB } from '../../../../test/transferFixtures';
import type { Player } from '../../../types/player';
import { setMemberStatus } from '../../squad/memberEdits';
import { getMembers, getSlotRole, findSlotIndex } from '../../squad/selectors';
import { applyTeamList, type ListedPlayer } from '../applyTeamList';

const CURRENCY = { currencyCode: 'EUR', rates: [] };
const ADD_BY_ROLE = { mode: 'add', fillOrder: 'role', currency: CURRENCY } as const;
const ADD_IN_ORDER = { mode: 'add', fillOrder: 'list', currency: CURRENCY } as const;
const REPLACE = { mode: 'replace', fillOrder: 'role', currency: CURRENCY } as const;

const KEEPER = buildPlayer({ id: 'keeper', position: 'GK', kitNumber: 1 });
const STRIKER = buildPlayer({ id: 'striker', position: 'FW', roles: ['ST'], kitNumber: 9 });
const RESERVE = buildPlayer({ id: 'reserve', position: 'GK', kitNumber: 13 });

function buildListedPlayer(player: Player, overrides: Partial<ListedPlayer> = {}): ListedPlayer {
  return {
    player,
    isNew: false,
    hasPosition: true,
    kitNumber: null,
    isCaptain: false,
    isSubstitute: false,
    ...overrides,
  };
}

it('fills a slot by role', () => {
  const squad = applyTeamList(buildSquad(), [buildListedPlayer(STRIKER)], ADD_BY_ROLE);

  expect(getSlotRole(squad, findSlotIndex(squad, 'striker') ?? 0)).toBe('ST');
});

it("fills the slots in the list's order, with the goalkeeper in goal", () => {
  const players = [...buildPlayers(2, 'outfield'), KEEPER].map((player) =>
    buildListedPlayer(player, { hasPosition: player === KEEPER }),
  );

  const { slots } = applyTeamList(buildSquad(), players, ADD_IN_ORDER);

  expect(slots.slice(0, 3).map(({ playerId }) => playerId)).toEqual([
    'keeper',
    'outfield-1',
    'outfield-2',
  ]);
});

it('gives a player without a position that of the slot', () => {
  const squad = applyTeamList(
    buildSquad(),
    [buildListedPlayer(buildPlayer(), { hasPosition: false })],
    ADD_BY_ROLE,
  );

  expect(getMembers(squad)[0].player.position).toBe('GK');
});

it('leaves a substitute on the bench although slots are empty', () => {
  const squad = applyTeamList(
    buildSquad(),
    [buildListedPlayer(STRIKER, { isSubstitute: true })],
    ADD_BY_ROLE,
  );

  expect(squad.benchPlayerIds).toEqual(['striker']);
});

it('gives a new member the listed number', () => {
  const squad = applyTeamList(
    buildSquad(),
    [buildListedPlayer(STRIKER, { kitNumber: 45 })],
    ADD_BY_ROLE,
  );

  expect(squad.membersById.striker.kitNumber).toBe(45);
});

it('sets the captain', () => {
  const squad = applyTeamList(
    buildSquad(),
    [buildListedPlayer(STRIKER, { isCaptain: true })],
    ADD_BY_ROLE,
  );

  expect(squad.captainId).toBe('striker');
});

it('moves no starter when adding', () => {
  const squad = applyTeamList(
    buildSquad({ starters: [KEEPER] }),
    [buildListedPlayer(RESERVE)],
    ADD_IN_ORDER,
  );

  expect(squad.slots[0].playerId).toBe('keeper');
});

it('returns the same squad when the list changes nothing', () => {
  const squad = buildSquad({ starters: [KEEPER] });

  expect(applyTeamList(squad, [buildListedPlayer(KEEPER)], REPLACE)).toBe(squad);
});

describe('replacing', () => {
  const squad = setMemberStatus(
    buildSquad({
      starters: [KEEPER, STRIKER],
      bench: [RESERVE],
      backupIdsBySlotIndex: { 0: ['reserve'] },
    }),
    'keeper',
    'injured',
  );
  const retainedPlayers = [
    buildListedPlayer(RESERVE),
    buildListedPlayer(KEEPER, { kitNumber: 30, isSubstitute: true }),
  ];

  it('keeps the slot and backups of a retained member', () => {
    expect(applyTeamList(squad, retainedPlayers, REPLACE).slots[0]).toEqual(squad.slots[0]);
  });

  it('keeps the status and number of a retained member', () => {
    expect(applyTeamList(squad, retainedPlayers, REPLACE).membersById.keeper).toMatchObject({
      status: 'injured',
      kitNumber: 1,
    });
  });

  it('removes unlisted members without marking a transfer', () => {
    const members = getMembers(applyTeamList(squad, retainedPlayers, REPLACE));

    expect(members.map(({ player, transfer }) => [player.id, transfer])).toEqual([
      ['keeper', null],
      ['reserve', null],
    ]);
  });
});

describe('a squad started from a club', () => {
  const squad = buildSquad({ sourceTeam: SOURCE_CLUB, starters: [KEEPER] });

  it('marks a player added from another club as a signing', () => {
    const { membersById } = applyTeamList(squad, [buildListedPlayer(STRIKER)], ADD_BY_ROLE);

    expect(membersById.striker.transfer).toMatchObject({ direction: 'in', fee: buildMoney(1) });
  });

  it.each([
    ['an existing member', squad, KEEPER, ADD_BY_ROLE],
    ["the club's own player", squad, { ...STRIKER, clubId: SOURCE_CLUB.id }, ADD_BY_ROLE],
    ['a replacing list', squad, STRIKER, REPLACE],
    ['an empty squad', buildSquad({ sourceTeam: SOURCE_CLUB }), STRIKER, ADD_BY_ROLE],
  ])('marks no signing for %s', (_, initialSquad, player, options) => {
    const { membersById } = applyTeamList(initialSquad, [buildListedPlayer(player)], options);

    expect(membersById[player.id].transfer).toBeNull();
  });
});
