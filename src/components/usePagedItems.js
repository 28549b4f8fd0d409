import { useMemo, useState } from 'react';

const PAGE_SIZE = 40;

/** Returns the start of `items` and `showNextPage` for `onEndReached`, so that opening a long list costs one page. */
export function usePagedItems(items) {
  const [itemCount, setItemCount] = useState(PAGE_SIZE);
  const pagedItems = useMemo(() => items.slice(0, itemCount), [items, itemCount]);

  function showNextPage() {
    if (itemCount < items.length) setItemCount(itemCount + PAGE_SIZE);
  }

  return { pagedItems, showNextPage };
}
