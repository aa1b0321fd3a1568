/**
 * Runs in the page. Lists each text in root that is drawn below 10 px, truncated, broken inside a
 * word, or drawn outside the screen or the box around it, and each clipped search placeholder.
 */
export function findTextFaults(root: Element): string[] {
  const TOLERANCE_PX = 1.5;
  // 10 px, less the rounding error of a computed style.
  const MIN_FONT_SIZE_PX = 9.99;
  // Scripts without spaces may wrap between any two characters.
  const WORD_PATTERN = /[\p{sc=Latin}\p{sc=Cyrillic}\p{sc=Greek}\p{sc=Arabic}]{2,}/gu;
  const faults = new Set<string>();
  const layoutsByElement = new Map<Element, ReturnType<typeof measureLayout>>();

  function measureLayout(element: Element) {
    const { overflowX, overflowY, borderLeftWidth, position, transform } =
      getComputedStyle(element);
    const isBox =
      overflowX !== 'visible' || parseFloat(borderLeftWidth) > 0 || element.role !== null;
    const matrix = transform === 'none' ? null : new DOMMatrix(transform);
    const parentScale: number = element.parentElement ? getLayout(element.parentElement).scale : 1;
    return {
      isBox,
      box: element.getBoundingClientRect(),
      canScrollX: overflowX === 'auto',
      canScrollY: overflowY === 'auto',
      isFixed: position === 'fixed',
      /** The product of the scale transforms of element and its ancestors. */
      scale: parentScale * (matrix ? Math.hypot(matrix.c, matrix.d) : 1),
    };
  }

  /** Texts share most of their ancestors, so each element is measured once. */
  function getLayout(element: Element) {
    if (!layoutsByElement.has(element)) {
      layoutsByElement.set(element, measureLayout(element));
    }
    return layoutsByElement.get(element);
  }

  function isTooSmall(element: HTMLElement) {
    const fontSize = parseFloat(getComputedStyle(element).fontSize) * getLayout(element).scale;
    // The preview of an exported image is a picture, whose text scales with it.
    return fontSize < MIN_FONT_SIZE_PX && !element.closest('[data-testid="scaled-image"]');
  }

  function getTextRects(node: Node, match: RegExpMatchArray) {
    const range = document.createRange();
    range.setStart(node, match.index);
    range.setEnd(node, match.index + match[0].length);
    return [...range.getClientRects()].filter((rect) => rect.width > 0);
  }

  function isTruncated(element: HTMLElement) {
    const { overflowX, fontSize } = getComputedStyle(element);
    const hiddenHeight = element.scrollHeight - element.clientHeight;
    return (
      overflowX !== 'visible' &&
      (element.scrollWidth > element.clientWidth + 1 || hiddenHeight > parseFloat(fontSize) / 2)
    );
  }

  function hasBrokenWord(node: Node) {
    // A URL or package name may be wider than the screen.
    const text = node.textContent.replace(/\S*\/\S*\/\S*|@\S+/g, (name) => ' '.repeat(name.length));
    return [...text.matchAll(WORD_PATTERN)].some((match) => {
      const rects = getTextRects(node, match);
      return rects.some((rect) => rect.top > rects[0].top + rect.height / 2);
    });
  }

  function isOutsideBox(node: Node) {
    // The line box is taller than the glyphs, so only its middle half has to fit.
    const rects = [...node.textContent.matchAll(/\S+/g)]
      .flatMap((match) => getTextRects(node, match))
      .map((rect) => ({
        left: rect.left,
        right: rect.right,
        top: rect.top + rect.height / 4,
        bottom: rect.bottom - rect.height / 4,
      }));
    let canScrollX = false;
    let canScrollY = false;
    for (
      let ancestor = node.parentElement.parentElement;
      ancestor;
      ancestor = ancestor.parentElement
    ) {
      const layout = getLayout(ancestor);
      const { isBox, box } = layout;
      canScrollX ||= layout.canScrollX;
      canScrollY ||= layout.canScrollY;
      const isOutsideX = rects.some(
        (rect) => rect.left < box.left - TOLERANCE_PX || rect.right > box.right + TOLERANCE_PX,
      );
      const isOutsideY = rects.some(
        (rect) => rect.top < box.top - TOLERANCE_PX || rect.bottom > box.bottom + TOLERANCE_PX,
      );
      if (isBox && box.width > 0 && ((isOutsideX && !canScrollX) || (isOutsideY && !canScrollY))) {
        return true;
      }
      if (layout.isFixed) {
        return isOutsideX && !canScrollX;
      }
    }
    return false;
  }

  function isPlaceholderClipped(input: HTMLInputElement) {
    const context = new OffscreenCanvas(1, 1).getContext('2d');
    const { fontWeight, fontSize, fontFamily } = getComputedStyle(input);
    context.font = `${fontWeight} ${fontSize} ${fontFamily}`;
    return input.value === '' && context.measureText(input.placeholder).width > input.clientWidth;
  }

  for (const input of root.querySelectorAll<HTMLInputElement>('[role="searchbox"]')) {
    if (input.checkVisibility() && isPlaceholderClipped(input)) {
      faults.add(`clipped placeholder: ${input.placeholder}`);
    }
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode;
    if (
      node.textContent.trim() === '' ||
      !node.parentElement.checkVisibility({ opacityProperty: true })
    ) {
      continue;
    }
    if (isTooSmall(node.parentElement)) {
      faults.add(`below 10 px: ${node.textContent}`);
    } else if (isTruncated(node.parentElement)) {
      faults.add(`truncated: ${node.textContent}`);
    } else if (hasBrokenWord(node)) {
      faults.add(`broken word: ${node.textContent}`);
    } else if (isOutsideBox(node)) {
      faults.add(`outside its box: ${node.textContent}`);
    }
  }
  return [...faults];
}
