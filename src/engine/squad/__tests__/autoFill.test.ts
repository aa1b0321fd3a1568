import { buildClub, buildPlayer, buildSquad } from '../../../../test/builders';
import { getFormation } from '../../../data/formations';
import { autoFill } from '../autoFill';
import { findMember } from '../selectors';

const roles = getFormation('3-5-2').slots.map(({ role }) => role);
const club = buildClub({
  formationId: '3-5-2',
  lastLineup: roles.map((role) => ({ slotRole: role, playerId: role })).reverse(),
});
const clubPlayers = [
  buildPlayer({ id: 'forward', position: 'FW' }),
  ...roles.map((role) => buildPlayer({ id: role })),
  buildPlayer({ id: 'goalkeeper', position: 'GK' }),
];
const squad = buildSquad({ starters: [buildPlayer({ id: 'previous' })] });

it("sets the club's formation and puts its eleven in their roles", () => {
  const filledSquad = autoFill(squad, club, clubPlayers);

  expect(filledSquad.formationId).toBe('3-5-2');
  expect(filledSquad.slots.map(({ playerId }) => playerId)).toEqual(roles);
});

it('benches the other players in position order', () => {
  expect(autoFill(squad, club, clubPlayers).benchPlayerIds).toEqual(['goalkeeper', 'forward']);
});

it('removes the previous members', () => {
  expect(findMember(autoFill(squad, club, clubPlayers), 'previous')).toBeUndefined();
});

it("takes the club's kit and initials", () => {
  expect(autoFill(squad, club, clubPlayers).badge).toMatchObject({
    primary: club.primaryColor,
    secondary: club.secondaryColor,
    kitPattern: club.kitPattern,
    initials: club.initials,
  });
});

it('keeps a badge that the user has edited', () => {
  const badge = { ...squad.badge, isUserEdited: true };

  expect(autoFill({ ...squad, badge }, club, clubPlayers).badge).toBe(badge);
});

it('leaves a slot empty when its player is missing', () => {
  const players = clubPlayers.filter(({ id }) => id !== 'GK');

  expect(autoFill(squad, club, players).slots[0]?.playerId).toBeNull();
});

it('changes nothing for a club without a line-up', () => {
  expect(autoFill(squad, buildClub(), clubPlayers)).toBe(squad);
});

it('changes nothing when repeated', () => {
  const filledSquad = autoFill(squad, club, clubPlayers);

  expect(autoFill(filledSquad, club, clubPlayers)).toBe(filledSquad);
});
