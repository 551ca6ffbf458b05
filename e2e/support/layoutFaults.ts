/**
 * Runs in the page, so it is self-contained. Returns one message for each text that is clipped, split inside a word
 * or overlapped by another text, for each truncated heading, and for each control under 44 points.
 */
export function findLayoutFaults() {
  const TOLERANCE_PX = 1.5;
  const MINIMUM_TARGET_PX = 44;
  const CONTROL_SELECTOR =
    '[role="button"], [role="radio"], [role="checkbox"], [role="tab"], [role="link"], [role="switch"], button';
  const root =
    [...document.querySelectorAll('[aria-modal="true"]')].at(-1) ??
    document.body;

  const isVisible = element =>
    element.checkVisibility({ opacityProperty: true }) &&
    element.getBoundingClientRect().width > 0;
  const quoteText = element =>
    `"${(element.ariaLabel ?? element.textContent).slice(0, 48)}"`;

  function listAncestors(element) {
    const { parentElement } = element;
    return parentElement
      ? [parentElement, ...listAncestors(parentElement)]
      : [];
  }

  /** Returns each word with one rectangle for each line that it occupies. */
  function measureWords(element) {
    const walker = document.createTreeWalker(element, NodeFilter.SHOW_TEXT);
    const characters = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      node.data
        .split('')
        .forEach((_, offset) => characters.push([node, offset]));
    }
    return [...element.textContent.matchAll(/[\p{L}\d]+(?:[,.]\d+)*/gu)].map(
      ({ 0: word, index }) => {
        const range = document.createRange();
        const [endNode, endOffset] = characters[index + word.length - 1];
        range.setStart(...characters[index]);
        range.setEnd(endNode, endOffset + 1);
        return { word, rects: [...range.getClientRects()] };
      },
    );
  }

  function isClipped({ element, words }) {
    const rects = words.flatMap(word => word.rects);
    for (const ancestor of [element, ...listAncestors(element)]) {
      const { overflowX, overflowY } = getComputedStyle(ancestor);
      const box = ancestor.getBoundingClientRect();
      const isOutsideHorizontally = rects.some(
        ({ left, right }) =>
          left < box.left - TOLERANCE_PX || right > box.right + TOLERANCE_PX,
      );
      const isOutsideVertically = rects.some(
        ({ top, height }) =>
          top + height / 2 < box.top || top + height / 2 > box.bottom,
      );
      if (
        (overflowX === 'hidden' && isOutsideHorizontally) ||
        (overflowY === 'hidden' && isOutsideVertically)
      ) {
        return true;
      }
      if (overflowX === 'auto' || overflowY === 'auto') {
        return false;
      }
    }
    return false;
  }

  function findSplitWord({ words }) {
    return words.find(({ rects }) =>
      rects.some(({ top, height }) => top > rects[0].top + height / 2),
    )?.word;
  }

  /** Texts in different layers, such as a list and the tab bar above it, may overlap. */
  function findLayer(element) {
    return listAncestors(element).find(ancestor => {
      const { overflowY, position } = getComputedStyle(ancestor);
      return (
        overflowY === 'auto' ||
        position === 'sticky' ||
        ancestor.matches('[role="status"], [role="tablist"]')
      );
    });
  }

  function areOverlapping(first, second) {
    const isIntersecting = (a, b) =>
      Math.min(a.right, b.right) - Math.max(a.left, b.left) > TOLERANCE_PX &&
      Math.min(a.bottom, b.bottom) - Math.max(a.top, b.top) >
        Math.min(a.height, b.height) / 3;
    const secondRects = second.words.flatMap(word => word.rects);
    return (
      first.layer === second.layer &&
      first.words
        .flatMap(word => word.rects)
        .some(a => secondRects.some(b => isIntersecting(a, b)))
    );
  }

  const texts = [...root.querySelectorAll('[dir="auto"]:not(input, textarea)')]
    .filter(isVisible)
    .map(element => ({
      element,
      words: measureWords(element),
      layer: findLayer(element),
      // `numberOfLines` ends a text with an ellipsis on purpose.
      hasLineLimit: getComputedStyle(element).textOverflow === 'ellipsis',
    }));
  const wholeTexts = texts.filter(text => !text.hasLineLimit);

  // A chart's columns are narrow, but a drag anywhere on the chart selects among them.
  const smallControls = [...root.querySelectorAll(CONTROL_SELECTOR)]
    .filter(isVisible)
    .filter(control => !control.closest('[data-testid="drag-surface"]'))
    .filter(control => {
      const { width, height } = control.getBoundingClientRect();
      return Math.min(width, height) < MINIMUM_TARGET_PX - TOLERANCE_PX;
    });

  return [
    ...wholeTexts
      .filter(isClipped)
      .map(({ element }) => `clipped: ${quoteText(element)}`),
    ...texts
      .filter(
        ({ element, hasLineLimit }) =>
          hasLineLimit && element.role === 'heading',
      )
      .filter(isClipped)
      .map(({ element }) => `truncated heading: ${quoteText(element)}`),
    ...wholeTexts
      .filter(findSplitWord)
      .map(text => `split word: "${findSplitWord(text)}"`),
    ...wholeTexts.flatMap((first, index) =>
      wholeTexts
        .slice(index + 1)
        .filter(second => areOverlapping(first, second))
        .map(
          second =>
            `overlap: ${quoteText(first.element)} and ${quoteText(second.element)}`,
        ),
    ),
    ...smallControls.map(control => `small target: ${quoteText(control)}`),
  ];
}
