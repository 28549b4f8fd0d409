import { FlashList } from '@shopify/flash-list';
import { Fragment } from 'react';
import { NextFrame } from './NextFrame';

/** Otherwise FlashList keeps the first visible row in position and scrolls a new first row out of view. */
const DISABLED_SCROLL_ANCHORING = { disabled: true };

/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 150;

/** FlashList measures its first rows in batches, and each batch costs a layout pass. */
const FIRST_LAYOUT_PROPS = { initialDrawBatchSize: 4 };

const HEADER_ONLY_PROPS = { data: [], ListFooterComponent: null, onEndReached: null };

const getItemId = (item) => item.id;

/**
 * A list of items with an `id`, under `children`. The first `initialItemCount` items should fill the screen. They
 * are part of FlashList's header, which needs one layout pass where its rows need three. The other items are
 * virtualized and follow one frame later. `renderItem` receives `{ item }`; the remaining props go to FlashList.
 */
export function ItemList({
  data,
  initialItemCount = 0,
  renderItem,
  ListEmptyComponent,
  children,
  ...listProps
}) {
  const virtualizedItems = data.slice(initialItemCount);
  const header = (
    <>
      {children}
      {data.slice(0, initialItemCount).map((item) => (
        <Fragment key={item.id}>{renderItem({ item })}</Fragment>
      ))}
    </>
  );

  const renderList = (propOverrides) => (
    <FlashList
      data={virtualizedItems}
      renderItem={renderItem}
      keyExtractor={getItemId}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_LAYOUT_PROPS}
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      ListHeaderComponent={header}
      ListEmptyComponent={data.length === 0 ? ListEmptyComponent : null}
      {...listProps}
      {...propOverrides}
    />
  );

  const firstPaintList = renderList(virtualizedItems.length > 0 && HEADER_ONLY_PROPS);

  // The list updates after the urgent part of a change: a keystroke, or the closing of a form above it.
  return <NextFrame initialChildren={firstPaintList}>{renderList()}</NextFrame>;
}
