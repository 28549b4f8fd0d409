import { NO_ROW_LIMIT } from './rowLimit';
import { deleteRow, upsertRow } from './rowWriters';

/** Returns the entries, newest first. Of two on one date, the one added later comes first. */
export function listWeightEntries(database, limit = NO_ROW_LIMIT) {
  return database.getAll('SELECT id, date, kg FROM weightEntry ORDER BY date DESC, rowid DESC LIMIT ?', [
    limit,
  ]);
}

export function getWeightEntry(database, id) {
  return database.getFirst('SELECT id, date, kg FROM weightEntry WHERE id = ?', [id]);
}

export function saveWeightEntry(database, { id, date, kg }) {
  upsertRow(database, 'weightEntry', { id, date, kg });
}

export function deleteWeightEntry(database, id) {
  deleteRow(database, 'weightEntry', id);
}
