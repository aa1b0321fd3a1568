import fc from 'fast-check';
import { buildMember, buildPlayer, buildRule } from '../../../../test/builders';
import { QUOTA_CATEGORIES } from '../../../types/quota';
import { toCalendarDate } from '../../formatting/calendarDate';
import { classifyMember, classifyPlayer, isBirthDateMissing } from '../classifyMember';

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

it('lets an override win for any player', () => {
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

it.each([
  ['BRA', true],
  ['ENG', false],
])(
  'for a player from %s without a birth date, isBirthDateMissing is %s',
  (nationalityCode, expected) => {
    const member = buildMember({ player: buildPlayer({ nationalityCode, birthDate: null }) });

    expect(isBirthDateMissing(member, rule)).toBe(expected);
  },
);
