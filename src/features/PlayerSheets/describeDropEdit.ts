import type { TFunction } from 'i18next';

import { getLocalName } from '../../engine/formatting/localNames';
import { applyDropAction, type DropEdit } from '../../engine/squad/resolveDropAction';
import { findMember, getSlot } from '../../engine/squad/selectors';
import type { LanguageCode } from '../../types/settings';
import type { Squad } from '../../types/squad';
import { getSlotName } from '../../i18n/lineupLabels';

/** Returns the screen-reader announcement of edit. squad is the state before the edit. */
export function describeDropEdit(
  squad: Squad,
  edit: DropEdit,
  t: TFunction,
  language: LanguageCode,
): string {
  const playerId =
    edit.type === 'swap' ? getSlot(squad, edit.sourceSlotIndex).playerId : edit.playerId;
  const member = findMember(squad, playerId);
  const name = member && getLocalName(member.player, language);
  if (edit.type === 'bench') {
    return t('editor.announce.benched', { name });
  }
  const slotIndex = edit.type === 'swap' ? edit.targetSlotIndex : edit.slotIndex;
  // A moved slot has its new role only after the edit.
  const role = getSlotName(applyDropAction(squad, edit), slotIndex, t);
  return edit.type === 'backup'
    ? t('editor.announce.linked', { name, role })
    : t('editor.announce.moved', { name, role });
}
