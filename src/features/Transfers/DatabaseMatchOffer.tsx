import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import {
  canReplaceCustomPlayer,
  replaceCustomPlayer,
} from '../../engine/transfer/replaceCustomPlayer';
import { useFormatters } from '../../i18n/useFormatters';
import { useDatabaseNamesakes } from '../../store/queries/useDatabaseNamesakes';
import { useEditSquad } from '../../store/useSquad';
import type { Player } from '../../types/player';
import type { Squad } from '../../types/squad';

interface DatabaseMatchOfferProps {
  squad: Squad;
  player: Player;
  /** Called before the edit, with the id that the member has after it. */
  onReplace: (databasePlayerId: string) => void;
}

/** Offers each database player who has a custom player's name. Renders nothing without one. */
export function DatabaseMatchOffer({
  squad,
  player,
  onReplace,
}: DatabaseMatchOfferProps): ReactElement {
  const { t } = useTranslation();
  const { getName, getClubName, getNationName } = useFormatters();
  const editSquad = useEditSquad(squad.id);
  const namesakes = useDatabaseNamesakes(player).data ?? [];

  function replacePlayer(databasePlayer: Player): void {
    onReplace(databasePlayer.id);
    editSquad((latestSquad) => replaceCustomPlayer(latestSquad, player.id, databasePlayer));
  }

  return (
    <>
      {namesakes
        .filter((namesake) => canReplaceCustomPlayer(squad, player.id, namesake))
        .map((namesake) => (
          <Banner
            key={namesake.id}
            tone="notice"
            icon="database"
            title={t('transfers.match.title', { name: getName(namesake) })}
            message={joinDetails([
              getClubName(namesake),
              namesake.nationalityCode !== null && getNationName(namesake.nationalityCode),
              t(`common.positionName.${namesake.position}`),
            ])}
            action={{ label: t('transfers.match.use'), onPress: () => replacePlayer(namesake) }}
          />
        ))}
    </>
  );
}
