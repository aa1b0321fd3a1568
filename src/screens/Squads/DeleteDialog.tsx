import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Dialog } from '../../design-system';
import { SendSheet } from '../../features/SendSheet';
import { useSquadsStore } from '../../store/StoreProvider';
import type { SquadSummary } from '../../types/squad';

interface DeleteDialogProps {
  /** Null hides the dialog. */
  summary: SquadSummary | null;
  onConfirm: () => void;
  onCancel: () => void;
}

/** For a readable squad, has a button that opens SendSheet. The dialog reopens when that closes. */
export function DeleteDialog({ summary, onConfirm, onCancel }: DeleteDialogProps): ReactElement {
  const { t } = useTranslation();
  const [isSending, setIsSending] = useState(false);
  const isReadable = useSquadsStore((state) => summary !== null && summary.id in state.squadsById);
  const sendAction = { label: t('send.beforeDelete'), onPress: () => setIsSending(true) };
  return (
    <>
      <Dialog
        isVisible={summary !== null && !isSending}
        title={t('squads.deleteTitle')}
        message={t('squads.deleteMessage', { name: summary?.name ?? '' })}
        confirmLabel={t('common.delete')}
        cancelLabel={t('common.cancel')}
        extraAction={isReadable ? sendAction : undefined}
        isDestructive
        onConfirm={onConfirm}
        onCancel={onCancel}
      />
      <SendSheet
        squadId={isSending && summary ? summary.id : null}
        onClose={() => setIsSending(false)}
      />
    </>
  );
}
