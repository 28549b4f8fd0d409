import { deleteRow, updateRow, upsertRow } from './rowWriters';

/** Returns the recordings, newest first. A row is inserted when recording starts and counts once it has a duration. */
export function listRecordings(database) {
  return database.getAll(
    `SELECT id, name, speaker, fileName, durationSec, createdAt
     FROM voiceRecording WHERE durationSec > 0 ORDER BY createdAt DESC`,
  );
}

export function insertRecording(database, { id, name, speaker = '', fileName, durationSec, createdAt }) {
  upsertRow(database, 'voiceRecording', { id, name, speaker, fileName, durationSec, createdAt });
}

/** Writes any of `name`, `speaker` and `durationSec`. */
export function updateRecording(database, id, changes) {
  updateRow(database, 'voiceRecording', id, changes);
}

export function deleteRecording(database, id) {
  deleteRow(database, 'voiceRecording', id);
}
