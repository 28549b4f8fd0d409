import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { NextFrame } from './NextFrame';
import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

/** Otherwise FlashList keeps the first visible row in position and scrolls a new first row out of view. */
const DISABLED_SCROLL_ANCHORING = { disabled: true };

/** How far beyond the viewport rows are rendered, in points. */
const DRAW_DISTANCE = 150;

/** FlashList measures the first rows in batches, and each batch costs a layout pass. */
const FIRST_LAYOUT_PROPS = { initialDrawBatchSize: 4 };

const getItemId = (item) => item.id;

/** Limits the first paint to what can be visible. FlashList alone ignores the room that its header takes. */
function getFirstPaintProps(data, initialItemCount) {
  if (data.length <= initialItemCount) return { drawDistance: 0 };
  return {
    drawDistance: 0,
    data: data.slice(0, initialItemCount),
    ListFooterComponent: null,
    onEndReached: null,
  };
}

/**
 * A `Screen` whose content is a virtualized list of items with an `id`. `children` scroll above the items,
 * `pinned` stays under the bar, and the remaining props go to FlashList. `initialItemCount` is the number of
 * items that fill the screen under `children`.
 */
export function ListScreen({
  title,
  headerAction,
  pinned,
  footer,
  overlay,
  isTab = false,
  initialItemCount = 12,
  children,
  ...listProps
}) {
  const contentPadding = useContentPadding({ isTab, hasFooter: Boolean(footer) });
  const header = (
    <>
      {title && <ScreenHeader title={title} action={headerAction} />}
      {pinned && <View style={styles.pinned}>{pinned}</View>}
    </>
  );

  const renderList = (propOverrides) => (
    <FlashList
      tabIndex={0}
      drawDistance={DRAW_DISTANCE}
      overrideProps={FIRST_LAYOUT_PROPS}
      keyExtractor={getItemId}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={DISABLED_SCROLL_ANCHORING}
      contentContainerStyle={contentPadding}
      ListHeaderComponent={children ? <View style={styles.listHeader}>{children}</View> : null}
      {...listProps}
      {...propOverrides}
    />
  );

  const firstPaintList = renderList(getFirstPaintProps(listProps.data, initialItemCount));

  // The list updates after the urgent part of a change: a keystroke, or the closing of a form above it.
  return (
    <ScreenFrame header={header} footer={footer} overlay={overlay}>
      <NextFrame initialChildren={firstPaintList}>{renderList()}</NextFrame>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.md },
});
