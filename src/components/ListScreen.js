import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/theme';
import { ItemList } from './ItemList';
import { ScreenFrame, useContentPadding } from './ScreenFrame';
import { ScreenHeader } from './ScreenHeader';

/**
 * A `Screen` whose content is an `ItemList`, which takes the remaining props. `children` scroll above the items,
 * and `pinned` stays under the bar.
 */
export function ListScreen({
  title,
  headerAction,
  pinned,
  footer,
  overlay,
  isTab = false,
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

  return (
    <ScreenFrame header={header} footer={footer} overlay={overlay}>
      <ItemList
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentPadding}
        {...listProps}
      >
        {children && <View style={styles.listHeader}>{children}</View>}
      </ItemList>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  listHeader: { gap: SPACING.md, paddingBottom: SPACING.md },
});
