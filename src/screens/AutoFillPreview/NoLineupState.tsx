import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';
import { addPlayerToBench } from '../../engine/squad/memberEdits';
import { hasPlayer } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import { POSITIONS, type Player } from '../../types/player';
import type { Club } from '../../types/snapshot';
import { ClubBadge } from '../../components/ClubBadge';
import { useGoBack } from '../../features/Routing/useAppNavigation';
import { useSquad } from '../../store/useSquad';
import { useReturnToEditor } from './useReturnToEditor';

interface NoLineupStateProps {
  squadId: string;
  club: Club;
  clubPlayers: readonly Player[];
}

export function NoLineupState({ squadId, club, clubPlayers }: NoLineupStateProps): ReactElement {
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const goBack = useGoBack();
  const returnToEditor = useReturnToEditor(squadId);
  // The squad at mount, so that the offer does not change during the exit transition.
  const [squad] = useState(useSquad(squadId));
  const newPlayers = POSITIONS.flatMap((position) =>
    clubPlayers.filter((player) => player.position === position && !hasPlayer(squad, player)),
  );
  const hasNewPlayers = newPlayers.length > 0;

  return (
    <EmptyState
      illustration={<ClubBadge club={club} size={120} />}
      title={t('autoFill.noLineup.title')}
      message={t(hasNewPlayers ? 'autoFill.noLineup.benchOffer' : 'autoFill.noLineup.message', {
        club: getName(club),
      })}
    >
      {hasNewPlayers && (
        <Button
          label={t('autoFill.noLineup.addToBench', { count: newPlayers.length })}
          icon="bench"
          onPress={() =>
            returnToEditor((latestSquad) => newPlayers.reduce(addPlayerToBench, latestSquad))
          }
        />
      )}
      <Button label={t('autoFill.chooseAnotherClub')} variant="secondary" onPress={goBack} />
    </EmptyState>
  );
}
