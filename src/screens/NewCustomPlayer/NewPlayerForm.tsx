import { CommonActions } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRolePosition } from '../../data/roles';
import { createCustomPlayer, type CustomPlayerFields } from '../../engine/player/customPlayer';
import { getDefaultShortName } from '../../engine/player/shortName';
import { removeReplacedMember } from '../../engine/squad/memberEdits';
import { useAppStores } from '../../store/StoreProvider';
import type { PlayerDestination } from '../../types/navigation';
import type { NationCode, Position } from '../../types/player';
import type { Squad } from '../../types/squad';
import { CustomPlayerForm } from '../../features/CustomPlayerForm';
import { useAppNavigation } from '../../features/Routing/useAppNavigation';
import { findDestinationRole, findNextDestination } from '../../engine/squad/playerDestination';
import { addPlayerWithSigning } from '../../engine/transfer/addPlayerWithSigning';
import { useFormatters } from '../../i18n/useFormatters';
import { useShowSquadToast } from '../../features/SquadToast/useShowSquadToast';
import { useUnfocusedErrorToast } from '../../features/Routing/useUnfocusedErrorToast';
import { useEditSquad } from '../../store/useSquad';

const DEFAULT_POSITION: Position = 'MF';

interface Draft {
  /**
   * Generated before the save, so that a repeated save updates one player instead of creating two.
   */
  playerId: string;
  destination: PlayerDestination;
  defaultValues: CustomPlayerFields;
}

interface NewPlayerFormProps {
  header: ReactElement;
  squad: Squad;
  destination: PlayerDestination;
  initialName: string;
  initialNationCode: NationCode;
}

export function NewPlayerForm({
  header,
  squad,
  destination,
  initialName,
  initialNationCode,
}: NewPlayerFormProps): ReactElement {
  const { t } = useTranslation();
  const { displayCurrency } = useFormatters();
  const { playerActions, services } = useAppStores();
  const navigation = useAppNavigation();
  const editSquad = useEditSquad(squad.id);
  const showSquadToast = useShowSquadToast();
  const showErrorIfUnfocused = useUnfocusedErrorToast();

  /** The position of the destination, when it has one, replaces fields.position. */
  function createDraft(
    draftDestination: PlayerDestination,
    fields: Pick<CustomPlayerFields, 'name' | 'nationalityCode' | 'position'>,
  ): Draft {
    const role = findDestinationRole(squad, draftDestination);
    const position = role ? getRolePosition(role) : fields.position;
    const shortName = getDefaultShortName(fields.name);
    return {
      playerId: `custom:${services.createId()}`,
      destination: draftDestination,
      defaultValues: {
        ...fields,
        position,
        shortName,
        birthDate: null,
        secondNationalityCode: null,
        domesticNationCodes: [],
        roles: [],
        marketValue: null,
        kitNumber: '',
      },
    };
  }

  const [isFinished, setIsFinished] = useState(false);
  const [draft, setDraft] = useState(() =>
    createDraft(destination, {
      name: initialName,
      nationalityCode: initialNationCode,
      position: DEFAULT_POSITION,
    }),
  );
  const saveMutation = useMutation({
    mutationFn: async (fields: CustomPlayerFields) => {
      const player = createCustomPlayer(draft.playerId, fields);
      await playerActions.saveCustomPlayer(player);
      editSquad((latestSquad) =>
        addPlayerWithSigning(latestSquad, player, draft.destination, displayCurrency),
      );
      return player;
    },
    onError: () => showErrorIfUnfocused(t('players.form.saveFailed')),
  });

  function removePickerRoute(): void {
    navigation.dispatch((state) => {
      const routes = state.routes.filter(({ name }) => name !== 'PlayerPicker');
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  }

  // Callbacks given to mutate() do not run after the screen has unmounted.
  function savePlayer(fields: CustomPlayerFields, nextStep: 'finish' | 'addAnother'): void {
    saveMutation.mutate(fields, {
      onSuccess: ({ shortName: name, nationalityCode, position }) => {
        if (draft.destination.kind === 'bench') {
          const messageKey = draft.destination.isSigning
            ? 'transfers.signed'
            : 'players.addedToBench';
          showSquadToast(squad.id, t(messageKey, { name }));
        } else {
          // The picker's destination is filled, so Back must skip the picker.
          removePickerRoute();
          showSquadToast(squad.id, t('players.addedToSquad', { name }));
        }
        if (nextStep === 'finish') {
          setIsFinished(true);
        } else {
          const benchDestination: PlayerDestination =
            destination.kind === 'bench' ? destination : { kind: 'bench' };
          const nextDestination = findNextDestination(squad, draft.destination) ?? benchDestination;
          setDraft(createDraft(nextDestination, { name: '', nationalityCode, position }));
        }
      },
    });
  }

  const remainingSquad =
    draft.destination.kind === 'replace'
      ? removeReplacedMember(squad, draft.destination.playerId)
      : squad;

  return (
    <CustomPlayerForm
      key={draft.playerId}
      header={header}
      defaultValues={draft.defaultValues}
      kit={squad.badge}
      membership={{ lineup: remainingSquad, member: null }}
      isBusy={saveMutation.isPending}
      failureMessage={saveMutation.isError ? t('players.form.saveFailed') : undefined}
      isFinished={isFinished}
      onSave={(fields) => savePlayer(fields, 'finish')}
      onSaveAndAddAnother={(fields) => savePlayer(fields, 'addAnother')}
    />
  );
}
