import { joinDetails } from '../../engine/formatting/details';
import type { Kit } from '../../types/badge';
import type { Block, ImageElement, Span } from './imageElements';
import type { ImageEntry } from './imageEntry';
import { MIN_NAME_FONT_SIZE } from './imageMetrics';
import type { BodyStyle, PanelContent } from './layoutPanels';
import {
  createListStyles,
  createEntrySpans,
  REGULAR_FONT_SIZE,
  type ListStyle,
} from './measureList';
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

const TWO_LINE_FONT_SIZES = [28, 25, 22, 20, 18, 17, 16, 15, 14];
const TWO_LINE_RATIOS = { height: 2.35, shirt: 1.95, name: 1.2, detail: 0.92, detailFont: 0.72 };
const ONE_LINE_STYLES = [
  ...createListStyles('details', 17, REGULAR_FONT_SIZE),
  ...createListStyles('flags', REGULAR_FONT_SIZE, MIN_NAME_FONT_SIZE),
];
const ONE_LINE_HEIGHT_RATIO = 1.28;
const COLUMN_GAP = 8;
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

/** A shirt, the name above the details, and the fee. */
function measureTwoLineMove(move: MoveEntry, kit: Kit, fontSize: number): Block {
  const shirtSize = fontSize * TWO_LINE_RATIOS.shirt;
  const nameHeight = fontSize * TWO_LINE_RATIOS.name;
  const nameSpans = [createName(move, fontSize, 'ink'), ...createFlag(move, fontSize * 0.85)];
  const detail = createLabel(joinDetails([...move.details, move.clubText]), {
    font: 'text',
    fontSize: fontSize * TWO_LINE_RATIOS.detailFont,
    color: 'subtleInk',
  });
  const detailHeight = detail.text ? fontSize * TWO_LINE_RATIOS.detail : 0;
  const feeSpans = createFeeSpans(move, fontSize * 1.1);
  const feeWidth = getSpansWidth(feeSpans);
  const textWidth = Math.max(getSpansWidth(nameSpans), detail.width);
  return {
    width: shirtSize + textWidth + feeWidth + 2 * COLUMN_GAP,
    height: fontSize * TWO_LINE_RATIOS.height,
    place(rect) {
      const centerY = rect.y + rect.height / 2;
      const shirtRect = {
        x: rect.x,
        y: centerY - shirtSize / 2,
        width: shirtSize,
        height: shirtSize,
      };
      const nameRect = {
        x: rect.x + shirtSize + COLUMN_GAP,
        y: centerY - (nameHeight + detailHeight) / 2,
        width: textWidth,
        height: nameHeight,
      };
      const detailRect = { ...nameRect, y: nameRect.y + nameHeight, height: detailHeight };
      return [
        { type: 'shirt', rect: shirtRect, kit, entry: { ...move, flagCode: null } },
        createLine(nameRect, nameSpans),
        ...(detail.text ? [createLine(detailRect, [detail])] : []),
        createLine(
          { ...rect, x: rect.x + rect.width - feeWidth, width: feeWidth },
          feeSpans,
          'end',
        ),
      ];
    },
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
    place: (rect) =>
      createSplitLine(rect, [...spans, createClub(rect.width - fixedWidth)], feeSpans),
  };
}

function stackMoves(moves: readonly Block[]): Block {
  return {
    width: Math.max(...moves.map(({ width }) => width)),
    height: moves.length * Math.max(...moves.map(({ height }) => height)),
    place(rect) {
      const height = rect.height / moves.length;
      return moves.flatMap((move, index): ImageElement[] => {
        const y = rect.y + index * height;
        const elements = move.place({ ...rect, y, height });
        return index === 0
          ? elements
          : [{ type: 'fill', rect: { ...rect, y, height: 0.5 }, color: 'divider' }, ...elements];
      });
    },
  };
}

/** One move a row, from the largest. */
export const MOVE_BODIES: readonly BodyStyle<MovesPanel>[] = [
  ...TWO_LINE_FONT_SIZES.map((fontSize) => ({
    minEntryHeight: fontSize * TWO_LINE_RATIOS.height,
    measure: ({ entries, kit }: MovesPanel) =>
      stackMoves(entries.map((move) => measureTwoLineMove(move, kit, fontSize))),
  })),
  ...ONE_LINE_STYLES.map((style) => ({
    minEntryHeight: style.fontSize * ONE_LINE_HEIGHT_RATIO,
    measure: ({ entries }: MovesPanel) =>
      stackMoves(entries.map((move) => measureOneLineMove(move, style))),
  })),
];
