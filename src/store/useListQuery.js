import { useDeferredValue, useMemo } from 'react';

/**
 * Returns the rows of `query(limit)`. A store that does not hold its table replaces `query` after each write.
 * The new query runs after the urgent part of that change, such as the closing of a form.
 */
export function useListQuery(query, limit) {
  const deferredQuery = useDeferredValue(query);
  return useMemo(() => deferredQuery(limit), [deferredQuery, limit]);
}
