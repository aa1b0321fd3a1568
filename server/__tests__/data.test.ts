import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { CURRENCY_CODES } from '../../src/data/currencies';
import type { Team } from '../../src/types/snapshot';
import { DEFAULT_INPUT_DIRECTORY } from '../directories';
import { buildSnapshot } from '../publisher/buildSnapshot';
import { serializeSnapshot } from '../snapshotJson';

const ALIAS_SCRIPT_PATTERNS = [
  /\p{Script=Arabic}/u,
  /\p{Script=Cyrillic}/u,
  /\p{Script=Katakana}/u,
  /\p{Script=Hangul}/u,
  /\p{Script=Han}/u,
];

const snapshot = buildSnapshot(DEFAULT_INPUT_DIRECTORY);

function hasFullLineup({ lastLineup }: Team) {
  return lastLineup.length === 11;
}

it('has at least 200 clubs', () => {
  expect(snapshot.clubs.length).toBeGreaterThanOrEqual(200);
});

it('has at least 180 clubs with a full line-up', () => {
  expect(snapshot.clubs.filter(hasFullLineup).length).toBeGreaterThanOrEqual(180);
});

it.each([
  ['super-lig', 18],
  ['premier-league', 20],
  ['la-liga', 20],
  ['serie-a', 20],
  ['bundesliga', 18],
  ['ligue-1', 18],
])('has a full line-up for every club of %s', (expectedCompetitionId, expectedClubCount) => {
  const clubs = snapshot.clubs.filter(
    ({ competitionId }) => competitionId === expectedCompetitionId,
  );

  expect(clubs.filter(hasFullLineup)).toHaveLength(expectedClubCount);
});

it('has at least 5,000 players', () => {
  expect(snapshot.players.length).toBeGreaterThanOrEqual(5000);
});

it('has roles for every player', () => {
  expect(snapshot.players.filter(({ roles }) => roles.length === 0)).toEqual([]);
});

it('has aliases in five scripts for at least 300 players', () => {
  const players = snapshot.players.filter(({ searchAliases }) =>
    ALIAS_SCRIPT_PATTERNS.every((pattern) => searchAliases.some((alias) => pattern.test(alias))),
  );

  expect(players.length).toBeGreaterThanOrEqual(300);
});

describe('national teams', () => {
  it('number at least 32 with a full line-up', () => {
    expect(snapshot.nationalTeams.filter(hasFullLineup).length).toBeGreaterThanOrEqual(32);
  });

  it('include Türkiye', () => {
    expect(snapshot.nationalTeams.map(({ countryCode }) => countryCode)).toContain('TUR');
  });

  it('have squads of 23 to 26', () => {
    expect(
      snapshot.nationalTeams.filter(({ members }) => members.length < 23 || members.length > 26),
    ).toEqual([]);
  });

  it('have only players of their own nation', () => {
    const playersById = new Map(snapshot.players.map((player) => [player.id, player]));

    const foreignMembers = snapshot.nationalTeams.flatMap(({ members, countryCode }) =>
      members.filter(({ playerId }) => playersById.get(playerId)?.nationalityCode !== countryCode),
    );

    expect(foreignMembers).toEqual([]);
  });
});

it('starts every CSV file with a byte-order mark', () => {
  const filePaths = readdirSync(DEFAULT_INPUT_DIRECTORY, { recursive: true, encoding: 'utf8' })
    .filter((fileName) => fileName.endsWith('.csv'))
    .map((fileName) => path.join(DEFAULT_INPUT_DIRECTORY, fileName));

  expect(
    filePaths.filter((filePath) => readFileSync(filePath, 'utf8').startsWith('\uFEFF')),
  ).toEqual(filePaths);
});

it('has a rate for every currency that the app offers', () => {
  expect(snapshot.rates.map(({ currencyCode }) => currencyCode)).toEqual(
    expect.arrayContaining([...CURRENCY_CODES]),
  );
});

it('lists the leagues with a foreign-player quota first', () => {
  expect(snapshot.competitions.slice(0, 2).map(({ id }) => id)).toEqual([
    'super-lig',
    'saudi-pro-league',
  ]);
});

it('is under 400 KB gzipped', () => {
  expect(gzipSync(serializeSnapshot(snapshot), { level: 9 }).length).toBeLessThan(400_000);
});
