import { buildPlayer } from '../../../../test/builders';
import { installSnapshot } from '../../../../test/fixtures/installSnapshot';
import { buildSampleSnapshot } from '../../../../test/fixtures/sampleData';
import type { Player } from '../../../types/player';
import { openStorage } from './openStorage';

/** The players are in rank order. */
async function openStorageWith(playerFields: readonly Partial<Player>[]) {
  const storage = await openStorage();
  const players = playerFields.map((fields) => buildPlayer({ clubId: null, ...fields }));
  await installSnapshot(storage.database, buildSampleSnapshot(players));
  return storage;
}

describe('match quality', () => {
  const PLAYERS = [
    { id: 'near', name: 'Luca Rodi', shortName: 'Rodi' },
    { id: 'prefix', name: 'James Rodríguez', shortName: 'James' },
    { id: 'word', name: 'Rodri Sánchez', shortName: 'Sánchez' },
    { id: 'exact', name: 'Rodrigo Hernández', shortName: 'Rodri' },
  ];

  it('ranks above market value, with near matches last', async () => {
    const { listMatches } = await openStorageWith(PLAYERS);

    const matches = await listMatches('rodri');

    expect(matches).toMatchObject(
      ['exact', 'word', 'prefix', 'near'].map((quality) => ({ quality, player: { id: quality } })),
    );
  });

  it('keeps near matches off a first page that has better ones', async () => {
    const { searchIds } = await openStorageWith(PLAYERS);

    expect(await searchIds('rodri')).not.toContain('near');
  });

  it.each([
    ['an omitted letter', 'osimen'],
    ['an inserted letter', 'ossimhen'],
    ['a replaced first letter', 'asimhen'],
    ['transposed letters', 'osihmen'],
    ['an error in each word', 'viktor osimen'],
    ['an unfinished word', 'osihm'],
    ['a letter in place of the space', 'victorbosimhen'],
  ])('is near for %s', async (_description, text) => {
    const { listMatches } = await openStorageWith([{ id: 'osimhen', name: 'Victor Osimhen' }]);

    expect(await listMatches(text)).toMatchObject([{ quality: 'near', player: { id: 'osimhen' } }]);
  });

  it.each([
    ['an omitted letter', 'tago', 'Tiago', 'Lago'],
    ['a doubled letter', 'kanne', 'Kane', 'Kante'],
    ['transposed letters', 'grya', 'Gray', 'Gaya'],
  ])('ranks %s above a replaced one', async (_description, text, likelyName, otherName) => {
    const { searchIds } = await openStorageWith([
      { id: 'other', name: otherName, shortName: otherName },
      { id: 'likely', name: likelyName, shortName: likelyName },
    ]);

    expect(await searchIds(text)).toEqual(['likely', 'other']);
  });

  it('ranks a name that lacks only its last letter above other prefix matches', async () => {
    const { searchIds } = await openStorageWith([
      { id: 'longer-name', name: 'Filip Jørgensen', shortName: 'Jørgensen' },
      { id: 'given-name', name: 'Jorge Cuenca', shortName: 'Cuenca' },
      { id: 'jorge', name: 'Jorge Moraes', shortName: 'Jorge' },
    ]);

    expect(await searchIds('jorg')).toEqual(['jorge', 'longer-name', 'given-name']);
  });

  it('is near for the misspelt name of a new custom player', async () => {
    const { players, searchIds } = await openStorageWith([]);
    await players.saveCustomPlayer(
      buildPlayer({ id: 'custom', source: 'custom', name: 'Иван Петров' }),
    );

    expect(await searchIds('петрав')).toEqual(['custom']);
  });
});

describe('a preferred role', () => {
  it('orders by first role, other role, position and the rest', async () => {
    const { searchIds } = await openStorageWith([
      { id: 'rest', position: 'FW', roles: ['ST'] },
      { id: 'position', position: 'DF', roles: ['RB'] },
      { id: 'other-role', position: 'DF', roles: ['CB', 'LB'] },
      { id: 'first-role', position: 'DF', roles: ['LB'] },
    ]);

    expect(await searchIds('', { preferredRole: 'LB' })).toEqual([
      'first-role',
      'other-role',
      'position',
      'rest',
    ]);
  });

  it('counts a left-back as a left wing-back', async () => {
    const { searchIds } = await openStorageWith([
      { id: 'centre-back', position: 'DF', roles: ['CB'] },
      { id: 'left-back', position: 'DF', roles: ['LB'] },
    ]);

    expect(await searchIds('', { preferredRole: 'LWB' })).toEqual(['left-back', 'centre-back']);
  });
});

it.each([undefined, 'CM'] as const)(
  'lists a custom copy last for the role %s',
  async (preferredRole) => {
    const { players, searchIds } = await openStorageWith([{ id: 'listed', position: 'GK' }]);
    await players.saveCustomPlayer(
      buildPlayer({ id: 'copy:left', source: 'custom', position: 'MF', originalPlayerId: 'left' }),
    );

    expect(await searchIds('', { preferredRole })).toEqual(['listed', 'copy:left']);
  },
);

describe('values and birth dates', () => {
  const PLAYERS = [
    { id: 'unknown', marketValue: null, birthDate: null },
    { id: 'high', marketValue: 9_000_000_000, birthDate: '2000-06-01' },
    { id: 'middle', marketValue: 3_000_000_000, birthDate: '1990-06-01' },
    { id: 'low', marketValue: 100, birthDate: '2005-06-01' },
  ];

  it.each([
    ['lowestValue', ['low', 'middle', 'high', 'unknown']],
    ['youngest', ['low', 'high', 'middle', 'unknown']],
    ['oldest', ['middle', 'high', 'low', 'unknown']],
  ] as const)('sort by %s, with unknown ones last', async (sort, expectedIds) => {
    const { searchIds } = await openStorageWith(PLAYERS);

    expect(await searchIds('', { sort })).toEqual(expectedIds);
  });

  it('pass a maximum value only when known and not above it', async () => {
    const { searchIds } = await openStorageWith(PLAYERS);

    expect(await searchIds('', { filters: { maxValue: 3_000_000_000 } })).toEqual([
      'middle',
      'low',
    ]);
  });
});
