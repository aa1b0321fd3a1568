import { buildPlayers, buildRule, buildSquad } from '../../../../test/builders';
import { RULE_PRESETS } from '../../../data/rulePresets';
import { findMostCommonClubId } from '../defaultRule';
import { applyPreset, findMatchingPreset } from '../presets';
import { changeRule, disableRule, enableRule, QUOTA_MAX, updateRule } from '../ruleEdits';

describe('switching the rule on', () => {
  it.each([
    ['SAU', 'GB', { homeNation: 'SAU', foreignMax: 8, youngForeignMax: 2 }],
    ['TUR', 'GB', { homeNation: 'TUR', foreignMax: 10, youngForeignMax: 4 }],
    ['ESP', 'GB', { homeNation: 'ESP', foreignMax: 10, youngForeignMax: 4 }],
    [null, 'GB', { homeNation: 'ENG', foreignMax: 10, youngForeignMax: 4 }],
    [null, 'SA', { homeNation: 'SAU', foreignMax: 10, youngForeignMax: 4 }],
  ])('with a club from %s in region %s gives %j', (clubNation, regionCode, expectedRule) => {
    expect(enableRule(buildSquad(), { clubNation, regionCode }).foreignRule).toMatchObject({
      ...expectedRule,
      enabled: true,
    });
  });

  it('restores the values that it had when switched off', () => {
    const squad = buildSquad({ foreignRule: buildRule({ foreignMax: 6 }) });

    expect(enableRule(disableRule(squad), { clubNation: 'SAU', regionCode: 'SA' })).toEqual(squad);
  });

  it('finds the club that most members belong to', () => {
    const bench = [
      ...buildPlayers(1, 'a', { clubId: 'minority' }),
      ...buildPlayers(2, 'b', { clubId: 'majority' }),
      ...buildPlayers(3, 'custom'),
    ];

    expect(findMostCommonClubId(buildSquad({ bench }))).toBe('majority');
  });
});

describe('presets', () => {
  it.each(RULE_PRESETS)('matches $id after the home nation changes', (preset) => {
    const rule = changeRule(applyPreset(buildRule(), preset), { homeNation: 'ENG' });

    expect(findMatchingPreset(rule)).toBe(preset);
  });

  it.each(RULE_PRESETS)("fills the home nation from $id and keeps the rule's id", (preset) => {
    expect(applyPreset(buildRule(), preset)).toMatchObject({
      id: 'squad-1',
      homeNation: preset.homeNation,
    });
  });

  it('matches no preset for custom maximums', () => {
    expect(findMatchingPreset(buildRule({ foreignMax: 7 }))).toBeUndefined();
  });
});

describe('changing the rule', () => {
  it('drops the threshold with the young capacity', () => {
    expect(changeRule(buildRule(), { youngForeignMax: 0 }).youngThreshold).toBeNull();
  });

  it('supplies a threshold when young capacity is added', () => {
    const rule = buildRule({ youngForeignMax: 0, youngThreshold: null });

    expect(changeRule(rule, { youngForeignMax: 1 }).youngThreshold).toBe('2003-01-01');
  });

  it('keeps the maximums in range', () => {
    expect(changeRule(buildRule(), { foreignMax: -1, youngForeignMax: 500 })).toMatchObject({
      foreignMax: 0,
      youngForeignMax: QUOTA_MAX,
    });
  });

  it('returns the same squad for unchanged values', () => {
    const squad = buildSquad({ foreignRule: buildRule() });

    expect(updateRule(squad, { foreignMax: 10 })).toBe(squad);
  });
});
