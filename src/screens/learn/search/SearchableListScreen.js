import { useEffect, useRef } from 'react';
import { ListScreen } from '../../../components/ListScreen';
import { SearchField } from './SearchField';

/** A `ListScreen` under a pinned search field. A new `query` scrolls back to the first result. */
export function SearchableListScreen({ query, onChangeQuery, autoFocus, ...screenProps }) {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [query]);

  return (
    <ListScreen
      ref={listRef}
      pinned={<SearchField query={query} onChangeQuery={onChangeQuery} autoFocus={autoFocus} />}
      {...screenProps}
    />
  );
}
