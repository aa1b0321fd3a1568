import type { Player } from '../../types/player';
import type { TeamListEntry } from '../../types/teamList';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { getSearchWords } from '../search/parseSearchText';
import type { PlayerMatch } from '../search/playerQuery';
import { getPersonId } from '../squad/selectors';
import { isWholeWordMatch } from './findSharedTeam';
import { isNumberedInSequence } from './isNumberedInSequence';

export interface EntryMatches {
  entry: TeamListEntry;
  /** Among the squad's members and the players of its club. */
  squadMatches: readonly PlayerMatch[];
  /** Among the players of the team that most names share. null when there is no such team. */
  teamMatches: readonly PlayerMatch[] | null;
  databaseMatches: readonly PlayerMatch[];
}

export interface EntryResolution {
  /**
   * Null when no match is conclusive. The user must then choose, unless there are no candidates.
   */
  player: Player | null;
  /** The best matches, best first. */
  candidates: readonly Player[];
  /** 0 to 1: how strongly the match suggests that the list is about the database's players. */
  evidence: number;
}

export interface ListResolution {
  resolutions: readonly EntryResolution[];
  /** False when so few matches are conclusive that the list is probably an amateur team. */
  isProfessional: boolean;
}

/**
 * From this marketValue, a one-word exact match or a multi-word near match needs no confirmation.
 */
const HIGH_MARKET_VALUE_CENTS = 1_500_000_000;
/**
 * For a one-word match below HIGH_MARKET_VALUE_CENTS, which an amateur's name often has by chance.
 */
const SINGLE_NAME_EVIDENCE = 0.25;
const MIN_TOTAL_EVIDENCE = 2;
/** A shorter entry.name is within one edit of too many names. */
const MIN_CORRECTED_LENGTH = 4;

const NO_MATCH: EntryResolution = { player: null, candidates: [], evidence: 0 };

function getMarketValue({ player }: PlayerMatch): number {
  return player.marketValue ?? 0;
}

/** Returns matches unchanged when none satisfies isPreferred. */
function narrowMatches(
  matches: readonly PlayerMatch[],
  isPreferred: (match: PlayerMatch) => boolean,
): readonly PlayerMatch[] {
  return matches.length > 1 && matches.some(isPreferred) ? matches.filter(isPreferred) : matches;
}

/**
 * Returns the only match that fits the details of entry, or else the match with the highest
 * marketValue if no other is exact.
 */
function pickMatch(
  entry: TeamListEntry,
  matches: readonly PlayerMatch[],
  isAssigned: (player: Player) => boolean,
): PlayerMatch | undefined {
  const name = normalizeSearchText(entry.name);
  const predicates: ((match: PlayerMatch) => boolean)[] = [
    ({ player }) => !isAssigned(player),
    ({ player }) => normalizeSearchText(player.name) === name,
    ({ player }) => player.birthDate !== null && player.birthDate === entry.birthDate,
    ({ player }) => player.nationalityCode === entry.nationalityCode,
    ({ player }) => player.position === entry.position,
    ({ player }) => player.kitNumber !== null && player.kitNumber === entry.kitNumber,
  ];
  const [bestMatch, ...otherMatches] = [...predicates.reduce(narrowMatches, matches)].sort(
    (first, second) => getMarketValue(second) - getMarketValue(first),
  );
  const isOnlyExactMatch =
    bestMatch?.quality === 'exact' && otherMatches.every(({ quality }) => quality !== 'exact');
  return otherMatches.length === 0 || isOnlyExactMatch ? bestMatch : undefined;
}

function resolveEntry(
  { entry, squadMatches, teamMatches, databaseMatches }: EntryMatches,
  isAssigned: (player: Player) => boolean,
): EntryResolution {
  const hasSeveralWords = getSearchWords(entry.name).filter((word) => word.length > 1).length > 1;

  function resolveFromMatches(
    matches: readonly PlayerMatch[],
    getEvidence: (match: PlayerMatch) => number | null,
  ): EntryResolution {
    const match = pickMatch(entry, matches, isAssigned);
    const evidence = match ? getEvidence(match) : null;
    const candidates = matches.map(({ player }) => player);
    return match && evidence !== null
      ? { player: match.player, candidates, evidence }
      : { ...NO_MATCH, candidates };
  }

  /** For a player outside the preferred teams. null when the user must confirm the match. */
  function getOtherTeamEvidence(match: PlayerMatch): number | null {
    const isExact = match.quality === 'exact';
    if (hasSeveralWords || (isExact && getMarketValue(match) >= HIGH_MARKET_VALUE_CENTS)) {
      return 1;
    }
    return isExact && teamMatches === null ? SINGLE_NAME_EVIDENCE : null;
  }

  const preferredLists = [squadMatches, teamMatches ?? []];
  const preferredMatches = preferredLists
    .map((matches) => matches.filter(isWholeWordMatch))
    .find((matches) => matches.length > 0);
  if (preferredMatches) {
    return resolveFromMatches(preferredMatches, () => 1);
  }

  const otherTeamMatches = databaseMatches.filter(isWholeWordMatch);
  const similarMatches = preferredLists
    .map((matches) => matches.filter(({ player }) => !isAssigned(player)))
    .find((matches) => matches.length > 0);
  if (similarMatches) {
    // The name is either misspelt or that of a player of another team.
    return otherTeamMatches.length > 0
      ? resolveFromMatches([...similarMatches, ...otherTeamMatches], () => null)
      : resolveFromMatches(similarMatches, () =>
          entry.name.length >= MIN_CORRECTED_LENGTH ? 1 : null,
        );
  }
  return otherTeamMatches.length > 0
    ? resolveFromMatches(otherTeamMatches, getOtherTeamEvidence)
    : resolveFromMatches(databaseMatches, (match) =>
        hasSeveralWords &&
        match.quality === 'near' &&
        getMarketValue(match) >= HIGH_MARKET_VALUE_CENTS
          ? 1
          : null,
      );
}

