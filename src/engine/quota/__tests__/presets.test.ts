import { buildPresetRule, buildRule } from '../../../../test/builders';
import { NATION_GROUPS } from '../../../data/nationGroups';
import { isNationCode } from '../../../data/nations';
import { RULE_PRESETS } from '../../../data/rulePresets';
import { findMatchingPreset, findNewerPreset, listPresets } from '../presets';
import { changeRule } from '../ruleEdits';

it('covers at least 12 leagues', () => {
  expect(new Set(RULE_PRESETS.map(({ leagueId }) => leagueId)).size).toBeGreaterThanOrEqual(12);
});

it('uses only known nation codes in groups', () => {
  expect(
    Object.values(NATION_GROUPS)
      .flat()
      .filter((code) => !isNationCode(code)),
  ).toEqual([]);
});

it.each(RULE_PRESETS)('matches $id once it is applied over another rule', (preset) => {
  const rule = changeRule(buildPresetRule('premier-league-2026-27'), preset.values);

  expect(findMatchingPreset(rule)).toBe(preset);
});

it.each([
  { homeNation: 'USA' },
  { foreignMax: 7 },
  { squadMax: 25 },
  { exemptNationCodes: ['AZE'] },
])('matches no preset after the change %j', (changes) => {
  expect(
    findMatchingPreset(changeRule(buildPresetRule('super-lig-2026-27'), changes)),
  ).toBeUndefined();
});

it('matches again after young capacity is added and removed', () => {
  const youngRule = changeRule(buildPresetRule('la-liga-2025-26'), { youngForeignMax: 1 });

  expect(findMatchingPreset(changeRule(youngRule, { youngForeignMax: 0 }))?.id).toBe(
    'la-liga-2025-26',
  );
});

it.each([
  ['super-lig-2025-26', 'super-lig-2026-27'],
  ['super-lig-2026-27', undefined],
  ['mls-2025', undefined],
])('finds the newer season of %s to be %s', (presetId, expectedId) => {
  expect(findNewerPreset(buildPresetRule(presetId))?.id).toBe(expectedId);
});

it('offers no newer season for custom limits', () => {
  expect(findNewerPreset(buildRule())).toBeUndefined();
});

it("lists the squad's own league first", () => {
  const team = {
    kind: 'club',
    id: 'ulsan',
    nationCode: 'KOR',
    competitionId: 'k-league-1',
    season: '2025',
  } as const;

  expect(
    listPresets(team, 'TUR')
      .slice(0, 2)
      .map(({ id }) => id),
  ).toEqual(['k-league-1-2025', 'k-league-1-2026']);
});
