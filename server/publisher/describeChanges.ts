import { isDeepStrictEqual } from 'node:util';
import type { Snapshot } from '../../src/types/snapshot';

const MAX_LISTED_ROW_COUNT = 20;

function describeChangedFields(previousRow: object, row: object): string {
  const previousValues = new Map(Object.entries(previousRow));
  return Object.entries(row)
    .filter(([field, value]) => !isDeepStrictEqual(previousValues.get(field), value))
    .map(([field, value]) =>
      typeof value === 'object' && value !== null
        ? field
        : `${field} ${String(previousValues.get(field))} -> ${String(value)}`,
    )
    .join(', ');
}

function describeTable<Row extends object>(
  tableName: string,
  previousRows: readonly Row[] | undefined,
  rows: readonly Row[],
  getKey: (row: Row) => string,
): string[] {
  if (!previousRows) {
    return [`${tableName}: ${rows.length} added`];
  }
  const previousRowsByKey = new Map(previousRows.map((row) => [getKey(row), row]));
  const keys = new Set(rows.map(getKey));

  const addedKeys = [...keys].filter((key) => !previousRowsByKey.has(key));
  const removedKeys = [...previousRowsByKey.keys()].filter((key) => !keys.has(key));
  const changes = rows.flatMap((row) => {
    const changedFields = describeChangedFields(previousRowsByKey.get(getKey(row)) ?? row, row);
    return changedFields ? [`${getKey(row)}: ${changedFields}`] : [];
  });

  const details = [
    ...removedKeys.map((key) => `  - ${key}`),
    ...addedKeys.map((key) => `  + ${key}`),
    ...changes.map((change) => `  ~ ${change}`),
  ];
  const unlistedCount = details.length - MAX_LISTED_ROW_COUNT;
  return [
    `${tableName}: ${addedKeys.length} added, ${removedKeys.length} removed, ${changes.length} changed`,
    ...details.slice(0, MAX_LISTED_ROW_COUNT),
    ...(unlistedCount > 0 ? [`  and ${unlistedCount} more`] : []),
  ];
}

/** Returns the lines that the publisher prints. previousSnapshot is null on the first publish. */
export function describeChanges(previousSnapshot: Snapshot | null, snapshot: Snapshot): string[] {
  return [
    ...describeTable(
      'competitions',
      previousSnapshot?.competitions,
      snapshot.competitions,
      ({ id }) => id,
    ),
    ...describeTable('clubs', previousSnapshot?.clubs, snapshot.clubs, ({ id }) => id),
    ...describeTable(
      'national teams',
      previousSnapshot?.nationalTeams,
      snapshot.nationalTeams,
      ({ id }) => id,
    ),
    ...describeTable('players', previousSnapshot?.players, snapshot.players, ({ id }) => id),
    ...describeTable(
      'rates',
      previousSnapshot?.rates,
      snapshot.rates,
      ({ currencyCode }) => currencyCode,
    ),
  ];
}
