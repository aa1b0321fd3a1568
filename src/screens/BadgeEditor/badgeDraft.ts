import {
  collapseWhitespace,
  countCodePoints,
  truncateCodePoints,
} from '../../engine/formatting/text';
import { parseKitNumber, validateKitNumber } from '../../engine/player/kitNumber';
import { BADGE_INITIALS_MAX_LENGTH } from '../../engine/squad/defaultBadge';
import type { Badge } from '../../types/badge';

/** A badge while it is edited. Its text is as typed, and may be invalid. */
export interface BadgeDraft extends Omit<Badge, 'kitNumber' | 'initials'> {
  initialsText: string;
  kitNumberText: string;
  /** A photo that has not been copied into app storage yet. It takes priority over photoFileName. */
  pickedPhotoUri: string | null;
}

export function createDraft({ initials, kitNumber, ...badge }: Badge): BadgeDraft {
  return {
    ...badge,
    initialsText: initials,
    kitNumberText: kitNumber === null ? '' : String(kitNumber),
    pickedPhotoUri: null,
  };
}

/** Long initials are an error and not truncated, because truncation breaks Chinese and Japanese input. */
export function hasInitialsError({ initialsText }: BadgeDraft): boolean {
  return countCodePoints(collapseWhitespace(initialsText)) > BADGE_INITIALS_MAX_LENGTH;
}

export function hasKitNumberError({ kitNumberText }: BadgeDraft): boolean {
  return validateKitNumber(kitNumberText) !== null;
}

/** Returns a valid badge for any draft, so that the preview can update on each keystroke. */
export function convertDraftToBadge(draft: BadgeDraft): Badge {
  const { id, layout, primary, secondary, kitPattern, flagCode, photoFileName, isUserEdited } =
    draft;
  return {
    id,
    layout,
    primary,
    secondary,
    kitPattern,
    flagCode,
    photoFileName,
    isUserEdited,
    initials: truncateCodePoints(collapseWhitespace(draft.initialsText), BADGE_INITIALS_MAX_LENGTH),
    kitNumber: parseKitNumber(draft.kitNumberText),
  };
}
