import { deleteBookmark, listBookmarks, saveBookmark } from '../database/bookmarkRepository';
import { defineStore } from './storeRegistry';

export const useBookmarkStore = defineStore((set, get, { database, services: { clock, random } }) => ({
  bookmarks: listBookmarks(database),

  /** Adds a bookmark. A removed bookmark passed whole is restored with its id and creation time. */
  addBookmark({ id = random.createUuid(), createdAt = clock.getNow().toISOString(), targetType, targetId }) {
    saveBookmark(database, { id, targetType, targetId, createdAt });
    set({ bookmarks: listBookmarks(database) });
  },

  removeBookmark(id) {
    deleteBookmark(database, id);
    set({ bookmarks: listBookmarks(database) });
  },
}));

/** Returns the bookmark on an 'article', 'task', 'term' or 'week', or undefined. */
export function useBookmark(targetType, targetId) {
  return useBookmarkStore((state) =>
    state.bookmarks.find((bookmark) => bookmark.targetType === targetType && bookmark.targetId === targetId),
  );
}
