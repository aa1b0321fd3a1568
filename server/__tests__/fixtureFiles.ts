import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const FIXTURE_DIRECTORY = path.join(__dirname, 'fixtures', 'data');
/** Some CSV rows of release 1.0, the snapshot that it published from them, and its validation. */
export const RELEASE_DIRECTORY = path.join(__dirname, 'fixtures', 'release-1.0');
export const PLAYERS_FILE = 'players/test-league.csv';

const temporaryDirectories: string[] = [];

afterEach(() => {
  for (const directory of temporaryDirectories.splice(0)) {
    rmSync(directory, { recursive: true, force: true });
  }
});

/** The directory is removed after the test. */
export function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'squadsheet-test-'));
  temporaryDirectories.push(directory);
  return directory;
}

export type FileEdits = Record<string, (text: string) => string | Buffer>;

/** Returns a temporary copy of the fixture CSV files, with the given files edited. */
export function createInputDirectory(edits: FileEdits = {}): string {
  const directory = createTemporaryDirectory();
  cpSync(FIXTURE_DIRECTORY, directory, { recursive: true });
  for (const [filePath, editText] of Object.entries(edits)) {
    const absolutePath = path.join(directory, filePath);
    writeFileSync(absolutePath, editText(readFileSync(absolutePath, 'utf8')));
  }
  return directory;
}
