import { IMAGE_HEIGHT_PX, IMAGE_WIDTH_PX } from '../../types/image';

/** Images are laid out in points on one canvas, so that no device changes their layout. */
const PIXELS_PER_POINT = 2;
export const CANVAS_WIDTH = IMAGE_WIDTH_PX / PIXELS_PER_POINT;
export const CANVAS_HEIGHT = IMAGE_HEIGHT_PX / PIXELS_PER_POINT;
export const CANVAS_MARGIN = 22;
export const CONTENT_WIDTH = CANVAS_WIDTH - 2 * CANVAS_MARGIN;
export const SECTION_GAP = 12;
export const BORDER_WIDTH = 2;
export const MIN_NAME_FONT_SIZE = 26 / PIXELS_PER_POINT;
