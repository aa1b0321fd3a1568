import { listOutdatedFiles, readLastSnapshot, writeOutputFiles } from '../snapshotFiles';
import { buildSnapshot } from './buildSnapshot';
import { describeChanges } from './describeChanges';

interface PublishOptions {
  /** Skips findRemovalProblems, which rejects input that seems to lack many rows. */
  allowsRemovals?: boolean;
  /** Validates and reports, but writes nothing. */
  isDryRun?: boolean;
}

/** Publishes the CSV files and resolves with a report. Invalid input does not modify the output. */
export async function publishDirectory(
  inputDirectory: string,
  outputDirectory: string,
  { allowsRemovals = false, isDryRun = false }: PublishOptions = {},
): Promise<string> {
  const previousSnapshot = await readLastSnapshot(outputDirectory);
  const snapshot = buildSnapshot(inputDirectory, allowsRemovals ? undefined : { previousSnapshot });
  const { version } = snapshot.dbMeta;
  const files = listOutdatedFiles(outputDirectory, snapshot);
  if (files.length === 0) {
    return `No changes: version ${version} is already current in ${outputDirectory}`;
  }
  if (!isDryRun) {
    await writeOutputFiles(outputDirectory, files);
  }

  if (previousSnapshot?.dbMeta.version === version) {
    const fileNames = files.map(({ fileName }) => fileName).join(', ');
    return `${isDryRun ? 'Dry run: would repair' : 'Repaired'} ${fileNames} in ${outputDirectory}`;
  }
  return [
    `${isDryRun ? 'Dry run: would publish' : 'Published'} version ${version} to ${outputDirectory}`,
    ...describeChanges(previousSnapshot, snapshot),
    ...(previousSnapshot
      ? []
      : ['Removals were not checked: the directory had no earlier snapshot']),
  ].join('\n');
}
