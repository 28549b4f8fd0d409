/**
 * Takes inactive screens out of the focus order, as a phone does. React Navigation only sets `aria-hidden` on
 * them in a browser. Unlike `display: none`, `inert` keeps their layout, which virtualized lists measure.
 */
export function makeInactiveScreensInert() {
  const observer = new MutationObserver((mutations) => {
    for (const { target } of mutations) target.inert = target.ariaHidden === 'true';
  });
  observer.observe(document.body, { subtree: true, attributeFilter: ['aria-hidden'] });
}
