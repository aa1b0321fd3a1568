import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';
import { addClubToBench } from '../../engine/squad/autoFill';
import { getMemberCount } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import type { ClubRoster } from '../../types/snapshot';
import { ClubBadge } from '../../components/ClubBadge';
import { useGoBack } from '../../features/Routing/useAppNavigation';
import { useSquad } from '../../store/useSquad';
import { useClubFill } from './useClubFill';

interface NoLineupStateProps {
  squadId: string;
  roster: ClubRoster;
}

export function NoLineupState({ squadId, roster }: NoLineupStateProps): ReactElement {
  const { club } = roster;
  const { t } = useTranslation();
  const { getName } = useFormatters();
  const goBack = useGoBack();
  // The squad at mount, so that the offer does not change during the exit transition.
  const [squad] = useState(useSquad(squadId));
  const filledSquad = addClubToBench(squad, roster);
  const { startFill, ruleDialog } = useClubFill(
    filledSquad,
    (latestSquad) => addClubToBench(latestSquad, roster),
    club,
  );
  const newPlayerCount = getMemberCount(filledSquad) - getMemberCount(squad);
  const hasNewPlayers = newPlayerCount > 0;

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
          label={t('autoFill.noLineup.addToBench', { count: newPlayerCount })}
          icon="bench"
          onPress={startFill}
        />
      )}
      <Button label={t('autoFill.chooseAnotherClub')} variant="secondary" onPress={goBack} />
      {ruleDialog}
    </EmptyState>
  );
}
