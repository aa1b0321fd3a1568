import { useCallback, useRef, useState } from 'react';

import { useBlockTaps } from '../../design-system';
import { findNextDestination } from '../../engine/squad/playerDestination';
import { addPlayerWithSigning } from '../../engine/transfer/addPlayerWithSigning';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useFormatters } from '../../i18n/useFormatters';
import { selectSquad } from '../../store/squadsStore';
import { useAppStores } from '../../store/StoreProvider';
import { useEditSquad } from '../../store/useSquad';
import type { PlayerDestination } from '../../types/navigation';
import type { Player } from '../../types/player';

interface PlayerPicking {
  pickPlayer: (player: Player) => void;
  /** The latest pick that left the picker open. */
  addedPlayerId: string | null;
}

/** The picker stays open for the bench, advances while a slot is empty, and otherwise closes. */
export function usePickPlayer(squadId: string, destination: PlayerDestination): PlayerPicking {
  const navigation = useAppNavigation();
  const { displayCurrency } = useFormatters();
  const { squadsStore } = useAppStores();
  const editSquad = useEditSquad(squadId);
  const blockTaps = useBlockTaps();
  const [addedPlayerId, setAddedPlayerId] = useState<string | null>(null);
  const filledDestinationRef = useRef<PlayerDestination | null>(null);

  const pickPlayer = useCallback(
    (player: Player) => {
      // A press on another row can arrive before TapShield has rendered.
      if (!navigation.isFocused() || filledDestinationRef.current === destination) {
        return;
      }
      editSquad((squad) => addPlayerWithSigning(squad, player, destination, displayCurrency));
      if (destination.kind === 'bench') {
        setAddedPlayerId(player.id);
        return;
      }
      filledDestinationRef.current = destination;
      const squad = selectSquad(squadsStore.getState(), squadId);
      const nextDestination = findNextDestination(squad, destination);
      if (nextDestination) {
        blockTaps();
        setAddedPlayerId(player.id);
        navigation.setParams({ destination: nextDestination });
      } else {
        navigation.goBack();
      }
    },
    [navigation, squadsStore, squadId, editSquad, blockTaps, destination, displayCurrency],
  );

  return { pickPlayer, addedPlayerId };
}
