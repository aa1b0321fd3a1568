import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, FormScrollView } from '../../../design-system';
import { MissingDatabase } from '../../../features/MissingDatabase';
import { TeamSearchField } from '../../../features/TeamBrowser/TeamSearchField';
import { TeamSearchResults } from '../../../features/TeamBrowser/TeamSearchResults';
import { usePlayerDatabaseStore } from '../../../store/StoreProvider';
import type { TeamKey } from '../../../types/snapshot';
import { EmptySquadFields } from './EmptySquadFields';
import { SuggestedTeams } from './SuggestedTeams';
import type { NewSquadDraft } from './useNewSquadDraft';

interface StartPageProps {
  draft: NewSquadDraft;
  searchText: string;
  onChangeSearchText: (text: string) => void;
  onSelectTeam: (teamKey: TeamKey) => void;
  onBrowse: () => void;
  onPaste: () => void;
}

/** The search field, above either its results or the other ways to start a squad. */
export function StartPage({
  draft,
  searchText,
  onChangeSearchText,
  onSelectTeam,
  onBrowse,
  onPaste,
}: StartPageProps): ReactElement {
  const { t } = useTranslation();
  const hasDatabase = usePlayerDatabaseStore((state) => state.dbMeta !== null);

  function renderContent(): ReactElement {
    if (searchText.trim() === '') {
      return (
        <FormScrollView>
          {hasDatabase ? (
            <SuggestedTeams onSelect={onSelectTeam} onBrowse={onBrowse} />
          ) : (
            <MissingDatabase layout="banner" />
          )}
          <Button variant="secondary" icon="paste" label={t('paste.open')} onPress={onPaste} />
          <EmptySquadFields draft={draft} />
        </FormScrollView>
      );
    }
    return hasDatabase ? (
      <TeamSearchResults
        searchText={searchText.trim()}
        onSelect={onSelectTeam}
        onBrowse={onBrowse}
      />
    ) : (
      <MissingDatabase layout="screen" />
    );
  }

  return (
    <>
      <TeamSearchField value={searchText} onChangeText={onChangeSearchText} />
      {renderContent()}
    </>
  );
}
