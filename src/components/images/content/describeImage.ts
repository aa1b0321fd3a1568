import type { ImageKind } from '../../../types/image';
import type { ContentContext, ImageDescription } from './contentContext';
import { describeComparison } from './describeComparison';
import { describeForeignPlayers } from './describeForeignPlayers';
import { describeDepthChart, describeLineup } from './describePitchImages';
import { describeSquadList } from './describeSquadList';
import { describeTransfers } from './describeTransfers';

const DESCRIBERS: Readonly<Record<ImageKind, (context: ContentContext) => ImageDescription>> = {
  squad: describeLineup,
  depthChart: describeDepthChart,
  squadList: describeSquadList,
  foreign: describeForeignPlayers,
  transfers: describeTransfers,
  comparison: describeComparison,
};

/** Returns the texts and players of an image, for graphics/image to lay out. */
export function describeImage(kind: ImageKind, context: ContentContext): ImageDescription {
  return DESCRIBERS[kind](context);
}
