import { getFormation } from '../../../data/formations';
import { findReferenceProblems, type ReferenceTables } from '../findReferenceProblems';

const lastLineup = getFormation('4-3-3').slots.map(({ role }) => ({
  slotRole: role,
  playerId: role,
}));
const club = { id: 'north', competitionId: 'league', formationId: '4-3-3', lastLineup };
const players = lastLineup.map(({ playerId }) => ({ id: playerId, clubId: 'north' }));

function findProblems(overrides: Partial<ReferenceTables>) {
  return findReferenceProblems({
    competitions: [{ id: 'league' }],
    clubs: [club],
    players,
    nationalTeams: [],
    rates: [{ currencyCode: 'USD' }],
    ...overrides,
  });
}

it('accepts consistent tables', () => {
  expect(findProblems({})).toEqual([]);
});

it('accepts a player without a club', () => {
  expect(findProblems({ players: [...players, { id: 'free-agent', clubId: null }] })).toEqual([]);
});

it('reports a duplicate key with the row that had it first', () => {
  expect(findProblems({ rates: [{ currencyCode: 'USD' }, { currencyCode: 'USD' }] })).toMatchObject(
    [{ table: 'rates', rowIndex: 1, field: 'currencyCode', firstRowIndex: 0 }],
  );
});

it('reports a club of an unknown competition', () => {
  expect(findProblems({ competitions: [] })).toMatchObject([{ field: 'competitionId' }]);
});

it('reports a player of an unknown club', () => {
  expect(findProblems({ players: [...players, { id: 'other', clubId: 'west' }] })).toMatchObject([
    { table: 'players', rowIndex: 11, field: 'clubId' },
  ]);
});

it.each([null, '9-9-9', '2-3-1'])('reports a line-up with the formation %p', (formationId) => {
  expect(findProblems({ clubs: [{ ...club, formationId }] })).toMatchObject([
    { table: 'clubs', field: 'formationId' },
  ]);
});

it.each([
  ['is missing', players.slice(1)],
  ['plays for no club', [{ id: 'GK', clubId: null }, ...players.slice(1)]],
])('reports a starter who %s', (_description, changedPlayers) => {
  expect(findProblems({ players: changedPlayers })).toMatchObject([
    { message: 'needs starter GK to be a player of north' },
  ]);
});

it('reports a starter with two roles', () => {
  const changedLineup = [{ slotRole: 'GK', playerId: 'ST' }, ...lastLineup.slice(1)];

  expect(findProblems({ clubs: [{ ...club, lastLineup: changedLineup }] })).toMatchObject([
    { message: 'needs starter ST to have only one role' },
  ]);
});
