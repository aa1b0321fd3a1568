import type { Player } from '../../types/player';
import type { LanguageCode } from '../../types/settings';
import type { Lineup } from '../../types/squad';
import { getLocalName, getLocalShortName } from '../formatting/localNames';
import { splitWords, truncateCodePoints } from '../formatting/text';

type PlayerNames = Pick<Player, 'id' | 'name' | 'shortName'>;

/** Abbreviates the part of the name that the short name omits: "B. Yılmaz" or "Arda G.". */
function getNameWithInitial({ name, shortName }: PlayerNames, letterCount: number): string {
  const shortNameWords = splitWords(shortName);
  const words = splitWords(name);
  const omittedWords = words.filter((word) => !shortNameWords.includes(word));
  const isFamilyNameShown = omittedWords[0] === words[0];
  const omittedWord = isFamilyNameShown ? omittedWords[0] : omittedWords[omittedWords.length - 1];
  if (omittedWord === undefined) {
    return shortName;
  }
  const prefix = truncateCodePoints(omittedWord, letterCount);
  const abbreviation = prefix === omittedWord ? prefix : `${prefix}.`;
  return isFamilyNameShown ? `${abbreviation} ${shortName}` : `${shortName} ${abbreviation}`;
}

/** Ordered from the shortest label to the longest. */
const NAME_FORMATTERS: readonly ((player: PlayerNames) => string)[] = [
  (player) => player.shortName,
  (player) => getNameWithInitial(player, 1),
  (player) => getNameWithInitial(player, 2),
  (player) => getNameWithInitial(player, 3),
  (player) => player.name,
];

/** Maps each player id to the shirt name, or else the shortest label that no other member has. */
export function getDisplayNames(lineup: Lineup, language: LanguageCode): Record<string, string> {
  const namesByPlayerId: Record<string, string> = {};
  const usedNames = new Set<string>();
  const assignName = (player: Pick<Player, 'id'>, name: string): void => {
    namesByPlayerId[player.id] = name;
    usedNames.add(name);
  };
  let pendingPlayers: PlayerNames[] = [];
  for (const { player, shirtName } of Object.values(lineup.membersById)) {
    if (shirtName === null) {
      pendingPlayers.push({
        id: player.id,
        name: getLocalName(player, language),
        shortName: getLocalShortName(player, language),
      });
    } else {
      assignName(player, shirtName);
    }
  }

  for (const formatName of NAME_FORMATTERS) {
    const candidateNames = pendingPlayers.map(formatName);
    for (const player of pendingPlayers) {
      const name = formatName(player);
      if (
        candidateNames.indexOf(name) === candidateNames.lastIndexOf(name) &&
        !usedNames.has(name)
      ) {
        assignName(player, name);
      }
    }
    pendingPlayers = pendingPlayers.filter((player) => namesByPlayerId[player.id] === undefined);
  }

  // Players with identical names are numbered in id order, which no move or reload changes.
  for (const player of pendingPlayers.sort((first, second) => (first.id < second.id ? -1 : 1))) {
    let ordinal = 1;
    while (usedNames.has(`${player.shortName} (${ordinal})`)) {
      ordinal += 1;
    }
    assignName(player, `${player.shortName} (${ordinal})`);
  }
  return namesByPlayerId;
}
