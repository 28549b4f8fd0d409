import { deleteRow, upsertRow } from './rowWriters';

/** Returns the entries, newest first. Of two on one date, the one added later comes first. */
export function listWeightEntries(database) {
  return database.getAll('SELECT id, date, kg FROM weightEntry ORDER BY date DESC, rowid DESC');
}

export function saveWeightEntry(database, { id, date, kg }) {
  upsertRow(database, 'weightEntry', { id, date, kg });
}

export function deleteWeightEntry(database, id) {
  deleteRow(database, 'weightEntry', id);
}
