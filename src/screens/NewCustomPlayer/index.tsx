import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getNationForRegion } from '../../data/nations';
import { Screen } from '../../design-system';
import { getActiveRule } from '../../engine/quota/quotaSummary';
import { useLastCustomNationality } from '../../store/queries/useLastCustomNationality';
import { useServices } from '../../store/StoreProvider';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { QueryContent } from '../../components/QueryContent';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { useSquad } from '../../store/useSquad';
import { NewPlayerForm } from './NewPlayerForm';

export function NewCustomPlayerScreen({ route }: ScreenProps<'NewCustomPlayer'>): ReactElement {
  const { squadId, destination, initialName = '' } = route.params;
  const { t } = useTranslation();
  const { deviceLocale } = useServices();
  const squad = useSquad(squadId);
  const lastNationQuery = useLastCustomNationality();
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
        getNationForRegion(deviceLocale.regionCode)
      }
    />
  );
}
