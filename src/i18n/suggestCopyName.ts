import type { TFunction } from 'i18next';

import { createDuplicateName } from '../engine/squad/squadName';
import type { SquadSummary } from '../types/squad';

/** Returns "name copy", with a number when one of summaries already has that name. */
export function suggestCopyName(
  name: string,
  summaries: readonly SquadSummary[],
  t: TFunction,
): string {
  return createDuplicateName(
    name,
    summaries.map((summary) => summary.name),
    (originalName, number) =>
      t(number === 1 ? 'squads.copyName' : 'squads.numberedCopyName', {
        name: originalName,
        number,
      }),
  );
}
