import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../design-system';
import { hasTeamLineup } from '../../engine/squad/autoFill';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { RemovedEntryState } from '../../features/TeamBrowser/RemovedEntryState';
import { useTeamRoster } from '../../store/queries/useTeamRoster';
import { LineupPreview } from './LineupPreview';
import { NoLineupState } from './NoLineupState';

export function AutoFillPreviewScreen({
  navigation,
  route,
}: ScreenProps<'AutoFillPreview'>): ReactElement {
  const { squadId, teamKey } = route.params;
  const { t } = useTranslation();
  const rosterQuery = useTeamRoster(teamKey);
  const [isSuggested, setIsSuggested] = useState(false);

  if (
    rosterQuery.isSuccess &&
    rosterQuery.data &&
    (isSuggested || hasTeamLineup(rosterQuery.data.team))
  ) {
    const title = t(isSuggested ? 'autoFill.preview.suggestedTitle' : 'autoFill.preview.title');
    return (
      <LineupPreview
        header={<ScreenHeader title={title} />}
        squadId={squadId}
        roster={rosterQuery.data}
      />
    );
  }
  return (
    <Screen header={<ScreenHeader title={t('autoFill.title')} />}>
      <QueryContent query={rosterQuery}>
        {(roster) =>
          roster ? (
            <NoLineupState
              squadId={squadId}
              roster={roster}
              onSuggest={() => setIsSuggested(true)}
            />
          ) : (
            <RemovedEntryState onChooseAnother={() => navigation.popTo('AutoFill', { squadId })} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
