import { sumNumbers } from '../../engine/math/arithmetic';
import type { Block, ImageElement, LineElement, TextSpan } from './imageElements';
import type { EntrySection } from './imageEntry';
import { BACKGROUND_COLORS, measureLists, type ListOptions } from './measureList';
import { createLabel, createLine } from './spans';

const HEADING = { height: 18, fontSize: 13, gap: 4 };

/** Returns one label for each of sections, all in the size at which the longest fits maxWidth. */
function createHeadings(sections: readonly EntrySection[], maxWidth: number): TextSpan[] {
  const labels = sections.map(({ heading }) =>
    createLabel(heading, {
      font: 'display',
      fontSize: HEADING.fontSize,
      color: 'accent',
      maxWidth,
    }),
  );
  const fontSize = Math.min(...labels.map((label) => label.fontSize));
  return labels.map((label) => ({
    ...label,
    fontSize,
    width: (label.width * fontSize) / label.fontSize,
  }));
}

/** Stacks each section's heading and the body at the same index, on the image's background. */
export function stackSections(
  sections: readonly EntrySection[],
  bodies: readonly Block[],
  headingAlign: LineElement['align'] = 'start',
): Block {
  const bodiesHeight = sumNumbers(bodies.map(({ height }) => height));
  const headingsHeight = sections.length * (HEADING.height + HEADING.gap) - HEADING.gap;
  return {
    width: Math.max(...bodies.map(({ width }) => width)),
    height: headingsHeight + bodiesHeight,
    createElements(rect) {
      const stretchRatio = (rect.height - headingsHeight) / Math.max(bodiesHeight, 1);
      const headings = createHeadings(sections, rect.width);
      const elements: ImageElement[] = [];
      let { y } = rect;
      bodies.forEach((body, index) => {
        const height = body.height * stretchRatio;
        elements.push(
          createLine(
            { ...rect, y, height: HEADING.height },
            headings.slice(index, index + 1),
            headingAlign,
          ),
          ...body.createElements({ ...rect, y: y + HEADING.height, height }),
        );
        y += HEADING.height + height + HEADING.gap;
      });
      return elements;
    },
  };
}

/** Stacks sections as lists. sections must not be empty. */
export function measureSections(
  sections: readonly EntrySection[],
  options: Omit<ListOptions, 'colors'>,
): Block {
  const entryGroups = sections.map(({ entries }) => entries);
  return stackSections(
    sections,
    measureLists(entryGroups, { ...options, colors: BACKGROUND_COLORS }),
  );
}
