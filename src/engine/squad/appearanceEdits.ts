import type { Squad } from '../../types/squad';

export function setPitchStyle(squad: Squad, pitchStyleId: Squad['pitchStyleId']): Squad {
  return { ...squad, pitchStyleId };
}

/** Marks the badge as edited by the user, so that auto-fill does not replace it. */
export function setEditedBadge(squad: Squad, badge: Squad['badge']): Squad {
  return { ...squad, badge: { ...badge, isUserEdited: true } };
}
