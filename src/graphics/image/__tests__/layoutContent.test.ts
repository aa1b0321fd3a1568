import {
  buildMember,
  buildPlayer,
  buildPlayers,
  buildRule,
  buildSquad,
} from '../../../../test/builders';
import {
  findPitch,
  flattenElements,
  getLineTexts,
  layoutImage,
} from '../../../../test/imageLayout';
import {
  addTransfers,
  applyImagePrefs,
  buildFortyPlayerSquad,
  buildLongNameSquad,
} from '../../../../test/scenes/exportSquads';
import { buildClubSquad } from '../../../../test/seedDatabase';
import type { Squad } from '../../../types/squad';
import type { Transfer } from '../../../types/transfer';
import type { ImageElement } from '../imageElements';
import { getCanvas } from '../imageMetrics';

function getNameLines(elements: readonly ImageElement[]) {
  return flattenElements(elements).filter(
    (element) => element.type === 'line' && element.spans.some((span) => 'playerId' in span),
  );
}

function getBottom({ rect }: ImageElement) {
  return rect.y + rect.height;
}

function buildSigning(name: string, terms: Partial<Transfer> = {}) {
  const fee = { cents: 2_400_000_000, currencyCode: 'EUR' };
  const transfer = {
    direction: 'in',
    kind: 'permanent',
    fee,
    clubName: null,
    ...terms,
  } as Transfer;
  return buildMember({ player: buildPlayer({ id: name }), transfer });
}

describe('the line-up', () => {
  it('sums the two foreign limits when young players fill open foreign places', () => {
    const bench = buildPlayers(3, 'young', { nationalityCode: 'BRA', birthDate: '2008-01-01' });
    const foreignRule = buildRule({ foreignMax: 10, youngForeignMax: 2 });

    const lineTexts = getLineTexts(layoutImage({ squad: buildSquad({ bench, foreignRule }) }));

    expect(lineTexts.join()).toMatch(/Within the quota\s·\sForeign \+ Young foreign\s3\/12/);
  });

  it('lists the uncounted bench players under their status', () => {
    const bench = [
      buildMember({ player: buildPlayer({ id: 'Benali' }), status: 'outgoing' }),
      buildMember({ player: buildPlayer({ id: 'Soylu' }), status: 'outOfSquad' }),
      buildPlayer({ id: 'Erdem' }),
    ];

    expect(getLineTexts(layoutImage({ squad: buildSquad({ bench }) })).slice(-6)).toEqual([
      'SUBSTITUTES',
      'Erdem 30',
      'OUTGOING',
      'Benali 30',
      'OUT OF SQUAD',
      'Soylu 30',
    ]);
  });

  it.each(['post', 'story', 'wide'] as const)('has a pitch taller than wide as a %s', (format) => {
    const { rect } = findPitch(layoutImage({ squad: buildClubSquad('fenerbahce'), format }));

    expect(rect.height).toBeGreaterThan(rect.width);
  });

  it('has a pitch taller than wide with long names', () => {
    const { rect } = findPitch(layoutImage({ squad: buildLongNameSquad() }));

    expect(rect.height).toBeGreaterThan(rect.width);
  });

  it.each([6, 9, 12, 17, 20, 29])('fills the side column with a bench of %i', (count) => {
    const elements = layoutImage({ squad: buildSquad({ bench: buildPlayers(count) }) });

    const benchBottom = Math.max(...getNameLines(elements).map(getBottom));

    expect(benchBottom / getBottom(findPitch(elements))).toBeGreaterThan(0.95);
  });

  describe('with a bench too short for a column', () => {
    const outgoingMember = buildMember({
      player: buildPlayer({ id: 'Benali' }),
      status: 'outgoing',
    });
    const squad = buildSquad({ bench: [outgoingMember, buildPlayer({ id: 'Erdem' })] });

    it('puts the bench below the pitch', () => {
      const elements = layoutImage({ squad });

      expect(getNameLines(elements)[0].rect.y).toBeGreaterThan(getBottom(findPitch(elements)));
    });

    it('keeps the details of the bench', () => {
      const elements = layoutImage({
        squad: buildSquad({ bench: buildPlayers(3) }),
        language: 'ar',
      });

      expect(getLineTexts(elements).at(-1)).toContain('30');
    });

    it('has a pitch no wider than tall', () => {
      const { rect } = findPitch(layoutImage({ squad }));

      expect(rect.width).toBeLessThanOrEqual(rect.height);
    });
  });

  it('puts a bench of 29 beside the team sheet', () => {
    const lines = getNameLines(layoutImage({ squad: buildFortyPlayerSquad(), format: 'wide' }));

    const { x, width } = lines[0].rect;

    expect(lines[11].rect.x).toBeGreaterThan(x + width);
  });

  it('gives the headings of a narrow bench column one size', () => {
    const bench = [
      ...buildPlayers(8),
      buildMember({ player: buildPlayer({ id: 'Benali' }), status: 'outgoing' }),
      buildMember({ player: buildPlayer({ id: 'Soylu' }), status: 'outOfSquad' }),
    ];
    const elements = layoutImage({ squad: buildSquad({ bench }), language: 'el' });

    const fontSizes = elements
      .slice(elements.indexOf(findPitch(elements)))
      .flatMap((element) => (element.type === 'line' ? element.spans : []))
      .filter((span) => span.type === 'text' && span.font === 'display')
      .map(({ fontSize }) => fontSize);

    expect(fontSizes).toEqual([fontSizes[0], fontSizes[0], fontSizes[0]]);
  });

  it("marks the status of a slot's backup", () => {
    const squad = buildSquad({
      starters: buildPlayers(1),
      bench: [buildMember({ player: buildPlayer({ id: 'Benali' }), status: 'outgoing' })],
      backupIdsBySlotIndex: { 0: ['Benali'] },
    });

    const [, backupLine] = getNameLines([findPitch(layoutImage({ squad }))]);

    expect(backupLine.spans).toMatchObject([{ text: 'Benali' }, { status: 'outgoing' }]);
  });

  it('gives an Arabic name a taller plate', () => {
    const starters = ['صلاح', 'Salah'].map((shirtName) =>
      buildMember({ player: buildPlayer({ id: shirtName }), shirtName }),
    );

    const [arabicLine, latinLine] = getNameLines(layoutImage({ squad: buildSquad({ starters }) }));

    expect(arabicLine.rect.height).toBeGreaterThan(latinLine.rect.height);
  });

  it('shows the quota while a rule is on', () => {
    const texts = getLineTexts(layoutImage({ squad: buildSquad({ foreignCount: 11 }) }));

    expect(texts).toContain('1 over the quota · Foreign\u00a011/10 · Young foreign\u00a00/4');
  });

  it('draws no empty shirt for five a side', () => {
    const squad = buildSquad({ formationId: '1-2-1', starters: buildPlayers(3) });

    const types = flattenElements(layoutImage({ squad })).map(({ type }) => type);

    expect(types).not.toContain('emptyShirt');
  });

  it('uses a shirt name', () => {
    const squad = buildSquad({ starters: [buildMember({ shirtName: 'The Wall' })] });

    expect(getLineTexts(layoutImage({ squad }))).toContain('The Wall 30');
  });

  it('drops the details of a long bench, and keeps its signing mark', () => {
    const squad = buildSquad({
      bench: [...buildPlayers(28, 'long substitute'), buildSigning('Okonjo')],
    });

    expect(getLineTexts(layoutImage({ squad }))).toContain('– Okonjo NEW');
  });
});

