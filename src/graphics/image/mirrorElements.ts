import type { ImageElement } from './imageElements';
import { getInnerSize } from './imageMetrics';

/** Flips positions for a right-to-left language. Players keep their side of the pitch. */
export function mirrorElements(
  elements: readonly ImageElement[],
  parentWidth: number,
): ImageElement[] {
  return elements.map((element) => {
    const rect = { ...element.rect, x: parentWidth - element.rect.x - element.rect.width };
    return element.type === 'panel'
      ? { ...element, rect, children: mirrorElements(element.children, getInnerSize(rect).width) }
      : { ...element, rect };
  });
}
