import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LoadFailedState } from '../../components/QueryContent/LoadFailedState';
import { LoadingState, Screen } from '../../design-system';
import { parseSquadCode } from '../../engine/share/squadCode';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { useSentPlayers } from '../../store/queries/useSentPlayers';
import { ReceivedSquadView } from './ReceivedSquadView';

export function ReceivedSquadScreen({ route }: ScreenProps<'ReceivedSquad'>): ReactElement {
  const { text } = route.params;
  const { t } = useTranslation();
  const squadDocument = useMemo(() => parseSquadCode(text), [text]);
  const query = useSentPlayers(squadDocument.players);
  const header = <ScreenHeader title={t('receive.title')} />;

  if (query.isSuccess) {
    return (
      <ReceivedSquadView
        header={header}
        squadDocument={squadDocument}
        matchedPlayers={query.data}
      />
    );
  }
  return (
    <Screen header={header}>
      {query.isError ? (
        <LoadFailedState onRetry={() => void query.refetch()} />
      ) : (
        <LoadingState label={t('common.loading')} />
      )}
    </Screen>
  );
}
