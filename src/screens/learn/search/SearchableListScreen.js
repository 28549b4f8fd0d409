import { useEffect, useRef } from 'react';
import { ListScreen } from '../../../components/ListScreen';
import { SearchField } from './SearchField';

/** A `ListScreen` under a pinned search field. A new `query` scrolls back to the first result. */
export function SearchableListScreen({ query, onChangeQuery, autoFocus, initialItemCount, ...screenProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  // Results change with each keystroke, so all their rows are recycled ones.
  return (
    <ListScreen
      ref={listRef}
      initialItemCount={query === '' ? initialItemCount : 0}
      pinned={<SearchField query={query} onChangeQuery={onChangeQuery} autoFocus={autoFocus} />}
      {...screenProps}
    />
  );
}
