import type { TFunction } from 'i18next';

import { getRoleLabel } from '../data/roles';
import { joinSpokenDetails } from '../engine/formatting/details';
import { getLocalName } from '../engine/formatting/localNames';
import { formatList } from '../engine/formatting/list';
import { findForeignCategory } from '../engine/quota/quotaSummary';
import {
  findMember,
  getBackupMembers,
  getBackupSlotIndexes,
  getSlot,
  getSlotRole,
} from '../engine/squad/selectors';
import type { SlotRole } from '../types/formation';
import type { Player } from '../types/player';
import type { LanguageCode } from '../types/settings';
import type { Lineup, Squad, SquadMember } from '../types/squad';
import { getCategoryName } from './quotaTexts';

/**
 * Names the side of a slot that shares its role label with another: "Centre-back (left)".
 * side is for a role that has none of its own.
 */
export function getRoleName(slotRole: SlotRole, t: TFunction, side?: 'left' | 'right'): string {
  const roleLabel = getRoleLabel(slotRole);
  const role = t(`common.roleName.${roleLabel}`);
  if (side === 'left' || slotRole === `L${roleLabel}`) {
    return t('editor.side.left', { role });
  }
  return side === 'right' || slotRole === `R${roleLabel}` ? t('editor.side.right', { role }) : role;
}

export function getSlotName(lineup: Lineup, slotIndex: number, t: TFunction): string {
  return getRoleName(getSlotRole(lineup, slotIndex), t);
}

export function getSlotAbbreviation(lineup: Lineup, slotIndex: number, t: TFunction): string {
  return t(`common.role.${getRoleLabel(getSlotRole(lineup, slotIndex))}`);
}

/** The player's roles, as "CB, RB", or the position's name when none is known. */
export function formatPlayerRoles(
  { roles, position }: Player,
  t: TFunction,
  language: LanguageCode,
): string {
  return roles.length === 0
    ? t(`common.positionName.${position}`)
    : formatList(
        roles.map((role) => t(`common.role.${role}`)),
        language,
      );
}

function describeMember(
  lineup: Lineup,
  { player, kitNumber, shirtName, status, transfer }: SquadMember,
  t: TFunction,
  language: LanguageCode,
): string[] {
  return [
    getLocalName(player, language),
    ...(shirtName === null ? [] : [shirtName]),
    ...(kitNumber === null ? [] : [t('editor.marker.kitNumber', { number: kitNumber })]),
    ...(player.id === lineup.captainId ? [t('editor.member.captain')] : []),
    ...(transfer?.direction === 'in' ? [t('transfers.newSigning')] : []),
    ...(status === 'none' ? [] : [t(`common.status.${status}`)]),
  ];
}

/** The accessibility label of a slot: role, name, number, status, category and backups. */
export function getSlotLabel(
  squad: Squad,
  slotIndex: number,
  t: TFunction,
  language: LanguageCode,
): string {
  const member = findMember(squad, getSlot(squad, slotIndex).playerId);
  const category = member && findForeignCategory(squad, member);
  const names = getBackupMembers(squad, slotIndex).map(({ player, status }) => {
    const name = getLocalName(player, language);
    return status === 'none' ? name : `${name} (${t(`common.status.${status}`)})`;
  });
  return joinSpokenDetails([
    getSlotName(squad, slotIndex, t),
    ...(member ? describeMember(squad, member, t, language) : [t('editor.marker.empty')]),
    ...(category && squad.foreignRule ? [getCategoryName(category, squad.foreignRule, t)] : []),
    ...(names.length === 0
      ? []
      : [t('editor.marker.backups', { names: formatList(names, language) })]),
  ]);
}

/** The accessibility label of a bench player. */
export function getSubstituteLabel(
  lineup: Lineup,
  member: SquadMember,
  t: TFunction,
  language: LanguageCode,
): string {
  const roles = getBackupSlotIndexes(lineup, member.player.id).map((slotIndex) =>
    getSlotName(lineup, slotIndex, t),
  );
  return joinSpokenDetails([
    t('editor.bench.substitute'),
    ...describeMember(lineup, member, t, language),
    ...(roles.length === 0
      ? []
      : [t('editor.bench.backupFor', { roles: formatList(roles, language) })]),
  ]);
}
