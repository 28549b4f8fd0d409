import { deleteRow, updateRow, upsertRow } from './rowWriters';

export function listPersonalTasks(database) {
  return database.getAll('SELECT id, title, path, date, status FROM personalTask ORDER BY rowid');
}

export function savePersonalTask(database, { id, title, path, date, status }) {
  upsertRow(database, 'personalTask', { id, title, path, date, status });
}

export function writePersonalTaskStatus(database, id, status) {
  updateRow(database, 'personalTask', id, { status });
}

export function deletePersonalTask(database, id) {
  deleteRow(database, 'personalTask', id);
}
