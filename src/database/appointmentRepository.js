import { createLocalVersion } from './localVersion';
import { updateRow, upsertRow } from './rowWriters';

const SHARED_FIELDS = ['type', 'title', 'startAt', 'location'];
const TOMBSTONE = { type: null, title: null, startAt: null, location: null, deleted: true };

/** Returns the appointments that are not deleted, earliest first. */
export function listAppointments(database) {
  return database.getAll(
    `SELECT id, type, title, startAt, location, privateNote, seriesId
     FROM appointment WHERE deleted = 0 ORDER BY startAt, id`,
  );
}

/** Returns `{ id, privateNote }` of each appointment that the partner deleted and that still has a note. */
export function listOrphanedNotes(database) {
  return database.getAll("SELECT id, privateNote FROM appointment WHERE deleted = 1 AND privateNote <> ''");
}

/** Inserts `{ id, type, title, startAt, location, privateNote, seriesId }` records, all or none. */
export function insertAppointments(database, appointments, now) {
  database.runInTransaction(() => {
    for (const appointment of appointments) {
      upsertRow(database, 'appointment', { ...appointment, ...createLocalVersion(database, now) });
    }
  });
}

/**
 * Applies `changes` to the current row. Only a changed shared field creates a version, so a note edit
 * never overrides the partner's edit. A tombstone accepts only a note.
 */
export function updateAppointment(database, id, changes, now) {
  database.runInTransaction(() => {
    const row = database.getFirst('SELECT * FROM appointment WHERE id = ?', [id]);
    if (changes.privateNote !== undefined) {
      updateRow(database, 'appointment', id, { privateNote: changes.privateNote });
    }
    const changedFields = SHARED_FIELDS.filter((field) => field in changes && changes[field] !== row[field]);
    if (row.deleted || changedFields.length === 0) return;

    const sharedChanges = Object.fromEntries(changedFields.map((field) => [field, changes[field]]));
    updateRow(database, 'appointment', id, { ...sharedChanges, ...createLocalVersion(database, now) });
  });
}

/** Replaces each appointment with a tombstone, which keeps no text. */
export function deleteAppointments(database, ids, now) {
  database.runInTransaction(() => {
    for (const id of ids) {
      const version = createLocalVersion(database, now);
      updateRow(database, 'appointment', id, { ...TOMBSTONE, privateNote: '', ...version });
    }
  });
}
