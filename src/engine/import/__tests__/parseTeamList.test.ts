import { createRandom } from '../../../../test/syntheticSnapshot';
import { validatePlayerName } from '../../player/customPlayer';
import { MAX_NAME_COUNT, MAX_TEXT_LENGTH, parseTeamList } from '../parseTeamList';

function parseNames(text: string) {
  return parseTeamList(text).entries.map(({ name }) => name);
}

function createNames(count: number) {
  const getLetter = (index: number) => String.fromCharCode(97 + (index % 26));
  return Array.from(
    { length: count },
    (_, index) => `Moss${getLetter(index)}${getLetter(Math.floor(index / 26))}`,
  );
}

describe('names', () => {
  it.each([
    ['lines', 'Al Moss\r\n\r\nBo Hill\n'],
    ['commas', 'Al Moss, Bo Hill.'],
    ['semicolons', 'Al Moss; Bo Hill;'],
    ['slashes', 'Al Moss / Bo Hill'],
    ['dashes', 'Al Moss – Bo Hill'],
    ['tabs', 'Al Moss\tBo Hill'],
    ['bullets', '• Al Moss\n- Bo Hill'],
    ['numbers on one line', '1) Al Moss 2) Bo Hill'],
    ['bare numbers on one line', '10 Al Moss 7 Bo Hill'],
    ['flags on one line', '🇧🇷 Al Moss 🇳🇱 Bo Hill'],
    ['emoji', '⚽️ Al Moss 🔥🔥\n👍🏽 Bo Hill ✅'],
    ['chat formatting', '> *Al Moss*\n> _Bo Hill_'],
    ['chat timestamps', '[10/01/2027, 18:02] Sam: Al Moss\n10/01/2027, 18:03 - Jo: Bo Hill'],
    ['styled letters', '𝐀𝐥 𝐌𝐨𝐬𝐬\nBo Hill'],
    ['notes in brackets', "Al Moss (Day 60', Fox 80'), Bo Hill [late]"],
  ])('reads a list with %s', (_, text) => {
    expect(parseNames(text)).toEqual(['Al Moss', 'Bo Hill']);
  });

  it.each([
    ['صلاح، مرموش؛ تريزيجيه', ['صلاح', 'مرموش', 'تريزيجيه']],
    [
      '三笘 薫、久保建英，フィルジル・ファン・ダイク',
      ['三笘 薫', '久保建英', 'フィルジル・ファン・ダイク'],
    ],
    ['손흥민, 김민재', ['손흥민', '김민재']],
    ['Салах, Ван Дейк и Алиссон', ['Салах', 'Ван Дейк', 'Алиссон']],
    ['ชนาธิป, ธีราทร', ['ชนาธิป', 'ธีราทร']],
    [
      "N'Golo Kanté, Alexander-Arnold, Vini Jr., B. Silva",
      ["N'Golo Kanté", 'Alexander-Arnold', 'Vini Jr.', 'B. Silva'],
    ],
    ['Edwin van der Sar\nNoah\nChris C', ['Edwin van der Sar', 'Noah', 'Chris C']],
  ])('keeps the spelling of %s', (text, expectedNames) => {
    expect(parseNames(text)).toEqual(expectedNames);
  });

  it('puts the given name first when every line is inverted', () => {
    expect(parseNames('Moss, Al\nHill, Bo\nDay, Cy\nFox, Ed')).toEqual([
      'Al Moss',
      'Bo Hill',
      'Cy Day',
      'Ed Fox',
    ]);
  });

  it('keeps a short name that is a position in another language', () => {
    expect(parseNames('Tor\nAl, Kale')).toEqual(['Tor', 'Al', 'Kale']);
  });

  it('merges a repeated name and marks it', () => {
    expect(parseTeamList('Al Moss\nBo Hill\nal moss').entries).toMatchObject([
      { name: 'Al Moss', isRepeated: true },
      { name: 'Bo Hill', isRepeated: false },
    ]);
  });
});

