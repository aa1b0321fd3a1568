import * as v from 'valibot';
import { BASE_CURRENCY_CODE } from '../../src/data/currencies';
import {
  findReferenceProblems,
  type ReferenceTables,
  type RowProblem,
  type TableName,
} from '../../src/engine/snapshot/findReferenceProblems';
import {
  clubSchema,
  competitionSchema,
  playerSchema,
  rateSchema,
} from '../../src/engine/snapshot/snapshotSchema';
import { createCellProblem, type Table } from './csv/readTable';
import { PLAYER_FILES_GLOB } from './inputFiles';
import type { InputProblem } from './inputProblem';
import type { InputTables } from './readInputTables';

/** A line-up is checked against its formation instead, which names the player's row. */
const ROW_SCHEMAS: Record<TableName, v.GenericSchema> = {
  competitions: competitionSchema,
  clubs: v.omit(clubSchema, ['lastLineup']),
  players: playerSchema,
  rates: rateSchema,
};
const TABLE_NAMES = ['competitions', 'clubs', 'players', 'rates'] as const;

/** When false, every reference to the unreadable table would be reported, hiding the cause. */
export function hasEveryTable(tables: InputTables): boolean {
  return TABLE_NAMES.every(
    (tableName) => tables[tableName].isComplete && tables[tableName].rows.length > 0,
  );
}

/** Lists the problems of all files, at most one for each cell. */
export function findInputProblems(tables: InputTables, draft: ReferenceTables): InputProblem[] {
  const rowProblems = [
    ...TABLE_NAMES.flatMap((tableName) => findSchemaProblems(tableName, draft[tableName])),
    ...findFreeAgentProblems(tables),
    ...findBaseRateProblems(tables),
    ...(hasEveryTable(tables) ? findReferenceProblems(draft) : []),
  ];
  return keepFirstProblemPerCell([
    ...TABLE_NAMES.flatMap((tableName) => tables[tableName].problems),
    ...findEmptyTableProblems(tables),
    ...rowProblems.map((problem) => locateProblem(tables[problem.table], problem)),
  ]);
}

function findEmptyTableProblems(tables: InputTables): InputProblem[] {
  return TABLE_NAMES.filter(
    (tableName) => tables[tableName].isComplete && tables[tableName].rows.length === 0,
  ).map((tableName) => ({
    filePath: tableName === 'players' ? PLAYER_FILES_GLOB : `${tableName}.csv`,
    message: 'must have at least one row',
  }));
}

function findSchemaProblems(table: TableName, rows: readonly unknown[]): RowProblem[] {
  return rows.flatMap((row, rowIndex) =>
    (v.safeParse(ROW_SCHEMAS[table], row).issues ?? []).map(({ path, message }) => ({
      table,
      rowIndex,
      field: String(path?.[0].key),
      message,
    })),
  );
}

function findBaseRateProblems({ rates }: InputTables): RowProblem[] {
  const message = `must be 1 for ${BASE_CURRENCY_CODE}`;
  return rates.rows.flatMap(({ fields }, rowIndex) =>
    fields.currencyCode === BASE_CURRENCY_CODE && fields.unitsPerEuro !== 1
      ? [{ table: 'rates', rowIndex, field: 'unitsPerEuro', message }]
      : [],
  );
}

function findFreeAgentProblems({ players }: InputTables): RowProblem[] {
  const message = 'must be empty when club_id is empty';
  return players.rows.flatMap(({ fields }, rowIndex) =>
    fields.clubId === null && fields.slotRole !== null
      ? [{ table: 'players', rowIndex, field: 'slotRole', message }]
      : [],
  );
}

function locateProblem(table: Table<Record<string, unknown>>, problem: RowProblem): InputProblem {
  const row = table.rows[problem.rowIndex];
  const column = table.columns[problem.field];
  if (!row || !column) {
    throw new RangeError(`${problem.table}[${problem.rowIndex}].${problem.field} has no cell`);
  }
  const firstRow =
    problem.firstRowIndex === undefined ? undefined : table.rows[problem.firstRowIndex];
  const suffix = firstRow ? `; it is also in ${firstRow.filePath}, row ${firstRow.rowNumber}` : '';
  return createCellProblem(row, column.name, problem.message + suffix);
}

/** A problem of a whole row, such as shifted cells, stands for every cell of that row. */
function keepFirstProblemPerCell(problems: readonly InputProblem[]): InputProblem[] {
  const problemsByLocation = new Map<string, InputProblem>();
  for (const problem of problems) {
    const rowKey = [problem.filePath, problem.rowNumber].join();
    const key = problem.column === undefined ? rowKey : [rowKey, problem.column].join();
    if (!problemsByLocation.has(rowKey) && !problemsByLocation.has(key)) {
      problemsByLocation.set(key, problem);
    }
  }
  return [...problemsByLocation.values()];
}
