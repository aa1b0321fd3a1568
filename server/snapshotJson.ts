import * as v from 'valibot';
import {
  clubSchema,
  competitionSchema,
  nationalTeamSchema,
  playerSchema,
  rateSchema,
} from '../src/engine/snapshot/snapshotSchema';
import type { Snapshot } from '../src/types/snapshot';

export type SnapshotTables = Omit<Snapshot, 'schemaVersion' | 'dbMeta'>;

/** Gives omitted fields their defaults and drops unknown ones. */
export const snapshotTablesSchema = v.object({
  competitions: v.array(competitionSchema),
  clubs: v.array(clubSchema),
  nationalTeams: v.optional(v.array(nationalTeamSchema), []),
  players: v.array(playerSchema),
  rates: v.array(rateSchema),
});

function isEmpty(value: unknown): boolean {
  return (
    value === null || value === false || (typeof value === 'object' && !Object.keys(value).length)
  );
}

/** The default of every optional field is an empty value: null, false, [] or {}. */
function omitDefaults(schema: { entries: v.ObjectEntries }, row: object): object {
  return Object.fromEntries(
    Object.entries(row).filter(
      ([field, value]) => schema.entries[field]?.type !== 'optional' || !isEmpty(value),
    ),
  );
}

/** Returns the form that is published: without the optional fields that have their default. */
export function compactTables(tables: SnapshotTables): object {
  return omitDefaults(snapshotTablesSchema, {
    ...tables,
    competitions: tables.competitions.map((row) => omitDefaults(competitionSchema, row)),
    clubs: tables.clubs.map((row) => omitDefaults(clubSchema, row)),
    players: tables.players.map((row) => omitDefaults(playerSchema, row)),
  });
}

export function serializeSnapshot(snapshot: Snapshot): string {
  return JSON.stringify(compactTables(snapshot));
}

export function deserializeSnapshot(text: string): Snapshot {
  const body = JSON.parse(text) as Snapshot;
  return { ...body, ...v.parse(snapshotTablesSchema, body) };
}
