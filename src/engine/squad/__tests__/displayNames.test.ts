import { buildPlayer, buildSquad } from '../../../../test/builders';
import { getDisplayNames } from '../displayNames';

it.each([
  ['unique short names', 'Saka', ['Bukayo Saka'], ['Saka']],
  ['a shared family name', 'Yılmaz', ['Barış Yılmaz', 'Rıdvan Yılmaz'], ['B. Yılmaz', 'R. Yılmaz']],
  ['a shared initial', 'Yılmaz', ['Barış Yılmaz', 'Burak Yılmaz'], ['Ba. Yılmaz', 'Bu. Yılmaz']],
  ['a shared given name', 'Arda', ['Arda Güler', 'Arda Turan'], ['Arda G.', 'Arda T.']],
  ['a mononym', 'Gabriel', ['Gabriel', 'Gabriel Jesus'], ['Gabriel', 'Gabriel J.']],
  ['identical names', 'Danilo', ['Danilo', 'Danilo'], ['Danilo (1)', 'Danilo (2)']],
])('labels players with %s', (_description, shortName, names, expectedLabels) => {
  const bench = names.map((name, index) => buildPlayer({ id: `player-${index}`, name, shortName }));

  expect(Object.values(getDisplayNames(buildSquad({ bench }), 'en'))).toEqual(expectedLabels);
});

it("does not give a player another player's short name", () => {
  const bench = [
    buildPlayer({ id: 'a', name: 'Barış Yılmaz', shortName: 'Yılmaz' }),
    buildPlayer({ id: 'b', name: 'Rıdvan Yılmaz', shortName: 'Yılmaz' }),
    buildPlayer({ id: 'c', name: 'Burak Yılmaz', shortName: 'B. Yılmaz' }),
  ];

  expect(getDisplayNames(buildSquad({ bench }), 'en')).toEqual({
    a: 'Ba. Yılmaz',
    b: 'R. Yılmaz',
    c: 'B. Yılmaz',
  });
});

it('distinguishes players who share a short name only in the language', () => {
  const bench = [
    buildPlayer({
      id: 'a',
      localNames: { ru: 'Антон Миранчук' },
      localShortNames: { ru: 'Миранчук' },
    }),
    buildPlayer({
      id: 'b',
      localNames: { ru: 'Алексей Миранчук' },
      localShortNames: { ru: 'Миранчук' },
    }),
  ];

  expect(getDisplayNames(buildSquad({ bench }), 'ru')).toEqual({
    a: 'Ан. Миранчук',
    b: 'Ал. Миранчук',
  });
});
