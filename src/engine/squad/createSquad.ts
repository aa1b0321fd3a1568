import { getFormation } from '../../data/formations';
import { DEFAULT_PITCH_STYLE_ID } from '../../data/pitchStyles';
import type { LanguageCode } from '../../types/settings';
import type { Squad } from '../../types/squad';
import { createSlots } from './createSlots';
import { createDefaultBadge, getInitials } from './defaultBadge';
import { parseSquadName } from './squadName';

export interface SquadIdentity {
  /** Also the id of the squad's badge and rule, since a squad has one of each. */
  id: string;
  name: string;
  /** ISO 8601 instant. */
  createdAt: string;
}

export interface NewSquadOptions extends SquadIdentity {
  formationId: string;
  isNameUserEdited?: boolean;
  /** Selects the default kit. Passing the squad count gives consecutive squads different kits. */
  kitIndex?: number;
  /** Selects the upper-casing rules for the badge initials. */
  language?: LanguageCode;
}

export function createSquad({
  id,
  name,
  createdAt,
  formationId,
  isNameUserEdited = true,
  kitIndex = 0,
  language = 'en',
}: NewSquadOptions): Squad {
  return {
    id,
    name: parseSquadName(name),
    isNameUserEdited,
    formationId,
    slots: createSlots(getFormation(formationId)),
    benchPlayerIds: [],
    membersById: {},
    captainId: null,
    sourceTeam: null,
    budget: null,
    pitchStyleId: DEFAULT_PITCH_STYLE_ID,
    badge: createDefaultBadge(id, getInitials(name, language), kitIndex),
    foreignRule: null,
    imagePrefs: {},
    createdAt,
    updatedAt: createdAt,
  };
}

/** The duplicate's badge refers to the same photo file, which is kept while any badge uses it. */
export function duplicateSquad(squad: Squad, { id, name, createdAt }: SquadIdentity): Squad {
  return {
    ...squad,
    id,
    name: parseSquadName(name),
    badge: { ...squad.badge, id },
    foreignRule: squad.foreignRule && { ...squad.foreignRule, id },
    createdAt,
    updatedAt: createdAt,
  };
}
