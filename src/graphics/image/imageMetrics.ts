import { IMAGE_FORMAT_SIZES } from '../../data/imageFormats';
import type { ImageFormat } from '../../types/image';
import type { Rect, Size } from './imageElements';

/** Images are laid out in points on a fixed canvas, so that no device changes their layout. */
export const PIXELS_PER_POINT = 2;
export const MIN_NAME_FONT_SIZE = 22 / PIXELS_PER_POINT;
export const MIN_PITCH_NAME_FONT_SIZE = 26 / PIXELS_PER_POINT;
export const SECTION_GAP = 12;
export const BORDER_WIDTH = 2;
export const PANEL_SHADOW_OFFSET = 3;

const MARGIN = { horizontal: 22, top: 14, bottom: 6 };
const FOOTER = { height: 20, gap: 8 };
const WIDE_PITCH_WIDTH = 470;

export interface Canvas extends Size {
  /** Holds the header and the content. */
  column: Rect;
  /** The pitch beside the column. Null unless the format is wide. */
  aside: Rect | null;
  footer: Rect;
}

export function getCanvas(format: ImageFormat): Canvas {
  const { widthPx, heightPx, insetPx } = IMAGE_FORMAT_SIZES[format];
  const width = widthPx / PIXELS_PER_POINT;
  const height = heightPx / PIXELS_PER_POINT;
  const inset = insetPx / PIXELS_PER_POINT;
  const y = Math.max(inset, MARGIN.top);
  const footerY = height - Math.max(inset, MARGIN.bottom) - FOOTER.height;
  const body = {
    x: MARGIN.horizontal,
    y,
    width: width - 2 * MARGIN.horizontal,
    height: footerY - FOOTER.gap - y,
  };
  const footer = { ...body, y: footerY, height: FOOTER.height };
  if (format !== 'wide') {
    return { width, height, column: body, aside: null, footer };
  }
  return {
    width,
    height,
    column: { ...body, width: body.width - WIDE_PITCH_WIDTH - 2 * SECTION_GAP },
    aside: { ...body, x: body.x + body.width - WIDE_PITCH_WIDTH, width: WIDE_PITCH_WIDTH },
    footer,
  };
}

/** The size inside the border of a panel or a pitch. */
export function getInnerSize({ width, height }: Size): Size {
  return { width: width - 2 * BORDER_WIDTH, height: height - 2 * BORDER_WIDTH };
}

export function removeTop(rect: Rect, height: number): Rect {
  return { ...rect, y: rect.y + height, height: rect.height - height };
}

export function removeBottom(rect: Rect, height: number): Rect {
  return { ...rect, height: rect.height - height };
}
