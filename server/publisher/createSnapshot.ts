import { createHash } from 'node:crypto';
import { SCHEMA_VERSION } from '../../src/engine/snapshot/snapshotSchema';
import type { Snapshot, SnapshotPlayer } from '../../src/types/snapshot';
import { compactTables, type SnapshotTables } from '../snapshotJson';

const VERSION_LENGTH = 12;

function compareSearchRank(first: SnapshotPlayer, second: SnapshotPlayer): number {
  return (second.marketValue ?? -1) - (first.marketValue ?? -1) || (first.id < second.id ? -1 : 1);
}

/**
 * The version is a hash of the content, so the same data always has the same version.
 * The season of the whole snapshot is that of its first competition.
 */
export function createSnapshot(tables: SnapshotTables): Snapshot {
  const { competitions, clubs, nationalTeams, rates } = tables;
  const season = competitions[0]?.season;
  if (season === undefined) {
    throw new RangeError('tables.competitions must not be empty');
  }
  const content = {
    competitions,
    clubs,
    nationalTeams,
    players: [...tables.players].sort(compareSearchRank),
    rates,
  };
  const version = createHash('sha256')
    .update(JSON.stringify([SCHEMA_VERSION, compactTables(content)]))
    .digest('hex')
    .slice(0, VERSION_LENGTH);
  return { schemaVersion: SCHEMA_VERSION, dbMeta: { version, season }, ...content };
}
