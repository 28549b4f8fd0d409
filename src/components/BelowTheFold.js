import { useDeferredValue } from 'react';

/** Renders `children` just after the rest of a long screen has appeared, so that the screen opens sooner. */
export function BelowTheFold({ children }) {
  return useDeferredValue(children, null);
}
