import { readFileSync } from 'node:fs';
import path from 'node:path';
import { DEFAULT_INPUT_DIRECTORY } from '../directories';
import { buildSnapshot } from '../publisher/buildSnapshot';
import { serializeSnapshot } from '../snapshotJson';
import { FIXTURE_DIRECTORY, RELEASE_DIRECTORY } from './fixtureFiles';
import { parseReleasedSnapshot } from './fixtures/release-1.0/validation/parseReleasedSnapshot';

it('publishes the CSV files of release 1.0 as that release did, with the same version', () => {
  const expectedText = readFileSync(path.join(RELEASE_DIRECTORY, 'snapshot.json'), 'utf8');

  const text = serializeSnapshot(buildSnapshot(path.join(RELEASE_DIRECTORY, 'data')));

  expect(JSON.parse(text)).toEqual(JSON.parse(expectedText));
});

describe.each([
  ['server/data', DEFAULT_INPUT_DIRECTORY],
  ['a fixture with every new column', FIXTURE_DIRECTORY],
])('the app of release 1.0, given the snapshot of %s,', (_description, inputDirectory) => {
  const snapshot = buildSnapshot(inputDirectory);
  const text = serializeSnapshot(snapshot);

  it('accepts every player', () => {
    expect(parseReleasedSnapshot(text).players).toHaveLength(snapshot.players.length);
  });

  it('keeps every line-up and kit', () => {
    expect(parseReleasedSnapshot(text).clubs).toMatchObject(
      snapshot.clubs.map(({ lastLineup, kitPattern }) => ({ lastLineup, kitPattern })),
    );
  });
});

it('has a copy of the released validation that rejects what the released app rejects', () => {
  const text = serializeSnapshot(buildSnapshot(FIXTURE_DIRECTORY));

  expect(() => parseReleasedSnapshot(text.replace('"NGA"', '"XYZ"'))).toThrow('ISO 3166');
});
