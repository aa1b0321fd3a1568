import type { ClubVerdict } from './listClubVerdicts';

function describeVerdict({ presetId, excessCount }: ClubVerdict): string {
  if (presetId === null) {
    return 'no preset';
  }
  return excessCount > 0 ? `OVER by ${excessCount}` : 'within';
}

/** One line for each club, then the totals and the clubs that are over. */
export function formatTextReport(verdicts: readonly ClubVerdict[]): string {
  const clubWidth = Math.max(...verdicts.map(({ clubId }) => clubId.length));
  const presetWidth = Math.max(...verdicts.map(({ presetId }) => presetId?.length ?? 0));
  const lines = verdicts.map((verdict) =>
    [
      verdict.clubId.padEnd(clubWidth),
      (verdict.presetId ?? '').padEnd(presetWidth),
      describeVerdict(verdict).padEnd('OVER by 10'.length),
      verdict.limits.map(({ kind, count, max }) => `${kind} ${count}/${max}`).join(', '),
    ]
      .join('  ')
      .trimEnd(),
  );
  const checkedCount = verdicts.filter(({ presetId }) => presetId !== null).length;
  const overQuotaClubIds = verdicts
    .filter(({ excessCount }) => excessCount > 0)
    .map(({ clubId }) => clubId);
  return [
    ...lines,
    '',
    `${checkedCount - overQuotaClubIds.length} of ${checkedCount} clubs with a preset are within it.`,
    ...(overQuotaClubIds.length > 0 ? [`Over: ${overQuotaClubIds.join(', ')}`] : []),
  ].join('\n');
}

export function formatJsonReport(verdicts: readonly ClubVerdict[]): string {
  return JSON.stringify(
    verdicts.map(({ clubId, presetId, excessCount }) => ({ clubId, presetId, excessCount })),
    null,
    2,
  );
}
