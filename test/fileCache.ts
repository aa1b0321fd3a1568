import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  renameSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '..');
const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules/.cache/test-data');

/** Every directory whose data or code determines the snapshot or the installed database. */
const INPUT_DIRECTORIES = [
  'server/data',
  'server/publisher',
  'src/api',
  'src/data',
  'src/engine',
  'src/types',
  'test/fixtures',
];

const INPUT_FILES = ['package-lock.json', 'server/snapshotJson.ts'];

let inputHash: string | undefined;

function listInputFiles(directory: string): string[] {
  return readdirSync(path.join(ROOT_DIRECTORY, directory), { withFileTypes: true })
    .filter(({ name }) => name !== '__tests__')
    .flatMap((entry) => {
      const entryPath = path.join(directory, entry.name);
      return entry.isDirectory() ? listInputFiles(entryPath) : [entryPath];
    });
}

function hashInputFiles(): string {
  const hash = createHash('sha1');
  for (const filePath of [...INPUT_FILES, ...INPUT_DIRECTORIES.flatMap(listInputFiles)]) {
    hash.update(filePath).update(readFileSync(path.join(ROOT_DIRECTORY, filePath)));
  }
  return hash.digest('hex');
}

function getCachePath(fileName: string): string {
  inputHash ??= hashInputFiles();
  return path.join(CACHE_DIRECTORY, `${inputHash}-${fileName}`);
}

/** Undefined when fileName was not written since an input file last changed. */
export function readCachedFile(fileName: string): Buffer | undefined {
  const cachePath = getCachePath(fileName);
  return existsSync(cachePath) ? readFileSync(cachePath) : undefined;
}

/** Renames a temporary file, so that a parallel worker never reads a partial write. */
export function writeCachedFile(fileName: string, contents: string | Uint8Array): void {
  const cachePath = getCachePath(fileName);
  const temporaryPath = `${cachePath}.${process.pid}`;
  mkdirSync(CACHE_DIRECTORY, { recursive: true });
  writeFileSync(temporaryPath, contents);
  renameSync(temporaryPath, cachePath);
}
