import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CatalogBadge } from '../../components/CatalogBadge';
import { Button, EmptyState, TextButton } from '../../design-system';
import { addRosterToBench } from '../../engine/squad/autoFill';
import { getMemberCount } from '../../engine/squad/selectors';
import { useGoBack } from '../../features/Routing/useAppNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { useSquad } from '../../store/useSquad';
import type { TeamRoster } from '../../types/snapshot';
import { useConfirmFill } from './useConfirmFill';

interface NoLineupStateProps {
  squadId: string;
  roster: TeamRoster;
  onSuggest: () => void;
}

export function NoLineupState({ squadId, roster, onSuggest }: NoLineupStateProps): ReactElement {
  const { team, players } = roster;
  const { t } = useTranslation();
  const { getTeamName } = useFormatters();
  const goBack = useGoBack();
  // The squad at mount, so that newPlayerCount does not change during the exit transition.
  const [squad] = useState(useSquad(squadId));
  const filledSquad = addRosterToBench(squad, roster);
  const { startFill, ruleDialog } = useConfirmFill(
    filledSquad,
    (latestSquad) => addRosterToBench(latestSquad, roster),
    team,
  );
  const newPlayerCount = getMemberCount(filledSquad) - getMemberCount(squad);
  const hasPlayers = players.length > 0;

  return (
    <EmptyState
      illustration={<CatalogBadge team={team} size={120} />}
      title={t('autoFill.noLineup.title')}
      message={t(hasPlayers ? 'autoFill.noLineup.offer' : 'autoFill.noLineup.noPlayers', {
        team: getTeamName(team),
      })}
    >
      {hasPlayers && (
        <Button label={t('autoFill.noLineup.suggest')} icon="autoFill" onPress={onSuggest} />
      )}
      {newPlayerCount > 0 && (
        <Button
          label={t('autoFill.noLineup.addToBench', { count: newPlayerCount })}
          variant="secondary"
          icon="bench"
          onPress={startFill}
        />
      )}
      <TextButton label={t('autoFill.chooseAnotherTeam')} onPress={goBack} />
      {ruleDialog}
    </EmptyState>
  );
}
