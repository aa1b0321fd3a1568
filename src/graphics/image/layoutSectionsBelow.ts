import { findFirstFit } from './findFirstFit';
import type { Block, ImageElement, Rect } from './imageElements';
import type { EntrySection } from './imageEntry';
import { removeBottom, removeTop, SECTION_GAP } from './imageMetrics';
import type { ListStyle } from './measureList';
import { measureSections } from './measureSections';

export interface SectionsLayout {
  elements: ImageElement[];
  /** The area without the sections and the gap before them. */
  remainingArea: Rect;
}

function positionBelow(block: Block, area: Rect): SectionsLayout {
  return {
    elements: block.createElements(removeTop(area, area.height - block.height)),
    remainingArea: removeBottom(area, block.height + SECTION_GAP),
  };
}

/** Returns null unless sections fit in style at the bottom of area, under remainingHeight. */
export function findLayoutBelow(
  sections: readonly EntrySection[],
  area: Rect,
  style: ListStyle,
  remainingHeight: number,
): SectionsLayout | null {
  const block = measureSections(sections, { width: area.width, style });
  return block.width <= area.width && remainingHeight + SECTION_GAP + block.height <= area.height
    ? positionBelow(block, area)
    : null;
}

/** Puts sections at the bottom of area, in the first of styles that stays within maxHeight. */
export function layoutSectionsBelow(
  sections: readonly EntrySection[],
  area: Rect,
  maxHeight: number,
  styles: readonly ListStyle[],
): SectionsLayout {
  if (sections.length === 0) {
    return { elements: [], remainingArea: area };
  }
  const block = findFirstFit(
    styles,
    (style) => measureSections(sections, { width: area.width, style }),
    ({ width, height }) => width <= area.width && height + SECTION_GAP <= maxHeight,
  );
  return positionBelow(block, area);
}
