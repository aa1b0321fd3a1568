import html2canvas from 'html2canvas-pro';
import type { View } from 'react-native';

const MAX_PHOTO_SIZE_PX = 1024;

function createCanvas(widthPx: number, heightPx: number): HTMLCanvasElement {
  return Object.assign(document.createElement('canvas'), { width: widthPx, height: heightPx });
}

function drawToDataUri(image: CanvasImageSource, widthPx: number, heightPx: number): string {
  const canvas = createCanvas(widthPx, heightPx);
  canvas.getContext('2d')?.drawImage(image, 0, 0, widthPx, heightPx);
  return canvas.toDataURL('image/png');
}

export async function capturePng(view: View, widthPx: number, heightPx: number): Promise<string> {
  const element = view as unknown as HTMLElement;
  const canvas = await html2canvas(element, {
    canvas: createCanvas(widthPx, heightPx),
    // offsetWidth is rounded, and the bounding box includes the ancestors' transforms.
    scale: widthPx / parseFloat(getComputedStyle(element).width),
    logging: false,
    ignoreElements: (other) =>
      document.body.contains(other) && !other.contains(element) && !element.contains(other),
    // A phone captures the view alone, whatever scales, scrolls or clips it on screen.
    onclone(clonedDocument, clonedElement) {
      clonedDocument.documentElement.dir = 'ltr';
      clonedDocument.body.replaceChildren(clonedElement);
      Object.assign(clonedDocument.body.style, { overflow: 'visible' });
      Object.assign(clonedElement.style, { position: 'absolute', top: '0', left: '0' });
    },
  });
  return canvas.toDataURL('image/png');
}

/** A download substitutes for the photo library and the share sheet. */
export function downloadImage(uri: string, fileName: string): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: fileName }).click();
  return Promise.resolve();
}

export async function pickPhoto(): Promise<string | null> {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  const file = input.files?.[0];
  if (!file) {
    return null;
  }
  const bitmap = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_SIZE_PX / Math.max(bitmap.width, bitmap.height));
  return drawToDataUri(bitmap, bitmap.width * scale, bitmap.height * scale);
}
