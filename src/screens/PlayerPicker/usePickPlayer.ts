import { useCallback, useRef, useState } from 'react';

import { useBlockTaps } from '../../design-system';
import { findNextDestination } from '../../engine/squad/playerDestination';
import { findMember, hasPlayer } from '../../engine/squad/selectors';
import { addPlayerWithSigning } from '../../engine/transfer/addPlayerWithSigning';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import { useFormatters } from '../../i18n/useFormatters';
import { selectSquad } from '../../store/squadsStore';
import { useAppStores } from '../../store/StoreProvider';
import { useEditSquad } from '../../store/useSquad';
import type { PlayerDestination } from '../../types/navigation';
import type { Player } from '../../types/player';
import { useDescribeNumberChange } from './useDescribeNumberChange';

interface Addition {
  playerId: string;
  /** False for a substitute who was picked to start. */
  isNewMember: boolean;
}

interface PickPlayerResult {
  pickPlayer: (player: Player) => void;
  /** The latest pick that left the picker open. */
  addition: Addition | null;
}

/** The picker stays open for the bench, advances while a slot is empty, and otherwise closes. */
export function usePickPlayer(squadId: string, destination: PlayerDestination): PickPlayerResult {
  const navigation = useAppNavigation();
  const { displayCurrency } = useFormatters();
  const { squadsStore } = useAppStores();
  const editSquad = useEditSquad(squadId);
  const blockTaps = useBlockTaps();
  const showSquadToast = useShowSquadToast();
  const describeNumberChange = useDescribeNumberChange();
  const [addition, setAddition] = useState<Addition | null>(null);
  const filledDestinationRef = useRef<PlayerDestination | null>(null);

  const pickPlayer = useCallback(
    (player: Player) => {
      // A press on another row can arrive before TapBlocker has rendered.
      if (!navigation.isFocused() || filledDestinationRef.current === destination) {
        return;
      }
      const isNewMember = !hasPlayer(selectSquad(squadsStore.getState(), squadId), player);
      editSquad((squad) => addPlayerWithSigning(squad, player, destination, displayCurrency));
      if (destination.kind === 'bench') {
        setAddition({ playerId: player.id, isNewMember });
        return;
      }
      filledDestinationRef.current = destination;
      const squad = selectSquad(squadsStore.getState(), squadId);
      const nextDestination = findNextDestination(squad, destination);
      if (nextDestination) {
        blockTaps();
        setAddition({ playerId: player.id, isNewMember });
        navigation.setParams({ destination: nextDestination });
        return;
      }
      const newMember = isNewMember && findMember(squad, player.id);
      const numberMessage = newMember && describeNumberChange(newMember);
      if (numberMessage) {
        showSquadToast(squadId, numberMessage);
      }
      navigation.goBack();
    },
    [
      navigation,
      squadsStore,
      squadId,
      editSquad,
      blockTaps,
      showSquadToast,
      describeNumberChange,
      destination,
      displayCurrency,
    ],
  );

  return { pickPlayer, addition };
}
