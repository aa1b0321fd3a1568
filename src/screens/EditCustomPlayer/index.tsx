import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Screen } from '../../design-system';
import { useAppStores } from '../../store/StoreProvider';
import { useGoBack, type ScreenProps } from '../../features/Routing/useAppNavigation';
import { QueryContent } from '../../components/QueryContent';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { EditPlayerForm } from './EditPlayerForm';

export function EditCustomPlayerScreen({ route }: ScreenProps<'EditCustomPlayer'>): ReactElement {
  const { playerId } = route.params;
  const { t } = useTranslation();
  const { playerRepository, squadRepository, squadsStore } = useAppStores();
  const goBack = useGoBack();
  const playerQuery = useQuery({
    queryKey: ['editedPlayer', playerId, route.key],
    queryFn: async () => {
      // The delete dialog names the player's squads, so all of them must be in memory.
      const summaries = await squadRepository.listSummariesWithPlayer(playerId);
      await squadsStore.getState().loadSquads(summaries.map(({ id }) => id));
      return playerRepository.findPlayer(playerId);
    },
    // The form keeps the player as loaded, also while the screen closes after a deletion.
    staleTime: 'static',
  });
  const header = <ScreenHeader title={t('players.form.editTitle')} exit="close" />;

  if (playerQuery.data) {
    return <EditPlayerForm header={header} player={playerQuery.data} />;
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
