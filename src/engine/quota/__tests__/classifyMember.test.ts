import fc from 'fast-check';
import { buildMember, buildPlayer, buildRule } from '../../../../test/builders';
import { QUOTA_CATEGORIES } from '../../../types/quota';
import { toCalendarDate } from '../../formatting/calendarDate';
import { classifyMember, classifyPlayer, getClassificationReason } from '../classifyMember';

const RUN_OPTIONS = { seed: 1 };
const rule = buildRule();
const date = fc.nat(9000).map((dayOffset) => new Date(1990, 0, 1 + dayOffset, 12));
const player = fc
  .record({
    nationalityCode: fc.constantFrom('ENG', 'BRA'),
    birthDate: fc.option(date.map(toCalendarDate)),
  })
  .map(buildPlayer);

it.each([
  ['ENG', '2005-01-01', 'domestic'],
  ['SCO', '1995-01-01', 'foreign'],
  ['WAL', '1995-01-01', 'foreign'],
  ['NIR', '1995-01-01', 'foreign'],
  ['BRA', '2003-01-01', 'youngForeign'],
  ['BRA', '2002-12-31', 'foreign'],
  ['BRA', null, 'foreign'],
])(
  'classifies a player from %s born on %s as %s',
  (nationalityCode, birthDate, expectedCategory) => {
    expect(classifyPlayer(buildPlayer({ nationalityCode, birthDate }), rule)).toBe(
      expectedCategory,
    );
  },
);

it('returns the countAs override for any player', () => {
  fc.assert(
    fc.property(player, fc.constantFrom(...QUOTA_CATEGORIES), (anyPlayer, countAs) => {
      expect(classifyMember(buildMember({ player: anyPlayer, countAs }), rule)).toBe(countAs);
    }),
    RUN_OPTIONS,
  );
});

it('counts a foreign player as young exactly when born on or after the threshold', () => {
  fc.assert(
    fc.property(date, date, (birthDate, threshold) => {
      const category = classifyPlayer(
        buildPlayer({ nationalityCode: 'BRA', birthDate: toCalendarDate(birthDate) }),
        buildRule({ youngThreshold: toCalendarDate(threshold) }),
      );

      expect(category).toBe(birthDate >= threshold ? 'youngForeign' : 'foreign');
    }),
    RUN_OPTIONS,
  );
});

it('counts a young override as foreign under a rule without young capacity', () => {
  const singleCounterRule = buildRule({ youngForeignMax: 0, youngThreshold: null });

  expect(classifyMember(buildMember({ countAs: 'youngForeign' }), singleCounterRule)).toBe(
    'foreign',
  );
});

describe('under a rule with the home nation ESP that exempts ITA', () => {
  const exemptRule = buildRule({ homeNation: 'ESP', exemptNationCodes: ['ESP', 'ITA'] });

  describe.each([
    [{ nationalityCode: 'ESP', birthDate: null }, 'homeNation', 'domestic'],
    [{ nationalityCode: 'ITA', domesticNationCodes: ['ESP'] }, 'registered', 'domestic'],
    [{ nationalityCode: 'ITA' }, 'exemptNation', 'domestic'],
    [{ nationalityCode: 'BRA', secondNationalityCode: 'ITA' }, 'secondPassport', 'domestic'],
    [{ nationalityCode: 'BRA', domesticNationCodes: ['ITA'] }, 'foreignNation', 'foreign'],
    [{ nationalityCode: 'BRA', birthDate: null }, 'birthDateUnknown', 'foreign'],
  ])('a player with %j', (fields, expectedReason, expectedCategory) => {
    const member = buildMember({ player: buildPlayer(fields) });

    it(`has the reason ${expectedReason}`, () => {
      expect(getClassificationReason(member, exemptRule)).toBe(expectedReason);
    });

    it(`has the category ${expectedCategory}`, () => {
      expect(classifyMember(member, exemptRule)).toBe(expectedCategory);
    });
  });
});

it('does not count a second passport of the home nation as domestic', () => {
  const dualNational = buildPlayer({ nationalityCode: 'AUT', secondNationalityCode: 'ENG' });

  expect(classifyPlayer(dualNational, rule)).toBe('foreign');
});

it('ignores the kept threshold of a rule without young capacity', () => {
  const youngPlayer = buildPlayer({ nationalityCode: 'BRA', birthDate: '2005-01-01' });

  expect(classifyPlayer(youngPlayer, buildRule({ youngForeignMax: 0 }))).toBe('foreign');
});
