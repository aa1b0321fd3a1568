import { sumNumbers } from '../../engine/math/arithmetic';
import type { PitchContent } from './arrangeOnPitch';
import { findFirstFit } from './findFirstFit';
import type { ImageElement, Rect } from './imageElements';
import type { EntrySection, ImageEntry } from './imageEntry';
import { MIN_PITCH_NAME_FONT_SIZE, SECTION_GAP } from './imageMetrics';
import { layoutLineupPitch } from './layoutLineupPitch';
import { layoutSectionsBelow, type SectionsLayout } from './layoutSectionsBelow';
import { BACKGROUND_COLORS, getListStyles, measureList, measureSections } from './measureList';
import { createName, PLATE_INSET } from './spans';

export interface LineupContent {
  kind: 'squad';
  pitch: PitchContent;
  /** The starters by full name, for the wide format. */
  teamSheet: readonly ImageEntry[];
  /** No section is empty. */
  sections: readonly EntrySection[];
}

const BENCH_STYLES = getListStyles(15);
const TEAM_SHEET_STYLES = getListStyles(22).filter(({ content }) => content !== 'names');
const MIN_PITCH = { width: 350, height: 380 };
/** Above this ratio of height to width, a pitch has height to spare for a larger bench. */
const TALL_PITCH_RATIO = 1.12;
const SIDE_BENCH = { minWidth: 96, maxStretchRatio: 1.45 };
const TEAM_SHEET = { minRowHeight: 19, maxStretchRatio: 1.3 };

/** A back four must fit side by side on one line each. */
function getMinPitchWidth({ slots }: PitchContent): number {
  const labelWidths = slots
    .flatMap(({ starter }) => starter ?? [])
    .map((starter) => createName(starter, MIN_PITCH_NAME_FONT_SIZE, 'ink').width + 2 * PLATE_INSET)
    .sort((first, second) => second - first);
  return Math.max(MIN_PITCH.width, sumNumbers(labelWidths.slice(0, 4)));
}

/** Keeps the pitch taller than wide when it can: a long bench stands beside it, not below it. */
function layoutBench({ pitch, sections }: LineupContent, area: Rect): SectionsLayout {
  const maxSideWidth = area.width - getMinPitchWidth(pitch) - SECTION_GAP;
  for (const style of BENCH_STYLES.filter(({ content }) => content !== 'names')) {
    const below = layoutSectionsBelow(sections, area, area.height, [style]);
    const minRatio = style.fontSize > MIN_PITCH_NAME_FONT_SIZE ? TALL_PITCH_RATIO : 1;
    if (sections.length === 0 || below.remainingArea.height >= area.width * minRatio) {
      return below;
    }
    const side = measureSections(sections, { width: maxSideWidth, style, maxColumnCount: 1 });
    const width = Math.max(side.width, SIDE_BENCH.minWidth);
    if (minRatio === 1 && width <= maxSideWidth && side.height <= area.height) {
      const height = Math.min(area.height, side.height * SIDE_BENCH.maxStretchRatio);
      return {
        elements: side.place({ x: area.x + area.width - width, y: area.y, width, height }),
        remainingArea: { ...area, width: area.width - width - SECTION_GAP },
      };
    }
  }
  return layoutSectionsBelow(sections, area, area.height - MIN_PITCH.height, BENCH_STYLES);
}

function layoutTeamSheet({ teamSheet, sections }: LineupContent, area: Rect): ImageElement[] {
  const maxBenchHeight = area.height - teamSheet.length * TEAM_SHEET.minRowHeight;
  const { elements, remainingArea } = layoutSectionsBelow(
    sections,
    area,
    maxBenchHeight,
    getListStyles(MIN_PITCH_NAME_FONT_SIZE + 1),
  );
  const list = findFirstFit(
    TEAM_SHEET_STYLES,
    (style) =>
      measureList(teamSheet, {
        width: area.width,
        style,
        colors: BACKGROUND_COLORS,
        maxColumnCount: 1,
      }),
    ({ width, height }) => width <= area.width && height <= remainingArea.height,
  );
  const height = Math.min(remainingArea.height, list.height * TEAM_SHEET.maxStretchRatio);
  return [...list.place({ ...remainingArea, height }), ...elements];
}

/** With an aside, the pitch fills it and area holds a team sheet. */
export function layoutLineup(
  content: LineupContent,
  area: Rect,
  aside: Rect | null,
): ImageElement[] {
  if (aside) {
    return [...layoutTeamSheet(content, area), layoutLineupPitch(content.pitch, aside)];
  }
  const { elements, remainingArea } = layoutBench(content, area);
  return [layoutLineupPitch(content.pitch, remainingArea), ...elements];
}
