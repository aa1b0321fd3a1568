import { getRealSnapshot } from '../../../../test/seedDatabase';
import { NATION_CODES_BY_FIFA_CODE } from '../../../data/fifaCodes';
import { isNationCode } from '../../../data/nations';
import { createNationFinder } from '../../../i18n/nationNames';
import { parseTeamList } from '../parseTeamList';

function parseNames(text: string) {
  return parseTeamList(text).entries.map(({ name }) => name);
}

describe('marks', () => {
  it.each([
    'Al Moss (G)',
    'Al Moss (gol)',
    'GOL Al Moss',
    'BR: Al Moss',
    'Al Moss (KL)',
    'GK-Al Moss',
    'Zawodnik\tPozycja\nAl Moss\tBR',
  ])('reads the goalkeeper of %j', (text) => {
    expect(parseTeamList(text).entries).toMatchObject([{ name: 'Al Moss', position: 'GK' }]);
  });

  it('reads (K) as a captain and not as a goalkeeper', () => {
    expect(parseTeamList('Al Moss (K)').entries).toMatchObject([
      { isCaptain: true, position: null },
    ]);
  });

  it.each([
    ['CDM - Al Moss', 'DM'],
    ['CAM Al Moss', 'AM'],
    ['LWB AL MOSS', 'LWB'],
    ['Al Moss (centre-back)', 'CB'],
  ])('reads the role of %s', (text, role) => {
    expect(parseTeamList(text).entries).toMatchObject([{ role }]);
  });

  it.each([
    ['G. Jesus', 'G. Jesus'],
    ['DEL PIERO', 'DEL PIERO'],
    ['Ata Demir', 'Ata Demir'],
    ['cam', 'cam'],
    ['4. Tor', 'Tor'],
  ])('reads %s as a name', (text, expectedName) => {
    expect(parseTeamList(text).entries).toMatchObject([{ name: expectedName, position: null }]);
  });

  it('applies a leading position to its whole line', () => {
    expect(parseTeamList('DF4板倉滉、16 冨安健洋').entries).toMatchObject([
      { name: '板倉滉', kitNumber: 4, position: 'DF' },
      { name: '冨安健洋', kitNumber: 16, position: 'DF' },
    ]);
  });
});

describe('separators', () => {
  it.each([
    ['Moss, Hill e Day; Fox', ['Moss', 'Hill', 'Day', 'Fox']],
    ['Moss and Hill', ['Moss', 'Hill']],
    ['Sallai-Sanchez-Eren', ['Sallai', 'Sanchez', 'Eren']],
    ['٣ـ صلاح و وليد', ['صلاح', 'وليد']],
    ['صلاح ومرموش والشناوي', ['صلاح', 'مرموش', 'الشناوي']],
    ['صلاح، وياسر ووليد', ['صلاح', 'ياسر', 'وليد']],
    ['وسام أبو علي وكايل ووكر', ['وسام أبو علي', 'كايل ووكر']],
    ['武磊和张玉宁和韦世豪', ['武磊', '张玉宁', '韦世豪']],
    ['遠藤航（C）・守田英正・堂安律', ['遠藤航', '守田英正', '堂安律']],
    ['板倉滉 冨安健洋 伊藤洋輝', ['板倉滉', '冨安健洋', '伊藤洋輝']],
    ['김민재 김영권 설영우', ['김민재', '김영권', '설영우']],
  ])('splits %s', (text, expectedNames) => {
    expect(parseNames(text)).toEqual(expectedNames);
  });

  it.each(['Abd-al-Rahman', '冨安 健洋', '트렌트 알렉산더 아놀드'])('keeps %s whole', (name) => {
    expect(parseNames(name)).toEqual([name]);
  });

  it.each(['خالد وليد', 'عمرو وردة', 'بن وايت', 'كريس وود', '山村和也', '和田拓也'])(
    'reads no conjunction in %s',
    (name) => {
      expect(parseNames(name)).toEqual([name]);
    },
  );

  it('reads no conjunction in any local name of the database', () => {
    const names = getRealSnapshot()
      .players.flatMap(({ localNames }) => Object.values(localNames))
      .filter((name) => /[و和]/.test(name));

    expect(new Set(names.map((name) => parseNames(name).length))).toEqual(new Set([1]));
  });

  it('splits at spaces where the lines form a formation', () => {
    const text = 'Raya\nWhite Saliba Gabriel Timber\nRice Eze Merino\nSaka Havertz Trossard';

    expect(parseNames(text)).toHaveLength(11);
  });

  it('keeps full names whose word counts are those of a formation', () => {
    const text = 'Raya\nEdwin van der Sar\nVirgil van Dijk\nAlexis Mac Allister';

    expect(parseNames(text)).toHaveLength(4);
  });
});

