import type { ImageElement, Rect } from './imageElements';
import { layoutComparison, type ComparisonContent } from './layoutComparison';
import { layoutDepthChart, type DepthChartContent } from './layoutDepthChart';
import { layoutForeignPlayers, type ForeignPlayersContent } from './layoutForeignPlayers';
import { layoutLineup, type LineupContent } from './layoutLineup';
import { layoutPanels, type PanelContent } from './layoutPanels';
import { layoutTransfers, type TransfersContent } from './layoutTransfers';
import { LIST_BODIES, SHIRT_ROW_BODIES } from './panelBodies';

export interface SquadListContent {
  kind: 'squadList';
  panels: readonly PanelContent[];
  /** True when the details include a club's name, which takes a line of its own if it can. */
  hasClubs: boolean;
}

/** What an image shows between its header and its footer, in the user's language. */
export type ImageContent =
  | LineupContent
  | DepthChartContent
  | SquadListContent
  | ForeignPlayersContent
  | TransfersContent
  | ComparisonContent;

/** Positions content in area, from left to right. aside is that of the canvas. */
export function layoutContent(
  content: ImageContent,
  area: Rect,
  aside: Rect | null,
): ImageElement[] {
  switch (content.kind) {
    case 'squad':
      return layoutLineup(content, area, aside);
    case 'depthChart':
      return layoutDepthChart(content, area);
    case 'squadList':
      return layoutPanels(
        content.panels,
        area,
        content.hasClubs ? [...SHIRT_ROW_BODIES, ...LIST_BODIES] : LIST_BODIES,
      );
    case 'foreign':
      return layoutForeignPlayers(content, area);
    case 'transfers':
      return layoutTransfers(content, area);
    case 'comparison':
      return layoutComparison(content, area);
  }
}
