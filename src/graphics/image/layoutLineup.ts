import type { PitchContent } from './arrangeOnPitch';
import { findFirstFit } from './findFirstFit';
import type { ImageElement, Rect } from './imageElements';
import type { EntrySection, ImageEntry } from './imageEntry';
import { layoutBench } from './layoutBench';
import { layoutLineupPitch } from './layoutLineupPitch';
import { BACKGROUND_COLORS, getListStyles, measureLists } from './measureList';

export interface LineupContent {
  kind: 'squad';
  pitch: PitchContent;
  /** The starters by full name, for the wide format. */
  teamSheet: readonly ImageEntry[];
  /** No section is empty. */
  sections: readonly EntrySection[];
}

const TEAM_SHEET_STYLES = getListStyles(22).filter(({ content }) => content !== 'names');
const MIN_PITCH = { width: 350, height: 380 };
const TEAM_SHEET = { minWidth: 196, minRowHeight: 19, rowHeight: 27, maxStretchRatio: 1.6 };

/** Narrows an area that is wider than tall to a centered square. */
function limitWidthToHeight(area: Rect): Rect {
  const width = Math.min(area.width, area.height);
  return { ...area, x: area.x + (area.width - width) / 2, width };
}

function layoutTeamSheet(
  { teamSheet, sections, pitch }: LineupContent,
  area: Rect,
): ImageElement[] {
  const { elements, remainingArea } = layoutBench({ sections, kit: pitch.kit }, area, {
    preferredHeight: teamSheet.length * TEAM_SHEET.rowHeight,
    minHeight: teamSheet.length * TEAM_SHEET.minRowHeight,
    minWidth: TEAM_SHEET.minWidth,
  });
  const { width, height } = remainingArea;
  const lists = findFirstFit(
    TEAM_SHEET_STYLES,
    (style) =>
      measureLists([teamSheet], { width, style, colors: BACKGROUND_COLORS, maxColumnCount: 1 }),
    (candidates) => candidates.every((list) => list.width <= width && list.height <= height),
  );
  const teamSheetElements = lists.flatMap((list) =>
    list.createElements({
      ...remainingArea,
      height: Math.min(height, list.height * TEAM_SHEET.maxStretchRatio),
    }),
  );
  return [...teamSheetElements, ...elements];
}

/** With an aside, the pitch fills it and area holds a team sheet. */
export function layoutLineup(
  content: LineupContent,
  area: Rect,
  aside: Rect | null,
): ImageElement[] {
  const { pitch, sections } = content;
  if (aside) {
    return [...layoutTeamSheet(content, area), layoutLineupPitch(pitch, aside)];
  }
  const { elements, remainingArea } = layoutBench({ sections, kit: pitch.kit }, area, {
    preferredHeight: area.width,
    minHeight: MIN_PITCH.height,
    minWidth: MIN_PITCH.width,
  });
  return [layoutLineupPitch(pitch, limitWidthToHeight(remainingArea)), ...elements];
}
