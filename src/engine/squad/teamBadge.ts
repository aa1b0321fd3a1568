import { BADGE_LAYOUTS, type Badge, type BadgeLayout } from '../../types/badge';
import type { Club, NationalTeam } from '../../types/snapshot';
import { isClub } from '../search/searchTeams';

/** The layouts with room for a large flag. */
const NATIONAL_LAYOUTS: readonly BadgeLayout[] = ['crest', 'pennant', 'arch'];

const HASH_MULTIPLIER = 31;
const HASH_MODULUS = 65_521;

function hashText(text: string): number {
  return [...text].reduce(
    (hash, character) => (hash * HASH_MULTIPLIER + character.charCodeAt(0)) % HASH_MODULUS,
    0,
  );
}

/** The database holds no crests, so a hash of team.id selects the layout. */
export function applyTeamDesign(badge: Badge, team: Club | NationalTeam): Badge {
  const layouts = isClub(team) ? BADGE_LAYOUTS : NATIONAL_LAYOUTS;
  return {
    ...badge,
    layout: layouts[hashText(team.id) % layouts.length] ?? badge.layout,
    primary: team.primaryColor,
    secondary: team.secondaryColor,
    kitPattern: team.kitPattern,
    initials: team.initials,
    flagCode: isClub(team) ? null : team.countryCode,
  };
}
