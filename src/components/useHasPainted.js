import { useDeferredValue } from 'react';

/** Returns false for a component's first paint and true just after it, when slow parts can follow. */
export function useHasPainted() {
  return useDeferredValue(true, false);
}
