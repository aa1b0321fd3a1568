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
/** A team must lose less than this fraction of its players. */
const TEAM_REMOVAL_LIMIT = 1 / 4;
const MAX_LISTED_ID_COUNT = 3;

function describeRemoval(removedIds: readonly string[], previousRows: string): string {
  const listedIds = removedIds.slice(0, MAX_LISTED_ID_COUNT).join(', ');
  const ellipsis = removedIds.length > MAX_LISTED_ID_COUNT ? ', ...' : '';
  return `${removedIds.length} of the ${previousRows} would be removed (${listedIds}${ellipsis}); pass --allow-removals if that is intended`;
}

function findDatabaseRemovals(previous: Snapshot, { players }: InputTables): InputProblem[] {
  const ids = new Set(players.rows.map(({ fields }) => fields.id));
  const removedIds = previous.players.map(({ id }) => id).filter((id) => !ids.has(id));
  if (removedIds.length * 100 <= previous.players.length * MAX_REMOVED_PLAYER_PERCENT) {
    return [];
  }
  const message = describeRemoval(removedIds, `${previous.players.length} players`);
  return [{ filePath: PLAYER_FILES_GLOB, message }];
}

/** A transfer to another club is not a removal; a deleted row or an emptied club_id is. */
function findClubRemovals(previous: Snapshot, { clubs, players }: InputTables): InputProblem[] {
  const rowsWithClub = players.rows.filter(({ fields }) => fields.clubId !== null);
  const idsWithClub = new Set(rowsWithClub.map(({ fields }) => fields.id));
  const previousIdsByClubId = new Map(previous.clubs.map(({ id }) => [id, [] as string[]]));
  for (const { id, clubId } of previous.players) {
    previousIdsByClubId.get(clubId ?? '')?.push(id);
  }

  return [...previousIdsByClubId].flatMap(([clubId, previousIds]) => {
    const removedIds = previousIds.filter((id) => !idsWithClub.has(id));
    if (removedIds.length === 0 || removedIds.length < previousIds.length * TEAM_REMOVAL_LIMIT) {
      return [];
    }
    // The missing rows have no location, so the club's last remaining row stands for them.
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

/** Call-ups change often, so only a squad that shrinks counts. */
function findNationalTeamRemovals(previous: Snapshot, tables: InputTables): InputProblem[] {
  return previous.nationalTeams.flatMap(({ id, members }) => {
    const rows = listMemberRows(tables, id);
    if (members.length - rows.length < members.length * TEAM_REMOVAL_LIMIT) {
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

function findRateRemovals(previous: Snapshot, { rates }: InputTables): InputProblem[] {
  const codes = new Set(rates.rows.map(({ fields }) => fields.currencyCode));
  const removedCodes = previous.rates
    .map(({ currencyCode }) => currencyCode)
    .filter((code) => !codes.has(code));
  if (removedCodes.length === 0) {
    return [];
  }
  const message = describeRemoval(removedCodes, `${previous.rates.length} rates`);
  return [{ filePath: RATES_FILE, rowNumber: rates.rows.at(-1)?.rowNumber, message }];
}

/** Finds the losses since `previous` that suggest a truncated, filtered or missing file. */
export function findRemovalProblems(previous: Snapshot, tables: InputTables): InputProblem[] {
  return [
    ...findDatabaseRemovals(previous, tables),
    ...findClubRemovals(previous, tables),
    ...findNationalTeamRemovals(previous, tables),
    ...findRateRemovals(previous, tables),
  ];
}