describe('details', () => {
  it('reads numbers, a captain and a substitute', () => {
    expect(
      parseTeamList('1. Dave Smith\n2) Big Tom (c)\nSubs:\n12 - Chris P').entries,
    ).toMatchObject([
      { name: 'Dave Smith', kitNumber: 1, isCaptain: false, isSubstitute: false },
      { name: 'Big Tom', kitNumber: 2, isCaptain: true, isSubstitute: false },
      { name: 'Chris P', kitNumber: 12, isCaptain: false, isSubstitute: true },
    ]);
  });

  it.each([
    '7 Al Moss',
    '#7 Al Moss',
    'No. 7 Al Moss',
    '7: Al Moss',
    '7-Al Moss',
    'Al Moss (7)',
    'Al Moss #7',
    'Al Moss - 7',
    'Al Moss: 7',
    'Al Moss, 7',
    '7️⃣ Al Moss',
    '⑦Al Moss',
    '٧. Al Moss',
  ])('reads the number of %s', (text) => {
    expect(parseTeamList(text).entries).toMatchObject([{ name: 'Al Moss', kitNumber: 7 }]);
  });

  it.each([
    'Al Moss (C)',
    'Al Moss ©️',
    'Al Moss (GK, c)',
    'Al Moss - captain',
    'Al Moss (kaptan)',
    'Al Moss\nCaptain: Al Moss',
  ])('reads the captain of %j', (text) => {
    expect(parseTeamList(text).entries).toMatchObject([{ name: 'Al Moss', isCaptain: true }]);
  });

  it.each([
    'Al Moss (GK)',
    'GK: Al Moss',
    '1 GK Al Moss',
    'Al Moss GK',
    '🧤 Al Moss',
    'Torwart\nAl Moss',
  ])('reads the goalkeeper of %j', (text) => {
    expect(parseTeamList(text).entries).toMatchObject([{ name: 'Al Moss', position: 'GK' }]);
  });

  it.each([
    ['🇧🇷', 'BRA'],
    ['🏴󠁧󠁢󠁳󠁣󠁴󠁿', 'SCO'],
  ])('reads the flag %s', (flag, nationalityCode) => {
    expect(parseTeamList(`${flag} Al Moss`).entries).toMatchObject([
      { name: 'Al Moss', nationalityCode },
    ]);
  });
});

describe('headings', () => {
  it.each([
    '*Subs (2)*',
    'Yedekler:',
    'Suplentes',
    'Reservas',
    'Ersatzbank',
    'REMPLAÇANTS :',
    'Panchina',
    'Wissels',
    'Rezerwowi',
    'Avbytare',
    'Запасные',
    'Запасні',
    'Αναπληρωματικοί',
    'البدلاء:',
    '【控え】',
    '교체 명단',
    '替补：',
    'Cadangan',
    'Dự bị',
    'ตัวสำรอง',
    'Rovers subs:',
  ])('puts the names under %s on the bench', (heading) => {
    expect(parseTeamList(`Al Moss\n${heading}\nBo Hill`).entries).toMatchObject([
      { isSubstitute: false },
      { isSubstitute: true },
    ]);
  });

  it('reads a heading in the middle of a line', () => {
    expect(
      parseTeamList('Moss, Hill. Subs: Day').entries.map(({ isSubstitute }) => isSubstitute),
    ).toEqual([false, false, true]);
  });

  it('reads a heading before a dash', () => {
    expect(parseTeamList('Subs - Moss, Hill').entries).toMatchObject([
      { name: 'Moss', isSubstitute: true },
      { name: 'Hill', isSubstitute: true },
    ]);
  });

  it('excludes only the line below a staff heading', () => {
    expect(parseNames('Manager\nJo Day\nAl Moss')).toEqual(['Al Moss']);
  });

  it('applies a position label only to its own line', () => {
    expect(parseTeamList('GK: Moss\nHill').entries.map(({ position }) => position)).toEqual([
      'GK',
      null,
    ]);
  });

  it('reads a named formation', () => {
    expect(parseTeamList('Rovers (3-5-2): Moss, Hill').formationId).toBe('3-5-2');
  });

  it('infers five a side from five starters and a bench', () => {
    expect(parseTeamList('Aa, Bb, Cc, Dd, Ee\nSubs: Ff').formationId).toBe('1-2-1');
  });

  it('infers the formation from the groups of an eleven', () => {
    const text = 'Aa, Bb, Cc, Dd, Ee; Ff, Gg; Hh, Ii, Jj; Kk';

    expect(parseTeamList(text).formationId).toBe('4-2-3-1');
  });
});

