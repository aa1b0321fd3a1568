import { createRange } from '../../engine/math/arithmetic';
import {
  arrangeInRows,
  arrangeOnPitch,
  getMaxBlockWidth,
  MAX_BLOCKS_PER_ROW,
  type ArrangeOptions,
  type PitchContent,
} from './arrangeOnPitch';
import type { ImageElement, Rect } from './imageElements';
import type { EntrySection } from './imageEntry';
import { MIN_PITCH_NAME_FONT_SIZE } from './imageMetrics';
import { layoutSectionsBelow, type SectionsLayout } from './layoutSectionsBelow';
import { measureDepthCard, type DepthCardStyle, type DepthCardTexts } from './measureDepthCard';
import { getListStyles, REGULAR_FONT_SIZE } from './measureList';

export interface DepthChartContent {
  kind: 'depthChart';
  pitch: PitchContent;
  texts: DepthCardTexts & { moreBackups: string };
  /** The bench players who back up no slot. No section is empty. */
  sections: readonly EntrySection[];
}

interface CardSize extends Pick<DepthCardStyle, 'fontSize' | 'hasDetails'> {
  /** Wraps names so that this many cards fit side by side. */
  columnCount: number;
}

const LIST_STYLES = getListStyles(REGULAR_FONT_SIZE);
const MIN_PITCH_HEIGHT = 350;
/** Cards may cover the far goal line, but not a stadium's stands. */
const MIN_CARD_Y = -0.02;
const MIN_CARD_WIDTH_EMS = 5.6;
/** The most backups on a card, once a card cannot hold all of them. */
const MAX_LIMITED_BACKUP_COUNT = 6;

const SMALLEST_CARD = { fontSize: MIN_PITCH_NAME_FONT_SIZE, hasDetails: false };
/** In order of preference. */
const CARD_SIZES: readonly CardSize[] = [
  ...[20, 18, 17, 16, 15, 14].map((fontSize) => ({ fontSize, hasDetails: true, columnCount: 3 })),
  { ...SMALLEST_CARD, hasDetails: true, columnCount: 3 },
  { ...SMALLEST_CARD, hasDetails: true, columnCount: 4 },
  ...[3, 4, 5].map((columnCount) => ({ ...SMALLEST_CARD, columnCount })),
];

/** Lists the backups that are on no card, before the other sections. */
function layoutLists(
  content: DepthChartContent,
  area: Rect,
  maxBackupCount: number,
): SectionsLayout {
  const { slots } = content.pitch;
  const cardIds = new Set(
    slots.flatMap(({ backups }) => backups.slice(0, maxBackupCount).map(({ id }) => id)),
  );
  const backupsById = new Map(
    slots.flatMap(({ backups }) => backups.map((backup) => [backup.id, backup] as const)),
  );
  const entries = [...backupsById.values()].filter(({ id }) => !cardIds.has(id));
  const sections = [{ heading: content.texts.moreBackups, entries }, ...content.sections].filter(
    (section) => section.entries.length > 0,
  );
  return layoutSectionsBelow(sections, area, area.height - MIN_PITCH_HEIGHT, LIST_STYLES);
}

export function layoutDepthChart(content: DepthChartContent, area: Rect): ImageElement[] {
  const { pitch, texts } = content;
  const createOptions = (rect: Rect, size: CardSize, backupCount: number): ArrangeOptions => {
    const maxWidth = getMaxBlockWidth(rect, size.columnCount);
    const minWidth = Math.min(maxWidth, size.fontSize * MIN_CARD_WIDTH_EMS);
    const style = { ...size, minWidth, maxWidth, maxBackupCount: backupCount };
    return { rect, minY: MIN_CARD_Y, measureSlot: (slot) => measureDepthCard(slot, style, texts) };
  };

  const maxBackupCount = Math.max(...pitch.slots.map(({ backups }) => backups.length));
  const limitedCounts = createRange(
    Math.min(maxBackupCount, MAX_LIMITED_BACKUP_COUNT + 1),
  ).reverse();
  for (const backupCount of [maxBackupCount, ...limitedCounts]) {
    const { elements, remainingArea } = layoutLists(content, area, backupCount);
    const sizes = CARD_SIZES.filter(
      ({ hasDetails }) => backupCount === maxBackupCount || !hasDetails,
    );
    for (const size of sizes) {
      const element = arrangeOnPitch(pitch, createOptions(remainingArea, size, backupCount));
      if (element) {
        return [element, ...elements];
      }
    }
  }
  const { elements, remainingArea } = layoutLists(content, area, 0);
  const size = { ...SMALLEST_CARD, columnCount: MAX_BLOCKS_PER_ROW };
  return [arrangeInRows(pitch, createOptions(remainingArea, size, 0)), ...elements];
}
