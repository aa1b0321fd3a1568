import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Dialog } from '../../design-system';
import { formatList } from '../../engine/formatting/list';
import { useFormatters } from '../../i18n/useFormatters';
import {
  getCustomPlayerFields,
  updateCustomPlayer,
  type CustomPlayerFields,
} from '../../engine/player/customPlayer';
import { setMemberKitNumber } from '../../engine/squad/memberEdits';
import { findMember } from '../../engine/squad/selectors';
import { useAppStores } from '../../store/StoreProvider';
import { useEditSquad, useSquad } from '../../store/useSquad';
import type { Player } from '../../types/player';
import { CustomPlayerForm } from '../../features/CustomPlayerForm';
import { useUnfocusedErrorToast } from '../../features/Routing/useUnfocusedErrorToast';

interface EditPlayerFormProps {
  header: ReactElement;
  /** The form shows and changes the number that the player has in this squad. */
  squadId: string;
  /** Every squad that holds the player must be loaded. */
  player: Player;
}

export function EditPlayerForm({ header, squadId, player }: EditPlayerFormProps): ReactElement {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const { playerActions, squadsStore } = useAppStores();
  const squad = useSquad(squadId);
  const editSquad = useEditSquad(squadId);
  const showErrorIfUnfocused = useUnfocusedErrorToast();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const [playerSquads] = useState(() =>
    Object.values(squadsStore.getState().squadsById).filter((loadedSquad) =>
      findMember(loadedSquad, player.id),
    ),
  );

  const member = findMember(squad, player.id);
  const [initialKitNumber] = useState(() => (member ?? player).kitNumber);

  async function savePlayer(fields: CustomPlayerFields): Promise<void> {
    const editedPlayer = updateCustomPlayer(player, fields);
    const { kitNumber } = editedPlayer;
    if (kitNumber === initialKitNumber) {
      // The member's kitNumber must not overwrite player.kitNumber, which other squads use.
      await playerActions.saveCustomPlayer({ ...editedPlayer, kitNumber: player.kitNumber });
      return;
    }
    await playerActions.saveCustomPlayer(editedPlayer);
    editSquad((latestSquad) =>
      findMember(latestSquad, player.id)
        ? setMemberKitNumber(latestSquad, player.id, kitNumber)
        : latestSquad,
    );
  }

  const saveMutation = useMutation({
    mutationFn: savePlayer,
    onError: () => showErrorIfUnfocused(t('players.form.saveFailed')),
  });
  const deleteMutation = useMutation({
    mutationFn: () => playerActions.deleteCustomPlayer(player.id),
    onError: () => showErrorIfUnfocused(t('players.delete.failed')),
  });
  const isBusy = saveMutation.isPending || deleteMutation.isPending;
  const isFinished = saveMutation.isSuccess || deleteMutation.isSuccess;

  function getFailureMessage(): string | undefined {
    if (deleteMutation.isError) {
      return t('players.delete.failed');
    }
    return saveMutation.isError ? t('players.form.saveFailed') : undefined;
  }

  function getDeleteMessage(): string {
    if (playerSquads.length === 0) {
      return t('players.delete.inNoSquad', { name: player.name });
    }
    return t('players.delete.leavesSquads', {
      name: player.name,
      count: playerSquads.length,
      squadNames: formatList(
        playerSquads.map(({ name }) => name),
        language,
      ),
    });
  }

  return (
    <CustomPlayerForm
      header={header}
      defaultValues={getCustomPlayerFields({ ...player, kitNumber: initialKitNumber })}
      kit={squad.badge}
      membership={member && { lineup: squad, member }}
      isBusy={isBusy}
      failureMessage={getFailureMessage()}
      isFinished={isFinished}
      onSave={(fields) => {
        deleteMutation.reset();
        saveMutation.mutate(fields);
      }}
    >
      <Button
        label={t('players.delete.action')}
        icon="delete"
        variant="secondary"
        isDisabled={isBusy || isFinished}
        onPress={() => setIsDeleteDialogVisible(true)}
      />
      <Dialog
        isVisible={isDeleteDialogVisible}
        title={t('players.delete.title')}
        message={getDeleteMessage()}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        isDestructive
        onConfirm={() => {
          setIsDeleteDialogVisible(false);
          deleteMutation.mutate();
        }}
        onCancel={() => setIsDeleteDialogVisible(false)}
      />
    </CustomPlayerForm>
  );
}
