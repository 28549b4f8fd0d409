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
    for (const element of document.querySelectorAll('div[dir], h1, h2, h3, input, textarea')) {
      if (scaledElements.has(element) || !element.style.fontSize) continue;
      scaledElements.add(element);
      const { allowFontScaling = true, maxFontSizeMultiplier = Infinity } = getTextProps(element);
      if (!allowFontScaling) continue;
      const factor = Math.min(textScale, maxFontSizeMultiplier);
      for (const property of ['fontSize', 'lineHeight']) {
        if (element.style[property])
          element.style[property] = `${parseFloat(element.style[property]) * factor}px`;
      }
    }
  }

  new MutationObserver(scaleTexts).observe(document, { childList: true, subtree: true });
}
