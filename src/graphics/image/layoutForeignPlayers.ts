import { sumNumbers } from '../../engine/math/arithmetic';
import type { ImageElement, Rect } from './imageElements';
import type { EntrySection } from './imageEntry';
import { getInnerSize, removeTop, SECTION_GAP } from './imageMetrics';
import { layoutPanels, type PanelContent } from './layoutPanels';
import { findLayoutBelow, layoutSectionsBelow, type SectionsLayout } from './layoutSectionsBelow';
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
/** A panel with rows of large shirts. */
const LARGE_PANEL = { frameHeight: 80, rowHeight: 140, columnCount: 4 };
const DOMESTIC_LIST_STYLES = createListStyles('details', 22, REGULAR_FONT_SIZE);
const DOMESTIC_NAME_STYLES = createListStyles('names', REGULAR_FONT_SIZE + 1);
const MAX_DOMESTIC_HEIGHT_RATIO = 0.45;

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

function getLargePanelHeight({ entries }: PanelContent): number {
  const rowCount = Math.ceil(entries.length / LARGE_PANEL.columnCount);
  return LARGE_PANEL.frameHeight + rowCount * LARGE_PANEL.rowHeight;
}

/** A list with details in the height that large panels leave, or else only the names. */
function layoutDomestic({ domestic, panels }: ForeignPlayersContent, area: Rect): SectionsLayout {
  const panelsHeight = sumNumbers(panels.map(getLargePanelHeight));
  for (const style of DOMESTIC_LIST_STYLES) {
    const layout = findLayoutBelow([domestic], area, style, panelsHeight);
    if (layout) {
      return layout;
    }
  }
  const maxHeight = area.height * MAX_DOMESTIC_HEIGHT_RATIO;
  return layoutSectionsBelow([domestic], area, maxHeight, DOMESTIC_NAME_STYLES);
}

export function layoutForeignPlayers(content: ForeignPlayersContent, area: Rect): ImageElement[] {
  const banner = layoutBanner(content, area);
  const { elements, remainingArea } = layoutDomestic(
    content,
    removeTop(area, banner.rect.height + SECTION_GAP),
  );
  return [
    banner,
    ...layoutPanels(content.panels, remainingArea, [...MARKER_BODIES, ...LIST_BODIES]),
    ...elements,
  ];
}