describe('text that names no player', () => {
  it.each([
    ['Moss\nOut: Hill, Day', ['Out: Hill, Day']],
    ['Moss\nUnavailable\nHill\nDay', ['Hill', 'Day']],
    ['Moss. All. Conte', ['Allenatore: Conte']],
    ['Moss\nCheers!', ['Cheers!']],
    ['Hi all\nMoss\nThanks lads', ['Hi all', 'Thanks lads']],
    ['Moss\nTeşekkürler', ['Teşekkürler']],
    ['Moss\n#AFC #ARSCHE', ['#AFC #ARSCHE']],
  ])('is reported for %j', (text, unparsedLines) => {
    expect(parseTeamList(text)).toMatchObject({ entries: [{ name: 'Moss' }], unparsedLines });
  });
});

describe('web tables', () => {
  it.each([
    'No.\tPos.\tNation\tPlayer\n21\tMF\t POR\tAl Moss',
    '21\tMF\t POR\tAl Moss',
    '21\tMF\tPortugal POR\tAl Moss',
  ])('reads the FIFA code of %j', (text) => {
    expect(parseTeamList(text).entries).toMatchObject([
      { name: 'Al Moss', position: 'MF', nationalityCode: 'PRT' },
    ]);
  });

  it.each(['Spain\tKepa', 'Kepa\tSpain', '13\tGK\tSpain\tKepa', 'İspanya\tKepa'])(
    "reads the nation's name in %j",
    (text) => {
      expect(parseTeamList(text, createNationFinder('tr')).entries).toMatchObject([
        { name: 'Kepa', nationalityCode: 'ESP' },
      ]);
    },
  );

  it.each([
    ['Jordan\tKepa', ['Jordan', 'Kepa']],
    ['9\tFrance\tFW', ['France']],
  ])('keeps the player who is named like a nation in %j', (text, expectedNames) => {
    const { entries } = parseTeamList(text, createNationFinder('en'));

    expect(entries.map(({ name }) => name)).toEqual(expectedNames);
  });

  it('reads POR as the position in a row that has no other', () => {
    expect(parseTeamList('1\tPOR\tAl Moss').entries).toMatchObject([
      { position: 'GK', nationalityCode: null },
    ]);
  });

  it('maps every FIFA code to a nation', () => {
    expect(
      Object.values(NATION_CODES_BY_FIFA_CODE).filter((code) => !isNationCode(code ?? '')),
    ).toEqual([]);
  });

  it('joins rows that have a line for each cell', () => {
    const text =
      '22\nAl Moss\nGoalkeeper\n15/09/1995 (30)\tSpain\n2\nBo Hill\nCentre-Back\n24/03/2001 (24)\tFrance\nCameroon\t€80.00m';

    expect(parseTeamList(text).entries).toMatchObject([
      { name: 'Al Moss', kitNumber: 22, position: 'GK', birthDate: '1995-09-15' },
      { name: 'Bo Hill', kitNumber: 2, role: 'CB', birthDate: '2001-03-24' },
    ]);
  });

  it('reads positions as headings when a name follows the last', () => {
    expect(
      parseTeamList('Day\nGK\nMoss\nDF\nHill').entries.map(({ position }) => position),
    ).toEqual([null, 'GK', 'DF']);
  });
});
