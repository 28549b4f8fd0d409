const INACTIVE_SCREEN_CSS = `
  [inert] { visibility: hidden !important; }
  [style*='display: none']:has(> [inert]) { display: flex !important; pointer-events: none; }
`;

/**
 * Treats inactive screens as a phone does: invisible and out of the focus order, but with their layout, which
 * virtualized lists measure. In a browser React Navigation sets `aria-hidden`, and in a stack `display: none`.
 */
export function makeInactiveScreensInert() {
  document.head.append(Object.assign(document.createElement('style'), { textContent: INACTIVE_SCREEN_CSS }));
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) target.inert = target.ariaHidden === 'true';
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