function filterMatches(
  matches: EntryMatches,
  isKept: (match: PlayerMatch) => boolean,
): EntryMatches {
  return {
    entry: matches.entry,
    squadMatches: matches.squadMatches.filter(isKept),
    teamMatches: matches.teamMatches?.filter(isKept) ?? null,
    databaseMatches: matches.databaseMatches.filter(isKept),
  };
}

function hasOtherBirthDate({ birthDate }: TeamListEntry, player: Player): boolean {
  return birthDate !== null && player.birthDate !== null && birthDate !== player.birthDate;
}

/** Prefers a member of the squad between custom players of the same name. */
function findCustomNamesake({
  entry,
  squadMatches,
  databaseMatches,
}: EntryMatches): Player | undefined {
  const name = normalizeSearchText(entry.name);
  return [...squadMatches, ...databaseMatches].find(
    ({ player }) => player.source === 'custom' && normalizeSearchText(player.name) === name,
  )?.player;
}

function resolveInTwoPasses(
  allMatches: readonly EntryMatches[],
  resolve: typeof resolveEntry,
): EntryResolution[] {
  const hasKitNumbers = !isNumberedInSequence(allMatches.map(({ entry }) => entry));
  const resolvePass = (
    isAssigned: (player: Player, entryIndex: number) => boolean,
  ): EntryResolution[] =>
    allMatches.map((entryMatches, entryIndex) => {
      const entry = { ...entryMatches.entry, ...(!hasKitNumbers && { kitNumber: null }) };
      const matches = filterMatches(
        { ...entryMatches, entry },
        ({ player }) => !hasOtherBirthDate(entry, player),
      );
      const namesake = findCustomNamesake(matches);
      return namesake
        ? { player: namesake, candidates: [namesake], evidence: 0 }
        : resolve(matches, (player) => isAssigned(player, entryIndex));
    });
  // The second pass excludes the players that the first assigned to other entries: once "Jesus" has
  // matched Gabriel Jesus, "Gabriel" has one candidate fewer.
  const personIds = resolvePass(() => false).map(({ player }) => player && getPersonId(player));
  return resolvePass((player, entryIndex) =>
    personIds.some((id, index) => index !== entryIndex && id === getPersonId(player)),
  );
}

export function resolveEntries(allMatches: readonly EntryMatches[]): ListResolution {
  const resolutions = resolveInTwoPasses(allMatches, resolveEntry);
  const databaseResolutions = resolutions.filter(({ player }) => player?.source !== 'custom');
  const evidence = databaseResolutions.reduce((sum, resolution) => sum + resolution.evidence, 0);
  const areAllInSquadTeam = allMatches.every(({ squadMatches }) =>
    squadMatches.some(({ quality, player }) => quality === 'exact' && player.source === 'db'),
  );
  return {
    resolutions,
    isProfessional:
      areAllInSquadTeam ||
      (evidence >= MIN_TOTAL_EVIDENCE && evidence > databaseResolutions.length / 2),
  };
}

/** Matches only custom players: one of the same name, or a member whose name has every word. */
export function resolveAsCustomPlayers(allMatches: readonly EntryMatches[]): EntryResolution[] {
  return resolveInTwoPasses(allMatches, (matches, isAssigned) => {
    const { entry, squadMatches } = filterMatches(
      matches,
      (match) =>
        match.player.source === 'custom' && isWholeWordMatch(match) && !isAssigned(match.player),
    );
    return resolveEntry(
      { entry, squadMatches, teamMatches: null, databaseMatches: [] },
      isAssigned,
    );
  });
}
