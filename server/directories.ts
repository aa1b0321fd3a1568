import path from 'node:path';

export const DEFAULT_INPUT_DIRECTORY = path.join(__dirname, 'data');
export const DEFAULT_SNAPSHOT_DIRECTORY = path.join(__dirname, 'snapshots');
