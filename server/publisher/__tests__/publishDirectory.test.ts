import { mkdirSync, readdirSync, readFileSync, truncateSync } from 'node:fs';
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
const snapshotFileName = getSnapshotFileName(version);
const ALLOW_REMOVALS = { allowsRemovals: true };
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
  const filePath = path.join(outputDirectory, snapshotFileName);

  expect(gunzipSync(readFileSync(`${filePath}.gz`))).toEqual(readFileSync(filePath));
});

it('records the uncompressed size in bytes', async () => {
  expect(await readCurrentVersion(outputDirectory)).toEqual({
    version,
    sizeBytes: readFileSync(path.join(outputDirectory, snapshotFileName)).length,
  });
});

it('omits the optional fields that are empty', () => {
  const body = readFileSync(path.join(outputDirectory, snapshotFileName), 'utf8');

  expect((JSON.parse(body) as typeof snapshot).players.at(-1)).toEqual({
    id: 'reserve',
    name: 'Ali Şahin',
    shortName: 'Ali',
    birthDate: null,
    nationalityCode: 'TUR',
    position: 'MF',
    heightCm: null,
    marketValue: null,
    clubId: 'north',
    kitNumber: null,
  });
});

it('reports that unchanged data keeps its version', async () => {
  expect(await publishDirectory(FIXTURE_DIRECTORY, outputDirectory)).toContain(
    `No changes: version ${version}`,
  );
});

it('reports added, removed and changed rows', async () => {
  expect(await publishDirectory(createTransferInput(), outputDirectory, ALLOW_REMOVALS)).toContain(
    [
      'players: 1 added, 1 removed, 1 changed',
      '  - south-striker',
      '  + newcomer',
      '  ~ reserve: clubId north -> south',
    ].join('\n'),
  );
});

it('returns to an earlier version when its data is published again', async () => {
  await publishDirectory(createTransferInput(), outputDirectory, ALLOW_REMOVALS);

  await publishDirectory(FIXTURE_DIRECTORY, outputDirectory, ALLOW_REMOVALS);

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

  await expect(publishDirectory(inputDirectory, outputDirectory, ALLOW_REMOVALS)).rejects.toThrow(
    fileName,
  );

  expect(await readCurrentVersion(outputDirectory)).toMatchObject({ version });
});

it('refuses a snapshot that is too large for the app', async () => {
  const largeSnapshot = { ...snapshot, padding: ' '.repeat(MAX_SNAPSHOT_BYTES) };

  await expect(publishSnapshot(outputDirectory, largeSnapshot)).rejects.toThrow('at most');
});

it('refuses removals unless they are allowed', async () => {
  await expect(publishDirectory(createTransferInput(), outputDirectory)).rejects.toThrow(
    'pass --allow-removals',
  );
});

it('reports the changes of a dry run', async () => {
  const options = { ...ALLOW_REMOVALS, isDryRun: true };

  expect(await publishDirectory(createTransferInput(), outputDirectory, options)).toMatch(
    /^Dry run: would publish .* {2}\+ newcomer/s,
  );
});

it('writes nothing in a dry run', async () => {
  const emptyDirectory = createTemporaryDirectory();

  await publishDirectory(FIXTURE_DIRECTORY, emptyDirectory, { isDryRun: true });

  expect(readdirSync(emptyDirectory)).toEqual([]);
});

describe.each([snapshotFileName, `${snapshotFileName}.gz`, 'current.json'])(
  'with a truncated %s',
  (fileName) => {
    let filePath: string;
    let expectedContent: Buffer;

    beforeEach(() => {
      filePath = path.join(outputDirectory, fileName);
      expectedContent = readFileSync(filePath);
      truncateSync(filePath, 10);
    });

    it('repairs the file', async () => {
      const report = await publishDirectory(FIXTURE_DIRECTORY, outputDirectory);

      expect(report).toContain(`Repaired ${fileName} in`);
      expect(readFileSync(filePath)).toEqual(expectedContent);
    });

    it('still refuses removals', async () => {
      await expect(publishDirectory(createTransferInput(), outputDirectory)).rejects.toThrow(
        'pass --allow-removals',
      );
    });
  },
);
