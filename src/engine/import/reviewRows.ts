import type { Player } from '../../types/player';
import type { TeamList, TeamListEntry } from '../../types/teamList';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { getPersonId } from '../squad/selectors';
import { UNKNOWN_ENTRY_DETAILS } from './parseTeamList';
import type { EntryResolution } from './resolveEntries';

/** The outcomes that the user can select for a row. */
export type RowChoice =
  { kind: 'found'; player: Player } | { kind: 'new'; name: string } | { kind: 'skipped' };

export type RowOutcome = RowChoice | { kind: 'ambiguous' } | { kind: 'unparsed' };

export interface ReviewRow {
  index: number;
  entry: TeamListEntry;
  outcome: RowOutcome;
  candidates: readonly Player[];
  /** True when an earlier row has the same player. */
  isDuplicate: boolean;
}

function getDefaultOutcome(
  { name }: TeamListEntry,
  { player, candidates }: EntryResolution,
): RowOutcome {
  if (player) {
    return { kind: 'found', player };
  }
  return candidates.length > 0 ? { kind: 'ambiguous' } : { kind: 'new', name };
}

function getIdentity({ outcome, entry }: Pick<ReviewRow, 'outcome' | 'entry'>): string | null {
  if (outcome.kind === 'new') {
    return `new ${normalizeSearchText(outcome.name)} ${entry.birthDate ?? ''}`;
  }
  return outcome.kind === 'found' ? getPersonId(outcome.player) : null;
}

/** The entries come first, then the unparsed lines. resolutions has one item for each entry. */
export function createReviewRows(
  { entries, unparsedLines }: TeamList,
  resolutions: readonly EntryResolution[],
  choicesByIndex: Readonly<Record<number, RowChoice>>,
): ReviewRow[] {
  const unparsedEntries = unparsedLines.map((line) => ({
    ...UNKNOWN_ENTRY_DETAILS,
    name: line,
    sourceText: line,
    isRepeated: false,
  }));
  const rows = [...entries, ...unparsedEntries].map((entry, index) => {
    const resolution = resolutions[index];
    const outcome: RowOutcome =
      choicesByIndex[index] ??
      (resolution ? getDefaultOutcome(entry, resolution) : { kind: 'unparsed' });
    return { index, entry, outcome, candidates: resolution?.candidates ?? [] };
  });
  const identities = rows.map(getIdentity);
  return rows.map((row) => {
    const identity = identities[row.index] ?? null;
    return { ...row, isDuplicate: identity !== null && identities.indexOf(identity) < row.index };
  });
}

/** Returns the club of more than half of the listed players, or null. */
export function findMainClubId(rows: readonly ReviewRow[]): string | null {
  const clubIds = rows.flatMap(({ outcome }) => {
    if (outcome.kind === 'found') {
      return [outcome.player.clubId];
    }
    return outcome.kind === 'new' ? [null] : [];
  });
  const isMainClub = (clubId: string | null): boolean =>
    clubIds.filter((id) => id === clubId).length > clubIds.length / 2;
  return clubIds.find(isMainClub) ?? null;
}

export function filterRows(rows: readonly ReviewRow[], kind: RowOutcome['kind']): ReviewRow[] {
  return rows.filter(({ outcome, isDuplicate }) => outcome.kind === kind && !isDuplicate);
}
