import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailedState } from '../../components/QueryContent/LoadFailedState';
import { EmptyState, LoadingState } from '../../design-system';
import { Comparison } from '../../features/Comparison';
import { useLoadedSquad } from '../../store/queries/useLoadedSquad';
import type { Squad, SquadSummary } from '../../types/squad';

interface OwnSquadComparisonProps {
  summary: SquadSummary;
  receivedSquad: Squad;
}

/** The changes from one of the user's squads to the received one. */
export function OwnSquadComparison({
  summary,
  receivedSquad,
}: OwnSquadComparisonProps): ReactElement {
  const { t } = useTranslation();
  const { squad, isUnreadable, hasFailed, retry } = useLoadedSquad(summary.id);
  if (squad) {
    return <Comparison beforeSquad={squad} afterSquad={receivedSquad} />;
  }
  if (isUnreadable) {
    return <EmptyState icon="database" title={summary.name} message={t('squads.unreadable')} />;
  }
  return hasFailed ? (
    <LoadFailedState onRetry={retry} />
  ) : (
    <LoadingState label={t('common.loading')} />
  );
}
