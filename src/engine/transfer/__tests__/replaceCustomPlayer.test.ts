import { buildMember, buildPlayer, buildSquad } from '../../../../test/builders';
import { buildMoney, buildTerms } from '../../../../test/transferFixtures';
import { getMember } from '../../squad/selectors';
import { isNamesake, replaceCustomPlayer } from '../replaceCustomPlayer';

const DATABASE_PLAYER = buildPlayer({ id: 'arda', name: 'Arda Güler', shortName: 'Güler' });
const CUSTOM_MEMBER = buildMember({
  player: buildPlayer({ id: 'rumour', source: 'custom', name: 'arda guler' }),
  kitNumber: 24,
  transfer: { ...buildTerms({ fee: buildMoney(40) }), direction: 'in' },
});

it.each([
  ['arda guler', true],
  ['Güler', true],
  ['Arda Turan', false],
])('matches "%s" with Arda Güler: %s', (name, expected) => {
  expect(isNamesake(DATABASE_PLAYER, name)).toBe(expected);
});

it('keeps the number and the transfer', () => {
  const squad = replaceCustomPlayer(
    buildSquad({ bench: [CUSTOM_MEMBER] }),
    'rumour',
    DATABASE_PLAYER,
  );

  expect(getMember(squad, 'arda')).toEqual({ ...CUSTOM_MEMBER, player: DATABASE_PLAYER });
});

it('keeps the slot', () => {
  const squad = buildSquad({ starters: [null, CUSTOM_MEMBER] });

  expect(replaceCustomPlayer(squad, 'rumour', DATABASE_PLAYER).slots[1].playerId).toBe('arda');
});

it('keeps the backup links', () => {
  const squad = buildSquad({ bench: [CUSTOM_MEMBER], backupIdsBySlotIndex: { 2: ['rumour'] } });

  const { slots } = replaceCustomPlayer(squad, 'rumour', DATABASE_PLAYER);

  expect(slots[2].backupPlayerIds).toEqual(['arda']);
});

it('changes nothing when the database player is already a member', () => {
  const squad = buildSquad({ bench: [CUSTOM_MEMBER, DATABASE_PLAYER] });

  expect(replaceCustomPlayer(squad, 'rumour', DATABASE_PLAYER)).toBe(squad);
});
