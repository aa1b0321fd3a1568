import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '../../design-system';
import { MissingDatabase } from '../../features/MissingDatabase';
import { ScreenHeader } from '../../features/Routing/ScreenHeader';
import type { ScreenProps } from '../../features/Routing/useAppNavigation';
import { CompetitionList } from '../../features/TeamBrowser/CompetitionList';
import { TeamSearchField } from '../../features/TeamBrowser/TeamSearchField';
import { TeamSearchResults } from '../../features/TeamBrowser/TeamSearchResults';
import { usePlayerDatabaseStore } from '../../store/StoreProvider';

export function AutoFillScreen({ navigation, route }: ScreenProps<'AutoFill'>): ReactElement {
  const { squadId } = route.params;
  const { t } = useTranslation();
  const hasDatabase = usePlayerDatabaseStore((state) => state.dbMeta !== null);
  const [searchText, setSearchText] = useState('');
  return (
    <Screen header={<ScreenHeader title={t('autoFill.title')} />}>
      {hasDatabase ? (
        <>
          <TeamSearchField value={searchText} onChangeText={setSearchText} />
          {searchText.trim() === '' ? (
            <CompetitionList
              onSelect={(competitionId) =>
                navigation.navigate('AutoFillTeams', { squadId, competitionId })
              }
            />
          ) : (
            <TeamSearchResults
              searchText={searchText.trim()}
              onSelect={(teamKey) => navigation.navigate('AutoFillPreview', { squadId, teamKey })}
              onBrowse={() => setSearchText('')}
            />
          )}
        </>
      ) : (
        <MissingDatabase layout="screen" />
      )}
    </Screen>
  );
}
