import { findSnapshotFormation } from '../../data/formations';

interface ReferenceTeam {
  id: string;
  formationId: string | null;
  lastLineup: readonly { slotRole: string; playerId: string }[];
}

interface ReferenceNationalTeam extends ReferenceTeam {
  countryCode: string;
  members: readonly { playerId: string }[];
}

/** The fields that identify or refer to rows. The other fields need not be valid yet. */
export interface ReferenceTables {
  competitions: readonly { id: string }[];
  clubs: readonly (ReferenceTeam & { competitionId: string })[];
  nationalTeams: readonly ReferenceNationalTeam[];
  players: readonly { id: string; clubId: string | null }[];
  rates: readonly { currencyCode: string }[];
}

export type TableName = keyof ReferenceTables;

interface RowLocation {
  table: TableName;
  rowIndex: number;
  /** Set when the field is that of a national team's member. */
  memberIndex?: number;
}

export interface RowProblem extends RowLocation {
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
  indexRows('nationalTeams', tables.nationalTeams, 'id');
  indexRows('nationalTeams', tables.nationalTeams, 'countryCode');
  indexRows('rates', tables.rates, 'currencyCode');

  tables.clubs.forEach((club, rowIndex) => {
    const location = { table: 'clubs', rowIndex } as const;
    if (!competitionIndexes.has(club.competitionId)) {
      const message = 'must be the id of a competition';
      problems.push({ ...location, field: 'competitionId', message });
    }
    function locatePlayer(playerId: string): RowLocation | null {
      const playerIndex = playerIndexes.get(playerId) ?? -1;
      const isClubPlayer = tables.players[playerIndex]?.clubId === club.id;
      return isClubPlayer ? { table: 'players', rowIndex: playerIndex } : null;
    }
    problems.push(...findLineupProblems(club, location, locatePlayer));
  });

  tables.nationalTeams.forEach((team, rowIndex) => {
    const location = { table: 'nationalTeams', rowIndex } as const;
    if (clubIndexes.has(team.id)) {
      problems.push({ ...location, field: 'id', message: 'must not be the id of a club' });
    }
    problems.push(...findSquadProblems(team, location, playerIndexes));
  });

  tables.players.forEach(({ clubId }, rowIndex) => {
    if (clubId !== null && !clubIndexes.has(clubId)) {
      const message = 'must be the id of a club';
      problems.push({ table: 'players', rowIndex, field: 'clubId', message });
    }
  });

  return problems;
}

function findSquadProblems(
  team: ReferenceNationalTeam,
  teamLocation: RowLocation,
  playerIndexes: ReadonlyMap<string, number>,
): RowProblem[] {
  const problems: RowProblem[] = [];
  const locationsByPlayerId = new Map<string, RowLocation>();
  team.members.forEach(({ playerId }, memberIndex) => {
    const location = { ...teamLocation, memberIndex };
    if (!playerIndexes.has(playerId)) {
      problems.push({ ...location, field: 'playerId', message: 'must be the id of a player' });
    } else if (locationsByPlayerId.has(playerId)) {
      problems.push({ ...location, field: 'playerId', message: `must be in ${team.id} only once` });
    }
    locationsByPlayerId.set(playerId, location);
  });
  const locatePlayer = (playerId: string): RowLocation | null =>
    locationsByPlayerId.get(playerId) ?? null;
  return [...problems, ...findLineupProblems(team, teamLocation, locatePlayer)];
}

/** locatePlayer returns null for a player who is not in the team. */
function findLineupProblems(
  team: ReferenceTeam,
  teamLocation: RowLocation,
  locatePlayer: (playerId: string) => RowLocation | null,
): RowProblem[] {
  function createTeamProblem(message: string): RowProblem {
    return { ...teamLocation, field: 'formationId', message };
  }

  if (team.formationId === null) {
    return team.lastLineup.length === 0
      ? []
      : [createTeamProblem('must be set when the team has a line-up')];
  }
  const formation = findSnapshotFormation(team.formationId);
  if (!formation) {
    return [createTeamProblem('must be the id of an eleven-a-side formation, such as 4-3-3')];
  }

  const problems: RowProblem[] = [];
  const roles = formation.slots.map(({ role }) => role);
  const unfilledRoles = new Set<string>(roles);
  const starterIds = new Set<string>();
  for (const { slotRole, playerId } of team.lastLineup) {
    const playerLocation = locatePlayer(playerId);
    const isUnfilledRole = unfilledRoles.delete(slotRole);
    if (playerLocation === null) {
      problems.push(createTeamProblem(`needs starter ${playerId} to be a player of ${team.id}`));
    } else if (starterIds.has(playerId)) {
      problems.push(createTeamProblem(`needs starter ${playerId} to have only one role`));
    } else if (!isUnfilledRole) {
      const message = `must be a role of ${formation.id} (${roles.join(' ')}) that no other player of ${team.id} has`;
      problems.push({ ...playerLocation, field: 'slotRole', message });
    }
    starterIds.add(playerId);
  }
  if (unfilledRoles.size > 0) {
    problems.push(createTeamProblem(`needs a starter at ${[...unfilledRoles].join(', ')}`));
  }
  return problems;
}
