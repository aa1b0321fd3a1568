import { randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync } from 'node:fs';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { gunzip, gunzipSync, gzipSync } from 'node:zlib';
import * as v from 'valibot';
import { MAX_SNAPSHOT_BYTES, snapshotVersionSchema } from '../src/engine/snapshot/snapshotSchema';
import type { Snapshot, SnapshotVersion } from '../src/types/snapshot';
import { deserializeSnapshot, serializeSnapshot } from './snapshotJson';

const CURRENT_VERSION_FILE_NAME = 'current.json';
const SNAPSHOT_FILE_PATTERN = /^snapshot-.+\.json(\.gz)?$/;

interface OutputFile {
  fileName: string;
  content: Buffer;
}

export function getSnapshotFileName(version: string): string {
  return `snapshot-${version}.json`;
}

function listSnapshotFileNames(directory: string): string[] {
  const fileNames = existsSync(directory) ? readdirSync(directory) : [];
  return fileNames.filter((fileName) => SNAPSHOT_FILE_PATTERN.test(fileName));
}

/** Resolves with null until the first snapshot is published. */
export async function readCurrentVersion(directory: string): Promise<SnapshotVersion | null> {
  const filePath = path.join(directory, CURRENT_VERSION_FILE_NAME);
  if (!existsSync(filePath)) {
    return null;
  }
  return v.parse(snapshotVersionSchema, JSON.parse(await readFile(filePath, 'utf8')));
}

/** Rejects when a client would not receive the whole snapshot of `currentVersion`. */
export async function assertSnapshotIsServable(
  directory: string,
  currentVersion: SnapshotVersion,
): Promise<void> {
  const filePath = path.join(directory, getSnapshotFileName(currentVersion.version));
  const body = await readFile(filePath);
  if (body.length !== currentVersion.sizeBytes) {
    throw new Error(
      `${filePath} must have ${currentVersion.sizeBytes} bytes, found ${body.length}`,
    );
  }
  // Without the gzip copy, the server sends the uncompressed file.
  const gzipPath = `${filePath}.gz`;
  if (existsSync(gzipPath) && !body.equals(await promisify(gunzip)(await readFile(gzipPath)))) {
    throw new Error(`${gzipPath} must have the same content as ${filePath}`);
  }
}

/** Returns null for a truncated or unreadable file. */
function readSnapshotFile(filePath: string): Snapshot | null {
  try {
    const content = readFileSync(filePath);
    const body = filePath.endsWith('.gz') ? gunzipSync(content) : content;
    return deserializeSnapshot(body.toString());
  } catch {
    return null;
  }
}

/**
 * Resolves with the current snapshot, or with the newest readable one when the current one is
 * corrupt, so that a repair is still checked for removals. Null when there is none.
 */
export async function readLastSnapshot(directory: string): Promise<Snapshot | null> {
  const currentVersion = await readCurrentVersion(directory).catch(() => null);
  const currentFileName = currentVersion && getSnapshotFileName(currentVersion.version);
  const getModifiedMs = (fileName: string): number =>
    statSync(path.join(directory, fileName)).mtimeMs;
  const fileNames = [
    ...(currentFileName ? [currentFileName, `${currentFileName}.gz`] : []),
    ...listSnapshotFileNames(directory).sort(
      (first, second) => getModifiedMs(second) - getModifiedMs(first),
    ),
  ];
  for (const fileName of fileNames) {
    const snapshot = readSnapshotFile(path.join(directory, fileName));
    if (snapshot) {
      return snapshot;
    }
  }
  return null;
}

/** Lists the files of `snapshot` that are missing or differ in `directory`, current.json last. */
export function listOutdatedFiles(directory: string, snapshot: Snapshot): OutputFile[] {
  const body = Buffer.from(serializeSnapshot(snapshot));
  if (body.length > MAX_SNAPSHOT_BYTES) {
    throw new RangeError(
      `The snapshot has ${body.length} bytes, and the app accepts at most ${MAX_SNAPSHOT_BYTES}`,
    );
  }
  const currentVersion: SnapshotVersion = {
    version: snapshot.dbMeta.version,
    sizeBytes: body.length,
  };
  const snapshotFileName = getSnapshotFileName(currentVersion.version);
  return [
    { fileName: `${snapshotFileName}.gz`, content: gzipSync(body, { level: 9 }) },
    { fileName: snapshotFileName, content: body },
    { fileName: CURRENT_VERSION_FILE_NAME, content: Buffer.from(JSON.stringify(currentVersion)) },
  ].filter(({ fileName, content }) => !hasContent(path.join(directory, fileName), content));
}

function hasContent(filePath: string, content: Buffer): boolean {
  const isFile = statSync(filePath, { throwIfNoEntry: false })?.isFile() ?? false;
  return isFile && content.equals(readFileSync(filePath));
}

/** Writes the files in order, each by an atomic rename. */
export async function writeOutputFiles(
  directory: string,
  files: readonly OutputFile[],
): Promise<void> {
  await mkdir(directory, { recursive: true });
  for (const { fileName, content } of files) {
    const filePath = path.join(directory, fileName);
    const temporaryPath = `${filePath}.${randomUUID()}.tmp`;
    try {
      await writeFile(temporaryPath, content, { flush: true });
      await rename(temporaryPath, filePath);
    } finally {
      await rm(temporaryPath, { force: true });
    }
  }
}

/** Writes the snapshot and its gzip copy, and only then makes it the current version. */
export async function publishSnapshot(directory: string, snapshot: Snapshot): Promise<void> {
  await writeOutputFiles(directory, listOutdatedFiles(directory, snapshot));
}
