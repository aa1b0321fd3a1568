import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../design-system';
import { hasClubLineup } from '../../engine/squad/autoFill';
import { useClubDetails } from '../../store/queries/useClubDetails';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { QueryContent } from '../../components/QueryContent';
import { RemovedEntryState } from '../../features/Routing/RemovedEntryState';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import { LineupPreview } from './LineupPreview';
import { NoLineupState } from './NoLineupState';

export function AutoFillPreviewScreen({ route }: ScreenProps<'AutoFillPreview'>): ReactElement {
  const { squadId, clubId } = route.params;
  const { t } = useTranslation();
  const clubQuery = useClubDetails(clubId);
  const header = <ScreenHeader title={t('autoFill.preview.title')} />;

  if (clubQuery.isSuccess && clubQuery.data && hasClubLineup(clubQuery.data.club)) {
    return <LineupPreview header={header} squadId={squadId} roster={clubQuery.data} />;
  }
  return (
    <Screen header={header}>
      <QueryContent query={clubQuery}>
        {(data) =>
          data ? (
            <NoLineupState squadId={squadId} roster={data} />
          ) : (
            <RemovedEntryState squadId={squadId} />
          )
        }
      </QueryContent>
    </Screen>
  );
}
