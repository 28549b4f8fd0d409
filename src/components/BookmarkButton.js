import { useTranslation } from 'react-i18next';
import { useBookmark, useBookmarkStore } from '../store/bookmarkStore';
import { useTryWrite } from '../store/useTryWrite';
import { IconButton } from './IconButton';

export function BookmarkButton({ targetType, targetId, variant = 'round' }) {
  const { t } = useTranslation();
  const tryWrite = useTryWrite();
  const bookmark = useBookmark(targetType, targetId);
  const addBookmark = useBookmarkStore((state) => state.addBookmark);
  const removeBookmark = useBookmarkStore((state) => state.removeBookmark);

  return (
    <IconButton
      icon={bookmark ? 'bookmark' : 'bookmark-outline'}
      label={bookmark ? t('common.removeBookmark') : t('common.addBookmark')}
      tone={bookmark && 'amber'}
      variant={variant}
      onPress={() =>
        tryWrite(() => (bookmark ? removeBookmark(bookmark.id) : addBookmark({ targetType, targetId })))
      }
    />
  );
}