describe('tables', () => {
  it.each([
    ['a spreadsheet', 'Name\tNo\tBorn\nAl Moss\t7\t23.04.2004'],
    ['CSV', 'Name,No,Born\n"Moss, Al",7,04/23/2004'],
    [
      'Markdown',
      '| # | Player | Date of birth |\n|---|---|---|\n| 7 | Al Moss | Apr 23, 2004 (22) |',
    ],
    [
      'an encyclopedia',
      'No.\tPos.\tPlayer\tDate of birth (age)\tCaps\n7\tFW\tAl Moss\t23 April 2004 (age 22)\t31',
    ],
    ['two name columns', 'Vorname;Nachname;Nr.;Geburtsdatum\nAl;Moss;7;23.4.04'],
    ['Japanese headers', '背番号\t名前\t生年月日\n7\tAl Moss\t2004年4月23日'],
    ['rows without a header', '7\tAl Moss\t2004-04-23\t22'],
  ])('reads %s', (_, text) => {
    expect(parseTeamList(text)).toMatchObject({
      entries: [{ name: 'Al Moss', kitNumber: 7, birthDate: '2004-04-23' }],
      unparsedLines: [],
    });
  });

  it('keeps the column indexes when the first cell is empty', () => {
    expect(parseTeamList('No\tName\tNation\n\tAl Moss\tWales').entries).toMatchObject([
      { name: 'Al Moss', kitNumber: null, nationName: 'Wales' },
    ]);
  });

  it('ignores a date that does not exist', () => {
    expect(parseTeamList('Name\tBorn\nAl Moss\t31.02.2004').entries).toMatchObject([
      { birthDate: null },
    ]);
  });
});

describe('unparsed lines', () => {
  it.each([
    'Kick-off 14:30',
    'Who has the kit?',
    'See you all at the ground',
    'https://example.com/team',
    'Coach: Jo Day',
    'Rovers vs United',
    'Team for Saturday',
    '07700900123',
    '14',
  ])('reports %s', (line) => {
    expect(parseTeamList(`${line}\nAl Moss`)).toMatchObject({
      entries: [{ name: 'Al Moss' }],
      unparsedLines: [line],
    });
  });
});

describe('limits', () => {
  it('accepts the maximum number of names', () => {
    expect(parseNames(createNames(MAX_NAME_COUNT).join('\n'))).toHaveLength(MAX_NAME_COUNT);
  });

  it('rejects MAX_NAME_COUNT + 1 names', () => {
    expect(parseTeamList(createNames(MAX_NAME_COUNT + 1).join('\n'))).toMatchObject({
      entries: [],
      error: 'tooManyNames',
    });
  });

  it('rejects hundreds of names on one line', () => {
    expect(parseTeamList(createNames(3 * MAX_NAME_COUNT).join(', ')).error).toBe('tooManyNames');
  });

  it('rejects a text longer than MAX_TEXT_LENGTH', () => {
    expect(parseTeamList('a'.repeat(MAX_TEXT_LENGTH + 1)).error).toBe('tooLong');
  });
});

it('returns only valid names for random text', () => {
  const random = createRandom(17);
  const tokens = [
    'Moss',
    'صلاح',
    '7',
    '2004',
    'GK',
    'Subs',
    'Name',
    '⚽',
    '\u200b',
    '\ud83d',
    ...' \n\t,;:.-()[]|"*',
  ];

  const names = Array.from({ length: 300 }, () =>
    parseNames(Array.from({ length: 25 }, () => random.pickItem(tokens)).join('')),
  ).flat();

  expect(names.filter((name) => validatePlayerName(name) !== null)).toEqual([]);
});
