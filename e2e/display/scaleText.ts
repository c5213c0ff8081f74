interface Fiber {
  memoizedProps?: { maxFontSizeMultiplier?: number };
  return: Fiber | null;
}

/** Runs in the browser. Scales each text as a phone does, up to its `maxFontSizeMultiplier`. */
export function scaleText(fontScale: number): void {
  function getScale(element: HTMLElement): number {
    let fiber = Object.entries(element).find(([key]) =>
      key.startsWith('__reactFiber'),
    )?.[1] as Fiber | null;
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) {
      fiber = fiber.return;
    }
    return Math.min(
      fontScale,
      fiber?.memoizedProps?.maxFontSizeMultiplier ?? Infinity,
    );
  }

  document.querySelector('#text-scale')?.remove();
  if (fontScale === 1) {
    return;
  }
  const elements = document.querySelectorAll<HTMLElement>(
    'main :is([dir="auto"], [dir="auto"] span, input, textarea)',
  );
  const rules = [...elements].map((element, index) => {
    const scale = getScale(element);
    const { fontSize, lineHeight } = getComputedStyle(element);
    return `[data-text-index="${index}"] {
      font-size: calc(${fontSize} * ${scale}) !important;
      line-height: calc(${lineHeight} * ${scale}) !important;
    }`;
  });
  for (const [index, element] of elements.entries()) {
    element.dataset.textIndex = String(index);
  }
  const style = document.createElement('style');
  style.id = 'text-scale';
  style.textContent = rules.join('\n');
  document.head.append(style);
}
