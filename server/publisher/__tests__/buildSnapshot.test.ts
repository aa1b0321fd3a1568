import { rmSync, truncateSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getFormation } from '../../../src/data/formations';
import { MAX_SNAPSHOT_BYTES } from '../../../src/engine/snapshot/snapshotSchema';
import {
  createInputDirectory,
  FIXTURE_DIRECTORY,
  type FileEdits,
  PLAYERS_FILE,
} from '../../__tests__/fixtureFiles';
import { buildSnapshot } from '../buildSnapshot';

const expectedSnapshot = buildSnapshot(FIXTURE_DIRECTORY);

function buildEditedSnapshot(edits: FileEdits) {
  return buildSnapshot(createInputDirectory(edits));
}

function replaceInFile(filePath: string, original: string, replacement: string): FileEdits {
  return { [filePath]: (text) => text.replace(original, replacement) };
}

function editHeader(text: string, editLine: (line: string) => string) {
  return text.replace(/^.*/, editLine);
}

describe('content', () => {
  it('converts a player row, with the market value in cents', () => {
    expect(expectedSnapshot.players).toContainEqual({
      id: 'striker',
      name: 'Tunde Bello',
      shortName: 'Bello',
      localNames: { ar: 'توندي بيلو', ru: 'Тунде Белло' },
      localShortNames: { ar: 'بيلو' },
      searchAliases: ['TB9', '贝洛'],
      birthDate: '1998-12-29',
      nationalityCode: 'NGA',
      secondNationalityCode: 'PRT',
      domesticNationCodes: ['ENG', 'ITA'],
      isUnregistered: true,
      position: 'FW',
      roles: ['ST', 'SS'],
      heightCm: 186,
      marketValue: 7_500_000_000,
      clubId: 'north',
      kitNumber: 9,
    });
  });

  it('keeps empty cells unknown', () => {
    expect(expectedSnapshot.players.find(({ id }) => id === 'reserve')).toMatchObject({
      birthDate: null,
      heightCm: null,
      marketValue: null,
      kitNumber: null,
    });
  });

  it('orders players by market value, unknown values last', () => {
    const ids = expectedSnapshot.players.map(({ id }) => id);

    expect([ids[0], ids[1], ids.at(-1)]).toEqual(['striker', 'keeper', 'reserve']);
  });

  it("orders a line-up like its formation's slots", () => {
    expect(expectedSnapshot.clubs[0]?.lastLineup.map(({ slotRole }) => slotRole)).toEqual(
      getFormation('4-3-3').slots.map(({ role }) => role),
    );
  });

  it('gives a club without a formation no line-up', () => {
    expect(expectedSnapshot.clubs[1]).toMatchObject({ formationId: null, lastLineup: [] });
  });

  it('splits search aliases', () => {
    expect(expectedSnapshot.clubs.map(({ searchAliases }) => searchAliases)).toEqual([
      ['Kuzey', 'الشمال'],
      [],
    ]);
  });

  it('reads the local names of competitions and clubs', () => {
    const { competitions, clubs } = expectedSnapshot;

    expect([...competitions, ...clubs].map(({ localNames }) => localNames)).toEqual([
      { en: 'Test League' },
      { ar: 'قوة الشمال', ja: 'クゼイ・ギュジュ' },
      {},
    ]);
  });

  it('gives each competition its own season', () => {
    const edits = { 'competitions.csv': (text: string) => `${text}other,Other,BRA,2025,\n` };

    expect(buildEditedSnapshot(edits).competitions.map(({ season }) => season)).toEqual([
      '2025-26',
      '2025',
    ]);
  });

  it('changes the version when a value changes', () => {
    const snapshot = buildEditedSnapshot(replaceInFile('rates.csv', '48.5', '49'));

    expect(snapshot.dbMeta.version).not.toBe(expectedSnapshot.dbMeta.version);
  });
});

