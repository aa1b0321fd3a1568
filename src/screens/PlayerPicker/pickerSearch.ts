import { classifyPlayer } from '../../engine/quota/classifyMember';
import { normalizeSearchText } from '../../engine/search/normalizeSearchText';
import { findNationPhrases, getSearchWords } from '../../engine/search/parseSearchText';
import type { NationMatcher, PlayerFilters } from '../../engine/search/playerQuery';
import type { Player, Position } from '../../types/player';
import type { ForeignRule } from '../../types/quota';

/** The selected chips. */
export interface PickerFilters {
  position?: Position;
  isCustomOnly?: boolean;
  category?: 'domestic' | 'youngForeign';
}

export interface PickerSearch {
  text: string;
  filters: PickerFilters;
  /** Null while the squad's rule is off. */
  rule: ForeignRule | null;
  preferredPosition: Position | undefined;
}

export function hasActiveFilter(filters: PickerFilters): boolean {
  return Object.values(filters).some(Boolean);
}

export function toPlayerFilters({ filters, rule }: PickerSearch): PlayerFilters {
  const { position, isCustomOnly, category } = filters;
  return {
    position,
    isCustomOnly,
    domesticNation: category === 'domestic' ? rule?.homeNation : undefined,
    youngForeign:
      category === 'youngForeign' && rule?.youngThreshold
        ? { homeNation: rule.homeNation, threshold: rule.youngThreshold }
        : undefined,
  };
}

function matchesFilters(player: Player, { filters, rule }: PickerSearch): boolean {
  const { position, isCustomOnly, category } = filters;
  return (
    (!position || player.position === position) &&
    (!isCustomOnly || player.source === 'custom') &&
    (!category || !rule || classifyPlayer(player, rule) === category)
  );
}

function matchesWords(player: Player, words: readonly string[]): boolean {
  const playerText = [player.name, player.shortName, player.clubName ?? ''].join(' ');
  const paddedText = ` ${normalizeSearchText(playerText)}`;
  return words.every((word) => paddedText.includes(` ${word}`));
}

/** Applies the database's matching to the bench, which is in memory and is not paged. */
export function searchBench(
  benchPlayers: readonly Player[],
  search: PickerSearch,
  findNationCodes: NationMatcher,
): Player[] {
  const words = getSearchWords(search.text);
  if (words.length === 0 && search.text !== '') {
    return [];
  }
  const nationPhrases = findNationPhrases(words, findNationCodes);
  const matchesText = (player: Player): boolean =>
    matchesWords(player, words) ||
    nationPhrases.some(
      ({ nationCodes, remainingWords }) =>
        nationCodes.includes(player.nationalityCode) && matchesWords(player, remainingWords),
    );
  const matches = benchPlayers.filter(
    (player) => matchesFilters(player, search) && matchesText(player),
  );
  return [
    ...matches.filter(({ position }) => position === search.preferredPosition),
    ...matches.filter(({ position }) => position !== search.preferredPosition),
  ];
}
