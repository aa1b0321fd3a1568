import { collapseWhitespace } from '../../engine/formatting/text';
import { sumNumbers } from '../../engine/math/arithmetic';
import type { Badge } from '../../types/badge';
import { estimateTextWidth } from '../text/estimateTextWidth';
import { fitSubtitle, fitTitle, type HeaderText } from './fitHeaderTexts';
import type { ImageElement, Rect, TextSpan } from './imageElements';
import { getInnerSize, removeTop, SECTION_GAP, type Canvas } from './imageMetrics';
import { createLabel, createLine, createVerdictSpans, PLATE_INSET, type Verdict } from './spans';

export interface FrameContent {
  badge: Badge;
  /** A blank title or subtitle takes no space. */
  title: string;
  subtitle: string;
  /** A short figure at the end of the header, such as the formation. */
  tag: string | null;
  /** The quota, at the start of the footer. */
  verdict: Verdict | null;
  wordmark: string;
}

interface FrameLayout {
  elements: ImageElement[];
  contentArea: Rect;
}

/** By the number of texts in the header. */
const BADGE_SIZES = [48, 58, 70] as const;
const TAG = { fontSize: 23, padding: 10, height: 36 };

function createHeaderLines(
  text: HeaderText | null,
  style: Pick<TextSpan, 'font' | 'color' | 'shadowColor'>,
): { span: TextSpan; height: number }[] {
  if (!text) {
    return [];
  }
  const { lines, fontSize, lineHeight } = text;
  return lines.map((line) => {
    const width = estimateTextWidth(line, style.font, fontSize);
    return { span: { ...style, type: 'text', text: line, fontSize, width }, height: lineHeight };
  });
}

function layoutFooter({ verdict, wordmark }: FrameContent, footer: Rect): ImageElement[] {
  const label = createLabel(wordmark, { font: 'display', fontSize: 12, color: 'subtleText' });
  const labelRect = { ...footer, x: footer.x + footer.width - label.width, width: label.width };
  const elements = [createLine(labelRect, [label], 'end')];
  if (verdict) {
    const width = footer.width - label.width - SECTION_GAP;
    const spans = createVerdictSpans(verdict, { fontSize: 13, maxWidth: width - 2 * PLATE_INSET });
    elements.push(createLine({ ...footer, width }, spans, 'start', 'paper'));
  }
  return elements;
}

/** The header and the footer that every image shares, from left to right. */
export function layoutFrame(content: FrameContent, { column, footer }: Canvas): FrameLayout {
  const title = collapseWhitespace(content.title);
  const subtitle = collapseWhitespace(content.subtitle);
  const badgeSize = BADGE_SIZES[[title, subtitle].filter(Boolean).length] ?? 0;
  const tag =
    content.tag === null
      ? null
      : createLabel(content.tag, { font: 'display', fontSize: TAG.fontSize, color: 'tagText' });
  const tagWidth = tag ? tag.width + 2 * TAG.padding : 0;
  const textWidth = column.width - badgeSize - tagWidth - 2 * SECTION_GAP;
  const lines = [
    ...createHeaderLines(title ? fitTitle(title, textWidth) : null, {
      font: 'display',
      color: 'text',
      shadowColor: 'titleShadow',
    }),
    ...createHeaderLines(subtitle ? fitSubtitle(subtitle, textWidth, title ? 17 : 24) : null, {
      font: 'textBold',
      color: 'accent',
    }),
  ];
  const sumHeights = (lineCount: number): number =>
    sumNumbers(lines.slice(0, lineCount).map(({ height }) => height));
  const textHeight = sumHeights(lines.length);
  const headerHeight = Math.ceil(Math.max(badgeSize, textHeight));
  const centerRect = (x: number, width: number, height: number): Rect => ({
    x,
    y: column.y + (headerHeight - height) / 2,
    width,
    height,
  });

  const textRect = centerRect(column.x + badgeSize + SECTION_GAP, textWidth, textHeight);
  const elements: ImageElement[] = [
    { type: 'badge', rect: centerRect(column.x, badgeSize, badgeSize), badge: content.badge },
    ...lines.map(({ span, height }, index) =>
      createLine({ ...textRect, y: textRect.y + sumHeights(index), height }, [span]),
    ),
  ];
  if (tag) {
    const rect = centerRect(column.x + column.width - tagWidth, tagWidth, TAG.height);
    const line = createLine({ x: 0, y: 0, ...getInnerSize(rect) }, [tag], 'center');
    elements.push({ type: 'panel', rect, fill: 'tag', children: [line] });
  }
  return {
    elements: [...elements, ...layoutFooter(content, footer)],
    contentArea: removeTop(column, headerHeight + SECTION_GAP),
  };
}
