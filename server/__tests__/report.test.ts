import { DEFAULT_INPUT_DIRECTORY } from '../directories';
import { buildSnapshot } from '../publisher/buildSnapshot';
import { formatJsonReport, formatTextReport } from '../report/formatReport';
import { listClubVerdicts, type ClubVerdict } from '../report/listClubVerdicts';

describe('server/data', () => {
  const verdicts = listClubVerdicts(buildSnapshot(DEFAULT_INPUT_DIRECTORY));

  it.each([
    { clubId: 'galatasaray', presetId: 'super-lig-2025-26', excessCount: 0 },
    { clubId: 'bayern-munich', presetId: null, excessCount: 0 },
  ])('reports $clubId in JSON', (expectedEntry) => {
    expect(JSON.parse(formatJsonReport(verdicts))).toContainEqual(expectedEntry);
  });

  it('has at least 85% of the clubs with a preset within it', () => {
    const checkedVerdicts = verdicts.filter(({ presetId }) => presetId !== null);
    const withinQuotaCount = checkedVerdicts.filter(({ excessCount }) => excessCount === 0).length;

    expect(withinQuotaCount / checkedVerdicts.length).toBeGreaterThanOrEqual(0.85);
  });
});

it('ends the text report with the totals and the clubs that are over', () => {
  const verdicts: ClubVerdict[] = [
    { clubId: 'within-club', presetId: 'preset', excessCount: 0, limits: [] },
    { clubId: 'over-club', presetId: 'preset', excessCount: 2, limits: [] },
    { clubId: 'unchecked-club', presetId: null, excessCount: 0, limits: [] },
  ];

  expect(formatTextReport(verdicts).split('\n').slice(-2)).toEqual([
    '1 of 2 clubs with a preset are within it.',
    'Over: over-club',
  ]);
});
