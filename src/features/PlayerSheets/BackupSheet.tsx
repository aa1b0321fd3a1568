import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { sortSlotIndexes } from '../../engine/formation/sortSlotIndexes';
import { toggleBackup } from '../../engine/squad/backupEdits';
import { findSlotIndex, getSlot } from '../../engine/squad/selectors';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import type { Player } from '../../types/player';
import { ChoiceSheet, type ChoiceSheetContent } from './ChoiceSheet';
import { createSlotChoice } from './choices';
import type { PlayerSheetProps } from './sheetProps';
import { SlotBackupsSheet } from './SlotBackupsSheet';

/** Chooses the substitutes for a starter's slot, or the slots for a substitute. */
export function BackupSheet({ squad, member, controller }: PlayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getShortName, language } = useFormatters();
  const editSquad = useEditSquad(squad.id);
  const starterSlotIndex = member ? findSlotIndex(squad, member.player.id) : null;

  function createSubstituteContent(player: Player): ChoiceSheetContent {
    return {
      title: t('editor.backups.chooseSlot', { name: getShortName(player) }),
      choices: sortSlotIndexes(squad.slots).map((slotIndex) => ({
        ...createSlotChoice(squad, slotIndex, t, language, () =>
          editSquad((latestSquad) => toggleBackup(latestSquad, player.id, slotIndex)),
        ),
        isChecked: getSlot(squad, slotIndex).backupPlayerIds.includes(player.id),
      })),
    };
  }

  return (
    <>
      <SlotBackupsSheet
        squad={squad}
        slotIndex={starterSlotIndex}
        onClose={controller.closeSheet}
      />
      <ChoiceSheet
        squad={squad}
        content={
          member && starterSlotIndex === null ? createSubstituteContent(member.player) : null
        }
        isMultiSelect
        onClose={controller.closeSheet}
      />
    </>
  );
}
