import type { TFunction } from 'i18next';

/** Returns the screen-reader announcement of the captain action. isCaptain is the new state. */
export function describeCaptainEdit(name: string, isCaptain: boolean, t: TFunction): string {
  return isCaptain
    ? `${name}, ${t('editor.member.captain')}`
    : t('editor.member.captainRemoved', { name });
}
