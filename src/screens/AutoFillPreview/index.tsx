import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../design-system';
import { hasClubLineup } from '../../engine/squad/autoFill';
import { useAppStores } from '../../store/StoreProvider';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { QueryContent } from '../../components/QueryContent';
import { RemovedEntryState } from '../../features/Routing/RemovedEntryState';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { LineupPreview } from './LineupPreview';
import { NoLineupState } from './NoLineupState';

export function AutoFillPreviewScreen({ route }: ScreenProps<'AutoFillPreview'>): ReactElement {
  const { squadId, clubId } = route.params;
  const { t } = useTranslation();
  const { catalogRepository, playerRepository } = useAppStores();
  const clubQuery = useQuery({
    queryKey: ['clubPreview', clubId],
    queryFn: async () => {
      const club = await catalogRepository.findClub(clubId);
      const competition = club && (await catalogRepository.findCompetition(club.competitionId));
      const clubPlayers = await playerRepository.listClubPlayers(clubId);
      return club && competition && { club, competition, clubPlayers };
    },
  });
  const header = <ScreenHeader title={t('autoFill.preview.title')} />;

  if (clubQuery.isSuccess && clubQuery.data && hasClubLineup(clubQuery.data.club)) {
    return <LineupPreview header={header} squadId={squadId} {...clubQuery.data} />;
  }
  return (
    <Screen header={header}>
      <QueryContent query={clubQuery}>
        {(data) =>
          data ? (
            <NoLineupState squadId={squadId} club={data.club} clubPlayers={data.clubPlayers} />
          ) : (
            <RemovedEntryState squadId={squadId} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
