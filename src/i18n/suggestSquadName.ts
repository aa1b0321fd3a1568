import type { TFunction } from 'i18next';

import type { SquadSummary } from '../types/squad';

const SUGGESTED_NAME_KEYS = ['current', 'transfer', 'dream'] as const;

/** Returns the first default name that no squad has, or else a numbered one. */
export function suggestSquadName(summaries: readonly SquadSummary[], t: TFunction): string {
  return (
    SUGGESTED_NAME_KEYS.map((key) => t(`squads.suggestedName.${key}`)).find((candidate) =>
      summaries.every((summary) => summary.name !== candidate),
    ) ?? t('squads.suggestedName.numbered', { number: summaries.length + 1 })
  );
}
