import { MIN_TOUCH_SIZE, SPACING } from '../../design-system';
import { sumNumbers } from '../../engine/math/arithmetic';
import { estimateTextWidth } from '../../graphics/text/estimateTextWidth';
import { fitTextLines } from '../../graphics/text/fitText';

interface ToolbarLayout {
  fontSize: number;
  items: { lines: string[]; width: number }[];
}

const MIN_SINGLE_LINE_FONT_SIZE = 10;
const MIN_FONT_SIZE = 6;
const FONT_SIZE_STEP = 0.25;

/** Returns the layout with the largest font that fits, or null below minFontSize. */
function findLayout(
  linesByItem: string[][],
  toolbarWidth: number,
  maxFontSize: number,
  minFontSize: number,
): ToolbarLayout | null {
  for (let fontSize = maxFontSize; fontSize >= minFontSize; fontSize -= FONT_SIZE_STEP) {
    const layout = measureItems(linesByItem, fontSize);
    if (sumNumbers(layout.items.map((item) => item.width)) <= toolbarWidth) {
      return layout;
    }
  }
  return null;
}

function measureItems(linesByItem: string[][], fontSize: number): ToolbarLayout {
  const items = linesByItem.map((lines) => ({
    lines,
    width: Math.max(
      MIN_TOUCH_SIZE,
      ...lines.map((line) => estimateTextWidth(line, 'textBold', fontSize) + SPACING.xs),
    ),
  }));
  return { fontSize, items };
}

/** Gives all labels one font size and each the width that it needs, on one line or else on two. */
export function fitToolbarLabels(
  labels: readonly string[],
  toolbarWidth: number,
  maxFontSize: number,
): ToolbarLayout {
  const singleLines = labels.map((label) => [label]);
  const wrappedLines = labels.map(
    (text) =>
      fitTextLines({
        text,
        font: 'textBold',
        maxWidth: MIN_TOUCH_SIZE,
        maxFontSize,
        minFontSize: maxFontSize,
      }).lines,
  );
  return (
    findLayout(singleLines, toolbarWidth, maxFontSize, MIN_SINGLE_LINE_FONT_SIZE) ??
    findLayout(wrappedLines, toolbarWidth, maxFontSize, MIN_FONT_SIZE) ??
    measureItems(wrappedLines, MIN_FONT_SIZE)
  );
}
