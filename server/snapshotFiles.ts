import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import * as v from 'valibot';
import { MAX_SNAPSHOT_BYTES, snapshotVersionSchema } from '../src/engine/snapshot/snapshotSchema';
import type { Snapshot, SnapshotVersion } from '../src/types/snapshot';

const CURRENT_VERSION_FILE_NAME = 'current.json';

export function getSnapshotFileName(version: string): string {
  return `snapshot-${version}.json`;
}

/** Resolves with null until the first snapshot is published. */
export async function readCurrentVersion(directory: string): Promise<SnapshotVersion | null> {
  const filePath = path.join(directory, CURRENT_VERSION_FILE_NAME);
  if (!existsSync(filePath)) {
    return null;
  }
  return v.parse(snapshotVersionSchema, JSON.parse(await readFile(filePath, 'utf8')));
}

export async function readCurrentSnapshot(directory: string): Promise<Snapshot | null> {
  const current = await readCurrentVersion(directory);
  const filePath = current && path.join(directory, getSnapshotFileName(current.version));
  if (filePath === null || !existsSync(filePath)) {
    return null;
  }
  return JSON.parse(await readFile(filePath, 'utf8')) as Snapshot;
}

/** Writes the snapshot and its gzip copy, and only then makes it the current version. */
export async function publishSnapshot(
  directory: string,
  snapshot: Snapshot,
): Promise<SnapshotVersion> {
  const body = Buffer.from(JSON.stringify(snapshot));
  if (body.length > MAX_SNAPSHOT_BYTES) {
    throw new RangeError(
      `The snapshot has ${body.length} bytes, and the app accepts at most ${MAX_SNAPSHOT_BYTES}`,
    );
  }
  const current = { version: snapshot.dbMeta.version, sizeBytes: body.length };
  const filePath = path.join(directory, getSnapshotFileName(current.version));

  await mkdir(directory, { recursive: true });
  if (!existsSync(filePath)) {
    await writeFileAtomically(`${filePath}.gz`, gzipSync(body, { level: 9 }));
    await writeFileAtomically(filePath, body);
  }
  await writeFileAtomically(
    path.join(directory, CURRENT_VERSION_FILE_NAME),
    JSON.stringify(current),
  );
  return current;
}

async function writeFileAtomically(filePath: string, content: Buffer | string): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
  try {
    await writeFile(temporaryPath, content, { flush: true });
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
