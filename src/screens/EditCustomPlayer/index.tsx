import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../design-system';
import { useEditedPlayer } from '../../store/queries/useEditedPlayer';
import { useGoBack, type ScreenProps } from '../../features/Routing/useAppNavigation';
import { QueryContent } from '../../components/QueryContent';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { EditPlayerForm } from './EditPlayerForm';

export function EditCustomPlayerScreen({ route }: ScreenProps<'EditCustomPlayer'>): ReactElement {
  const { squadId, playerId } = route.params;
  const { t } = useTranslation();
  const goBack = useGoBack();
  const playerQuery = useEditedPlayer(playerId);
  const header = <ScreenHeader title={t('players.form.editTitle')} exit="close" />;

  if (playerQuery.data) {
    return <EditPlayerForm header={header} squadId={squadId} player={playerQuery.data} />;
  }
  return (
    <Screen header={header}>
      <QueryContent query={playerQuery}>
        {() => (
          <EmptyState icon="player" title={t('players.form.notFound')}>
            <Button label={t('common.back')} variant="secondary" onPress={goBack} />
          </EmptyState>
        )}
      </QueryContent>
    </Screen>
  );
}
