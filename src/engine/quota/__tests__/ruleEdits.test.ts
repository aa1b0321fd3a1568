import { buildRule, buildSquad } from '../../../../test/builders';
import {
  changeRule,
  disableRule,
  enableRule,
  RULE_MAXIMUMS,
  toggleExemptNations,
  updateRule,
} from '../ruleEdits';

it('restores the values that a rule had when it was switched off', () => {
  const squad = buildSquad({ foreignRule: buildRule({ foreignMax: 6 }) });

  expect(enableRule(disableRule(squad), buildRule({ homeNation: 'SAU' }))).toEqual(squad);
});

it('keeps a custom threshold when youngForeignMax steps to 0 and back', () => {
  const rule = buildRule({ youngForeignMax: 1, youngThreshold: '2005-07-01' });

  expect(changeRule(changeRule(rule, { youngForeignMax: 0 }), { youngForeignMax: 1 })).toEqual(
    rule,
  );
});

it.each([1, null])(
  'supplies a threshold when youngForeignMax first becomes %s',
  (youngForeignMax) => {
    const rule = buildRule({ youngForeignMax: 0, youngThreshold: null });

    expect(changeRule(rule, { youngForeignMax }).youngThreshold).toBe('2003-01-01');
  },
);

it('keeps the maximums in range', () => {
  expect(changeRule(buildRule(), { foreignMax: -1, startingForeignMax: 500 })).toMatchObject({
    foreignMax: 0,
    startingForeignMax: RULE_MAXIMUMS.startingForeignMax,
  });
});

it('returns the same squad for unchanged values', () => {
  const squad = buildSquad({ foreignRule: buildRule() });

  expect(updateRule(squad, { foreignMax: 10 })).toBe(squad);
});

it.each([
  ['completes a partly exempt group', ['ITA', 'USA'], ['ESP', 'ITA', 'USA']],
  ['removes a wholly exempt group', ['ESP', 'ITA', 'USA'], ['USA']],
])('%s', (_title, exemptNationCodes, expectedCodes) => {
  const squad = buildSquad({ foreignRule: buildRule({ exemptNationCodes }) });

  expect(toggleExemptNations(squad, ['ITA', 'ESP']).foreignRule?.exemptNationCodes).toEqual(
    expectedCodes,
  );
});
