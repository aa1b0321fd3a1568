import type { ImageElement, Rect } from './imageElements';
import type { EntrySection } from './imageEntry';
import { getInnerSize, removeTop, SECTION_GAP } from './imageMetrics';
import { layoutPanels, type PanelContent } from './layoutPanels';
import { layoutSectionsBelow } from './layoutSectionsBelow';
import { createListStyles, REGULAR_FONT_SIZE } from './measureList';
import { LIST_BODIES, MARKER_BODIES } from './panelBodies';
import { createLabel, createLine, createVerdictSpans, type Verdict } from './spans';

export interface ForeignPlayersContent {
  kind: 'foreign';
  verdict: Verdict;
  /** Lines beside the verdict, such as the home nation and the limits that have no panel. */
  notes: readonly string[];
  panels: readonly PanelContent[];
  domestic: EntrySection;
}

const BANNER = { minHeight: 36, padding: 10, noteHeight: 15, verdictWidthRatio: 0.42 };
const DOMESTIC_STYLES = createListStyles('names', REGULAR_FONT_SIZE + 1);
const MAX_DOMESTIC_HEIGHT_RATIO = 0.4;

function layoutBanner({ verdict, notes }: ForeignPlayersContent, area: Rect): ImageElement {
  const notesHeight = notes.length * BANNER.noteHeight;
  const rect = { ...area, height: Math.max(BANNER.minHeight, notesHeight + BANNER.padding) };
  const innerSize = getInnerSize(rect);
  const textWidth = innerSize.width - 2 * BANNER.padding;
  const verdictWidth = textWidth * BANNER.verdictWidthRatio;
  const noteWidth = textWidth - verdictWidth;
  return {
    type: 'panel',
    rect,
    fill: verdict.isWarning ? 'error' : 'success',
    children: [
      createLine(
        { x: BANNER.padding, y: 0, width: verdictWidth, height: innerSize.height },
        createVerdictSpans(verdict, { fontSize: 21, color: 'paper', maxWidth: verdictWidth }),
      ),
      ...notes.map((note, index) =>
        createLine(
          {
            x: BANNER.padding + verdictWidth,
            y: (innerSize.height - notesHeight) / 2 + index * BANNER.noteHeight,
            width: noteWidth,
            height: BANNER.noteHeight,
          },
          [createLabel(note, { fontSize: 13, color: 'paper', maxWidth: noteWidth })],
          'end',
        ),
      ),
    ],
  };
}

export function layoutForeignPlayers(content: ForeignPlayersContent, area: Rect): ImageElement[] {
  const banner = layoutBanner(content, area);
  const { elements, remainingArea } = layoutSectionsBelow(
    [content.domestic],
    removeTop(area, banner.rect.height + SECTION_GAP),
    area.height * MAX_DOMESTIC_HEIGHT_RATIO,
    DOMESTIC_STYLES,
  );
  return [
    banner,
    ...layoutPanels(content.panels, remainingArea, [...MARKER_BODIES, ...LIST_BODIES]),
    ...elements,
  ];
}
