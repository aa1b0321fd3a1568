import { clampNumber } from '../../engine/math/arithmetic';
import type { Block } from './imageElements';
import { MIN_PITCH_NAME_FONT_SIZE } from './imageMetrics';
import type { BodyStyle, PanelContent } from './layoutPanels';
import { measureCenteredGrid, measureGrids } from './measureGrids';
import {
  getListStyles,
  measureLists,
  REGULAR_FONT_SIZE,
  ROW_HEIGHT_RATIO,
  type ListColors,
} from './measureList';
import { measureMarker } from './measureMarker';
import { measureEntryRow, SHIRT_ROW_HEIGHT_RATIO } from './measureShirtRow';

export const PANEL_COLORS: ListColors = { name: 'ink', detail: 'subtleInk', number: 'errorText' };

const MAX_FONT_SIZE = 22;
const MARKER = {
  shirtSizes: [96, 80, 68, 60, 54, 48, 44, 40, 36],
  columnCounts: [3, 4, 5, 6],
  fontRatio: 0.28,
};
const MAX_LIMIT_WITH_EMPTY_SHIRTS = 4;
const SHIRT_ROW = { fontSizes: [20, 18, 17, 16, 15, 14, REGULAR_FONT_SIZE], columnCounts: [2, 3] };
const LIST_COLUMN_COUNTS = [1, 2, 3, 5];

/** One empty shirt for each empty cell of the panel's meter, unless the meter is long. */
function measureEmptyShirts({ summary }: PanelContent, size: number): Block[] {
  const cells = summary.meter?.cells ?? [];
  if (cells.length > MAX_LIMIT_WITH_EMPTY_SHIRTS) {
    return [];
  }
  return cells
    .filter((cell) => cell === 'empty')
    .map(() => ({
      width: size,
      height: size,
      createElements: ({ x, y, width }) => [
        { type: 'emptyShirt', rect: { x: x + (width - size) / 2, y, width: size, height: size } },
      ],
    }));
}

/** Shirts above names, from the largest. */
export const MARKER_BODIES: readonly BodyStyle[] = MARKER.shirtSizes.flatMap((shirtSize) => {
  const fontSize = clampNumber(
    shirtSize * MARKER.fontRatio,
    MIN_PITCH_NAME_FONT_SIZE,
    MAX_FONT_SIZE,
  );
  const style = { shirtSize, fontSize, detailPosition: 'below', hasPlates: false } as const;
  return MARKER.columnCounts.map((columnCount): BodyStyle => ({
    minEntryHeight: (shirtSize + fontSize) / columnCount,
    measureBodies: (panels) =>
      panels.map((panel) =>
        measureCenteredGrid(
          [
            ...panel.entries.map((entry) => measureMarker(entry, { ...style, kit: panel.kit })),
            ...measureEmptyShirts(panel, shirtSize),
          ],
          columnCount,
        ),
      ),
  }));
});

/** Shirts beside names, with the details on a second line, from the largest. */
export const SHIRT_ROW_BODIES: readonly BodyStyle[] = SHIRT_ROW.fontSizes.flatMap((fontSize) =>
  SHIRT_ROW.columnCounts.map((columnCount): BodyStyle => ({
    minEntryHeight: (fontSize * SHIRT_ROW_HEIGHT_RATIO) / columnCount,
    measureBodies: (panels) =>
      measureGrids(
        panels.map(({ entries, kit }) =>
          entries.map((entry) => measureEntryRow(entry, { kit, fontSize }, PANEL_COLORS)),
        ),
        columnCount,
      ),
  })),
);

/** One line an entry, from the largest type. Each size is tried with the fewest columns first. */
export const LIST_BODIES: readonly BodyStyle[] = getListStyles(MAX_FONT_SIZE).flatMap((style) =>
  LIST_COLUMN_COUNTS.map((maxColumnCount): BodyStyle => ({
    minEntryHeight:
      style.content === 'names' ? 0 : (style.fontSize * ROW_HEIGHT_RATIO) / maxColumnCount,
    measureBodies: (panels, width) =>
      measureLists(
        panels.map(({ entries }) => entries),
        { width, style, colors: PANEL_COLORS, maxColumnCount },
      ),
  })),
);
