import { sumNumbers } from '../../engine/math/arithmetic';
import type { Kit } from '../../types/badge';
import { findFirstFit } from './findFirstFit';
import type { Block, ImageColor, ImageElement, Meter, Rect } from './imageElements';
import type { EntrySection } from './imageEntry';
import { BORDER_WIDTH, getInnerSize, removeTop, SECTION_GAP } from './imageMetrics';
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
  /** A lower bound of the height per entry, by which a style is skipped without measuring. */
  minEntryHeight: number;
  /** Returns one body for each of panels, none of which is empty. */
  measureBodies: (panels: readonly Panel[], width: number) => Block[];
}

const HEADER_HEIGHT = 28;
const PADDING = { horizontal: 10, vertical: 3 };
/** A panel's height without its body. */
const FRAME_HEIGHT = HEADER_HEIGHT + 2 * (BORDER_WIDTH + PADDING.vertical);
const EMPTY_BODY_HEIGHT = 34;
const METER = { height: 15, maxWidth: 150 };
const HEADING_WIDTH_RATIO = 0.5;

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
    maxWidth: caption ? maxWidth * HEADING_WIDTH_RATIO : maxWidth,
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
    createElements: (rect) => [createLine(rect, [label], 'center')],
  };
}

interface MeasuredPanel {
  panel: PanelContent;
  body: Block;
}

function measurePanels<Panel extends PanelContent>(
  panels: readonly Panel[],
  style: BodyStyle<Panel>,
  width: number,
): MeasuredPanel[] {
  const filledPanels = panels.filter(({ entries }) => entries.length > 0);
  const bodies = style.measureBodies(filledPanels, width);
  const bodiesByPanel = new Map(filledPanels.map((panel, index) => [panel, bodies[index]]));
  return panels.map((panel) => ({
    panel,
    body: bodiesByPanel.get(panel) ?? measureEmptyBody(panel.emptyText, width),
  }));
}

function sumBodyHeights(measuredPanels: readonly MeasuredPanel[]): number {
  return sumNumbers(measuredPanels.map(({ body }) => body.height));
}

function layoutPanel({ panel, body }: MeasuredPanel, rect: Rect): ImageElement {
  const { width, height } = getInnerSize(rect);
  const paperRect = removeTop({ x: 0, y: 0, width, height }, HEADER_HEIGHT);
  const bodyRect = {
    x: PADDING.horizontal,
    y: HEADER_HEIGHT + PADDING.vertical,
    width: width - 2 * PADDING.horizontal,
    height: rect.height - FRAME_HEIGHT,
  };
  return {
    type: 'panel',
    rect,
    fill: panel.headerColor,
    children: [
      { type: 'fill', rect: paperRect, color: 'paper' },
      ...layoutHeader(panel, width),
      ...body.createElements(bodyRect),
    ],
  };
}

/** Stacks panels in the first of bodyStyles that fits all of them, and stretches them to fill area. */
export function layoutPanels<Panel extends PanelContent>(
  panels: readonly Panel[],
  area: Rect,
  bodyStyles: readonly BodyStyle<Panel>[],
): ImageElement[] {
  const bodyWidth = getInnerSize(area).width - 2 * PADDING.horizontal;
  const bodiesHeight = area.height + SECTION_GAP - panels.length * (FRAME_HEIGHT + SECTION_GAP);
  const entryCount = sumNumbers(panels.map(({ entries }) => entries.length));
  const measuredPanels = findFirstFit(
    bodyStyles.filter(
      ({ minEntryHeight }, index) =>
        minEntryHeight * entryCount <= bodiesHeight || index === bodyStyles.length - 1,
    ),
    (style) => measurePanels(panels, style, bodyWidth),
    (candidates) =>
      sumBodyHeights(candidates) <= bodiesHeight &&
      candidates.every(({ body }) => body.width <= bodyWidth),
  );
  const stretchRatio = bodiesHeight / sumBodyHeights(measuredPanels);
  const elements: ImageElement[] = [];
  let { y } = area;
  for (const measuredPanel of measuredPanels) {
    const height = FRAME_HEIGHT + measuredPanel.body.height * stretchRatio;
    elements.push(layoutPanel(measuredPanel, { ...area, y, height }));
    y += height + SECTION_GAP;
  }
  return elements;
}
