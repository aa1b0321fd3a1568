import * as v from 'valibot';
import { findFormation } from '../../src/data/formations';
import {
  clubSchema,
  competitionSchema,
  playerSchema,
  rateSchema,
} from '../../src/engine/snapshot/snapshotSchema';
import type { Snapshot } from '../../src/types/snapshot';
import { createSnapshot } from './createSnapshot';
import { findInputProblems, hasEveryTable } from './findInputProblems';
import { findRemovalProblems } from './findRemovalProblems';
import { InvalidInputError } from './inputProblem';
import { type InputTables, readInputTables } from './readInputTables';

interface DraftLineupEntry {
  slotRole: string;
  playerId: string;
}

/**
 * Reads and validates the CSV files, and throws an InvalidInputError that lists the problems.
 * With `previous`, losing many of its rows is a problem too.
 */
export function buildSnapshot(inputDirectory: string, previous: Snapshot | null = null): Snapshot {
  const tables = readInputTables(inputDirectory);
  const lineupsByClubId = groupLineups(tables);
  const draft = {
    competitions: tables.competitions.rows.map(({ fields }) => fields),
    clubs: tables.clubs.rows.map(({ fields }) => ({
      ...fields,
      lastLineup: sortLineup(lineupsByClubId.get(fields.id) ?? [], fields.formationId),
    })),
    players: tables.players.rows.map(({ fields }) => fields),
    rates: tables.rates.rows.map(({ fields }) => fields),
  };

  const problems = [
    ...findInputProblems(tables, draft),
    ...(previous && hasEveryTable(tables) ? findRemovalProblems(previous, tables) : []),
  ];
  if (problems.length > 0) {
    throw new InvalidInputError(problems);
  }
  return createSnapshot({
    competitions: v.parse(v.array(competitionSchema), draft.competitions),
    clubs: v.parse(v.array(clubSchema), draft.clubs),
    players: v.parse(v.array(playerSchema), draft.players),
    rates: v.parse(v.array(rateSchema), draft.rates),
  });
}

function groupLineups({ players }: InputTables): Map<string, DraftLineupEntry[]> {
  const lineupsByClubId = new Map<string, DraftLineupEntry[]>();
  for (const { id, clubId, slotRole } of players.rows.map(({ fields }) => fields)) {
    if (clubId !== null && slotRole !== null) {
      const lineup = lineupsByClubId.get(clubId) ?? [];
      lineup.push({ slotRole, playerId: id });
      lineupsByClubId.set(clubId, lineup);
    }
  }
  return lineupsByClubId;
}

/** Slot order keeps the version independent of the order of the player rows. */
function sortLineup(lineup: DraftLineupEntry[], formationId: string | null): DraftLineupEntry[] {
  const slots = (formationId === null ? undefined : findFormation(formationId))?.slots ?? [];
  const roles: string[] = slots.map(({ role }) => role);
  return [...lineup].sort(
    (first, second) => roles.indexOf(first.slotRole) - roles.indexOf(second.slotRole),
  );
}
