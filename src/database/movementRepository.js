import { NO_ROW_LIMIT } from './rowLimit';
import { deleteRow, upsertRow } from './rowWriters';

const ACTIVE_SESSION_ID = 1;

/** Returns the finished sessions, newest first. */
export function listMovementSessions(database, limit = NO_ROW_LIMIT) {
  return database.getAll(
    'SELECT id, startedAt, durationSec, count FROM movementSession ORDER BY startedAt DESC LIMIT ?',
    [limit],
  );
}

export function saveMovementSession(database, { id, startedAt, durationSec, count }) {
  upsertRow(database, 'movementSession', { id, startedAt, durationSec, count });
}

export function deleteMovementSession(database, id) {
  deleteRow(database, 'movementSession', id);
}

/** Returns the running session's `{ startedAt, tapTimes }`, or null. */
export function getActiveSession(database) {
  const row = database.getFirst('SELECT startedAt, tapTimes FROM activeMovementSession');
  return row && { startedAt: row.startedAt, tapTimes: JSON.parse(row.tapTimes) };
}

export function saveActiveSession(database, { startedAt, tapTimes }) {
  const row = { id: ACTIVE_SESSION_ID, startedAt, tapTimes: JSON.stringify(tapTimes) };
  upsertRow(database, 'activeMovementSession', row);
}

export function deleteActiveSession(database) {
  deleteRow(database, 'activeMovementSession', ACTIVE_SESSION_ID);
}

/** Replaces the running session with the finished `session`, both or neither. */
export function finishActiveSession(database, session) {
  database.runInTransaction(() => {
    saveMovementSession(database, session);
    deleteActiveSession(database);
  });
}
