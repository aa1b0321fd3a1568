import { joinDetails } from '../../engine/formatting/details';
import type { FontRole } from '../text/advanceWidths';
import { estimateTextWidth } from '../text/estimateTextWidth';
import { fitFontSize } from '../text/fitText';
import { needsSystemFont } from '../text/needsSystemFont';
import type { ImageColor, LineElement, Meter, Rect, Span, TextSpan } from './imageElements';
import type { ImageEntry } from './imageEntry';

export const SPAN_GAP = 4;
/** The border and the padding on each side of a plate's spans. */
export const PLATE_INSET = 5;

/** The system font is larger than Barlow Condensed at one size. */
const SYSTEM_FONT_RATIO = 0.85;
export const TAG_PADDING_RATIO = 0.35;
const SIGNING_TAG_RATIO = 0.72;
export const DETAIL_FONT_RATIO = 0.8;
/** Holds the descenders of Arabic and the stacked marks of Thai. */
const SYSTEM_FONT_NAME_HEIGHT_RATIO = 1.55;

interface LabelOptions {
  font?: FontRole;
  fontSize: number;
  color: ImageColor;
  maxWidth?: number;
}

/** One line of text that is not a name. It shrinks to fit maxWidth. */
export function createLabel(
  text: string,
  { font = 'heading', fontSize, color, maxWidth = Infinity }: LabelOptions,
): TextSpan {
  const maxFontSize = needsSystemFont(text) ? fontSize * SYSTEM_FONT_RATIO : fontSize;
  const fittedSize = fitFontSize({ text, font, maxWidth, maxFontSize });
  const width = estimateTextWidth(text, font, fittedSize);
  return { type: 'text', text, font, fontSize: fittedSize, color, width };
}

export function createName(
  { id, name }: Pick<ImageEntry, 'id' | 'name'>,
  fontSize: number,
  color: ImageColor,
): TextSpan {
  const width = estimateTextWidth(name, 'heading', fontSize);
  return { type: 'text', text: name, font: 'heading', fontSize, color, width, playerId: id };
}

/** The height of an outlined line that holds name. heightRatio applies to a name in Barlow. */
export function getNameHeight(name: string, fontSize: number, heightRatio: number): number {
  return fontSize * (needsSystemFont(name) ? SYSTEM_FONT_NAME_HEIGHT_RATIO : heightRatio);
}

/** The details that follow a name of fontSize, or no span when the entry has none. */
export function createDetails(
  { details }: ImageEntry,
  fontSize: number,
  color: ImageColor,
): Span[] {
  const text = joinDetails(details);
  return text ? [createLabel(text, { fontSize: fontSize * DETAIL_FONT_RATIO, color })] : [];
}

export function createTag(
  text: string,
  { fill, maxWidth = Infinity, ...options }: LabelOptions & { fill: ImageColor },
): Span {
  const padding = 2 * options.fontSize * TAG_PADDING_RATIO;
  const label = createLabel(text, { ...options, font: 'display', maxWidth: maxWidth - padding });
  return { type: 'tag', label, fill, width: label.width + padding };
}

export function createSigningTag(text: string, fontSize: number, maxWidth?: number): Span {
  return createTag(text, { fontSize, maxWidth, color: 'ink', fill: 'highlight' });
}

export function createFlag({ flagCode }: ImageEntry, fontSize: number): Span[] {
  return flagCode === null ? [] : [{ type: 'flag', nationCode: flagCode, width: fontSize * 1.15 }];
}

export function createStatusMark({ status }: ImageEntry, fontSize: number): Span[] {
  return status === 'none' ? [] : [{ type: 'status', status, width: fontSize }];
}

/** The captain, signing and status marks that follow a name of fontSize. */
export function createMarks(entry: ImageEntry, fontSize: number): Span[] {
  const marks: Span[] = [];
  if (entry.isCaptain) {
    marks.push({ type: 'captain', width: fontSize });
  }
  if (entry.signingLabel !== null) {
    marks.push(createSigningTag(entry.signingLabel, fontSize * SIGNING_TAG_RATIO));
  }
  return [...marks, ...createStatusMark(entry, fontSize)];
}

export function createMeter(meter: Meter, height: number, maxWidth: number): Span {
  const width = Math.min(maxWidth, (meter.cells.length + 0.25) * height);
  return { ...meter, type: 'meter', width, height };
}

export function getSpansWidth(spans: readonly Span[]): number {
  const gapCount = Math.max(0, spans.length - 1);
  return spans.reduce((sum, { width }) => sum + width, gapCount * SPAN_GAP);
}

export function createLine(
  rect: Rect,
  spans: readonly Span[],
  align: LineElement['align'] = 'start',
  plateColor?: ImageColor,
): LineElement {
  return { type: 'line', rect, spans, align, plateColor };
}

/** One line with startSpans at its start and endSpans at its end. */
export function createSplitLine(
  rect: Rect,
  startSpans: readonly Span[],
  endSpans: readonly Span[],
): LineElement[] {
  const endWidth = getSpansWidth(endSpans);
  const startWidth = rect.width - endWidth;
  return [
    createLine({ ...rect, width: startWidth }, startSpans),
    createLine({ ...rect, x: rect.x + startWidth, width: endWidth }, endSpans, 'end'),
  ];
}

export interface Verdict {
  text: string;
  isWarning: boolean;
}

interface VerdictOptions {
  fontSize: number;
  maxWidth: number;
  color?: ImageColor;
}

/** An icon and the verdict's text, together within maxWidth. */
export function createVerdictSpans(
  { text, isWarning }: Verdict,
  { fontSize, maxWidth, color = isWarning ? 'error' : 'success' }: VerdictOptions,
): Span[] {
  const textWidth = maxWidth - fontSize - SPAN_GAP;
  return [
    { type: 'verdictIcon', isWarning, color, width: fontSize },
    createLabel(text, { font: 'display', fontSize, color, maxWidth: textWidth }),
  ];
}
