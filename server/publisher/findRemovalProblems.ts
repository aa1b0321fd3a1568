import type { Snapshot } from '../../src/types/snapshot';
import {
  CLUBS_FILE,
  NATIONAL_TEAM_PLAYERS_FILE,
  PLAYER_FILES_GLOB,
  RATES_FILE,
} from './inputFiles';
import type { InputProblem } from './inputProblem';
import { type InputTables, listMemberRows } from './readInputTables';

const MAX_REMOVED_PLAYER_PERCENT = 2;
/** The removal of at least this fraction of a team's players is a problem. */
const TEAM_REMOVAL_THRESHOLD = 1 / 4;
const MAX_LISTED_ID_COUNT = 3;
const OVERRIDE_HINT = 'pass --allow-removals if that is intended';

type MemberRow = InputTables['players' | 'nationalTeamPlayers']['rows'][number];

function describeRemoval(removedIds: readonly string[], previousRowsDescription: string): string {
  const listedIds = removedIds.slice(0, MAX_LISTED_ID_COUNT).join(', ');
  const ellipsis = removedIds.length > MAX_LISTED_ID_COUNT ? ', ...' : '';
  return `${removedIds.length} of the ${previousRowsDescription} would be removed (${listedIds}${ellipsis}); ${OVERRIDE_HINT}`;
}

function findDatabaseRemovals(
  previousSnapshot: Snapshot,
  { players }: InputTables,
): InputProblem[] {
  const ids = new Set(players.rows.map(({ fields }) => fields.id));
  const removedIds = previousSnapshot.players.map(({ id }) => id).filter((id) => !ids.has(id));
  if (removedIds.length * 100 <= previousSnapshot.players.length * MAX_REMOVED_PLAYER_PERCENT) {
    return [];
  }
  const message = describeRemoval(removedIds, `${previousSnapshot.players.length} players`);
  return [{ filePath: PLAYER_FILES_GLOB, message }];
}

/** A transfer to another club is not a removal; a deleted row or an emptied club_id is. */
function findClubRemovals(
  previousSnapshot: Snapshot,
  { clubs, players }: InputTables,
): InputProblem[] {
  const rowsWithClub = players.rows.filter(({ fields }) => fields.clubId !== null);
  const idsWithClub = new Set(rowsWithClub.map(({ fields }) => fields.id));
  const previousIdsByClubId = new Map(previousSnapshot.clubs.map(({ id }) => [id, [] as string[]]));
  for (const { id, clubId } of previousSnapshot.players) {
    previousIdsByClubId.get(clubId ?? '')?.push(id);
  }

  return [...previousIdsByClubId].flatMap(([clubId, previousIds]) => {
    const removedIds = previousIds.filter((id) => !idsWithClub.has(id));
    if (
      removedIds.length === 0 ||
      removedIds.length < previousIds.length * TEAM_REMOVAL_THRESHOLD
    ) {
      return [];
    }
    // The missing rows have no location, so the club's last remaining row is reported.
    const row =
      rowsWithClub.findLast(({ fields }) => fields.clubId === clubId) ??
      clubs.rows.find(({ fields }) => fields.id === clubId);
    return {
      filePath: row?.filePath ?? CLUBS_FILE,
      rowNumber: row?.rowNumber,
      message: describeRemoval(removedIds, `${previousIds.length} players of ${clubId}`),
    };
  });
}

/** Members are replaced often, so only a decrease of the member count is checked. */
function findNationalTeamRemovals(previousSnapshot: Snapshot, tables: InputTables): InputProblem[] {
  return previousSnapshot.nationalTeams.flatMap(({ id, members }) => {
    const rows = listMemberRows(tables, id);
    if (members.length - rows.length < members.length * TEAM_REMOVAL_THRESHOLD) {
      return [];
    }
    const removedIds = members
      .map(({ playerId }) => playerId)
      .filter((playerId) => !rows.some(({ fields }) => fields.playerId === playerId));
    return {
      filePath: NATIONAL_TEAM_PLAYERS_FILE,
      rowNumber: rows.at(-1)?.rowNumber,
      message: describeRemoval(removedIds, `${members.length} players of ${id}`),
    };
  });
}

function findRateRemovals(previousSnapshot: Snapshot, { rates }: InputTables): InputProblem[] {
  const codes = new Set(rates.rows.map(({ fields }) => fields.currencyCode));
  const removedCodes = previousSnapshot.rates
    .map(({ currencyCode }) => currencyCode)
    .filter((code) => !codes.has(code));
  if (removedCodes.length === 0) {
    return [];
  }
  const message = describeRemoval(removedCodes, `${previousSnapshot.rates.length} rates`);
  return [{ filePath: RATES_FILE, rowNumber: rates.rows.at(-1)?.rowNumber, message }];
}

/** A filter on lineup_role leaves only the starters. Reports each such team at its last row. */
function findStarterOnlyTeams<Row extends MemberRow>(
  rows: readonly Row[],
  getTeamId: (row: Row) => string | null,
): InputProblem[] {
  const lastRowsByTeamId = new Map(rows.map((row) => [getTeamId(row), row]));
  const teamIdsWithSubstitute = new Set(
    rows.filter(({ fields }) => fields.slotRole === null).map(getTeamId),
  );
  return [...lastRowsByTeamId]
    .filter(([teamId]) => teamId !== null && !teamIdsWithSubstitute.has(teamId))
    .map(([teamId, { filePath, rowNumber }]) => ({
      filePath,
      rowNumber,
      message: `${teamId} has only starters; ${OVERRIDE_HINT}`,
    }));
}

/**
 * Finds removals that suggest a truncated, filtered or missing file. When `previousSnapshot` is
 * null, the only evidence of one is a team without substitutes.
 */
export function findRemovalProblems(
  previousSnapshot: Snapshot | null,
  tables: InputTables,
): InputProblem[] {
  if (previousSnapshot === null) {
    return [
      ...findStarterOnlyTeams(tables.players.rows, ({ fields }) => fields.clubId),
      ...findStarterOnlyTeams(tables.nationalTeamPlayers.rows, ({ fields }) => fields.teamId),
    ];
  }
  return [
    ...findDatabaseRemovals(previousSnapshot, tables),
    ...findClubRemovals(previousSnapshot, tables),
    ...findNationalTeamRemovals(previousSnapshot, tables),
    ...findRateRemovals(previousSnapshot, tables),
  ];
}
