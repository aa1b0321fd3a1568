import { sumNumbers } from '../../engine/math/arithmetic';
import type { ImageElement, Rect } from './imageElements';
import { getInnerSize, removeBottom, removeTop, SECTION_GAP } from './imageMetrics';
import { layoutPanels, type PanelContent } from './layoutPanels';
import { LIST_BODIES, MARKER_BODIES } from './panelBodies';
import {
  createLabel,
  createLine,
  createTag,
  createVerdictSpans,
  getSpansWidth,
  SPAN_GAP,
  type Verdict,
} from './spans';

export interface Statistic {
  label: string;
  value: string;
  /** Signed. Null when nothing changed or a side is unknown. */
  difference: string | null;
  /** The earlier value. */
  note: string;
  /** The quota's verdict on value. It is drawn on the same line. */
  verdict?: Verdict;
}

export interface ComparisonContent {
  kind: 'comparison';
  panels: readonly PanelContent[];
  statistics: readonly Statistic[];
}

const STATISTIC = { height: 82, padding: 9, verdictWeight: 1.55 };
const MIN_NOTE_FONT_SIZE = 10;

function layoutStatistic(statistic: Statistic, rect: Rect): ImageElement {
  const { label, value, difference, note, verdict } = statistic;
  const width = getInnerSize(rect).width - 2 * STATISTIC.padding;
  const getRect = (y: number, height: number): Rect => ({ x: STATISTIC.padding, y, width, height });
  const valueSpan = createLabel(value, {
    font: 'display',
    fontSize: 30,
    color: verdict?.isWarning ? 'error' : 'ink',
    maxWidth: width,
  });
  const verdictSpans = verdict
    ? createVerdictSpans(verdict, { fontSize: 15, maxWidth: width - valueSpan.width - SPAN_GAP })
    : [];
  const tags =
    difference === null
      ? []
      : [createTag(difference, { fontSize: 12, color: 'paper', fill: 'ink', maxWidth: width })];
  const noteWidth = width - getSpansWidth(tags) - SPAN_GAP;
  const noteSpan = createLabel(note, { fontSize: 13, color: 'subtleInk', maxWidth: noteWidth });
  // A long difference, such as "−48,5 Mio. €", replaces the note.
  const noteSpans = tags.length > 0 && noteSpan.fontSize < MIN_NOTE_FONT_SIZE ? [] : [noteSpan];
  return {
    type: 'panel',
    rect,
    fill: 'paper',
    children: [
      createLine(getRect(5, 16), [
        createLabel(label, { font: 'display', fontSize: 13, color: 'subtleInk', maxWidth: width }),
      ]),
      createLine(getRect(21, 33), [valueSpan, ...verdictSpans]),
      createLine(getRect(55, 18), [...tags, ...noteSpans]),
    ],
  };
}

export function layoutComparison(
  { panels, statistics }: ComparisonContent,
  area: Rect,
): ImageElement[] {
  const row = removeTop(area, area.height - STATISTIC.height);
  const sumWeights = (items: readonly Statistic[]): number =>
    sumNumbers(items.map(({ verdict }) => (verdict ? STATISTIC.verdictWeight : 1)));
  const unitWidth = (row.width + SECTION_GAP) / sumWeights(statistics);
  return [
    ...layoutPanels(panels, removeBottom(area, STATISTIC.height + SECTION_GAP), [
      ...MARKER_BODIES,
      ...LIST_BODIES,
    ]),
    ...statistics.map((statistic, index) =>
      layoutStatistic(statistic, {
        ...row,
        x: row.x + unitWidth * sumWeights(statistics.slice(0, index)),
        width: unitWidth * sumWeights([statistic]) - SECTION_GAP,
      }),
    ),
  ];
}
