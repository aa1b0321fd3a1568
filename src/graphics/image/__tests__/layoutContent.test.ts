import fc from 'fast-check';

import { FORMATIONS } from '../../../data/formations';
import { PITCH_STYLES } from '../../../data/pitchStyles';
import { sumNumbers } from '../../../engine/math/arithmetic';
import { layoutMarkers } from '../../pitch/layoutMarkers';
import type { ImageEntry } from '../imageEntry';
import { BORDER_WIDTH, CONTENT_WIDTH, MIN_NAME_FONT_SIZE, SECTION_GAP } from '../imageMetrics';
import { layoutBench, MIN_PITCH_HEIGHT } from '../layoutBench';
import { estimateEntryWidth, layoutLists } from '../layoutLists';
import { layoutPanels } from '../layoutPanels';

const CONTENT_HEIGHT = 549;
const PANELS_HEIGHT = 450;

function buildEntries(count: number, overrides: Partial<ImageEntry> = {}): ImageEntry[] {
  return Array.from({ length: count }, (_, index) => ({
    id: `player-${index}`,
    name: 'Halvorsen',
    kitNumber: 21,
    isGoalkeeper: false,
    isCaptain: false,
    status: 'none',
    flagCode: 'NOR',
    details: ['FW', '26'],
    ...overrides,
  }));
}

const entryList = fc
  .array(fc.constantFrom('Son', 'Halvorsen', 'Alexander-Arnold', 'Vanja Milinković-Savić'), {
    maxLength: 60,
    size: 'max',
  })
  .map((names) => names.flatMap((name) => buildEntries(1, { name })));
const entryLists = fc.tuple(entryList, entryList);

describe('layoutLists', () => {
  it('shows or counts every entry', () => {
    fc.assert(
      fc.property(entryLists, (lists) => {
        const layouts = layoutLists(lists, CONTENT_WIDTH, 6);

        expect(layouts.map(({ rows, hiddenCount }) => rows.flat().length + hiddenCount)).toEqual(
          lists.map((entries) => entries.length),
        );
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('gives each entry the width that it needs', () => {
    fc.assert(
      fc.property(entryList, (entries) => {
        const [{ rows, columnWidth }] = layoutLists([entries], CONTENT_WIDTH, 6);

        expect(
          rows
            .flat()
            .filter((cell) => estimateEntryWidth(cell.entry) > cell.columnSpan * columnWidth),
        ).toEqual([]);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it('leaves the last cell of a cut list for the overflow label', () => {
    const [{ rows, hiddenCount }] = layoutLists([buildEntries(20)], CONTENT_WIDTH, 2);

    expect([rows.map((row) => row.length), hiddenCount]).toEqual([[4, 3], 13]);
  });

  it('cuts the longer list first', () => {
    const [, shortList] = layoutLists([buildEntries(40), buildEntries(4)], CONTENT_WIDTH, 6);

    expect(shortList.hiddenCount).toBe(0);
  });
});

describe('layoutBench', () => {
  it('gives the pitch the whole height when there is no bench', () => {
    expect(layoutBench([], CONTENT_HEIGHT).pitchHeight).toBe(CONTENT_HEIGHT);
  });

  it('keeps the minimum pitch height under a bench of any size', () => {
    const { pitchHeight } = layoutBench([buildEntries(90), buildEntries(30)], CONTENT_HEIGHT);

    expect(pitchHeight).toBeGreaterThanOrEqual(MIN_PITCH_HEIGHT);
  });

  it('gives the space of hidden details and flags to the pitch', () => {
    const bareEntries = buildEntries(15, { details: [], flagCode: null });

    expect(layoutBench([bareEntries], CONTENT_HEIGHT).pitchHeight).toBeGreaterThan(
      layoutBench([buildEntries(15)], CONTENT_HEIGHT).pitchHeight,
    );
  });

  it.each(['stripes', 'stadium'])(
    'keeps names legible in every formation on the smallest %s pitch',
    (id) => {
      const fontSizes = FORMATIONS.map(
        (formation) =>
          layoutMarkers({
            formation,
            pitchStyle: PITCH_STYLES.find((style) => style.id === id),
            width: CONTENT_WIDTH - 2 * BORDER_WIDTH,
            height: MIN_PITCH_HEIGHT - 2 * BORDER_WIDTH,
            hasDetailLine: true,
            hasBackupLine: true,
            minFontSize: MIN_NAME_FONT_SIZE,
          }).fontSize,
      );

      expect(Math.min(...fontSizes)).toBeGreaterThanOrEqual(MIN_NAME_FONT_SIZE);
    },
  );
});

describe('layoutPanels', () => {
  const toContent = (entries: ImageEntry[]) => ({ entries, openCount: 0 });

  it('completes a short row with the unused capacity', () => {
    const groups = [toContent(buildEntries(10)), { entries: buildEntries(1), openCount: 3 }];

    expect(layoutPanels(groups, PANELS_HEIGHT)[1].body).toMatchObject({ openCount: 3 });
  });

  it('fills the height exactly', () => {
    fc.assert(
      fc.property(entryLists, (groups) => {
        const heights = layoutPanels(groups.map(toContent), PANELS_HEIGHT).map(
          ({ height }) => height,
        );

        expect(sumNumbers(heights) + SECTION_GAP).toBeCloseTo(PANELS_HEIGHT);
      }),
      { seed: 1, numRuns: 30 },
    );
  });

  it.each([
    [10, 'markers'],
    [36, 'list'],
  ])('shows %i and 4 players as %s', (count, expectedKind) => {
    const [{ body }] = layoutPanels(
      [buildEntries(count), buildEntries(4)].map(toContent),
      PANELS_HEIGHT,
    );

    expect(body.kind).toBe(expectedKind);
  });

  it('uses fewer columns rather than shrink a long name', () => {
    const [{ body }] = layoutPanels(
      [buildEntries(12, { name: 'Papastathopoulos' })].map(toContent),
      300,
    );

    expect(body.rows[0]).toHaveLength(4);
  });
});
