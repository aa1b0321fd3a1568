import type { InputProblem } from '../inputProblem';
import { CellError } from './cellError';
import {
  type CsvColumn,
  type CsvRow,
  ENCODING_MESSAGE,
  readCsvFile,
  REPLACEMENT_CHARACTER,
} from './readCsvFile';

const FORMULA_ERROR_PATTERN = /^#(N\/A|[A-Z/0]+[!?])$/;

export interface Column<Value> extends CsvColumn {
  /** Receives all cells of the column, which can determine the format of an ambiguous one. */
  createParser: (columnCells: readonly string[]) => (cell: string) => Value;
}

export type Columns<Fields> = { [Field in keyof Fields]: Column<Fields[Field]> };

interface SourceRow<Fields> extends CsvRow {
  fields: Fields;
}

export interface Table<Fields> {
  columns: Columns<Fields>;
  rows: SourceRow<Fields>[];
  /** False when a file was unreadable, so that references to its rows cannot be checked. */
  isComplete: boolean;
  problems: InputProblem[];
}

export function createCellProblem(row: CsvRow, column: string, message: string): InputProblem {
  const { filePath, rowNumber, cellsByColumn } = row;
  return {
    filePath,
    rowNumber,
    column,
    message: `${JSON.stringify(cellsByColumn.get(column))} ${message}`,
  };
}

/** Reads files that share their columns into one table. An unparsable cell reads as an empty one. */
export function readTable<Fields>(
  inputDirectory: string,
  filePaths: readonly string[],
  columns: Columns<Fields>,
): Table<Fields> {
  const columnEntries = Object.entries<Column<unknown>>(columns);
  const csvColumns = columnEntries.map(([, column]) => column);
  const files = filePaths.map((filePath) => readCsvFile(inputDirectory, filePath, csvColumns));
  const problems = files.flatMap((file) => file.problems);

  function createFieldReader(
    column: Column<unknown>,
    fileRows: readonly CsvRow[],
  ): (row: CsvRow) => unknown {
    const getCell = (row: CsvRow): string => row.cellsByColumn.get(column.name) ?? '';
    const parseCell = column.createParser(fileRows.map(getCell));
    return (row) => {
      if (getCell(row).includes(REPLACEMENT_CHARACTER)) {
        problems.push(createCellProblem(row, column.name, ENCODING_MESSAGE));
      }
      if (/\p{Cc}/u.test(getCell(row))) {
        problems.push(createCellProblem(row, column.name, 'must not contain control characters'));
      }
      if (FORMULA_ERROR_PATTERN.test(getCell(row))) {
        problems.push(createCellProblem(row, column.name, 'is the error of a spreadsheet formula'));
      }
      try {
        return parseCell(getCell(row));
      } catch (error) {
        if (!(error instanceof CellError)) {
          throw error;
        }
        problems.push(createCellProblem(row, column.name, error.message));
        return parseCell('');
      }
    };
  }

  const rows = files.flatMap((file) => {
    const fileRows = file.rows ?? [];
    const readers = columnEntries.map(
      ([field, column]) => [field, createFieldReader(column, fileRows)] as const,
    );
    return fileRows.map((row) => {
      const fields = Object.fromEntries(readers.map(([field, read]) => [field, read(row)]));
      return { ...row, fields: fields as Fields };
    });
  });
  return { columns, rows, isComplete: files.every((file) => file.rows !== null), problems };
}