describe('the depth chart', () => {
  const squad = buildSquad({
    starters: buildPlayers(11),
    bench: [
      ...buildPlayers(3, 'keeper'),
      buildMember({ player: buildPlayer({ id: 'Benali' }), status: 'injured' }),
    ],
    backupIdsBySlotIndex: { 0: ['keeper-2', 'keeper-3', 'keeper-1'], 2: ['Benali'] },
  });
  const getCardTexts = (slotIndex: number) =>
    getLineTexts([findPitch(layoutImage({ squad, kind: 'depthChart' })).children[slotIndex]]);

  it('names every backup in order under the starter', () => {
    expect(getCardTexts(0)).toEqual(['GK', 'player-1', 'keeper-2', 'keeper-3', 'keeper-1']);
  });

  it('says when a slot has no backup', () => {
    expect(getCardTexts(1)).toEqual(['LB', 'player-2', 'No cover']);
  });

  it('says that an injured backup is no cover', () => {
    expect(getCardTexts(2)).toEqual(['CB', 'player-3', 'Benali', 'No cover']);
  });
});

describe('the foreign players image', () => {
  const getTexts = (squad: Squad) => getLineTexts(layoutImage({ squad, kind: 'foreign' }));

  it.each([
    ['Transfer plan', 'Foreign players · Galatasaray'],
    ['Galatasaray 2027', 'Foreign players'],
  ])('gives a club squad named %s the subtitle %s', (name, expectedSubtitle) => {
    const [, subtitle] = getTexts(buildClubSquad('galatasaray', { name }));

    expect(subtitle).toBe(expectedSubtitle);
  });

  describe('of one foreign player under a limit of three', () => {
    const squad = buildClubSquad('barcelona');

    it('draws two empty shirts', () => {
      const elements = flattenElements(layoutImage({ squad, kind: 'foreign' }));

      expect(elements.filter(({ type }) => type === 'emptyShirt')).toHaveLength(2);
    });

    it('lists the domestic players with their details', () => {
      expect(getTexts(squad)).toContain('8 Pedri DM · 23');
    });

    it('has no tag with the bare limit', () => {
      expect(getTexts(squad)).not.toContain('3');
    });
  });

  it('counts the domestic players on a hidden bench', () => {
    const squad = buildSquad({ bench: buildPlayers(2), foreignRule: buildRule() });

    expect(getTexts(applyImagePrefs(squad, { showSubs: false }))).toContain(
      'DOMESTIC · 2 · +2 on the bench',
    );
  });
});

