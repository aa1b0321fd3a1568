import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../design-system';
import { useCompetitionClubs } from '../../store/queries/useCompetitionClubs';
import { ClubList } from '../../features/ClubList';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { QueryContent } from '../../components/QueryContent';
import { RemovedEntryState } from '../../features/Routing/RemovedEntryState';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { CompetitionHeading } from './CompetitionHeading';

export function AutoFillClubsScreen({ route }: ScreenProps<'AutoFillClubs'>): ReactElement {
  const { squadId, competitionId } = route.params;
  const { t } = useTranslation();
  const clubsQuery = useCompetitionClubs(competitionId);

  return (
    <Screen header={<ScreenHeader title={t('autoFill.pickClub')} />}>
      <QueryContent query={clubsQuery}>
        {({ competition, clubs }) =>
          competition && clubs.length > 0 ? (
            <ClubList
              squadId={squadId}
              clubs={clubs}
              header={<CompetitionHeading competition={competition} clubCount={clubs.length} />}
            />
          ) : (
            <RemovedEntryState squadId={squadId} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
