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
  /** null when no match is sure. The user must then choose, unless there are no candidates. */
  player: Player | null;
  /** The best matches, best first. */
  candidates: readonly Player[];
  /** 0 to 1: how strongly the match suggests that the list is about the database's players. */
  evidence: number;
}

export interface ListResolution {
  resolutions: readonly EntryResolution[];
  /** False when so few matches are sure that the list is probably an amateur team. */
  isProfessional: boolean;
}

/** Euro cents. Fans call a player of this value by one name in any context. */
const FAMOUS_PLAYER_VALUE = 1_500_000_000;
/** An amateur often shares a single name with one little-known professional. */
const SINGLE_NAME_EVIDENCE = 0.25;
const MIN_TOTAL_EVIDENCE = 2;
/** A shorter text is one typing error from too many names. */
const MIN_CORRECTED_LENGTH = 4;

const NO_MATCH: EntryResolution = { player: null, candidates: [], evidence: 0 };

function getValue({ player }: PlayerMatch): number {
  return player.marketValue ?? 0;
}

/** Ignores a test that no match passes. */
function narrowMatches(
  matches: readonly PlayerMatch[],
  isPreferred: (match: PlayerMatch) => boolean,
): readonly PlayerMatch[] {
  return matches.some(isPreferred) ? matches.filter(isPreferred) : matches;
}

/** Between namesakes, only the details of the entry or a better-known exact match decide. */
function pickMatch(
  entry: TeamListEntry,
  matches: readonly PlayerMatch[],
  isTaken: (player: Player) => boolean,
): PlayerMatch | undefined {
  const name = normalizeSearchText(entry.name);
  const tests: ((match: PlayerMatch) => boolean)[] = [
    ({ player }) => !isTaken(player),
    ({ player }) => normalizeSearchText(player.name) === name,
    ({ player }) => player.birthDate !== null && player.birthDate === entry.birthDate,
    ({ player }) => player.nationalityCode === entry.nationalityCode,
    ({ player }) => player.position === entry.position,
    ({ player }) => player.kitNumber !== null && player.kitNumber === entry.kitNumber,
  ];
  const [best, ...others] = [...tests.reduce(narrowMatches, matches)].sort(
    (first, second) => getValue(second) - getValue(first),
  );
  const isBestKnown =
    best?.quality === 'exact' && others.every(({ quality }) => quality !== 'exact');
  return others.length === 0 || isBestKnown ? best : undefined;
}

function resolveEntry(
  { entry, squadMatches, teamMatches, databaseMatches }: EntryMatches,
  isTaken: (player: Player) => boolean,
): EntryResolution {
  const hasSeveralWords = getSearchWords(entry.name).filter((word) => word.length > 1).length > 1;

  function resolveAmong(
    matches: readonly PlayerMatch[],
    getEvidence: (match: PlayerMatch) => number | null,
  ): EntryResolution {
    const match = pickMatch(entry, matches, isTaken);
    const evidence = match ? getEvidence(match) : null;
    const candidates = matches.map(({ player }) => player);
    return match && evidence !== null
      ? { player: match.player, candidates, evidence }
      : { ...NO_MATCH, candidates };
  }

  /** For a player outside the preferred teams. null when the user must confirm the match. */
  function getOutsiderEvidence(match: PlayerMatch): number | null {
    const isExact = match.quality === 'exact';
    if (hasSeveralWords || (isExact && getValue(match) >= FAMOUS_PLAYER_VALUE)) {
      return 1;
    }
    return isExact && teamMatches === null ? SINGLE_NAME_EVIDENCE : null;
  }

  const preferredLists = [squadMatches, teamMatches ?? []];
  const preferredMatches = preferredLists
    .map((matches) => matches.filter(isWholeWordMatch))
    .find((matches) => matches.length > 0);
  if (preferredMatches) {
    return resolveAmong(preferredMatches, () => 1);
  }

  const outsiderMatches = databaseMatches.filter(isWholeWordMatch);
  const similarMatches = preferredLists
    .map((matches) => matches.filter(({ player }) => !isTaken(player)))
    .find((matches) => matches.length > 0);
  if (similarMatches) {
    // The name is either misspelt or that of a newcomer from another team.
    return outsiderMatches.length > 0
      ? resolveAmong([...similarMatches, ...outsiderMatches], () => null)
      : resolveAmong(similarMatches, () => (entry.name.length >= MIN_CORRECTED_LENGTH ? 1 : null));
  }
  return outsiderMatches.length > 0
    ? resolveAmong(outsiderMatches, getOutsiderEvidence)
    : resolveAmong(databaseMatches, (match) =>
        hasSeveralWords && match.quality === 'near' && getValue(match) >= FAMOUS_PLAYER_VALUE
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

function resolveAll(
  allMatches: readonly EntryMatches[],
  resolve: typeof resolveEntry,
): EntryResolution[] {
  const hasKitNumbers = !isNumberedInSequence(allMatches.map(({ entry }) => entry));
  const resolvePass = (
    isTaken: (player: Player, entryIndex: number) => boolean,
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
        : resolve(matches, (player) => isTaken(player, entryIndex));
    });
  // The second pass leaves out the players of other entries: "Jesus" settles who "Gabriel" is.
  const personIds = resolvePass(() => false).map(({ player }) => player && getPersonId(player));
  return resolvePass((player, entryIndex) =>
    personIds.some((id, index) => index !== entryIndex && id === getPersonId(player)),
  );
}

export function resolveEntries(allMatches: readonly EntryMatches[]): ListResolution {
  const resolutions = resolveAll(allMatches, resolveEntry);
  const databaseResolutions = resolutions.filter(({ player }) => player?.source !== 'custom');
  const evidence = databaseResolutions.reduce((sum, resolution) => sum + resolution.evidence, 0);
  const isAllInSquadTeam = allMatches.every(({ squadMatches }) =>
    squadMatches.some(({ quality, player }) => quality === 'exact' && player.source === 'db'),
  );
  return {
    resolutions,
    isProfessional:
      isAllInSquadTeam ||
      (evidence >= MIN_TOTAL_EVIDENCE && evidence > databaseResolutions.length / 2),
  };
}

/** Matches only custom players: one of the same name, or a member whose name has every word. */
export function resolveAsCustomPlayers(allMatches: readonly EntryMatches[]): EntryResolution[] {
  return resolveAll(allMatches, (matches, isTaken) => {
    const { entry, squadMatches } = filterMatches(
      matches,
      (match) =>
        match.player.source === 'custom' && isWholeWordMatch(match) && !isTaken(match.player),
    );
    return resolveEntry({ entry, squadMatches, teamMatches: null, databaseMatches: [] }, isTaken);
  });
}