describe('files saved by a spreadsheet', () => {
  it.each<[string, (text: string) => string]>([
    ['semicolons', (text) => text.replaceAll(',', ';')],
    ['tabs', (text) => text.replaceAll(',', '\t')],
    ['decimal commas', (text) => text.replaceAll(',', ';').replaceAll('.', ',')],
    ['a byte-order mark', (text) => `\uFEFF${text}`],
    ['CRLF', (text) => text.replaceAll('\n', '\r\n')],
    ['upper-case headings', (text) => editHeader(text, (line) => line.toUpperCase())],
    ['spaced headings', (text) => editHeader(text, (line) => line.replaceAll('_', ' '))],
    ['padded cells', (text) => text.replaceAll(',', ' , ')],
    ['blank rows', (text) => text.replaceAll('\n', '\n\n,,,\n')],
    ['a title row', (text) => `Squads; season 2025-26\n\n${text}`],
    ['an extra column', (text) => text.replaceAll('\n', ',notes\n')],
    ['decomposed accents', (text) => text.normalize('NFD')],
    ['typographic apostrophes', (text) => text.replaceAll("'", '’')],
    ['day-first dates', (text) => text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3.$2.$1')],
    ['a formation converted to a date', (text) => text.replace('4-3-3', '04/03/2003')],
    ['other letter case in codes', (text) => text.replace('TUR', 'tur').replace('north', 'North')],
  ])('give the same snapshot with %s', (_description, editText) => {
    const snapshot = buildEditedSnapshot({
      'competitions.csv': editText,
      'clubs.csv': editText,
      'rates.csv': editText,
      'national_teams.csv': editText,
      'national_team_players.csv': editText,
      [PLAYERS_FILE]: editText,
    });

    expect(snapshot).toEqual(expectedSnapshot);
  });

  it('give the same snapshot with the player rows in another order', () => {
    function reverseRows(text: string) {
      const [header, ...rows] = text.split('\n');
      return [header, ...rows.reverse()].join('\n');
    }

    expect(buildEditedSnapshot({ [PLAYERS_FILE]: reverseRows })).toEqual(expectedSnapshot);
  });

  it('may be in a directory with a lock file', () => {
    const inputDirectory = createInputDirectory();
    writeFileSync(path.join(inputDirectory, 'players', '~$test-league.csv'), 'locked');

    expect(buildSnapshot(inputDirectory)).toEqual(expectedSnapshot);
  });
});

describe('invalid input', () => {
  it.each([
    ['an ambiguous date', '1996-04-05', '04/05/1996', 'row 2, column birth_date: "04/05/1996" is'],
    ['an unknown nation', 'NIR', 'GBR', 'row 3, column nationality: "GBR" must be an ISO'],
    ['an id with a colon', 'reserve,', 'custom:1,', 'row 13, column id: "custom:1" must be'],
    ['an unsafe id', 'reserve,', 'constructor,', 'row 13, column id: "constructor" must not'],
    ['an unknown club', 'south,FW', 'west,FW', 'row 14, column club_id: "west" must be the id'],
    ['a role outside the formation', ',9,ST', ',9,AM', 'row 11, column lineup_role: "AM" must'],
    ['a role given twice', 'TUR,,,,,', 'TUR,,,,,ST', 'row 13, column lineup_role: "ST" must'],
    ['a role without a club', 'Bello,north', 'Bello,', 'row 11, column lineup_role: "ST" must'],
    ['a height in meters', ',191,', ',1.91,', 'row 2, column height_cm: "1.91" must be an'],
    ['a control character', 'Uğur Çelik', 'U\0', 'row 2, column name: "U\\u0000" must not'],
    ['an unquoted delimiter', 'Uğur Çelik', 'Çelik, Uğur', 'row 2: has 19 cells'],
    ['an unclosed quote', 'Uğur Çelik', '"Uğur', 'row 2: Quoted field unterminated'],
    ['a truncated row', ',250000,9,,,,,,,,', ',25', 'row 14: has 9 cells but the header has 18'],
    ['unquoted digit grouping', ',250000,', ',250,000,', 'row 14: has 19 cells but the header'],
    ['a value in millions', ',250000,', ',19,', 'row 14, column market_value_eur: "19" must be 0'],
    [
      'a garbled name',
      'Luka Marić',
      'DembÃ©lÃ©',
      'row 14, column name: "DembÃ©lÃ©" must not contain "©"',
    ],
    [
      'a garbled name of letters',
      'Uğur Çelik',
      'UÄŸur',
      'row 2, column name: "UÄŸur" must not contain',
    ],
    ['a lost accent', 'Luka Marić', 'Dur?n', 'row 14, column name: "Dur?n" must not contain "?"'],
    ['a name without letters', 'Luka Marić', '-', 'row 14, column name: "-" must contain a letter'],
    ['#REF! as a name', 'Luka Marić', '#REF!', 'row 14, column name: "#REF!" is the error of'],
    ['#N/A as a club', 'south,FW', '#N/A,FW', 'row 14, column club_id: "#N/A" is the error of'],
    [
      'a future birth date',
      '2001-03',
      '2901-03',
      'row 14, column birth_date: "2901-03-22" must not be in',
    ],
    ['an unknown role', 'ST|SS', 'ST|CF', 'row 11, column roles: "ST|CF" must use the roles GK'],
    ['an unknown second passport', 'PRT', 'POR', 'row 11, column second_nationality: "POR" must'],
    ['an unknown domestic nation', 'ENG|ITA', 'GER', 'row 11, column domestic_nations: "GER" must'],
    ['an unknown flag value', ',yes,', ',maybe,', 'row 11, column unregistered: "maybe" must be'],
    ['a missing column', 'birth_date', 'born', 'row 1, column birth_date: must appear once'],
  ])('locates %s', (_description, original, replacement, expectedText) => {
    expect(() => buildEditedSnapshot(replaceInFile(PLAYERS_FILE, original, replacement))).toThrow(
      `${PLAYERS_FILE}, ${expectedText}`,
    );
  });

  it('names both rows of a duplicate id', () => {
    expect(() => buildEditedSnapshot(replaceInFile(PLAYERS_FILE, 'reserve,', 'keeper,'))).toThrow(
      `row 13, column id: "keeper" must be unique; it is also in ${PLAYERS_FILE}, row 2`,
    );
  });

  it('names the role that a line-up lacks', () => {
    expect(() => buildEditedSnapshot(replaceInFile(PLAYERS_FILE, ',9,ST', ',9,'))).toThrow(
      'clubs.csv, row 2, column formation: "4-3-3" needs a starter at ST',
    );
  });

  it('locates text that is not UTF-8', () => {
    const edits = { 'clubs.csv': (text: string) => Buffer.from(text, 'latin1') };

    expect(() => buildEditedSnapshot(edits)).toThrow(/clubs.csv, row 2, column name: .* UTF-8/);
  });

  it('reports a UTF-16 file once', () => {
    const edits = { 'clubs.csv': (text: string) => Buffer.from(`\uFEFF${text}`, 'utf16le') };

    expect(() => buildEditedSnapshot(edits)).toThrow(/^Found 1 .*\nclubs.csv, row 1: is not UTF-8/);
  });

  it('counts title rows and blank rows in row numbers', () => {
    const edits = { 'rates.csv': (text: string) => `Rates\n\n${text.replace('48.5', '0')}` };

    expect(() => buildEditedSnapshot(edits)).toThrow('rates.csv, row 6, column units_per_euro');
  });

  it.each([
    ['a euro rate other than 1', 'EUR,1', 'EUR,2', 'row 2, column units_per_euro: "2" must be 1'],
    ['an unknown currency', 'USD', 'UDS', 'row 3, column currency: "UDS" must be a currency'],
  ])('locates %s', (_description, original, replacement, expectedText) => {
    expect(() => buildEditedSnapshot(replaceInFile('rates.csv', original, replacement))).toThrow(
      `rates.csv, ${expectedText}`,
    );
  });

  it.each([
    ['no language', 'Bello', 'must list language:name entries'],
    ['an unknown language', 'xx:Bello', 'must use the languages en tr'],
    ['a repeated language', 'it:Bello|it:Belo', 'must have one name for it'],
    ['lost characters', 'ar:????', 'must not contain "?"'],
  ])('locates a local name with %s', (_description, cell, expectedText) => {
    expect(() => buildEditedSnapshot(replaceInFile(PLAYERS_FILE, 'ar:بيلو', cell))).toThrow(
      `row 11, column local_short_names: "${cell}" ${expectedText}`,
    );
  });

  it('reports a row with shifted cells once', () => {
    const edits = replaceInFile(PLAYERS_FILE, 'Luka Marić', 'Marić, Luka');

    expect(() => buildEditedSnapshot(edits)).toThrow('Found 1 problem(s)');
  });

  it('names only the month-first row in a column of day-first dates', () => {
    function editDates(text: string) {
      return text.replace(/(\d{4})-(\d\d)-(\d\d)/g, '$3/$2/$1').replace('22/03', '03/22');
    }

    expect(() => buildEditedSnapshot({ [PLAYERS_FILE]: editDates })).toThrow(
      /^Found 1 .*\n.*row 14, column birth_date: "03\/22\/2001" must be a valid day\/month\/year/,
    );
  });

  it('rejects a player file that is not a .csv file', () => {
    const inputDirectory = createInputDirectory();
    writeFileSync(path.join(inputDirectory, 'players', 'other-league.tsv'), 'id\tname');

    expect(() => buildSnapshot(inputDirectory)).toThrow('players/other-league.tsv: is not a .csv');
  });

  it('rejects oversized input by its size alone', () => {
    const inputDirectory = createInputDirectory();
    truncateSync(path.join(inputDirectory, PLAYERS_FILE), MAX_SNAPSHOT_BYTES);

    expect(() => buildSnapshot(inputDirectory)).toThrow(
      new RegExp(`^Found 1 .*\n${PLAYERS_FILE}: has ${MAX_SNAPSHOT_BYTES} bytes`),
    );
  });

  it('lists the first 50 problems and counts the rest', () => {
    const edits = { 'rates.csv': (text: string) => text + 'USD\n'.repeat(60) };

    expect(() => buildEditedSnapshot(edits)).toThrow(/^Found 60 .*(\nrates.*){50}\nand 10 more$/);
  });

  it('rejects a table without rows', () => {
    expect(() => buildEditedSnapshot({ 'rates.csv': () => 'currency,units_per_euro' })).toThrow(
      'rates.csv: must have at least one row',
    );
  });

  it('reports a missing file without reporting each reference to it', () => {
    const inputDirectory = createInputDirectory();
    rmSync(path.join(inputDirectory, 'clubs.csv'));

    expect(() => buildSnapshot(inputDirectory)).toThrow(/^Found 1 .*\nclubs.csv: not found/);
  });

  it('lists the problems of all files together', () => {
    const edits = {
      ...replaceInFile('clubs.csv', 'halves', 'tartan'),
      ...replaceInFile(PLAYERS_FILE, 'south,FW,HRV', 'west,FW,CRO'),
      ...replaceInFile('rates.csv', '48.5', 'many'),
    };

    expect(() => buildEditedSnapshot(edits)).toThrow('Found 4 problem(s)');
  });
});
