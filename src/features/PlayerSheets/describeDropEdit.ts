import type { TFunction } from 'i18next';

import type { DropEdit } from '../../engine/squad/resolveDropAction';
import { findMember, getSlot } from '../../engine/squad/selectors';
import type { Lineup } from '../../types/squad';
import { getSlotName } from '../../i18n/lineupLabels';

/** Returns the screen-reader announcement of edit. lineup is the state before the edit. */
export function describeDropEdit(lineup: Lineup, edit: DropEdit, t: TFunction): string {
  const playerId =
    edit.type === 'swap' ? getSlot(lineup, edit.sourceSlotIndex).playerId : edit.playerId;
  const name = findMember(lineup, playerId)?.player.name;
  if (edit.type === 'bench') {
    return t('editor.announce.benched', { name });
  }
  const role = getSlotName(lineup, edit.type === 'swap' ? edit.targetSlotIndex : edit.slotIndex, t);
  return edit.type === 'backup'
    ? t('editor.announce.linked', { name, role })
    : t('editor.announce.moved', { name, role });
}
