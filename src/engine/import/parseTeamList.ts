import { findFormation, FULL_TEAM_SIZE } from '../../data/formations';
import { SMALL_SIDED_FORMATIONS } from '../../data/smallSidedFormations';
import type { EntryDetails, TeamList, TeamListEntry } from '../../types/teamList';
import { collapseWhitespace } from '../formatting/text';
import { normalizeSearchText } from '../search/normalizeSearchText';
import { getCleanLines } from './getCleanLines';
import { joinStackedRows } from './joinStackedRows';
import { detectDateOrder, normalizeDates } from './normalizeDates';
import { FIRST_SECTION, readLine, splitAtLabels, type SourcedItem } from './readLine';
import {
  putGivenNameFirst,
  readHeaderlessRow,
  readTableHeader,
  readTableRow,
  type NationFinder,
  type TableHeader,
} from './readTableRow';
import { separateFormationLines } from './separateFormationLines';

export const MAX_TEXT_LENGTH = 20_000;
export const MAX_NAME_COUNT = 200;

/** Fewer lines of "Rice, Saka" are more likely pairs of players than inverted names. */
const MIN_INVERTED_LINE_COUNT = 4;
const FORMATION_PATTERN = /\(?\b[1-5](?:-[1-6]){1,4}\b\)?/;

export const UNKNOWN_ENTRY_DETAILS: EntryDetails = {
  kitNumber: null,
  isCaptain: false,
  isSubstitute: false,
  position: null,
  role: null,
  birthDate: null,
  nationalityCode: null,
  nationName: null,
};

/** True when every line but the headings has the form "Smith, John". */
function hasInvertedNames(lines: readonly string[]): boolean {
  const nameLines = lines.filter((line) => !line.trim().endsWith(':'));
  return (
    nameLines.length >= MIN_INVERTED_LINE_COUNT &&
    nameLines.every((line) => /^[^,;]+, *\p{L}\p{Ll}[^,;]*$/u.test(line)) &&
    readTableHeader(lines[0] ?? '') === null
  );
}

function readLines(
  lines: readonly string[],
  findNation: NationFinder,
): { groups: SourcedItem[][]; unparsedLines: string[] } {
  const groups: SourcedItem[][] = [];
  const unparsedLines: string[] = [];
  let section = FIRST_SECTION;
  let header: TableHeader | null = null;

  for (const line of lines) {
    const newHeader = readTableHeader(line);
    if (newHeader) {
      header = newHeader;
      continue;
    }
    const rowHeader = header && line.includes(header.delimiter) ? header : null;
    const row = rowHeader ? readTableRow(line, rowHeader) : readHeaderlessRow(line, findNation);
    if (row) {
      const sourceText = collapseWhitespace(line.replace(/\|/g, ' '));
      groups.push([{ ...row, details: { ...section.details, ...row.details }, sourceText }]);
      continue;
    }
    for (const part of splitAtLabels(line)) {
      const content = readLine(part, section);
      section = content.section;
      if (rowHeader && content.groups.length > 0) {
        unparsedLines.push(collapseWhitespace(part));
      } else {
        groups.push(...content.groups);
        unparsedLines.push(...content.unparsedTexts);
      }
    }
  }
  return { groups, unparsedLines };
}

/** Entries with one name and different birth dates are different players. */
function mergeRepeatedNames(items: readonly SourcedItem[]): TeamListEntry[] {
  const entriesByKey = new Map<string, TeamListEntry>();
  for (const { name, details, sourceText } of items) {
    const key = `${normalizeSearchText(name)} ${details.birthDate ?? ''}`;
    const entry = { ...UNKNOWN_ENTRY_DETAILS, ...details, name, sourceText, isRepeated: false };
    const firstEntry = entriesByKey.get(key);
    entriesByKey.set(
      key,
      firstEntry
        ? { ...firstEntry, isCaptain: firstEntry.isCaptain || entry.isCaptain, isRepeated: true }
        : entry,
    );
  }
  return [...entriesByKey.values()];
}

/** Groups of 5, 2, 3 and 1 starters give 4-2-3-1, since the first group holds the goalkeeper. */
function getGroupedFormationId(groups: readonly SourcedItem[][]): string | undefined {
  const [firstSize = 0, ...otherSizes] = groups
    .map((group) => group.filter(({ details }) => !details.isSubstitute).length)
    .filter((size) => size > 0);
  const formation = findFormation([firstSize - 1, ...otherSizes].filter(Boolean).join('-'));
  return formation?.slots.length === FULL_TEAM_SIZE ? formation.id : undefined;
}

/** A list that names substitutes has named all its starters, so seven of them are seven a side. */
function getSmallSidedFormationId(entries: readonly TeamListEntry[]): string | undefined {
  const starterCount = entries.filter(({ isSubstitute }) => !isSubstitute).length;
  return starterCount < entries.length
    ? SMALL_SIDED_FORMATIONS.find(({ slots }) => slots.length === starterCount)?.id
    : undefined;
}

/** Counts lines and separators, to reject text before parsing. maxCount allows for headings. */
function isNameEstimateOverLimit(text: string): boolean {
  const lines = text.split('\n').filter((line) => /\p{L}/u.test(line));
  const maxCount = 2 * MAX_NAME_COUNT;
  return lines.length > maxCount || lines.some((line) => line.split(/[,;،、]/).length > maxCount);
}

function createRejectedList(error: TeamList['error']): TeamList {
  return { entries: [], unparsedLines: [], formationId: null, error };
}

/** Reads the players of a line-up, a squad list or a table. findNation applies to headerless rows. */
export function parseTeamList(text: string, findNation: NationFinder = () => undefined): TeamList {
  if (text.length > MAX_TEXT_LENGTH) {
    return createRejectedList('tooLong');
  }
  if (isNameEstimateOverLimit(text)) {
    return createRejectedList('tooManyNames');
  }
  const cleanLines = getCleanLines(text);
  const dateOrder = detectDateOrder(cleanLines);
  const datedLines = cleanLines.map((line) => normalizeDates(line, dateOrder));
  const namedFormation = findFormation(
    FORMATION_PATTERN.exec(datedLines.join('\n'))?.[0].replace(/[()]/g, '') ?? '',
  );
  const lines = datedLines.map((line) =>
    namedFormation ? line.replace(FORMATION_PATTERN, ' ') : line,
  );
  const { groups, unparsedLines } = readLines(
    hasInvertedNames(lines)
      ? lines.map(putGivenNameFirst)
      : separateFormationLines(joinStackedRows(lines)),
    findNation,
  );
  const entries = mergeRepeatedNames(groups.flat());
  if (entries.length > MAX_NAME_COUNT) {
    return createRejectedList('tooManyNames');
  }
  const formationId =
    namedFormation?.id ??
    getGroupedFormationId(groups) ??
    getSmallSidedFormationId(entries) ??
    null;
  return { entries, unparsedLines, formationId, error: null };
}
