import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../design-system';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { CompetitionTeams } from '../../features/TeamBrowser/CompetitionTeams';

export function AutoFillTeamsScreen({
  navigation,
  route,
}: ScreenProps<'AutoFillTeams'>): ReactElement {
  const { squadId, competitionId } = route.params;
  const { t } = useTranslation();
  const title = t(competitionId === null ? 'autoFill.nationalTeams' : 'autoFill.pickClub');
  return (
    <Screen header={<ScreenHeader title={title} />}>
      <CompetitionTeams
        competitionId={competitionId}
        onSelect={(teamKey) => navigation.navigate('AutoFillPreview', { squadId, teamKey })}
        onChooseAnother={() => navigation.popTo('AutoFill', { squadId })}
      />
    </Screen>
  );
}
