// These functions run inside the page, so each is self-contained. Each returns a description per finding.

export function findRawKeys() {
  const labels = [...document.querySelectorAll('[aria-label]')].map((element) => element.ariaLabel);
  const rawKeyPattern =
    /\b(common|onboarding|home|plan|calendar|learn|me|sync|settings)\.[a-z]\w{3,}|\{\{|\[\[|undefined|NaN/g;
  return [document.body.innerText, ...labels].join('\n').match(rawKeyPattern) ?? [];
}

/** Finds text that leaves the viewport or its own box, outside of lists that scroll sideways. */
export function findLayoutProblems() {
  const TOLERANCE_PX = 1;

  function isInHorizontalList(element) {
    if (!element) return false;
    return (
      /auto|scroll/.test(getComputedStyle(element).overflowX) || isInHorizontalList(element.parentElement)
    );
  }

  function isOverflowing(element) {
    const { left, right } = element.getBoundingClientRect();
    const isOutsideViewport = left < -TOLERANCE_PX || right > window.innerWidth + TOLERANCE_PX;
    return isOutsideViewport || element.scrollWidth > element.clientWidth + TOLERANCE_PX;
  }

  return [...document.querySelectorAll('#root [dir], [role=dialog] [dir]')]
    .filter((element) => element.checkVisibility() && element.clientWidth > 0)
    .filter((element) => !element.closest('[aria-hidden=true]') && !element.querySelector('div'))
    .filter((element) => !element.matches('input, textarea'))
    .filter((element) => isOverflowing(element) && !isInHorizontalList(element))
    .map((element) => element.textContent.slice(0, 60));
}

/** Links inside a sentence are exempt, as in WCAG 2.5.5. */
export function findSmallTargets() {
  const MIN_TARGET_PX = 44;

  return [
    ...document.querySelectorAll('[role=button], [role=link], [role=tab], [role=radio], [role=checkbox]'),
  ]
    .filter((element) => element.checkVisibility() && !element.closest('[aria-hidden=true]'))
    .filter((element) => getComputedStyle(element).display !== 'inline')
    .filter((element) => Math.min(element.offsetWidth, element.offsetHeight) < MIN_TARGET_PX)
    .map(
      (element) =>
        `${element.ariaLabel ?? element.textContent}: ${element.offsetWidth}x${element.offsetHeight}`,
    );
}
