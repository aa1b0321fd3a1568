import * as v from 'valibot';
import { findSnapshotFormation } from '../../src/data/formations';
import type { ReferenceTables } from '../../src/engine/snapshot/findReferenceProblems';
import type { Snapshot } from '../../src/types/snapshot';
import { snapshotTablesSchema } from '../snapshotJson';
import { createSnapshot } from './createSnapshot';
import { findInputProblems, hasEveryTable } from './findInputProblems';
import { findRemovalProblems } from './findRemovalProblems';
import { InvalidInputError } from './inputProblem';
import { type InputTables, listMemberRows, readInputTables } from './readInputTables';

interface LineupCandidate {
  playerId: string;
  slotRole: string | null;
}

interface RemovalCheck {
  /** Null for the first publish into a directory. */
  previousSnapshot: Snapshot | null;
}

/**
 * Reads and validates the CSV files, and throws an InvalidInputError that lists the problems.
 * With `removalCheck`, it also throws when findRemovalProblems reports a problem.
 */
export function buildSnapshot(inputDirectory: string, removalCheck?: RemovalCheck): Snapshot {
  const tables = readInputTables(inputDirectory);
  const draftTables = createDraftTables(tables);
  const problems = [
    ...findInputProblems(tables, draftTables),
    ...(removalCheck && hasEveryTable(tables)
      ? findRemovalProblems(removalCheck.previousSnapshot, tables)
      : []),
  ];
  if (problems.length > 0) {
    throw new InvalidInputError(problems);
  }
  return createSnapshot(v.parse(snapshotTablesSchema, draftTables));
}

/** Joins the rows of the files into the snapshot's tables, with values that may be invalid. */
function createDraftTables(tables: InputTables): ReferenceTables {
  const players = tables.players.rows.map(({ fields }) => fields);
  const candidatesByClubId = new Map<string | null, LineupCandidate[]>(
    tables.clubs.rows.map(({ fields }) => [fields.id, []]),
  );
  for (const { id, clubId, slotRole } of players) {
    candidatesByClubId.get(clubId)?.push({ playerId: id, slotRole });
  }
  return {
    competitions: tables.competitions.rows.map(({ fields }) => fields),
    clubs: tables.clubs.rows.map(({ fields }) => ({
      ...fields,
      lastLineup: createLineup(candidatesByClubId.get(fields.id) ?? [], fields.formationId),
    })),
    nationalTeams: tables.nationalTeams.rows.map(({ fields }) => {
      const members = listMemberRows(tables, fields.id).map((row) => row.fields);
      return { ...fields, members, lastLineup: createLineup(members, fields.formationId) };
    }),
    players,
    rates: tables.rates.rows.map(({ fields }) => fields),
  };
}

/** Slot order keeps the version independent of the order of the player rows. */
function createLineup(
  candidates: readonly LineupCandidate[],
  formationId: string | null,
): { slotRole: string; playerId: string }[] {
  const slots =
    (formationId === null ? undefined : findSnapshotFormation(formationId))?.slots ?? [];
  const roles: string[] = slots.map(({ role }) => role);
  return candidates
    .flatMap(({ slotRole, playerId }) => (slotRole === null ? [] : { slotRole, playerId }))
    .sort((first, second) => roles.indexOf(first.slotRole) - roles.indexOf(second.slotRole));
}
