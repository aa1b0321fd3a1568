import type { TFunction } from 'i18next';

import { getLocalName } from '../../engine/formatting/localNames';
import type { DropEdit } from '../../engine/squad/resolveDropAction';
import { findMember, getSlot } from '../../engine/squad/selectors';
import type { LanguageCode } from '../../types/settings';
import type { Lineup } from '../../types/squad';
import { getSlotName } from '../../i18n/lineupLabels';

/** Returns the screen-reader announcement of edit. lineup is the state before the edit. */
export function describeDropEdit(
  lineup: Lineup,
  edit: DropEdit,
  t: TFunction,
  language: LanguageCode,
): string {
  const playerId =
    edit.type === 'swap' ? getSlot(lineup, edit.sourceSlotIndex).playerId : edit.playerId;
  const member = findMember(lineup, playerId);
  const name = member && getLocalName(member.player, language);
  if (edit.type === 'bench') {
    return t('editor.announce.benched', { name });
  }
  const role = getSlotName(lineup, edit.type === 'swap' ? edit.targetSlotIndex : edit.slotIndex, t);
  return edit.type === 'backup'
    ? t('editor.announce.linked', { name, role })
    : t('editor.announce.moved', { name, role });
}
