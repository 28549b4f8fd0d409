import { useEffect, useState } from 'react';

/**
 * Shows `initialChildren` at first, and each version of `children` one frame late. Unlike with `useDeferredValue`,
 * React cannot interrupt that render. FlashList needs this: it changes its own state while rendering, and after a
 * discarded render it asks for rows that its data does not have.
 */
export function NextFrame({ initialChildren, children }) {
  const [shownChildren, setShownChildren] = useState(initialChildren);

  useEffect(() => {
    const frameId = requestAnimationFrame(() => setShownChildren(children));
    return () => cancelAnimationFrame(frameId);
  }, [children]);

  return shownChildren;
}
