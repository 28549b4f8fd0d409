/**
 * Runs inside the page and imitates the phone's font scale, which browsers lack. Like React Native, it honours
 * each text's `maxFontSizeMultiplier` and `allowFontScaling`, which it reads from the React tree.
 */
export function applyTextScale(textScale) {
  const scaledElements = new WeakSet();

  function getTextProps(element) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
    const props = {};
    for (
      let fiber = element[fiberKey]?.return;
      fiber && typeof fiber.type !== 'string';
      fiber = fiber.return
    ) {
      Object.assign(props, fiber.memoizedProps);
    }
    return props;
  }

  function scaleTexts() {
    const elements = [...document.querySelectorAll('div[dir], h1, h2, h3, input, textarea')].filter(
      (element) => !scaledElements.has(element) && !element.querySelector('div'),
    );
    for (const element of elements) {
      scaledElements.add(element);
      const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
      const factor = allowFontScaling ? Math.min(textScale, maxFontSizeMultiplier) : 1;
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * factor}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * factor}px`;
    }
  }

  new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
}
