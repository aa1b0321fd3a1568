import { sumNumbers } from '../../engine/math/arithmetic';
import type { ImageElement, Meter, Rect } from './imageElements';
import { getInnerSize, removeTop, SECTION_GAP } from './imageMetrics';
import { layoutPanels } from './layoutPanels';
import { MOVE_CARD_BODIES, MOVE_ROW_BODIES, type MovesPanel } from './measureMoves';
import { LIST_BODIES } from './panelBodies';
import {
  createLabel,
  createLine,
  createMeter,
  createVerdictSpans,
  SPAN_GAP,
  type Verdict,
} from './spans';

interface NetSpend {
  label: string;
  value: string;
  /** Counts the unknown fees that value excludes. It may be empty. */
  note: string;
}

interface QuotaPanel {
  verdict: Verdict;
  limits: readonly { text: string; isWarning: boolean; meter: Meter }[];
}

export interface TransfersContent {
  kind: 'transfers';
  /** Null when fees are hidden. */
  netSpend: NetSpend | null;
  /** Null when the rule is off. */
  quota: QuotaPanel | null;
  panels: readonly MovesPanel[];
}

const SUMMARY = {
  height: 90,
  padding: 10,
  titleHeight: 20,
  lineHeight: 15,
  netSpendWidthRatio: 0.4,
};
/** Rows would leave the panels mostly empty up to this count. */
const MAX_CARD_COUNT = 3;

function getTextRect(panelRect: Rect): Rect {
  const { width, height } = getInnerSize(panelRect);
  return { x: SUMMARY.padding, y: 4, width: width - 2 * SUMMARY.padding, height: height - 8 };
}

function layoutNetSpend({ label, value, note }: NetSpend, rect: Rect): ImageElement {
  const textRect = getTextRect(rect);
  const maxWidth = textRect.width;
  const noteHeight = note ? SUMMARY.lineHeight : 0;
  const valueRect = removeTop({ ...textRect, height: textRect.height - noteHeight }, 17);
  const children = [
    createLine({ ...textRect, height: 17 }, [
      createLabel(label, { font: 'display', fontSize: 14, color: 'ink', maxWidth }),
    ]),
    createLine(valueRect, [
      createLabel(value, {
        font: 'display',
        fontSize: valueRect.height * 0.92,
        color: 'ink',
        maxWidth,
      }),
    ]),
  ];
  if (note) {
    children.push(
      createLine(removeTop(textRect, textRect.height - noteHeight), [
        createLabel(note, { fontSize: 12, color: 'ink', maxWidth }),
      ]),
    );
  }
  return { type: 'panel', rect, fill: 'highlight', children };
}

function layoutQuota({ verdict, limits }: QuotaPanel, rect: Rect): ImageElement {
  const textRect = getTextRect(rect);
  const { width } = textRect;
  const limitsRect = removeTop(textRect, SUMMARY.titleHeight);
  const height = limitsRect.height / Math.max(limits.length, 2);
  const limitLines = limits.map(({ text, isWarning, meter }, index) => {
    const label = createLabel(text, {
      fontSize: Math.min(15, height * 0.85),
      color: isWarning ? 'error' : 'ink',
      maxWidth: width / 2,
    });
    const meterSpan = createMeter(meter, height * 0.6, width - label.width - SPAN_GAP);
    return createLine({ ...limitsRect, y: limitsRect.y + index * height, height }, [
      meterSpan,
      label,
    ]);
  });
  const verdictLine = createLine(
    { ...textRect, height: SUMMARY.titleHeight },
    createVerdictSpans(verdict, { fontSize: 16, maxWidth: width }),
  );
  return { type: 'panel', rect, fill: 'paper', children: [verdictLine, ...limitLines] };
}

function layoutSummary({ netSpend, quota }: TransfersContent, rect: Rect): ImageElement[] {
  if (netSpend && quota) {
    const width = rect.width * SUMMARY.netSpendWidthRatio;
    const offset = width + SECTION_GAP;
    return [
      layoutNetSpend(netSpend, { ...rect, width }),
      layoutQuota(quota, { ...rect, x: rect.x + offset, width: rect.width - offset }),
    ];
  }
  if (netSpend) {
    return [layoutNetSpend(netSpend, rect)];
  }
  return quota ? [layoutQuota(quota, rect)] : [];
}

/** Above 24 moves the rows may become a list of names, without clubs and fees. */
export function layoutTransfers(content: TransfersContent, area: Rect): ImageElement[] {
  const summary = layoutSummary(content, { ...area, height: SUMMARY.height });
  const panelsArea = summary.length === 0 ? area : removeTop(area, SUMMARY.height + SECTION_GAP);
  const moveCount = sumNumbers(content.panels.map(({ entries }) => entries.length));
  const bodyStyles = [
    ...(moveCount <= MAX_CARD_COUNT ? MOVE_CARD_BODIES : []),
    ...MOVE_ROW_BODIES,
    ...LIST_BODIES,
  ];
  return [...summary, ...layoutPanels(content.panels, panelsArea, bodyStyles)];
}
