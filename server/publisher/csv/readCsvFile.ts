import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import type { InputProblem } from '../inputProblem';

const DELIMITERS = [',', ';', '\t'];
const MAX_HEADER_ROW_NUMBER = 20;
/** TextDecoder substitutes this character for bytes that are not UTF-8. */
export const REPLACEMENT_CHARACTER = '\uFFFD';
export const ENCODING_MESSAGE = 'is not UTF-8 text; save the file as "CSV UTF-8"';

export interface CsvColumn {
  name: string;
  /** When the header lacks an optional column, its cells read as empty. */
  isOptional?: boolean;
}

export interface CsvRow {
  filePath: string;
  rowNumber: number;
  cellsByColumn: ReadonlyMap<string, string>;
}

interface CsvFile {
  /** Null when the file or its header is unusable. */
  rows: CsvRow[] | null;
  problems: InputProblem[];
}

interface Header {
  delimiter: string;
  rowIndex: number;
  columnKeys: string[];
  matchCount: number;
}

/** Reads the given columns as trimmed text. Skips title rows, blank rows and other columns. */
export function readCsvFile(
  inputDirectory: string,
  filePath: string,
  columns: readonly CsvColumn[],
): CsvFile {
  const absolutePath = path.resolve(inputDirectory, filePath);
  if (!existsSync(absolutePath)) {
    return { rows: null, problems: [{ filePath, message: `not found in ${inputDirectory}` }] };
  }
  const text = new TextDecoder().decode(readFileSync(absolutePath)).replace(/\r\n?/g, '\n');
  if (text.startsWith(REPLACEMENT_CHARACTER)) {
    // The byte-order mark of UTF-16, in which no cell is readable.
    return { rows: null, problems: [{ filePath, rowNumber: 1, message: ENCODING_MESSAGE }] };
  }

  const header = findHeader(text, columns);
  if (!header) {
    const names = columns.filter(({ isOptional }) => !isOptional).map(({ name }) => name);
    const message = `has no header row with the columns ${names.join(', ')}`;
    return { rows: null, problems: [{ filePath, message }] };
  }
  const problems = findHeaderProblems(filePath, header, columns);
  const { data: records, errors } = Papa.parse<string[]>(text, { delimiter: header.delimiter });
  for (const { row = 0, message } of errors) {
    problems.push({ filePath, rowNumber: row + 1, message });
  }
  if (problems.length > 0) {
    return { rows: null, problems };
  }

  const rows: CsvRow[] = [];
  const cellIndexesByColumn = columns.map(
    ({ name }) => [name, header.columnKeys.indexOf(toColumnKey(name))] as const,
  );
  records.forEach((record, rowIndex) => {
    const cells = record.map(normalizeCell);
    if (rowIndex <= header.rowIndex || !cells.some(Boolean)) {
      return;
    }
    const rowNumber = rowIndex + 1;
    const message = describeCellCountProblem(cells, header);
    if (message) {
      problems.push({ filePath, rowNumber, message });
    }
    const cellsByColumn = new Map(
      cellIndexesByColumn.map(([column, cellIndex]) => [column, cells[cellIndex] ?? '']),
    );
    rows.push({ filePath, rowNumber, cellsByColumn });
  });
  return { rows, problems };
}

/** Empty cells count too: an unquoted 500,000 shifts an empty last cell past the header. */
function describeCellCountProblem(cells: readonly string[], header: Header): string | null {
  const { columnKeys, delimiter } = header;
  const counts = `has ${cells.length} cells but the header has ${columnKeys.length}`;
  if (cells.length < columnKeys.length) {
    return `${counts}; the row is truncated or lacks a "${delimiter}"`;
  }
  if (cells.length > columnKeys.length) {
    return `${counts}; quote values that contain "${delimiter}"`;
  }
  const unlabeledCell = cells.slice(columnKeys.findLastIndex(Boolean) + 1).find(Boolean);
  return unlabeledCell ? `has ${JSON.stringify(unlabeledCell)} after the last heading` : null;
}

/** Returns the row and delimiter that match the most names in `columns`. */
function findHeader(text: string, columns: readonly CsvColumn[]): Header | undefined {
  const candidates = DELIMITERS.flatMap((delimiter) =>
    Papa.parse<string[]>(text, { delimiter, preview: MAX_HEADER_ROW_NUMBER }).data.map(
      (cells, rowIndex) => {
        const columnKeys = cells.map(toColumnKey);
        const matches = columns.filter(({ name }) => columnKeys.includes(toColumnKey(name)));
        return { delimiter, rowIndex, columnKeys, matchCount: matches.length };
      },
    ),
  );
  return candidates
    .filter(({ matchCount }) => matchCount > 0)
    .sort((first, second) => second.matchCount - first.matchCount)[0];
}

function findHeaderProblems(
  filePath: string,
  header: Header,
  columns: readonly CsvColumn[],
): InputProblem[] {
  return columns.flatMap(({ name: column, isOptional }) => {
    const count = header.columnKeys.filter((key) => key === toColumnKey(column)).length;
    const message = `must appear once in the header, found ${count} times`;
    const isValid = count === 1 || (count === 0 && isOptional);
    return isValid ? [] : [{ filePath, rowNumber: header.rowIndex + 1, column, message }];
  });
}

/** "Short Name", "shortName" and "short_name" are the same column. */
function toColumnKey(heading: string): string {
  return heading.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

/** Spreadsheets autocorrect an apostrophe to a typographic one; pasted text has invisible spaces. */
function normalizeCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[‘’]/g, "'")
    .replaceAll('\u200B', '')
    .replace(/\s+/g, ' ')
    .trim();
}
