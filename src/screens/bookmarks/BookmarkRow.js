import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRecordRowProps } from '../../components/content/useRecordRowProps';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
import { useBookmarkStore } from '../../store/bookmarkStore';
import { useTryWrite } from '../../store/useTryWrite';

/** One result of `useBookmarkedRecords`, which can be opened or removed. */
export function BookmarkRow({ bookmark }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const addBookmark = useBookmarkStore((state) => state.addBookmark);
  const removeBookmark = useBookmarkStore((state) => state.removeBookmark);
  const { plainTitle, ...rowProps } = useRecordRowProps(bookmark.targetType, bookmark.record);

  function removeWithUndo() {
    tryWrite(() => removeBookmark(bookmark.id), {
      message: t('learn.bookmarks.removed'),
      undo: () => addBookmark(bookmark),
    });
  }

  return (
    <View style={styles.row}>
      <ListRow {...rowProps} trailing={null} style={styles.target} />
      <IconButton
        icon="bookmark"
        tone="amber"
        label={t('learn.bookmarks.remove', { title: plainTitle })}
        onPress={removeWithUndo}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.sm },
  target: { flex: 1, paddingEnd: SPACING.xs },
});
