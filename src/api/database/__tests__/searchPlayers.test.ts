import fc from 'fast-check';
import { buildPlayer, buildRule } from '../../../../test/builders';
import { installSnapshot } from '../../../../test/fixtures/installSnapshot';
import {
  AL_DAWSARI,
  buildSampleSnapshot,
  ODEGAARD,
  SAKA,
} from '../../../../test/fixtures/sampleData';
import { NATION_CODES } from '../../../data/nations';
import { createNationMatcher } from '../../../engine/search/createNationMatcher';
import type { PlayerQuery } from '../../../engine/search/playerQuery';
import { getNationName } from '../../../i18n/nationNames';
import type { LanguageCode } from '../../../types/settings';
import { openStorage, type Storage } from './openStorage';

const RANKED_PLAYERS = [
  buildPlayer({ id: 'hakimi', name: 'Achraf Hakimi', nationalityCode: 'MAR', position: 'DF' }),
  buildPlayer({ id: 'rulli', name: 'Gerónimo Rulli', clubId: 'marseille', position: 'GK' }),
  SAKA,
  buildPlayer({ id: 'rashford', name: 'Marcus Rashford', position: 'FW' }),
  ODEGAARD,
  buildPlayer({ id: 'gundogan', name: 'İlkay Gündoğan', nationalityCode: 'DEU' }),
  buildPlayer({ id: 'yilmaz', name: 'Barış Alper Yılmaz', nationalityCode: 'TUR' }),
  buildPlayer({ id: 'guehi', name: 'Marc Guéhi', position: 'DF', birthDate: '2003-01-01' }),
  buildPlayer({
    id: 'gabriel',
    name: 'Gabriel Magalhães',
    nationalityCode: 'BRA',
    clubId: 'arsenal',
    birthDate: '2002-12-31',
  }),
  buildPlayer({
    id: 'vinicius',
    name: 'Vinícius Júnior',
    shortName: 'Vini Jr.',
    nationalityCode: 'BRA',
    birthDate: '2003-01-01',
  }),
  buildPlayer({ id: 'al-owais', name: 'Mohammed Al-Owais', nationalityCode: 'SAU' }),
  AL_DAWSARI,
];

let storage: Storage;

function searchIds(
  text: string,
  options: Partial<PlayerQuery> = {},
  language: LanguageCode = 'en',
) {
  const findNationCodes = createNationMatcher(NATION_CODES, (code) =>
    getNationName(code, language),
  );
  return storage.searchIds(text, { findNationCodes, ...options });
}

function saveCustomPlayer(name: string) {
  return storage.players.saveCustomPlayer(buildPlayer({ id: 'custom', source: 'custom', name }));
}

beforeEach(async () => {
  storage = await openStorage();
  await installSnapshot(storage.database, buildSampleSnapshot(RANKED_PLAYERS));
});

describe.each(['en', 'tr'] as const)('in language %s', (language) => {
  it.each([
    ['ilkay', 'gundogan'],
    ['İLKAY', 'gundogan'],
    ['YILMAZ', 'yilmaz'],
    ['ode', 'odegaard'],
    ['gueh', 'guehi'],
    ['arsenal saka', 'saka'],
    ['vini jr', 'vinicius'],
    ['al-daw', 'al-dawsari'],
    ['الهلال', 'al-dawsari'],
    ['gunners buk', 'saka'],
  ])('finds %s', async (text, expectedId) => {
    expect(await searchIds(text, {}, language)).toEqual([expectedId]);
  });
});

