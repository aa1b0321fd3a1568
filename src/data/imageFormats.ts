import { IMAGE_FORMATS, type ImageFormat, type ImageKind } from '../types/image';

interface ImageFormatSize {
  widthPx: number;
  heightPx: number;
  /** The height at the top and at the bottom that a story viewer covers with its controls. */
  insetPx: number;
}

export const IMAGE_FORMAT_SIZES: Readonly<Record<ImageFormat, ImageFormatSize>> = {
  post: { widthPx: 1080, heightPx: 1350, insetPx: 0 },
  story: { widthPx: 1080, heightPx: 1920, insetPx: 150 },
  wide: { widthPx: 1920, heightPx: 1080, insetPx: 0 },
};

/** Only the line-up has a wide layout. */
export function getImageFormats(kind: ImageKind): ImageFormat[] {
  return IMAGE_FORMATS.filter((format) => format !== 'wide' || kind === 'squad');
}
