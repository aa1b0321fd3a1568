import type { Player } from '../../types/player';
import type { LanguageCode, LocalNames } from '../../types/settings';

/** A player, a club or a competition. */
export interface LocallyNamed {
  name: string;
  localNames: LocalNames;
}

export function getLocalName({ name, localNames }: LocallyNamed, language: LanguageCode): string {
  return localNames[language] ?? name;
}

/** Prefers the full local name to shortName, so that a player has one script in a language. */
export function getLocalShortName(player: Player, language: LanguageCode): string {
  return player.localShortNames[language] ?? player.localNames[language] ?? player.shortName;
}

export function getLocalClubName(player: Player, language: LanguageCode): string | null {
  return player.clubLocalNames[language] ?? player.clubName;
}
