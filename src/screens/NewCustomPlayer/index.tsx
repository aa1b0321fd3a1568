import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNationForRegion } from '../../data/nations';
import { Screen } from '../../design-system';
import { getActiveRule } from '../../engine/quota/quotaSummary';
import { useAppStores } from '../../store/StoreProvider';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { QueryContent } from '../../components/QueryContent';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { useSquad } from '../../store/useSquad';
import { NewPlayerForm } from './NewPlayerForm';

export function NewCustomPlayerScreen({ route }: ScreenProps<'NewCustomPlayer'>): ReactElement {
  const { squadId, destination, initialName = '' } = route.params;
  const { t } = useTranslation();
  const { playerRepository, services } = useAppStores();
  const squad = useSquad(squadId);
  const lastNationQuery = useQuery({
    queryKey: ['lastCustomNationality', route.key],
    queryFn: () => playerRepository.findLastCustomNationality(),
    // A failed reload would unmount the form and lose what has been typed.
    staleTime: 'static',
  });
  const header = <ScreenHeader title={t('players.form.newTitle')} exit="close" />;

  if (!lastNationQuery.isSuccess) {
    return (
      <Screen header={header}>
        <QueryContent query={lastNationQuery} />
      </Screen>
    );
  }
  return (
    <NewPlayerForm
      header={header}
      squad={squad}
      destination={destination}
      initialName={initialName}
      initialNationCode={
        lastNationQuery.data ??
        getActiveRule(squad)?.homeNation ??
        getNationForRegion(services.deviceLocale.regionCode)
      }
    />
  );
}
