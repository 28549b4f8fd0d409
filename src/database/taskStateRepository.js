import { createLocalVersion } from './localVersion';
import { writePersonalTaskStatus } from './personalTaskRepository';
import { upsertRow } from './rowWriters';

/** Returns `{ [taskId]: status }`. A task without a row is open. */
export function getTaskStatuses(database) {
  const rows = database.getAll('SELECT taskId, status FROM taskState');
  return Object.fromEntries(rows.map((row) => [row.taskId, row.status]));
}

/** Writes one task's status. Call it inside a transaction. */
export function writeTaskStatus(database, taskId, status, now) {
  const completedAt = status === 'done' ? now.toISOString() : null;
  upsertRow(database, 'taskState', { taskId, status, completedAt, ...createLocalVersion(database, now) });
}

/** Stores the `status` of each bundled or personal `{ id, isPersonal, status }`, all or none. */
export function saveTaskStatuses(database, items, now) {
  database.runInTransaction(() => {
    for (const { id, isPersonal, status } of items) {
      if (isPersonal) writePersonalTaskStatus(database, id, status);
      else writeTaskStatus(database, id, status, now);
    }
  });
}
