import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getRoleLabel } from '../../data/roles';
import { listOpenPositions } from '../../engine/formation/listOpenPositions';
import { sortSlotIndexes } from '../../engine/formation/sortSlotIndexes';
import { findSlotIndex, getBenchMembers } from '../../engine/squad/selectors';
import { getRoleName } from '../../i18n/lineupLabels';
import { useFormatters } from '../../i18n/useFormatters';
import { ChoiceSheet } from './ChoiceSheet';
import { createSlotChoice, createSubstituteChoice, type Choice } from './choices';
import type { PlayerSheetProps } from './sheetProps';

/** Lists every drop target of the member, as an alternative to dragging. */
export function MoveSheet({ squad, member, controller }: PlayerSheetProps): ReactElement {
  const { t } = useTranslation();
  const { getShortName, language } = useFormatters();
  const { dropPlayer, closeSheet } = controller;

  function listChoices(playerId: string): Choice[] {
    const currentSlotIndex = findSlotIndex(squad, playerId);
    const slotChoices = sortSlotIndexes(squad.slots)
      .filter((slotIndex) => slotIndex !== currentSlotIndex)
      .map((slotIndex) =>
        createSlotChoice(squad, slotIndex, t, language, () =>
          dropPlayer(playerId, { type: 'slot', slotIndex }),
        ),
      );
    if (currentSlotIndex === null) {
      return slotChoices;
    }
    const benchChoice = {
      key: 'bench',
      section: t('editor.bench.title'),
      title: t('editor.move.toBench'),
      onPress: () => dropPlayer(playerId, { type: 'bench' }),
    };
    const openSpaceChoices = listOpenPositions(squad, currentSlotIndex).map(
      ({ role, side, x, y }) => ({
        key: `open-${role}-${x}`,
        section: t('editor.move.openSpace'),
        title: getRoleName(role, t, side),
        subtitle: t('editor.move.changesShape'),
        roleLabel: t(`common.role.${getRoleLabel(role)}`),
        onPress: () => dropPlayer(playerId, { type: 'pitch', position: { x, y } }),
      }),
    );
    const substituteChoices = getBenchMembers(squad).map((substitute) =>
      createSubstituteChoice(substitute, t('editor.move.swapWithBench'), t, language, () =>
        dropPlayer(playerId, { type: 'benchPlayer', playerId: substitute.player.id }),
      ),
    );
    return [benchChoice, ...slotChoices, ...openSpaceChoices, ...substituteChoices];
  }

  const content = member && {
    title: t('editor.move.title', { name: getShortName(member.player) }),
    choices: listChoices(member.player.id),
  };
  return <ChoiceSheet squad={squad} content={content ?? null} onClose={closeSheet} />;
}
