/** Runs in the browser. Lists words that break across lines or leave the screen, and inputs too narrow to read. */
export function findTextProblems(): string[] {
  const elements = [...document.querySelectorAll('main *')].filter((element) =>
    element.checkVisibility({
      opacityProperty: true,
      visibilityProperty: true,
    }),
  );
  const horizontalScrollViews = elements.filter(
    (element) => getComputedStyle(element).overflowX === 'auto',
  );

  function checkWords(node: ChildNode, element: Element): string[] {
    const wordMatches = (node.textContent ?? '').matchAll(/[^\s/-]+/g);
    return [...wordMatches].flatMap(({ 0: word, index }) => {
      const range = new Range();
      range.setStart(node, index);
      range.setEnd(node, index + word.length);
      const rectangles = [...range.getClientRects()];
      if (new Set(rectangles.map(({ top }) => top)).size > 1) {
        return `"${word}" breaks across lines`;
      }
      const isOutside = rectangles.some(({ right }) => right > innerWidth);
      const isTruncated = getComputedStyle(element).textOverflow === 'ellipsis';
      const canScroll = horizontalScrollViews.some((view) =>
        view.contains(element),
      );
      return isOutside && !isTruncated && !canScroll
        ? `"${word}" is outside the screen`
        : [];
    });
  }

  const wordProblems = elements.flatMap((element) =>
    [...element.childNodes]
      .filter((node) => node instanceof Text)
      .flatMap((node) => checkWords(node, element)),
  );
  // A date, a time or an amount must be readable without scrolling.
  const inputProblems = elements
    .filter((element) => element instanceof HTMLInputElement)
    .filter((input) => /^[\d,./:]+$/.test(input.value))
    .filter((input) => input.scrollWidth > input.clientWidth)
    .map((input) => `The input value "${input.value}" is clipped`);
  return [...new Set([...wordProblems, ...inputProblems])];
}
