import { deleteRow, upsertRow } from './rowWriters';

/** Returns the bookmarks, newest first. */
export function listBookmarks(database) {
  return database.getAll('SELECT id, targetType, targetId, createdAt FROM bookmark ORDER BY createdAt DESC');
}

export function saveBookmark(database, { id, targetType, targetId, createdAt }) {
  upsertRow(database, 'bookmark', { id, targetType, targetId, createdAt });
}

export function deleteBookmark(database, id) {
  deleteRow(database, 'bookmark', id);
}
