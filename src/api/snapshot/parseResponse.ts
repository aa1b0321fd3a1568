import * as v from 'valibot';
import {
  downloadedClubSchema,
  downloadedCompetitionSchema,
  downloadedNationalTeamSchema,
  downloadedPlayerSchema,
} from '../../engine/snapshot/downloadedSchemas';
import { dropUnsupportedRows } from '../../engine/snapshot/dropUnsupportedRows';
import { findReferenceProblems } from '../../engine/snapshot/findReferenceProblems';
import {
  rateSchema,
  SCHEMA_VERSION,
  schemaVersionSchema,
  snapshotEnvelopeSchema,
  snapshotVersionSchema,
} from '../../engine/snapshot/snapshotSchema';
import type { Snapshot, SnapshotVersion } from '../../types/snapshot';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { SnapshotError } from './snapshotError';

const ROWS_PER_CHUNK = 500;

export function parseSnapshotVersion(text: string): SnapshotVersion {
  return validateValue(snapshotVersionSchema, parseJson(text), 'body');
}

/** Validates in chunks, so that the interface stays responsive. Drops unknown fields. */
export async function parseSnapshot(text: string): Promise<Snapshot> {
  const body = parseJson(text);

  const { schemaVersion } = validateValue(schemaVersionSchema, body, 'body');
  if (schemaVersion > SCHEMA_VERSION) {
    const message = `schemaVersion must be ${SCHEMA_VERSION}, received ${schemaVersion}`;
    throw new SnapshotError('newerSchema', message);
  }

  const envelope = validateValue(snapshotEnvelopeSchema, body, 'body');
  const downloadedSnapshot = {
    ...envelope,
    competitions: await validateRows(
      downloadedCompetitionSchema,
      envelope.competitions,
      'competitions',
    ),
    clubs: await validateRows(downloadedClubSchema, envelope.clubs, 'clubs'),
    nationalTeams: await validateRows(
      downloadedNationalTeamSchema,
      envelope.nationalTeams,
      'nationalTeams',
    ),
    players: await validateRows(downloadedPlayerSchema, envelope.players, 'players'),
    rates: await validateRows(rateSchema, envelope.rates, 'rates'),
  };

  await yieldToEventLoop();
  const [problem] = findReferenceProblems(downloadedSnapshot);
  if (problem) {
    const { table, rowIndex, field, message } = problem;
    throw new SnapshotError('invalidResponse', `${table}[${rowIndex}].${field}: ${message}`);
  }

  await yieldToEventLoop();
  const snapshot = dropUnsupportedRows(downloadedSnapshot);
  if (snapshot.players.length === 0) {
    throw new SnapshotError('invalidResponse', 'players: none has a known nation and position');
  }
  return snapshot;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new SnapshotError('invalidResponse', `body is not JSON: ${String(error)}`);
  }
}

function validateValue<Output>(
  schema: v.GenericSchema<unknown, Output>,
  value: unknown,
  valuePath: string,
): Output {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (!result.success) {
    const [issue] = result.issues;
    const issuePath = [valuePath, v.getDotPath(issue)].filter(Boolean).join('.');
    throw new SnapshotError('invalidResponse', `${issuePath}: ${issue.message}`);
  }
  return result.output;
}

async function validateRows<Row>(
  rowSchema: v.GenericSchema<unknown, Row>,
  rows: readonly unknown[],
  tableName: string,
): Promise<Row[]> {
  const validRows: Row[] = [];
  for (let rowIndex = 0; rowIndex < rows.length; rowIndex += 1) {
    if (rowIndex % ROWS_PER_CHUNK === 0) {
      await yieldToEventLoop();
    }
    validRows.push(validateValue(rowSchema, rows[rowIndex], `${tableName}[${rowIndex}]`));
  }
  return validRows;
}
