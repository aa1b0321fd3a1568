import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import { MAX_SNAPSHOT_BYTES } from '../../src/engine/snapshot/snapshotSchema';
import { InvalidInputError } from './inputProblem';

export const COMPETITIONS_FILE = 'competitions.csv';
export const CLUBS_FILE = 'clubs.csv';
export const NATIONAL_TEAMS_FILE = 'national_teams.csv';
export const NATIONAL_TEAM_PLAYERS_FILE = 'national_team_players.csv';
export const RATES_FILE = 'rates.csv';
export const PLAYERS_DIRECTORY = 'players';
export const PLAYER_FILES_GLOB = `${PLAYERS_DIRECTORY}/*.csv`;

/** A row is longer in JSON than in CSV, so more input would exceed MAX_SNAPSHOT_BYTES. */
const MAX_INPUT_BYTES = MAX_SNAPSHOT_BYTES;
/** The lock and metadata files that spreadsheets and operating systems leave. */
const METADATA_FILE_PATTERN = /^[.~]|^(thumbs\.db|desktop\.ini)$/i;

/** Throws for any other entry in the directory, because its players would be omitted. */
export function listPlayerFilePaths(inputDirectory: string): string[] {
  const directory = path.join(inputDirectory, PLAYERS_DIRECTORY);
  const filePaths = (existsSync(directory) ? readdirSync(directory) : [])
    .filter((fileName) => !METADATA_FILE_PATTERN.test(fileName))
    .sort()
    .map((fileName) => `${PLAYERS_DIRECTORY}/${fileName}`);
  const otherPaths = filePaths.filter(
    (filePath) =>
      !/\.csv$/i.test(filePath) || !statSync(path.join(inputDirectory, filePath)).isFile(),
  );
  if (otherPaths.length > 0) {
    const message = `is not a .csv file; save it as "CSV UTF-8" or move it out of ${PLAYERS_DIRECTORY}/`;
    throw new InvalidInputError(otherPaths.map((filePath) => ({ filePath, message })));
  }
  return filePaths;
}

/** The two files are optional, but only together. */
export function hasNationalTeamFiles(inputDirectory: string): boolean {
  return [NATIONAL_TEAMS_FILE, NATIONAL_TEAM_PLAYERS_FILE].some((filePath) =>
    existsSync(path.join(inputDirectory, filePath)),
  );
}

/** Throws, naming the largest file, when the files together are too large to parse. */
export function assertInputSize(inputDirectory: string, filePaths: readonly string[]): void {
  const files = filePaths.map((filePath) => ({
    filePath,
    sizeBytes: statSync(path.join(inputDirectory, filePath), { throwIfNoEntry: false })?.size ?? 0,
  }));
  const totalBytes = files.reduce((total, { sizeBytes }) => total + sizeBytes, 0);
  const [largestFile] = files.sort((first, second) => second.sizeBytes - first.sizeBytes);
  if (largestFile && totalBytes > MAX_INPUT_BYTES) {
    const message = `has ${largestFile.sizeBytes} bytes, and all files have ${totalBytes}; at most ${MAX_INPUT_BYTES} are allowed in total`;
    throw new InvalidInputError([{ filePath: largestFile.filePath, message }]);
  }
}
