import { buildPlayers, buildPresetRule, buildRule, buildSquad } from '../../../../test/builders';
import type { SourceTeam } from '../../../types/squad';
import {
  findMostCommonClubId,
  getDefaultRuleValues,
  hasRuleConflict,
  setSourceTeam,
} from '../defaultRule';
import { disableRule, updateRule } from '../ruleEdits';

function buildClubTeam(competitionId: string, nationCode: string, season = '2025-26'): SourceTeam {
  return { kind: 'club', id: `${nationCode}-club`, competitionId, nationCode, season };
}

const turkishClub = buildClubTeam('super-lig', 'TUR');
const spanishClub = buildClubTeam('la-liga', 'ESP');
const germanClub = buildClubTeam('bundesliga', 'DEU');
const turkishSquad = setSourceTeam(buildSquad(), turkishClub);

it.each([
  ["a club's own season", turkishClub, 'US', { homeNation: 'TUR', foreignMax: 12 }],
  ['a league without a preset', germanClub, 'US', { homeNation: 'DEU', foreignMax: null }],
  [
    'a season without a preset',
    buildClubTeam('la-liga', 'ESP', '2031-32'),
    'US',
    { foreignMax: null },
  ],
  [
    'a Canadian MLS club',
    buildClubTeam('mls', 'CAN', '2025'),
    'US',
    { homeNation: 'CAN', exemptNationCodes: ['USA'] },
  ],
  ['a region with a preset', null, 'TR', { homeNation: 'TUR', foreignMax: 10 }],
  ['a region without a preset', null, 'DE', { homeNation: 'DEU', foreignMax: null }],
])('gives the default values of %s', (_title, team, regionCode, expectedValues) => {
  expect(getDefaultRuleValues(team, regionCode)).toMatchObject(expectedValues);
});

it('finds the club that most members belong to', () => {
  const bench = [
    ...buildPlayers(1, 'a', { clubId: 'minority' }),
    ...buildPlayers(2, 'b', { clubId: 'majority' }),
    ...buildPlayers(3, 'custom'),
  ];

  expect(findMostCommonClubId(buildSquad({ bench }))).toBe('majority');
});

describe('changing the source team', () => {
  it("replaces the previous league's rule", () => {
    expect(setSourceTeam(turkishSquad, spanishClub).foreignRule).toEqual(
      buildPresetRule('la-liga-2025-26'),
    );
  });

  it("removes the previous league's rule for a league without one", () => {
    expect(setSourceTeam(turkishSquad, germanClub).foreignRule).toBeNull();
  });

  it.each([
    ['changed', updateRule(turkishSquad, { foreignMax: 7 })],
    ['switched off', disableRule(turkishSquad)],
    ['created', buildSquad({ foreignRule: buildRule() })],
  ])('keeps a rule that the user has %s, and reports the conflict', (_title, squad) => {
    const updatedSquad = setSourceTeam(squad, spanishClub);

    expect(updatedSquad.foreignRule).toBe(squad.foreignRule);
    expect(hasRuleConflict(updatedSquad)).toBe(true);
  });

  it("reports no conflict when the user chose the new league's rule", () => {
    const squad = buildSquad({ foreignRule: buildPresetRule('la-liga-2025-26') });

    expect(hasRuleConflict(setSourceTeam(squad, spanishClub))).toBe(false);
  });

  it('reports no conflict between a rule that is off and a league without one', () => {
    expect(hasRuleConflict(setSourceTeam(disableRule(turkishSquad), germanClub))).toBe(false);
  });
});
