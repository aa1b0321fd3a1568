import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getMember, isOnBench } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import { listBackupLinks } from './backupLinks';
import { ChoiceSheet } from './ChoiceSheet';
import { createSlotChoice, createSubstituteChoice, type Choice } from './choices';
import type { PlayerSheetProps } from './sheetProps';

/** Chooses a substitute for a starter's slot, or a slot for a substitute. */
export function BackupSheet({ squad, member, controller }: PlayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getShortName, language } = useFormatters();

  function listChoices(memberId: string): Choice[] {
    return listBackupLinks(squad, memberId)
      .filter((link) => !link.isLinked)
      .map(({ playerId, slotIndex }) => {
        const linkBackup = (): void =>
          controller.applyEdit({ type: 'backup', playerId, slotIndex });
        return playerId === memberId
          ? createSlotChoice(squad, slotIndex, t, language, linkBackup)
          : createSubstituteChoice(
              getMember(squad, playerId),
              t('editor.bench.title'),
              t,
              language,
              linkBackup,
            );
      });
  }

  const content = member && {
    title: isOnBench(squad, member.player.id)
      ? t('editor.backups.chooseSlot', { name: getShortName(member.player) })
      : t('editor.backups.chooseFor', { name: getShortName(member.player) }),
    choices: listChoices(member.player.id),
  };
  return <ChoiceSheet squad={squad} content={content ?? null} onClose={controller.closeSheet} />;
}
