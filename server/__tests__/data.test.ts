import { gzipSync } from 'node:zlib';
import { CURRENCY_CODES } from '../../src/data/currencies';
import { DEFAULT_INPUT_DIRECTORY } from '../directories';
import { buildSnapshot } from '../publisher/buildSnapshot';
import { serializeSnapshot } from '../snapshotJson';

const snapshot = buildSnapshot(DEFAULT_INPUT_DIRECTORY);

it('has at least 100 clubs', () => {
  expect(snapshot.clubs.length).toBeGreaterThanOrEqual(100);
});

it('has at least 2,000 players', () => {
  expect(snapshot.players.length).toBeGreaterThanOrEqual(2000);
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
