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
  nationalTeamMemberSchema,
  nationalTeamSchema,
  playerSchema,
  rateSchema,
} from '../../src/engine/snapshot/snapshotSchema';
import { createCellProblem, type Table } from './csv/readTable';
import { CLUBS_FILE, COMPETITIONS_FILE, PLAYER_FILES_GLOB, RATES_FILE } from './inputFiles';
import type { InputProblem } from './inputProblem';
import { type InputTables, listMemberRows } from './readInputTables';

type AnyTable = Table<Record<string, unknown>>;

/** A line-up is checked against its formation instead, which names the player's row. */
const ROW_SCHEMAS: [keyof InputTables, v.GenericSchema][] = [
  ['competitions', competitionSchema],
  ['clubs', v.omit(clubSchema, ['lastLineup'])],
  ['nationalTeams', v.omit(nationalTeamSchema, ['lastLineup', 'members'])],
  ['nationalTeamPlayers', nationalTeamMemberSchema],
  ['players', playerSchema],
  ['rates', rateSchema],
];

const REQUIRED_TABLE_FILES: [TableName, string][] = [
  ['competitions', COMPETITIONS_FILE],
  ['clubs', CLUBS_FILE],
  ['players', PLAYER_FILES_GLOB],
  ['rates', RATES_FILE],
];

/** When false, every reference to the unreadable table would be reported, hiding the cause. */
export function hasEveryTable(tables: InputTables): boolean {
  return (
    ROW_SCHEMAS.every(([tableName]) => tables[tableName].isComplete) &&
    findEmptyTableProblems(tables).length === 0
  );
}

/** Lists the problems of all files, at most one for each cell. */
export function findInputProblems(
  tables: InputTables,
  draftTables: ReferenceTables,
): InputProblem[] {
  return keepFirstProblemPerCell([
    ...ROW_SCHEMAS.flatMap(([tableName]) => tables[tableName].problems),
    ...findEmptyTableProblems(tables),
    ...ROW_SCHEMAS.flatMap(([tableName, schema]) => findSchemaProblems(tables[tableName], schema)),
    ...findFreeAgentProblems(tables),
    ...findBaseRateProblems(tables),
    ...(hasEveryTable(tables)
      ? [
          ...findUnknownTeamProblems(tables),
          ...findReferenceProblems(draftTables).map((problem) => locateProblem(tables, problem)),
          ...findEmptyTeamProblems(tables),
        ]
      : []),
  ]);
}

function findEmptyTableProblems(tables: InputTables): InputProblem[] {
  return REQUIRED_TABLE_FILES.filter(
    ([tableName]) => tables[tableName].isComplete && tables[tableName].rows.length === 0,
  ).map(([, filePath]) => ({ filePath, message: 'must have at least one row' }));
}

function getColumnName(table: AnyTable, field: string): string {
  const column = table.columns[field];
  if (!column) {
    throw new RangeError(`field must have a column, received "${field}"`);
  }
  return column.name;
}

function findSchemaProblems(table: AnyTable, schema: v.GenericSchema): InputProblem[] {
  return table.rows.flatMap((row) =>
    (v.safeParse(schema, row.fields).issues ?? []).map(({ path, message }) =>
      createCellProblem(row, getColumnName(table, String(path?.[0].key)), message),
    ),
  );
}

function findFreeAgentProblems({ players }: InputTables): InputProblem[] {
  const message = 'must be empty when club_id is empty';
  return players.rows
    .filter(({ fields }) => fields.clubId === null && fields.slotRole !== null)
    .map((row) => createCellProblem(row, players.columns.slotRole.name, message));
}

function findBaseRateProblems({ rates }: InputTables): InputProblem[] {
  const message = `must be 1 for ${BASE_CURRENCY_CODE}`;
  return rates.rows
    .filter(({ fields }) => fields.currencyCode === BASE_CURRENCY_CODE && fields.unitsPerEuro !== 1)
    .map((row) => createCellProblem(row, rates.columns.unitsPerEuro.name, message));
}

function findUnknownTeamProblems(tables: InputTables): InputProblem[] {
  const teamIds = new Set(tables.nationalTeams.rows.map(({ fields }) => fields.id));
  const { rows, columns } = tables.nationalTeamPlayers;
  return rows
    .filter(({ fields }) => !teamIds.has(fields.teamId))
    .map((row) => createCellProblem(row, columns.teamId.name, 'must be the id of a national team'));
}

function findEmptyTeamProblems(tables: InputTables): InputProblem[] {
  const { rows, columns } = tables.nationalTeams;
  return rows
    .filter(({ fields }) => listMemberRows(tables, fields.id).length === 0)
    .map((row) => createCellProblem(row, columns.id.name, 'must have at least one player'));
}

function locateProblem(tables: InputTables, problem: RowProblem): InputProblem {
  const { rowIndex, memberIndex, firstRowIndex, field, message } = problem;
  const table: AnyTable =
    memberIndex === undefined ? tables[problem.table] : tables.nationalTeamPlayers;
  const row =
    memberIndex === undefined
      ? table.rows[rowIndex]
      : listMemberRows(tables, tables.nationalTeams.rows[rowIndex]?.fields.id ?? '')[memberIndex];
  if (!row) {
    throw new RangeError(`${problem.table}[${rowIndex}].${field} has no row`);
  }
  const firstRow = firstRowIndex === undefined ? undefined : table.rows[firstRowIndex];
  const suffix = firstRow ? `; it is also in ${firstRow.filePath}, row ${firstRow.rowNumber}` : '';
  return createCellProblem(row, getColumnName(table, field), message + suffix);
}

/** A problem of a whole row, such as shifted cells, suppresses the problems of its cells. */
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
