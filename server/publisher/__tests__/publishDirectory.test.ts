import { mkdirSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { MAX_SNAPSHOT_BYTES } from '../../../src/engine/snapshot/snapshotSchema';
import {
  createInputDirectory,
  createTemporaryDirectory,
  FIXTURE_DIRECTORY,
  PLAYERS_FILE,
} from '../../__tests__/fixtureFiles';
import { getSnapshotFileName, publishSnapshot, readCurrentVersion } from '../../snapshotFiles';
import { buildSnapshot } from '../buildSnapshot';
import { publishDirectory } from '../publishDirectory';

const snapshot = buildSnapshot(FIXTURE_DIRECTORY);
const { version } = snapshot.dbMeta;
let outputDirectory: string;

function createTransferInput() {
  return createInputDirectory({
    [PLAYERS_FILE]: (text) =>
      text.replace('Ali,north', 'Ali,south').replace('south-striker', 'newcomer'),
  });
}

beforeEach(async () => {
  outputDirectory = path.join(createTemporaryDirectory(), 'snapshots');
  await publishDirectory(FIXTURE_DIRECTORY, outputDirectory);
});

it('writes the snapshot with an identical compressed copy', () => {
  const filePath = path.join(outputDirectory, getSnapshotFileName(version));

  expect(gunzipSync(readFileSync(`${filePath}.gz`))).toEqual(readFileSync(filePath));
});

it('records the uncompressed size in bytes', async () => {
  expect(await readCurrentVersion(outputDirectory)).toEqual({
    version,
    sizeBytes: Buffer.byteLength(JSON.stringify(snapshot)),
  });
});

it('reports that unchanged data keeps its version', async () => {
  expect(await publishDirectory(FIXTURE_DIRECTORY, outputDirectory)).toContain(
    `No changes: version ${version}`,
  );
});

it('reports added, removed and changed rows', async () => {
  expect(await publishDirectory(createTransferInput(), outputDirectory)).toContain(
    [
      'players: 1 added, 1 removed, 1 changed',
      '  - south-striker',
      '  + newcomer',
      '  ~ reserve: clubId north -> south',
    ].join('\n'),
  );
});

it('returns to an earlier version when its data is published again', async () => {
  await publishDirectory(createTransferInput(), outputDirectory);

  await publishDirectory(FIXTURE_DIRECTORY, outputDirectory);

  expect(await readCurrentVersion(outputDirectory)).toMatchObject({ version });
});

it('writes nothing when the input is invalid', async () => {
  const expectedFileNames = readdirSync(outputDirectory);
  const inputDirectory = createInputDirectory({ 'rates.csv': (text) => `${text}USD,2` });

  await expect(publishDirectory(inputDirectory, outputDirectory)).rejects.toThrow('be unique');

  expect(readdirSync(outputDirectory)).toEqual(expectedFileNames);
});

it('keeps the current version when a snapshot file cannot be written', async () => {
  const inputDirectory = createTransferInput();
  const fileName = getSnapshotFileName(buildSnapshot(inputDirectory).dbMeta.version);
  mkdirSync(path.join(outputDirectory, `${fileName}.gz`));

  await expect(publishDirectory(inputDirectory, outputDirectory)).rejects.toThrow(fileName);

  expect(await readCurrentVersion(outputDirectory)).toMatchObject({ version });
});

it('refuses a snapshot that is too large for the app', async () => {
  const largeSnapshot = { ...snapshot, padding: ' '.repeat(MAX_SNAPSHOT_BYTES) };

  await expect(publishSnapshot(outputDirectory, largeSnapshot)).rejects.toThrow('at most');
});
