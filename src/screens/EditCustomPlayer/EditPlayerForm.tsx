import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FIRST_DEFAULT_KIT } from '../../data/defaultKits';
import { Button, Dialog } from '../../design-system';
import {
  getCustomPlayerFields,
  updateCustomPlayer,
  type CustomPlayerFields,
} from '../../engine/player/customPlayer';
import { findMember } from '../../engine/squad/selectors';
import { useAppStores } from '../../store/StoreProvider';
import type { Player } from '../../types/player';
import { CustomPlayerForm } from '../../features/CustomPlayerForm';
import { useUnfocusedErrorToast } from '../../features/Routing/useUnfocusedErrorToast';

interface EditPlayerFormProps {
  header: ReactElement;
  /** Every squad that holds the player must be loaded. */
  player: Player;
}

export function EditPlayerForm({ header, player }: EditPlayerFormProps): ReactElement {
  const { t } = useTranslation();
  const { playerActions, squadsStore } = useAppStores();
  const reportAfterLeaving = useUnfocusedErrorToast();
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);
  const [playerSquads] = useState(() =>
    Object.values(squadsStore.getState().squadsById).filter((squad) =>
      findMember(squad, player.id),
    ),
  );

  const saveMutation = useMutation({
    mutationFn: (fields: CustomPlayerFields) =>
      playerActions.saveCustomPlayer(updateCustomPlayer(player, fields)),
    onError: () => reportAfterLeaving(t('players.form.saveFailed')),
  });
  const deleteMutation = useMutation({
    mutationFn: () => playerActions.deleteCustomPlayer(player.id),
    onError: () => reportAfterLeaving(t('players.delete.failed')),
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
      squadNames: playerSquads.map(({ name }) => name).join(', '),
    });
  }

  return (
    <CustomPlayerForm
      header={header}
      defaultValues={getCustomPlayerFields(player)}
      kit={playerSquads[0]?.badge ?? FIRST_DEFAULT_KIT}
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
