import { getRecord } from '../data/content';
import { COLLECTIONS_BY_TYPE, isContentTypeVisible } from '../domain/contentTypes';
import { useLocale } from '../i18n/LocaleProvider';
import { useBookmarkStore } from './bookmarkStore';
import { useHasPregnancyEnded } from './profileStore';

/** Returns the bookmarks, newest first, each with its `record`. Unknown and hidden targets are left out. */
export function useBookmarkedRecords() {
  const { language } = useLocale();
  const hasPregnancyEnded = useHasPregnancyEnded();

  return useBookmarkStore((state) => state.bookmarks)
    .filter(({ targetType }) => isContentTypeVisible(targetType, hasPregnancyEnded))
    .map((bookmark) => ({
      ...bookmark,
      record: getRecord(COLLECTIONS_BY_TYPE[bookmark.targetType], bookmark.targetId, language),
    }))
    .filter(({ record }) => record !== undefined);
}
