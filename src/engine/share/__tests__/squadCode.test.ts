import fc from 'fast-check';
import { buildPlayer, buildPlayers, buildSquad } from '../../../../test/builders';
import { editArbitrary, INITIAL_SQUAD } from '../../../../test/editArbitrary';
import { buildSampleSquad } from '../../../../test/fixtures/sampleData';
import { buildClubSquad } from '../../../../test/seedDatabase';
import { normalizeSquad, receiveCode } from '../../../../test/squadCodes';
import { SMALL_SIDED_FORMATIONS } from '../../../data/smallSidedFormations';
import { addPlayerToBench } from '../../squad/memberEdits';
import { getMemberCount, getMembers } from '../../squad/selectors';
import { encodeFrame, hasSquadCode, MAX_DOCUMENT_BYTES } from '../codeFrame';
import { decodeSquad, encodeSquad } from '../squadCode';
import { formatSquadDocument, MAX_MEMBER_COUNT } from '../squadDocument';

const RUN_OPTIONS = { seed: 1, numRuns: 100 };
const squad = buildSampleSquad();
const code = encodeSquad(squad);
const decodedSquad = decodeSquad(code);

/** Returns a code with a valid checksum, whose document has value at the dotted path. */
function encodeWithValue(path: string, value: unknown) {
  const json = JSON.parse(formatSquadDocument(squad));
  const keys = path.split('.');
  const parent = keys.slice(0, -1).reduce((node, key) => node[key], json);
  parent[keys[keys.length - 1]] = value;
  return encodeFrame(JSON.stringify(json));
}

function listPaths(value: unknown, prefix = ''): string[] {
  return typeof value === 'object' && value !== null
    ? Object.entries(value).flatMap(([key, child]) => [
        prefix + key,
        ...listPaths(child, `${prefix}${key}.`),
      ])
    : [];
}

describe('a round trip', () => {
  it('keeps every field of the sample squad', () => {
    expect(normalizeSquad(receiveCode(code))).toEqual(normalizeSquad(squad));
  });

  it('omits the photo', () => {
    expect(receiveCode(code).badge.photoFileName).toBeNull();
  });

  it('keeps an empty small-sided squad', () => {
    const emptySquad = buildSquad({ formationId: SMALL_SIDED_FORMATIONS[0].id });

    expect(receiveCode(encodeSquad(emptySquad))).toEqual(emptySquad);
  });

  it('keeps the result of any sequence of edits', () => {
    fc.assert(
      fc.property(fc.array(editArbitrary, { minLength: 20, maxLength: 40 }), (edits) => {
        const editedSquad = edits.reduce((current, edit) => edit(current), INITIAL_SQUAD);

        expect(normalizeSquad(receiveCode(encodeSquad(editedSquad)))).toEqual(
          normalizeSquad(editedSquad),
        );
      }),
      RUN_OPTIONS,
    );
  });

  it.each(['__proto__', '<b>{{name}}</b> $t(x)', "'); DROP TABLE squads;--", 'SQUAD1CODE 🦁'])(
    'keeps the name %s as text',
    (name) => {
      const player = buildPlayer({ source: 'custom', name });

      const receivedSquad = receiveCode(
        `${name}\n${encodeSquad(buildSquad({ name, bench: [player] }))}`,
      );

      expect([receivedSquad.name, getMembers(receivedSquad)[0].player.name]).toEqual([name, name]);
    },
  );
});

describe('the size of a code', () => {
  it.each(['galatasaray', 'real-madrid', 'al-ittihad', 'olympiacos', 'kawasaki-frontale'])(
    'is at most 2,000 characters for %s with signings up to thirty players',
    (clubId) => {
      const clubSquad = buildClubSquad(clubId);
      const signings = getMembers(buildClubSquad('liverpool')).slice(
        0,
        30 - getMemberCount(clubSquad),
      );

      const fullSquad = signings.reduce(
        (current, { player }) => addPlayerToBench(current, player),
        clubSquad,
      );

      expect(getMemberCount(fullSquad)).toBe(30);
      expect(encodeSquad(fullSquad).length).toBeLessThanOrEqual(2000);
    },
  );
});

