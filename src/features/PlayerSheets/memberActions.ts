import type { TFunction } from 'i18next';
import type { AccessibilityProps } from 'react-native';

import type { PlayerActionName } from './usePlayerSheets';

/** The screen-reader actions of a control that represents a member. */
export function getMemberActionProps(
  { isStarter, isCaptain }: { isStarter: boolean; isCaptain: boolean },
  t: TFunction,
  onAction: (name: PlayerActionName) => void,
): Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'> {
  const actions: { name: PlayerActionName; label: string }[] = [
    { name: 'move', label: t('editor.member.move') },
    isStarter
      ? { name: 'bench', label: t('editor.move.toBench') }
      : { name: 'backup', label: t('editor.backups.addSlot') },
    { name: 'replace', label: t('editor.member.replace') },
    {
      name: 'captain',
      label: isCaptain ? t('editor.member.removeCaptain') : t('editor.member.makeCaptain'),
    },
    { name: 'shirtName', label: t('editor.shirt.edit') },
    { name: 'remove', label: t('editor.member.remove') },
  ];
  return {
    accessibilityActions: actions,
    onAccessibilityAction: ({ nativeEvent }) =>
      onAction(actions.find(({ name }) => name === nativeEvent.actionName)?.name ?? 'details'),
  };
}
