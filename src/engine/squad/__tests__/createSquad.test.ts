import { buildSquad } from '../../../../test/builders';
import { createSquad, duplicateSquad } from '../createSquad';
import { getInitials } from '../defaultBadge';
import { createDuplicateName, validateSquadName } from '../squadName';

const options = {
  id: 'new',
  name: 'Dream team',
  createdAt: '2026-02-01T00:00:00.000Z',
  formationId: '4-4-2',
};

describe('createSquad', () => {
  it('starts with eleven empty slots', () => {
    expect(createSquad(options).slots.map(({ playerId }) => playerId)).toEqual(
      Array(11).fill(null),
    );
  });

  it('trims the name', () => {
    expect(createSquad({ ...options, name: '  Dream team\n' }).name).toBe('Dream team');
  });

  it('rejects a blank name', () => {
    expect(() => createSquad({ ...options, name: ' ' })).toThrow(RangeError);
  });

  it('varies the colors with kitIndex', () => {
    const colors = [0, 1, 2].map((kitIndex) => createSquad({ ...options, kitIndex }).badge.primary);

    expect(new Set(colors).size).toBe(3);
  });
});

describe('duplicateSquad', () => {
  const squad = buildSquad({ foreignCount: 2 });

  it('keeps the members', () => {
    expect(duplicateSquad(squad, options).membersById).toEqual(squad.membersById);
  });

  it('gives the duplicate its own badge and rule', () => {
    expect(duplicateSquad(squad, options)).toMatchObject({
      badge: { id: 'new' },
      foreignRule: { id: 'new' },
    });
  });
});

describe('squad names', () => {
  it.each([
    ['   ', 'required'],
    ['😀'.repeat(40), null],
    [` ${'a'.repeat(40)} `, null],
    ['a'.repeat(41), 'tooLong'],
  ])('validates "%s" as %s', (name, expectedError) => {
    expect(validateSquadName(name)).toBe(expectedError);
  });

  it('shortens a duplicate name by whole code points', () => {
    expect(createDuplicateName('😀'.repeat(40), [], (name) => `${name} copy`)).toBe(
      `${'😀'.repeat(35)} copy`,
    );
  });

  it('keeps a short duplicate name whole', () => {
    expect(createDuplicateName('Plan', [], (name) => `Copia de ${name}`)).toBe('Copia de Plan');
  });

  it('takes the lowest copy number whose name is free', () => {
    const existingNames = ['Plan', 'Plan #1', 'Plan #3'];

    expect(createDuplicateName('Plan', existingNames, (name, number) => `${name} #${number}`)).toBe(
      'Plan #2',
    );
  });
});

it.each([
  ['Dream team', 'en', 'DT'],
  ['Galatasaray', 'en', 'GAL'],
  ['my "best" ever eleven', 'en', 'MBE'],
  ['ilk on bir', 'tr', 'İOB'],
  ['Liverpool', 'tr', 'Liv'],
  ['الهلال', 'ar', 'هلا'],
  ['النادي الملكي', 'ar', 'نم'],
  ['فريق عبد الله', 'ar', 'فعا'],
  ['Al-Hilal', 'en', 'HIL'],
  ['Real Alavés', 'en', 'RA'],
  ['😀 🔥', 'en', 'FC'],
] as const)('takes the initials of "%s" in %s as %s', (name, language, expectedInitials) => {
  expect(getInitials(name, language)).toBe(expectedInitials);
});
