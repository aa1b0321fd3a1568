import { joinDetails } from '../../engine/formatting/details';
import type { Kit } from '../../types/badge';
import type { Block, ImageElement, Span } from './imageElements';
import type { ImageEntry } from './imageEntry';
import { MIN_NAME_FONT_SIZE } from './imageMetrics';
import type { BodyStyle, PanelContent } from './layoutPanels';
import { COLUMN_GAP, measureCenteredGrid } from './measureGrids';
import {
  createListStyles,
  createEntrySpans,
  REGULAR_FONT_SIZE,
  type ListStyle,
} from './measureList';
import { measureLabeledShirt } from './measureMarker';
import { measureShirtRow, SHIRT_ROW_HEIGHT_RATIO } from './measureShirtRow';
import { PANEL_COLORS } from './panelBodies';
import {
  createFlag,
  createLabel,
  createLine,
  createName,
  createSplitLine,
  createTag,
  getSpansWidth,
  SPAN_GAP,
} from './spans';

export interface MoveEntry extends ImageEntry {
  /** Such as "from Nordvik". Empty when the other club is unknown. */
  clubText: string;
  /** Empty when there is no fee to show. */
  feeText: string;
  /** Such as "Loan". Empty for a permanent transfer. */
  termsText: string;
}

export interface MovesPanel extends PanelContent {
  entries: readonly MoveEntry[];
}

const CARD = { shirtSizes: [132, 112, 96, 80], columnCounts: [1, 2, 3], fontRatio: 0.23 };
/** As multiples of the name's font size. */
const CARD_HEIGHT_RATIOS = { name: 1.3, details: 1, fee: 1.6 };
const TWO_LINE_FONT_SIZES = [32, 28, 25, 22, 20, 18, 17, 16, 15, 14];
const FONT_RATIOS = { details: 0.72, flag: 0.85, fee: 1.1 };
const ONE_LINE_STYLES = [
  ...createListStyles('details', 17, REGULAR_FONT_SIZE),
  ...createListStyles('flags', REGULAR_FONT_SIZE, MIN_NAME_FONT_SIZE),
];
const ONE_LINE_HEIGHT_RATIO = 1.28;
/** The other club's text shrinks to fit, but reserves this fraction of its width. */
const MIN_CLUB_WIDTH_RATIO = 0.8;

function createFeeSpans({ feeText, termsText }: MoveEntry, fontSize: number): Span[] {
  return [
    ...(termsText
      ? [createTag(termsText, { fontSize: fontSize * 0.76, color: 'paper', fill: 'ink' })]
      : []),
    ...(feeText ? [createLabel(feeText, { font: 'display', fontSize, color: 'ink' })] : []),
  ];
}

/** The details and the other club, under a name of fontSize. */
function createDetailSpans({ details, clubText }: MoveEntry, fontSize: number): Span[] {
  const text = joinDetails([...details, clubText]);
  const detailFontSize = fontSize * FONT_RATIOS.details;
  return text
    ? [createLabel(text, { font: 'text', fontSize: detailFontSize, color: 'subtleInk' })]
    : [];
}

/** A large shirt above the name, the details and the fee. */
function measureMoveCard(move: MoveEntry, kit: Kit, shirtSize: number): Block {
  const fontSize = shirtSize * CARD.fontRatio;
  const labels = [
    { spans: [createName(move, fontSize, 'ink')], height: fontSize * CARD_HEIGHT_RATIOS.name },
    { spans: createDetailSpans(move, fontSize), height: fontSize * CARD_HEIGHT_RATIOS.details },
    {
      spans: createFeeSpans(move, fontSize * FONT_RATIOS.fee),
      height: fontSize * CARD_HEIGHT_RATIOS.fee,
    },
  ].filter(({ spans }) => spans.length > 0);
  return measureLabeledShirt(move, { kit, shirtSize }, labels);
}

/** A shirt row that ends with the fee. */
function measureTwoLineMove(move: MoveEntry, kit: Kit, fontSize: number): Block {
  const nameSpans = [
    createName(move, fontSize, 'ink'),
    ...createFlag(move, fontSize * FONT_RATIOS.flag),
  ];
  const detailSpans = createDetailSpans(move, fontSize);
  const row = measureShirtRow(move, { kit, fontSize }, { nameSpans, detailSpans });
  const feeSpans = createFeeSpans(move, fontSize * FONT_RATIOS.fee);
  const feeWidth = getSpansWidth(feeSpans);
  return {
    width: row.width + COLUMN_GAP + feeWidth,
    height: row.height,
    createElements: (rect) => [
      ...row.createElements(rect),
      createLine({ ...rect, x: rect.x + rect.width - feeWidth, width: feeWidth }, feeSpans, 'end'),
    ],
  };
}

function measureOneLineMove(move: MoveEntry, style: ListStyle): Block {
  const { fontSize } = style;
  const spans = createEntrySpans(move, style, PANEL_COLORS);
  const feeSpans = createFeeSpans(move, fontSize);
  const fixedWidth = getSpansWidth(spans) + getSpansWidth(feeSpans) + SPAN_GAP + COLUMN_GAP;
  const createClub = (maxWidth?: number): Span =>
    createLabel(move.clubText, {
      font: 'text',
      fontSize: fontSize * 0.88,
      color: 'subtleInk',
      maxWidth,
    });
  return {
    width: fixedWidth + createClub().width * MIN_CLUB_WIDTH_RATIO,
    height: fontSize * ONE_LINE_HEIGHT_RATIO,
    createElements: (rect) =>
      createSplitLine(rect, [...spans, createClub(rect.width - fixedWidth)], feeSpans),
  };
}

function stackMoves(moves: readonly Block[]): Block {
  return {
    width: Math.max(...moves.map(({ width }) => width)),
    height: moves.length * Math.max(...moves.map(({ height }) => height)),
    createElements(rect) {
      const height = rect.height / moves.length;
      return moves.flatMap((move, index): ImageElement[] => {
        const y = rect.y + index * height;
        const elements = move.createElements({ ...rect, y, height });
        return index === 0
          ? elements
          : [{ type: 'fill', rect: { ...rect, y, height: 0.5 }, color: 'divider' }, ...elements];
      });
    },
  };
}

/** One card a move, from the largest. */
export const MOVE_CARD_BODIES: readonly BodyStyle<MovesPanel>[] = CARD.shirtSizes.flatMap(
  (shirtSize) =>
    CARD.columnCounts.map((columnCount): BodyStyle<MovesPanel> => ({
      minEntryHeight: shirtSize / columnCount,
      measureBodies: (panels) =>
        panels.map(({ entries, kit }) =>
          measureCenteredGrid(
            entries.map((move) => measureMoveCard(move, kit, shirtSize)),
            columnCount,
          ),
        ),
    })),
);

/** One row a move, from the largest. */
export const MOVE_ROW_BODIES: readonly BodyStyle<MovesPanel>[] = [
  ...TWO_LINE_FONT_SIZES.map((fontSize): BodyStyle<MovesPanel> => ({
    minEntryHeight: fontSize * SHIRT_ROW_HEIGHT_RATIO,
    measureBodies: (panels) =>
      panels.map(({ entries, kit }) =>
        stackMoves(entries.map((move) => measureTwoLineMove(move, kit, fontSize))),
      ),
  })),
  ...ONE_LINE_STYLES.map((style): BodyStyle<MovesPanel> => ({
    minEntryHeight: style.fontSize * ONE_LINE_HEIGHT_RATIO,
    measureBodies: (panels) =>
      panels.map(({ entries }) =>
        stackMoves(entries.map((move) => measureOneLineMove(move, style))),
      ),
  })),
];