describe('the squad list', () => {
  it('groups the players by position', () => {
    const bench = [
      buildPlayer({ id: 'Okonjo', position: 'FW' }),
      buildPlayer({ id: 'Erdem', position: 'GK' }),
    ];

    const texts = getLineTexts(layoutImage({ squad: buildSquad({ bench }), kind: 'squadList' }));

    expect(texts.filter((text) => /GOALKEEPERS|FORWARDS|Okonjo|Erdem/.test(text))).toEqual([
      'GOALKEEPERS',
      '– Erdem 30',
      'FORWARDS',
      '– Okonjo 30',
    ]);
  });

  it("names the club of a national team's player", () => {
    const squad = buildSquad({
      bench: [buildPlayer({ id: 'Okonjo', clubName: 'Nordvik' })],
      sourceTeam: { kind: 'nationalTeam', id: 'england', nationCode: 'ENG' },
    });

    const texts = getLineTexts(layoutImage({ squad, kind: 'squadList' }));

    expect(texts.join('|')).toContain('Okonjo|30 · Nordvik');
  });

  it('aligns the columns of all panels', () => {
    const squad = buildClubSquad('fenerbahce');

    const nameLines = getNameLines(layoutImage({ squad, kind: 'squadList', format: 'story' }));

    expect(new Set(nameLines.map(({ rect }) => rect.x)).size).toBe(2);
  });
});

describe('the transfer image', () => {
  it("names a signing's club in the image's language", () => {
    const player = buildPlayer({ clubName: 'Arsenal', clubLocalNames: { ru: 'Арсенал' } });
    const bench = [{ ...buildSigning('Saka', { clubName: 'Arsenal' }), player }];

    const elements = layoutImage({
      squad: buildSquad({ bench }),
      kind: 'transfers',
      language: 'ru',
    });

    expect(getLineTexts(elements).join()).toContain('Арсенал');
  });

  const getTexts = (...bench) =>
    getLineTexts(layoutImage({ squad: buildSquad({ bench }), kind: 'transfers' }));

  it('shows the other club', () => {
    expect(getTexts(buildSigning('Okonjo', { clubName: 'Nordvik' }))).toContain(
      'MF · 30 · from Nordvik',
    );
  });

  it('marks a loan', () => {
    expect(getTexts(buildSigning('Okonjo', { kind: 'loan', fee: null }))).toContain('LOAN');
  });

  it('says how many fees the net spend leaves out', () => {
    const texts = getTexts(buildSigning('Okonjo'), buildSigning('Erdem', { fee: null }));

    expect(texts.join('|')).toContain('NET SPEND|€24M|Leaves out 1 unknown fee');
  });

  it('shows no net spend of zero when every fee is unknown', () => {
    expect(getTexts(buildSigning('Erdem', { fee: null })).join('|')).toContain('NET SPEND|?');
  });

  it.each(['post', 'story'] as const)('fills a %s with a single move', (format) => {
    const squad = buildSquad({ bench: [buildSigning('Okonjo')] });
    const { column } = getCanvas(format);

    const lastPanel = layoutImage({ squad, kind: 'transfers', format }).at(-1);

    expect(getBottom(lastPanel)).toBeCloseTo(column.y + column.height);
  });

  it('keeps the other club of all 24 moves', () => {
    const squad = addTransfers(buildClubSquad('liverpool'), buildClubSquad('real-madrid'), 12, 12);

    const texts = getLineTexts(layoutImage({ squad, kind: 'transfers' }));

    expect(texts.filter((text) => / (from|to) /.test(text))).toHaveLength(24);
  });
});

it('puts the verdict of a comparison beside the new count', () => {
  const baseSquad = buildSquad({ foreignCount: 14, youngForeignCount: 1 });
  const squad = buildSquad({ foreignCount: 9, youngForeignCount: 5 });

  const texts = getLineTexts(layoutImage({ squad, baseSquad, kind: 'comparison' }));

  expect(texts.slice(-2)).toEqual(['9+5 Within the quota', '−1 Was 14+1']);
});

it('says when the foreign count of a comparison is unchanged', () => {
  const squad = buildSquad({ foreignCount: 9 });

  const texts = getLineTexts(layoutImage({ squad, kind: 'comparison' }));

  expect(texts.slice(-2)).toEqual(['9+0 Within the quota', 'No change']);
});
