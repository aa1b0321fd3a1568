import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, EmptyState } from '../../design-system';
import { joinDetails } from '../../engine/formatting/details';
import { toggleBackup } from '../../engine/squad/backupEdits';
import { rankSubstitutes } from '../../engine/squad/depth';
import { findMember, getSlot } from '../../engine/squad/selectors';
import { getSlotName } from '../../i18n/lineupLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { useEditSquad } from '../../store/useSquad';
import type { Squad } from '../../types/squad';
import { useAppNavigation } from '../Routing/useAppNavigation';
import { ChoiceSheet, type ChoiceSheetContent } from './ChoiceSheet';
import { createSubstituteChoice } from './choices';

interface SlotBackupsSheetProps {
  squad: Squad;
  /** Null closes the sheet. */
  slotIndex: number | null;
  onClose: () => void;
}

/** Links and unlinks a slot's backups. The rows keep their order while the user picks. */
export function SlotBackupsSheet({
  squad,
  slotIndex,
  onClose,
}: SlotBackupsSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getShortName, language } = useFormatters();
  const navigation = useAppNavigation();
  const editSquad = useEditSquad(squad.id);

  function createContent(index: number): ChoiceSheetContent {
    const { playerId: starterId, backupPlayerIds } = getSlot(squad, index);
    const starter = findMember(squad, starterId);
    const name = starter ? getShortName(starter.player) : getSlotName(squad, index, t);
    const choices = rankSubstitutes(squad, index).map((member) => {
      const rank = backupPlayerIds.indexOf(member.player.id) + 1;
      const choice = createSubstituteChoice(member, t('editor.bench.title'), t, language, () =>
        editSquad((latestSquad) => toggleBackup(latestSquad, member.player.id, index)),
      );
      return {
        ...choice,
        subtitle: joinDetails([rank > 0 && t('editor.backups.rank', { rank }), choice.subtitle]),
        isChecked: rank > 0,
      };
    });
    return { title: t('editor.backups.chooseFor', { name }), choices };
  }

  function openPicker(): void {
    onClose();
    navigation.navigate('PlayerPicker', { squadId: squad.id, destination: { kind: 'bench' } });
  }

  return (
    <ChoiceSheet
      squad={squad}
      content={slotIndex === null ? null : createContent(slotIndex)}
      isMultiSelect
      emptyState={
        <EmptyState
          icon="bench"
          title={t('editor.bench.emptyTitle')}
          message={t('editor.backups.emptyMessage')}
        >
          <Button label={t('editor.bench.add')} icon="addPlayer" onPress={openPicker} />
        </EmptyState>
      }
      onClose={onClose}
    />
  );
}
