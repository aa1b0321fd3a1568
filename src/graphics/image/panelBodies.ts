import { clampNumber } from '../../engine/math/arithmetic';
import { createRange } from '../pitch/groundPaths';
import type { Block } from './imageElements';
import { MIN_PITCH_NAME_FONT_SIZE } from './imageMetrics';
import type { BodyStyle, PanelContent } from './layoutPanels';
import {
  createListStyles,
  getListStyles,
  measureList,
  REGULAR_FONT_SIZE,
  ROW_HEIGHT_RATIO,
  type ListColors,
  type ListStyle,
} from './measureList';
import { measureMarker } from './measureMarker';

export const PANEL_COLORS: ListColors = { name: 'ink', detail: 'subtleInk', number: 'errorText' };

const SHIRT_SIZES = [96, 80, 68, 60, 54, 48, 44, 40, 36];
const SHIRT_COLUMN_COUNTS = createRange(4, 3);
const MAX_LIST_FONT_SIZE = 22;
const MARKER_GAP = 5;

/** Balances the rows: six entries in five columns become two rows of three. */
function measureShirtGrid(
  { entries, kit }: PanelContent,
  shirtSize: number,
  maxColumnCount: number,
): Block {
  const fontSize = clampNumber(shirtSize * 0.28, MIN_PITCH_NAME_FONT_SIZE, 22);
  const markers = entries.map((entry) =>
    measureMarker(entry, { kit, shirtSize, fontSize, detailPosition: 'below', hasPlates: false }),
  );
  const rowCount = Math.ceil(markers.length / maxColumnCount);
  const columnCount = Math.ceil(markers.length / rowCount);
  const markerHeight = Math.max(...markers.map(({ height }) => height));
  return {
    width: columnCount * (Math.max(...markers.map(({ width }) => width)) + MARKER_GAP),
    height: rowCount * (markerHeight + MARKER_GAP),
    place(rect) {
      const width = rect.width / columnCount;
      const gap = (rect.height - rowCount * markerHeight) / (rowCount + 1);
      return markers.flatMap((marker, index) => {
        const row = Math.floor(index / columnCount);
        const emptyCount = Math.max(0, (row + 1) * columnCount - markers.length);
        return marker.place({
          x: rect.x + ((index % columnCount) + emptyCount / 2) * width,
          y: rect.y + gap + row * (markerHeight + gap),
          width,
          height: markerHeight,
        });
      });
    },
  };
}

/** Shirts above names, from the largest. */
export const SHIRT_BODIES: readonly BodyStyle[] = SHIRT_SIZES.flatMap((shirtSize) =>
  SHIRT_COLUMN_COUNTS.map((columnCount) => ({
    minEntryHeight: (shirtSize + MIN_PITCH_NAME_FONT_SIZE + MARKER_GAP) / columnCount,
    measure: (panel) => measureShirtGrid(panel, shirtSize, columnCount),
  })),
);

/** Each style takes the fewest of columnCounts that fits the height. */
function createListBodies(
  styles: readonly ListStyle[],
  columnCounts: readonly number[],
): BodyStyle[] {
  return styles.flatMap((style) =>
    columnCounts.map((maxColumnCount) => ({
      minEntryHeight:
        style.content === 'names' ? 0 : (style.fontSize * ROW_HEIGHT_RATIO) / maxColumnCount,
      measure: ({ entries }, width) =>
        measureList(entries, { width, style, colors: PANEL_COLORS, maxColumnCount }),
    })),
  );
}

/** Lists, from the largest. */
export const LIST_BODIES: readonly BodyStyle[] = createListBodies(
  getListStyles(MAX_LIST_FONT_SIZE),
  [1, 2, 3, 5],
);

/** Full names line up across panels in two columns, which more columns of uneven width do not. */
export const TWO_COLUMN_BODIES: readonly BodyStyle[] = createListBodies(
  createListStyles('details', MAX_LIST_FONT_SIZE, REGULAR_FONT_SIZE),
  [2],
);
