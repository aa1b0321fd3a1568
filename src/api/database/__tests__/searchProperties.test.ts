import fc from 'fast-check';
import { buildPlayer, buildRule } from '../../../../test/builders';
import { installSnapshot } from '../../../../test/fixtures/installSnapshot';
import { buildSampleSnapshot } from '../../../../test/fixtures/sampleData';
import { getAge } from '../../../engine/formatting/calendarDate';
import { classifyPlayer } from '../../../engine/quota/classifyMember';
import { findCorrections } from '../../../engine/search/corrections';
import { getMatchQuality } from '../../../engine/search/matchQuality';
import { getSearchWords } from '../../../engine/search/parseSearchText';
import { PLAYER_SORTS } from '../../../engine/search/playerQuery';
import { createPlayerSearchText } from '../../../engine/search/searchText';
import { ROLE_LABELS } from '../../../types/formation';
import { POSITIONS, type Player } from '../../../types/player';
import { QUOTA_CATEGORIES } from '../../../types/quota';
import { selectCorrections } from '../search/selectCorrections';
import { openStorage, type Storage } from './openStorage';

const OPTIONS = { seed: 1, numRuns: 60 };

// Few distinct values, so that most generated queries match some players and miss others.
const word = fc.string({ unit: fc.constantFrom('a', 'b', 'o', 'ü'), minLength: 1, maxLength: 6 });
const phrase = fc.array(word, { minLength: 1, maxLength: 2 }).map((words) => words.join(' '));
const nationCode = fc.constantFrom('ENG', 'TUR', 'BRA', 'ESP');
const date = fc.constantFrom('2002-12-31', '2003-01-01', '2004-02-28', '2004-02-29', '2004-03-01');

const PLAYERS = fc
  .sample(
    fc.record({
      name: phrase,
      shortName: word,
      searchAliases: fc.array(phrase, { maxLength: 1 }),
      nationalityCode: nationCode,
      secondNationalityCode: fc.option(nationCode, { freq: 2 }),
      domesticNationCodes: fc.uniqueArray(nationCode, { maxLength: 2 }),
      birthDate: fc.option(date),
      position: fc.constantFrom(...POSITIONS),
      roles: fc.uniqueArray(fc.constantFrom(...ROLE_LABELS), { maxLength: 3 }),
      marketValue: fc.option(fc.nat(5)),
    }),
    { seed: 1, numRuns: 80 },
  )
  .map((fields, index) => buildPlayer({ ...fields, id: `player-${index}`, clubId: null }));

let storage: Storage;

function filterIds(isKept: (player: Player) => boolean) {
  return PLAYERS.filter(isKept).map(({ id }) => id);
}

beforeAll(async () => {
  storage = await openStorage();
  await installSnapshot(storage.database, buildSampleSnapshot(PLAYERS));
});

it('gives each direct match the quality that getMatchQuality does', async () => {
  await fc.assert(
    fc.asyncProperty(phrase, async (text) => {
      const expectedEntries = PLAYERS.map((player) => [
        player.id,
        getMatchQuality(createPlayerSearchText(player), getSearchWords(text)),
      ]).filter(([, quality]) => quality !== null && quality !== 'near');

      const matches = await storage.listMatches(text);

      const entries = matches
        .filter(({ quality }) => quality !== 'near')
        .map(({ player, quality }) => [player.id, quality]);
      expect(Object.fromEntries(entries)).toEqual(Object.fromEntries(expectedEntries));
    }),
    OPTIONS,
  );
});

it('selects the corrections that findCorrections finds among all words', async () => {
  const tokens = PLAYERS.flatMap((player) => createPlayerSearchText(player).split(' '));
  const allWords = [...new Set(tokens)].filter((token) => /^[a-z]/.test(token)).sort();
  const typedWord = fc.string({
    unit: fc.constantFrom('a', 'b', 'o', 'u'),
    minLength: 2,
    maxLength: 7,
  });

  await fc.assert(
    fc.asyncProperty(typedWord, async (text) => {
      const correctionsByWord = await selectCorrections(storage.database, [text]);

      expect(correctionsByWord.get(text)).toEqual(findCorrections(text, allWords));
    }),
    OPTIONS,
  );
});

it('filters by the category that classifyPlayer returns', async () => {
  const ruleFields = fc.record({
    homeNation: nationCode,
    youngForeignMax: fc.constantFrom(0, 2, null),
    exemptNationCodes: fc.uniqueArray(nationCode, { maxLength: 2 }),
    youngThreshold: fc.option(date),
  });

  await fc.assert(
    fc.asyncProperty(ruleFields, fc.constantFrom(...QUOTA_CATEGORIES), async (fields, category) => {
      const rule = buildRule(fields);

      const ids = await storage.searchIds('', {
        filters: { quota: { rule, categories: [category] } },
        limit: PLAYERS.length,
      });

      expect(ids).toEqual(filterIds((player) => classifyPlayer(player, rule) === category));
    }),
    OPTIONS,
  );
});

it('filters by the age that getAge returns', async () => {
  const todays = fc.constantFrom('2024-02-29', '2025-01-01', '2025-02-28', '2025-03-01');

  await fc.assert(
    fc.asyncProperty(todays, fc.integer({ min: 19, max: 22 }), async (today, age) => {
      const filters = { age: { minAge: age, maxAge: age, today } };

      const ids = await storage.searchIds('', { filters, limit: PLAYERS.length });

      expect(ids).toEqual(
        filterIds(({ birthDate }) => birthDate !== null && getAge(birthDate, today) === age),
      );
    }),
    OPTIONS,
  );
});

it('returns the same matches for every page size', async () => {
  const options = fc.record({
    preferredRole: fc.constantFrom(undefined, ...ROLE_LABELS),
    sort: fc.constantFrom(...PLAYER_SORTS),
  });

  await fc.assert(
    fc.asyncProperty(
      fc.oneof(fc.constant(''), phrase),
      options,
      fc.integer({ min: 3, max: 20 }),
      async (text, query, limit) => {
        const expectedMatches = await storage.listMatches(text, {
          ...query,
          limit: PLAYERS.length,
        });

        expect(await storage.listMatches(text, { ...query, limit })).toEqual(expectedMatches);
      },
    ),
    OPTIONS,
  );
});
