/**
 * Runs in the page. Returns a description of each visible text that is truncated, clipped, wider
 * than the screen, broken inside a word, or overlapped by another text.
 */
export function findTextDefects(): string[] {
  const TOLERANCE_PX = 1.5;
  // A line box is taller than its glyphs; this share of its height is ignored above and below.
  const LINE_PADDING_SHARE = 0.22;

  function getLineBoxes(node: Text, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .filter(({ width }) => width > 0)
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height * LINE_PADDING_SHARE,
        bottom: bottom - height * LINE_PADDING_SHARE,
      }));
  }

  function listAncestors(element: Element | null): Element[] {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  const getOverflow = (element: Element, axis: 'X' | 'Y') =>
    getComputedStyle(element)[`overflow${axis}`];
  const isScrollable = (element: Element, axis: 'X' | 'Y') =>
    ['auto', 'scroll'].includes(getOverflow(element, axis));

  function isClipped({ element, words }, axis: 'X' | 'Y') {
    const [start, end] = axis === 'X' ? ['left', 'right'] : ['top', 'bottom'];
    for (const ancestor of listAncestors(element)) {
      if (isScrollable(ancestor, axis) || ancestor === document.body) return false;
      // The sky panorama moves its labels out of view as it turns.
      if (axis === 'X' && ancestor.matches('[data-testid="panorama"]')) return false;
      const { backgroundColor } = getComputedStyle(ancestor);
      if (getOverflow(ancestor, axis) === 'visible' && backgroundColor === 'rgba(0, 0, 0, 0)')
        continue;
      const bounds = ancestor.getBoundingClientRect();
      const isOutside = (box) =>
        box[start] < bounds[start] - TOLERANCE_PX || box[end] > bounds[end] + TOLERANCE_PX;
      if (words.flat().some(isOutside)) return true;
    }
    return false;
  }

  function doBoxesOverlap(first, second) {
    return (
      Math.min(first.right, second.right) - Math.max(first.left, second.left) > TOLERANCE_PX &&
      Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top) > TOLERANCE_PX
    );
  }

  /** Rotated text is part of an illustration, such as the fan of cards in onboarding. */
  function isRotated(element: Element) {
    return listAncestors(element).some(
      (ancestor) => new DOMMatrix(getComputedStyle(ancestor).transform).b !== 0,
    );
  }

  const root = document.querySelector('[aria-modal="true"]') ?? document.body;
  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  const texts = [];
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    const element = node.parentElement;
    if (
      !element.checkVisibility({ opacityProperty: true, visibilityProperty: true }) ||
      isRotated(element)
    )
      continue;
    const words = [...node.data.matchAll(/[\p{L}\p{N}]+/gu)].map(({ 0: word, index }) =>
      getLineBoxes(node, index, index + word.length),
    );
    const layer = listAncestors(element).find(
      (ancestor) =>
        isScrollable(ancestor, 'X') || isScrollable(ancestor, 'Y') || ancestor.role === 'alert',
    );
    texts.push({ content: node.data, element, words, layer });
  }

  return texts.flatMap((text, index) => {
    const overlappingText = texts.slice(index + 1).find(
      (other) =>
        other.layer === text.layer &&
        // A cross-fade stacks two copies of one text.
        other.content !== text.content &&
        other.words
          .flat()
          .some((box) => text.words.flat().some((ownBox) => doBoxesOverlap(box, ownBox))),
    );
    return [
      text.words.some((lineBoxes) => lineBoxes.length > 1) && 'broken inside a word',
      (isClipped(text, 'X') || isClipped(text, 'Y')) && 'outside its container',
      overlappingText && `overlaps "${overlappingText.content}"`,
    ]
      .filter(Boolean)
      .map((defect) => `"${text.content}" ${defect}`);
  });
}
