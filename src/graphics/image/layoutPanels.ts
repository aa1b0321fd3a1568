import { clampNumber, sumNumbers } from '../../engine/math/arithmetic';
import { fitNameLabel } from '../pitch/fitNameLabel';
import { getMarkerHeight } from '../pitch/markerMetrics';
import { formatMarkerDetail, type ImageEntry } from './imageEntry';
import { BORDER_WIDTH, CONTENT_WIDTH, MIN_NAME_FONT_SIZE, SECTION_GAP } from './imageMetrics';
import { layoutLists, LIST, type ListLayout } from './layoutLists';
import { packRows } from './packRows';

export const PANEL = { headerHeight: 42, padding: 10, verticalPadding: 4 } as const;
export const PANEL_BODY_WIDTH = CONTENT_WIDTH - 2 * (BORDER_WIDTH + PANEL.padding);

const PANEL_CHROME_HEIGHT = PANEL.headerHeight + 2 * (BORDER_WIDTH + PANEL.verticalPadding);
const EMPTY_BODY_HEIGHT = 36;
const COLUMN_COUNTS = [3, 4, 5, 6];
const SHIRT_SIZE = { max: 104, min: 34, step: 2 };
export const MARKER_GAP = 5;
/** Reserves width for the flag and the status icon beside the shirt. */
const MIN_WIDTH_TO_SHIRT_RATIO = 1.4;

export interface MarkerGrid {
  kind: 'markers';
  rows: ImageEntry[][];
  /** Empty shirts that end the row. */
  openCount: number;
  shirtSize: number;
  fontSize: number;
  labelWidth: number;
  markerHeight: number;
}

type PanelBody = MarkerGrid | (ListLayout & { kind: 'list' });

export interface PanelLayout {
  height: number;
  body: PanelBody;
}

export interface PanelContent {
  entries: readonly ImageEntry[];
  /** Unused capacity, which is drawn when it fits on one row with the entries. */
  openCount: number;
}

type Groups = readonly PanelContent[];

/** Balances the rows: six entries in five columns become two rows of three. */
function createGrid(
  { entries, openCount }: PanelContent,
  maxColumnCount: number,
  shirtSize: number,
): MarkerGrid {
  const shownOpenCount = entries.length + openCount <= maxColumnCount ? openCount : 0;
  const shirtCount = Math.max(entries.length + shownOpenCount, 1);
  const columnCount = Math.ceil(shirtCount / Math.ceil(shirtCount / maxColumnCount));
  const fontSize = clampNumber(shirtSize * 0.28, MIN_NAME_FONT_SIZE + 1, 24);
  const hasDetailLine = entries.some(({ details }) => details.length > 0);
  return {
    kind: 'markers',
    rows: packRows(entries, {
      getSize: () => 1,
      rowSize: columnCount,
      maxRowCount: Infinity,
      overflowLabelSize: 0,
    }).rows,
    openCount: shownOpenCount,
    shirtSize,
    fontSize,
    labelWidth: PANEL_BODY_WIDTH / Math.max(columnCount, 3) - MARKER_GAP,
    markerHeight: getMarkerHeight({ shirtSize, fontSize, hasDetailLine }),
  };
}

function getBodyHeight(body: PanelBody): number {
  const rowHeight = body.kind === 'list' ? LIST.rowHeight : body.markerHeight + MARKER_GAP;
  return body.rows.length === 0 ? EMPTY_BODY_HEIGHT : body.rows.length * rowHeight;
}

function isLegible({ rows, shirtSize, fontSize, labelWidth }: MarkerGrid): boolean {
  return (
    labelWidth >= shirtSize * MIN_WIDTH_TO_SHIRT_RATIO &&
    rows.flat().every(
      (entry) =>
        fitNameLabel({
          name: entry.name,
          detail: formatMarkerDetail(entry),
          hasDetailLine: true,
          maxWidth: labelWidth,
          fontSize,
          minFontSize: MIN_NAME_FONT_SIZE,
        }).nameFontSize >= MIN_NAME_FONT_SIZE,
    )
  );
}

function findLargestGrids(groups: Groups, bodiesHeight: number): MarkerGrid[] | null {
  for (let size = SHIRT_SIZE.max; size >= SHIRT_SIZE.min; size -= SHIRT_SIZE.step) {
    for (const columnCount of COLUMN_COUNTS) {
      const grids = groups.map((group) => createGrid(group, columnCount, size));
      if (sumNumbers(grids.map(getBodyHeight)) <= bodiesHeight && grids.every(isLegible)) {
        return grids;
      }
    }
  }
  return null;
}

function createLists(groups: Groups, bodiesHeight: number): PanelBody[] {
  const emptyHeight =
    groups.filter(({ entries }) => entries.length === 0).length * EMPTY_BODY_HEIGHT;
  const maxRowCount = Math.floor((bodiesHeight - emptyHeight) / LIST.rowHeight);
  return layoutLists(
    groups.map(({ entries }) => entries),
    PANEL_BODY_WIDTH,
    maxRowCount,
  ).map((list) => ({
    ...list,
    kind: 'list',
  }));
}

/** Stacks one panel a group to fill height: as shirts while they stay legible, then as lists. */
export function layoutPanels(groups: Groups, height: number): PanelLayout[] {
  const bodiesHeight = height + SECTION_GAP - groups.length * (PANEL_CHROME_HEIGHT + SECTION_GAP);
  const bodies = findLargestGrids(groups, bodiesHeight) ?? createLists(groups, bodiesHeight);
  const stretchRatio = bodiesHeight / sumNumbers(bodies.map(getBodyHeight));
  return bodies.map((body) => ({
    body,
    height: PANEL_CHROME_HEIGHT + getBodyHeight(body) * stretchRatio,
  }));
}
