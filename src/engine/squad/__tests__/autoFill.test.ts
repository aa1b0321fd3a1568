import { buildClub, buildPlayer, buildPresetRule, buildSquad } from '../../../../test/builders';
import { getFormation } from '../../../data/formations';
import { addRosterToBench, autoFill } from '../autoFill';
import { findMember, getStarters } from '../selectors';

const roles = getFormation('3-5-2').slots.map(({ role }) => role);
const club = buildClub({
  competitionId: 'premier-league',
  formationId: '3-5-2',
  lastLineup: roles.map((role) => ({ slotRole: role, playerId: role })).reverse(),
});
const clubPlayers = [
  buildPlayer({ id: 'forward', position: 'FW' }),
  ...roles.map((role) => buildPlayer({ id: role })),
  buildPlayer({ id: 'goalkeeper', position: 'GK' }),
];
const competition = {
  id: 'premier-league',
  name: 'Premier League',
  localNames: {},
  countryCode: 'ENG',
  season: '2025-26',
};
const roster = { team: club, competition, players: clubPlayers };
const squad = buildSquad({ starters: [buildPlayer({ id: 'previous' })] });

it("sets the club's formation and puts its eleven in their roles", () => {
  const filledSquad = autoFill(squad, roster);

  expect(filledSquad.formationId).toBe('3-5-2');
  expect(filledSquad.slots.map(({ playerId }) => playerId)).toEqual(roles);
});

it('benches the other players in position order', () => {
  expect(autoFill(squad, roster).benchPlayerIds).toEqual(['goalkeeper', 'forward']);
});

it('removes the previous members', () => {
  expect(findMember(autoFill(squad, roster), 'previous')).toBeUndefined();
});

it("takes the club's kit and initials", () => {
  expect(autoFill(squad, roster).badge).toMatchObject({
    primary: club.primaryColor,
    secondary: club.secondaryColor,
    kitPattern: club.kitPattern,
    initials: club.initials,
  });
});

it('keeps a badge that the user has edited', () => {
  const badge = { ...squad.badge, isUserEdited: true };

  expect(autoFill({ ...squad, badge }, roster).badge).toBe(badge);
});

it('leaves a slot empty when its player is missing', () => {
  const players = clubPlayers.filter(({ id }) => id !== 'GK');

  expect(autoFill(squad, { ...roster, players }).slots[0]?.playerId).toBeNull();
});

it("suggests a line-up in the squad's formation for a club without one", () => {
  const filledSquad = autoFill(squad, { ...roster, team: buildClub() });

  expect(filledSquad.formationId).toBe(squad.formationId);
  expect(getStarters(filledSquad)).toHaveLength(11);
});

it('changes nothing when repeated', () => {
  const filledSquad = autoFill(squad, roster);

  expect(autoFill(filledSquad, roster)).toBe(filledSquad);
});

it("records the club, its league and its roster's season", () => {
  expect(autoFill(squad, roster).sourceTeam).toEqual({
    kind: 'club',
    id: club.id,
    nationCode: 'ENG',
    competitionId: 'premier-league',
    season: '2025-26',
  });
});

it("switches on the league's rule for the roster's season", () => {
  expect(autoFill(squad, roster).foreignRule).toEqual(buildPresetRule('premier-league-2025-26'));
});

it('marks an unregistered player as out of squad', () => {
  const players = [...clubPlayers, buildPlayer({ id: 'unregistered', isUnregistered: true })];

  expect(findMember(autoFill(squad, { ...roster, players }), 'unregistered')?.status).toBe(
    'outOfSquad',
  );
});

describe('a national team', () => {
  const nationalRoster = {
    team: { ...club, id: 'england', members: [{ playerId: 'GK', kitNumber: 23 }] },
    competition: null,
    players: [buildPlayer({ id: 'GK', kitNumber: 1, isUnregistered: true })],
  };

  it('gives its own numbers', () => {
    expect(findMember(autoFill(squad, nationalRoster), 'GK')?.kitNumber).toBe(23);
  });

  it('gives a member with an unknown number the free one nearest to his own', () => {
    const players = [...nationalRoster.players, buildPlayer({ id: 'unnumbered', kitNumber: 23 })];

    const filledSquad = autoFill(squad, { ...nationalRoster, players });

    expect(findMember(filledSquad, 'unnumbered')?.kitNumber).toBe(24);
  });

  it('ignores league registration', () => {
    expect(findMember(autoFill(squad, nationalRoster), 'GK')?.status).toBe('none');
  });

  it("removes the previous club's rule", () => {
    expect(autoFill(autoFill(squad, roster), nationalRoster).foreignRule).toBeNull();
  });
});

describe('addRosterToBench', () => {
  it("gives an empty squad the club's kit", () => {
    expect(addRosterToBench(buildSquad(), roster).badge.primary).toBe(club.primaryColor);
  });

  it("gives an empty squad the league's rule", () => {
    expect(addRosterToBench(buildSquad(), roster).foreignRule?.terminology).toBe('homeGrown');
  });

  it('leaves the rule of a squad that has players', () => {
    expect(addRosterToBench(squad, roster).foreignRule).toBeNull();
  });
});
