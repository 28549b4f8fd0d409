import { useState } from 'react';

const PAGE_SIZE = 40;

/**
 * Returns the `limit` of a long list, so that opening it costs one page. `showNextPage(itemCount)` is for
 * `onEndReached`: it raises the limit if the `itemCount` shown items have reached it.
 */
export function usePageLimit() {
  const [limit, setLimit] = useState(PAGE_SIZE);

  function showNextPage(itemCount) {
    if (itemCount >= limit) setLimit(limit + PAGE_SIZE);
  }

  return { limit, showNextPage };
}
