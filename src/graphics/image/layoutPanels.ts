import { sumNumbers } from '../../engine/math/arithmetic';
import type { Kit } from '../../types/badge';
import { findFirstFit } from './findFirstFit';
import type { Block, ImageColor, ImageElement, Meter, Rect } from './imageElements';
import type { EntrySection } from './imageEntry';
import { BORDER_WIDTH, getInnerSize, SECTION_GAP } from './imageMetrics';
import { createLabel, createLine, createMeter, createSplitLine, getSpansWidth } from './spans';

export interface PanelContent extends EntrySection {
  headerColor: Extract<ImageColor, 'paper' | 'ink' | 'success' | 'error'>;
  /** Follows the heading in smaller type. It may be empty. */
  caption: string;
  /** Ends the header. Its text may be empty. */
  summary: { text: string; isWarning?: boolean; meter?: Meter };
  kit: Kit;
  emptyText: string;
}

export interface BodyStyle<Panel extends PanelContent = PanelContent> {
  /** A lower bound of the height per entry, which rules a style out before it is measured. */
  minEntryHeight: number;
  /** Measures the body of a panel that has entries. */
  measure: (panel: Panel, width: number) => Block;
}

const HEADER_HEIGHT = 28;
const PADDING = { horizontal: 10, vertical: 3 };
const CHROME_HEIGHT = HEADER_HEIGHT + 2 * (BORDER_WIDTH + PADDING.vertical);
const EMPTY_BODY_HEIGHT = 34;
const METER = { height: 15, maxWidth: 150 };
const HEADING_SHARE = 0.5;

function layoutHeader(panel: PanelContent, width: number): ImageElement[] {
  const { heading, caption, headerColor, summary } = panel;
  const color = headerColor === 'paper' ? 'ink' : 'paper';
  const rect = { x: 0, y: 0, width, height: HEADER_HEIGHT };
  const lineRect = { ...rect, x: PADDING.horizontal, width: width - 2 * PADDING.horizontal };
  const endSpans = [
    ...(summary.meter ? [createMeter(summary.meter, METER.height, METER.maxWidth)] : []),
    createLabel(summary.text, {
      font: 'display',
      fontSize: 20,
      color: summary.isWarning ? 'error' : color,
    }),
  ];
  const maxWidth = lineRect.width - getSpansWidth(endSpans) - PADDING.horizontal;
  const headingSpan = createLabel(heading, {
    font: 'display',
    fontSize: 19,
    color,
    maxWidth: caption ? maxWidth * HEADING_SHARE : maxWidth,
  });
  const captionSpan = createLabel(caption, {
    fontSize: 13,
    color: headerColor === 'paper' ? 'subtleInk' : color,
    maxWidth: maxWidth - headingSpan.width,
  });
  return [
    { type: 'fill', rect: { ...rect, y: HEADER_HEIGHT - 0.5, height: 1.5 }, color: 'ink' },
    ...createSplitLine(lineRect, caption ? [headingSpan, captionSpan] : [headingSpan], endSpans),
  ];
}

function measureEmptyBody(text: string, width: number): Block {
  const label = createLabel(text, { fontSize: 17, color: 'subtleInk', maxWidth: width });
  return {
    width,
    height: EMPTY_BODY_HEIGHT,
    place: (rect) => [createLine(rect, [label], 'center')],
  };
}

/**
 * Stacks panels in area with the first of bodyStyles that fits all of them. The bodies share the
 * spare height, growing by at most maxStretchRatio.
 */
export function layoutPanels<Panel extends PanelContent>(
  panels: readonly Panel[],
  area: Rect,
  bodyStyles: readonly BodyStyle<Panel>[],
  maxStretchRatio = Infinity,
): ImageElement[] {
  const innerWidth = getInnerSize(area).width;
  const bodyWidth = innerWidth - 2 * PADDING.horizontal;
  const bodiesHeight = area.height + SECTION_GAP - panels.length * (CHROME_HEIGHT + SECTION_GAP);
  const sumHeights = (parts: readonly { body: Block }[]): number =>
    sumNumbers(parts.map(({ body }) => body.height));
  const entryCount = sumNumbers(panels.map(({ entries }) => entries.length));
  const parts = findFirstFit(
    bodyStyles.filter(
      ({ minEntryHeight }, index) =>
        minEntryHeight * entryCount <= bodiesHeight || index === bodyStyles.length - 1,
    ),
    (style) =>
      panels.map((panel) => ({
        panel,
        body:
          panel.entries.length === 0
            ? measureEmptyBody(panel.emptyText, bodyWidth)
            : style.measure(panel, bodyWidth),
      })),
    (candidates) =>
      sumHeights(candidates) <= bodiesHeight &&
      candidates.every(({ body }) => body.width <= bodyWidth),
  );
  const stretchRatio = Math.min(maxStretchRatio, bodiesHeight / sumHeights(parts));
  return parts.map(({ panel, body }, index) => {
    const height = body.height * stretchRatio;
    const offset =
      sumHeights(parts.slice(0, index)) * stretchRatio + index * (CHROME_HEIGHT + SECTION_GAP);
    const bodyRect = {
      x: PADDING.horizontal,
      y: HEADER_HEIGHT + PADDING.vertical,
      width: bodyWidth,
      height,
    };
    const paperRect = {
      x: 0,
      y: HEADER_HEIGHT,
      width: innerWidth,
      height: height + 2 * PADDING.vertical,
    };
    return {
      type: 'panel',
      rect: { ...area, y: area.y + offset, height: CHROME_HEIGHT + height },
      fill: panel.headerColor,
      children: [
        { type: 'fill', rect: paperRect, color: 'paper' },
        ...layoutHeader(panel, innerWidth),
        ...body.place(bodyRect),
      ],
    };
  });
}
