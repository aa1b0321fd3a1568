import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryContent } from '../../../components/QueryContent';
import { BottomSheet, Button } from '../../../design-system';
import { autoFill } from '../../../engine/squad/autoFill';
import { validateSquadName } from '../../../engine/squad/squadName';
import { useAppNavigation } from '../../../features/Routing/useAppNavigation';
import { CompetitionList } from '../../../features/TeamBrowser/CompetitionList';
import { CompetitionTeams } from '../../../features/TeamBrowser/CompetitionTeams';
import { RemovedEntryState } from '../../../features/TeamBrowser/RemovedEntryState';
import { useApplyTeamName } from '../../../features/TeamBrowser/useApplyTeamName';
import { useTeamRoster } from '../../../store/queries/useTeamRoster';
import type { NewSquadRequest } from '../../../store/squadsStore';
import type { TeamKey, TeamRoster } from '../../../types/snapshot';
import { StartPage } from './StartPage';
import { TeamPage } from './TeamPage';
import { useNewSquadDraft } from './useNewSquadDraft';

/** A page that is stacked on the start page. */
type Page =
  | { kind: 'competitions' }
  | { kind: 'competition'; competitionId: string | null }
  | { kind: 'team'; teamKey: TeamKey };

interface NewSquadSheetProps {
  isVisible: boolean;
  /** onCreated runs once the squad exists, which can be after a visit to the Paywall. */
  onCreate: (request: NewSquadRequest, onCreated: () => void) => void;
  onClose: () => void;
}

export function NewSquadSheet({ isVisible, onCreate, onClose }: NewSquadSheetProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const applyTeamName = useApplyTeamName();
  // The draft is stored outside the sheet's content, so a dismissal does not discard it.
  const draft = useNewSquadDraft();
  const [searchText, setSearchText] = useState('');
  const [pages, setPages] = useState<readonly Page[]>([]);
  const [wasVisible, setWasVisible] = useState(isVisible);
  const page = pages[pages.length - 1];
  const rosterQuery = useTeamRoster(page?.kind === 'team' ? page.teamKey : null);
  const { suggestedName, typedName, formationId } = draft;
  const isNameValid = validateSquadName(typedName ?? suggestedName) === null;

  const openPage = (nextPage: Page): void => setPages([...pages, nextPage]);
  const closePage = (): void => setPages(pages.slice(0, -1));
  const openTeam = (teamKey: TeamKey): void => openPage({ kind: 'team', teamKey });

  function resetPages(): void {
    setPages([]);
    setSearchText('');
  }

  // Resetting on close would change the content during the exit animation.
  if (isVisible !== wasVisible) {
    setWasVisible(isVisible);
    if (isVisible) {
      resetPages();
    }
  }

  function createSquad(roster?: TeamRoster): void {
    const isNameUserEdited = typedName !== null && isNameValid;
    const request: NewSquadRequest = {
      name: isNameUserEdited ? typedName : suggestedName,
      isNameUserEdited,
      formationId,
      initialEdit: roster && ((squad) => applyTeamName(autoFill(squad, roster), roster.team)),
    };
    onCreate(request, () => draft.setTypedName(null));
  }

  function openPaste(): void {
    onClose();
    navigation.navigate('Paste', {});
  }

  function renderPage(): ReactElement {
    switch (page?.kind) {
      case undefined:
        return (
          <StartPage
            draft={draft}
            searchText={searchText}
            onChangeSearchText={setSearchText}
            onSelectTeam={openTeam}
            onPaste={openPaste}
            onBrowse={() => openPage({ kind: 'competitions' })}
          />
        );
      case 'competitions':
        return (
          <CompetitionList
            onSelect={(competitionId) => openPage({ kind: 'competition', competitionId })}
          />
        );
      case 'competition':
        return (
          <CompetitionTeams
            competitionId={page.competitionId}
            onSelect={openTeam}
            onChooseAnother={resetPages}
          />
        );
      case 'team':
        return (
          <QueryContent query={rosterQuery}>
            {(roster) =>
              roster ? (
                <TeamPage roster={roster} formationId={formationId} />
              ) : (
                <RemovedEntryState onChooseAnother={resetPages} />
              )
            }
          </QueryContent>
        );
    }
  }

  function renderFooter(): ReactElement | null {
    const roster = rosterQuery.isSuccess ? rosterQuery.data : null;
    if (roster) {
      return <Button label={t('squads.create')} onPress={() => createSquad(roster)} />;
    }
    return page || searchText.trim() !== '' ? null : (
      <Button label={t('squads.create')} isDisabled={!isNameValid} onPress={() => createSquad()} />
    );
  }

  return (
    <BottomSheet
      isVisible={isVisible}
      isFullHeight
      title={t('squads.new')}
      onBack={page ? closePage : undefined}
      onClose={onClose}
      footer={renderFooter()}
    >
      {renderPage()}
    </BottomSheet>
  );
}