describe('nations', () => {
  it.each([
    ['brazil', 'en', ['gabriel', 'vinicius']],
    ['brezilya', 'tr', ['gabriel', 'vinicius']],
    ['saudi arabia', 'en', ['al-owais', 'al-dawsari']],
    ['arsenal brazil', 'en', ['gabriel']],
    ['saudi arabia salem', 'en', ['al-dawsari']],
    ['al hilal saudi ar', 'en', ['al-dawsari']],
  ] as const)('finds %s in language %s', async (text, language, expectedIds) => {
    expect(await searchIds(text, {}, language)).toEqual(expectedIds);
  });

  it.each(['deu', 'de', '§deu'])('does not match the nation code with %s', async (text) => {
    expect(await searchIds(text)).toEqual([]);
  });

  it('lists a player once when both name and nation match', async () => {
    await storage.players.saveCustomPlayer(
      buildPlayer({ id: 'custom', source: 'custom', name: 'Brazil', nationalityCode: 'BRA' }),
    );

    expect(await searchIds('brazil')).toEqual(['custom', 'gabriel', 'vinicius']);
  });
});

describe('punctuation', () => {
  it.each(['"', '%', '*', '-', "'", '(', 'name:saka', 'saka OR rulli', 'a OR b'])(
    'treats %s as text',
    async (text) => {
      expect(await searchIds(text)).toEqual([]);
    },
  );

  it('finds a player whose name contains an operator', async () => {
    await saveCustomPlayer('Ali Orhan Bey');

    expect(await searchIds('a OR b')).toEqual(['custom']);
  });

  it('accepts any text', async () => {
    const text = fc.oneof(fc.string({ maxLength: 200 }), fc.string({ unit: 'binary' }));

    await fc.assert(
      fc.asyncProperty(text, async (value) => {
        await expect(storage.searchIds(value)).resolves.toBeInstanceOf(Array);
      }),
      { seed: 1 },
    );
  });
});

describe('order', () => {
  it('lists every player by rank for blank text', async () => {
    expect(await searchIds(' ')).toEqual(RANKED_PLAYERS.map(({ id }) => id));
  });

  it('puts names before clubs, and clubs before nations', async () => {
    const expectedIds = ['rashford', 'odegaard', 'guehi', 'rulli', 'hakimi'];

    expect(await searchIds('mar', {}, 'es')).toEqual(expectedIds);
  });

  it('puts names before clubs for several words', async () => {
    expect(await searchIds('mar g')).toEqual(['guehi', 'rulli', 'odegaard']);
  });

  it.each(['', 'mar', 'marcus r'])('puts a custom player first for "%s"', async (text) => {
    await saveCustomPlayer('Marcus Reed');

    expect((await searchIds(text))[0]).toBe('custom');
  });

  it.each([
    ['mar', 'CB', ['guehi', 'rashford', 'odegaard', 'rulli']],
    ['arsenal gunners', 'CM', ['odegaard', 'gabriel', 'saka']],
  ] as const)('puts the position of the role first for %s', async (text, role, expectedIds) => {
    expect(await searchIds(text, { preferredRole: role })).toEqual(expectedIds);
  });
});

describe('filters', () => {
  it('keeps one position, whichever role is preferred', async () => {
    const options = { filters: { position: 'FW' }, preferredRole: 'GK' } as const;

    expect(await searchIds('', options)).toEqual(['saka', 'rashford']);
  });

  it.each(['', 'marcus'])('keeps custom players for "%s"', async (text) => {
    await saveCustomPlayer('Marcus Reed');

    expect(await searchIds(text, { filters: { isCustomOnly: true } })).toEqual(['custom']);
  });

  it('keeps domestic players', async () => {
    const quota = { rule: buildRule({ homeNation: 'ENG' }), categories: ['domestic'] } as const;

    expect(await searchIds('arsenal', { filters: { quota } })).toEqual(['saka']);
  });

  it('keeps foreign players born on or after the threshold', async () => {
    const rule = buildRule({ homeNation: 'ENG', youngThreshold: '2003-01-01' });

    expect(
      await searchIds('', { filters: { quota: { rule, categories: ['youngForeign'] } } }),
    ).toEqual(['vinicius']);
  });

  it('keeps the players of one club', async () => {
    expect(await searchIds('g', { filters: { clubId: 'marseille' } })).toEqual(['rulli']);
  });

  it('keeps the listed players, and treats their ids as text', async () => {
    const playerIds = ['guehi', "') OR ('1"];

    expect(await searchIds('', { filters: { playerIds } })).toEqual(['guehi']);
  });
});
