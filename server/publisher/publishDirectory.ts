import { publishSnapshot, readCurrentSnapshot } from '../snapshotFiles';
import { buildSnapshot } from './buildSnapshot';
import { describeChanges } from './describeChanges';

/** Publishes the CSV files and resolves with a report. Invalid input leaves the output untouched. */
export async function publishDirectory(
  inputDirectory: string,
  outputDirectory: string,
): Promise<string> {
  const snapshot = buildSnapshot(inputDirectory);
  const previous = await readCurrentSnapshot(outputDirectory);
  if (previous?.dbMeta.version === snapshot.dbMeta.version) {
    return `No changes: version ${snapshot.dbMeta.version} is already current in ${outputDirectory}`;
  }
  const { version, sizeBytes } = await publishSnapshot(outputDirectory, snapshot);
  return [
    `Published version ${version} (${sizeBytes} bytes) to ${outputDirectory}`,
    ...describeChanges(previous, snapshot),
  ].join('\n');
}
