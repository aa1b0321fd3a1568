import { findFormation } from '../../data/formations';

/** The fields that identify or refer to rows. The other fields need not be valid yet. */
export interface ReferenceTables {
  competitions: readonly { id: string }[];
  clubs: readonly {
    id: string;
    competitionId: string;
    formationId: string | null;
    lastLineup: readonly { slotRole: string; playerId: string }[];
  }[];
  players: readonly { id: string; clubId: string | null }[];
  rates: readonly { currencyCode: string }[];
}

export type TableName = keyof ReferenceTables;

export interface RowProblem {
  table: TableName;
  rowIndex: number;
  field: string;
  message: string;
  /** For a duplicate key, the row that had it first. */
  firstRowIndex?: number;
}

/** Finds duplicate keys, references to missing rows and line-ups that don't fit their formation. */
export function findReferenceProblems(tables: ReferenceTables): RowProblem[] {
  const problems: RowProblem[] = [];

  function indexRows<Field extends string>(
    table: TableName,
    rows: readonly Record<Field, string>[],
    field: Field,
  ): Map<string, number> {
    const rowIndexesByKey = new Map<string, number>();
    rows.forEach((row, rowIndex) => {
      const firstRowIndex = rowIndexesByKey.get(row[field]);
      if (firstRowIndex === undefined) {
        rowIndexesByKey.set(row[field], rowIndex);
      } else {
        problems.push({ table, rowIndex, field, message: 'must be unique', firstRowIndex });
      }
    });
    return rowIndexesByKey;
  }

  const competitionIndexes = indexRows('competitions', tables.competitions, 'id');
  const clubIndexes = indexRows('clubs', tables.clubs, 'id');
  const playerIndexes = indexRows('players', tables.players, 'id');
  indexRows('rates', tables.rates, 'currencyCode');

  tables.clubs.forEach((club, rowIndex) => {
    if (!competitionIndexes.has(club.competitionId)) {
      const message = 'must be the id of a competition';
      problems.push({ table: 'clubs', rowIndex, field: 'competitionId', message });
    }
    problems.push(...findLineupProblems(club, rowIndex, tables.players, playerIndexes));
  });

  tables.players.forEach(({ clubId }, rowIndex) => {
    if (clubId !== null && !clubIndexes.has(clubId)) {
      const message = 'must be the id of a club';
      problems.push({ table: 'players', rowIndex, field: 'clubId', message });
    }
  });

  return problems;
}

function findLineupProblems(
  club: ReferenceTables['clubs'][number],
  clubIndex: number,
  players: ReferenceTables['players'],
  playerIndexes: ReadonlyMap<string, number>,
): RowProblem[] {
  function createClubProblem(message: string): RowProblem {
    return { table: 'clubs', rowIndex: clubIndex, field: 'formationId', message };
  }

  if (club.formationId === null) {
    return club.lastLineup.length === 0
      ? []
      : [createClubProblem('must be set when the club has a line-up')];
  }
  const formation = findFormation(club.formationId);
  if (!formation) {
    return [createClubProblem('must be the id of a formation, such as 4-3-3')];
  }

  const problems: RowProblem[] = [];
  const roles = formation.slots.map(({ role }) => role);
  const unfilledRoles = new Set<string>(roles);
  const starterIds = new Set<string>();
  for (const { slotRole, playerId } of club.lastLineup) {
    const rowIndex = playerIndexes.get(playerId);
    const isUnfilledRole = unfilledRoles.delete(slotRole);
    if (rowIndex === undefined || players[rowIndex]?.clubId !== club.id) {
      problems.push(createClubProblem(`needs starter ${playerId} to be a player of ${club.id}`));
    } else if (starterIds.has(playerId)) {
      problems.push(createClubProblem(`needs starter ${playerId} to have only one role`));
    } else if (!isUnfilledRole) {
      const message = `must be a role of ${formation.id} (${roles.join(' ')}) that no other player of ${club.id} has`;
      problems.push({ table: 'players', rowIndex, field: 'slotRole', message });
    }
    starterIds.add(playerId);
  }
  if (unfilledRoles.size > 0) {
    problems.push(createClubProblem(`needs a starter at ${[...unfilledRoles].join(', ')}`));
  }
  return problems;
}