describe('a code in a chat', () => {
  it('is decoded despite line breaks, quoting and formatting at any position', () => {
    const separator = fc.constantFrom('\n', '\r\n> ', ' ', '*', '_', '~', '```', '\u200b', '-\n');
    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.nat(code.length), separator), { maxLength: 40 }),
        (insertions) => {
          const text = insertions.reduce(
            (current, [index, characters]) =>
              current.slice(0, index) + characters + current.slice(index),
            code,
          );

          expect(decodeSquad(`[12:03] Sam: look\n${text}\nThoughts?`)).toEqual(decodedSquad);
        },
      ),
      RUN_OPTIONS,
    );
  });

  it('is decoded when a truncated quotation of it follows', () => {
    expect(decodeSquad(`${code}\n> ${code.slice(0, 40)}…\nNice team`)).toEqual(decodedSquad);
  });

  it('is not decoded in place of another truncated code that follows', () => {
    const otherCode = encodeSquad(buildSquad());

    expect(decodeSquad(`${code}\n${otherCode.slice(0, 40)}`)).toEqual({ error: 'truncated' });
  });

  it('is not found in an ordinary list', () => {
    expect(hasSquadCode('Squad 1\n1. Dave Smith\n2. Cody Gakpo')).toBe(false);
  });

  it('is found when its start is missing', () => {
    expect(hasSquadCode(code.slice(20))).toBe(true);
  });
});

describe('a corrupt code', () => {
  it('is truncated when its end is missing', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: code.length - 1 }), (index) => {
        expect(decodeSquad(code.slice(0, index))).toEqual({ error: 'truncated' });
      }),
      RUN_OPTIONS,
    );
  });

  it('is truncated when its start is missing', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: code.length - 1 }), (index) => {
        expect(decodeSquad(code.slice(index))).toEqual({ error: 'truncated' });
      }),
      RUN_OPTIONS,
    );
  });

  it('is altered when a payload character is changed, added or removed', () => {
    const payloadIndex = fc.integer({
      min: 'SQUAD1CODE'.length,
      max: code.length - 'ENDOFCODE'.length - 1,
    });
    const replacement = fc.stringMatching(/^[A-Za-z0-9]{0,2}$/);
    fc.assert(
      fc.property(payloadIndex, replacement, (index, characters) => {
        fc.pre(characters !== code[index]);

        expect(decodeSquad(code.slice(0, index) + characters + code.slice(index + 1))).toEqual({
          error: 'altered',
        });
      }),
      { ...RUN_OPTIONS, numRuns: 500 },
    );
  });

  it('is newer when its version is higher', () => {
    expect(decodeSquad(code.replace('SQUAD1', 'SQUAD2'))).toEqual({ error: 'newer' });
  });
});

describe('a code with a valid checksum', () => {
  it('is too large above the decompressed limit', () => {
    expect(decodeSquad(encodeFrame(' '.repeat(MAX_DOCUMENT_BYTES * 10)))).toEqual({
      error: 'tooLarge',
    });
  });

  it('is decoded with MAX_MEMBER_COUNT members', () => {
    const largeSquad = buildSquad({ bench: buildPlayers(MAX_MEMBER_COUNT) });

    expect(getMemberCount(receiveCode(encodeSquad(largeSquad)))).toBe(MAX_MEMBER_COUNT);
  });

  it('is too large with MAX_MEMBER_COUNT + 1 members', () => {
    const largeSquad = buildSquad({ bench: buildPlayers(MAX_MEMBER_COUNT + 1) });

    expect(decodeSquad(encodeSquad(largeSquad))).toEqual({ error: 'tooLarge' });
  });

  it('ignores a field that a later version adds', () => {
    expect(decodeSquad(encodeWithValue('settings.motto', 'Forward'))).toEqual(decodedSquad);
  });

  it.each([
    ['a blank name', 'settings.name', ' '],
    ['a player in two slots', 'slots.starterIndex.2', 0],
    ['a starter as a backup', 'slots.backupIndexes.2', [0]],
    ['a captain who is no member', 'captainIndex', 4],
    ['a repeated role', 'slots.role.1', 'GK'],
    ['a slot outside the pitch', 'slots.x.1', 2],
    ['a repeated database player', 'players.databaseId.1', 'saka'],
    ['an outgoing member without a departure', 'members.status.1', 'outgoing'],
  ])('is invalid with %s', (_, path, value) => {
    expect(decodeSquad(encodeWithValue(path, value))).toEqual({ error: 'invalid' });
  });

  it('is refused or gives a consistent squad, whichever value is replaced', () => {
    const paths = listPaths(JSON.parse(formatSquadDocument(squad)));
    const value = fc.oneof(fc.nat(12), fc.jsonValue({ maxDepth: 1 }));
    fc.assert(
      fc.property(fc.constantFrom(...paths), value, (path, newValue) => {
        const mutatedCode = encodeWithValue(path, newValue);
        if ('document' in decodeSquad(mutatedCode)) {
          const receivedSquad = receiveCode(mutatedCode);

          expect(getMembers(receivedSquad)).toHaveLength(getMemberCount(receivedSquad));
        }
      }),
      { ...RUN_OPTIONS, numRuns: 500 },
    );
  });
});
