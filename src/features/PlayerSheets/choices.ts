import type { TFunction } from 'i18next';

import { joinDetails } from '../../engine/formatting/details';
import { getLocalName } from '../../engine/formatting/localNames';
import { findMember, getSlot } from '../../engine/squad/selectors';
import type { LanguageCode } from '../../types/settings';
import type { Lineup, SquadMember } from '../../types/squad';
import { formatPlayerRoles, getSlotAbbreviation, getSlotName } from '../../i18n/lineupLabels';

export interface Choice {
  key: string;
  /** The heading of the group that the choice belongs to. */
  section: string;
  title: string;
  subtitle?: string;
  member?: SquadMember;
  roleLabel?: string;
  /** When defined, the choice is a checkbox. */
  isChecked?: boolean;
  onPress: () => void;
}

export function createSlotChoice(
  lineup: Lineup,
  slotIndex: number,
  t: TFunction,
  language: LanguageCode,
  onPress: () => void,
): Choice {
  const member = findMember(lineup, getSlot(lineup, slotIndex).playerId);
  return {
    key: `slot-${slotIndex}`,
    section: t('editor.move.pitch'),
    title: getSlotName(lineup, slotIndex, t),
    subtitle: member ? getLocalName(member.player, language) : t('editor.marker.empty'),
    member,
    roleLabel: getSlotAbbreviation(lineup, slotIndex, t),
    onPress,
  };
}

export function createSubstituteChoice(
  member: SquadMember,
  section: string,
  t: TFunction,
  language: LanguageCode,
  onPress: () => void,
): Choice {
  return {
    key: `player-${member.player.id}`,
    section,
    title: getLocalName(member.player, language),
    subtitle: joinDetails([
      member.status !== 'none' && t(`common.status.${member.status}`),
      formatPlayerRoles(member.player, t, language),
    ]),
    member,
    onPress,
  };
}
